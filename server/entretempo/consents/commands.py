"""Operator commands for consent."""

import click
from flask.cli import AppGroup

from entretempo.accounts.schemas import DisplayName, Email
from entretempo.cli import SchemaParameter
from entretempo.consents import service
from entretempo.consents.schemas import Version
from entretempo.database import connect_as_owner

consent = AppGroup("consent", help="Manage the consent text.")


@consent.command("publish")
@click.option("--version", required=True, type=SchemaParameter(Version))
@click.option("--controller", required=True, type=SchemaParameter(DisplayName), help="Legal name.")
@click.option("--contact", required=True, type=SchemaParameter(Email), help="Controller's email.")
@click.option(
    "--officer",
    type=SchemaParameter(DisplayName),
    help="Name and email of the data protection officer. Defaults to --contact.",
)
def publish_consent(version: str, controller: str, contact: str, officer: str | None) -> None:
    """Publish the texts in the repository. Every client must accept them before writing again."""
    try:
        with connect_as_owner():
            service.publish_version(version, controller, contact, officer)
    except service.VersionConflictError as error:
        raise click.ClickException(str(error)) from None
    click.echo(f"Version {version} is the current consent.")
