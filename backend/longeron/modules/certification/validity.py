"""Which written passes count today, and until when (14 CFR 65.71; AC 65-30B, 10.3 and 12.1)."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from longeron.core.areas import Area
from longeron.modules.certification.records import compute_window_end
from longeron.modules.certification.requirements import RATINGS


@dataclass(frozen=True)
class Window:
    ends_on: date
    # The written test that expires first. None when an oral or practical test preceded it.
    area: Area | None


@dataclass(frozen=True)
class PassDates:
    written: Mapping[Area, date]
    oral: date | None
    practical: date | None


@dataclass(frozen=True)
class Validity:
    passed_areas: frozenset[Area]
    earned_ratings: frozenset[Area]
    window: Window | None


def compute_validity(pass_dates: PassDates, held_rating: Area | None, today: date) -> Validity:
    earned_ratings = frozenset(
        rating
        for rating in RATINGS
        if rating is not held_rating and _is_rating_earned(rating, pass_dates, held_rating)
    )
    ratings = earned_ratings | {held_rating} if held_rating else earned_ratings
    permanent_areas = ratings | {Area.GENERAL} if ratings else ratings

    windows = [
        Window(compute_window_end(passed_on), area)
        for area, passed_on in sorted(pass_dates.written.items(), key=lambda item: item[1])
        if area not in permanent_areas
    ]
    if not earned_ratings:
        skill_test_dates = filter(None, (pass_dates.oral, pass_dates.practical))
        windows += [Window(compute_window_end(passed_on), None) for passed_on in skill_test_dates]
    open_windows = [window for window in windows if window.ends_on >= today]

    return Validity(
        passed_areas=permanent_areas | {window.area for window in open_windows if window.area},
        earned_ratings=earned_ratings,
        window=min(open_windows, key=lambda window: window.ends_on, default=None),
    )


def _is_rating_earned(rating: Area, pass_dates: PassDates, held_rating: Area | None) -> bool:
    """Return whether every test of `rating` was passed within one window."""
    areas = (rating,) if held_rating else (Area.GENERAL, rating)
    required_dates = [pass_dates.oral, pass_dates.practical, *map(pass_dates.written.get, areas)]
    dates = [passed_on for passed_on in required_dates if passed_on]
    return len(dates) == len(required_dates) and max(dates) <= compute_window_end(min(dates))
