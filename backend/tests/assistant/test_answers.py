import re

import pytest

from tests.support.practice import answer_session, start_session

EXPERIENCE_QUESTION = "How much experience do I need for one rating?"


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("How much experience do I need for both ratings if I skip school?", "**30 months**"),
        ("whats a TCDS", "type certificate data sheet"),
        ("how do i calculate cg", "total moment"),
        ("purpose of an acumulator", "accumulator"),
        ("what does the waste gate do", "exhaust"),
        ("does my a&p license expire", "no expiration"),
        ("What’s the passing score?", "70 percent"),
        ("what does 65.77 say", "The experience requirement"),
        ("what is an AND gate", "every input"),
        ("im 17 can i get my a&p", "age of 18"),
        ("is it ok to defuel inside the hanger", "outdoors"),
        ("tire is wearing out in the middle", "overinflated"),
        ("my uncle told me his air force time counts toward an a&p", "Military"),
    ],
)
def test_first_paragraph_answers_the_question(chat, question, expected_text):
    assert expected_text in chat.send_message(question).first_paragraph


@pytest.mark.parametrize(
    ("question", "expected_texts"),
    [
        ("detonation vs preignition", ["Detonation is", "Preignition is"]),
        ("wet sump vs dry sump", ["A wet-sump", "A dry-sump"]),
        ("difference between collective and cyclic?", ["The collective", "The cyclic"]),
    ],
)
def test_comparison_describes_both_terms(chat, question, expected_texts):
    reply = chat.send_message(question)

    assert [text for text in expected_texts if text in reply.text] == expected_texts


def test_list_that_spans_sentences_is_quoted_whole(chat):
    paragraph = chat.send_message("name the fire classes").first_paragraph

    assert re.findall(r"Class ([A-D]) covers", paragraph) == ["A", "B", "C", "D"]


def test_citation_numbers_match_the_sources(chat):
    reply = chat.send_message("what causes backfiring")

    cited_numbers = {int(number) for number in re.findall(r"\[(\d)\]", reply.text)}
    assert cited_numbers == set(range(1, len(reply.sources) + 1)) != set()


@pytest.mark.parametrize(
    ("question", "follow_up", "expected_text"),
    [
        (EXPERIENCE_QUESTION, "and for both ratings?", "30 months"),
        ("what is an ELT", "how often does it need to be inspected", "12 calendar months"),
        ("what color is 100LL", "what about jet fuel", "straw"),
        ("what is an ELT", "what is a magneto and how does it work", "permanent magnet"),
    ],
)
def test_follow_up_is_resolved_against_the_topic(chat, question, follow_up, expected_text):
    chat.send_message(question)

    assert expected_text in chat.send_message(follow_up).first_paragraph


def test_more_detail_quotes_other_sentences_of_the_source(chat):
    answer = chat.send_message("what is a joggle")

    detail = chat.send_message("tell me more")

    assert detail.sources == answer.sources[:1]
    assert answer.text.partition(".")[0] not in detail.text


def test_every_follow_up_chip_gets_a_reply_other_than_a_decline(chat):
    follow_ups = chat.send_message("what does an accumulator do").follow_ups

    replies = [chat.send_message(text) for text in follow_ups]

    assert len(replies) >= 2
    assert all(reply.sources or reply.follow_ups == ["A", "B", "C"] for reply in replies)


@pytest.mark.parametrize(
    "question",
    [
        "best pizza recipe",
        "how does a rocket engine work",
        "average a&p salary",
        "what tools does delta make you bring",
        "?!",
        "🙂 " * 900,
    ],
    ids=lambda question: question[:20],
)
def test_unsupported_question_is_declined_without_sources(chat, question):
    reply = chat.send_message(question)

    assert "couldn’t find" in reply.text
    assert reply.sources == []


def test_limit_of_a_specific_aircraft_points_to_the_manufacturer(chat):
    reply = chat.send_message("tire pressure for a Cessna 172")

    assert "manufacturer’s current data" in reply.text
    assert reply.sources == []


def test_principle_asked_about_a_specific_aircraft_is_answered_with_the_pointer(chat):
    reply = chat.send_message("why does the mag on my cessna need an impulse coupling")

    assert "spark" in reply.first_paragraph
    assert reply.text.endswith("manufacturer’s current data.")


def test_greeting_describes_the_assistant(chat):
    assert "Ask me about" in chat.send_message("Hey there!").text


def test_explanation_covers_the_chosen_and_the_correct_choice(chat, catalog):
    question = next(iter(catalog.questions.values()))
    chosen_index = (question.correct_index + 1) % 3

    reply = chat.send_message("Why?", questionId=question.id, chosenIndex=chosen_index)

    assert question.choice_explanations[chosen_index] in reply.text
    assert f"{question.explanation} [1]" in reply.text
    assert [source["section"] for source in reply.sources] == [question.reference.section]


def test_why_was_i_wrong_explains_the_latest_miss(chat, catalog):
    session = start_session(chat.user)
    answer_session(chat.user, catalog, session, is_correct=False)
    question = catalog.questions[session["questionIds"][-1]]

    reply = chat.send_message("why was I wrong?")

    assert question.choice_explanations[(question.correct_index + 1) % 3] in reply.text


def test_suggestions_start_with_the_weakest_subject(premium_user, catalog):
    session = start_session(premium_user, "drill", subtopic="AM.III.M")
    answer_session(premium_user, catalog, session, is_correct=False)

    suggestions = premium_user.get("/assistant/suggestions").json["items"]

    assert len(suggestions) == 3
    assert suggestions[0]["subtopic"] == "AM.III.M"


def test_suggested_question_is_answered_with_a_source(chat):
    suggestion = chat.user.get("/assistant/suggestions").json["items"][0]

    assert chat.send_message(suggestion["text"]).sources != []
