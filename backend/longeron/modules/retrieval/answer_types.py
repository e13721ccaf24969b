"""The kind of answer that a question asks for, and the wording that signals it in a sentence."""

import re
from dataclasses import dataclass

_NUMBER = (
    r"(?:\d+(?:[,./]\d+)*(?: \d/\d+)?"
    r"|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|half|twice)\b)"
)
_TIME_UNIT = r"(?:second|minute|hour|day|week|month|year)s?"
_UNIT = (
    rf"(?:{_TIME_UNIT}|percent|psi|°[FC]?|degrees?|inch(?:es)?|feet|foot|volts?|amperes?|ohms?"
    r"|watts?|rpm|[kM]?Hz|hertz|pounds?|gallons?|mph|knots|times|diameters?|questions|threads?)"
)
MEASUREMENT_PATTERN = re.compile(
    rf"(?<![\w.§/-])\u2212?{_NUMBER}(?: (?:to|and|or) {_NUMBER})?"
    rf" ?(?:calendar |cumulative |flight |rivet )?{_UNIT}(?![\w-])"
)


@dataclass(frozen=True)
class AnswerType:
    question_pattern: str
    sentence_pattern: str
    # True when a sentence that does not match `sentence_pattern` can hardly be the answer.
    is_value: bool = False

    def matches_question(self, question: str) -> bool:
        return re.search(rf"(?i)\b(?:{self.question_pattern})(?!\w)", question) is not None

    def matches_sentence(self, sentence: str) -> bool:
        return re.search(rf"(?<!\w)(?:{self.sentence_pattern})(?!\w)", sentence) is not None


def _define_quantity(names: str, units: str) -> AnswerType:
    question = rf"(?:what|much|max|maximum|min|minimum|standard|safe) (?:\w+ ){{0,2}}?(?:{names})"
    return AnswerType(
        rf"(?!what (?:is|are|does|do|causes|happens)\b){question}", rf"{_NUMBER} ?(?:{units})", True
    )


DEFINITION = AnswerType(
    r"what(?:['’]?s| is| are)|define|explain|mean|stand for",
    r"(?:is|are) (?:a|an|the|any)|means|called",
)

# In order of precedence.
_ANSWER_TYPES = (
    AnswerType(
        r"how (?:long(?! .* be\W*$)|often|soon|frequently)"
        r"|how many (?:hour|day|month|year)s|time limit",
        rf"{_NUMBER} (?:\w+ )?{_TIME_UNIT}|(?:a|every|each) {_TIME_UNIT}|yearly|annually|daily",
        is_value=True,
    ),
    AnswerType(
        r"what colou?rs?",
        r"red|blue|green|yellow|white|black|brown|gray|purple|amber|orange|straw|colorless",
        is_value=True,
    ),
    AnswerType(
        r"formula|equation|calculat\w+|compute|figure|convert|how (?:do \w+|to) (?:find|get)",
        r"equals?|multipl\w+|divid\w+|times|sum|product|[=×÷]",
    ),
    _define_quantity(r"pressure|psi", r"psi|pounds per|inches of"),
    _define_quantity(r"temp|temperature", r"°[FC]"),
    _define_quantity(r"angle", r"°|degrees?"),
    _define_quantity(r"voltage", r"-?volts?"),
    _define_quantity(r"frequency|frequencies", r"-?(?:[kM]?Hz|\w*hertz|cycles?)"),
    AnswerType(r"how old|(?:what|minimum) age", r"age of \d+|\d+ years (?:old|of age)", True),
    AnswerType(r"how many", _NUMBER, is_value=True),
    AnswerType(
        r"how (?:much|far|long|deep|hot|cold|fast|tight|big|thick|high|low|close|wide|tall)"
        r"|min(?:imum)?(?! equipment)|max(?:imum)?|passing|what (?:size|percent\w*|rpm|score)",
        MEASUREMENT_PATTERN.pattern,
        is_value=True,
    ),
    AnswerType(
        r"what causes|causes? of|caused by",
        r"caus\w+|because|results?|due to|comes? from|occurs?|points? to",
    ),
    AnswerType(
        r"purpose|function|point of|job of|what\w* (?!.* i do).* (?:for|do)|how do\w* .* work",
        r"so|prevents?|keeps?|lets?|allows?|protects?|purpose|used to|by \w+ing",
    ),
    AnswerType(
        r"why|reason|what happens",
        r"because|so|since|prevents?|keeps?|caus\w+|would|otherwise|can",
    ),
    AnswerType(
        r"types|kinds|classes|categories|steps|parts of|ways|^list"
        r"|(?:what are|name) the|what\w* (?:\w+ ){0,3}in",
        r"two|three|four|five|includes?|either|\w+, [\w -]+, [\w -]+|\w+: \w+",
    ),
    AnswerType(
        r"who|whos|whose",
        r"mechanics?|owner|operator|pilot|holder|manufacturer|repair station|inspector|Examiner",
        is_value=True,
    ),
    AnswerType(
        r"where",
        r"located|mounted|installed|found|listed|lists|between|near|close to|sits?|appears?|placed",
    ),
    AnswerType(r"^when", r"when\w*|after|before|every|within|during|until|once|if|required"),
    DEFINITION,
    AnswerType(r"how (?:do|to|should|can|is|are)", r"(?:is|are) \w+ed (?:\w+ )?(?:by|with|in|on)"),
)


def find_answer_type(question: str) -> AnswerType | None:
    return next((item for item in _ANSWER_TYPES if item.matches_question(question)), None)
