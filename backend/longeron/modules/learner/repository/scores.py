from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, any_, bindparam, cast, func, literal_column, select

from longeron.core.areas import Area
from longeron.core.database import db
from longeron.modules.learner.answers import AnswerSortKey
from longeron.modules.learner.mastery import Mastery
from longeron.modules.learner.models import MasteryRow, RatingRow
from longeron.modules.learner.ratings import AreaRating
from longeron.modules.learner.repository.rating_columns import decode_last_sort_key, decode_rating

MASTERIES_ADAPTER = TypeAdapter(dict[str, Mastery])

# `RatingRow.subtopics` lists every answered subtopic of the area, so no mastery is left out.
_AREA_MASTERIES_JSON = (
    select(func.json_object_agg(MasteryRow.subtopic, literal_column(MasteryRow.__tablename__)))
    .where(
        MasteryRow.user_id == RatingRow.user_id, MasteryRow.subtopic == any_(RatingRow.subtopics)
    )
    .scalar_subquery()
)
_SELECT_SCORES = select(RatingRow, cast(_AREA_MASTERIES_JSON, Text).label("masteries")).where(
    RatingRow.user_id == bindparam("user_id")
)


class StoredScores(NamedTuple):
    masteries: dict[str, Mastery]
    ratings: dict[Area, AreaRating]
    # The sort key of the latest answer that each rating includes.
    last_sort_keys: dict[Area, AnswerSortKey]


def load_scores(user_id: UUID) -> StoredScores:
    scores = StoredScores({}, {}, {})
    for row in db.session.connection().execute(_SELECT_SCORES, {"user_id": user_id}).all():
        scores.masteries.update(MASTERIES_ADAPTER.validate_json(row.masteries))
        scores.ratings[row.area] = decode_rating(row)
        scores.last_sort_keys[row.area] = decode_last_sort_key(row)
    return scores
