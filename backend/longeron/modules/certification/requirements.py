"""Which steps an applicant needs, and in which order (14 CFR 65.71 to 65.80)."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from longeron.core.areas import Area
from longeron.modules.certification import guidance
from longeron.modules.certification.guidance import Guidance
from longeron.modules.certification.records import Profile, StepKey, StepStatus

RATINGS = (Area.AIRFRAME, Area.POWERPLANT)
EXPERIENCE_MONTHS_BY_RATING_COUNT = {1: 18, 2: 30}
WRITTEN_TEST_KEYS = {
    Area.GENERAL: StepKey.WRITTEN_GENERAL,
    Area.AIRFRAME: StepKey.WRITTEN_AIRFRAME,
    Area.POWERPLANT: StepKey.WRITTEN_POWERPLANT,
}


@dataclass(frozen=True)
class Requirement:
    key: StepKey
    guidance: Guidance
    prerequisite_keys: tuple[StepKey, ...] = ()
    # Set for a written test.
    area: Area | None = None
    default_status: StepStatus = StepStatus.TODO


def list_sought_ratings(profile: Profile, areas: Collection[Area]) -> tuple[Area, ...]:
    """Return the ratings in `areas` that are not held, or every such rating if there is none."""
    open_ratings = tuple(rating for rating in RATINGS if rating is not profile.held_rating)
    return tuple(rating for rating in open_ratings if rating in areas) or open_ratings


def list_requirements(profile: Profile, sought_ratings: Sequence[Area]) -> list[Requirement]:
    qualification = _list_qualification_steps(profile, sought_ratings)
    rating_tests = [_build_written_test(profile, rating) for rating in sought_ratings]
    eligibility = Requirement(StepKey.ELIGIBILITY, guidance.ELIGIBILITY)
    general_test = _build_written_test(profile, Area.GENERAL)

    if profile.held_rating:
        steps = [*qualification, *rating_tests]
    elif profile.qualifies_by_school:
        coursework = Requirement(StepKey.GENERAL_CURRICULUM, guidance.GENERAL_CURRICULUM)
        steps = [eligibility, coursework, general_test, *qualification, *rating_tests]
    else:
        steps = [eligibility, *qualification, general_test, *rating_tests]

    written_keys = tuple(step.key for step in steps if step.area)
    return [
        *steps,
        Requirement(StepKey.ORAL, guidance.describe_oral_tests(profile), written_keys),
        Requirement(StepKey.PRACTICAL, guidance.describe_practical_tests(profile), written_keys),
    ]


def _list_qualification_steps(profile: Profile, ratings: Sequence[Area]) -> list[Requirement]:
    month_count = EXPERIENCE_MONTHS_BY_RATING_COUNT[len(ratings)]
    return [
        Requirement(
            StepKey.EXPERIENCE,
            guidance.describe_experience(profile, month_count),
            default_status=StepStatus.DONE if profile.qualifies_by_jsamtcc else StepStatus.TODO,
        ),
        Requirement(
            StepKey.AUTHORIZATION, guidance.describe_authorization(profile), (StepKey.EXPERIENCE,)
        ),
    ]


def _build_written_test(profile: Profile, area: Area) -> Requirement:
    return Requirement(
        WRITTEN_TEST_KEYS[area],
        guidance.describe_written_test(profile, area),
        _list_written_test_prerequisites(profile, area),
        area,
    )


def _list_written_test_prerequisites(profile: Profile, area: Area) -> tuple[StepKey, ...]:
    if profile.qualifies_by_jsamtcc:
        return ()
    if profile.qualifies_by_school:
        return (StepKey.GENERAL_CURRICULUM if area is Area.GENERAL else StepKey.EXPERIENCE,)
    return (StepKey.EXPERIENCE, StepKey.AUTHORIZATION)
