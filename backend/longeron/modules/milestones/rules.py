"""The milestones of one area, derived from mastery."""

import math
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum

from longeron.core.areas import Area
from longeron.modules.learner.mastery import Mastery, MasteryBand

ANSWER_TARGET = 150


class MilestoneKind(StrEnum):
    TRY_EVERY_SUBTOPIC = "try_every_subtopic"
    ANSWER_QUESTIONS = "answer_questions"
    HALF_GREEN = "half_green"
    ALL_GREEN = "all_green"


class MilestoneStatus(StrEnum):
    ACTIVE = "active"
    ACHIEVED = "achieved"
    ENDED = "ended"


_LABEL_TEMPLATES = {
    MilestoneKind.TRY_EVERY_SUBTOPIC: "Try every {area} subject",
    MilestoneKind.ANSWER_QUESTIONS: "Answer {target} {area} questions",
    MilestoneKind.HALF_GREEN: "{target} {area} subjects green",
    MilestoneKind.ALL_GREEN: "All {target} {area} subjects green",
}


@dataclass(frozen=True)
class Milestone:
    area: Area
    kind: MilestoneKind
    target: int
    progress: int
    status: MilestoneStatus

    @property
    def id(self) -> str:
        return f"{self.area}:{self.kind}"

    @property
    def label(self) -> str:
        return _LABEL_TEMPLATES[self.kind].format(area=self.area.label, target=self.target)


def build_milestones(
    area: Area,
    masteries: Sequence[Mastery],
    achieved_kinds: Collection[MilestoneKind],
    *,
    is_passed: bool,
) -> list[Milestone]:
    """`masteries` has one item per subtopic. A kind in `achieved_kinds` stays achieved."""

    def build_milestone(kind: MilestoneKind, target: int, progress: int) -> Milestone:
        if kind in achieved_kinds or (progress >= target and not is_passed):
            return Milestone(area, kind, target, target, MilestoneStatus.ACHIEVED)
        status = MilestoneStatus.ENDED if is_passed else MilestoneStatus.ACTIVE
        return Milestone(area, kind, target, min(progress, target), status)

    if not masteries:
        return []
    tried_count = sum(mastery.attempts > 0 for mastery in masteries)
    answer_count = sum(mastery.attempts for mastery in masteries)
    green_count = sum(mastery.band is MasteryBand.GREEN for mastery in masteries)
    milestones = [
        build_milestone(MilestoneKind.TRY_EVERY_SUBTOPIC, len(masteries), tried_count),
        build_milestone(MilestoneKind.ANSWER_QUESTIONS, ANSWER_TARGET, answer_count),
        build_milestone(MilestoneKind.HALF_GREEN, math.ceil(len(masteries) / 2), green_count),
    ]
    if milestones[-1].status is MilestoneStatus.ACHIEVED:
        milestones.append(build_milestone(MilestoneKind.ALL_GREEN, len(masteries), green_count))
    return milestones
