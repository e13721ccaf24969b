"""Records, corrects and deletes written test results, and keeps the exam date consistent."""

from datetime import date, datetime
from uuid import UUID

from longeron.core.errors import ConflictError, InvalidInputError, NotFoundError
from longeron.modules.certification import repository, service
from longeron.modules.certification.acs_codes import parse_acs_codes
from longeron.modules.certification.records import WrittenResult
from longeron.modules.certification.requests import WrittenResultFields, WrittenResultRequest
from longeron.modules.content.catalog import Catalog
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MAX_RESULT_COUNT = 50


def record_result(
    user: User, catalog: Catalog, request: WrittenResultRequest, now: datetime
) -> WrittenResult:
    users.lock_user(user)
    other_ids = {result.id for result in repository.list_results(user.id)} - {request.id}
    if len(other_ids) >= MAX_RESULT_COUNT:
        message = f"a user may have at most {MAX_RESULT_COUNT} test results"
        raise ConflictError("too_many_test_results", message)
    return _save_result(user, catalog, request.id, request, now)


def correct_result(
    user: User, catalog: Catalog, result_id: UUID, fields: WrittenResultFields, now: datetime
) -> WrittenResult:
    users.lock_user(user)
    _get_result(user, result_id)
    return _save_result(user, catalog, result_id, fields, now)


def delete_result(user: User, result_id: UUID, now: datetime) -> None:
    """Also restore the exam date that the result removed, unless it has passed or was replaced."""
    users.lock_user(user)
    area = _get_result(user, result_id).area
    exam_date = repository.delete_result(user.id, result_id)
    is_upcoming = exam_date is not None and exam_date >= user.get_local_date(now)
    if is_upcoming and area not in users.get_exam_dates(user):
        users.set_exam_date(user, area, exam_date, now)
    service.publish_change(user, now)


def _get_result(user: User, result_id: UUID) -> WrittenResult:
    for result in repository.list_results(user.id):
        if result.id == result_id:
            return result
    raise NotFoundError("test result", result_id)


def _save_result(
    user: User, catalog: Catalog, result_id: UUID, fields: WrittenResultFields, now: datetime
) -> WrittenResult:
    service.reject_future_date(fields.taken_on, user.get_local_date(now), "takenOn")
    _validate_score(fields, catalog.tests[fields.area].pass_percent)
    codes = _parse_missed_codes(fields, catalog)
    result = WrittenResult(
        result_id, fields.area, fields.taken_on, fields.is_passed, fields.score, codes
    )
    repository.save_result(user.id, result, now)
    _update_exam_date(user, result_id, fields, now)
    service.publish_change(user, now)
    return result


def _validate_score(fields: WrittenResultFields, pass_percent: int) -> None:
    if fields.score is not None and (fields.score >= pass_percent) != fields.is_passed:
        bound = "at least" if fields.is_passed else "below"
        outcome = "pass" if fields.is_passed else "fail"
        message = f"score of a {outcome} must be {bound} {pass_percent}, got {fields.score}"
        raise InvalidInputError("score_contradicts_result", message, field="score")


def _parse_missed_codes(fields: WrittenResultFields, catalog: Catalog) -> tuple[str, ...]:
    parsed = parse_acs_codes(fields.missed_acs_codes, fields.area, catalog)
    if parsed.unknown_codes:
        message = f"unknown ACS codes: {', '.join(parsed.unknown_codes)}"
        raise InvalidInputError("unknown_acs_code", message, field="missedAcsCodes")
    if parsed.other_test_codes:
        codes = ", ".join(parsed.other_test_codes)
        message = f"ACS codes outside the {fields.area.label} test: {codes}"
        raise InvalidInputError("acs_code_of_other_test", message, field="missedAcsCodes")
    return tuple(parsed.valid_codes)


def _update_exam_date(
    user: User, result_id: UUID, fields: WrittenResultFields, now: datetime
) -> None:
    today = user.get_local_date(now)
    exam_date = users.get_exam_dates(user).get(fields.area)
    next_exam_date: date | None
    if fields.area in service.load_certification_status(user, today).passed_areas:
        next_exam_date = None
    elif "next_exam_date" in fields.model_fields_set:
        next_exam_date = fields.next_exam_date
    else:
        next_exam_date = exam_date if exam_date and exam_date > today else None
    users.set_exam_date(user, fields.area, next_exam_date, now)
    if exam_date and next_exam_date is None:
        repository.save_cleared_exam_date(user.id, result_id, exam_date)
