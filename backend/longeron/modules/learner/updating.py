"""Applies new answers to one area's stored state, with a replay when any of them is late."""

from collections.abc import Sequence
from datetime import UTC, datetime

from longeron.core.areas import Area
from longeron.modules.learner.answers import AnswerSortKey, GradedAnswer, apply_area_answers
from longeron.modules.learner.bank import QuestionBank
from longeron.modules.learner.history import update_history
from longeron.modules.learner.repository import answers as answer_repository
from longeron.modules.learner.repository import histories as history_repository
from longeron.modules.learner.repository import scores as score_repository
from longeron.modules.learner.repository import snapshots as snapshot_repository
from longeron.modules.learner.state import LearnerScores, LearnerState
from longeron.modules.users.models import User

_UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def update_area(
    user: User,
    scores: LearnerScores,
    area: Area,
    new_answers: Sequence[GradedAnswer],
    last_sort_key: AnswerSortKey | None,
) -> None:
    """Apply `new_answers`, which are already in the log, to `scores` and save the result."""
    question_ids = [answer.question.id for answer in new_answers]
    first_answer = min(new_answers, key=lambda answer: answer.sort_key)
    if last_sort_key is None or first_answer.sort_key > last_sort_key:
        histories = history_repository.load_question_histories(user.id, question_ids)
        state = LearnerState(scores.bank, dict(scores.masteries), dict(scores.ratings), histories)
        answers = new_answers
    else:
        state, answers = _restore_checkpoint(user, scores.bank, area, first_answer.answered_at)
    daily_results = apply_area_answers(state, area, answers, user.get_local_date)

    _, checkpoint = daily_results[-1]
    subtopics = {answer.question.subtopic for answer in new_answers}
    masteries = {subtopic: state.masteries[subtopic] for subtopic in subtopics}
    scores.masteries.update(masteries)
    scores.ratings[area] = checkpoint.rating
    score_repository.save_masteries(user.id, masteries)
    score_repository.save_rating(user.id, area, checkpoint)
    history_repository.save_histories(user.id, {key: state.histories[key] for key in question_ids})
    snapshot_repository.save_snapshots(user.id, daily_results)


def _restore_checkpoint(
    user: User, bank: QuestionBank, area: Area, before: datetime
) -> tuple[LearnerState, Sequence[GradedAnswer]]:
    """Return the state at the last checkpoint earlier than `before`, and the answers after it."""
    snapshot_repository.delete_snapshots_since(user.id, area, before)
    checkpoint = snapshot_repository.find_latest_checkpoint(user.id, area)
    if checkpoint is None:
        all_answers = answer_repository.list_area_answers_after(user.id, area, _UNIX_EPOCH)
        return LearnerState(bank), all_answers

    checkpoint_time, _, _ = checkpoint.last_sort_key
    answers = answer_repository.list_area_answers_after(user.id, area, checkpoint_time)
    earlier_answers = answer_repository.list_question_answers_until(
        user.id, {answer.question.id for answer in answers}, checkpoint_time
    )
    state = LearnerState(bank, checkpoint.masteries, {area: checkpoint.rating})
    for answer in earlier_answers:
        state.histories[answer.question.id] = update_history(
            state.histories.get(answer.question.id), answer.is_correct, answer.answered_at
        )
    return state, answers
