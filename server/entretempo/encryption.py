"""Encryption of stored text, and keyed hashes of values that are only ever compared."""

import hmac

import sqlalchemy as sa
from cryptography.fernet import Fernet, MultiFernet
from flask import Flask, current_app

from entretempo.settings import Settings, get_settings


def init_encryption(app: Flask, settings: Settings) -> None:
    app.extensions["cipher"] = MultiFernet(
        [Fernet(key.get_secret_value()) for key in settings.encryption_keys]
    )


def get_cipher() -> MultiFernet:
    cipher: MultiFernet = current_app.extensions["cipher"]
    return cipher


class EncryptedText(sa.TypeDecorator[str]):
    """Text stored as a Fernet token, whose first byte is its format version."""

    impl = sa.Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: sa.Dialect) -> str | None:
        return None if value is None else get_cipher().encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: sa.Dialect) -> str | None:
        return None if value is None else get_cipher().decrypt(value).decode()


def compute_keyed_hash(purpose: str, *values: object) -> str:
    """Return an HMAC under SECRET_KEY. `purpose` keeps the hashes of different uses apart."""
    message = "\0".join([purpose, *map(str, values)])
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), message.encode(), "sha256").hex()
