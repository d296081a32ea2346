"""What a real gunicorn writes, on success and on failure."""

import json
import socket

import pytest

from tests.support.factories import PASSWORD, build_check_in
from tests.support.processes import run_gunicorn, wait_until


@pytest.fixture(scope="module")
def server(app, environment, tmp_path_factory):
    with run_gunicorn(environment, tmp_path_factory.mktemp("logs")) as server:
        yield server


def read_records(server, response):
    records = [json.loads(line) for line in server.log_path.read_text().splitlines()]
    return [item for item in records if item.get("request_id") == response.headers["X-Request-Id"]]


def test_request_is_logged_by_its_route_pattern(server, invitation):
    response = server.send_request("GET", f"/invite/{invitation['code']}")

    [record] = read_records(server, response)

    assert (record["route"], record["status"]) == ("GET /invite/<code>", 200)
    assert record["duration_ms"] >= 0


def test_log_holds_no_code_token_address_password_or_entry(server, invitation):
    code = invitation["code"]
    credentials = {"email": "ana@example.com", "password": PASSWORD}
    token = server.send_request("POST", f"/invitations/{code}/redeem", credentials).json()["token"]
    headers = {"Authorization": f"Bearer {token}"}

    server.send_request("POST", "/consents", {"version": "1"}, headers)
    server.send_request("PUT", "/checkins/today", build_check_in(note="private words"), headers)
    server.send_request("PUT", "/checkins/today", {"note": "private words"}, headers)
    server.send_request("POST", "/auth/login", {**credentials, "password": PASSWORD * 2})
    server.send_request("GET", f"/unknown/{code}?token={token}")
    server.send_request("GET", f"/socket.io/?EIO=4&transport=websocket&sid={code}")

    log = server.log_path.read_text()
    secrets = [code, token, "ana@example.com", PASSWORD, "private words"]
    assert "PUT /checkins/today" in log
    assert [secret for secret in secrets if secret in log] == []


def test_gunicorn_does_not_log_a_malformed_request_line(server, invitation):
    with socket.create_connection(("127.0.0.1", server.port)) as connection:
        connection.sendall(f"GET/invite/{invitation['code']}\r\n\r\n".encode())

        wait_until(lambda: '"WARNING", "logger": "gunicorn.error"' in server.log_path.read_text())

    assert invitation["code"] not in server.log_path.read_text()


def test_database_error_is_logged_without_the_values_it_quotes(server, invitation, database):
    credentials = {"email": "bia@example.com", "password": PASSWORD}
    database.execute("ALTER TABLE sessions ADD CONSTRAINT always_fails CHECK (false) NOT VALID")
    try:
        response = server.send_request(
            "POST", f"/invitations/{invitation['code']}/redeem", credentials
        )
    finally:
        database.execute("ALTER TABLE sessions DROP CONSTRAINT always_fails")

    exception = read_records(server, response)[0]["exception"]
    assert (exception["sqlstate"], exception["constraint"]) == ("23514", "always_fails")
    assert exception["class"] == "sqlalchemy.exc.IntegrityError"
    assert any("redeem_invitation" in frame for frame in exception["stack"])
    assert "violates" not in server.log_path.read_text()
