import pytest

from longeron.modules.assistant.replies.choices import parse_choice

CHOICES = ["A relief valve", "The check valve", "25 psi"]


@pytest.fixture
def request_question(chat, catalog):
    def send_request(text="Drill me"):
        reply_text = chat.send_message(text).text
        return next(item for item in catalog.questions.values() if item.stem in reply_text)

    return send_request


@pytest.mark.parametrize(
    ("text", "expected_index"),
    [
        ("b", 1),
        ("(C)", 2),
        ("I think it's A.", 0),
        ("the second one", 1),
        ("b) the check valve", 1),
        ("a check valve", 1),
        ("releif", 0),
        ("25", 2),
        ("26 psi", None),
        ("valve", None),
        ("a or b", None),
        ("what is a check valve?", None),
    ],
)
def test_choice_is_parsed_as_typed(text, expected_index):
    assert parse_choice(text, CHOICES) == expected_index


def test_correct_letter_is_graded_correct(chat, request_question):
    question = request_question()

    assert chat.send_message("abc"[question.correct_index]).text.startswith("**Correct.**")


def test_words_of_a_wrong_choice_get_its_explanation(chat, request_question):
    question = request_question("quiz me on human factors")
    wrong_index = (question.correct_index + 1) % 3

    reply = chat.send_message(question.choices[wrong_index])

    assert reply.text.startswith(f"**Not quite.** {question.choice_explanations[wrong_index]}")


def test_unclear_reply_keeps_the_question_open(chat, request_question):
    question = request_question()

    clarification = chat.send_message("qqq")

    assert clarification.follow_ups == ["A", "B", "C"]
    assert question.explanation in chat.send_message("idk").text


def test_drill_stays_on_the_named_subject_without_repeats(request_question):
    prompts = ["Can you quiz me on hydraulics?", "next", "another one"]

    questions = [request_question(text) for text in prompts]

    assert {question.subtopic for question in questions} == {"AM.II.F"}
    assert len({question.id for question in questions}) == 3


def test_drill_on_this_uses_the_source_of_the_answer(chat, request_question):
    answer = chat.send_message("what does an accumulator do")

    assert request_question("Drill me on this").reference.section == answer.sources[0]["section"]


def test_drill_on_an_unknown_subject_is_refused(chat):
    assert "don’t have drill questions" in chat.send_message("drill me on pizza").text


def test_drill_uses_messages_and_leaves_mastery_unchanged(chat, request_question):
    request_question()
    chat.send_message("a")

    assert chat.count_used_messages() == 2
    assert {item["attempts"] for item in chat.user.get("/progress").json["mastery"]} == {0}
