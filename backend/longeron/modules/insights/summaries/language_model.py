"""Requests a summary from the language model and checks it against the item."""

import logging
import re

from pydantic import ValidationError

from longeron.core.text import extract_terms
from longeron.modules.insights.summaries.output_schema import SummaryOutput
from longeron.modules.insights.summaries.prompt import build_messages
from longeron.modules.insights.summaries.summary import Summary
from longeron.modules.llm.provider import LanguageModel

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 30
# The fraction of a sentence's terms that must occur in the item.
MIN_TERM_COVERAGE = 0.5

_NUMBER_OR_MONTH_PATTERN = re.compile(
    r"\d+(?:[.,/-]\d+)*"
    r"|\b(?i:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen"
    r"|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million)\b"
    r"|\b(?:January|February|March|April|May|June|July|August|September|October|November|December)\b"
)


def request_summary(model: LanguageModel, title: str, text: str) -> Summary | None:
    """Return None when the reply is invalid. Raises `LanguageModelError`."""
    reply = model.generate_json(build_messages(title, text), timeout_seconds=TIMEOUT_SECONDS)
    try:
        output = SummaryOutput.model_validate_json(reply)
    except ValidationError as error:
        logger.warning("model summary rejected: %d schema errors", error.error_count())
        return None
    for statement in (output.headline, *output.sentences):
        if not _is_supported(statement, f"{title} {text}"):
            logger.warning("model summary rejected: the item does not support %r", statement)
            return None
    return Summary(output.headline, output.sentences)


def _is_supported(statement: str, item_text: str) -> bool:
    terms = set(extract_terms(statement))
    term_coverage = len(terms.intersection(extract_terms(item_text))) / max(len(terms), 1)
    has_new_value = bool(_find_values(statement) - _find_values(item_text))
    return term_coverage >= MIN_TERM_COVERAGE and not has_new_value


def _find_values(text: str) -> set[str]:
    return {value.lower().replace(",", "") for value in _NUMBER_OR_MONTH_PATTERN.findall(text)}
