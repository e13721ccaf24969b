import pytest

from longeron.modules.insights.summaries.extraction import extract_summary, has_enough_text
from longeron.modules.insights.topics import classify_topic

LEAD_SENTENCE = "The agency issued a notice about cracked rudder hinges."
KEY_SENTENCE = "Owners must replace cracked rudder hinges before flight."
FILLER_SENTENCES = [
    "Reporters gathered outside early.",
    "Coffee was served downstairs.",
    "Rain delayed several speakers.",
    "Parking remained scarce throughout.",
    "Nobody mentioned lunch plans.",
]
LONG_TEXT = " ".join([LEAD_SENTENCE, *FILLER_SENTENCES, KEY_SENTENCE])


def test_summary_has_at_most_five_sentences():
    assert len(extract_summary("Rudder hinges", LONG_TEXT).sentences) == 5


def test_summary_keeps_the_lead_and_the_key_sentence_in_order():
    sentences = extract_summary("Rudder hinges", LONG_TEXT).sentences

    assert (sentences[0], sentences[-1]) == (LEAD_SENTENCE, KEY_SENTENCE)


def test_pronoun_is_not_separated_from_its_antecedent():
    dependent_sentence = "He sells rudder hinges."
    text = " ".join([LEAD_SENTENCE, *FILLER_SENTENCES, dependent_sentence])

    assert dependent_sentence not in extract_summary("Rudder hinges", text).sentences


@pytest.mark.parametrize(
    "ending",
    ["The agency also said […]", "The post Hinges appeared first on Sample News.", KEY_SENTENCE],
)
def test_teaser_boilerplate_or_duplicate_does_not_count_as_a_sentence(ending):
    assert not has_enough_text(f"{LEAD_SENTENCE} {KEY_SENTENCE} {ending}")


@pytest.mark.parametrize(
    ("headline", "expected_topic"),
    [
        ("Airworthiness Directives; Sample Airplanes", "directive"),
        ("AC 00-0 is revised", "guidance"),
        ("Knowledge tests change", "testing"),
        ("Final rule on records", "regulation"),
        ("Hangar opens", "other"),
    ],
)
def test_keywords_decide_the_topic(headline, expected_topic):
    assert classify_topic([headline]) == expected_topic
