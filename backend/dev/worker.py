"""Development entry point of the Celery worker and beat."""

from dev.app import create_app
from dev.database import wait_for_database
from longeron.core.task_queue import create_celery_app
from longeron.registry import TASK_SCHEDULES

flask_app = create_app()
# `npm run dev` starts the worker together with the API, which creates the database.
wait_for_database(flask_app)
celery_app = create_celery_app(flask_app, TASK_SCHEDULES)
