"""Temporary databases, and ways to look at what they hold."""

import os
import re
import secrets
import subprocess
import threading
from contextlib import contextmanager

import psycopg
import sqlalchemy as sa


def replace_database_name(url, name):
    """SQLAlchemy would render a password's `%20` as a space, which libpq refuses."""
    return re.sub(r"(://[^/?]*)[^?]*", rf"\1/{name}", url, count=1)


@contextmanager
def create_database():
    """Yield the URL of a new database on the server of DATABASE_URL, or on the local one."""
    server_url = os.environ.get("DATABASE_URL", "postgresql:///postgres")
    name = f"entretempo_test_{secrets.token_hex(6)}"
    maintenance_url = replace_database_name(server_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        try:
            yield replace_database_name(server_url, name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def count_rows(connection, table):
    return connection.execute(f"SELECT count(*) FROM {table}").fetchone()[0]


def list_tables(connection):
    rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return [name for (name,) in rows]


def count_all_rows(connection):
    return {table: count_rows(connection, table) for table in list_tables(connection)}


def dump_database(environment):
    command = ["pg_dump", "--data-only", environment["DATABASE_URL"]]
    return subprocess.run(command, check=True, capture_output=True, text=True).stdout


def record_statements(call):
    """Return the SQL that `call` runs on this thread."""
    statements = []
    thread = threading.current_thread()

    def record_statement(connection, cursor, statement, *arguments):
        if threading.current_thread() is thread:
            statements.append(statement)

    sa.event.listen(sa.Engine, "before_cursor_execute", record_statement)
    try:
        call()
    finally:
        sa.event.remove(sa.Engine, "before_cursor_execute", record_statement)
    return statements
