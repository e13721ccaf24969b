"""Routes a message to the part of the engine that replies to it."""

from longeron.modules.assistant.replies import answers, choices, drills, explanations, intents
from longeron.modules.assistant.replies.follow_ups import index_questions_by_stem
from longeron.modules.assistant.replies.plan import (
    DRILL_WEAK_SUBJECTS_PROMPT,
    ReplyContext,
    ReplyPlan,
)

MAX_COMMAND_LENGTH = 150
# While a drill question is open, a statement of up to this many words is an attempt to answer.
MAX_CHOICE_WORD_COUNT = 4

GREETING_TEXT = (
    "Hello. Ask me about General, Airframe or Powerplant subjects, or the rules for mechanic"
    " certification, and I’ll answer with sources. I can also explain a question you missed, or"
    " drill you."
)
THANKS_TEXT = "Any time. Ask another question when you’re ready."


def plan_reply(context: ReplyContext, text: str) -> ReplyPlan:
    message = intents.normalize_message(text)
    if question := index_questions_by_stem(context.catalog).get(message):
        return explanations.answer_bank_question(context, question)
    if len(message) > MAX_COMMAND_LENGTH:
        return answers.answer_question(context, text)
    return (
        _reply_to_drill_command(context, message)
        or _grade_drill_reply(context, text, message)
        or _reply_to_command(context, message)
        or _clarify_drill_reply(context, text)
        or answers.answer_question(context, text)
    )


def _reply_to_drill_command(context: ReplyContext, message: str) -> ReplyPlan | None:
    if match := intents.DRILL_PATTERN.fullmatch(message):
        return drills.start_drill(context, " ".join(match.groups(default="")))
    if intents.NEXT_QUESTION_PATTERN.fullmatch(message):
        return drills.continue_drill(context)
    return None


def _grade_drill_reply(context: ReplyContext, text: str, message: str) -> ReplyPlan | None:
    if context.state.pending_question_id is None:
        return None
    question = context.catalog.questions[context.state.pending_question_id]
    if choices.SKIP_PATTERN.fullmatch(message):
        return drills.grade_choice(context, question, None)
    chosen_index = choices.parse_choice(text, question.choices)
    return None if chosen_index is None else drills.grade_choice(context, question, chosen_index)


def _reply_to_command(context: ReplyContext, message: str) -> ReplyPlan | None:
    if intents.MISS_EXPLANATION_PATTERN.fullmatch(message):
        return explanations.explain_latest_miss(context)
    if intents.MORE_DETAIL_PATTERN.fullmatch(message):
        return answers.continue_answer(context)
    if intents.GREETING_PATTERN.fullmatch(message):
        return ReplyPlan(GREETING_TEXT, context.state, follow_ups=[DRILL_WEAK_SUBJECTS_PROMPT])
    if intents.THANKS_PATTERN.fullmatch(message):
        return ReplyPlan(THANKS_TEXT, context.state)
    return None


def _clarify_drill_reply(context: ReplyContext, text: str) -> ReplyPlan | None:
    is_statement = len(text.split()) <= MAX_CHOICE_WORD_COUNT and not choices.is_question(text)
    if context.state.pending_question_id and is_statement:
        return drills.request_choice_letter(context)
    return None
