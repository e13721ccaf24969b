"""Asks bank questions in the chat and grades the replies. Mastery does not change."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from longeron.core.areas import Area
from longeron.core.text import extract_terms
from longeron.modules.assistant.replies.choices import CHOICE_LETTERS
from longeron.modules.assistant.replies.explanations import build_explanation, emphasize_sentence
from longeron.modules.assistant.replies.follow_ups import is_text_only
from longeron.modules.assistant.replies.plan import (
    DRILL_WEAK_SUBJECTS_PROMPT,
    MORE_DETAIL_PROMPT,
    NEXT_QUESTION_PROMPT,
    DialogueState,
    ReplyContext,
    ReplyPlan,
)
from longeron.modules.assistant.replies.search import search_sources
from longeron.modules.content.catalog import Catalog, CatalogQuestion
from longeron.modules.retrieval.ranking import Query, rank_sentences

RELATED_SOURCE_COUNT = 3
NO_QUESTIONS_TEXT = (
    "I don’t have drill questions on that. Name a test subject, such as hydraulics or ignition."
)
UNCLEAR_CHOICE_TEXT = "I couldn’t tell which choice you meant. Reply with **A**, **B** or **C**."

_FILLER_TERMS = frozenset(extract_terms("subject area topic question test stuff more one"))
_WEAKNESS_TERMS = frozenset(extract_terms("weak weakest weaknesses worst random everything"))


@dataclass(frozen=True)
class _DrillScope:
    subtopics: Sequence[str]
    # Questions that cite these sources come first, in this order.
    source_ids: Sequence[str] = ()


def start_drill(context: ReplyContext, topic: str) -> ReplyPlan:
    """An empty `topic`, or "this", means the conversation's topic, or else the weak subjects."""
    state = context.state
    terms = set(extract_terms(topic)) - _FILLER_TERMS
    if terms & _WEAKNESS_TERMS or not (terms or state.source_ids):
        scope = _DrillScope(context.study_record.list_weak_subtopics())
    elif not terms:
        scope = _build_source_scope(context, state.topic, state.source_ids)
    elif subtopics := _match_subtopics(context.catalog, terms):
        scope = _DrillScope(subtopics)
    elif search_sources(context.indexes, topic, DialogueState()).matches:
        scope = _build_source_scope(context, topic, ())
    else:
        scope = _DrillScope(())
    return _ask_question(context, scope)


def continue_drill(context: ReplyContext) -> ReplyPlan:
    state = context.state
    if not state.drill_subtopics:
        return start_drill(context, "")
    return _ask_question(context, _DrillScope(state.drill_subtopics, state.drill_source_ids))


def grade_choice(
    context: ReplyContext, question: CatalogQuestion, chosen_index: int | None
) -> ReplyPlan:
    """A `chosen_index` of None reveals the answer."""
    index = question.correct_index
    answer = emphasize_sentence(f"{CHOICE_LETTERS[index]}: {question.choices[index]}")
    if chosen_index == index:
        paragraphs = [f"**Correct.** It’s {answer}"]
    elif chosen_index is None:
        paragraphs = [f"The answer is {answer}"]
    else:
        reason = question.choice_explanations[chosen_index]
        paragraphs = [f"**Not quite.** {reason}", f"The answer is {answer}"]
    plan = build_explanation(context, question, chosen_index, paragraphs)
    return replace(plan, follow_ups=[NEXT_QUESTION_PROMPT, MORE_DETAIL_PROMPT])


def request_choice_letter(context: ReplyContext) -> ReplyPlan:
    return ReplyPlan(UNCLEAR_CHOICE_TEXT, context.state, follow_ups=CHOICE_LETTERS)


def _match_subtopics(catalog: Catalog, terms: set[str]) -> list[str]:
    subtopics = catalog.subtopics.values()
    for area in Area:
        if terms == set(extract_terms(area.label)):
            return [subtopic.code for subtopic in subtopics if subtopic.area is area]
    return [
        subtopic.code
        for subtopic in subtopics
        if terms.issubset(extract_terms(f"{subtopic.title} {subtopic.short_title}"))
    ]


def _build_source_scope(
    context: ReplyContext, topic: str, cited_source_ids: Sequence[str]
) -> _DrillScope:
    """Not every source has questions, so the sources that rank next for `topic` are added."""
    matches = [
        match for index in context.indexes[:1] for match in rank_sentences(index, Query(topic))
    ]
    ranked_ids = dict.fromkeys([*cited_source_ids, *(match.entry.passage.id for match in matches)])
    subtopics = {item.reference_id: item.subtopic for item in context.catalog.questions.values()}
    source_ids = [key for key in ranked_ids if key in subtopics][:RELATED_SOURCE_COUNT]
    return _DrillScope([subtopics[key] for key in source_ids[:1]], source_ids)


def _select_question(context: ReplyContext, scope: _DrillScope) -> CatalogQuestion | None:
    """Prefer unused questions on the scope's sources. Then repeat the least recently used."""
    used_ranks = {key: rank for rank, key in enumerate(context.state.used_question_ids)}
    source_ranks = {key: rank for rank, key in enumerate(scope.source_ids)}
    return min(
        (
            question
            for question in filter(is_text_only, context.catalog.questions.values())
            if question.subtopic in scope.subtopics or question.reference_id in source_ranks
        ),
        key=lambda question: (
            used_ranks.get(question.id, -1),
            source_ranks.get(question.reference_id, len(source_ranks)),
            context.random.random(),
        ),
        default=None,
    )


def _ask_question(context: ReplyContext, scope: _DrillScope) -> ReplyPlan:
    question = _select_question(context, scope)
    if question is None:
        return ReplyPlan(NO_QUESTIONS_TEXT, context.state, follow_ups=[DRILL_WEAK_SUBJECTS_PROMPT])
    subject = context.catalog.subtopics[question.subtopic].title
    choice_lines = map("{}. {}".format, CHOICE_LETTERS, question.choices)
    return ReplyPlan(
        text="\n\n".join([f"**{subject}**", question.stem, "\n".join(choice_lines)]),
        state=context.state.mark_question_used(question.id).replace(
            pending_question_id=question.id,
            drill_subtopics=scope.subtopics,
            drill_source_ids=scope.source_ids,
        ),
        follow_ups=CHOICE_LETTERS,
        title=f"Drill: {subject}" if len(scope.subtopics) == 1 else "Mixed drill",
    )
