"""Study days, minutes a day and muted goal kinds."""

from collections.abc import Collection
from dataclasses import replace

from longeron.modules.goals import lifecycle, repository
from longeron.modules.goals.enums import GoalKind
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.records import StudyPreferences
from longeron.modules.goals.requests import GoalPreferencesChanges
from longeron.modules.goals.schemas import GoalKindOption, GoalPreferences
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def get_preferences(user: User) -> GoalPreferences:
    stored = repository.get_preferences(user.id)
    return GoalPreferences(
        study_days=list(stored.study_days),
        minutes_per_day=stored.minutes_per_day,
        muted_kinds=list(stored.muted_kinds),
        was_prompted=stored.was_prompted,
        kinds=[GoalKindOption(kind=kind, label=RULES_BY_KIND[kind].label) for kind in GoalKind],
    )


def update_preferences(user: User, changes: GoalPreferencesChanges) -> None:
    users.lock_user(user)
    stored = repository.get_preferences(user.id)
    muted_kinds = stored.muted_kinds if changes.muted_kinds is None else changes.muted_kinds
    updated = StudyPreferences(
        study_days=tuple(changes.study_days or stored.study_days),
        minutes_per_day=changes.minutes_per_day or stored.minutes_per_day,
        muted_kinds=_sort_kinds(muted_kinds),
        was_prompted=True,
    )
    repository.save_preferences(user.id, updated)
    lifecycle.announce_goal_change(user)


def set_kind_muted(user: User, kind: GoalKind, *, is_muted: bool) -> None:
    stored = repository.get_preferences(user.id)
    muted_kinds = {*stored.muted_kinds, kind} if is_muted else set(stored.muted_kinds) - {kind}
    repository.save_preferences(user.id, replace(stored, muted_kinds=_sort_kinds(muted_kinds)))


def _sort_kinds(kinds: Collection[GoalKind]) -> tuple[GoalKind, ...]:
    return tuple(kind for kind in GoalKind if kind in kinds)
