"""`flask insights refresh`."""

import click
from flask.cli import AppGroup

from longeron.core.clock import get_current_time
from longeron.core.settings import get_settings
from longeron.dependencies import get_dependencies
from longeron.modules.insights.feeds.service import import_feeds
from longeron.modules.insights.publishing import publish_insights
from longeron.modules.insights.summaries.summary import MIN_SENTENCE_COUNT

insight_commands = AppGroup("insights", help="Maintain the Insights feed.")


@insight_commands.command("refresh")
def refresh_insights() -> None:
    """Import the feeds and summarize the news rows now, without the worker."""
    import_feeds(get_settings().news_feed_urls, get_current_time())
    result = publish_insights(get_dependencies().language_model)
    for source_id in result.skipped_source_ids:
        click.echo(f"skipped {source_id}: not a news row of {MIN_SENTENCE_COUNT} or more sentences")
    click.echo(f"insights: {result.saved_count} saved, {result.removed_count} removed")
