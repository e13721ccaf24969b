from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from longeron.core.database import db
from longeron.modules.quotas.limits import Quota
from longeron.modules.quotas.models import UsageCounter


def increment_counter(user_id: UUID, quota: Quota, period_key: str, limit: int | None) -> bool:
    """Check and increment in one statement. Return False when the counter is at `limit`."""
    statement = (
        insert(UsageCounter)
        .values(user_id=user_id, quota=quota, period_key=period_key, used_count=1)
        .on_conflict_do_update(
            constraint="pk_usage_counters",
            set_={"used_count": UsageCounter.used_count + 1},
            where=None if limit is None else UsageCounter.used_count < limit,
        )
        .returning(UsageCounter.used_count)
    )
    return db.session.scalar(statement) is not None


def decrement_counter(user_id: UUID, quota: Quota, period_key: str) -> None:
    db.session.execute(
        update(UsageCounter)
        .filter_by(user_id=user_id, quota=quota, period_key=period_key)
        .values(used_count=UsageCounter.used_count - 1)
    )


def get_used_counts(user_id: UUID, period_keys: Collection[str]) -> dict[Quota, int]:
    rows = db.session.execute(
        select(UsageCounter.quota, UsageCounter.used_count).where(
            UsageCounter.user_id == user_id, UsageCounter.period_key.in_(period_keys)
        )
    )
    return {row.quota: row.used_count for row in rows}
