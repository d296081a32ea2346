"""Celery on Redis. Jobs send mail and tidy up; no rule depends on one having run."""

from typing import Any

from celery import Celery, Task, signals
from celery.schedules import crontab
from flask import Flask, current_app

from entretempo.settings import REDIS_TIMEOUTS, Settings

HOURLY_TASKS = (
    "entretempo.invitations.tasks.expire_invitations",
    "entretempo.accounts.tasks.purge_unconsented_clients",
    "entretempo.accounts.tasks.purge_expired_records",
)


def init_jobs(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:jobs:"},
        broker_connection_max_retries=None,
        imports=["entretempo.accounts.tasks", "entretempo.invitations.tasks"],
        task_ignore_result=True,
        task_acks_late=True,
        worker_enable_remote_control=False,
        beat_schedule={
            name: {"task": name, "schedule": crontab(minute=0)} for name in HOURLY_TASKS
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


@signals.setup_logging.connect
def keep_log_configuration(**kwargs: object) -> None:
    """A receiver of this signal stops Celery from replacing the redacting log handler."""


def enqueue_task(task_name: str, *arguments: str) -> None:
    """Queue a task, or raise kombu's OperationalError at once if Redis does not answer."""
    celery: Celery = current_app.extensions["celery"]
    options = {**celery.conf.broker_transport_options, **REDIS_TIMEOUTS, "max_retries": 0}
    with celery.connection_for_write(transport_options=options) as connection:
        celery.send_task(task_name, arguments, connection=connection, retry=False)
