from datetime import datetime
from uuid import uuid4

import pytest

from longeron.modules.exports.service import MAX_REFUNDS_PER_MONTH
from tests.support.concurrency import run_concurrently
from tests.support.experience_log import add_entry, request_export


def get_used_count(user):
    return user.get("/usage").json["exports"]["usedCount"]


def create_export(user):
    export_id = str(uuid4())
    assert request_export(user, id=export_id).status_code == 200
    return export_id


def test_third_free_export_returns_402_with_the_first_of_next_month(set_time, create_user):
    set_time("2027-01-09T12:00:00-06:00")
    user = create_user()
    add_entry(user)
    create_export(user)
    create_export(user)

    response = request_export(user)

    assert response.status_code == 402
    reset_at = datetime.fromisoformat(response.json["resetAt"])
    assert reset_at == datetime.fromisoformat("2027-02-01T00:00:00-06:00")


def test_concurrent_exports_cannot_exceed_the_limit(user):
    add_entry(user)

    responses = run_concurrently(lambda: request_export(user), 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 402, 402]


@pytest.mark.parametrize(
    ("end_date", "expected_code"),
    [("2025-05-01", "nothing_to_export"), ("2025-01-01", "export_range_reversed")],
)
def test_refused_range_is_not_counted(user, end_date, expected_code):
    add_entry(user, date="2025-03-04")

    response = request_export(user, startDate="2025-04-01", endDate=end_date)

    assert (response.json["code"], get_used_count(user)) == (expected_code, 0)


def test_failed_export_is_refunded_once(user):
    add_entry(user)
    create_export(user)
    failed_export_id = create_export(user)

    run_concurrently(lambda: user.post(f"/export/{failed_export_id}/refund"), 2)

    assert get_used_count(user) == 1


def test_refund_of_an_unknown_export_has_no_effect(user):
    add_entry(user)
    create_export(user)

    response = user.post(f"/export/{uuid4()}/refund")

    assert (response.status_code, get_used_count(user)) == (204, 1)


def test_refunds_stop_at_the_monthly_limit(user):
    add_entry(user)

    for _ in range(MAX_REFUNDS_PER_MONTH + 1):
        user.post(f"/export/{create_export(user)}/refund")

    assert get_used_count(user) == 1


def test_export_id_cannot_be_reused(user):
    add_entry(user)

    assert request_export(user, id=create_export(user)).status_code == 409
