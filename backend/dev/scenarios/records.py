"""Scenarios of the experience log and the certification records."""

from uuid import uuid4

from dev.scenarios.client import ScenarioClient


def use_experience_log(client: ScenarioClient) -> None:
    entry_id, export_id = str(uuid4()), str(uuid4())
    entry = {"date": "2025-03-02", "category": "airframe", "task": client.private_text, "hours": 2}
    client.post("/log", {"id": entry_id, **entry})
    client.put("/log/{entry_id}", {**entry, "hours": 3}, entry_id=entry_id)
    client.get("/log")
    client.post("/export", {"format": "csv"}, variant="CSV")
    client.post("/export", {"id": export_id, "format": "pdf"}, variant="HTML")
    client.post("/export/{export_id}/refund", export_id=export_id)
    client.delete("/log/{entry_id}", entry_id=entry_id)


def use_checklist(client: ScenarioClient) -> None:
    item_id = str(uuid4())
    client.patch("/certification/profile", {"eligibilityBasis": "work_experience"})
    client.post("/checklist", {"id": item_id, "label": client.private_text})
    client.patch("/checklist/{item_id}", {"status": "done"}, item_id=item_id)
    client.get("/checklist")
    client.delete("/checklist/{item_id}", item_id=item_id)


def use_test_result(client: ScenarioClient) -> None:
    result_id, codes = str(uuid4()), "AM.I.A.K1 AM.I.C.K2"
    result = {"area": "G", "takenOn": "2026-01-05", "isPassed": False, "missedAcsCodes": codes}
    client.post("/acs-codes/check", {"area": "G", "text": codes})
    client.post("/test-results", {"id": result_id, **result})
    client.put("/test-results/{result_id}", {**result, "score": 65}, result_id=result_id)
    client.get("/certification")
    client.delete("/test-results/{result_id}", result_id=result_id)
