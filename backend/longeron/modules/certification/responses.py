"""Builds the API's response bodies from the certification status."""

from collections.abc import Iterable
from datetime import date, datetime

from longeron.modules.certification import schemas
from longeron.modules.certification.acs_codes import find_subtopic, parse_acs_codes
from longeron.modules.certification.records import RETEST_WAIT_DAY_COUNT, StepStatus, WrittenResult
from longeron.modules.certification.requests import AcsCodeCheckRequest
from longeron.modules.certification.service import load_certification_status
from longeron.modules.certification.steps import Step
from longeron.modules.content.catalog import Catalog
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def build_certification(user: User, catalog: Catalog, now: datetime) -> schemas.Certification:
    status = load_certification_status(user, user.get_local_date(now))
    return schemas.Certification(
        profile=schemas.CertificationProfile.model_validate(status.profile),
        sought_ratings=list(status.sought_ratings),
        required_experience_months=status.required_experience_months,
        retest_wait_day_count=RETEST_WAIT_DAY_COUNT,
        items=_build_items(user, status.steps),
        written_tests=[
            schemas.WrittenTestStanding(
                area=area,
                pass_percent=catalog.tests[area].pass_percent,
                is_passed=test.is_passed,
                is_expired=test.is_expired,
                may_take_now=test.may_take_now,
            )
            for area, test in status.written_tests.items()
        ],
        results=[build_result(result, catalog) for result in status.results],
        window=schemas.CertificationWindow.model_validate(status.window) if status.window else None,
        is_certificate_earned=status.is_certificate_earned,
    )


def build_checklist(user: User, now: datetime) -> list[schemas.ChecklistItem]:
    return _build_items(user, load_certification_status(user, user.get_local_date(now)).steps)


def build_checklist_item(user: User, step: Step) -> schemas.ChecklistItem:
    (item,) = _build_items(user, [step])
    return item


def build_result(result: WrittenResult, catalog: Catalog) -> schemas.WrittenTestResult:
    return schemas.WrittenTestResult(
        id=result.id,
        area=result.area,
        taken_on=result.taken_on,
        is_passed=result.is_passed,
        score=result.score,
        missed_acs_codes=[_build_code(code, catalog) for code in result.missed_acs_codes],
        expires_on=result.expires_on,
        retest_on=result.retest_on,
    )


def build_code_check(request: AcsCodeCheckRequest, catalog: Catalog) -> schemas.AcsCodeCheck:
    parsed = parse_acs_codes(request.text, request.area, catalog)
    return schemas.AcsCodeCheck(
        valid_codes=[_build_code(code, catalog) for code in parsed.valid_codes],
        unknown_codes=parsed.unknown_codes,
        other_test_codes=parsed.other_test_codes,
    )


def _build_code(code: str, catalog: Catalog) -> schemas.MissedAcsCode:
    subtopic = find_subtopic(code, catalog)
    return schemas.MissedAcsCode(
        code=code,
        subtopic=subtopic.code if subtopic else None,
        subtopic_title=subtopic.title if subtopic else None,
    )


def _build_items(user: User, steps: Iterable[Step]) -> list[schemas.ChecklistItem]:
    exam_dates = users.get_exam_dates(user)
    return [_build_item(step, exam_dates.get(step.area) if step.area else None) for step in steps]


def _build_item(step: Step, exam_date: date | None) -> schemas.ChecklistItem:
    is_booked = exam_date is not None and not step.is_done
    return schemas.ChecklistItem(
        id=step.id,
        key=step.key,
        label=step.label,
        status=StepStatus.IN_PROGRESS if is_booked else step.status,
        done_at=step.done_at,
        planned_on=exam_date or step.planned_on,
        area=step.area,
        summary=step.guidance.summary,
        explanation=step.guidance.explanation,
        rules=[schemas.RuleLink.model_validate(rule) for rule in step.guidance.rules],
        prerequisite_keys=list(step.prerequisite_keys),
        blocking_keys=list(step.blocking_keys),
    )
