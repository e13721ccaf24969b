"""The facts about the published question bank that the learner model and selection read."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass

from longeron.core.areas import Area


@dataclass(frozen=True)
class QuestionMetadata:
    id: str
    area: Area
    subtopic: str
    acs_code: str
    difficulty: int


@dataclass(frozen=True)
class Blueprint:
    """One area's knowledge test. `test_weights` maps subtopic codes to shares of 1."""

    test_weights: Mapping[str, float]
    test_length: int


class QuestionBank:
    def __init__(
        self, blueprints: Mapping[Area, Blueprint], questions: Iterable[QuestionMetadata]
    ) -> None:
        self.blueprints = blueprints
        self.questions = {question.id: question for question in questions}
        self.area_by_subtopic = {
            subtopic: area
            for area, blueprint in blueprints.items()
            for subtopic in blueprint.test_weights
        }
        self.question_ids_by_subtopic: dict[str, list[str]] = {
            subtopic: [] for subtopic in self.area_by_subtopic
        }
        for question in self.questions.values():
            self.question_ids_by_subtopic[question.subtopic].append(question.id)

    def list_subtopics(self, areas: Collection[Area]) -> list[str]:
        return [subtopic for subtopic, area in self.area_by_subtopic.items() if area in areas]

    def get_test_weight(self, subtopic: str) -> float:
        return self.blueprints[self.area_by_subtopic[subtopic]].test_weights[subtopic]
