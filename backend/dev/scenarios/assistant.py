"""Scenarios of the assistant and Insights."""

from uuid import uuid4

from dev.scenarios.client import ScenarioClient

CONVERSATION_PATH = "/conversations/{conversation_id}"


def use_assistant(client: ScenarioClient) -> None:
    client.get("/assistant/suggestions")
    project_id = client.post("/projects", {"name": client.private_text})["id"]
    client.patch("/projects/{project_id}", {"name": client.private_text}, project_id=project_id)
    client.get("/projects")
    _use_conversation(client, project_id)
    client.delete("/projects/{project_id}", project_id=project_id)


def read_insights(client: ScenarioClient) -> None:
    insight = client.get("/insights")["items"][0]
    client.get("/insights/{insight_id}", insight_id=insight["id"])


def _use_conversation(client: ScenarioClient, project_id: str) -> None:
    conversation_id = str(uuid4())
    client.post("/conversations", {"id": conversation_id, "projectId": project_id})
    message = {"id": str(uuid4()), "conversationId": conversation_id, "text": "What is tare?"}
    client.post("/assistant/messages", message)
    client.patch(CONVERSATION_PATH, {"title": client.private_text}, conversation_id=conversation_id)
    client.get("/conversations", query={"projectId": project_id})
    client.get(CONVERSATION_PATH, conversation_id=conversation_id)
    client.get(f"{CONVERSATION_PATH}/messages", conversation_id=conversation_id)
    client.delete(CONVERSATION_PATH, conversation_id=conversation_id)
