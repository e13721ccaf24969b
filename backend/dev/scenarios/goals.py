"""Scenarios of goals and recommendations."""

from uuid import uuid4

from dev.scenarios.client import ScenarioClient
from dev.scenarios.practice import start_session

ACCEPTANCE_PATH = "/goals/recommendations/{recommendation_id}/accept"
DISMISSAL_PATH = "/goals/recommendations/{recommendation_id}/dismiss"


def use_own_goal(client: ScenarioClient) -> None:
    goal_id = str(uuid4())
    reminder = {"days": [1, 3], "time": "18:30"}
    client.post("/goals", {"id": goal_id, "text": client.private_text, "reminder": reminder})
    client.get("/goals")
    client.get("/goals/next")
    client.patch("/goals/{goal_id}", {"status": "done"}, goal_id=goal_id)
    client.delete("/goals/{goal_id}", goal_id=goal_id)
    client.patch("/goals/preferences", {"minutesPerDay": 45})
    client.get("/goals/preferences")


def use_recommendation(client: ScenarioClient) -> None:
    card = client.post("/goals/recommend", {})["recommendations"][0]
    client.get("/goals/recommendations")
    client.post(DISMISSAL_PATH, {}, recommendation_id=card["id"])
    client.delete(DISMISSAL_PATH, recommendation_id=card["id"])
    goal = client.post(ACCEPTANCE_PATH, {}, recommendation_id=card["id"])
    client.get("/goals/{goal_id}", goal_id=goal["id"])
    client.get("/goals/{goal_id}/replan", goal_id=goal["id"])
    client.post("/goals/{goal_id}/replan", {}, goal_id=goal["id"])
    if goal["action"]["type"] == "start_drill":
        start_session(client, "drill", "goal drill", goalId=goal["id"])
    client.delete("/goals/{goal_id}", goal_id=goal["id"])
