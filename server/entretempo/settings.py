"""Settings, read from environment variables of the same names in upper case."""

from typing import Annotated

from cryptography.fernet import Fernet
from flask import current_app
from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

# Redis is off the path of sign-in and journal writes, so a request waits only this long for it.
REDIS_TIMEOUTS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "entretempo"
    secret_key: SecretStr = Field(min_length=32)
    encryption_keys: Annotated[list[SecretStr], NoDecode, Field(min_length=1)]
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)

    public_base_url: HttpUrl
    android_app_url: HttpUrl | None = None
    ios_app_url: HttpUrl | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)

    request_threads: int = Field(default=8, ge=2)
    socket_threads: int = Field(default=16, ge=0)
    socket_authentication_timeout: float = Field(default=5, gt=0)
    socket_allowed_origins: Annotated[list[str], NoDecode] = []

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str | None = None
    mail_suppress_send: bool = False

    @field_validator("encryption_keys", "socket_allowed_origins", mode="before")
    @classmethod
    def split_commas(cls, value: object) -> object:
        if isinstance(value, str):
            return [item.strip() for item in value.split(",") if item.strip()]
        return value

    @field_validator("encryption_keys")
    @classmethod
    def check_fernet_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys


def load_settings() -> Settings:
    """Read the environment, or exit with the names of the missing or invalid variables."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *problems])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
