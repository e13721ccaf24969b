from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base
from longeron.modules.insights.topics import InsightTopic


class InsightRow(Base):
    """The summary of one news row of the source table."""

    __tablename__ = "insights"
    __table_args__ = (Index(None, "published_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    source_id: Mapped[str] = mapped_column(
        ForeignKey("sources.id", ondelete="CASCADE", onupdate="CASCADE"), unique=True
    )
    # The revision of the news row that was summarized.
    source_revision: Mapped[int] = mapped_column(BigInteger)
    source_name: Mapped[str]
    source_url: Mapped[str]
    topic: Mapped[InsightTopic]
    headline: Mapped[str]
    sentences: Mapped[list[str]] = mapped_column(ARRAY(Text))
    published_at: Mapped[datetime]
