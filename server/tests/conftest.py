"""One migrated database, Redis key prefix and SMTP server for the run, emptied before each test."""

import os
import secrets

import psycopg
import pytest
import redis
from cryptography.fernet import Fernet
from hypothesis import HealthCheck, settings

from entretempo import create_app
from entretempo.settings import Settings
from tests.support import factories
from tests.support.api import ApiClient
from tests.support.database import create_database
from tests.support.mail import Mailbox, run_smtp_server

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="session")
def environment(smtp_server):
    """The settings of the app under test, also for the processes that tests start."""
    with create_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
            "REDIS_KEY_PREFIX": f"entretempo-test-{secrets.token_hex(6)}",
            "SECRET_KEY": secrets.token_urlsafe(32),
            "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "PUBLIC_BASE_URL": "https://entretempo.example.com",
            "BCRYPT_ROUNDS": "4",
            "TRUSTED_PROXY_COUNT": "1",
            "MAIL_SERVER": smtp_server.hostname,
            "MAIL_PORT": str(smtp_server.port),
            "MAIL_USE_TLS": "false",
        }


@pytest.fixture(scope="session")
def app(environment):
    with pytest.MonkeyPatch.context() as patch:
        # A developer's own variables, such as mail credentials, must not reach the tests.
        for name in Settings.model_fields:
            patch.delenv(name.upper(), raising=False)
        for name, value in environment.items():
            patch.setenv(name, value)
        app = create_app()
        result = app.test_cli_runner().invoke(args=["db", "upgrade"])
        assert result.exit_code == 0, result.output
        yield app


@pytest.fixture(scope="session")
def database(app, environment):
    """A connection as the owner, whom row-level security does not restrict."""
    with psycopg.connect(environment["DATABASE_URL"], autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def redis_client(environment):
    with redis.Redis.from_url(environment["REDIS_URL"]) as client:
        yield client


@pytest.fixture(autouse=True)
def reset_state(app, database, redis_client, environment, smtp_server):
    database.execute(
        "DELETE FROM users; DELETE FROM account_deletions; DELETE FROM consent_documents"
    )
    factories.publish_consent(app, "1")
    smtp_server.handler.reset()
    yield
    for key in redis_client.scan_iter(f"{environment['REDIS_KEY_PREFIX']}:*", count=1000):
        redis_client.delete(key)


@pytest.fixture
def server_settings(app):
    return app.extensions["settings"]


@pytest.fixture
def run_command(app):
    def run(*arguments, password=None):
        prompt_input = f"{password}\n{password}\n" if password else None
        return app.test_cli_runner().invoke(args=arguments, input=prompt_input)

    return run


@pytest.fixture
def mailbox(app, smtp_server):
    return Mailbox(app, smtp_server.handler)


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def psychologist(app):
    return factories.create_psychologist(app)


@pytest.fixture
def invitation(psychologist):
    return factories.create_invitation(psychologist, "Client A")


@pytest.fixture
def client(psychologist):
    """A consented client of `psychologist`, with the alias "Client A"."""
    return factories.create_client(psychologist, alias="Client A")


@pytest.fixture
def unconsented_client(psychologist):
    return factories.create_client(psychologist, consent=False)
