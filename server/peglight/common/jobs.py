"""Celery set-up. Pending work is recorded in PostgreSQL, so a lost message only delays it."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def create_celery_app(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.config_from_object(app.config["CELERY"])
    celery_app.set_default()
    return celery_app


def enqueue_job(task: "Task[..., None]", *args: str) -> bool:
    """Enqueue `task` and return whether the broker accepted it. Call this after the commit."""
    try:
        task.apply_async(args, retry=False)
    except OperationalError as error:
        logger.warning("Could not enqueue %s: %s", task.name, error)
        return False
    return True
