"""Makes the database at DATABASE_URL ready to serve. With `--demo`, prints the demo logins."""

import click
import flask_migrate
import psycopg

from dev_server.demo.seed import format_logins, seed_empty_database
from dev_server.postgres import create_missing_database
from entretempo import create_app
from entretempo.consents import service as consents
from entretempo.database import connect_as_owner
from entretempo.settings import load_settings

POSTGRESQL_HELP = """\
Start PostgreSQL (`sudo systemctl start postgresql` or `brew services start postgresql`),
or set DATABASE_URL, as in postgresql://name:password@localhost/entretempo_dev.
The role needs CREATEDB and CREATEROLE: see docs/development.md."""


@click.command()
@click.option("--demo", is_flag=True, help="Fill the database with demo data if it has no users.")
def prepare_database(demo: bool) -> None:
    settings = load_settings()
    try:
        create_missing_database(settings.database_url)
    except psycopg.Error as error:
        raise click.ClickException(f"PostgreSQL: {error}\n\n{POSTGRESQL_HELP}") from None

    with create_app(settings).app_context():
        flask_migrate.upgrade()
        with connect_as_owner():
            if consents.get_current_version() is None:
                consents.publish_version("1.0", "Clínica Exemplo", "privacidade@example.com")
            if demo:
                seed_empty_database()
                print(format_logins())


if __name__ == "__main__":
    prepare_database()
