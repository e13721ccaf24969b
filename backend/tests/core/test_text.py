from longeron.core.text import extract_terms, split_sentences, split_words


def test_sentences_are_not_split_at_abbreviations_or_decimals():
    sentences = ["Use a No. 30 drill.", "See § 43.13 for U.S. Army parts.", "Is it 0.5 inch?"]

    assert split_sentences("\n".join(sentences)) == sentences


def test_words_keep_trade_terms_and_numbers_whole():
    words = split_words("An A&P’s CO2 test: 3,000 psi, 1/16, § 65.77")

    assert words == ["an", "a&p", "co2", "test", "3000", "psi", "1/16", "65.77"]


def test_inflections_share_a_term():
    assert extract_terms("the inspected regulators") == extract_terms("inspecting a regulator")


def test_device_and_unrelated_noun_have_different_terms():
    assert extract_terms("regulator") != extract_terms("regulation")
