"""Evidence rows that several kinds show."""

from longeron.core.areas import Area
from longeron.modules.goals.candidate import Evidence
from longeron.modules.goals.enums import EvidenceTopic
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.wording import format_date


def list_forecast_evidence(snapshot: LearnerSnapshot, area: Area) -> list[Evidence]:
    """Return no rows unless `area` is under study and measured."""
    forecast = snapshot.forecasts.get(area)
    if forecast is None or not forecast.is_measured:
        return []
    likely_range = f"{forecast.lower_bound}–{forecast.upper_bound}%"
    return [
        Evidence(EvidenceTopic.FORECAST, "If you tested today", f"{round(forecast.score)}%"),
        Evidence(EvidenceTopic.RESULTS, "Likely range", likely_range),
        Evidence(EvidenceTopic.QUESTIONS, "Questions tried", str(forecast.first_attempt_count)),
    ]


def list_exam_date_evidence(snapshot: LearnerSnapshot, area: Area) -> list[Evidence]:
    exam_date = snapshot.get_upcoming_exam_date(area)
    if exam_date is None:
        return []
    formatted_date = format_date(exam_date, snapshot.today)
    return [Evidence(EvidenceTopic.DATE, f"{area.label} test", formatted_date)]


def list_window_evidence(snapshot: LearnerSnapshot) -> list[Evidence]:
    window = snapshot.certification.window
    if window is None:
        return []
    formatted_date = format_date(window.ends_on, snapshot.today)
    return [Evidence(EvidenceTopic.DATE, "Finish every test by", formatted_date)]


def build_experience_evidence(snapshot: LearnerSnapshot) -> Evidence:
    required_months = snapshot.certification.required_experience_months
    months = f"{snapshot.experience.earned_months} of {required_months}"
    return Evidence(EvidenceTopic.CHECKLIST, "Months of experience, estimated", months)
