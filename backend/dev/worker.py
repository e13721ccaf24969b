"""Development entry point of the Celery worker and beat."""

from dev.app import create_app
from longeron.core.task_queue import create_celery_app
from longeron.registry import TASK_SCHEDULES

celery_app = create_celery_app(create_app(), TASK_SCHEDULES)
