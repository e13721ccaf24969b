from celery import shared_task
from celery.signals import worker_ready

from longeron.core.clock import get_current_time
from longeron.core.settings import get_settings
from longeron.dependencies import get_dependencies
from longeron.modules.insights.feeds.service import import_feeds
from longeron.modules.insights.publishing import publish_insights


@shared_task
def summarize_news() -> None:
    publish_insights(get_dependencies().language_model)


@shared_task
def import_news_feeds() -> None:
    import_feeds(get_settings().news_feed_urls, get_current_time())
    summarize_news.delay()


@worker_ready.connect
def enqueue_initial_import(**_: object) -> None:
    """A new deployment gets its Insights without waiting for the first scheduled run."""
    import_news_feeds.delay()
