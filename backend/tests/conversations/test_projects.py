from uuid import uuid4

import pytest

from tests.support.assistant import Chat
from tests.support.concurrency import run_concurrently


def post_project(user, name="Airframe"):
    return user.post("/projects", json={"name": name})


def list_project_names(user):
    return [project["name"] for project in user.get("/projects").json["items"]]


def test_fourth_free_project_returns_402(user):
    responses = [post_project(user) for _ in range(4)]

    assert [response.status_code for response in responses] == [201, 201, 201, 402]
    assert responses[-1].json["code"] == "project_limit_reached"


def test_concurrent_requests_do_not_exceed_the_project_limit(user):
    run_concurrently(lambda: post_project(user), 6)

    assert len(list_project_names(user)) == 3


def test_downgrade_keeps_projects_and_refuses_new_ones(premium_user, execute_sql):
    for _ in range(5):
        post_project(premium_user)
    execute_sql("UPDATE users SET plan = 'free'")

    assert post_project(premium_user).status_code == 402
    assert len(list_project_names(premium_user)) == 5


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, "a\0b"])
def test_invalid_names_return_422(user, name):
    conversation = user.post("/conversations", json={}).json

    responses = [
        post_project(user, name),
        user.patch(f"/projects/{conversation['projectId']}", json={"name": name}),
        user.patch(f"/conversations/{conversation['id']}", json={"title": name}),
    ]

    assert [response.status_code for response in responses] == [422, 422, 422]


def test_project_can_be_renamed(user):
    project = post_project(user).json

    user.patch(f"/projects/{project['id']}", json={"name": " Powerplant "})

    assert list_project_names(user) == ["Powerplant"]


def test_deleting_a_project_deletes_its_messages(user, execute_sql):
    Chat(user).send_message("hello")
    (project,) = user.get("/projects").json["items"]

    user.delete(f"/projects/{project['id']}")

    assert execute_sql("SELECT id FROM messages") == []


def test_conversation_without_a_project_creates_one(user):
    user.post("/conversations", json={})

    assert list_project_names(user) == ["My questions"]


def test_conversation_defaults_to_the_most_recently_used_project(user):
    older_project = post_project(user).json
    post_project(user)
    user.post("/conversations", json={"projectId": older_project["id"]})

    assert user.post("/conversations", json={}).json["projectId"] == older_project["id"]


def test_repeated_conversation_id_creates_one_conversation(user):
    body = {"id": str(uuid4()), "projectId": post_project(user).json["id"]}

    for _ in range(2):
        user.post("/conversations", json=body)

    assert len(user.get(f"/conversations?projectId={body['projectId']}").json["items"]) == 1


def test_first_question_becomes_the_title(user):
    chat = Chat(user)

    for text in ["hi", "what is a joggle?", "what is a datum?"]:
        chat.send_message(text)

    assert user.get(f"/conversations/{chat.id}").json["title"] == "What is a joggle?"


def test_rows_of_another_user_return_404(user, create_user):
    conversation = create_user().post("/conversations", json={}).json
    conversation_id, project_id = conversation["id"], conversation["projectId"]

    responses = [
        user.patch(f"/projects/{project_id}", json={"name": "Mine"}),
        user.delete(f"/projects/{project_id}"),
        user.get(f"/conversations?projectId={project_id}"),
        user.post("/conversations", json={"projectId": project_id}),
        user.post("/conversations", json={"id": conversation_id}),
        user.get(f"/conversations/{conversation_id}/messages"),
        user.delete(f"/conversations/{conversation_id}"),
        user.post("/assistant/messages", json={"conversationId": conversation_id, "text": "hi"}),
    ]

    assert {response.status_code for response in responses} == {404}
