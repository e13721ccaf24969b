"""Certification profiles, checklists and test results of the demo students."""

from datetime import datetime, timedelta

from longeron.core.areas import Area
from longeron.modules.certification import checklist, results, service
from longeron.modules.certification.records import EligibilityBasis, StepKey, StepStatus
from longeron.modules.certification.requests import (
    CertificationProfileChanges,
    ChecklistItemChanges,
    ChecklistItemRequest,
    WrittenResultRequest,
)
from longeron.modules.content.service import get_catalog
from longeron.modules.users.models import User


def seed_student_certification(user: User, now: datetime) -> None:
    """A school student who has finished the General curriculum and may take that test."""
    profile = CertificationProfileChanges(eligibility_basis=EligibilityBasis.SCHOOL)
    service.update_profile(user, profile, now)
    _complete_step(user, StepKey.ELIGIBILITY, timedelta(days=40), now)
    _complete_step(user, StepKey.GENERAL_CURRICULUM, timedelta(days=12), now)
    in_progress = ChecklistItemChanges(status=StepStatus.IN_PROGRESS)
    checklist.update_item(user, StepKey.EXPERIENCE, in_progress, now)
    custom_item = ChecklistItemRequest(
        label="Ask my instructor for examiner names",
        planned_on=user.get_local_date(now) + timedelta(days=10),
    )
    checklist.create_item(user, custom_item, now)


def seed_graduate_certification(user: User, now: datetime) -> None:
    """A graduate who passed General in the week when the study history turns to Airframe."""
    profile = CertificationProfileChanges(eligibility_basis=EligibilityBasis.SCHOOL)
    service.update_profile(user, profile, now)
    _complete_step(user, StepKey.ELIGIBILITY, timedelta(days=68), now)
    _complete_step(user, StepKey.GENERAL_CURRICULUM, timedelta(days=64), now)
    _complete_step(user, StepKey.EXPERIENCE, timedelta(days=22), now)
    _complete_step(user, StepKey.AUTHORIZATION, timedelta(days=18), now)
    result = WrittenResultRequest(
        area=Area.GENERAL,
        taken_on=user.get_local_date(now - timedelta(days=47)),
        is_passed=True,
        score=88,
        missed_acs_codes="AM.I.A.K7a AM.I.A.K12 AM.I.C.K2 AM.I.E.K4 AM.I.G.K2 AM.I.I.K4",
    )
    results.record_result(user, get_catalog(), result, now)


def _complete_step(user: User, key: StepKey, age: timedelta, now: datetime) -> None:
    changes = ChecklistItemChanges(status=StepStatus.DONE, done_at=user.get_local_date(now - age))
    checklist.update_item(user, key, changes, now)
