from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import get_error
from tests.support.database import count_all_rows, count_rows, dump_database
from tests.support.factories import create_client, post_login, post_thought_log, put_check_in
from tests.support.mail import run_task

# Every other table must hold a row of `active_client`, and lose it with the account.
TABLES_WITHOUT_CLIENT_DATA = {"alembic_version", "consent_documents", "account_deletions"}


@pytest.fixture
def active_client(client, mailbox):
    put_check_in(client)
    post_thought_log(client)
    client.delete(f"/thoughtlogs/{post_thought_log(client).json['id']}")
    client.post("/account/email/code")
    mailbox.read_messages()
    return client


def test_deletion_removes_the_clients_rows_from_every_table(active_client, database):
    counts_before = count_all_rows(database)

    response = active_client.delete("/account")

    counts_after = count_all_rows(database)
    tables = counts_before.keys() - TABLES_WITHOUT_CLIENT_DATA
    assert response.status_code == 204
    assert {table for table in tables if counts_after[table] < counts_before[table]} == tables


def test_dump_holds_neither_id_nor_email_after_deletion(active_client, environment):
    assert active_client.id in dump_database(environment)

    active_client.delete("/account")

    dump = dump_database(environment)
    assert active_client.id not in dump
    assert active_client.email not in dump


def test_deletion_spares_other_clients(client, psychologist):
    other_client = create_client(psychologist)
    put_check_in(other_client)

    client.delete("/account")

    assert len(other_client.get("/checkins").json["items"]) == 1
    assert [row["clientId"] for row in psychologist.get("/clients").json["items"]] == [
        other_client.id
    ]


def test_old_credentials_fail_after_deletion(anonymous, client):
    client.delete("/account")

    assert get_error(post_login(anonymous, client.email)) == (401, "invalid_credentials")


def test_failure_in_mid_deletion_leaves_every_row(active_client, database):
    row_counts = count_all_rows(database)
    # The deletion record is written last, after the cascade has run.
    database.execute("ALTER TABLE account_deletions ADD CONSTRAINT always_fails CHECK (false)")
    try:
        response = active_client.delete("/account")
    finally:
        database.execute("ALTER TABLE account_deletions DROP CONSTRAINT always_fails")

    assert response.status_code == 500
    assert count_all_rows(database) == row_counts


def test_token_of_a_deleted_account_learns_of_the_deletion(client):
    client.delete("/account")

    assert get_error(client.delete("/account")) == (401, "account_deleted")


def test_account_missing_without_a_record_is_only_an_expired_session(client, database):
    database.execute("DELETE FROM users WHERE id = %s", [client.id])

    assert get_error(client.get("/account")) == (401, "session_expired")


@pytest.mark.parametrize(("day_count", "record_count"), [(29, 1), (31, 0)])
def test_deletion_record_lasts_as_long_as_a_session(
    app, client, database, time_machine, day_count, record_count
):
    client.delete("/account")
    time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count))

    run_task(app, "entretempo.accounts.tasks.purge_expired_records")

    assert count_rows(database, "account_deletions") == record_count


def test_job_purges_only_expired_sessions_and_codes(app, active_client, database, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=8))

    run_task(app, "entretempo.accounts.tasks.purge_expired_records")

    assert count_rows(database, "one_time_codes") == 0
    assert database.execute("SELECT user_id::text FROM sessions").fetchall() == [
        (active_client.id,)
    ]
