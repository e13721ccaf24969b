from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, select

from longeron.core.database import db
from longeron.modules.learner.history import QuestionHistory
from longeron.modules.learner.models import QuestionHistoryRow
from longeron.modules.learner.repository.upsert import upsert_rows

_SELECT_HISTORIES = select(
    QuestionHistoryRow.question_id,
    *(getattr(QuestionHistoryRow, name) for name in QuestionHistory._fields),
)


def load_all_histories(user_id: UUID) -> dict[str, QuestionHistory]:
    return _load_histories(user_id)


def load_question_histories(
    user_id: UUID, question_ids: Collection[str]
) -> dict[str, QuestionHistory]:
    return _load_histories(user_id, QuestionHistoryRow.question_id.in_(question_ids))


def load_missed_histories(user_id: UUID) -> dict[str, QuestionHistory]:
    return _load_histories(user_id, QuestionHistoryRow.correct_streak == 0)


def save_histories(user_id: UUID, histories: Mapping[str, QuestionHistory]) -> None:
    rows = ({"question_id": key, **history._asdict()} for key, history in histories.items())
    upsert_rows(QuestionHistoryRow, user_id, rows)


def _load_histories(user_id: UUID, *conditions: ColumnElement[bool]) -> dict[str, QuestionHistory]:
    statement = _SELECT_HISTORIES.where(QuestionHistoryRow.user_id == user_id, *conditions)
    rows = db.session.connection().execute(statement).all()
    return {row[0]: QuestionHistory._make(row[1:]) for row in rows}
