"""Counts the progress of recommended goals, and completes or closes them.

The signal receivers run in the sender's transaction, with the user locked.
"""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from flask import Flask

from longeron.core.errors import ConflictError
from longeron.modules.certification.signals import certification_changed
from longeron.modules.content.service import get_catalog
from longeron.modules.experience_log.signals import log_changed
from longeron.modules.goals import lifecycle, repository
from longeron.modules.goals.enums import GoalActionType, GoalStatus
from longeron.modules.goals.facts import StoredUserFacts
from longeron.modules.goals.kinds.base import SessionOutcome, UserFacts
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.models import GoalRow
from longeron.modules.goals.records import GoalScope
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.state import LearnerState
from longeron.modules.sessions.goal_focus import register_goal_focus_resolver
from longeron.modules.sessions.models import StudySession
from longeron.modules.sessions.selection.focus import QuestionFocus
from longeron.modules.sessions.signals import answers_recorded, session_completed
from longeron.modules.sessions.summary import build_result
from longeron.modules.users.models import User
from longeron.modules.users.signals import account_updated


def register_goal_tracking(app: Flask) -> None:
    register_goal_focus_resolver(app, _resolve_focus)
    answers_recorded.connect(_credit_answers)
    session_completed.connect(_credit_session)
    for signal in (account_updated, certification_changed, log_changed):
        signal.connect(refresh_open_goals)


def refresh_open_goals(user: User, now: datetime) -> None:
    """Close the goals that no longer apply, and measure the others again."""
    facts = StoredUserFacts(user, now)
    for goal in repository.list_open_recommended_goals(user.id):
        _close_if_obsolete(user, goal, facts, now)
        if goal.status is GoalStatus.OPEN:
            _update_progress(user, goal, facts, now)


def close_obsolete_goals(user: User, now: datetime) -> None:
    """Run before a read, since a lapsed plan or a passed exam date sends no signal."""
    facts = StoredUserFacts(user, now)
    for goal in repository.list_open_recommended_goals(user.id):
        _close_if_obsolete(user, goal, facts, now)


def _resolve_focus(user: User, goal_id: UUID, state: LearnerState, now: datetime) -> QuestionFocus:
    goal = repository.build_record(lifecycle.get_open_recommended_goal(user, goal_id))
    rules = RULES_BY_KIND[goal.scope.kind]
    if rules.action_type is not GoalActionType.START_DRILL:
        raise ConflictError("goal_has_no_drill", f"goal {goal_id} has action {rules.action_type}")
    return replace(rules.build_focus(goal, state, now), filler_area=goal.scope.area)


def _credit_answers(
    user: User, session: StudySession, answers: Sequence[GradedAnswer], now: datetime
) -> None:
    for goal in repository.list_open_recommended_goals(user.id):
        # The session's start bounds the answer's time, in case the phone's clock is slow.
        later_answers = [
            answer
            for answer in answers
            if _is_after_acceptance(goal, session, max(answer.answered_at, session.started_at))
        ]
        scope = GoalScope.model_validate(goal.scope)
        credits = RULES_BY_KIND[scope.kind].list_answer_credits(scope, later_answers)
        _add_credits(user, goal, session, credits, now)


def _credit_session(user: User, session: StudySession, now: datetime) -> None:
    goals = [
        goal
        for goal in repository.list_open_recommended_goals(user.id)
        if _is_after_acceptance(goal, session, session.completed_at or now)
    ]
    if not goals:
        return
    result = build_result(get_catalog(), session)
    answered_share = session.answer_count / max(result.question_count, 1)
    outcome = SessionOutcome(session.kind, session.area, result.score_percent, answered_share)
    for goal in goals:
        scope = GoalScope.model_validate(goal.scope)
        credits = RULES_BY_KIND[scope.kind].list_session_credits(scope, outcome)
        _add_credits(user, goal, session, credits, now)


def _is_after_acceptance(goal: GoalRow, session: StudySession, instant: datetime) -> bool:
    return session.goal_id == goal.id or instant >= goal.created_at


def _add_credits(
    user: User, goal: GoalRow, session: StudySession, credits: list[str], now: datetime
) -> None:
    if credits:
        earlier_credits = goal.credits_by_session.get(str(session.id), [])
        goal.credits_by_session = goal.credits_by_session | {
            str(session.id): earlier_credits + credits
        }
        _update_progress(user, goal, StoredUserFacts(user, now), now)


def _update_progress(user: User, goal: GoalRow, facts: UserFacts, now: datetime) -> None:
    record = repository.build_record(goal)
    measured_value = RULES_BY_KIND[record.scope.kind].measure_progress(record, facts)
    progress_value = min(measured_value, goal.target_value)
    if progress_value != goal.progress_value:
        goal.progress_value = progress_value
        lifecycle.announce_goal_change(user)
    if progress_value == goal.target_value:
        lifecycle.set_status(goal, GoalStatus.DONE, now)


def _close_if_obsolete(user: User, goal: GoalRow, facts: UserFacts, now: datetime) -> None:
    record = repository.build_record(goal)
    if close_reason := RULES_BY_KIND[record.scope.kind].find_close_reason(record, facts):
        goal.close_reason = close_reason
        lifecycle.set_status(goal, GoalStatus.DISMISSED, now)
        lifecycle.announce_goal_change(user)
