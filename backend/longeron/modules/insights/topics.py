"""Assigns a news item to a topic by its keywords."""

import re
from collections.abc import Iterable
from enum import StrEnum


class InsightTopic(StrEnum):
    TESTING = "testing"
    DIRECTIVE = "directive"
    REGULATION = "regulation"
    GUIDANCE = "guidance"
    OTHER = "other"


_TOPIC_PATTERNS = {
    InsightTopic.DIRECTIVE: re.compile(r"(?i:airworthiness directive)|\bADs?\b"),
    InsightTopic.GUIDANCE: re.compile(r"(?i:advisory circular|handbook)|\b(?:AC \d|SAIB|SAFO)"),
    InsightTopic.TESTING: re.compile(r"(?i:(?:airman|knowledge|practical|written) (?:test|exam))"),
    InsightTopic.REGULATION: re.compile(r"(?i:(?:final|proposed) rule|rulemaking)|\b(?:CFR|NPRM)"),
}


def classify_topic(texts: Iterable[str]) -> InsightTopic:
    """The first of `texts` that contains a keyword decides."""
    for text in texts:
        for topic, pattern in _TOPIC_PATTERNS.items():
            if pattern.search(text):
                return topic
    return InsightTopic.OTHER
