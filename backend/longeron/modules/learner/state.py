"""Everything that the model knows about one user, as a fold over their answers."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime

from longeron.core.areas import Area
from longeron.modules.learner.bank import QuestionBank, QuestionMetadata
from longeron.modules.learner.forecast import Forecast, compute_forecast
from longeron.modules.learner.history import QuestionHistory, is_eligible, update_history
from longeron.modules.learner.mastery import Mastery, compute_readiness, update_mastery
from longeron.modules.learner.ratings import AreaRating, update_rating


@dataclass
class LearnerScores:
    """Mastery and ratings: the part of the state whose size does not depend on the answer count."""

    bank: QuestionBank
    masteries: dict[str, Mastery] = field(default_factory=dict)
    ratings: dict[Area, AreaRating] = field(default_factory=dict)

    def get_mastery(self, subtopic: str) -> Mastery:
        return self.masteries.get(subtopic) or Mastery()

    def get_rating(self, area: Area) -> AreaRating:
        return self.ratings.get(area) or AreaRating()

    def count_answers(self, areas: Collection[Area]) -> int:
        return sum(self.get_mastery(code).attempts for code in self.bank.list_subtopics(areas))

    def compute_readiness(self, areas: Collection[Area]) -> int:
        return compute_readiness(
            (self.get_mastery(subtopic).score, len(self.bank.question_ids_by_subtopic[subtopic]))
            for subtopic in self.bank.list_subtopics(areas)
        )

    def compute_forecast(self, area: Area, now: datetime) -> Forecast:
        blueprint = self.bank.blueprints[area]
        return compute_forecast(
            self.get_rating(area), blueprint.test_weights, blueprint.test_length, now
        )

    def score_answer(
        self,
        question: QuestionMetadata,
        is_correct: bool,
        answered_at: datetime,
        earlier_attempt_count: int,
    ) -> None:
        """Update the mastery and the rating in place."""
        self.masteries[question.subtopic] = update_mastery(
            self.get_mastery(question.subtopic), is_correct, answered_at
        )
        self.ratings[question.area] = update_rating(
            self.get_rating(question.area),
            subtopic=question.subtopic,
            difficulty=question.difficulty,
            is_correct=is_correct,
            earlier_attempt_count=earlier_attempt_count,
            answered_at=answered_at,
        )


@dataclass
class LearnerState(LearnerScores):
    histories: dict[str, QuestionHistory] = field(default_factory=dict)

    def apply_answer(
        self, question: QuestionMetadata, is_correct: bool, answered_at: datetime
    ) -> None:
        """Update the state in place. Answers must be applied in chronological order."""
        history = self.histories.get(question.id)
        self.score_answer(
            question, is_correct, answered_at, history.attempt_count if history else 0
        )
        self.histories[question.id] = update_history(history, is_correct, answered_at)

    def is_eligible(self, question_id: str, now: datetime) -> bool:
        history = self.histories.get(question_id)
        return history is None or is_eligible(history.last_correct_at, now)

    def is_due(self, question_id: str, now: datetime) -> bool:
        history = self.histories.get(question_id)
        return history is not None and history.is_due(now)


def get_study_areas(target_areas: Collection[Area], passed_areas: Collection[Area]) -> list[Area]:
    """Return the target areas that are not passed, or all of them once every one is passed."""
    ordered_areas = [area for area in Area if area in target_areas]
    return [area for area in ordered_areas if area not in passed_areas] or ordered_areas
