from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from longeron.core.areas import Area
from longeron.core.database import db
from longeron.modules.milestones.models import MilestoneAchievement
from longeron.modules.milestones.rules import Milestone, MilestoneKind

_INSERT_ACHIEVEMENT = insert(MilestoneAchievement).on_conflict_do_nothing()


def get_achievement_times(user_id: UUID) -> dict[Area, dict[MilestoneKind, datetime]]:
    achievement_times: dict[Area, dict[MilestoneKind, datetime]] = {area: {} for area in Area}
    statement = select(MilestoneAchievement).where(MilestoneAchievement.user_id == user_id)
    for row in db.session.connection().execute(statement):
        achievement_times[row.area][row.kind] = row.achieved_at
    return achievement_times


def insert_achievements(user_id: UUID, milestones: Sequence[Milestone], now: datetime) -> None:
    """A milestone that is already stored keeps its `achieved_at`."""
    rows = [
        {"user_id": user_id, "area": milestone.area, "kind": milestone.kind, "achieved_at": now}
        for milestone in milestones
    ]
    if rows:
        db.session.connection().execute(_INSERT_ACHIEVEMENT, rows)
