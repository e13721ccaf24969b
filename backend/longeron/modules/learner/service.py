"""Loads and updates a user's stored learner state. No read replays the answer log."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from longeron.core.areas import Area
from longeron.modules.content.catalog import Catalog, CatalogQuestion
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.bank import Blueprint, QuestionBank, QuestionMetadata
from longeron.modules.learner.history import QuestionHistory
from longeron.modules.learner.repository import answers as answer_repository
from longeron.modules.learner.repository import histories as history_repository
from longeron.modules.learner.repository import scores as score_repository
from longeron.modules.learner.repository import snapshots as snapshot_repository
from longeron.modules.learner.state import LearnerScores, LearnerState
from longeron.modules.learner.trend import DailySnapshot, build_trend, take_snapshot
from longeron.modules.learner.updating import update_area
from longeron.modules.users.models import User


@dataclass(frozen=True)
class LearnerUpdate:
    new_answers: Sequence[GradedAnswer]
    before: LearnerScores
    after: LearnerScores


def get_question_metadata(question: CatalogQuestion) -> QuestionMetadata:
    return QuestionMetadata(
        question.id, question.area, question.subtopic, question.acs_code, question.difficulty
    )


def load_scores(user: User, catalog: Catalog) -> LearnerScores:
    """Load mastery and ratings in one query."""
    stored = score_repository.load_scores(user.id)
    return LearnerScores(_build_bank(catalog), stored.masteries, stored.ratings)


def load_state(user: User, catalog: Catalog) -> LearnerState:
    """Load the scores and the history of each question seen, in two queries."""
    scores = load_scores(user, catalog)
    histories = history_repository.load_all_histories(user.id)
    return LearnerState(scores.bank, scores.masteries, scores.ratings, histories)


def load_trends(
    user: User, scores: LearnerScores, now: datetime
) -> dict[Area, list[DailySnapshot]]:
    """Return each area's 30 consecutive days that end today, in one query."""
    today = user.get_local_date(now)
    snapshots = snapshot_repository.list_recent_snapshots(user.id, today)
    return {
        area: build_trend(
            [snapshot for snapshot in snapshots if snapshot.area is area],
            take_snapshot(scores, area, today, now),
        )
        for area in scores.bank.blueprints
    }


def load_missed_histories(user: User) -> dict[str, QuestionHistory]:
    """Return the history of each question whose latest answer was wrong."""
    return history_repository.load_missed_histories(user.id)


def list_session_answers(session_id: UUID) -> list[GradedAnswer]:
    return answer_repository.list_session_answers(session_id)


def list_answers_since(user: User, since: datetime) -> list[GradedAnswer]:
    return answer_repository.list_answers_since(user.id, since)


def record_answers(user: User, catalog: Catalog, answers: Sequence[GradedAnswer]) -> LearnerUpdate:
    """Store one session's `answers` and apply the new ones. The caller holds the user's lock."""
    new_answers = answer_repository.insert_new_answers(user.id, answers)
    stored = score_repository.load_scores(user.id)
    before = LearnerScores(_build_bank(catalog), stored.masteries, stored.ratings)
    after = LearnerScores(before.bank, dict(before.masteries), dict(before.ratings))
    for area in Area:
        area_answers = [answer for answer in new_answers if answer.question.area is area]
        if area_answers:
            update_area(user, after, area, area_answers, stored.last_sort_keys.get(area))
    return LearnerUpdate(new_answers, before, after)


@lru_cache(maxsize=1)
def _build_bank(catalog: Catalog) -> QuestionBank:
    subtopics = catalog.subtopics.values()
    blueprints = {
        area: Blueprint(
            test_weights={item.code: item.test_weight for item in subtopics if item.area is area},
            test_length=catalog.tests[area].question_count,
        )
        for area in Area
    }
    published_questions = (item for item in catalog.questions.values() if item.published)
    return QuestionBank(blueprints, map(get_question_metadata, published_questions))
