import pytest

from longeron.modules.experience_log import service
from tests.support.concurrency import run_concurrently
from tests.support.experience_log import add_entry, build_entry, edit_entry, list_entries


def test_added_entry_is_listed(user):
    body = build_entry(aircraft="Cessna 172S", supervisor="José Muñoz", notes="Left\nRight")

    user.post("/log", json=body)

    (entry,) = list_entries(user)
    assert entry.items() >= body.items()


def test_single_line_fields_collapse_whitespace(user):
    entry = add_entry(user, task=" Timed\n both  magnetos ", supervisor="José\u00a0 Muñoz")

    assert (entry["task"], entry["supervisor"]) == ("Timed both magnetos", "José Muñoz")


def test_blank_optional_fields_are_null(user):
    entry = add_entry(user, aircraft="", supervisor="  ", notes="\n")

    assert (entry["aircraft"], entry["supervisor"], entry["notes"]) == (None, None, None)


@pytest.mark.parametrize(
    ("hours", "expected"), [(0.1, 0.1), (24, 24), (4 / 3, 1.33), (1.005, 1.01)]
)
def test_hours_are_stored_with_two_decimals(user, hours, expected):
    assert add_entry(user, hours=hours)["hours"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("hours", 0.09),
        ("hours", 24.01),
        ("task", " "),
        ("task", "x" * 201),
        ("supervisor", "x" * 101),
        ("notes", "x" * 1001),
        ("category", "avionics"),
        ("date", "0025-03-04"),
        ("updatedAt", "0001-01-01T00:00:00+23:00"),
    ],
    ids=lambda value: str(value)[:12],
)
def test_invalid_field_returns_its_error(user, field, value):
    response = user.post("/log", json=build_entry(**{field: value}))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_future_date_is_decided_in_the_users_time_zone(set_time, create_user):
    set_time("2027-01-08T22:00:00-08:00")
    user = create_user(timezone="America/Los_Angeles")

    response = user.post("/log", json=build_entry(date="2027-01-09"))

    assert response.json["code"] == "log_date_in_future"


def test_day_total_over_24_hours_is_refused(user):
    add_entry(user, hours=20)

    response = user.post("/log", json=build_entry(hours=4.01))

    assert response.json["code"] == "log_day_hours_exceeded"


def test_day_total_excludes_the_edited_entrys_previous_hours(user):
    entry = add_entry(user, hours=20)

    assert edit_entry(user, entry, hours=24).json["hours"] == 24


def test_concurrent_entries_cannot_exceed_the_day_total(user):
    run_concurrently(lambda: user.post("/log", json=build_entry(hours=10)), 4)

    assert len(list_entries(user)) == 2


def test_full_log_refuses_a_new_entry(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_ENTRY_COUNT", 1)
    add_entry(user)

    assert user.post("/log", json=build_entry()).json["code"] == "log_full"


def test_entry_is_inaccessible_to_another_user(user, create_user):
    entry = add_entry(create_user())

    assert list_entries(user) == []
    assert edit_entry(user, entry).status_code == 404
    assert user.delete(f"/log/{entry['id']}").status_code == 404
