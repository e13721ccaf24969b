"""The Celery application. Tasks run inside the Flask application context."""

from collections.abc import Mapping
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from longeron.core.settings import Settings


def create_celery_app(app: Flask, task_schedules: Mapping[str, crontab]) -> Celery:
    class ApplicationContextTask(Task):  # type: ignore[type-arg]  # Generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    settings: Settings = app.extensions["settings"]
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
