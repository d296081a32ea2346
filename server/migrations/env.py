"""Runs migrations as the database owner."""

from alembic import context

from entretempo.database import OWNER_BIND, Model, db

with db.engines[OWNER_BIND].connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
