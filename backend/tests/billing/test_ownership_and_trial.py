from tests.support.app_store import get_time_in_days
from tests.support.billing import get_error, get_plan, send_transaction
from tests.support.concurrency import run_concurrently

ALREADY_CLAIMED = (409, "purchase_already_claimed")
FREE_TRIAL = {"offerType": 1, "offerDiscountType": "FREE_TRIAL"}


def build_lapsed_period():
    return {"purchaseDate": get_time_in_days(-17), "expiresDate": get_time_in_days(-10)}


def test_second_account_cannot_use_the_same_purchase(user, create_user, app_store):
    send_transaction(user, app_store)

    assert get_error(send_transaction(create_user(), app_store)) == ALREADY_CLAIMED


def test_unsent_purchase_cannot_be_claimed_by_another_account(user, create_user, app_store):
    response = send_transaction(create_user(), app_store, appAccountToken=user.id)

    assert get_error(response) == ALREADY_CLAIMED


def test_one_of_several_concurrent_claims_succeeds(create_user, app_store):
    users = [create_user() for _ in range(3)]

    responses = run_concurrently(lambda: send_transaction(users.pop(), app_store), len(users))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_purchase_of_a_deleted_account_can_be_restored(user, create_user, app_store, execute_sql):
    send_transaction(user, app_store, appAccountToken=user.id)
    execute_sql("DELETE FROM users WHERE id = :id", id=user.id)

    response = send_transaction(create_user(), app_store, appAccountToken=user.id)

    assert response.json["plan"] == "premium"


def test_lapsed_subscription_moves_to_the_account_that_buys_it_again(user, create_user, app_store):
    send_transaction(user, app_store, appAccountToken=user.id, **build_lapsed_period())
    buyer = create_user()

    send_transaction(buyer, app_store, appAccountToken=buyer.id)

    assert (get_plan(user), get_plan(buyer)) == ("free", "premium")


def test_new_user_is_eligible_for_the_trial(user):
    assert user.get("/billing/entitlement").json["trialEligible"] is True


def test_former_subscriber_is_not_eligible_for_the_trial(user, app_store):
    assert send_transaction(user, app_store, **build_lapsed_period()).json["trialEligible"] is False


def test_trial_receipt_can_be_sent_again(user, app_store):
    send_transaction(user, app_store, **FREE_TRIAL)

    assert send_transaction(user, app_store, **FREE_TRIAL).json["subscription"]["isTrial"] is True


def test_second_trial_is_refused(user, app_store):
    send_transaction(user, app_store, **FREE_TRIAL, **build_lapsed_period())

    response = send_transaction(user, app_store, originalTransactionId="2", **FREE_TRIAL)

    assert get_error(response) == (409, "trial_already_used")


def test_payment_after_a_refused_trial_grants_premium(user, app_store):
    send_transaction(user, app_store, **FREE_TRIAL, **build_lapsed_period())
    send_transaction(user, app_store, originalTransactionId="2", **FREE_TRIAL)

    assert send_transaction(user, app_store, originalTransactionId="2").json["plan"] == "premium"
