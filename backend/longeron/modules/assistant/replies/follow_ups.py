"""Bank questions that work as chat messages, and the chips that follow an answer."""

import re
from collections.abc import Mapping, Sequence
from functools import lru_cache

from longeron.modules.assistant.replies.intents import normalize_message
from longeron.modules.assistant.replies.plan import (
    DRILL_TOPIC_PROMPT,
    MORE_DETAIL_PROMPT,
    DialogueState,
)
from longeron.modules.content.catalog import Catalog, CatalogQuestion

_OPEN_QUESTION_PATTERN = re.compile(r"(?:What|Why|How|When|Where|Who) [^.]{10,75}\?")
_CHOICE_REFERENCE_PATTERN = re.compile(r"\b(?:these|this|following|true|correct)\b")


def is_text_only(question: CatalogQuestion) -> bool:
    """Return whether the chat, which shows no figures, can present `question`."""
    return question.published and question.figure_url is None


@lru_cache(maxsize=1)
def list_open_questions(catalog: Catalog) -> Sequence[CatalogQuestion]:
    """Return the questions whose stem is short and makes sense without its choices."""
    return [
        question
        for question in filter(is_text_only, catalog.questions.values())
        if _OPEN_QUESTION_PATTERN.fullmatch(question.stem)
        and not _CHOICE_REFERENCE_PATTERN.search(question.stem)
    ]


@lru_cache(maxsize=1)
def index_questions_by_stem(catalog: Catalog) -> Mapping[str, CatalogQuestion]:
    """The keys are results of `normalize_message`."""
    questions = filter(is_text_only, catalog.questions.values())
    return {normalize_message(question.stem): question for question in questions}


def list_follow_ups(catalog: Catalog, state: DialogueState, *, has_more_detail: bool) -> list[str]:
    related_stems = [
        question.stem
        for question in list_open_questions(catalog)
        if question.reference_id == state.source_ids[0]
        and question.id not in state.used_question_ids
    ]
    detail_prompts = [MORE_DETAIL_PROMPT] if has_more_detail else []
    return [DRILL_TOPIC_PROMPT, *detail_prompts, *related_stems[:1]]
