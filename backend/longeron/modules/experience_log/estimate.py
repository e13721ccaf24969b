"""Estimated progress toward the practical experience of 14 CFR 65.77(b).

The app repeats this rule to include unsent entries. test-vectors/experience.json checks both.
"""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from decimal import Decimal

from longeron.core.areas import Area
from longeron.modules.experience_log.totals import LogCategory

# AC 65-30B, paragraph 11.3.
HOURS_PER_MONTH = 160


@dataclass(frozen=True)
class ExperienceEstimate:
    # Whole months, at most the required months.
    earned_months: int
    # The ratings sought that have no logged work. Empty when the prior months suffice.
    missing_categories: list[LogCategory]
    is_met: bool


def estimate_experience(
    hours_by_category: Mapping[LogCategory, Decimal],
    sought_ratings: Collection[Area],
    required_months: int,
    prior_months: int,
) -> ExperienceEstimate:
    """Count the general hours and the hours of `sought_ratings`."""
    categories = [LogCategory[rating.name] for rating in sought_ratings]
    hours = sum(hours_by_category[category] for category in (LogCategory.GENERAL, *categories))
    months = prior_months + int(hours // HOURS_PER_MONTH)
    missing_categories = [
        category
        for category in categories
        if prior_months < required_months and not hours_by_category[category]
    ]
    return ExperienceEstimate(
        earned_months=min(months, required_months),
        missing_categories=missing_categories,
        is_met=months >= required_months and not missing_categories,
    )
