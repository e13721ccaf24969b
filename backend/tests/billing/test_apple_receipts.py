import pytest

from tests.support.app_store import AppStoreSigner, get_time_in_days
from tests.support.billing import get_error, get_plan, get_plan_expiry, send_transaction

INVALID_RECEIPT = (422, "invalid_receipt")


def test_signed_transaction_grants_premium_until_its_expiry(user, app_store):
    expires_at = get_time_in_days(30)

    response = send_transaction(user, app_store, expiresDate=expires_at)

    assert response.json["plan"] == "premium"
    assert get_plan_expiry(user) == expires_at


@pytest.mark.parametrize("date_field", ["expiresDate", "revocationDate"])
def test_expired_or_revoked_transaction_grants_nothing(user, app_store, date_field):
    response = send_transaction(user, app_store, **{date_field: get_time_in_days(-1)})

    assert (response.json["plan"], response.json["subscription"]) == ("free", None)


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "coins_100"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"expiresDate": None},
        {"signedDate": "0001-01-01T00:00:00+14:00"},
    ],
)
def test_transaction_with_unexpected_field_is_rejected(user, app_store, fields):
    assert get_error(send_transaction(user, app_store, **fields)) == INVALID_RECEIPT
    assert get_plan(user) == "free"


def test_sandbox_transaction_is_accepted_when_enabled(user, app_store, configure_stores):
    configure_stores(accept_sandbox_purchases=True)

    assert send_transaction(user, app_store, environment="Sandbox").json["plan"] == "premium"


def test_chain_of_another_root_is_rejected(user, app_store):
    assert get_error(send_transaction(user, AppStoreSigner())) == INVALID_RECEIPT


def test_signature_by_another_key_is_rejected(user, app_store):
    app_store.signing_key = AppStoreSigner().signing_key

    assert get_error(send_transaction(user, app_store)) == INVALID_RECEIPT


@pytest.mark.parametrize("chain", [[], [b"not a certificate"] * 3])
def test_malformed_chain_is_rejected(user, app_store, chain):
    app_store.chain = chain

    assert get_error(send_transaction(user, app_store)) == INVALID_RECEIPT


@pytest.mark.parametrize("oid_option", ["leaf_oid", "intermediate_oid"])
def test_certificate_for_another_purpose_is_rejected(user, create_trusted_signer, oid_option):
    signer = create_trusted_signer(**{oid_option: None})

    assert get_error(send_transaction(user, signer)) == INVALID_RECEIPT


@pytest.mark.parametrize(("signed_in_days", "expected_status"), [(-3, 200), (-1, 422)])
def test_certificate_must_be_valid_at_the_signing_time(
    user, create_trusted_signer, signed_in_days, expected_status
):
    signer = create_trusted_signer(leaf_expires_in_days=-2)

    response = send_transaction(user, signer, signedDate=get_time_in_days(signed_in_days))

    assert response.status_code == expected_status
