import logging
from datetime import timedelta

from celery import shared_task

from longeron.core.clock import get_current_time
from longeron.core.database import commit_transaction, roll_back_transaction
from longeron.core.errors import ApiError
from longeron.modules.billing import repository, service
from longeron.modules.billing.receipts import Store
from longeron.modules.users import service as users

logger = logging.getLogger(__name__)

# A subscription that lapsed this recently may have renewed while the app was closed.
RENEWAL_WINDOW = timedelta(days=3)


@shared_task
def refresh_google_subscriptions() -> None:
    """Verify stored purchase tokens again: Google Play does not report a refund to the phone."""
    subscriptions = repository.list_subscriptions_expiring_after(
        Store.GOOGLE, get_current_time() - RENEWAL_WINDOW
    )
    user_ids_by_token = {subscription.id: subscription.user_id for subscription in subscriptions}
    for purchase_token, user_id in user_ids_by_token.items():
        try:
            if user := users.find_user(user_id):
                service.apply_receipt(user, Store.GOOGLE, purchase_token, get_current_time())
            commit_transaction()
        except ApiError as error:
            roll_back_transaction()
            logger.warning("subscription refresh failed for user %s: %s", user_id, error)
