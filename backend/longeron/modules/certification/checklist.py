"""Changes to checklist items. A written test's item reads and writes its test result."""

from dataclasses import replace
from datetime import date, datetime

from longeron.core.areas import Area
from longeron.core.errors import ConflictError, InvalidInputError, NotFoundError
from longeron.modules.certification import repository, results, service
from longeron.modules.certification.records import ChecklistEntry, StepKey, StepStatus
from longeron.modules.certification.requests import (
    ChecklistItemChanges,
    ChecklistItemRequest,
    WrittenResultRequest,
)
from longeron.modules.certification.status import CertificationStatus, WrittenTest
from longeron.modules.certification.steps import Step
from longeron.modules.content.service import get_catalog
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MAX_CUSTOM_ITEM_COUNT = 30


def create_item(user: User, request: ChecklistItemRequest, now: datetime) -> Step:
    users.lock_user(user)
    item_id = str(request.id)
    entries = repository.list_entries(user.id)
    other_ids = {entry.id for entry in entries if entry.key is StepKey.CUSTOM} - {item_id}
    if len(other_ids) >= MAX_CUSTOM_ITEM_COUNT:
        message = f"a user may have at most {MAX_CUSTOM_ITEM_COUNT} custom checklist items"
        raise ConflictError("too_many_checklist_items", message)
    done_at = _resolve_done_date(request.status, request.done_at, user.get_local_date(now))
    entry = ChecklistEntry(
        item_id, StepKey.CUSTOM, request.status, done_at, request.planned_on, request.label
    )
    repository.save_entry(user.id, entry, now)
    return _get_step(service.publish_change(user, now), item_id)


def update_item(user: User, item_id: str, changes: ChecklistItemChanges, now: datetime) -> Step:
    users.lock_user(user)
    today = user.get_local_date(now)
    status = service.load_certification_status(user, today)
    step = _get_step(status, item_id)
    entry = _apply_changes(step, changes, today)
    if step.area is None:
        repository.save_entry(user.id, entry, now)
    elif entry.done_at:
        _save_pass(user, status.written_tests[step.area], entry.done_at, now)
    else:
        if step.is_done:
            _delete_passes(user, status, step.area, now)
        if "planned_on" in changes.model_fields_set:
            users.set_exam_date(user, step.area, changes.planned_on, now)
        repository.save_entry(user.id, replace(entry, planned_on=None), now)
    updated_step = service.publish_change(user, now).find_step(item_id)
    # A written test outside the target areas leaves the checklist together with its pass.
    return updated_step or replace(step, status=StepStatus.TODO, done_at=None)


def delete_item(user: User, item_id: str, now: datetime) -> None:
    users.lock_user(user)
    status = service.load_certification_status(user, user.get_local_date(now))
    if not _get_step(status, item_id).is_custom:
        raise InvalidInputError("built_in_item", f"built-in item {item_id} cannot be deleted")
    repository.delete_entry(user.id, item_id)
    service.publish_change(user, now)


def _get_step(status: CertificationStatus, item_id: str) -> Step:
    step = status.find_step(item_id)
    if step is None:
        raise NotFoundError("checklist item", item_id)
    return step


def _apply_changes(step: Step, changes: ChecklistItemChanges, today: date) -> ChecklistEntry:
    label = changes.label or step.label
    if label != step.label and not step.is_custom:
        message = f"label of built-in item {step.id} cannot be changed"
        raise InvalidInputError("built_in_item", message, field="label")
    status = changes.status or step.status
    is_planned_date_set = "planned_on" in changes.model_fields_set
    return ChecklistEntry(
        id=step.id,
        key=step.key,
        status=status,
        done_at=_resolve_done_date(status, changes.done_at or step.done_at, today),
        planned_on=changes.planned_on if is_planned_date_set else step.planned_on,
        label=label if step.is_custom else None,
    )


def _resolve_done_date(status: StepStatus, done_at: date | None, today: date) -> date | None:
    if status is not StepStatus.DONE:
        return None
    done_at = done_at or today
    service.reject_future_date(done_at, today, "doneAt")
    return done_at


def _save_pass(user: User, test: WrittenTest, passed_on: date, now: datetime) -> None:
    """Record a pass, or change the date of the valid one and keep its score and codes."""
    if test.is_passed and test.latest_result:
        repository.save_result(user.id, replace(test.latest_result, taken_on=passed_on), now)
    else:
        request = WrittenResultRequest(area=test.area, taken_on=passed_on, is_passed=True)
        results.record_result(user, get_catalog(), request, now)


def _delete_passes(user: User, status: CertificationStatus, area: Area, now: datetime) -> None:
    """Delete the latest result of `area` until the area is not passed. Older ones are kept."""
    while (test := status.written_tests[area]).is_passed and test.latest_result:
        results.delete_result(user, test.latest_result.id, now)
        status = service.load_certification_status(user, user.get_local_date(now))
