import pytest

from longeron.core.broadcasts import start_broadcast_relay
from longeron.core.text import split_sentences
from tests.support.concurrency import wait_until
from tests.support.insights import NEWS_TEXT

LISTENER_QUERY = (
    "SELECT 1 FROM pg_stat_activity"
    " WHERE datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'"
)


def test_shipped_news_gives_at_least_twelve_complete_insights(run_job, list_insights):
    output = run_job()

    insights = list_insights()
    assert "skipped" not in output
    assert len(insights) >= 12
    assert all(3 <= len(split_sentences(insight["summary"])) <= 5 for insight in insights)


def test_second_run_changes_nothing(run_job, list_insights):
    run_job()
    expected_insights = list_insights()

    assert "0 saved, 0 removed" in run_job()
    assert list_insights() == expected_insights


def test_insight_has_the_rows_source_and_date(insert_news, run_job, list_insights):
    insert_news()

    run_job()

    [insight] = list_insights()
    assert (insight["headline"], insight["summary"]) == ("Sample notice", NEWS_TEXT)
    assert insight["publishedAt"] == "2024-03-05T12:00:00Z"
    assert insight["sources"] == [
        {"name": "Sample Register", "url": "https://www.example.com/notice"}
    ]


def test_blank_source_name_falls_back_to_the_host(insert_news, run_job, list_insights):
    insert_news(section="")

    run_job()

    assert list_insights()[0]["sources"][0]["name"] == "example.com"


def test_changed_row_updates_the_same_insight(insert_news, run_job, list_insights, execute_sql):
    insert_news()
    run_job()
    [original] = list_insights()

    execute_sql("UPDATE sources SET title = 'Corrected' WHERE id = 'sample'")
    run_job()

    assert list_insights() == [original | {"headline": "Corrected"}]


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM sources",
        "UPDATE sources SET kind = 'reference'",
        "UPDATE sources SET text = 'The notice was withdrawn. Details will follow.'",
    ],
)
def test_withdrawn_row_loses_its_insight(
    insert_news, run_job, list_insights, execute_sql, statement
):
    insert_news()
    run_job()

    execute_sql(f"{statement} WHERE id = 'sample'")
    run_job()

    assert list_insights() == []


def test_new_insights_are_announced_through_the_database(app, user, run_job, execute_sql, request):
    connection = user.connect_socket()
    request.addfinalizer(start_broadcast_relay(app).set)
    wait_until(lambda: execute_sql(LISTENER_QUERY))

    run_job()

    assert [event["name"] for event in wait_until(connection.get_received)] == ["insights_changed"]
