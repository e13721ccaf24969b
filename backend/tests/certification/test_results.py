from uuid import uuid4

import pytest

from longeron.modules.certification import results
from tests.support.certification import (
    get_certification,
    get_exam_dates,
    get_item,
    get_passed_areas,
    record_result,
    set_exam_date,
)
from tests.support.concurrency import run_concurrently

GENERAL_PASS = {"area": "G", "takenOn": "2027-01-08", "isPassed": True}


def test_pass_marks_the_area_and_its_checklist_item(user):
    record_result(user, "G", "2027-01-08", score=88)

    item = get_item(user, "written_general")
    assert (item["status"], item["doneAt"]) == ("done", "2027-01-08")
    assert get_passed_areas(user) == ["G"]


def test_pass_ends_the_milestones_of_its_area(user):
    record_result(user, "A", "2027-01-08")

    milestones = user.get("/progress").json["milestones"]
    assert {item["area"] for item in milestones if item["status"] == "ended"} == {"A"}


def test_pass_removes_the_exam_date(user):
    set_exam_date(user, "G", "2027-02-01")

    record_result(user, "G", "2027-01-08")

    assert get_exam_dates(user) == {}


def test_deleting_a_pass_reopens_the_area(user):
    result = record_result(user, "G", "2027-01-08")

    user.delete(f"/test-results/{result['id']}")

    assert get_passed_areas(user) == []


def test_deleting_a_pass_restores_the_exam_date(user):
    set_exam_date(user, "G", "2027-02-01")
    result = record_result(user, "G", "2027-01-08")

    user.delete(f"/test-results/{result['id']}")

    assert get_exam_dates(user) == {"G": "2027-02-01"}


@pytest.mark.parametrize(
    ("exam_date", "fields", "expected"),
    [
        ("2027-01-09", {}, {}),
        ("2027-03-01", {}, {"G": "2027-03-01"}),
        ("2027-03-01", {"nextExamDate": None}, {}),
        ("2027-01-09", {"nextExamDate": "2027-01-20"}, {"G": "2027-01-20"}),
    ],
)
def test_fail_updates_the_exam_date(user, exam_date, fields, expected):
    set_exam_date(user, "G", exam_date)

    record_result(user, "G", "2027-01-09", is_passed=False, **fields)

    assert get_exam_dates(user) == expected


def test_correcting_a_pass_to_a_fail_reopens_the_area(user):
    result = record_result(user, "G", "2027-01-08")

    response = user.put(f"/test-results/{result['id']}", json={**GENERAL_PASS, "isPassed": False})

    assert response.json["retestOn"] == "2027-02-08"
    assert get_passed_areas(user) == []


def test_missed_codes_are_stored_normalized(user):
    record_result(user, "G", "2027-01-08", missedAcsCodes="am.i.a.k1,\nAM.I.A.K7A")

    (result,) = get_certification(user)["results"]
    assert [code["code"] for code in result["missedAcsCodes"]] == ["AM.I.A.K1", "AM.I.A.K7a"]


@pytest.mark.parametrize(
    ("acs_code", "expected"),
    [("AM.I.A.K99", "unknown_acs_code"), ("AM.III.A.K1", "acs_code_of_other_test")],
)
def test_rejected_code_is_named(user, acs_code, expected):
    body = {**GENERAL_PASS, "missedAcsCodes": f"AM.I.A.K1 {acs_code}"}

    error = user.post("/test-results", json=body).json

    assert error["code"] == expected
    assert error["fieldErrors"]["missedAcsCodes"][0].endswith(f": {acs_code}")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"score": 69}, "score_contradicts_result"),
        ({"score": 70, "isPassed": False}, "score_contradicts_result"),
        ({"score": 101}, "invalid_input"),
        ({"takenOn": "2027-01-10"}, "date_in_future"),
        ({"takenOn": "0001-01-01"}, "invalid_input"),
        ({"missedAcsCodes": "x" * 2001}, "invalid_input"),
        ({"isPassed": False, "nextExamDate": "2027-01-08"}, "exam_date_out_of_range"),
    ],
)
def test_invalid_result_is_rejected_and_not_stored(user, fields, expected):
    response = user.post("/test-results", json={**GENERAL_PASS, **fields})

    assert (response.status_code, response.json["code"]) == (422, expected)
    assert get_certification(user)["results"] == []


def test_concurrent_retries_record_one_result(user):
    body = {**GENERAL_PASS, "id": str(uuid4())}

    responses = run_concurrently(lambda: user.post("/test-results", json=body), 4)

    assert {response.status_code for response in responses} == {201}
    assert len(get_certification(user)["results"]) == 1


def test_result_beyond_the_limit_is_rejected(user, monkeypatch):
    monkeypatch.setattr(results, "MAX_RESULT_COUNT", 1)
    record_result(user, "A", "2027-01-08")

    assert user.post("/test-results", json=GENERAL_PASS).json["code"] == "too_many_test_results"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_result_of_another_user_returns_404(user, create_user, method):
    path = f"/test-results/{record_result(user, 'G', '2027-01-08')['id']}"

    assert create_user().send_request(method, path, json=GENERAL_PASS).status_code == 404


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("2027-01-31T23:50:00-06:00", ["G"]), ("2027-02-01T00:10:00-06:00", [])],
)
def test_expired_pass_reopens_its_area_at_local_midnight(user, set_time, timestamp, expected):
    record_result(user, "G", "2025-01-02")

    set_time(timestamp)

    assert user.get("/progress").json["passedAreas"] == expected
