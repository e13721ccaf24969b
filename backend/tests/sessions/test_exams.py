import pytest

from tests.support.practice import (
    build_answers,
    complete_session,
    get_progress,
    start_session,
    submit_answers,
)


@pytest.fixture
def diagnostic(user):
    return start_session(user, "diagnostic")


def test_diagnostic_scores_cover_every_area_and_subtopic(user, catalog, diagnostic):
    answers = build_answers(catalog, diagnostic["questionIds"][:25])

    summary = complete_session(user, diagnostic, answers=answers)

    assert summary["areaScores"] == [
        {"area": "G", "correctCount": 20, "questionCount": 20},
        {"area": "A", "correctCount": 5, "questionCount": 20},
        {"area": "P", "correctCount": 0, "questionCount": 20},
    ]
    assert [item["subtopic"] for item in summary["subtopicScores"]] == list(catalog.subtopics)


def test_diagnostic_shows_and_changes_nothing_before_completion(user, catalog, diagnostic):
    submit_answers(user, diagnostic, build_answers(catalog, diagnostic["questionIds"][:37]))

    assert user.get(f"/sessions/{diagnostic['id']}").json == diagnostic
    assert get_progress(user)["isMeasured"] is False


def test_diagnostic_draft_can_be_changed(user, catalog, diagnostic):
    question_ids = diagnostic["questionIds"][:1]
    submit_answers(user, diagnostic, build_answers(catalog, question_ids, is_correct=False))
    submit_answers(user, diagnostic, build_answers(catalog, question_ids))

    assert complete_session(user, diagnostic)["correctCount"] == 1


def test_blank_is_wrong_in_the_score_and_does_not_change_mastery(user, catalog, diagnostic):
    answers = build_answers(catalog, diagnostic["questionIds"][:45])

    summary = complete_session(user, diagnostic, answers=answers)

    assert summary["scorePercent"] == 75
    assert sum(item["attempts"] for item in get_progress(user)["mastery"]) == 45


def test_resubmitting_a_diagnostic_returns_the_same_summary(user, catalog, diagnostic):
    answers = build_answers(catalog, diagnostic["questionIds"][:45])

    first, second = (complete_session(user, diagnostic, answers=answers) for _ in range(2))

    assert first == second


def test_blank_cannot_be_filled_after_completion(user, catalog, diagnostic):
    complete_session(user, diagnostic)

    response = submit_answers(user, diagnostic, build_answers(catalog, diagnostic["questionIds"]))

    assert (response.status_code, response.json["code"]) == (409, "session_completed")


@pytest.mark.parametrize(("area", "expected_length"), [("G", 60), ("A", 100), ("P", 100)])
def test_practice_test_has_the_real_tests_length(premium_user, area, expected_length):
    session = start_session(premium_user, "practice_test", area=area)

    assert len(set(session["questionIds"])) == expected_length


@pytest.mark.parametrize(("correct_count", "expected"), [(41, False), (42, True)])
def test_practice_test_is_passed_at_70_percent(premium_user, catalog, correct_count, expected):
    session = start_session(premium_user, "practice_test", area="G")
    answers = build_answers(catalog, session["questionIds"][:correct_count])

    assert complete_session(premium_user, session, answers=answers)["isPassed"] is expected


def test_history_pages_through_completed_exams_latest_first(premium_user, monkeypatch):
    monkeypatch.setattr("longeron.modules.sessions.service.EXAM_PAGE_SIZE", 1)
    for kind in ("diagnostic", "practice_test", "practice"):
        complete_session(premium_user, start_session(premium_user, kind, area="G"))
    start_session(premium_user, "diagnostic")

    first_page = premium_user.get("/sessions/exams").json
    last_page = premium_user.get(f"/sessions/exams?cursor={first_page['nextCursor']}").json

    kinds = [item["kind"] for item in first_page["items"] + last_page["items"]]
    assert (kinds, last_page["nextCursor"]) == (["practice_test", "diagnostic"], None)
