from uuid import uuid4

import pytest

from tests.support.practice import list_question_ids, practice_questions


@pytest.fixture
def question_id(catalog):
    return list_question_ids(catalog, "AM.I.A", 1)[0]


def list_ids(user, list_name):
    return [item["questionId"] for item in user.get(f"/questions/{list_name}").json["items"]]


def send_report(user, question_id, **fields):
    body = {"id": str(uuid4()), "reason": "typo", **fields}
    return user.post(f"/questions/{question_id}/reports", json=body)


def test_question_is_missed_until_it_is_answered_correctly(user, catalog):
    question_ids = list_question_ids(catalog, "AM.I.A", 2)
    practice_questions(user, catalog, question_ids, is_correct=False)
    practice_questions(user, catalog, question_ids[:1])

    assert list_ids(user, "missed") == question_ids[1:]


def test_saving_twice_lists_the_question_once(user, question_id):
    statuses = [user.put(f"/questions/{question_id}/saved").status_code for _ in range(2)]

    assert (statuses, list_ids(user, "saved")) == ([204, 204], [question_id])


def test_unsaving_twice_succeeds(user, question_id):
    user.put(f"/questions/{question_id}/saved")

    statuses = [user.delete(f"/questions/{question_id}/saved").status_code for _ in range(2)]

    assert (statuses, list_ids(user, "saved")) == ([204, 204], [])


def test_lists_are_private(user, create_user, catalog, question_id):
    other_user = create_user()
    other_user.put(f"/questions/{question_id}/saved")
    practice_questions(other_user, catalog, [question_id], is_correct=False)

    assert list_ids(user, "saved") == list_ids(user, "missed") == []


def test_lists_leave_out_unpublished_questions(user, catalog, question_id, execute_sql):
    user.put(f"/questions/{question_id}/saved")
    practice_questions(user, catalog, [question_id], is_correct=False)

    execute_sql("UPDATE questions SET published = false WHERE id = :id", id=question_id)

    assert list_ids(user, "saved") == list_ids(user, "missed") == []


def test_unknown_question_returns_404(user):
    assert user.put("/questions/am-i-a-999/saved").status_code == 404
    assert send_report(user, "am-i-a-999").status_code == 404


def test_retried_report_is_stored_once(user, question_id, execute_sql):
    report_id = str(uuid4())

    for _ in range(2):
        assert send_report(user, question_id, id=report_id, comment=" Ohms. ").status_code == 204

    rows = execute_sql("SELECT question_id, reason, comment FROM question_reports")
    assert rows == [(question_id, "typo", "Ohms.")]


def test_report_past_the_open_limit_is_refused(user, question_id, monkeypatch):
    monkeypatch.setattr("longeron.modules.question_lists.service.MAX_OPEN_REPORTS", 1)
    send_report(user, question_id)

    assert send_report(user, question_id).json["code"] == "too_many_open_reports"
