from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam, select

from longeron.core.areas import Area
from longeron.core.database import db
from longeron.modules.learner.answers import AnswerSortKey, Checkpoint
from longeron.modules.learner.mastery import Mastery
from longeron.modules.learner.models import MasteryRow, RatingRow
from longeron.modules.learner.ratings import AreaRating
from longeron.modules.learner.repository.rating_columns import (
    decode_last_sort_key,
    decode_rating,
    encode_rating,
)
from longeron.modules.learner.repository.upsert import upsert_rows

_SELECT_MASTERIES = select(
    MasteryRow.subtopic,
    MasteryRow.score,
    MasteryRow.attempts,
    MasteryRow.last_answered_at,
    MasteryRow.recent_results,
).where(MasteryRow.user_id == bindparam("user_id"))
_SELECT_RATINGS = select(RatingRow).where(RatingRow.user_id == bindparam("user_id"))


def load_masteries(user_id: UUID) -> dict[str, Mastery]:
    rows = db.session.connection().execute(_SELECT_MASTERIES, {"user_id": user_id}).all()
    return {
        subtopic: Mastery(score, attempts, last_answered_at, tuple(recent_results))
        for subtopic, score, attempts, last_answered_at, recent_results in rows
    }


def save_masteries(user_id: UUID, masteries: Mapping[str, Mastery]) -> None:
    rows = ({"subtopic": subtopic, **vars(mastery)} for subtopic, mastery in masteries.items())
    upsert_rows(MasteryRow, user_id, rows)


def load_ratings(user_id: UUID) -> tuple[dict[Area, AreaRating], dict[Area, AnswerSortKey]]:
    """Return each area's rating, and the sort key of the latest answer that it includes."""
    rows = db.session.connection().execute(_SELECT_RATINGS, {"user_id": user_id}).all()
    ratings = {row.area: decode_rating(row) for row in rows}
    return ratings, {row.area: decode_last_sort_key(row) for row in rows}


def save_rating(user_id: UUID, area: Area, checkpoint: Checkpoint) -> None:
    upsert_rows(RatingRow, user_id, [{"area": area, **encode_rating(checkpoint)}])
