"""Reads the parts of a user's study history that the assistant uses."""

from dataclasses import dataclass

from longeron.modules.assistant.replies.plan import QuestionAttempt
from longeron.modules.content.catalog import Catalog
from longeron.modules.learner import service as learner
from longeron.modules.learner.state import get_study_areas
from longeron.modules.users.models import User

WEAK_SUBTOPIC_COUNT = 5


@dataclass(frozen=True)
class StoredStudyRecord:
    user: User
    catalog: Catalog

    def list_weak_subtopics(self) -> list[str]:
        """Return the lowest scores first. Among equal scores, the larger test weight is first."""
        scores = learner.load_scores(self.user, self.catalog)
        areas = get_study_areas(self.user.target_areas, self.user.passed_areas)
        subtopics = sorted(
            (subtopic for subtopic in self.catalog.subtopics.values() if subtopic.area in areas),
            key=lambda subtopic: (scores.get_mastery(subtopic.code).score, -subtopic.test_weight),
        )
        return [subtopic.code for subtopic in subtopics[:WEAK_SUBTOPIC_COUNT]]

    def find_latest_miss(self) -> QuestionAttempt | None:
        histories = learner.load_missed_histories(self.user)
        if not histories:
            return None
        question_id = max(histories, key=lambda key: histories[key].last_seen_at)
        answers = learner.list_answers_since(self.user, histories[question_id].last_seen_at)
        chosen_indexes = (item.chosen_index for item in answers if item.question.id == question_id)
        return QuestionAttempt(question_id=question_id, chosen_index=next(chosen_indexes, None))
