"""The kind of answer that a question asks for, and the wording that signals it in a sentence."""

import re
from dataclasses import dataclass

NUMBER = (
    r"(?:\d[\d,./]*|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|half|twice)\b)"
)
_TIME_UNIT = r"(?:second|minute|hour|day|week|month|year)s?"
_UNIT = (
    rf"(?:{_TIME_UNIT}|percent|psi|°\s?[FC]?|degrees?|inch(?:es)?|feet|foot|volts?|amperes?|ohms?"
    r"|watts?|rpm|[kM]?Hz|hertz|pounds?|gallons?|mph|knots|times|diameters?|questions|threads?)"
)
MEASUREMENT_PATTERN = re.compile(
    rf"(?<![\w.§/-])\u2212?{NUMBER}(?: (?:to|and|or) {NUMBER})? ?(?:calendar |flight |rivet )?{_UNIT}"
    r"(?![\w-])"
)


@dataclass(frozen=True)
class AnswerType:
    question_pattern: re.Pattern[str]
    sentence_pattern: re.Pattern[str]
    is_numeric: bool


def _define_type(question: str, sentence: str, *, is_numeric: bool = False) -> AnswerType:
    return AnswerType(
        re.compile(rf"\b(?:{question})\b", re.IGNORECASE),
        re.compile(rf"(?<!\w)(?:{sentence})(?!\w)"),
        is_numeric,
    )


# In order of precedence.
_ANSWER_TYPES = (
    _define_type(
        r"how (?:long|often|soon|frequently)|how many (?:hour|day|month|year)s|interval|good for",
        rf"{NUMBER} (?:\w+ )?{_TIME_UNIT}|every|yearly|annually|daily|weekly|until",
        is_numeric=True,
    ),
    _define_type(
        r"colou?rs?",
        r"red|blue|green|yellow|white|black|brown|gray|purple|amber|orange|straw|colorless",
    ),
    _define_type(
        r"formula|equation|calculat\w+|compute|figure|convert|how (?:do \w+|to) find",
        r"equals?|multipl\w+|divid\w+|times|sum|product|add\w*|subtract\w*|[=×÷]",
    ),
    _define_type(r"how many|how old", NUMBER, is_numeric=True),
    _define_type(
        r"how (?:much|far|deep|hot|cold|fast|tight|big|thick|high|low|close|wide|tall)"
        r"|min(?:imum)?|max(?:imum)?|passing"
        r"|what (?:pressure|voltage|temp\w*|size|percent\w*|angle|frequency|speed|rpm|score|psi)",
        MEASUREMENT_PATTERN.pattern,
        is_numeric=True,
    ),
    _define_type(
        r"what causes|causes? of|caused by",
        r"caus\w+|because|results?|due to|comes? from|when|points? to",
    ),
    _define_type(
        r"why|purpose|point of|reason|for\W*$",
        r"because|so|since|prevents?|keeps?|lets?|allows?|protects?|caus\w+|purpose|reduces?|would",
    ),
    _define_type(
        r"types|kinds|classes|categories|parts of|(?:what are|name) the",
        r"two|three|four|five|six|twelve|includes?|either|\w+, [\w -]+(?:,| and| or)",
    ),
    _define_type(
        r"who|whos|whose",
        r"mechanics?|owner|operator|pilot|holder|manufacturer|repair station|inspector|person",
    ),
    _define_type(
        r"where",
        r"located|mounted|installed|found|listed|lists|between|near|sits?|appears?|gives?|placed",
    ),
    _define_type(r"^when", r"when\w*|after|before|every|within|during|until|once|if"),
)


def find_answer_type(question: str) -> AnswerType | None:
    return next((item for item in _ANSWER_TYPES if item.question_pattern.search(question)), None)
