"""The summary's first sentence: the most important fact about where the user stands."""

from longeron.core.areas import Area
from longeron.modules.certification.records import EligibilityBasis, StepKey
from longeron.modules.goals.snapshot import NEAR_EXAM_DAY_COUNT, LearnerSnapshot
from longeron.modules.goals.wording import format_count, format_date, format_days_until
from longeron.modules.learner.forecast import READY_SCORE, ForecastLabel

# Readiness this far above the forecast means that the user has memorized questions.
MIN_MEMORIZATION_GAP = 10


def describe_situation(snapshot: LearnerSnapshot) -> str:
    area = snapshot.next_area
    if area is None:
        return _describe_closing_window(snapshot) or _describe_passes(snapshot)
    if snapshot.is_exam_within(area, NEAR_EXAM_DAY_COUNT):
        return _describe_missing_experience(snapshot, area) or _describe_standing(snapshot, area)
    return (
        _describe_closing_window(snapshot)
        or _describe_unrecorded_result(snapshot)
        or _describe_retest(snapshot, area)
        or _describe_gap(snapshot, area)
        or _describe_memorization(snapshot, area)
        or _describe_missing_experience(snapshot, area)
        or _describe_unbooked_pass(snapshot)
        or _describe_standing(snapshot, area)
    )


def _describe_passes(snapshot: LearnerSnapshot) -> str:
    status = snapshot.certification
    if status.is_certificate_earned:
        return "You’ve passed every test for your certificate."
    if all(test.is_passed for test in status.written_tests.values() if test.is_required):
        return "Your written tests are behind you."
    return "You’ve passed every test you chose to study for."


def _describe_closing_window(snapshot: LearnerSnapshot) -> str | None:
    window = snapshot.closing_window
    if window is None:
        return None
    test_name = window.area.label if window.area else "first"
    return f"Your {test_name} pass expires after {format_date(window.ends_on, snapshot.today)}."


def _describe_unrecorded_result(snapshot: LearnerSnapshot) -> str | None:
    for area in snapshot.study_areas:
        if area in snapshot.exam_dates and snapshot.get_upcoming_exam_date(area) is None:
            return f"Your {area.label} test date has passed, so record how it went on Home."
    return None


def _describe_retest(snapshot: LearnerSnapshot, area: Area) -> str | None:
    retest_on = snapshot.certification.written_tests[area].retest_on
    if retest_on is None or retest_on <= snapshot.today:
        return None
    return (
        f"You can retake {area.label} from {format_date(retest_on, snapshot.today)}, "
        "or sooner with a signed statement of extra instruction."
    )


def _describe_gap(snapshot: LearnerSnapshot, area: Area) -> str | None:
    forecast = snapshot.forecasts[area]
    if not snapshot.is_back_after_gap:
        return None
    if not forecast.is_measured:
        return "Welcome back."
    return f"Welcome back: your {area.label} forecast is about {round(forecast.score)}%."


def _describe_memorization(snapshot: LearnerSnapshot, area: Area) -> str | None:
    forecast, readiness = snapshot.forecasts[area], snapshot.state.compute_readiness([area])
    is_mostly_repeats = snapshot.state.count_answers([area]) > 2 * forecast.first_attempt_count
    is_inflated = readiness >= max(READY_SCORE, forecast.score + MIN_MEMORIZATION_GAP)
    if not (forecast.is_measured and is_mostly_repeats and is_inflated):
        return None
    return (
        f"Your {area.label} map looks strong, but much of that is repeats: "
        f"on new questions, expect about {round(forecast.score)}%."
    )


def _describe_missing_experience(snapshot: LearnerSnapshot, area: Area) -> str | None:
    status, month_count = snapshot.certification, snapshot.experience.earned_months
    if (
        status.profile.eligibility_basis is not EligibilityBasis.WORK_EXPERIENCE
        or StepKey.EXPERIENCE not in status.written_tests[area].blocking_keys
        or not 0 < month_count < status.required_experience_months
    ):
        return None
    months = f"about {month_count} of the {status.required_experience_months} months"
    if exam_date := snapshot.get_upcoming_exam_date(area):
        when = format_days_until(snapshot.count_days_until(exam_date))
        return f"{area.label} is {when}, but your records show {months} you need to test."
    return f"You have {months} of experience you need before you can test."


def _describe_unbooked_pass(snapshot: LearnerSnapshot) -> str | None:
    for area, forecast in snapshot.forecasts.items():
        if snapshot.is_likely_pass(area) and area not in snapshot.exam_dates:
            return f"You’d likely pass {area.label} today, at about {round(forecast.score)}%."
    return None


def _describe_standing(snapshot: LearnerSnapshot, area: Area) -> str:
    forecast, exam_date = snapshot.forecasts[area], snapshot.get_upcoming_exam_date(area)
    if exam_date:
        subject = f"{area.label} is {format_days_until(snapshot.count_days_until(exam_date))}"
    elif snapshot.certification.profile.held_rating:
        subject = f"{area.label} is the only written test for your added rating"
    elif snapshot.passed_areas or forecast.is_measured:
        subject = f"{area.label} is your next test"
    elif answer_count := snapshot.state.count_answers(snapshot.study_areas):
        return f"You’ve made a start, with {format_count(answer_count, 'answer')} so far."
    else:
        return "You’re just getting started."
    score = f"about {round(forecast.score)}%"
    outlook = {
        ForecastLabel.LIKELY_PASS: f"you’d likely pass today, at {score}",
        ForecastLabel.BORDERLINE: f"you’re borderline, at {score}",
        ForecastLabel.NOT_YET: f"you’re at {score} so far",
        ForecastLabel.NOT_MEASURED: "you don’t have a forecast yet",
    }[forecast.label]
    return f"{subject}, and {outlook}."
