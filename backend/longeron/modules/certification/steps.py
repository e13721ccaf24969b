"""Combines the requirements with the user's entries and results into the checklist's steps."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date

from longeron.core.areas import Area
from longeron.modules.certification.guidance import Guidance
from longeron.modules.certification.records import ChecklistEntry, StepKey, StepStatus
from longeron.modules.certification.requirements import Requirement


@dataclass(frozen=True)
class Step:
    id: str
    key: StepKey
    guidance: Guidance
    status: StepStatus
    done_at: date | None
    planned_on: date | None
    # Set for a written test.
    area: Area | None
    prerequisite_keys: tuple[StepKey, ...]
    # The prerequisites that are not met. They never prevent a status change.
    blocking_keys: tuple[StepKey, ...]

    @property
    def label(self) -> str:
        return self.guidance.label

    @property
    def is_custom(self) -> bool:
        return self.key is StepKey.CUSTOM

    @property
    def is_done(self) -> bool:
        return self.status is StepStatus.DONE

    @property
    def is_unblocked(self) -> bool:
        return not self.blocking_keys


def build_steps(
    requirements: Sequence[Requirement],
    entries: Sequence[ChecklistEntry],
    valid_pass_dates: Mapping[Area, date],
    attempted_areas: Collection[Area],
) -> tuple[Step, ...]:
    """Return the built-in steps in order, then the custom ones in the order of `entries`."""
    built_in_entries = {
        requirement.key: _resolve_entry(requirement, entries, valid_pass_dates)
        for requirement in requirements
    }
    done_keys = {key for key, entry in built_in_entries.items() if entry.status is StepStatus.DONE}
    met_keys = _list_met_keys(requirements, done_keys, attempted_areas)
    built_in_steps = [
        _build_step(requirement, built_in_entries[requirement.key], met_keys)
        for requirement in requirements
    ]
    custom_steps = [
        _build_step(Requirement(entry.key, Guidance(entry.label)), entry, met_keys)
        for entry in entries
        if entry.key is StepKey.CUSTOM and entry.label
    ]
    return (*built_in_steps, *custom_steps)


def _resolve_entry(
    requirement: Requirement,
    entries: Sequence[ChecklistEntry],
    valid_pass_dates: Mapping[Area, date],
) -> ChecklistEntry:
    key = requirement.key
    default_entry = ChecklistEntry(key.value, key, requirement.default_status)
    if requirement.area and requirement.area in valid_pass_dates:
        passed_on = valid_pass_dates[requirement.area]
        return replace(default_entry, status=StepStatus.DONE, done_at=passed_on)
    return next((entry for entry in entries if entry.key is key), default_entry)


def _list_met_keys(
    requirements: Sequence[Requirement], done_keys: set[StepKey], attempted_areas: Collection[Area]
) -> set[StepKey]:
    """Return `done_keys` and the steps that later progress proves, even if not marked done."""
    met_keys = set(done_keys)
    for requirement in requirements:
        # The testing center checked the prerequisites of a written test that was attempted.
        if requirement.area in attempted_areas:
            met_keys.update(requirement.prerequisite_keys)
        # An authorization that a test depends on is signed by an inspector who checked experience.
        if StepKey.AUTHORIZATION in done_keys.intersection(requirement.prerequisite_keys):
            met_keys.add(StepKey.EXPERIENCE)
    if StepKey.EXPERIENCE in met_keys:
        met_keys.add(StepKey.GENERAL_CURRICULUM)
    return met_keys


def _build_step(requirement: Requirement, entry: ChecklistEntry, met_keys: set[StepKey]) -> Step:
    return Step(
        id=entry.id,
        key=entry.key,
        guidance=requirement.guidance,
        status=entry.status,
        done_at=entry.done_at,
        planned_on=entry.planned_on,
        area=requirement.area,
        prerequisite_keys=requirement.prerequisite_keys,
        blocking_keys=tuple(key for key in requirement.prerequisite_keys if key not in met_keys),
    )
