from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Text, any_, bindparam, select

from longeron.core.database import db
from longeron.modules.learner.history import QuestionHistory
from longeron.modules.learner.models import QuestionHistoryRow

_SELECT_HISTORIES = select(
    QuestionHistoryRow.question_id,
    *(getattr(QuestionHistoryRow, name) for name in QuestionHistory._fields),
).where(QuestionHistoryRow.user_id == bindparam("user_id"))
_SELECT_QUESTION_HISTORIES = _SELECT_HISTORIES.where(
    QuestionHistoryRow.question_id == any_(bindparam("question_ids", type_=ARRAY(Text)))
)
_SELECT_MISSED_HISTORIES = _SELECT_HISTORIES.where(QuestionHistoryRow.correct_streak == 0)


def load_all_histories(user_id: UUID) -> dict[str, QuestionHistory]:
    return _load_histories(_SELECT_HISTORIES, user_id=user_id)


def load_question_histories(
    user_id: UUID, question_ids: Collection[str]
) -> dict[str, QuestionHistory]:
    return _load_histories(
        _SELECT_QUESTION_HISTORIES, user_id=user_id, question_ids=list(question_ids)
    )


def load_missed_histories(user_id: UUID) -> dict[str, QuestionHistory]:
    return _load_histories(_SELECT_MISSED_HISTORIES, user_id=user_id)


def _load_histories(statement: Executable, **parameters: object) -> dict[str, QuestionHistory]:
    rows = db.session.connection().execute(statement, parameters).all()
    return {row[0]: QuestionHistory._make(row[1:]) for row in rows}
