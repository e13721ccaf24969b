from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Text, any_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from longeron.core.database import db, fetch_rows
from longeron.modules.quotas.limits import Quota
from longeron.modules.quotas.models import UsageCounter

_LIMIT = bindparam("limit", type_=Integer)
_INCREMENT_COUNTER = (
    insert(UsageCounter)
    .values(used_count=1)
    .on_conflict_do_update(
        constraint="pk_usage_counters",
        set_={"used_count": UsageCounter.used_count + 1},
        where=_LIMIT.is_(None) | (UsageCounter.used_count < _LIMIT),
    )
    .returning(UsageCounter.used_count)
)
_SELECT_USED_COUNTS = select(UsageCounter.quota, UsageCounter.used_count).where(
    UsageCounter.user_id == bindparam("user_id"),
    UsageCounter.period_key == any_(bindparam("period_keys", type_=ARRAY(Text))),
)


def increment_counter(user_id: UUID, quota: Quota, period_key: str, limit: int | None) -> bool:
    """Check and increment in one statement. Return False when the counter is at `limit`."""
    rows = fetch_rows(
        _INCREMENT_COUNTER, user_id=user_id, quota=quota, period_key=period_key, limit=limit
    )
    return bool(rows)


def decrement_counter(user_id: UUID, quota: Quota, period_key: str) -> None:
    db.session.execute(
        update(UsageCounter)
        .filter_by(user_id=user_id, quota=quota, period_key=period_key)
        .values(used_count=UsageCounter.used_count - 1)
    )


def get_used_counts(user_id: UUID, period_keys: Collection[str]) -> dict[Quota, int]:
    rows = fetch_rows(_SELECT_USED_COUNTS, user_id=user_id, period_keys=list(period_keys))
    return {row.quota: row.used_count for row in rows}
