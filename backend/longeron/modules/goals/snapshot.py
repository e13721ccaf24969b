"""Everything that the recommendation pipeline knows about one user at one time."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from uuid import UUID

from longeron.core.areas import Area
from longeron.modules.certification.status import CertificationStatus
from longeron.modules.certification.validity import Window
from longeron.modules.content.catalog import CatalogSubtopic
from longeron.modules.experience_log.estimate import ExperienceEstimate, estimate_experience
from longeron.modules.experience_log.totals import LogTotals
from longeron.modules.goals.enums import GoalStatus
from longeron.modules.goals.records import GoalRecord, StudyPreferences
from longeron.modules.learner.forecast import Forecast, ForecastLabel
from longeron.modules.learner.mastery import MIN_RELIABLE_ATTEMPTS
from longeron.modules.learner.standing import SubtopicStanding, build_area_standings
from longeron.modules.learner.state import LearnerState
from longeron.modules.learner.trend import DailySnapshot

NEAR_EXAM_DAY_COUNT = 14
FINAL_WEEK_DAY_COUNT = 7
CLOSING_WINDOW_DAY_COUNT = 183
MIN_GAP_DAY_COUNT = 8


@dataclass(frozen=True)
class SessionQuota:
    weekly_limit: int
    remaining_count: int


@dataclass(frozen=True)
class CompletedExam:
    # None for a diagnostic, and set for a practice test.
    area: Area | None
    score_percent: int
    completed_on: date


@dataclass(frozen=True)
class LearnerSnapshot:
    now: datetime
    today: date
    signed_up_on: date
    is_premium: bool
    # None when sessions are unlimited.
    session_quota: SessionQuota | None
    can_start_diagnostic: bool
    weekly_goal: int
    week_session_count: int
    target_areas: Collection[Area]
    passed_areas: Collection[Area]
    exam_dates: Mapping[Area, date]
    subtopics: Mapping[str, CatalogSubtopic]
    state: LearnerState
    trends: Mapping[Area, Sequence[DailySnapshot]]
    # Latest first.
    completed_exams: Sequence[CompletedExam]
    certification: CertificationStatus
    log_totals: LogTotals
    entry_ids_without_supervisor: Sequence[UUID]
    # The open recommended goals and the latest closed ones.
    goals: Sequence[GoalRecord]
    preferences: StudyPreferences

    @cached_property
    def study_areas(self) -> list[Area]:
        return [area for area in Area if area in {*self.target_areas} - {*self.passed_areas}]

    @cached_property
    def forecasts(self) -> dict[Area, Forecast]:
        return {area: self.state.compute_forecast(area, self.now) for area in self.study_areas}

    @cached_property
    def standings(self) -> dict[Area, list[SubtopicStanding]]:
        return {area: build_area_standings(self.state, area, self.now) for area in self.study_areas}

    @cached_property
    def next_area(self) -> Area | None:
        """The nearest booked test, else a failed one, else the first that still needs work."""

        def get_sort_key(area: Area) -> tuple[date, bool, bool, bool]:
            fewest_attempts = min(standing.mastery.attempts for standing in self.standings[area])
            return (
                self.get_upcoming_exam_date(area) or date.max,
                self.certification.written_tests[area].retest_on is None,
                self.is_likely_pass(area) and fewest_attempts >= MIN_RELIABLE_ATTEMPTS,
                not self.forecasts[area].is_measured,
            )

        return min(self.study_areas, key=get_sort_key, default=None)

    @cached_property
    def focus_areas(self) -> list[Area]:
        """The areas to study now. A near, measured test excludes the later ones."""
        near_areas = [
            area
            for area in self.study_areas
            if self.forecasts[area].is_measured
            and self.is_exam_within(
                area, FINAL_WEEK_DAY_COUNT if self.is_likely_pass(area) else NEAR_EXAM_DAY_COUNT
            )
        ]
        return near_areas or self.study_areas

    @cached_property
    def open_goals(self) -> list[GoalRecord]:
        return [goal for goal in self.goals if goal.status is GoalStatus.OPEN]

    @property
    def idle_day_count(self) -> int | None:
        """Whole days since the last answer, or None before the first."""
        answer_times = (rating.last_answered_at for rating in self.state.ratings.values())
        last_answered_at = max(filter(None, answer_times), default=None)
        return (self.now - last_answered_at).days if last_answered_at else None

    @property
    def is_back_after_gap(self) -> bool:
        return (self.idle_day_count or 0) >= MIN_GAP_DAY_COUNT

    @property
    def next_monday(self) -> date:
        return self.today + timedelta(days=7 - self.today.weekday())

    @property
    def is_session_quota_used(self) -> bool:
        return self.session_quota is not None and self.session_quota.remaining_count == 0

    @property
    def closing_window(self) -> Window | None:
        """The 24-month window, once it is running out."""
        window = self.certification.window
        is_closing = window and (window.ends_on - self.today).days <= CLOSING_WINDOW_DAY_COUNT
        return window if is_closing else None

    @property
    def experience(self) -> ExperienceEstimate:
        return estimate_experience(
            self.log_totals.hours_by_category,
            self.certification.sought_ratings,
            self.certification.required_experience_months,
            self.certification.profile.prior_experience_months,
        )

    def is_likely_pass(self, area: Area) -> bool:
        return self.forecasts[area].label is ForecastLabel.LIKELY_PASS

    def get_upcoming_exam_date(self, area: Area | None) -> date | None:
        """Return the exam date of an area under study, unless it has passed."""
        exam_date = self.exam_dates.get(area) if area in self.study_areas else None
        return exam_date if exam_date and exam_date >= self.today else None

    def is_exam_within(self, area: Area | None, day_count: int) -> bool:
        exam_date = self.get_upcoming_exam_date(area)
        return exam_date is not None and self.count_days_until(exam_date) <= day_count

    def count_days_until(self, day: date) -> int:
        return (day - self.today).days

    def find_latest_exam(self, area: Area | None) -> CompletedExam | None:
        """Return the latest practice test of `area`, or the latest diagnostic for None."""
        return next((exam for exam in self.completed_exams if exam.area is area), None)

    def list_goals_closed_within(self, day_count: int) -> list[GoalRecord]:
        earliest_time = self.now - timedelta(days=day_count)
        return [goal for goal in self.goals if goal.closed_at and goal.closed_at > earliest_time]
