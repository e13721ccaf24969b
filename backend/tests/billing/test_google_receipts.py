import pytest

from longeron.modules.billing.tasks import refresh_google_subscriptions
from tests.support.app_store import get_time_in_days
from tests.support.billing import get_error, get_plan, get_plan_expiry, send_receipt

TOKEN = "abcdefgh.AO-J1Oy_token"
FREE_TRIAL = {"offerPhase": {"freeTrial": {}}}


def buy_subscription(user, google_play, token=TOKEN, **fields):
    google_play.set_purchase(token, **fields)
    return send_receipt(user, "google", token)


def run_refresh_task(app):
    with app.app_context():
        refresh_google_subscriptions.run()


def test_purchase_token_grants_premium_until_its_expiry(user, google_play):
    expires_at = get_time_in_days(30)

    buy_subscription(user, google_play, line_item={"expiryTime": expires_at.isoformat()})

    assert (get_plan(user), get_plan_expiry(user)) == ("premium", expires_at)


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("CANCELED", "premium"),
        ("IN_GRACE_PERIOD", "premium"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("EXPIRED", "free"),
    ],
)
def test_subscription_state_decides_the_plan(user, google_play, state, expected_plan):
    buy_subscription(user, google_play)

    assert buy_subscription(user, google_play, state=state).json["plan"] == expected_plan


def test_unpaid_purchase_is_pending(user, google_play):
    response = buy_subscription(user, google_play, state="PENDING", startTime=None)

    assert get_error(response) == (409, "purchase_pending")


@pytest.mark.parametrize(
    "fields",
    [
        {"package": "com.example.other"},
        {"line_item": {"productId": "coins_100"}},
        {"testPurchase": {}},
    ],
)
def test_purchase_with_unexpected_field_is_rejected(user, google_play, fields):
    assert get_error(buy_subscription(user, google_play, **fields)) == (422, "invalid_receipt")


def test_purchase_of_another_account_is_refused(user, create_user, google_play):
    identifiers = {"obfuscatedExternalAccountId": create_user().id}

    response = buy_subscription(user, google_play, externalAccountIdentifiers=identifiers)

    assert get_error(response) == (409, "purchase_already_claimed")


def test_replacement_ends_the_linked_subscription(user, google_play):
    buy_subscription(user, google_play)

    buy_subscription(user, google_play, "replacement", linkedPurchaseToken=TOKEN, state="EXPIRED")

    assert get_plan(user) == "free"


def test_trial_continues_under_a_replacement_token(user, google_play):
    buy_subscription(user, google_play, line_item=FREE_TRIAL)

    response = buy_subscription(
        user, google_play, "replacement", linkedPurchaseToken=TOKEN, line_item=FREE_TRIAL
    )

    assert response.json["subscription"]["isTrial"] is True


@pytest.mark.parametrize("failure_response", [("", 500), ("", 403), ("{not json", 200)])
def test_api_failure_leaves_the_plan_unchanged(user, google_play, failure_response):
    buy_subscription(user, google_play)
    google_play.failure_response = failure_response

    assert get_error(send_receipt(user, "google", TOKEN)) == (503, "store_unavailable")
    assert get_plan(user) == "premium"


def test_api_failure_is_logged_without_the_purchase_token(user, google_play, caplog):
    google_play.failure_response = ("", 403)

    buy_subscription(user, google_play)

    (message,) = [record.message for record in caplog.records if record.levelname == "ERROR"]
    assert TOKEN not in message


def test_access_token_is_reused_until_it_expires(user, google_play, set_time):
    buy_subscription(user, google_play)
    send_receipt(user, "google", TOKEN)
    set_time(get_time_in_days(1).isoformat())
    send_receipt(user, "google", TOKEN)

    assert google_play.token_request_count == 2


def test_refresh_task_applies_a_revocation(app, user, google_play):
    buy_subscription(user, google_play)
    google_play.set_purchase(TOKEN, state="EXPIRED")

    run_refresh_task(app)

    assert get_plan(user) == "free"


def test_refresh_task_continues_after_a_rejected_token(app, user, create_user, google_play):
    buy_subscription(create_user(), google_play, "a-rejected-token")
    buy_subscription(user, google_play)
    renewed_expiry = get_time_in_days(60)
    google_play.set_purchase("a-rejected-token", testPurchase={})
    google_play.set_purchase(TOKEN, line_item={"expiryTime": renewed_expiry.isoformat()})

    run_refresh_task(app)

    assert get_plan_expiry(user) == renewed_expiry
