"""Detects questions about a specific aircraft, engine or part."""

import re

from longeron.modules.retrieval.lexicon import PRODUCT_WORDS

_MODEL_DESIGNATION = (
    r"(?:[lt]?s?i?o|gtsio|aeio)-?[2-7]\d0[\w-]*|pt-?6[\w-]*|jt\dd?|cf\d+|tpe-?331|pw\d+"
    r"|b?7[0-8]7(?:-\d+| max|ng)?|a3[0-8]\d|c-?1[5-8]\d\w?|1[578]2[a-z]?|pa-?\d\d[\w-]*|sr-?2[02]"
    r"|r-?(?:22|44|66)|md-?\d\d|f-?(?:1[4-8]|22|35)|uh-?60|g1000|king air|bell \d{2,3}"
    r"|a220|e-?1[479][05]|q400|dash 8|dc-?\d+|da-?[246][02]|pc-?12|g[5-7][05]0|(?:ec|as|aw)-?\d{3}"
    r"|c-(?:5|17|130)|leap-?1[abc]|ae-?3007|tfe-?731|v2500|rb-?211|r-\d{3,4}"
)
_PRODUCT_PATTERN = re.compile(
    rf"\b(?:(?:{'|'.join(sorted(PRODUCT_WORDS))})(?:['’]?s)?(?: [a-z-]*\d[\w-]*)?"
    rf"|{_MODEL_DESIGNATION})\b",
    re.IGNORECASE,
)
_LIMIT_PATTERN = re.compile(
    r"\b(?:torque (?:value|spec|for|on)\w*|(?:what|much|the) torque|specs?|clearance|tolerance"
    r"|(?:wear|damage|service|repair) limits?|(?:tire|strut) pressure|plug gap)\b",
    re.IGNORECASE,
)
_PRINCIPLE_PATTERN = re.compile(
    r"\b(?:why|who|what causes|how does|what does|can (?:i|an?|the)|annual|100.?h\w+)\b",
    re.IGNORECASE,
)


def find_product_names(text: str) -> list[str]:
    return _PRODUCT_PATTERN.findall(text)


def remove_product_names(text: str) -> str:
    return _PRODUCT_PATTERN.sub("", text)


def asks_for_limit(text: str) -> bool:
    """Return whether `text` asks for a value that the manufacturer sets."""
    return _LIMIT_PATTERN.search(text) is not None


def asks_for_principle(text: str) -> bool:
    """Return whether `text` asks for a cause or a rule, which is the same for every product."""
    return _PRINCIPLE_PATTERN.search(text) is not None and not asks_for_limit(text)
