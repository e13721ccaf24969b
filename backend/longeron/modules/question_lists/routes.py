from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.question_lists import service
from longeron.modules.question_lists.schemas import (
    MissedQuestionList,
    QuestionReportRequest,
    SavedQuestionList,
)

blueprint = APIBlueprint("question_lists", __name__, url_prefix="/questions")


@blueprint.get("/missed")
@blueprint.auth_required(token_auth)
@blueprint.output(MissedQuestionList)
def list_missed_questions() -> MissedQuestionList:
    """Return the questions whose latest answer was wrong, latest first, in one page."""
    items = service.list_missed_questions(get_current_user(), get_current_time())
    return MissedQuestionList(items=items, next_cursor=None)


@blueprint.get("/saved")
@blueprint.auth_required(token_auth)
@blueprint.output(SavedQuestionList)
def list_saved_questions() -> SavedQuestionList:
    """Return the saved questions, latest first, in one page."""
    items = service.list_saved_questions(get_current_user())
    return SavedQuestionList(items=items, next_cursor=None)


@blueprint.put("/<question_id>/saved")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def save_question(question_id: str) -> str:
    service.save_question(get_current_user(), question_id, get_current_time())
    return ""


@blueprint.delete("/<question_id>/saved")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def unsave_question(question_id: str) -> str:
    service.unsave_question(get_current_user(), question_id)
    return ""


@blueprint.post("/<question_id>/reports")
@blueprint.auth_required(token_auth)
@blueprint.input(QuestionReportRequest, arg_name="request")
@blueprint.output(EmptySchema, status_code=204)
def report_question(question_id: str, request: QuestionReportRequest) -> str:
    service.report_question(get_current_user(), question_id, request, get_current_time())
    return ""
