from datetime import date
from uuid import uuid4

import pytest

from longeron.core.areas import Area
from longeron.modules.certification.records import (
    ChecklistEntry,
    EligibilityBasis,
    Profile,
    StepKey,
    StepStatus,
    WrittenResult,
)
from longeron.modules.certification.status import build_certification_status
from longeron.modules.certification.validity import Window

UNANSWERED = Profile()
STUDENT = Profile(EligibilityBasis.SCHOOL)
APPRENTICE = Profile(EligibilityBasis.WORK_EXPERIENCE)
VETERAN = Profile(EligibilityBasis.MILITARY)
JSAMTCC_HOLDER = Profile(EligibilityBasis.MILITARY, has_jsamtcc_certificate=True)
AIRFRAME_MECHANIC = Profile(EligibilityBasis.WORK_EXPERIENCE, held_rating=Area.AIRFRAME)


def build_status(profile=APPRENTICE, targets="GAP", entries=(), results=(), today="2027-01-09"):
    target_areas = [Area(code) for code in targets]
    return build_certification_status(
        profile, target_areas, entries, results, date.fromisoformat(today)
    )


def build_done_entries(*keys, done_at="2027-01-01"):
    return [
        ChecklistEntry(key, StepKey(key), StepStatus.DONE, date.fromisoformat(done_at))
        for key in keys
    ]


def build_result(area, taken_on, is_passed=True):
    return WrittenResult(uuid4(), Area(area), date.fromisoformat(taken_on), is_passed)


def get_takeable_areas(status):
    return "".join(area for area, test in status.written_tests.items() if test.may_take_now)


def test_experience_and_authorization_precede_the_written_tests():
    assert [step.key for step in build_status(APPRENTICE).steps] == [
        "eligibility",
        "experience",
        "authorization",
        "written_general",
        "written_airframe",
        "written_powerplant",
        "oral",
        "practical",
    ]


def test_school_checklist_puts_general_before_graduation():
    labels = [step.label for step in build_status(STUDENT).steps]

    assert labels[1:4] == ["General coursework", "General written test", "Graduation"]


def test_added_rating_omits_general_and_the_held_rating():
    keys = [step.key for step in build_status(AIRFRAME_MECHANIC).steps]

    assert keys == ["experience", "authorization", "written_powerplant", "oral", "practical"]


@pytest.mark.parametrize(("targets", "expected"), [("A", "GA"), ("GP", "GP"), ("G", "GAP")])
def test_written_tests_are_general_and_the_targeted_ratings(targets, expected):
    steps = build_status(targets=targets).steps

    assert "".join(step.area for step in steps if step.area) == expected


def test_passed_rating_stays_on_the_checklist_when_it_is_no_longer_targeted():
    status = build_status(targets="P", results=[build_result("A", "2026-12-01")])

    assert status.find_step("written_airframe").is_done


@pytest.mark.parametrize(
    ("profile", "targets", "expected"),
    [(APPRENTICE, "GAP", 30), (APPRENTICE, "GA", 18), (AIRFRAME_MECHANIC, "GAP", 18)],
)
def test_required_months_depend_on_the_number_of_ratings(profile, targets, expected):
    assert build_status(profile, targets).required_experience_months == expected


@pytest.mark.parametrize(
    ("profile", "done_keys", "expected"),
    [
        (UNANSWERED, [], ""),
        (APPRENTICE, ["experience"], ""),
        (APPRENTICE, ["experience", "authorization"], "GAP"),
        (APPRENTICE, ["authorization"], "GAP"),
        (VETERAN, ["experience"], ""),
        (JSAMTCC_HOLDER, [], "GAP"),
        (Profile(EligibilityBasis.WORK_EXPERIENCE, has_jsamtcc_certificate=True), [], ""),
        (STUDENT, [], ""),
        (STUDENT, ["authorization"], ""),
        (STUDENT, ["general_curriculum"], "G"),
        (STUDENT, ["experience"], "GAP"),
    ],
)
def test_tests_that_may_be_taken_follow_the_eligibility_basis(profile, done_keys, expected):
    status = build_status(profile, entries=build_done_entries(*done_keys))

    assert get_takeable_areas(status) == expected


@pytest.mark.parametrize(("profile", "expected"), [(APPRENTICE, "AP"), (STUDENT, "")])
def test_general_pass_proves_only_its_own_prerequisites(profile, expected):
    status = build_status(profile, results=[build_result("G", "2026-12-01")])

    assert get_takeable_areas(status) == expected


def test_oral_is_blocked_by_the_written_tests_that_are_not_passed():
    status = build_status(results=[build_result("G", "2026-12-01")])

    assert status.find_step("oral").blocking_keys == ("written_airframe", "written_powerplant")


@pytest.mark.parametrize(("today", "expected"), [("2027-01-31", False), ("2027-02-01", True)])
def test_retest_is_allowed_after_30_full_days(today, expected):
    status = build_status(results=[build_result("G", "2027-01-01", is_passed=False)], today=today)

    assert status.written_tests[Area.GENERAL].may_take_now is expected


def test_latest_result_decides_regardless_of_entry_order():
    results = [build_result("G", "2026-12-01"), build_result("G", "2026-10-01", is_passed=False)]

    assert build_status(results=results).passed_areas == {"G"}


@pytest.mark.parametrize(
    ("taken_on", "expected"),
    [("2026-11-12", "2028-11-30"), ("2026-02-01", "2028-02-29"), ("2026-12-31", "2028-12-31")],
)
def test_window_ends_24_calendar_months_after_the_first_pass(taken_on, expected):
    status = build_status(results=[build_result("G", "2027-01-05"), build_result("A", taken_on)])

    assert status.window == Window(date.fromisoformat(expected), Area.AIRFRAME)


def test_window_moves_to_the_next_pass_when_the_first_expires():
    status = build_status(
        results=[build_result("G", "2024-12-31"), build_result("A", "2025-06-10")]
    )

    assert status.written_tests[Area.GENERAL].is_expired
    assert status.window == Window(date(2027, 6, 30), Area.AIRFRAME)


def test_early_oral_starts_the_window():
    entries = build_done_entries("oral", done_at="2026-05-10")
    status = build_status(STUDENT, entries=entries, results=[build_result("G", "2026-08-01")])

    assert status.window == Window(date(2028, 5, 31), None)


def test_general_pass_of_a_rated_mechanic_starts_no_window():
    status = build_status(AIRFRAME_MECHANIC, results=[build_result("G", "2025-03-01")])

    assert status.window is None


@pytest.mark.parametrize(("done_at", "is_earned"), [("2022-01-31", True), ("2022-02-01", False)])
def test_passes_are_permanent_only_if_all_tests_fit_in_the_window(done_at, is_earned):
    status = build_status(
        targets="GA",
        entries=build_done_entries("oral", "practical", done_at=done_at),
        results=[build_result("G", "2020-01-15"), build_result("A", "2020-06-15")],
    )

    assert status.is_certificate_earned is is_earned
    assert status.passed_areas == ({"G", "A"} if is_earned else set())


def test_earned_rating_does_not_expire_while_the_other_is_targeted():
    status = build_status(
        entries=build_done_entries("oral", "practical", done_at="2020-08-01"),
        results=[build_result("G", "2020-01-15"), build_result("A", "2020-06-15")],
    )

    assert status.passed_areas == {"G", "A"}
    assert not status.is_certificate_earned
