"""Answers a question from the reference sources, or declines."""

from collections.abc import Sequence
from dataclasses import replace

from longeron.core.text import extract_terms
from longeron.modules.assistant.replies import products
from longeron.modules.assistant.replies.comparisons import search_compared_terms
from longeron.modules.assistant.replies.composition import Excerpt, format_excerpts, select_excerpts
from longeron.modules.assistant.replies.follow_ups import list_follow_ups
from longeron.modules.assistant.replies.plan import (
    DRILL_TOPIC_PROMPT,
    DRILL_WEAK_SUBJECTS_PROMPT,
    DialogueState,
    ReplyContext,
    ReplyPlan,
)
from longeron.modules.assistant.replies.search import SearchResult, search_sources
from longeron.modules.assistant.schemas import MessageSource

MODEL_PASSAGE_COUNT = 4
MORE_DETAIL_SENTENCE_COUNT = 4

NO_SOURCE_TEXT = (
    "I couldn’t find that in my sources, so I won’t guess. I cover General, Airframe and Powerplant"
    " subjects and the rules for mechanic certification. If your question is one of those, try"
    " naming the part, system or regulation."
)
SPECIFIC_PRODUCT_TEXT = (
    "I couldn’t find that in my sources, so I won’t guess. Limits and procedures for a specific"
    " aircraft, engine or part come from the **manufacturer’s current data**: the maintenance"
    " manual and service bulletins. Check its type certificate data sheet and airworthiness"
    " directives too."
)
MANUFACTURER_NOTE = "For a specific aircraft, follow the manufacturer’s current data."
NO_MORE_DETAIL_TEXT = (
    "That’s all I have from that source. Open it for the full text, or ask about a related point."
)
NO_TOPIC_TEXT = "What would you like to know more about? Name a part, system or regulation."


def answer_question(context: ReplyContext, text: str) -> ReplyPlan:
    product_names = products.find_product_names(text)
    result = search_sources(context.indexes, text, context.state)
    if product_names and not _covers_products(result, product_names):
        if not products.asks_for_principle(text):
            return _decline_question(context, text, SPECIFIC_PRODUCT_TEXT)
        result = search_sources(context.indexes, products.remove_product_names(text), context.state)

    needs_manufacturer_data = bool(product_names) or products.asks_for_limit(text)
    if not result.matches:
        reply_text = SPECIFIC_PRODUCT_TEXT if needs_manufacturer_data else NO_SOURCE_TEXT
        return _decline_question(context, text, reply_text)

    answer_type = result.query.answer_type
    compared_matches = search_compared_terms(context.indexes, text, result.matches)
    plan = _quote_excerpts(
        context,
        select_excerpts(result.matches, compared_matches),
        context.state.replace(topic=result.topic, quoted_sentence_indexes=(), attempt=None),
        emphasizes_measurements=answer_type is not None and answer_type.is_value,
    )
    ranked_entries = list(dict.fromkeys(match.entry for match in result.matches))
    return replace(
        plan,
        title=text,
        passages=[entry.passage for entry in ranked_entries[:MODEL_PASSAGE_COUNT]],
        closing_note=MANUFACTURER_NOTE if needs_manufacturer_data else None,
    )


def continue_answer(context: ReplyContext) -> ReplyPlan:
    """Quote the next sentences of the previous reply's first source."""
    state = context.state
    if not state.source_ids:
        return ReplyPlan(NO_TOPIC_TEXT, state)
    for index in context.indexes:
        if entry := index.entries_by_id.get(state.source_ids[0]):
            unquoted = sorted(set(range(len(entry.sentences))) - set(state.quoted_sentence_indexes))
            if unquoted:
                excerpt = Excerpt(entry, unquoted[:MORE_DETAIL_SENTENCE_COUNT])
                return _quote_excerpts(context, [excerpt], state, emphasizes_measurements=False)
    return ReplyPlan(NO_MORE_DETAIL_TEXT, state, follow_ups=[DRILL_TOPIC_PROMPT])


def _quote_excerpts(
    context: ReplyContext,
    excerpts: Sequence[Excerpt],
    state: DialogueState,
    *,
    emphasizes_measurements: bool,
) -> ReplyPlan:
    entries = list(dict.fromkeys(excerpt.entry for excerpt in excerpts))
    quoted_indexes = [
        *state.quoted_sentence_indexes,
        *(
            index
            for item in excerpts
            if item.entry is entries[0]
            for index in item.sentence_indexes
        ),
    ]
    state = state.replace(
        source_ids=[entry.passage.id for entry in entries], quoted_sentence_indexes=quoted_indexes
    )
    has_more_detail = len(quoted_indexes) < len(entries[0].sentences)
    return ReplyPlan(
        text=format_excerpts(excerpts, emphasizes_measurements=emphasizes_measurements),
        state=state,
        sources=[MessageSource.model_validate(entry.passage) for entry in entries],
        follow_ups=list_follow_ups(context.catalog, state, has_more_detail=has_more_detail),
    )


def _covers_products(result: SearchResult, product_names: Sequence[str]) -> bool:
    """Return whether the best passage is about the named products and no limit is asked for."""
    if not result.matches or products.asks_for_limit(result.query.text):
        return False
    entry = result.matches[0].entry
    topic_terms = {*entry.heading_terms.split(), *entry.sentence_terms[0].split()}
    return topic_terms.issuperset(extract_terms(" ".join(product_names)))


def _decline_question(context: ReplyContext, question: str, reply_text: str) -> ReplyPlan:
    return ReplyPlan(
        reply_text, context.state, follow_ups=[DRILL_WEAK_SUBJECTS_PROMPT], title=question
    )
