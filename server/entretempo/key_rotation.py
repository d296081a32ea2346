"""The operator command that re-encrypts stored text."""

from uuid import UUID

import click
import sqlalchemy as sa
from cryptography.fernet import InvalidToken
from flask.cli import AppGroup

from entretempo.database import Model, connect_as_owner, db
from entretempo.encryption import EncryptedText

BATCH_SIZE = 500

keys = AppGroup("keys", help="Manage the encryption keys.")


@keys.command("rotate")
def rotate_keys() -> None:
    """Re-encrypt all stored text under the first of ENCRYPTION_KEYS."""
    for table in Model.metadata.sorted_tables:
        columns = [column for column in table.columns if isinstance(column.type, EncryptedText)]
        if not columns:
            continue
        try:
            row_count = reencrypt_table(table, columns)
        except InvalidToken:
            raise click.ClickException(
                f"{table.name} holds a value that none of ENCRYPTION_KEYS decrypts."
            ) from None
        click.echo(f"{table.name}: {row_count} rows re-encrypted")


def reencrypt_table(table: sa.Table, columns: list[sa.Column[str]]) -> int:
    """Read and write back `columns`, in short transactions so that the API keeps serving."""
    # The row lock keeps a concurrent edit from being overwritten with the text read here.
    select_batch = (
        sa.select(table.c.id.label("row_id"), *columns)
        .order_by(table.c.id)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    update_row = table.update().where(table.c.id == sa.bindparam("row_id"))
    row_count = 0
    last_id: UUID | None = None
    while True:
        with connect_as_owner():
            query = select_batch if last_id is None else select_batch.where(table.c.id > last_id)
            rows = db.session.execute(query).mappings().all()
            if not rows:
                return row_count
            db.session.execute(update_row, [dict(row) for row in rows])
        row_count += len(rows)
        last_id = rows[-1]["row_id"]
