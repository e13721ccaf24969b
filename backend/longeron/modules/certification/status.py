"""A user's standing toward the certificate on one date. Pure: the date is an argument."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from longeron.core.areas import Area
from longeron.modules.certification.records import ChecklistEntry, Profile, StepKey, WrittenResult
from longeron.modules.certification.requirements import (
    EXPERIENCE_MONTHS_BY_RATING_COUNT,
    list_requirements,
    list_sought_ratings,
)
from longeron.modules.certification.steps import Step, build_steps
from longeron.modules.certification.validity import PassDates, Window, compute_validity


@dataclass(frozen=True)
class WrittenTest:
    area: Area
    is_required: bool
    is_passed: bool
    is_expired: bool
    latest_result: WrittenResult | None
    retest_on: date | None
    blocking_keys: tuple[StepKey, ...]
    # False during the retest wait, although a signed statement of instruction waives it.
    may_take_now: bool


@dataclass(frozen=True)
class CertificationStatus:
    profile: Profile
    sought_ratings: tuple[Area, ...]
    steps: tuple[Step, ...]
    # Latest first.
    results: tuple[WrittenResult, ...]
    written_tests: Mapping[Area, WrittenTest]
    passed_areas: frozenset[Area]
    window: Window | None
    is_certificate_earned: bool

    @property
    def required_experience_months(self) -> int:
        return EXPERIENCE_MONTHS_BY_RATING_COUNT[len(self.sought_ratings)]

    @property
    def is_oral_done(self) -> bool:
        return any(step.key is StepKey.ORAL and step.is_done for step in self.steps)

    def find_step(self, step_id: str) -> Step | None:
        return next((step for step in self.steps if step.id == step_id), None)


def build_certification_status(
    profile: Profile,
    target_areas: Collection[Area],
    entries: Sequence[ChecklistEntry],
    results: Iterable[WrittenResult],
    today: date,
) -> CertificationStatus:
    # The latest result of an area decides. On the same date, a pass follows a fail.
    sorted_results = sorted(results, key=lambda result: (result.taken_on, result.is_passed))
    latest_results = {result.area: result for result in sorted_results}
    pass_dates = _collect_pass_dates(entries, latest_results.values())
    validity = compute_validity(pass_dates, profile.held_rating, today)
    valid_pass_dates = {
        area: passed_on
        for area, passed_on in pass_dates.written.items()
        if area in validity.passed_areas
    }
    sought_ratings = list_sought_ratings(profile, {*target_areas, *valid_pass_dates})
    requirements = list_requirements(profile, sought_ratings)
    steps = build_steps(requirements, entries, valid_pass_dates, latest_results.keys())
    return CertificationStatus(
        profile=profile,
        sought_ratings=sought_ratings,
        steps=steps,
        results=tuple(reversed(sorted_results)),
        written_tests={
            area: _build_written_test(
                area, steps, latest_results.get(area), validity.passed_areas, today
            )
            for area in Area
        },
        passed_areas=validity.passed_areas,
        window=validity.window,
        is_certificate_earned=validity.earned_ratings.issuperset(sought_ratings),
    )


def _collect_pass_dates(
    entries: Iterable[ChecklistEntry], latest_results: Iterable[WrittenResult]
) -> PassDates:
    done_dates = {entry.key: entry.done_at for entry in entries}
    return PassDates(
        written={result.area: result.taken_on for result in latest_results if result.is_passed},
        oral=done_dates.get(StepKey.ORAL),
        practical=done_dates.get(StepKey.PRACTICAL),
    )


def _build_written_test(
    area: Area,
    steps: Iterable[Step],
    latest_result: WrittenResult | None,
    passed_areas: Collection[Area],
    today: date,
) -> WrittenTest:
    step = next((step for step in steps if step.area is area), None)
    is_passed = area in passed_areas
    retest_on = latest_result.retest_on if latest_result else None
    is_waiting = retest_on is not None and today < retest_on
    return WrittenTest(
        area=area,
        is_required=step is not None,
        is_passed=is_passed,
        is_expired=latest_result is not None and latest_result.is_passed and not is_passed,
        latest_result=latest_result,
        retest_on=retest_on,
        blocking_keys=step.blocking_keys if step else (),
        may_take_now=step is not None and step.is_unblocked and not is_passed and not is_waiting,
    )
