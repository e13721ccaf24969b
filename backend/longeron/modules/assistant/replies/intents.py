"""Recognizes messages that are commands or small talk instead of questions on a subject."""

import re

_GREETING = r"(?:hi+|hello|hey+|yo|howdy|sup|good (?:morning|afternoon|evening))(?: there)?"
_COURTESY = rf"(?:(?:{_GREETING}|ok|okay|yes|yeah|sure|now|so|please|pls|lets|(?:can|could) you) )*"


def _compile_command(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"{_COURTESY}(?:{pattern})(?: (?:please|pls|again))*")


GREETING_PATTERN = _compile_command(
    rf"{_GREETING}|how are you|whats up|help(?: me)?|i need help|who are you|what are you"
    r"|what (?:can|do) you (?:do|know|help(?: me)? with)|what can i ask(?: you)?"
)
THANKS_PATTERN = re.compile(
    r"(?:(?:ok|okay|k|cool|great|nice|awesome|perfect|got it|i see|(?:that )?makes sense|thanks"
    r"|thank you|thx|ty|a lot|so much|that helps|bye|goodbye|stop|im done|no) ?)+"
)
DRILL_PATTERN = _compile_command(
    r"(?:(?:drill|quiz|test) me|(?:ask|give) me (?:a |an |some |more |another |\d+ )?"
    r"(?:practice )?(?P<qualifier>(?:\w+ ){0,3}?)(?:questions?|quiz|drill))"
    r"(?: (?:on|about|over|in|from|with))?(?P<topic>(?: \S+)*?)|(?:start a )?(?:drill|quiz)"
)
NEXT_QUESTION_PATTERN = _compile_command(r"(?:next|another|one more)(?: one| question)?")
MISS_EXPLANATION_PATTERN = _compile_command(
    r"(?:explain |tell me )?why (?:(?:was|am|is) (?:i|that|it|this|my \w+(?: answer)?)"
    r"|(?:i|my answer) (?:was|am|is)) (?:wrong|incorrect)(?: on .*)?"
    r"|(?:why|what) did i (?:miss|get)(?: (?:that|it|this|the|my|last|one|question|wrong))*"
    r"|explain (?:my|the|that|this) (?:last )?(?:miss|mistake|(?:missed )?question|answer)"
)
MORE_DETAIL_PATTERN = _compile_command(
    r"(?:tell me |explain |say )?more(?: details?| info)?(?: (?:about|on) (?:that|this|it))?"
    r"|go on|continue|elaborate|(?:what|anything) else|and|why|why is that|how (?:so|come)"
    r"|explain(?: that| this| it)?(?: more| further)?|i dont (?:understand|get it)|huh"
)


def normalize_message(text: str) -> str:
    """Return `text` in lowercase, without punctuation, for the patterns of this module."""
    return " ".join(re.findall(r"[\w&]+", re.sub(r"['’]", "", text.lower())))
