"""Marks replies as failed and refunds their quota."""

from datetime import datetime, timedelta

from longeron.core.database import commit_transaction
from longeron.modules.assistant import repository
from longeron.modules.assistant.models import MessageRow, MessageStatus
from longeron.modules.quotas.limits import Quota
from longeron.modules.quotas.service import refund_quota
from longeron.modules.users.models import User

# A running stream saves its text or fails well within this time.
STALE_REPLY_AGE = timedelta(seconds=30)


def fail_reply(reply: MessageRow, partial_text: str) -> None:
    """Only the call that ends the `streaming` status refunds, so a reply is refunded once."""
    has_failed = repository.update_streaming_reply(
        reply, status=MessageStatus.FAILED, text=partial_text
    )
    if has_failed and reply.quota_period_key:
        refund_quota(reply.user_id, Quota.ASSISTANT_MESSAGE, reply.quota_period_key)


def fail_stale_replies(user: User, now: datetime) -> None:
    """Fail the replies that a stopped server process left in the `streaming` status."""
    for reply in repository.list_stale_replies(user.id, now - STALE_REPLY_AGE):
        fail_reply(reply, reply.text)


def fail_all_stale_replies(now: datetime) -> None:
    """Fail every user's stale replies, one per transaction, so that locks are held briefly."""
    for reply in repository.list_stale_replies(None, now - STALE_REPLY_AGE):
        fail_reply(reply, reply.text)
        commit_transaction()
