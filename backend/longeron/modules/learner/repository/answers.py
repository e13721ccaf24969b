from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from longeron.core.areas import Area
from longeron.core.database import db
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.bank import QuestionMetadata
from longeron.modules.learner.models import AnswerRow

_INSERT_ANSWER = insert(AnswerRow).on_conflict_do_nothing().returning(AnswerRow.question_id)


def insert_new_answers(user_id: UUID, answers: Sequence[GradedAnswer]) -> list[GradedAnswer]:
    """Insert answers to distinct questions of one session. Return those not stored before."""
    if not answers:
        return []
    rows = [
        {
            "session_id": answer.session_id,
            "question_id": answer.question.id,
            "user_id": user_id,
            "chosen_index": answer.chosen_index,
            "is_correct": answer.is_correct,
            "answered_at": answer.answered_at,
            "area": answer.question.area,
            "subtopic": answer.question.subtopic,
            "acs_code": answer.question.acs_code,
            "difficulty": answer.question.difficulty,
        }
        for answer in answers
    ]
    inserted_ids = set(db.session.connection().scalars(_INSERT_ANSWER, rows))
    return [answer for answer in answers if answer.question.id in inserted_ids]


def list_session_answers(session_id: UUID) -> list[GradedAnswer]:
    return _list_answers(AnswerRow.session_id == session_id)


def list_area_answers_after(user_id: UUID, area: Area, after: datetime) -> list[GradedAnswer]:
    return _list_answers(
        AnswerRow.user_id == user_id, AnswerRow.area == area, AnswerRow.answered_at > after
    )


def list_question_answers(user_id: UUID, question_ids: Collection[str]) -> list[GradedAnswer]:
    return _list_answers(AnswerRow.user_id == user_id, AnswerRow.question_id.in_(question_ids))


def list_answers_since(user_id: UUID, since: datetime) -> list[GradedAnswer]:
    return _list_answers(AnswerRow.user_id == user_id, AnswerRow.answered_at >= since)


def _list_answers(*conditions: ColumnElement[bool]) -> list[GradedAnswer]:
    answers = [
        GradedAnswer(
            session_id=row.session_id,
            question=QuestionMetadata(
                row.question_id, row.area, row.subtopic, row.acs_code, row.difficulty
            ),
            chosen_index=row.chosen_index,
            is_correct=row.is_correct,
            answered_at=row.answered_at,
        )
        for row in db.session.connection().execute(select(AnswerRow).where(*conditions)).all()
    ]
    return sorted(answers, key=lambda answer: answer.sort_key)
