"""Turns a start request into questions, within what the user's plan allows."""

from collections.abc import Sequence
from datetime import datetime
from random import Random
from typing import NamedTuple

from longeron.core.errors import ConflictError, InvalidInputError
from longeron.modules.content.catalog import Catalog
from longeron.modules.learner import service as learner
from longeron.modules.learner.bank import QuestionBank
from longeron.modules.learner.state import get_study_areas
from longeron.modules.quotas import service as quotas
from longeron.modules.sessions.goal_focus import get_goal_focus_resolver
from longeron.modules.sessions.models import SessionKind
from longeron.modules.sessions.requests import SessionStartRequest
from longeron.modules.sessions.selection.exams import (
    DIAGNOSTIC_QUESTIONS_PER_AREA,
    select_diagnostic,
    select_practice_test,
)
from longeron.modules.sessions.selection.focus import QuestionFocus, select_drill
from longeron.modules.sessions.selection.picker import QuestionPicker
from longeron.modules.sessions.selection.practice import (
    REFRESHER_LENGTH,
    select_custom_session,
    select_random_session,
    select_refresher,
)
from longeron.modules.sessions.selection.weak_areas import (
    STANDARD_SESSION_LENGTH,
    select_weak_area_session,
)
from longeron.modules.users.models import Plan, User


class SessionPlan(NamedTuple):
    question_ids: list[str]
    requested_length: int


def create_picker(user: User, catalog: Catalog, seed: int, now: datetime) -> QuestionPicker:
    study_areas = get_study_areas(user.target_areas, user.passed_areas)
    return QuestionPicker(learner.load_state(user, catalog), study_areas, now, Random(seed))


def plan_session(
    user: User, catalog: Catalog, request: SessionStartRequest, now: datetime
) -> SessionPlan:
    picker = create_picker(user, catalog, request.id.int, now)
    match request.kind:
        case SessionKind.DIAGNOSTIC:
            length = DIAGNOSTIC_QUESTIONS_PER_AREA * len(catalog.tests)
            plan = SessionPlan(select_diagnostic(picker), length)
        case SessionKind.PRACTICE_TEST:
            plan = _plan_practice_test(user, picker, request)
        case SessionKind.REFRESHER:
            plan = SessionPlan(select_refresher(picker), REFRESHER_LENGTH)
        case SessionKind.PRACTICE if request.goal_id is None:
            plan = _plan_practice(user, picker, request)
        case _:
            plan = _plan_drill(user, picker, request)
    if not plan.question_ids:
        raise ConflictError(
            "no_eligible_questions",
            "every matching question was answered correctly in the last 7 days or is unpublished",
        )
    return plan


def _plan_practice_test(
    user: User, picker: QuestionPicker, request: SessionStartRequest
) -> SessionPlan:
    quotas.require_premium(user, "a practice test", picker.now)
    if request.area is None:
        raise InvalidInputError("invalid_input", "kind practice_test requires area", field="area")
    length = picker.bank.blueprints[request.area].test_length
    return SessionPlan(select_practice_test(picker, request.area), length)


def _plan_practice(user: User, picker: QuestionPicker, request: SessionStartRequest) -> SessionPlan:
    length = _get_length(user, request, picker.now)
    subtopics = _list_chosen_subtopics(picker.bank, request)
    if not subtopics and not request.is_random:
        return SessionPlan(select_weak_area_session(picker, length), length)
    quotas.require_premium(user, "choosing areas, subtopics or random practice", picker.now)
    select_session = select_random_session if request.is_random else select_custom_session
    return SessionPlan(select_session(picker, subtopics or picker.study_subtopics, length), length)


def _plan_drill(user: User, picker: QuestionPicker, request: SessionStartRequest) -> SessionPlan:
    length = _get_length(user, request, picker.now)
    if request.goal_id is not None:
        focus = get_goal_focus_resolver()(user, request.goal_id, picker.state, picker.now)
    elif request.subtopic is not None:
        focus = QuestionFocus(subtopics=(request.subtopic,), question_count=length)
    elif request.focus_question_ids:
        question_ids = tuple(dict.fromkeys(request.focus_question_ids))
        question_count = min(length, len(question_ids))
        focus = QuestionFocus(question_ids=question_ids, question_count=question_count)
    else:
        message = "kind drill requires subtopic, goalId or focusQuestionIds"
        raise InvalidInputError("invalid_input", message, field="subtopic")
    is_premium = user.get_effective_plan(picker.now) is Plan.PREMIUM
    return SessionPlan(
        select_drill(picker, focus, is_premium=is_premium),
        focus.question_count if is_premium else STANDARD_SESSION_LENGTH,
    )


def _get_length(user: User, request: SessionStartRequest, now: datetime) -> int:
    length = request.length or STANDARD_SESSION_LENGTH
    if length != STANDARD_SESSION_LENGTH:
        quotas.require_premium(user, f"a session of {length} questions", now)
    return length


def _list_chosen_subtopics(bank: QuestionBank, request: SessionStartRequest) -> Sequence[str]:
    """Return `request.subtopics`, and all of each chosen area that has none among them."""
    subtopics = list(dict.fromkeys(request.subtopics or []))
    narrowed_areas = {bank.area_by_subtopic[subtopic] for subtopic in subtopics}
    return subtopics + bank.list_subtopics(set(request.areas or []) - narrowed_areas)
