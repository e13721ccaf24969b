"""Goals about exam dates, the checklist and the log."""

import pytest

from tests.support.certification import set_exam_date, update_item, update_profile
from tests.support.experience_log import add_entry, edit_entry
from tests.support.goals import (
    accept_kind,
    build_results,
    get_date,
    get_evening,
    get_goal,
    list_cards,
)


@pytest.fixture
def unprepared_student(create_student, catalog):
    user = create_student(build_results(catalog, "G", "00100"))
    set_exam_date(user, "G", get_date(5))
    return user


def test_setting_the_date_completes_schedule_exam(create_student, catalog):
    user = create_student(build_results(catalog, "G", "1111"))
    update_profile(user, eligibilityBasis="military", hasJsamtccCertificate=True)
    goal = accept_kind(user, "schedule_exam")

    set_exam_date(user, "G", get_date(12))

    assert get_goal(user, goal)["status"] == "done"


@pytest.mark.parametrize(("day_offset", "expected"), [(40, "done"), (4, "open")])
def test_only_a_later_date_completes_reschedule_exam(unprepared_student, day_offset, expected):
    goal = accept_kind(unprepared_student, "reschedule_exam")

    set_exam_date(unprepared_student, "G", get_date(day_offset))

    assert get_goal(unprepared_student, goal)["status"] == expected


def test_reschedule_exam_closes_after_the_exam_date(unprepared_student, set_time):
    goal = accept_kind(unprepared_student, "reschedule_exam")
    set_time(get_evening(6))

    assert get_goal(unprepared_student, goal)["closeReason"] == "exam_date_passed"


def test_reschedule_exam_needs_60_first_attempts(create_student, catalog):
    user = create_student(build_results(catalog, "G", "0000"))
    set_exam_date(user, "G", get_date(5))

    assert list_cards(user, "reschedule_exam") == []


def test_marking_the_step_done_completes_its_goal(apprentice):
    update_item(apprentice, "experience", status="done")
    goal = accept_kind(apprentice, "complete_checklist_item")

    update_item(apprentice, goal["action"]["checklistItemId"], status="done")

    assert goal["text"] == "Get Form 8610-2 signed"
    assert get_goal(apprentice, goal)["status"] == "done"


def test_school_graduate_is_not_sent_for_an_inspectors_signature(user):
    update_profile(user, eligibilityBasis="school")
    update_item(user, "experience", status="done")

    assert list_cards(user, "complete_checklist_item") == []


def test_log_goal_counts_new_hours_of_the_lagging_category(apprentice):
    for day_offset in (-2, -1):
        add_entry(apprentice, date=get_date(day_offset), category="airframe", hours=20)
    add_entry(apprentice, category="powerplant", hours=2)
    goal = accept_kind(apprentice, "log_experience")

    add_entry(apprentice, category="powerplant", hours=4.5)
    add_entry(apprentice, category="airframe", hours=3)

    assert get_goal(apprentice, goal)["progressValue"] == 4.5


def test_deleted_entry_no_longer_counts(apprentice):
    goal = accept_kind(apprentice, "log_experience")
    entry = add_entry(apprentice, hours=6)

    apprentice.delete(f"/log/{entry['id']}")

    assert get_goal(apprentice, goal)["progressValue"] == 0


@pytest.mark.parametrize(("day_offset", "expected_count"), [(-13, 0), (-14, 1)])
def test_log_goal_is_offered_once_logging_has_stopped(apprentice, day_offset, expected_count):
    add_entry(apprentice, date=get_date(day_offset))

    assert len(list_cards(apprentice, "log_experience")) == expected_count


def test_log_goal_closes_when_the_user_qualifies_by_school(apprentice):
    goal = accept_kind(apprentice, "log_experience")

    update_profile(apprentice, eligibilityBasis="school")

    assert get_goal(apprentice, goal)["closeReason"] == "experience_not_needed"


def test_supervisor_goal_is_done_once_no_entry_lacks_one(apprentice):
    first_entry, second_entry = add_entry(apprentice), add_entry(apprentice)
    goal = accept_kind(apprentice, "complete_log_entries")

    edit_entry(apprentice, first_entry, supervisor="R. Vega")
    progress_after_edit = get_goal(apprentice, goal)["progressValue"]
    apprentice.delete(f"/log/{second_entry['id']}")

    assert (progress_after_edit, get_goal(apprentice, goal)["status"]) == (1, "done")
