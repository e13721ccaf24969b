import json
from datetime import date, datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID

import pytest

from longeron.core.areas import Area
from longeron.modules.experience_log import service
from longeron.modules.experience_log.estimate import ExperienceEstimate, estimate_experience
from longeron.modules.experience_log.signals import log_changed
from longeron.modules.experience_log.totals import LogCategory, LogTotals
from longeron.modules.users.service import find_user
from tests.support.experience_log import add_entry, edit_entry

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/experience.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_estimate_matches_the_shared_vectors(vector):
    estimate = estimate_experience(
        {category: Decimal(str(hours)) for category, hours in vector["hoursByCategory"].items()},
        [Area(rating) for rating in vector["soughtRatings"]],
        vector["requiredMonths"],
        vector["priorMonths"],
    )

    expected = vector["expected"]
    assert estimate == ExperienceEstimate(
        expected["earnedMonths"], expected["missingCategories"], expected["isMet"]
    )


def test_totals_summarize_the_log(app, user):
    add_entry(user, date="2025-02-28", hours=8, supervisor="Dana")
    add_entry(user, date="2025-03-01", hours=2)
    add_entry(user, date="2025-03-20", hours=1, category="powerplant")

    with app.app_context():
        totals = service.load_log_totals(find_user(UUID(user.id)))

    assert totals == LogTotals(
        hours_by_category={"general": 0, "airframe": 10, "powerplant": 1},
        entry_count=3,
        last_entry_date=date(2025, 3, 20),
        entry_count_without_supervisor=2,
        hours_without_supervisor=3,
    )


def test_hours_created_since_exclude_earlier_entries_and_other_categories(app, user):
    add_entry(user, hours=8)
    since = datetime.fromisoformat(add_entry(user, hours=2)["createdAt"])
    add_entry(user, hours=1, category="general")

    with app.app_context():
        hours = service.sum_hours_created_since(
            find_user(UUID(user.id)), since, LogCategory.AIRFRAME
        )

    assert hours == 2


def test_signal_is_sent_for_each_change_but_not_for_a_retry(user):
    senders = []

    with log_changed.connected_to(lambda sender, now: senders.append(sender)):
        entry = add_entry(user)
        user.post("/log", json=entry)
        edit_entry(user, entry, hours=1)
        user.delete(f"/log/{entry['id']}")

    assert len(senders) == 3
