"""Explains a bank question from its own explanations."""

from collections.abc import Sequence

from longeron.modules.assistant.replies.follow_ups import list_follow_ups
from longeron.modules.assistant.replies.plan import (
    DRILL_WEAK_SUBJECTS_PROMPT,
    QuestionAttempt,
    ReplyContext,
    ReplyPlan,
)
from longeron.modules.assistant.schemas import MessageSource
from longeron.modules.content.catalog import CatalogQuestion

NO_MISS_TEXT = (
    "I don’t see a missed question to explain. After you answer one in practice, tap"
    " **Ask assistant why**, or try a drill here."
)


def explain_attempt(context: ReplyContext, attempt: QuestionAttempt) -> ReplyPlan:
    question = context.catalog.questions[attempt.question_id]
    correct_choice = emphasize_sentence(question.choices[question.correct_index])
    paragraphs = [f"> {question.stem}"]
    if attempt.chosen_index == question.correct_index:
        paragraphs.append(f"You were right: {correct_choice}")
    else:
        if attempt.chosen_index is not None:
            chosen_choice = emphasize_sentence(question.choices[attempt.chosen_index])
            reason = question.choice_explanations[attempt.chosen_index]
            paragraphs.append(f"You chose: {chosen_choice} {reason}")
        paragraphs.append(f"The answer is: {correct_choice}")
    return build_explanation(context, question, attempt.chosen_index, paragraphs)


def explain_latest_miss(context: ReplyContext) -> ReplyPlan:
    attempt = context.state.attempt or context.study_record.find_latest_miss()
    if attempt is None:
        return ReplyPlan(NO_MISS_TEXT, context.state, follow_ups=[DRILL_WEAK_SUBJECTS_PROMPT])
    return explain_attempt(context, attempt)


def answer_bank_question(context: ReplyContext, question: CatalogQuestion) -> ReplyPlan:
    correct_choice = emphasize_sentence(question.choices[question.correct_index])
    return build_explanation(context, question, None, [correct_choice])


def build_explanation(
    context: ReplyContext,
    question: CatalogQuestion,
    chosen_index: int | None,
    opening_paragraphs: Sequence[str],
) -> ReplyPlan:
    """Follow `opening_paragraphs` with the cited explanation, and make `question` the topic."""
    state = context.state.mark_question_used(question.id).replace(
        topic=f"{question.stem} {question.choices[question.correct_index]}",
        source_ids=[question.reference_id],
        quoted_sentence_indexes=(),
        attempt=QuestionAttempt(question_id=question.id, chosen_index=chosen_index),
        pending_question_id=None,
    )
    return ReplyPlan(
        text="\n\n".join([*opening_paragraphs, f"{question.explanation} [1]"]),
        state=state,
        sources=[MessageSource.model_validate(question.reference)],
        follow_ups=list_follow_ups(context.catalog, state, has_more_detail=True),
        title=question.stem,
    )


def emphasize_sentence(text: str) -> str:
    return f"**{text.removesuffix('.')}.**"
