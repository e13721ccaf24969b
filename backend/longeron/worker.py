"""Release entry point of the Celery worker and beat."""

from longeron import wsgi
from longeron.core.task_queue import create_celery_app
from longeron.registry import TASK_SCHEDULES

celery_app = create_celery_app(wsgi.app, TASK_SCHEDULES)
