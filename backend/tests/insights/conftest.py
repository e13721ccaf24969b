import pytest

from tests.support.insights import NEWS_TEXT


@pytest.fixture
def without_shipped_news(execute_sql):
    execute_sql("DELETE FROM sources WHERE kind = 'news'")


@pytest.fixture
def insert_news(execute_sql, without_shipped_news):
    def insert_row(source_id="sample", **overrides):
        values = {
            "id": source_id,
            "title": "Sample notice",
            "section": "Sample Register",
            "url": "https://www.example.com/notice",
            "text": NEWS_TEXT,
            "published_at": "2024-03-05T12:00:00Z",
        } | overrides
        execute_sql(
            "INSERT INTO sources (id, kind, title, section, url, text, published_at,"
            " last_reviewed_at) VALUES (:id, 'news', :title, :section, :url, :text,"
            " CAST(:published_at AS timestamptz), now())",
            **values,
        )

    return insert_row


@pytest.fixture
def run_job(app):
    def run_command():
        arguments = ["insights", "refresh"]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False).output

    return run_command


@pytest.fixture
def list_insights(user):
    return lambda **query: user.get("/insights", query_string=query).json["items"]
