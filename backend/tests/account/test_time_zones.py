import pytest


@pytest.mark.parametrize(("month", "expected_offset"), [("01", "-06:00"), ("07", "-05:00")])
def test_time_zone_has_country_and_current_offset(create_user, set_time, month, expected_offset):
    set_time(f"2027-{month}-09T12:00:00Z")

    options = create_user().get("/time-zones").json["items"]

    (chicago,) = [option for option in options if option["name"] == "America/Chicago"]
    assert (chicago["country"], chicago["utcOffset"]) == ("United States", expected_offset)
