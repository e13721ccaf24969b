"""Milestones of the user's target areas."""

from collections.abc import Collection, Iterable
from datetime import datetime

from longeron.core.areas import Area
from longeron.modules.content.service import get_catalog
from longeron.modules.learner import service as learner
from longeron.modules.learner.state import LearnerScores
from longeron.modules.milestones import repository
from longeron.modules.milestones.rules import (
    Milestone,
    MilestoneKind,
    MilestoneStatus,
    build_milestones,
)
from longeron.modules.milestones.schemas import AreaMilestone
from longeron.modules.users.models import User


def list_milestones(user: User, scores: LearnerScores) -> list[AreaMilestone]:
    """Return the milestones of every status, or none when all target areas are passed."""
    if set(user.target_areas) <= set(user.passed_areas):
        return []
    achievement_times = repository.get_achievement_times(user.id)
    return [
        AreaMilestone(
            id=milestone.id,
            area=area,
            kind=milestone.kind,
            label=milestone.label,
            target=milestone.target,
            progress=milestone.progress,
            status=milestone.status,
            achieved_at=achievement_times[area].get(milestone.kind),
        )
        for area in user.target_areas
        for milestone in _build_area_milestones(user, scores, area, achievement_times[area])
    ]


def record_new_achievements(user: User, update: learner.LearnerUpdate, now: datetime) -> None:
    areas = {answer.question.area for answer in update.new_answers}
    reached_before = _list_reached(user, update.before, areas)
    reached_after = _list_reached(user, update.after, areas)
    repository.insert_achievements(
        user.id, [milestone for milestone in reached_after if milestone not in reached_before], now
    )


def record_reopened_achievements(user: User, now: datetime) -> None:
    """When a pass is removed, store the targets that were reached while the area was passed."""
    scores = learner.load_scores(user, get_catalog())
    repository.insert_achievements(user.id, _list_reached(user, scores, Area), now)


def _list_reached(user: User, scores: LearnerScores, areas: Iterable[Area]) -> list[Milestone]:
    return [
        milestone
        for area in areas
        for milestone in _build_area_milestones(user, scores, area, achieved_kinds=())
        if milestone.status is MilestoneStatus.ACHIEVED
    ]


def _build_area_milestones(
    user: User, scores: LearnerScores, area: Area, achieved_kinds: Collection[MilestoneKind]
) -> list[Milestone]:
    masteries = [
        scores.get_mastery(subtopic)
        for subtopic in scores.bank.list_subtopics([area])
        if scores.bank.question_ids_by_subtopic[subtopic]
    ]
    return build_milestones(area, masteries, achieved_kinds, is_passed=area in user.passed_areas)
