"""Reads the Insights feed."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from longeron.core.errors import NotFoundError
from longeron.modules.insights import repository
from longeron.modules.insights.models import InsightRow
from longeron.modules.insights.schemas import Insight, InsightList, InsightQuery, InsightSource

PAGE_SIZE = 20

_EPOCH = datetime.fromtimestamp(0, UTC)
_MICROSECOND = timedelta(microseconds=1)


def list_insights(query: InsightQuery) -> InsightList:
    before = _decode_cursor(query.cursor) if query.cursor else None
    rows = repository.list_insights(query.topic, before, PAGE_SIZE + 1)
    page_rows = rows[:PAGE_SIZE]
    return InsightList(
        items=[_build_insight(row) for row in page_rows],
        next_cursor=_encode_cursor(page_rows[-1]) if len(rows) > PAGE_SIZE else None,
    )


def get_insight(insight_id: UUID) -> Insight:
    row = repository.find_insight(insight_id)
    if row is None:
        raise NotFoundError("insight", insight_id)
    return _build_insight(row)


def _build_insight(row: InsightRow) -> Insight:
    return Insight(
        id=row.id,
        topic=row.topic,
        headline=row.headline,
        summary=" ".join(row.sentences),
        sentences=row.sentences,
        sources=[InsightSource(name=row.source_name, url=row.source_url)],
        published_at=row.published_at,
    )


def _encode_cursor(row: InsightRow) -> str:
    """The cursor is a sort key, so an Insight added between requests shifts no page."""
    return f"{(row.published_at - _EPOCH) // _MICROSECOND}_{row.id.hex}"


def _decode_cursor(cursor: str) -> repository.SortKey:
    microsecond_count, insight_id = cursor.split("_")
    return _EPOCH + int(microsecond_count) * _MICROSECOND, UUID(insight_id)
