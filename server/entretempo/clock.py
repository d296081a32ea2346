"""The server's clock. Rules compare with this, never with the database's now()."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
