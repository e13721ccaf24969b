from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, func, select

from longeron.core.database import db
from longeron.modules.content.models import IMPORTED_ID_PREFIX, Source, SourceKind


def list_references(*, is_imported: bool) -> Sequence[Source]:
    statement = select(Source).where(_build_filter(is_imported)).order_by(Source.id.collate("C"))
    return db.session.scalars(statement).all()


def get_imported_version() -> tuple[int, int | None]:
    """Return a value that changes whenever an imported reference is added, changed or removed."""
    statement = select(func.count(), func.max(Source.revision)).where(_build_filter(True))
    row_count, latest_revision = db.session.execute(statement).one()
    return row_count, latest_revision


def _build_filter(is_imported: bool) -> ColumnElement[bool]:
    has_prefix = Source.id.startswith(IMPORTED_ID_PREFIX)
    return and_(Source.kind == SourceKind.REFERENCE, has_prefix if is_imported else ~has_prefix)
