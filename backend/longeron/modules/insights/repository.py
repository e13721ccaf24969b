from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, tuple_

from longeron.core.database import db
from longeron.modules.content.models import Source, SourceKind
from longeron.modules.insights.models import InsightRow
from longeron.modules.insights.topics import InsightTopic

SortKey = tuple[datetime, UUID]


def list_insights(
    topic: InsightTopic | None, before: SortKey | None, limit: int
) -> Sequence[InsightRow]:
    statement = select(InsightRow).order_by(InsightRow.published_at.desc(), InsightRow.id.desc())
    if topic:
        statement = statement.where(InsightRow.topic == topic)
    if before:
        statement = statement.where(tuple_(InsightRow.published_at, InsightRow.id) < before)
    return db.session.scalars(statement.limit(limit)).all()


def find_insight(insight_id: UUID) -> InsightRow | None:
    return db.session.get(InsightRow, insight_id)


def find_insight_of_source(source_id: str) -> InsightRow | None:
    return db.session.scalar(select(InsightRow).where(InsightRow.source_id == source_id))


def save_insight(insight: InsightRow) -> None:
    db.session.add(insight)


def delete_insights_of_sources(source_ids: Sequence[str]) -> int:
    """Return the number of deleted rows."""
    statement = delete(InsightRow).where(InsightRow.source_id.in_(source_ids))
    return len(db.session.scalars(statement.returning(InsightRow.id)).all())


def list_changed_sources() -> Sequence[Source]:
    """Return news rows without an Insight and rows changed since their Insight, newest first."""
    is_new = (Source.kind == SourceKind.NEWS) & InsightRow.id.is_(None)
    return db.session.scalars(
        select(Source)
        .outerjoin(InsightRow)
        .where(is_new | (InsightRow.source_revision != Source.revision))
        .order_by(Source.published_at.desc())
    ).all()


def lock_unchanged_source(source: Source) -> bool:
    """Lock the row of `source`. Return False when it was changed or deleted after being read."""
    statement = select(Source.id).where(Source.id == source.id, Source.revision == source.revision)
    return db.session.scalar(statement.with_for_update()) is not None


def list_news_urls(urls: Sequence[str], *, excluded_id_prefix: str) -> Sequence[str]:
    """Return those of `urls` that a news row already has."""
    return db.session.scalars(
        select(Source.url).where(
            Source.kind == SourceKind.NEWS,
            Source.url.in_(urls),
            ~Source.id.startswith(excluded_id_prefix),
        )
    ).all()
