"""Records a session's answers and completes it."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from longeron.core.errors import ConflictError, InvalidInputError
from longeron.modules.content.catalog import Catalog
from longeron.modules.learner import service as learner
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.mastery import grade_answer
from longeron.modules.milestones import service as milestones
from longeron.modules.sessions import refresher
from longeron.modules.sessions.models import SessionStatus, StudySession
from longeron.modules.sessions.requests import (
    AnswerSubmission,
    SessionCompletionRequest,
    clamp_client_time,
)
from longeron.modules.sessions.service import get_session
from longeron.modules.sessions.signals import answers_recorded, session_completed
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def submit_answers(
    user: User,
    catalog: Catalog,
    session_id: UUID,
    submissions: Sequence[AnswerSubmission],
    now: datetime,
) -> StudySession:
    """Store each answer once. An abandoned session accepts answers too, so none is dropped."""
    users.lock_user(user)
    session = get_session(user, session_id)
    _validate_question_ids(session, submissions)
    refresher.record_activity(user, now)
    if session.is_exam:
        _store_drafts(session, submissions, now)
    elif submissions:
        _record_answers(user, catalog, session, submissions, now)
    if session.answer_count + len(session.draft_answers) == len(session.question_ids):
        _mark_completed(user, catalog, session, now)
    return session


def complete_session(
    user: User,
    catalog: Catalog,
    session_id: UUID,
    request: SessionCompletionRequest,
    now: datetime,
) -> StudySession:
    session = submit_answers(user, catalog, session_id, request.answers or [], now)
    _mark_completed(user, catalog, session, now)
    if session.elapsed_seconds is None:
        session.elapsed_seconds = request.elapsed_seconds
    return session


def _validate_question_ids(session: StudySession, submissions: Iterable[AnswerSubmission]) -> None:
    for submission in submissions:
        if submission.question_id not in session.question_ids:
            raise InvalidInputError(
                "question_not_in_session",
                f"questionId {submission.question_id!r} is not in session {session.id}",
                field="answers",
            )


def _store_drafts(
    session: StudySession, submissions: Sequence[AnswerSubmission], now: datetime
) -> None:
    if session.status is SessionStatus.COMPLETED:
        stored_ids = {answer.question.id for answer in learner.list_session_answers(session.id)}
        if any(submission.question_id not in stored_ids for submission in submissions):
            raise ConflictError("session_completed", f"{session.kind} {session.id} is completed")
        return
    drafts = (
        submission.model_copy(update={"at": clamp_client_time(submission.at, now)})
        for submission in submissions
    )
    session.draft_answers = session.draft_answers | {
        draft.question_id: draft.model_dump(mode="json") for draft in drafts
    }


def _mark_completed(user: User, catalog: Catalog, session: StudySession, now: datetime) -> None:
    if session.status is SessionStatus.COMPLETED:
        return
    if session.answer_count == 0:
        drafts = map(AnswerSubmission.model_validate, session.draft_answers.values())
        _record_answers(user, catalog, session, drafts, now)
        session.draft_answers = {}
    session.status = SessionStatus.COMPLETED
    session.completed_at = _get_completion_time(session, now)
    session.skipped_question_ids = _list_skipped_question_ids(catalog, session)
    session_completed.send(user, session=session, now=now)


def _get_completion_time(session: StudySession, now: datetime) -> datetime:
    """Practice ends with its last answer, so a session that syncs late counts in its own week."""
    if session.is_exam or session.last_answered_at is None:
        return now
    return max(session.started_at, session.last_answered_at)


def _list_skipped_question_ids(catalog: Catalog, session: StudySession) -> list[str]:
    unpublished_ids = {key for key in session.question_ids if not catalog.questions[key].published}
    if not unpublished_ids:
        return []
    answered_ids = {answer.question.id for answer in learner.list_session_answers(session.id)}
    return sorted(unpublished_ids - answered_ids)


def _record_answers(
    user: User,
    catalog: Catalog,
    session: StudySession,
    submissions: Iterable[AnswerSubmission],
    now: datetime,
) -> None:
    answers: dict[str, GradedAnswer] = {}
    for submission in submissions:
        question = catalog.questions[submission.question_id]
        answer = GradedAnswer(
            session_id=session.id,
            question=learner.get_question_metadata(question),
            chosen_index=submission.chosen_index,
            is_correct=grade_answer(submission.chosen_index, question.correct_index),
            answered_at=clamp_client_time(submission.at, now),
        )
        answers.setdefault(question.id, answer)

    update = learner.record_answers(user, catalog, list(answers.values()))
    if session.answer_count == 0:
        readiness = update.before.compute_readiness(user.target_areas)
        session.readiness_before = session.readiness_after = readiness
    if update.new_answers:
        _update_totals(user, session, update)
        milestones.record_new_achievements(user, update, now)
        answers_recorded.send(user, session=session, answers=update.new_answers, now=now)


def _update_totals(user: User, session: StudySession, update: learner.LearnerUpdate) -> None:
    answers = update.new_answers
    latest_time = max(answer.answered_at for answer in answers)
    session.last_answered_at = max(latest_time, session.last_answered_at or latest_time)
    session.answer_count += len(answers)
    session.correct_count += sum(answer.is_correct for answer in answers)
    session.readiness_after = update.after.compute_readiness(user.target_areas)
    answered_ids = {answer.question.id for answer in answers}
    session.skipped_question_ids = sorted(set(session.skipped_question_ids) - answered_ids)

    subtopics = {answer.question.subtopic for answer in answers}
    scores_before = {code: update.before.get_mastery(code).score for code in subtopics}
    scores_after = {code: update.after.get_mastery(code).score for code in subtopics}
    session.scores_before = scores_before | session.scores_before
    session.scores_after = session.scores_after | scores_after
