from uuid import uuid4

import pytest

from longeron.modules.insights import service


@pytest.fixture(autouse=True)
def _publish_shipped_news(run_job):
    run_job()


def test_feed_requires_authentication(client):
    assert client.get("/insights").status_code == 401


def test_feed_is_sorted_newest_first(list_insights):
    timestamps = [insight["publishedAt"] for insight in list_insights()]

    assert timestamps == sorted(timestamps, reverse=True)


def test_pages_contain_each_insight_once(user, execute_sql, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 4)
    rows = execute_sql("UPDATE insights SET published_at = '2024-03-05' RETURNING id")

    insight_ids, cursor = [], ""
    while cursor is not None:
        page = user.get("/insights", query_string={"cursor": cursor}).json
        insight_ids += [insight["id"] for insight in page["items"]]
        cursor = page["nextCursor"]

    assert sorted(insight_ids) == sorted(str(row.id) for row in rows)


def test_topic_filters_the_feed(list_insights):
    assert {insight["topic"] for insight in list_insights(topic="directive")} == {"directive"}


@pytest.mark.parametrize("query", [{"cursor": "page-2"}, {"topic": "weather"}])
def test_invalid_query_returns_422(user, query):
    assert user.get("/insights", query_string=query).status_code == 422


def test_insight_is_returned_by_id(user, list_insights):
    expected = list_insights()[0]

    assert user.get(f"/insights/{expected['id']}").json == expected


def test_unknown_id_returns_404(user):
    assert user.get(f"/insights/{uuid4()}").status_code == 404
