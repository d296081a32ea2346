"""Deletion against a transaction that is still open, which each test commits once it blocks."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import psycopg
import pytest

from tests.support.api import get_error
from tests.support.database import count_rows
from tests.support.factories import post_thought_log, put_check_in
from tests.support.mail import run_task
from tests.support.processes import wait_until

INSERT_CONSENT = "INSERT INTO consents VALUES (gen_random_uuid(), %s, '1', 'en', now())"
DELETE_USER = "DELETE FROM users WHERE id = %s"
BLOCKED_BACKENDS = (
    "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def run_blocked(environment, database):
    """Run `call` until it waits for `statement`, commit that, and return the call's result."""

    def run(statement, user, call):
        with (
            ThreadPoolExecutor(1) as executor,
            psycopg.connect(environment["DATABASE_URL"]) as connection,
        ):
            connection.execute(statement, [user.id])
            result = executor.submit(call)
            wait_until(lambda: count_rows(database, BLOCKED_BACKENDS))
        return result.result()

    return run


def test_purge_spares_a_client_whose_consent_is_being_saved(
    app, run_blocked, unconsented_client, database
):
    database.execute("UPDATE users SET created_at = now() - interval '8 days'")
    purge = partial(run_task, app, "entretempo.accounts.tasks.purge_unconsented_clients")

    run_blocked(INSERT_CONSENT, unconsented_client, purge)

    assert unconsented_client.get("/account").json["hasConsented"] is True


def test_decline_spares_a_client_whose_consent_is_being_saved(
    run_blocked, unconsented_client, database
):
    decline = partial(unconsented_client.post, "/consents/decline")

    run_blocked(INSERT_CONSENT, unconsented_client, decline)

    assert count_rows(database, "consents") == 1


@pytest.mark.parametrize(
    ("write", "table"), [(put_check_in, "check_ins"), (post_thought_log, "thought_logs")]
)
def test_write_during_deletion_is_retried_and_leaves_no_row(
    run_blocked, client, database, write, table
):
    response = run_blocked(DELETE_USER, client, partial(write, client))

    assert get_error(response) == (503, "service_unavailable")
    assert count_rows(database, table) == 0
