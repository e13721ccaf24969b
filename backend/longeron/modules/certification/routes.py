from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.certification import checklist, requests, responses, results, schemas, service
from longeron.modules.content.service import get_catalog

blueprint = APIBlueprint("certification", __name__)


@blueprint.get("/certification")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.Certification)
def get_certification() -> schemas.Certification:
    return responses.build_certification(get_current_user(), get_catalog(), get_current_time())


@blueprint.patch("/certification/profile")
@blueprint.auth_required(token_auth)
@blueprint.input(requests.CertificationProfileChanges, arg_name="changes")
@blueprint.output(schemas.CertificationProfile)
def update_certification_profile(
    changes: requests.CertificationProfileChanges,
) -> schemas.CertificationProfile:
    profile = service.update_profile(get_current_user(), changes, get_current_time())
    return schemas.CertificationProfile.model_validate(profile)


@blueprint.get("/checklist")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.ChecklistItemList)
def list_checklist_items() -> schemas.ChecklistItemList:
    """Return the built-in items in order, then the custom ones, in one page."""
    items = responses.build_checklist(get_current_user(), get_current_time())
    return schemas.ChecklistItemList(items=items, next_cursor=None)


@blueprint.post("/checklist")
@blueprint.auth_required(token_auth)
@blueprint.input(requests.ChecklistItemRequest, arg_name="request")
@blueprint.output(schemas.ChecklistItem, status_code=201)
def create_checklist_item(request: requests.ChecklistItemRequest) -> schemas.ChecklistItem:
    user = get_current_user()
    step = checklist.create_item(user, request, get_current_time())
    return responses.build_checklist_item(user, step)


@blueprint.patch("/checklist/<item_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(requests.ChecklistItemChanges, arg_name="changes")
@blueprint.output(schemas.ChecklistItem)
def update_checklist_item(
    item_id: str, changes: requests.ChecklistItemChanges
) -> schemas.ChecklistItem:
    """Marking a written test done records a pass. Reopening it deletes the pass."""
    user = get_current_user()
    step = checklist.update_item(user, item_id, changes, get_current_time())
    return responses.build_checklist_item(user, step)


@blueprint.delete("/checklist/<item_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_checklist_item(item_id: str) -> str:
    checklist.delete_item(get_current_user(), item_id, get_current_time())
    return ""


@blueprint.post("/test-results")
@blueprint.auth_required(token_auth)
@blueprint.input(requests.WrittenResultRequest, arg_name="request")
@blueprint.output(schemas.WrittenTestResult, status_code=201)
def record_test_result(request: requests.WrittenResultRequest) -> schemas.WrittenTestResult:
    catalog = get_catalog()
    result = results.record_result(get_current_user(), catalog, request, get_current_time())
    return responses.build_result(result, catalog)


@blueprint.put("/test-results/<uuid:result_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(requests.WrittenResultFields, arg_name="fields")
@blueprint.output(schemas.WrittenTestResult)
def correct_test_result(
    result_id: UUID, fields: requests.WrittenResultFields
) -> schemas.WrittenTestResult:
    user, catalog = get_current_user(), get_catalog()
    result = results.correct_result(user, catalog, result_id, fields, get_current_time())
    return responses.build_result(result, catalog)


@blueprint.delete("/test-results/<uuid:result_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_test_result(result_id: UUID) -> str:
    results.delete_result(get_current_user(), result_id, get_current_time())
    return ""


@blueprint.post("/acs-codes/check")
@blueprint.auth_required(token_auth)
@blueprint.input(requests.AcsCodeCheckRequest, arg_name="request")
@blueprint.output(schemas.AcsCodeCheck)
def check_acs_codes(request: requests.AcsCodeCheckRequest) -> schemas.AcsCodeCheck:
    """Parse `text` as a test result's `missedAcsCodes` is parsed, and store nothing."""
    return responses.build_code_check(request, get_catalog())
