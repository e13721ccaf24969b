"""Converts between a rating and the `RatingColumns` of a row."""

import numpy as np
from numpy.typing import NDArray

from longeron.core.database import AnyRow
from longeron.modules.learner.answers import AnswerSortKey, Checkpoint
from longeron.modules.learner.ratings import AreaRating

_FLOAT_FORMAT = "<f8"


def encode_rating(checkpoint: Checkpoint) -> dict[str, object]:
    rating = checkpoint.rating
    last_answered_at, last_session_id, last_question_id = checkpoint.last_sort_key
    return {
        "subtopics": rating.subtopics,
        "mean": _encode_array(rating.mean),
        "covariance": _encode_array(rating.covariance),
        "first_attempt_count": rating.first_attempt_count,
        "last_answered_at": last_answered_at,
        "last_session_id": last_session_id,
        "last_question_id": last_question_id,
    }


def decode_rating(row: AnyRow) -> AreaRating:
    mean = np.frombuffer(row.mean, _FLOAT_FORMAT)
    return AreaRating(
        subtopics=tuple(row.subtopics),
        mean=mean,
        covariance=np.frombuffer(row.covariance, _FLOAT_FORMAT).reshape(len(mean), len(mean)),
        first_attempt_count=row.first_attempt_count,
        last_answered_at=row.last_answered_at,
    )


def decode_last_sort_key(row: AnyRow) -> AnswerSortKey:
    return row.last_answered_at, row.last_session_id, row.last_question_id


def _encode_array(values: NDArray[np.float64]) -> str:
    """Return `values` in PostgreSQL's hex format for `bytea`."""
    return rf"\x{values.astype(_FLOAT_FORMAT).tobytes().hex()}"
