from collections.abc import Mapping
from uuid import UUID

import numpy as np
from sqlalchemy import bindparam, select

from longeron.core.areas import Area
from longeron.core.database import db
from longeron.modules.learner.answers import AnswerSortKey
from longeron.modules.learner.mastery import Mastery
from longeron.modules.learner.models import MasteryRow, RatingRow
from longeron.modules.learner.ratings import AreaRating
from longeron.modules.learner.repository.upsert import upsert_rows

_FLOAT_FORMAT = "<f8"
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
    ratings, last_sort_keys = {}, {}
    for row in db.session.connection().execute(_SELECT_RATINGS, {"user_id": user_id}).all():
        mean = np.frombuffer(row.mean, _FLOAT_FORMAT)
        ratings[row.area] = AreaRating(
            subtopics=tuple(row.subtopics),
            mean=mean,
            covariance=np.frombuffer(row.covariance, _FLOAT_FORMAT).reshape(len(mean), len(mean)),
            first_attempt_count=row.first_attempt_count,
            last_answered_at=row.last_answered_at,
        )
        last_sort_keys[row.area] = (row.last_answered_at, row.last_session_id, row.last_question_id)
    return ratings, last_sort_keys


def save_rating(
    user_id: UUID, area: Area, rating: AreaRating, last_sort_key: AnswerSortKey
) -> None:
    last_answered_at, last_session_id, last_question_id = last_sort_key
    row = {
        "area": area,
        "subtopics": rating.subtopics,
        "mean": rating.mean.astype(_FLOAT_FORMAT).tobytes(),
        "covariance": rating.covariance.astype(_FLOAT_FORMAT).tobytes(),
        "first_attempt_count": rating.first_attempt_count,
        "last_answered_at": last_answered_at,
        "last_session_id": last_session_id,
        "last_question_id": last_question_id,
    }
    upsert_rows(RatingRow, user_id, [row])
