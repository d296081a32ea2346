"""Runs the backup and restore commands exactly as docs/server.md prints them."""

import os
import re
import subprocess

import pytest

from tests.support.database import create_database
from tests.support.factories import (
    MIXED_TEXT,
    PASSWORD,
    build_thought_log,
    post_thought_log,
    put_check_in,
)
from tests.support.processes import SERVER_DIRECTORY, run_gunicorn


def read_documented_commands():
    """Return the two shell blocks of the Backups section."""
    manual = (SERVER_DIRECTORY.parent / "docs" / "server.md").read_text(encoding="utf-8")
    section = manual.split("\n## Backups\n")[1].split("\n## ")[0]
    return re.findall(r"```sh\n(.*?)```", section, re.DOTALL)


@pytest.fixture
def restored_server(environment, client, tmp_path):
    """A gunicorn on a new database, restored from a backup of `client`'s journal."""

    def run_script(script, database_url):
        variables = {**os.environ, "DATABASE_URL": database_url}
        subprocess.run(["sh", "-ec", script], check=True, cwd=tmp_path, env=variables)

    put_check_in(client, note=MIXED_TEXT)
    post_thought_log(client, situation=MIXED_TEXT)
    backup_script, restore_script = read_documented_commands()
    run_script(backup_script, environment["DATABASE_URL"])
    with create_database() as empty_url:
        run_script(restore_script, empty_url)
        with run_gunicorn({**environment, "DATABASE_URL": empty_url}, tmp_path) as server:
            yield server


def sign_in(server, user):
    credentials = {"email": user.email, "password": PASSWORD}
    token = server.send_request("POST", "/auth/login", credentials).json()["token"]
    return {"Authorization": f"Bearer {token}"}


def test_both_roles_read_the_restored_entries(restored_server, client, psychologist):
    paths = [f"/checkins?clientId={client.id}", f"/thoughtlogs?clientId={client.id}"]
    expected_pages = [client.get(path).json for path in paths]

    for reader in (client, psychologist):
        headers = sign_in(restored_server, reader)
        pages = [restored_server.send_request("GET", path, None, headers).json() for path in paths]

        assert pages == expected_pages
        assert pages[0]["items"][0]["note"] == pages[1]["items"][0]["situation"] == MIXED_TEXT


def test_writing_after_a_restore_takes_a_new_sign_in(restored_server, client):
    statuses = [
        restored_server.send_request(
            "POST", "/thoughtlogs", build_thought_log(), headers
        ).status_code
        for headers in (client.headers, sign_in(restored_server, client))
    ]

    assert statuses == [401, 201]
