"""Applies new answers to one area's stored state, with a replay when any of them is late."""

from collections import Counter
from collections.abc import Sequence
from datetime import UTC, datetime

from longeron.core.areas import Area
from longeron.modules.learner.answers import (
    AnswerSortKey,
    GradedAnswer,
    apply_area_answers,
    extend_histories,
)
from longeron.modules.learner.bank import QuestionBank
from longeron.modules.learner.history import QuestionHistory
from longeron.modules.learner.repository import answers as answer_repository
from longeron.modules.learner.repository import histories as history_repository
from longeron.modules.learner.repository import snapshots as snapshot_repository
from longeron.modules.learner.repository.upsert import save_area_changes
from longeron.modules.learner.state import LearnerScores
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
        area_scores = LearnerScores(scores.bank, dict(scores.masteries), dict(scores.ratings))
        answers = new_answers
        stored_histories = history_repository.load_question_histories(user.id, question_ids)
        histories = extend_histories(stored_histories, new_answers)
    else:
        area_scores, answers = _restore_checkpoint(
            user, scores.bank, area, first_answer.answered_at
        )
        histories = _rebuild_histories(user, answers, question_ids)
    # `histories` includes `answers`, so the difference is the attempts before them.
    attempt_counts = Counter({key: history.attempt_count for key, history in histories.items()})
    attempt_counts -= Counter(answer.question.id for answer in answers)
    daily_results = apply_area_answers(
        area_scores, area, answers, attempt_counts, user.get_local_date
    )

    _, checkpoint = daily_results[-1]
    subtopics = {answer.question.subtopic for answer in new_answers}
    masteries = {subtopic: area_scores.masteries[subtopic] for subtopic in subtopics}
    scores.masteries.update(masteries)
    scores.ratings[area] = checkpoint.rating
    changed_histories = {key: histories[key] for key in question_ids}
    save_area_changes(user.id, masteries, changed_histories, daily_results)


def _restore_checkpoint(
    user: User, bank: QuestionBank, area: Area, before: datetime
) -> tuple[LearnerScores, Sequence[GradedAnswer]]:
    """Return the scores at the last checkpoint earlier than `before`, and the answers after it."""
    snapshot_repository.delete_snapshots_since(user.id, area, before)
    checkpoint = snapshot_repository.find_latest_checkpoint(user.id, area)
    if checkpoint is None:
        all_answers = answer_repository.list_area_answers_after(user.id, area, _UNIX_EPOCH)
        return LearnerScores(bank), all_answers

    checkpoint_time, _, _ = checkpoint.last_sort_key
    answers = answer_repository.list_area_answers_after(user.id, area, checkpoint_time)
    return LearnerScores(bank, checkpoint.masteries, {area: checkpoint.rating}), answers


def _rebuild_histories(
    user: User, replayed_answers: Sequence[GradedAnswer], changed_question_ids: Sequence[str]
) -> dict[str, QuestionHistory]:
    """Return the history of each replayed question. Only the changed ones are computed again."""
    question_ids = {answer.question.id for answer in replayed_answers}
    stored_histories = history_repository.load_question_histories(user.id, question_ids)
    changed_answers = answer_repository.list_question_answers(user.id, changed_question_ids)
    return stored_histories | extend_histories({}, changed_answers)
