"""Calls to the certification API that must succeed."""


def get_certification(user):
    response = user.get("/certification")
    assert response.status_code == 200, response.json
    return response.json


def get_item(user, item_id):
    return next(item for item in user.get("/checklist").json["items"] if item["id"] == item_id)


def update_profile(user, **changes):
    response = user.patch("/certification/profile", json=changes)
    assert response.status_code == 200, response.json
    return response.json


def update_item(user, item_id, **changes):
    response = user.patch(f"/checklist/{item_id}", json=changes)
    assert response.status_code == 200, response.json
    return response.json


def record_result(user, area, taken_on, *, is_passed=True, **fields):
    body = {"area": area, "takenOn": taken_on, "isPassed": is_passed, **fields}
    response = user.post("/test-results", json=body)
    assert response.status_code == 201, response.json
    return response.json


def get_passed_areas(user):
    return user.get("/account").json["passedAreas"]


def get_exam_dates(user):
    return {exam["area"]: exam["date"] for exam in user.get("/account").json["examDates"]}


def set_exam_date(user, area, exam_date):
    response = user.patch("/account", json={"examDates": [{"area": area, "date": exam_date}]})
    assert response.status_code == 200, response.json
