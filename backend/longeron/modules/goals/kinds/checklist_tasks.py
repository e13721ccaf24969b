"""When each built-in certification step is worth a goal, and its user-facing text."""

from collections.abc import Callable
from dataclasses import dataclass

from longeron.core.areas import Area
from longeron.modules.certification.records import EligibilityBasis, StepKey
from longeron.modules.certification.steps import Step
from longeron.modules.goals.candidate import DEFAULT_DURATION_DAYS, Priority
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.wording import format_count, format_date

NEW_USER_DAY_COUNT = 14
BLOCKED_EXAM_DAY_COUNT = 45
INSPECTOR_APPOINTMENT_DAYS = 14
EXAMINER_APPOINTMENT_DAYS = 45
_PAPERWORK_ADVICE = "Get the paperwork done now, so that it doesn’t hold up your test."


@dataclass(frozen=True)
class StepTask:
    text: str
    reason: str
    priority: Priority
    advice: str = _PAPERWORK_ADVICE
    duration_days: int = DEFAULT_DURATION_DAYS


def find_step_task(snapshot: LearnerSnapshot, step: Step) -> StepTask | None:
    """Return None unless the user can act on `step` now."""
    if step.is_done or step.is_custom or not step.is_unblocked:
        return None
    if snapshot.certification.is_certificate_earned:
        return None
    if step.area:
        return _plan_written_test(snapshot, step.area)
    return _PLANNERS[step.key](snapshot)


def _plan_eligibility(snapshot: LearnerSnapshot) -> StepTask | None:
    status = snapshot.certification
    is_new_user = (snapshot.today - snapshot.signed_up_on).days <= NEW_USER_DAY_COUNT
    has_progress = status.results or any(step.is_done for step in status.steps)
    if not is_new_user or has_progress or snapshot.exam_dates:
        return None
    return StepTask(
        "Check the age and English requirements",
        f"It’s the first of the {len(status.steps)} steps to your certificate, and the quickest.",
        Priority.MINIMAL,
        "This is a good week to start your certification checklist.",
    )


def _plan_general_curriculum(snapshot: LearnerSnapshot) -> StepTask | None:
    if _find_blocked_area(snapshot, StepKey.GENERAL_CURRICULUM) is None:
        return None
    return StepTask(
        "Ask your school for your General completion document",
        "You need it to take General before you graduate, and your checklist doesn’t show it yet.",
        Priority.HIGH,
    )


def _plan_experience(snapshot: LearnerSnapshot) -> StepTask | None:
    basis = snapshot.certification.profile.eligibility_basis
    area = _find_blocked_area(snapshot, StepKey.EXPERIENCE)
    if basis is EligibilityBasis.WORK_EXPERIENCE:
        if snapshot.certification.results or not snapshot.experience.is_met:
            return None
        month_count = snapshot.certification.required_experience_months
        reason = f"You seem to have your {month_count} months, but an inspector needs signed proof."
        return StepTask("Get your experience records signed", reason, Priority.HIGH)
    # A student cannot bring graduation forward, so only a booked test makes it a task.
    if area is None or (basis is EligibilityBasis.SCHOOL and area not in snapshot.exam_dates):
        return None
    text = {
        EligibilityBasis.SCHOOL: "Get your graduation document",
        EligibilityBasis.MILITARY: "Gather your military experience records",
        None: "Confirm your school or work experience",
    }[basis]
    reason = f"You need proof of it to take {area.label}, and your checklist doesn’t show it yet."
    return StepTask(text, reason, Priority.HIGH if basis else Priority.MEDIUM)


def _plan_authorization(snapshot: LearnerSnapshot) -> StepTask | None:
    status = snapshot.certification
    if not status.profile.needs_inspector_signature:
        if snapshot.study_areas or status.is_oral_done:
            return None
        return StepTask(
            "Fill in Form 8610-2",
            "Your examiner needs it for the oral and practical. You need no inspector’s signature.",
            Priority.LOW,
        )
    if status.results:
        return None
    return StepTask(
        "Get Form 8610-2 signed",
        "Your experience step is done. You can’t take a written test until an inspector signs.",
        Priority.HIGH if _find_blocked_area(snapshot, StepKey.AUTHORIZATION) else Priority.MEDIUM,
        duration_days=INSPECTOR_APPOINTMENT_DAYS,
    )


def _plan_written_test(snapshot: LearnerSnapshot, area: Area) -> StepTask | None:
    """Offered only in a closing window. `schedule_exam` covers an unbooked, likely pass."""
    window, exam_date = snapshot.closing_window, snapshot.get_upcoming_exam_date(area)
    if window is None or area not in snapshot.study_areas:
        return None
    is_covered = exam_date <= window.ends_on if exam_date else snapshot.is_likely_pass(area)
    if is_covered or not snapshot.certification.written_tests[area].may_take_now:
        return None
    day_count = snapshot.count_days_until(window.ends_on)
    booking = "you have no date yet"
    if exam_date:
        booking = f"your date of {format_date(exam_date, snapshot.today)} is too late"
    return StepTask(
        f"Book and take your {area.label} test",
        f"You have {format_count(day_count, 'day')} for every remaining test, oral and practical "
        f"included, and {booking}.",
        Priority.DEADLINE,
        f"Take {area.label} soon enough to leave time for the oral and practical.",
        day_count // 2,
    )


def _plan_oral_tests(snapshot: LearnerSnapshot) -> StepTask:
    return _plan_examiner_tests(snapshot, "oral")


def _plan_practical_tests(snapshot: LearnerSnapshot) -> StepTask | None:
    is_next = snapshot.certification.is_oral_done
    return _plan_examiner_tests(snapshot, "practical") if is_next else None


def _plan_examiner_tests(snapshot: LearnerSnapshot, test_name: str) -> StepTask:
    text, advice = f"Book and take your {test_name} tests", "Call an examiner this week."
    if window := snapshot.closing_window:
        day_count = snapshot.count_days_until(window.ends_on)
        reason = (
            f"You have {format_count(day_count, 'day')} to finish, or you’ll have to retake a test "
            "you’ve passed. Leave room for an examiner’s waiting list."
        )
        duration_days = min(EXAMINER_APPOINTMENT_DAYS, day_count // 2)
        return StepTask(text, reason, Priority.DEADLINE, advice, duration_days)
    reason = "Examiners can be booked weeks ahead, and what you studied is freshest now."
    return StepTask(text, reason, Priority.MEDIUM, advice, EXAMINER_APPOINTMENT_DAYS)


def _find_blocked_area(snapshot: LearnerSnapshot, key: StepKey) -> Area | None:
    """Return a test that waits for the step, and that is booked or likely to be passed."""
    for area in snapshot.study_areas:
        is_blocked = key in snapshot.certification.written_tests[area].blocking_keys
        is_booked = snapshot.is_exam_within(area, BLOCKED_EXAM_DAY_COUNT)
        if is_blocked and (is_booked or snapshot.is_likely_pass(area)):
            return area
    return None


_PLANNERS: dict[StepKey, Callable[[LearnerSnapshot], StepTask | None]] = {
    StepKey.ELIGIBILITY: _plan_eligibility,
    StepKey.GENERAL_CURRICULUM: _plan_general_curriculum,
    StepKey.EXPERIENCE: _plan_experience,
    StepKey.AUTHORIZATION: _plan_authorization,
    StepKey.ORAL: _plan_oral_tests,
    StepKey.PRACTICAL: _plan_practical_tests,
}
