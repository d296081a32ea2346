"""A whole server on private services, for the fault run and the benchmarks."""

import logging
import secrets
import tempfile
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from cryptography.fernet import Fernet
from flask import Flask

from entretempo import create_app
from entretempo.settings import Settings
from tests.support.factories import publish_consent
from tests.support.processes import RunningServer, run_gunicorn
from tests.support.services import Service, run_postgres, run_redis


@dataclass
class Deployment:
    environment: dict[str, str]
    directory: Path
    postgres: Service
    redis: Service
    server: RunningServer
    # The same server in this process, for the factories. It alone uses cheap password hashes.
    app: Flask


@contextmanager
def run_deployment(worker_count):
    """Yield a migrated server with production defaults and consent version "1"."""
    with tempfile.TemporaryDirectory(prefix="entretempo-") as name:
        directory = Path(name)
        with run_postgres(directory) as postgres, run_redis(directory) as redis:
            environment = {
                "DATABASE_URL": postgres.url,
                "REDIS_URL": redis.url,
                "SECRET_KEY": secrets.token_urlsafe(32),
                "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
                "PUBLIC_BASE_URL": "https://entretempo.example.com",
            }
            values = {name.lower(): value for name, value in environment.items()}
            app = create_app(Settings(**values, bcrypt_rounds=4))
            logging.disable()
            result = app.test_cli_runner().invoke(args=["db", "upgrade"])
            assert result.exit_code == 0, result.exception
            publish_consent(app, "1")
            with run_gunicorn(environment, directory, worker_count=worker_count) as server:
                yield Deployment(environment, directory, postgres, redis, server, app)


def report_result(is_passed, text):
    print("ok  " if is_passed else "FAIL", text, flush=True)  # noqa: T201
    return is_passed
