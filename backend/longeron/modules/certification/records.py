"""The facts that a user enters, as plain values, and the dates that the regulations derive."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from uuid import UUID

from dateutil.relativedelta import relativedelta

from longeron.core.areas import Area

WINDOW_MONTH_COUNT = 24
RETEST_WAIT_DAY_COUNT = 30


class EligibilityBasis(StrEnum):
    SCHOOL = "school"
    WORK_EXPERIENCE = "work_experience"
    MILITARY = "military"


class StepKey(StrEnum):
    ELIGIBILITY = "eligibility"
    GENERAL_CURRICULUM = "general_curriculum"
    EXPERIENCE = "experience"
    AUTHORIZATION = "authorization"
    WRITTEN_GENERAL = "written_general"
    WRITTEN_AIRFRAME = "written_airframe"
    WRITTEN_POWERPLANT = "written_powerplant"
    ORAL = "oral"
    PRACTICAL = "practical"
    CUSTOM = "custom"


class StepStatus(StrEnum):
    TODO = "todo"
    IN_PROGRESS = "in_progress"
    DONE = "done"


@dataclass(frozen=True)
class Profile:
    eligibility_basis: EligibilityBasis | None = None
    has_jsamtcc_certificate: bool = False
    held_rating: Area | None = None
    prior_experience_months: int = 0

    @property
    def qualifies_by_school(self) -> bool:
        return self.eligibility_basis is EligibilityBasis.SCHOOL

    @property
    def qualifies_by_jsamtcc(self) -> bool:
        return self.eligibility_basis is EligibilityBasis.MILITARY and self.has_jsamtcc_certificate

    @property
    def needs_inspector_signature(self) -> bool:
        """Whether an FAA inspector must sign Form 8610-2 (AC 65-30B, paragraph 11.8)."""
        return not (self.qualifies_by_school or self.qualifies_by_jsamtcc)


@dataclass(frozen=True)
class ChecklistEntry:
    """The stored state of a step. The `id` of a built-in step is the value of its `key`."""

    id: str
    key: StepKey
    status: StepStatus
    done_at: date | None = None
    planned_on: date | None = None
    # None for a built-in step, whose label depends on the profile.
    label: str | None = None


@dataclass(frozen=True)
class WrittenResult:
    id: UUID
    area: Area
    taken_on: date
    is_passed: bool
    score: int | None = None
    missed_acs_codes: tuple[str, ...] = ()

    @property
    def expires_on(self) -> date | None:
        """The last date on which a pass is valid. None for a fail."""
        return compute_window_end(self.taken_on) if self.is_passed else None

    @property
    def retest_on(self) -> date | None:
        """The first date after the waiting period of 14 CFR 65.19(a). None for a pass."""
        return None if self.is_passed else self.taken_on + timedelta(RETEST_WAIT_DAY_COUNT + 1)


def compute_window_end(passed_on: date) -> date:
    """Return the last day of the 24th calendar month after `passed_on` (AC 65-30B, 10.3)."""
    return passed_on + relativedelta(months=WINDOW_MONTH_COUNT, day=31)
