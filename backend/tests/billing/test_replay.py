from itertools import permutations

import pytest

from tests.support.app_store import get_time_in_days
from tests.support.billing import get_plan, get_plan_expiry, send_transaction
from tests.support.concurrency import run_concurrently


def build_period(start_day, end_day):
    starts_at = get_time_in_days(start_day)
    return {
        "purchaseDate": starts_at,
        "signedDate": starts_at,
        "expiresDate": get_time_in_days(end_day),
    }


def build_refund(period):
    return {**period, "revocationDate": get_time_in_days(-1), "signedDate": get_time_in_days(-1)}


@pytest.mark.parametrize("periods", list(permutations([(-65, -35), (-35, -5), (-5, 25)])))
def test_latest_period_sets_the_expiry_in_any_order(user, app_store, periods):
    transactions = [build_period(*period) for period in periods]

    for transaction in transactions:
        send_transaction(user, app_store, **transaction)

    assert get_plan_expiry(user) == max(item["expiresDate"] for item in transactions)


def test_repeated_receipt_does_not_extend_the_plan(user, app_store, set_time):
    period = build_period(0, 30)
    send_transaction(user, app_store, **period)
    set_time(get_time_in_days(31).isoformat())

    assert send_transaction(user, app_store, **period).json["plan"] == "free"


def test_refund_ends_the_plan(user, app_store):
    period = build_period(-5, 25)
    send_transaction(user, app_store, **period)

    assert send_transaction(user, app_store, **build_refund(period)).json["plan"] == "free"


def test_receipt_from_before_a_refund_does_not_restore_the_plan(user, app_store):
    period = build_period(-5, 25)
    send_transaction(user, app_store, **build_refund(period))

    assert send_transaction(user, app_store, **period).json["plan"] == "free"


def test_refund_of_an_earlier_period_keeps_the_current_one(user, app_store):
    send_transaction(user, app_store, **build_period(-5, 25))

    response = send_transaction(user, app_store, **build_refund(build_period(-35, -5)))

    assert response.json["plan"] == "premium"


def test_shorter_second_subscription_does_not_shorten_the_plan(user, app_store):
    annual_period = build_period(-5, 360)
    send_transaction(user, app_store, productId="premium_annual", **annual_period)

    send_transaction(user, app_store, originalTransactionId="2", **build_period(0, 30))

    assert get_plan_expiry(user) == annual_period["expiresDate"]


@pytest.mark.parametrize("plan_expires_at", [None, "2099-01-01"])
def test_expired_receipt_keeps_a_plan_set_by_an_operator(
    premium_user, app_store, execute_sql, plan_expires_at
):
    execute_sql("UPDATE users SET plan_expires_at = :expiry", expiry=plan_expires_at)

    send_transaction(premium_user, app_store, **build_period(-35, -5))

    assert get_plan(premium_user) == "premium"


def test_concurrent_receipts_leave_the_latest_expiry(user, app_store):
    periods = [build_period(-day, 30 - day) for day in range(6)]
    expected_expiry = periods[0]["expiresDate"]

    run_concurrently(lambda: send_transaction(user, app_store, **periods.pop(0)), len(periods))

    assert get_plan_expiry(user) == expected_expiry
