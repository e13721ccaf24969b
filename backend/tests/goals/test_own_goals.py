from uuid import uuid4

import pytest

from tests.support.goals import get_date, get_evening, get_goal


@pytest.fixture
def user(create_student):
    return create_student()


def add_goal(user, **fields):
    return user.post("/goals", json={"text": "Call the testing center", **fields})


def test_own_goal_is_listed_as_open(user):
    add_goal(user, text="  Buy safety wire pliers ", dueDate=get_date(3))

    (goal,) = user.get("/goals?status=open").json["items"]

    assert (goal["text"], goal["source"]) == ("Buy safety wire pliers", "user")


def test_retry_with_the_same_id_adds_one_goal(user):
    goal_id = str(uuid4())
    add_goal(user, id=goal_id)
    add_goal(user, id=goal_id)

    assert user.get("/goals").json["openCount"] == 1


def test_open_goals_are_ordered_by_due_date(user):
    for text, due_date in [("none", None), ("later", get_date(9)), ("sooner", get_date(2))]:
        add_goal(user, text=text, dueDate=due_date)

    assert [goal["text"] for goal in user.get("/goals").json["items"]] == [
        "sooner",
        "later",
        "none",
    ]


def test_goal_marked_done_moves_to_the_history(user):
    goal = add_goal(user).json

    user.patch(f"/goals/{goal['id']}", json={"status": "done"})

    assert user.get("/goals?status=open").json["items"] == []
    assert [item["id"] for item in user.get("/goals?status=closed").json["items"]] == [goal["id"]]


def test_null_due_date_removes_it(user):
    goal = add_goal(user, dueDate=get_date(3)).json

    assert user.patch(f"/goals/{goal['id']}", json={"dueDate": None}).json["dueDate"] is None


def test_overdue_goal_can_be_renamed_with_its_date_unchanged(user, set_time):
    goal = add_goal(user, dueDate=get_date(1)).json
    set_time(get_evening(2))

    renamed = user.patch(f"/goals/{goal['id']}", json={"text": "Call", "dueDate": get_date(1)}).json

    assert (renamed["text"], renamed["pace"]) == ("Call", "overdue")


def test_deleted_goal_is_not_found(user):
    goal = add_goal(user).json

    user.delete(f"/goals/{goal['id']}")

    assert get_goal(user, goal)["code"] == "not_found"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("text", "   "),
        ("text", "x" * 201),
        ("text", "a\x00b"),
        ("dueDate", get_date(-1)),
        ("dueDate", "9999-12-31"),
        ("reminder", {"days": [8], "time": "19:00"}),
        ("reminder", {"days": [1], "time": "24:00"}),
    ],
)
def test_invalid_field_returns_422(user, field, value):
    goal = add_goal(user).json

    assert add_goal(user, **{field: value}).status_code == 422
    assert user.patch(f"/goals/{goal['id']}", json={field: value}).status_code == 422


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_goal_of_another_user_returns_404(user, create_user, method):
    goal = add_goal(user).json

    assert create_user().send_request(method, f"/goals/{goal['id']}", json={}).status_code == 404


def test_goal_beyond_the_open_limit_is_refused(user, monkeypatch):
    monkeypatch.setattr("longeron.modules.goals.lifecycle.MAX_OPEN_GOAL_COUNT", 1)
    add_goal(user)

    assert add_goal(user).json["code"] == "too_many_goals"
