from datetime import datetime

from longeron.modules.quotas.periods import get_day_period, get_month_period, get_week_period


def test_new_years_day_belongs_to_last_iso_week_of_previous_year():
    instant = datetime.fromisoformat("2027-01-01T12:00:00-06:00")

    assert get_week_period(instant, "America/Chicago").key == "2026-W53"


def test_week_ends_at_local_midnight_after_daylight_saving_ends():
    instant = datetime.fromisoformat("2027-11-03T12:00:00-05:00")

    period = get_week_period(instant, "America/Chicago")

    assert period.ends_at.isoformat() == "2027-11-08T00:00:00-06:00"


def test_day_uses_local_date():
    instant = datetime.fromisoformat("2027-01-09T06:00:00Z")

    assert get_day_period(instant, "America/Los_Angeles").key == "2027-01-08"


def test_december_ends_on_first_of_january():
    instant = datetime.fromisoformat("2026-12-31T12:00:00Z")

    assert get_month_period(instant, "UTC").ends_at.isoformat() == "2027-01-01T00:00:00+00:00"
