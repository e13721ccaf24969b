import json

import pytest

from longeron.modules.insights.summaries.language_model import request_summary
from tests.support.insights import NEWS_TEXT

SENTENCES = ["The hinge can crack.", "Inspect it within 50 hours.", "It takes effect on March 3."]


def build_reply(sentences):
    return json.dumps({"headline": "Inspect the hinge", "sentences": sentences})


def test_valid_reply_becomes_the_insight(language_model_stub, insert_news, run_job, list_insights):
    language_model_stub.reply = build_reply(SENTENCES)
    insert_news()

    run_job()

    [insight] = list_insights()
    assert (insight["headline"], insight["summary"]) == ("Inspect the hinge", " ".join(SENTENCES))


@pytest.mark.parametrize(
    "sentences",
    [
        SENTENCES[:2],
        SENTENCES * 2,
        [*SENTENCES, "Inspect the hinge within 500 hours."],
        [*SENTENCES, "Inspect the hinge within ten hours."],
        [*SENTENCES, "The notice takes effect on April 3."],
        [*SENTENCES, "Owners inspect the sample hinge notice at https://example.org."],
        [*SENTENCES, "Analysts predict bankruptcy soon."],
        [*SENTENCES, "Inspect the\0 hinge."],
    ],
)
def test_invalid_reply_is_rejected(language_model_stub, dependencies, sentences):
    language_model_stub.reply = build_reply(sentences)

    assert request_summary(dependencies.language_model, "Sample notice", NEWS_TEXT) is None


def test_rejected_reply_falls_back_to_extraction(
    language_model_stub, insert_news, run_job, list_insights
):
    language_model_stub.reply = "not JSON"
    insert_news()

    run_job()

    assert list_insights()[0]["summary"] == NEWS_TEXT


def test_failed_model_is_not_called_again_in_the_run(language_model_stub, run_job, list_insights):
    language_model_stub.failure = "error"

    run_job()

    assert len(language_model_stub.requests) == 1
    assert len(list_insights()) >= 12


def test_row_deleted_during_the_request_gets_no_insight(
    language_model_stub, insert_news, run_job, list_insights, execute_sql
):
    def delete_row_and_reply(_request):
        execute_sql("DELETE FROM sources WHERE id = 'sample'")
        return build_reply(SENTENCES)

    language_model_stub.reply = delete_row_and_reply
    insert_news()

    run_job()

    assert list_insights() == []
