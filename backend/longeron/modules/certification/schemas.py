from datetime import date
from uuid import UUID

from longeron.core.areas import Area
from longeron.core.schemas import ListSchema, ResponseSchema
from longeron.modules.certification.records import EligibilityBasis, StepKey, StepStatus
from longeron.modules.certification.requests import Rating


class CertificationProfile(ResponseSchema):
    eligibility_basis: EligibilityBasis | None
    has_jsamtcc_certificate: bool
    held_rating: Rating | None
    prior_experience_months: int


class RuleLink(ResponseSchema):
    citation: str
    title: str
    url: str


class ChecklistItem(ResponseSchema):
    """A built-in item's `id` is its `key`. A written test's `plannedOn` is the exam date."""

    id: str
    key: StepKey
    label: str
    status: StepStatus
    done_at: date | None
    planned_on: date | None
    area: Area | None
    summary: str | None
    explanation: str | None
    rules: list[RuleLink]
    prerequisite_keys: list[StepKey]
    blocking_keys: list[StepKey]


class ChecklistItemList(ListSchema[ChecklistItem]): ...


class MissedAcsCode(ResponseSchema):
    """The subtopic is null for a code that was removed from the ACS after it was recorded."""

    code: str
    subtopic: str | None
    subtopic_title: str | None


class AcsCodeCheck(ResponseSchema):
    valid_codes: list[MissedAcsCode]
    unknown_codes: list[str]
    other_test_codes: list[str]


class WrittenTestResult(ResponseSchema):
    id: UUID
    area: Area
    taken_on: date
    is_passed: bool
    score: int | None
    missed_acs_codes: list[MissedAcsCode]
    expires_on: date | None
    retest_on: date | None


class WrittenTestStanding(ResponseSchema):
    area: Area
    pass_percent: int
    is_passed: bool
    is_expired: bool
    may_take_now: bool


class CertificationWindow(ResponseSchema):
    """`area` is the pass that expires first, or null when an oral or practical test does."""

    ends_on: date
    area: Area | None


class Certification(ResponseSchema):
    """`results` are sorted latest first, and the first of an area decides whether it is passed."""

    profile: CertificationProfile
    sought_ratings: list[Area]
    required_experience_months: int
    retest_wait_day_count: int
    items: list[ChecklistItem]
    written_tests: list[WrittenTestStanding]
    results: list[WrittenTestResult]
    window: CertificationWindow | None
    is_certificate_earned: bool
