"""Jobs, run by a real Celery worker on its own database connection."""

import pytest

from entretempo.jobs import HOURLY_TASKS, enqueue_task
from tests.support.api import get_error
from tests.support.factories import create_client, publish_consent
from tests.support.mail import extract_code
from tests.support.processes import run_module, wait_until


@pytest.fixture(scope="module")
def worker_log(app, environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    arguments = ["celery", "--app=entretempo.worker", "worker", "--pool=solo", "--loglevel=DEBUG"]
    with run_module(arguments, environment, log_path):
        yield log_path


def test_purge_deletes_only_clients_who_never_consented_in_a_week(
    app, worker_log, psychologist, database
):
    older_version, current_version, overdue = (
        create_client(psychologist, consent=False) for _ in range(3)
    )
    older_version.post("/consents", {"version": "1"})
    publish_consent(app, "2")
    current_version.post("/consents", {"version": "2"})
    database.execute("UPDATE users SET created_at = now() - interval '7 days 1 minute'")
    recent = create_client(psychologist, consent=False)
    database.execute(
        "UPDATE users SET created_at = now() - interval '6 days' WHERE id = %s", [recent.id]
    )

    with app.app_context():
        enqueue_task("entretempo.accounts.tasks.purge_unconsented_clients")
    wait_until(lambda: get_error(overdue.get("/account")) == (401, "account_deleted"))

    remaining_ids = {user_id for (user_id,) in database.execute("SELECT id::text FROM users")}
    assert remaining_ids == {psychologist.id, older_version.id, current_version.id, recent.id}


def test_worker_retries_mail_and_logs_neither_address_nor_code(worker_log, client, smtp_server):
    smtp_server.handler.refusal_count = 1

    client.post("/account/email/code")
    [message] = wait_until(lambda: smtp_server.handler.messages)

    code = extract_code(message)
    assert client.post("/account/email/confirm", {"verificationCode": code}).status_code == 200
    assert client.email not in worker_log.read_text()
    assert code not in worker_log.read_text()


def test_failed_job_is_logged_without_its_arguments(app, worker_log):
    with app.app_context():
        enqueue_task("entretempo.accounts.tasks.send_code", "id", "unmistakable words", "en")

    wait_until(lambda: "builtins.ValueError" in worker_log.read_text())

    assert "unmistakable words" not in worker_log.read_text()


def test_every_scheduled_task_exists(app):
    celery = app.extensions["celery"]

    celery.loader.import_default_modules()

    assert set(HOURLY_TASKS) <= celery.tasks.keys()
