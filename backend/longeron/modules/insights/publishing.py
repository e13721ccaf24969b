"""Keeps one Insight for each news row that has enough text."""

import logging
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from longeron.core.broadcasts import broadcast_event
from longeron.core.database import commit_transaction
from longeron.core.text import split_sentences
from longeron.modules.content.models import Source, SourceKind
from longeron.modules.insights import repository
from longeron.modules.insights.models import InsightRow
from longeron.modules.insights.source_names import get_site_name
from longeron.modules.insights.summaries.extraction import extract_summary, has_enough_text
from longeron.modules.insights.summaries.language_model import request_summary
from longeron.modules.insights.summaries.summary import Summary
from longeron.modules.insights.topics import classify_topic
from longeron.modules.llm.provider import LanguageModel, LanguageModelError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PublishingResult:
    saved_count: int
    removed_count: int
    skipped_source_ids: Sequence[str]


def publish_insights(model: LanguageModel | None) -> PublishingResult:
    """Commits after each Insight, so that no transaction is open during a request to `model`."""
    usable_sources, skipped_source_ids = [], []
    for source in repository.list_changed_sources():
        if source.kind is SourceKind.NEWS and has_enough_text(source.text):
            usable_sources.append(source)
        else:
            skipped_source_ids.append(source.id)
    removed_count = repository.delete_insights_of_sources(skipped_source_ids)
    commit_transaction()

    saved_count = 0
    for source, summary in _summarize_sources(usable_sources, model):
        if repository.lock_unchanged_source(source):
            _save_insight(source, summary)
            saved_count += 1
        commit_transaction()

    if saved_count or removed_count:
        broadcast_event("insights_changed")
        commit_transaction()
        logger.info("insights saved=%d removed=%d", saved_count, removed_count)
    return PublishingResult(saved_count, removed_count, skipped_source_ids)


def _summarize_sources(
    sources: Sequence[Source], model: LanguageModel | None
) -> Iterator[tuple[Source, Summary]]:
    for source in sources:
        model_summary = None
        if model:
            try:
                model_summary = request_summary(model, source.title, source.text)
            except LanguageModelError as error:
                # Otherwise each remaining row could wait for the same timeout.
                logger.warning("language model disabled for this run: %s", error)
                model = None
        yield source, model_summary or extract_summary(source.title, source.text)


def _save_insight(source: Source, summary: Summary) -> None:
    assert source.published_at, "the news_has_date constraint requires published_at"
    insight = repository.find_insight_of_source(source.id) or InsightRow(source_id=source.id)
    insight.source_revision = source.revision
    insight.source_name = source.section.strip() or get_site_name(source.url)
    insight.source_url = source.url
    insight.topic = classify_topic([source.title, source.section, split_sentences(source.text)[0]])
    insight.headline = summary.headline
    insight.sentences = list(summary.sentences)
    insight.published_at = source.published_at
    repository.save_insight(insight)
