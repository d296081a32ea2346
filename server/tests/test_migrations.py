"""Migrations run on a copy of the test database, so that a failure affects no other test."""

import subprocess

import psycopg
import pytest
import sqlalchemy as sa
from alembic.script import ScriptDirectory

from entretempo.database import MIGRATIONS_DIRECTORY, OWNER_BIND, Model, db
from tests.support.database import count_all_rows, create_database, list_tables
from tests.support.factories import create_client, post_thought_log, put_check_in

REVISIONS = list(ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions())
SELECT_CONSTRAINTS_AND_INDEXES = """
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND conrelid::regclass::text <> 'alembic_version'
    UNION ALL
    SELECT indexname, indexdef FROM pg_indexes
    WHERE schemaname = 'public' AND tablename <> 'alembic_version'
"""


def run_program(*arguments, **options):
    result = subprocess.run(arguments, capture_output=True, text=True, **options)
    assert result.returncode == 0, result.stderr
    return result.stdout


def create_engine(database_url):
    url = sa.make_url(database_url).set(drivername="postgresql+psycopg")
    return sa.create_engine(url, poolclass=sa.NullPool)


def dump_schema(database_url):
    """Drop psql's meta-commands, which hold a random key."""
    dump = run_program("pg_dump", "--schema-only", database_url)
    return [line for line in dump.splitlines() if not line.startswith("\\")]


@pytest.fixture
def copy_url(environment, database, client, psychologist, mailbox):
    """The URL of a database at the latest revision, with rows in every table."""
    put_check_in(client)
    post_thought_log(client)
    client.delete(f"/thoughtlogs/{post_thought_log(client).json['id']}")
    client.post("/account/email/code")
    mailbox.read_messages()
    create_client(psychologist).delete("/account")
    assert all(count_all_rows(database).values())

    with create_database() as url:
        dump = run_program("pg_dump", environment["DATABASE_URL"])
        run_program("psql", "--no-psqlrc", "--set=ON_ERROR_STOP=1", url, input=dump)
        yield url


@pytest.fixture
def migrate(app, copy_url, run_command, monkeypatch):
    with app.app_context():
        monkeypatch.setitem(db.engines, OWNER_BIND, create_engine(copy_url))

    def migrate_copy(direction, revision):
        result = run_command("db", direction, revision)
        assert result.exit_code == 0, result.exception

    return migrate_copy


@pytest.mark.parametrize("revision", REVISIONS, ids=lambda revision: revision.revision)
def test_down_and_up_over_data_restores_the_schema(environment, copy_url, migrate, revision):
    migrate("downgrade", revision.down_revision or "base")
    migrate("upgrade", "head")

    assert dump_schema(copy_url) == dump_schema(environment["DATABASE_URL"])


def test_downgrade_to_base_leaves_only_the_version_table(copy_url, migrate):
    migrate("downgrade", "base")

    with psycopg.connect(copy_url) as connection:
        functions = "SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace"
        assert list_tables(connection) == ["alembic_version"]
        assert connection.execute(functions).fetchall() == []


def test_constraints_and_indexes_match_the_models(database):
    """`db check` compares neither check constraints nor the condition of a partial index."""
    with create_database() as url, create_engine(url).begin() as connection:
        Model.metadata.create_all(connection)
        expected = connection.exec_driver_sql(SELECT_CONSTRAINTS_AND_INDEXES).all()

    actual = database.execute(SELECT_CONSTRAINTS_AND_INDEXES).fetchall()

    assert sorted(actual) == sorted(map(tuple, expected))
