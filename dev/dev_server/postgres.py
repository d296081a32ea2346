"""Creates and drops the database that a URL names."""

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def get_database_name(database_url: str) -> str:
    database_name = conninfo_to_dict(database_url).get("dbname")
    if not database_name:
        raise psycopg.ProgrammingError("DATABASE_URL names no database")
    return str(database_name)


def create_missing_database(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    database_name = sql.Identifier(get_database_name(database_url))
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))
