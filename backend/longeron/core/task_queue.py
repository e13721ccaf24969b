"""The Celery application. Tasks run inside the Flask application context."""

from collections.abc import Mapping
from typing import Any

from celery import Celery, Task, shared_task
from celery.schedules import crontab
from flask import Flask
from sqlalchemy import text

from longeron.core.database import commit_transaction, db
from longeron.core.settings import get_settings


def create_celery_app(app: Flask, task_schedules: Mapping[str, crontab]) -> Celery:
    class ApplicationContextTask(Task):  # type: ignore[type-arg]  # Generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    settings = get_settings(app)
    database_broker_url = f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}"
    celery_app: Celery = Celery(
        app.name,
        task_cls=ApplicationContextTask,
        broker=settings.redis_url or database_broker_url,
    )
    celery_app.conf.task_ignore_result = True
    celery_app.conf.beat_schedule = {
        name: {"task": name, "schedule": schedule} for name, schedule in task_schedules.items()
    }
    celery_app.set_default()
    return celery_app


@shared_task
def delete_delivered_messages() -> None:
    """The database broker only hides a delivered message, so its table grows without a bound."""
    if get_settings().redis_url is None:
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
        commit_transaction()
