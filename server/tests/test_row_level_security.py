"""The database's own rules, in plain SQL as the API's role."""

import psycopg
import pytest
import sqlalchemy as sa
from psycopg.errors import InsufficientPrivilege

from entretempo.database import API_ROLE, db, set_current_user
from tests.support.database import count_rows
from tests.support.factories import (
    create_client,
    create_psychologist,
    post_thought_log,
    publish_consent,
    put_check_in,
)

PROTECTED_TABLES = ["check_ins", "thought_logs", "consents", "care_links"]
ENTRY_COLUMNS = "id, client_id, day, utc_offset_minutes, created_at, updated_at, received_at"
ENTRY_VALUES = "gen_random_uuid(), %s, '2020-01-01', 0, now(), now(), now()"
INSERTS = {
    "check_ins": f"""
        INSERT INTO check_ins ({ENTRY_COLUMNS}, emotion, intensity)
        VALUES ({ENTRY_VALUES}, 'joy', 1)
    """,
    "thought_logs": f"""
        INSERT INTO thought_logs (
            {ENTRY_COLUMNS}, occurred_at, situation, automatic_thought, emotions,
            body_reactions, behaviour, restructured, flagged_for_session
        ) VALUES ({ENTRY_VALUES}, now(), '', '', '[{{}}]', '', '', false, false)
    """,
}
each_entry_table = pytest.mark.parametrize("table", INSERTS)
each_protected_table = pytest.mark.parametrize("table", PROTECTED_TABLES)


@pytest.fixture(autouse=True)
def entries(client):
    put_check_in(client)
    post_thought_log(client)


@pytest.fixture
def connect_as(environment):
    with psycopg.connect(environment["DATABASE_URL"], options=f"-c role={API_ROLE}") as connection:

        def set_user(user):
            if user:
                connection.execute("SELECT set_config('app.user_id', %s, true)", [user.id])
            return connection

        yield set_user


@each_protected_table
def test_no_rows_are_visible_without_a_user(connect_as, table):
    assert count_rows(connect_as(None), table) == 0


@each_protected_table
def test_client_and_linked_psychologist_see_the_rows(connect_as, client, psychologist, table):
    assert count_rows(connect_as(client), table) == 1
    assert count_rows(connect_as(psychologist), table) == 1


@each_protected_table
def test_other_users_see_none_of_the_rows(app, connect_as, client, psychologist, table):
    for user in (create_client(psychologist), create_psychologist(app)):
        assert count_rows(connect_as(user), f"{table} WHERE client_id = '{client.id}'") == 0


@pytest.mark.parametrize("table", ["check_ins", "thought_logs", "consents"])
def test_ended_link_hides_the_rows(connect_as, client, psychologist, table):
    client.post(f"/links/{client.link_id}/end")

    assert count_rows(connect_as(psychologist), table) == 0


@each_entry_table
def test_consented_client_inserts_their_own_entry(connect_as, client, table):
    assert connect_as(client).execute(INSERTS[table], [client.id]).rowcount == 1


@each_entry_table
def test_insert_without_consent_is_refused(connect_as, unconsented_client, table):
    with pytest.raises(InsufficientPrivilege):
        connect_as(unconsented_client).execute(INSERTS[table], [unconsented_client.id])


@each_entry_table
def test_update_under_a_superseded_consent_is_refused(app, connect_as, client, table):
    publish_consent(app, "2")

    with pytest.raises(InsufficientPrivilege):
        connect_as(client).execute(f"UPDATE {table} SET updated_at = now()")


@each_entry_table
def test_insert_for_another_client_is_refused(connect_as, client, psychologist, table):
    with pytest.raises(InsufficientPrivilege):
        connect_as(create_client(psychologist)).execute(INSERTS[table], [client.id])


@each_entry_table
def test_psychologists_insert_is_refused(connect_as, client, psychologist, table):
    with pytest.raises(InsufficientPrivilege):
        connect_as(psychologist).execute(INSERTS[table], [client.id])


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE check_ins SET intensity = 1",
        "UPDATE thought_logs SET flagged_for_session = true",
        "DELETE FROM thought_logs",
        "DELETE FROM users",
        "UPDATE users SET password_hash = '' WHERE role = 'client'",
    ],
)
def test_psychologist_changes_no_row_of_a_client(connect_as, psychologist, statement):
    assert connect_as(psychologist).execute(statement).rowcount == 0


def test_ended_link_cannot_be_reactivated(connect_as, client, psychologist):
    client.post(f"/links/{client.link_id}/end")

    assert connect_as(psychologist).execute("UPDATE care_links SET status = 'active'").rowcount == 0


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE care_links SET client_id = %(other)s",
        "INSERT INTO care_links (id, client_id, psychologist_id, status, created_at)"
        " VALUES (gen_random_uuid(), %(other)s, %(own)s, 'ended', now())",
        "INSERT INTO consents VALUES (gen_random_uuid(), %(other)s, '1', 'en', now())",
        "INSERT INTO consents VALUES (gen_random_uuid(), %(own)s, '1', 'en', now())",
        "UPDATE users SET role = 'client' WHERE id = %(own)s",
        "INSERT INTO users"
        " (id, role, email, email_confirmed, password_hash, display_name, created_at)"
        " VALUES (gen_random_uuid(), 'psychologist', 'a@example.com', true, '', '', now())",
    ],
)
def test_access_cannot_be_self_granted(connect_as, psychologist, unconsented_client, statement):
    with pytest.raises(InsufficientPrivilege):
        connect_as(psychologist).execute(
            statement, {"own": psychologist.id, "other": unconsented_client.id}
        )


def test_apps_connection_sees_nothing_once_its_transaction_ends(app, client):
    count_check_ins = sa.text("SELECT count(*) FROM check_ins")
    with app.app_context():
        set_current_user(client.id)
        assert db.session.scalar(count_check_ins) == 1

        db.session.commit()

        assert db.session.scalar(count_check_ins) == 0
