from celery import shared_task

from longeron.core.clock import get_current_time
from longeron.modules.assistant.failures import fail_all_stale_replies


@shared_task
def end_stale_replies() -> None:
    fail_all_stale_replies(get_current_time())
