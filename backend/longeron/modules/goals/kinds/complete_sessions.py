"""Finish sessions: to start, to return after a gap, or to catch up with the weekly goal."""

import math
from collections import Counter
from collections.abc import Iterator
from dataclasses import replace
from datetime import date, timedelta

from longeron.modules.goals.candidate import Candidate, Evidence, Explanation, Priority
from longeron.modules.goals.cost import Cost, estimate_minutes
from longeron.modules.goals.enums import EvidenceTopic, GoalKind, GoalUnit
from longeron.modules.goals.kinds.base import SessionOutcome, StudyKindRules
from longeron.modules.goals.records import GoalScope, count_weekdays
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.wording import format_count
from longeron.modules.sessions.models import SessionKind
from longeron.modules.sessions.selection.weak_areas import STANDARD_SESSION_LENGTH

STARTING_TARGET = 2
MIN_ANSWERED_SHARE = 0.5


class CompleteSessions(StudyKindRules):
    kind = GoalKind.COMPLETE_SESSIONS
    label = "Weekly pace"
    unit = GoalUnit.SESSION
    action_label = "Start session"

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        if not snapshot.study_areas:
            return
        target = min(STARTING_TARGET, snapshot.weekly_goal)
        if snapshot.idle_day_count is None:
            yield self._build_candidate(snapshot, _explain_start(snapshot), target, Priority.LOW)
        elif snapshot.is_back_after_gap:
            yield self._build_candidate(snapshot, _explain_gap(snapshot), target, Priority.HIGH)
        elif (deficit := _count_expected_sessions(snapshot) - snapshot.week_session_count) > 0:
            target = snapshot.weekly_goal - snapshot.week_session_count
            priority = Priority.MEDIUM if deficit > 1 else Priority.LOW
            candidate = self._build_candidate(snapshot, _explain_pace(snapshot), target, priority)
            sunday = snapshot.next_monday - timedelta(days=1)
            yield replace(candidate, deadline=min(sunday, candidate.deadline or date.max))

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        session_count = target_value - credits.total()
        question_count = session_count * STANDARD_SESSION_LENGTH
        return Cost(estimate_minutes(question_count), question_count, session_count)

    def list_session_credits(self, scope: GoalScope, outcome: SessionOutcome) -> list[str]:
        is_refresher = outcome.kind is SessionKind.REFRESHER
        return [] if is_refresher or outcome.answered_share < MIN_ANSWERED_SHARE else [outcome.kind]

    def _build_candidate(
        self, snapshot: LearnerSnapshot, explanation: Explanation, target: int, priority: Priority
    ) -> Candidate:
        scope = GoalScope(kind=self.kind)
        return Candidate(
            scope=scope,
            explanation=explanation,
            sizes=[
                self.build_size(snapshot, scope, f"Finish {format_count(count, 'session')}", count)
                for count in sorted({1, math.ceil(target / 2), target})
            ],
            preferred_target=target,
            deadline=self.get_deadline(snapshot, scope),
            priority=priority,
        )


def _count_expected_sessions(snapshot: LearnerSnapshot) -> int:
    """Return the weekly goal's share for the study days that are over, counted from sign-up."""
    study_days = snapshot.preferences.study_days
    first_date = max(snapshot.next_monday - timedelta(weeks=1), snapshot.signed_up_on)
    elapsed_day_count = count_weekdays(study_days, first_date, snapshot.today - timedelta(days=1))
    return snapshot.weekly_goal * elapsed_day_count // len(study_days)


def _explain_start(snapshot: LearnerSnapshot) -> Explanation:
    return Explanation(
        headline="Build the habit",
        title="Your first sessions",
        reason=(
            f"You’re aiming for {format_count(snapshot.weekly_goal, 'session')} a week. "
            f"A session is {STANDARD_SESSION_LENGTH} questions, and the next adapts to your misses."
        ),
        advice="One session is enough to start filling in your map.",
        evidence=[_build_pace_evidence(snapshot)],
    )


def _explain_gap(snapshot: LearnerSnapshot) -> Explanation:
    day_count = snapshot.idle_day_count
    return Explanation(
        headline="Ease back in",
        title="Back to practice",
        reason=(
            f"Your last answer was {day_count} days ago. "
            "A mixed session shows what stuck and what needs another look."
        ),
        advice="Start small and rebuild the habit.",
        evidence=[
            Evidence(EvidenceTopic.DATE, "Days since your last answer", str(day_count)),
            _build_pace_evidence(snapshot),
        ],
    )


def _explain_pace(snapshot: LearnerSnapshot) -> Explanation:
    weekly_goal = format_count(snapshot.weekly_goal, "session")
    return Explanation(
        headline="Keep your pace",
        title="This week’s sessions",
        reason=(
            f"You’ve done {snapshot.week_session_count} of your {weekly_goal} this week. "
            "Drills for your other goals count too."
        ),
        advice="There’s still time to make this week count.",
        evidence=[_build_pace_evidence(snapshot)],
    )


def _build_pace_evidence(snapshot: LearnerSnapshot) -> Evidence:
    pace = f"{snapshot.week_session_count} of {snapshot.weekly_goal}"
    return Evidence(EvidenceTopic.SESSIONS, "Sessions this week", pace)
