from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from dataclasses import asdict
from datetime import date, datetime
from itertools import chain
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from longeron.core.database import AnyRow, build_upsert, db, fetch_rows
from longeron.modules.goals.enums import GoalStatus
from longeron.modules.goals.models import GoalPreferencesRow, GoalRow, RecommendationSetRow
from longeron.modules.goals.records import GoalRecord, GoalScope, StudyPreferences

# Open goals by due date, then closed goals, latest first.
_DISPLAY_ORDER = (
    GoalRow.closed_at.desc().nulls_first(),
    GoalRow.due_date.nulls_last(),
    GoalRow.created_at,
    GoalRow.id,
)
_SELECT_RECOMMENDED_GOALS = select(GoalRow).where(
    GoalRow.user_id == bindparam("user_id"), GoalRow.kind.is_not(None)
)
_SELECT_OPEN_RECOMMENDED_GOALS = _SELECT_RECOMMENDED_GOALS.filter_by(status=GoalStatus.OPEN)
_SELECT_LATEST_RECOMMENDED_GOALS = _SELECT_RECOMMENDED_GOALS.order_by(*_DISPLAY_ORDER).limit(
    bindparam("limit")
)
_SELECT_PREFERENCES = select(GoalPreferencesRow).filter_by(user_id=bindparam("user_id"))
_SELECT_RECOMMENDATION_SET = select(RecommendationSetRow).filter_by(user_id=bindparam("user_id"))
_UPSERT_RECOMMENDATION_SET = build_upsert(RecommendationSetRow)
_UPDATE_RECOMMENDATION_SET = update(RecommendationSetRow).filter_by(user_id=bindparam("owner_id"))


def build_record(goal: GoalRow) -> GoalRecord:
    """Convert a recommended goal, which always has a scope and a due date."""
    return GoalRecord(
        id=goal.id,
        scope=GoalScope.model_validate(goal.scope),
        status=goal.status,
        target_value=goal.target_value,
        due_date=goal.due_date or date.max,
        created_at=goal.created_at,
        progress_value=goal.progress_value,
        credits=Counter(chain.from_iterable(goal.credits_by_session.values())),
        starts_on=goal.starts_on,
        start_progress_value=goal.start_progress_value,
        closed_at=goal.closed_at,
        dismiss_reason=goal.dismiss_reason,
    )


def find_goal(user_id: UUID, goal_id: UUID) -> GoalRow | None:
    return db.session.get(GoalRow, (user_id, goal_id))


def insert_goal(goal: GoalRow) -> None:
    db.session.add(goal)
    db.session.flush()


def delete_goal(goal: GoalRow) -> None:
    db.session.delete(goal)


def list_goals(
    user_id: UUID, statuses: Collection[GoalStatus], offset: int, limit: int
) -> Sequence[GoalRow]:
    statement = select(GoalRow).where(GoalRow.user_id == user_id, GoalRow.status.in_(statuses))
    return db.session.scalars(statement.order_by(*_DISPLAY_ORDER).offset(offset).limit(limit)).all()


def count_goals_by_status(user_id: UUID) -> Counter[GoalStatus]:
    statement = select(GoalRow.status, func.count()).where(GoalRow.user_id == user_id)
    return Counter(dict(db.session.execute(statement.group_by(GoalRow.status)).all()))


def list_recommended_goals(user_id: UUID, limit: int) -> Sequence[GoalRow]:
    """Return the open recommended goals, then the latest closed ones."""
    parameters = {"user_id": user_id, "limit": limit}
    return db.session.scalars(_SELECT_LATEST_RECOMMENDED_GOALS, parameters).all()


def list_open_recommended_goals(user_id: UUID) -> Sequence[GoalRow]:
    return db.session.scalars(_SELECT_OPEN_RECOMMENDED_GOALS, {"user_id": user_id}).all()


def list_goals_credited_by(user_id: UUID, session_id: UUID) -> Sequence[GoalRow]:
    is_credited = GoalRow.credits_by_session.has_key(str(session_id))
    statement = select(GoalRow).where(GoalRow.user_id == user_id, is_credited)
    return db.session.scalars(statement.order_by(*_DISPLAY_ORDER)).all()


def find_recommendation_set(user_id: UUID) -> AnyRow | None:
    rows = fetch_rows(_SELECT_RECOMMENDATION_SET, user_id=user_id)
    return rows[0] if rows else None


def save_recommendation_set(user_id: UUID, columns: Mapping[str, object]) -> None:
    db.session.connection().execute(_UPSERT_RECOMMENDATION_SET, {**columns, "user_id": user_id})


def save_generation_time(user_id: UUID, generated_at: datetime) -> None:
    parameters = {"owner_id": user_id, "generated_at": generated_at}
    db.session.connection().execute(_UPDATE_RECOMMENDATION_SET, parameters)


def get_preferences(user_id: UUID) -> StudyPreferences:
    rows = fetch_rows(_SELECT_PREFERENCES, user_id=user_id)
    if not rows:
        return StudyPreferences()
    (row,) = rows
    return StudyPreferences(row.study_days, row.minutes_per_day, row.muted_kinds, row.was_prompted)


def save_preferences(user_id: UUID, preferences: StudyPreferences) -> None:
    db.session.merge(GoalPreferencesRow(user_id=user_id, **asdict(preferences)))
