from datetime import UTC, datetime

import pytest

from longeron.modules.sessions.signals import answers_recorded, session_completed
from tests.support.concurrency import run_concurrently
from tests.support.practice import (
    answer_session,
    build_answer,
    build_answers,
    complete_session,
    get_mastery,
    get_progress,
    list_question_ids,
    practice_questions,
    start_session,
    submit_answers,
)


@pytest.fixture
def session(user):
    return start_session(user)


@pytest.fixture
def answer(catalog, session):
    return build_answer(catalog, session["questionIds"][0])


def count_attempts(user):
    return sum(item["attempts"] for item in get_progress(user)["mastery"])


def get_stored_answers(user, session):
    return user.get(f"/sessions/{session['id']}").json["answers"]


def test_correct_answer_moves_mastery_from_half_to_amber(user, catalog, session, answer):
    submit_answers(user, session, [answer])

    mastery = get_mastery(user, catalog.questions[answer["questionId"]].subtopic)
    assert (mastery["score"], mastery["band"]) == (0.65, "amber")


def test_simultaneous_submits_store_one_answer(user, session, answer):
    responses = run_concurrently(lambda: submit_answers(user, session, [answer]), 2)

    assert [response.json["answerCount"] for response in responses] == [1, 1]
    assert count_attempts(user) == 1


def test_first_answer_to_a_question_is_final(user, catalog, session, answer):
    wrong_answer = build_answer(catalog, answer["questionId"], is_correct=False)
    submit_answers(user, session, [wrong_answer, answer])
    submit_answers(user, session, [answer])

    assert [item["correct"] for item in get_stored_answers(user, session)] == [False]


def test_resent_batches_count_each_of_15_answers_once(user, catalog, session):
    answers = build_answers(catalog, session["questionIds"])

    for batch in (answers[:5], answers[3:10], answers[5:10], answers[10:], answers):
        assert submit_answers(user, session, batch).status_code == 200

    assert count_attempts(user) == 15


def test_resumed_session_has_the_same_order_and_its_answers(user, session, answer):
    submit_answers(user, session, [answer])

    [resumed] = user.get("/sessions/open").json["items"]

    assert resumed["questionIds"] == session["questionIds"]
    assert [item["chosenIndex"] for item in resumed["answers"]] == [answer["chosenIndex"]]


def test_last_answer_completes_the_session(user, catalog, session):
    response = submit_answers(user, session, build_answers(catalog, session["questionIds"]))

    assert response.json["status"] == "completed"


def test_abandoned_session_still_accepts_answers(user, session, answer):
    start_session(user)

    submit_answers(user, session, [answer])

    assert count_attempts(user) == 1


@pytest.mark.parametrize("at", ["9999-12-31T23:59:59-12:00", "0001-01-01T00:00:00+14:00"])
def test_time_from_a_wrong_clock_is_clamped(user, session, answer, at):
    submit_answers(user, session, [answer | {"at": at}])

    stored_time = datetime.fromisoformat(get_stored_answers(user, session)[0]["at"])
    assert datetime(2000, 1, 1, tzinfo=UTC) <= stored_time <= datetime.now(UTC)


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        ({"questionId": "am-i-a-999"}, "question_not_in_session"),
        ({"chosenIndex": 3}, "invalid_input"),
        ({"chosenIndex": -1}, "invalid_input"),
        ({"chosenIndex": True}, "invalid_input"),
        ({"at": "2027-01-09T12:00:00"}, "invalid_input"),
    ],
)
def test_batch_with_an_invalid_answer_changes_nothing(user, session, answer, change, expected_code):
    response = submit_answers(user, session, [answer, answer | change])

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert count_attempts(user) == 0


def test_another_users_session_returns_404_and_changes_nothing(user, create_user, session, answer):
    other_user, path = create_user(), f"/sessions/{session['id']}"

    responses = [
        other_user.get(path),
        submit_answers(other_user, session, [answer]),
        other_user.post(f"{path}/complete", json={}),
    ]

    assert [response.status_code for response in responses] == [404] * 3
    assert user.get(path).json == session


def test_question_unpublished_mid_session_may_be_answered_or_skipped(
    user, catalog, session, execute_sql
):
    question_ids = session["questionIds"]
    execute_sql("UPDATE questions SET published = false WHERE id = ANY(:ids)", ids=question_ids[:2])

    summary = complete_session(user, session, answers=build_answers(catalog, question_ids[1:]))

    assert (summary["correctCount"], summary["questionCount"]) == (14, 14)


def test_summary_lists_results_in_session_order(user, catalog, session):
    question_ids = session["questionIds"]
    submit_answers(user, session, build_answers(catalog, question_ids[12:], is_correct=False))
    submit_answers(user, session, build_answers(catalog, question_ids[:12]))

    summary = complete_session(user, session)

    assert [item["correct"] for item in summary["results"]] == [True] * 12 + [False] * 3
    assert summary["scorePercent"] == 80


def test_summary_shows_mastery_and_readiness_before_and_after(user, catalog):
    summary = practice_questions(user, catalog, list_question_ids(catalog, "AM.I.A", 2))

    assert summary["masteryChanges"] == [
        {"subtopic": "AM.I.A", "scoreBefore": 0.5, "scoreAfter": 0.755}
    ]
    assert (summary["readinessBefore"], summary["readinessAfter"]) == (50, 51)


def test_summary_is_unchanged_by_later_practice(user, catalog, session):
    summary = answer_session(user, catalog, session)
    answer_session(user, catalog, start_session(user), is_correct=False)

    assert complete_session(user, session) == summary


@pytest.mark.parametrize("signal", [answers_recorded, session_completed])
def test_retry_does_not_send_a_signal_again(user, catalog, session, signal):
    session_ids = []

    with signal.connected_to(lambda _, session, **__: session_ids.append(str(session.id))):
        answer_session(user, catalog, session)
        answer_session(user, catalog, session)

    assert session_ids == [session["id"]]
