import json

import pytest

from dev.fake_receipt_verifier import FakeReceiptVerifier
from longeron.modules.billing.receipts import Store
from tests.support.app_store import AppStoreSigner, get_time_in_days
from tests.support.billing import get_error, send_receipt, send_transaction


def build_fake_receipt(user):
    return json.dumps(
        {
            "subscriptionId": "fake",
            "planId": "premium_monthly",
            "accountId": user.id,
            "isTrial": False,
            "purchasedAt": get_time_in_days(0).isoformat(),
            "expiresAt": get_time_in_days(30).isoformat(),
            "reportedAt": get_time_in_days(0).isoformat(),
        }
    )


def test_development_verifier_accepts_a_fake_receipt(user, dependencies, monkeypatch):
    monkeypatch.setattr(dependencies, "receipt_verifiers", {Store.APPLE: FakeReceiptVerifier()})

    assert send_receipt(user, "apple", build_fake_receipt(user)).json["plan"] == "premium"


@pytest.mark.parametrize("store", list(Store))
def test_release_verifiers_reject_a_fake_receipt(user, app_store, google_play, store):
    response = send_receipt(user, store, build_fake_receipt(user))

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("store", list(Store))
@pytest.mark.parametrize("receipt", ["a.b.c", "..", "a/b?c", "é\x00"])
def test_malformed_receipt_is_rejected(user, app_store, google_play, store, receipt):
    assert get_error(send_receipt(user, store, receipt)) == (422, "invalid_receipt")


def test_unconfigured_store_is_refused(user, google_play):
    assert get_error(send_transaction(user, AppStoreSigner())) == (409, "store_not_configured")


def test_entitlement_lists_only_configured_stores(user, app_store):
    assert user.get("/billing/entitlement").json["availableStores"] == ["apple"]


def test_plan_change_is_announced_once(user, app_store):
    socket = user.connect_socket()
    receipt = app_store.sign_transaction()

    send_receipt(user, "apple", receipt)
    send_receipt(user, "apple", receipt)

    assert [event["name"] for event in socket.get_received()] == ["plan_changed"]


def test_verification_is_rate_limited(user, app_store):
    responses = [send_receipt(user, "apple", "invalid") for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
