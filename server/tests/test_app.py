import json
import os
import subprocess
import sys

import pytest

from entretempo.app import create_api
from entretempo.settings import Settings, load_settings
from tests.support.api import get_error
from tests.support.processes import SERVER_DIRECTORY

REQUIRED_SETTINGS = [
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "ENCRYPTION_KEYS",
    "PUBLIC_BASE_URL",
]


def test_openapi_file_is_up_to_date():
    app = create_api()

    with app.app_context():
        generated = app.spec

    assert json.loads((SERVER_DIRECTORY / "openapi.json").read_text()) == generated


def test_models_match_the_latest_migration(run_command):
    result = run_command("db", "check")

    assert result.exit_code == 0, result.output


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "hunter2")

    with pytest.raises(SystemExit, match=name) as failure:
        load_settings()

    assert "hunter2" not in str(failure.value)


def test_gunicorn_refuses_to_start_without_a_secret():
    command = [sys.executable, "-m", "gunicorn", "--check-config", "entretempo.wsgi:app"]
    environment = {**os.environ, "SECRET_KEY": ""}

    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )

    assert result.returncode == 1
    assert "SECRET_KEY: Field required" in result.stderr


def test_defaults_are_the_safe_ones():
    defaults = {name: field.default for name, field in Settings.model_fields.items()}

    assert (
        defaults.items()
        >= {"bcrypt_rounds": 12, "mail_use_tls": True, "trusted_proxy_count": 0}.items()
    )


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b'"text"', b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=lambda body: repr(body[:8]),
)
def test_malformed_body_is_a_validation_failure(anonymous, body):
    response = anonymous.post("/auth/login", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


def test_body_over_256_kib_is_too_large(anonymous):
    response = anonymous.post("/auth/login", {"email": "a" * 256 * 1024})

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/unknown", "/docs", "/openapi.json", "/thoughtlogs/7"])
def test_unknown_path_is_not_found(anonymous, path):
    assert get_error(anonymous.get(path)) == (404, "not_found")


def test_unsupported_method_lists_the_allowed_ones(anonymous):
    response = anonymous.delete("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


def test_responses_are_not_cached(client, anonymous):
    for caller in (client, anonymous):
        assert caller.get("/account").headers["Cache-Control"] == "no-store"
