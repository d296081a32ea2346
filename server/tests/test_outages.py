"""A real gunicorn whose Redis or PostgreSQL does not answer."""

import socket

import pytest

from tests.support.factories import PASSWORD, build_check_in
from tests.support.processes import run_gunicorn


@pytest.fixture(scope="module", params=["refusing", "hung"])
def server(request, app, environment, tmp_path_factory):
    """A server without Redis, and with the default of trusting no proxy."""
    with socket.socket() as unresponsive:
        unresponsive.bind(("127.0.0.1", 0))
        if request.param == "hung":
            unresponsive.listen(1000)
        redis_url = f"redis://127.0.0.1:{unresponsive.getsockname()[1]}/0"
        overrides = {"REDIS_URL": redis_url, "TRUSTED_PROXY_COUNT": ""}
        with run_gunicorn(
            {**environment, **overrides}, tmp_path_factory.mktemp("outage")
        ) as server:
            yield server


def test_redeem_sign_in_and_check_in_work_without_redis(server, invitation):
    credentials = {"email": "ana@example.com", "password": PASSWORD}

    redeem = server.send_request("POST", f"/invitations/{invitation['code']}/redeem", credentials)
    sign_in = server.send_request("POST", "/auth/login", credentials)
    headers = {"Authorization": f"Bearer {sign_in.json()['token']}"}
    consent = server.send_request("POST", "/consents", {"version": "1"}, headers)
    check_in = server.send_request("PUT", "/checkins/today", build_check_in(), headers)

    statuses = [response.status_code for response in (redeem, sign_in, consent, check_in)]
    assert statuses == [201, 200, 201, 200]


def test_reset_is_unavailable_for_known_and_unknown_addresses_alike(server, psychologist):
    for email in (psychologist.email, "nobody@example.com"):
        response = server.send_request("POST", "/auth/password-reset", {"email": email})

        assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_email_change_that_cannot_be_mailed_is_not_kept(server, client):
    body = {"email": "new@example.com", "password": PASSWORD}

    response = server.send_request("PUT", "/account/email", body, client.headers)

    assert response.status_code == 503
    assert client.get("/account").json["pendingEmail"] is None


# Last, because it leaves loopback blocked in this server's memory.
def test_limits_hold_in_memory_and_ignore_an_untrusted_forwarded_address(server):
    responses = [
        server.send_request(
            "GET", "/invitations/unknown", headers={"X-Forwarded-For": f"192.0.2.{index}"}
        )
        for index in range(101)
    ]

    assert [response.status_code for response in responses] == [404] * 100 + [429]


def test_health_and_sessions_are_unavailable_without_the_database(environment, client, tmp_path):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/entretempo"
        with run_gunicorn({**environment, "DATABASE_URL": database_url}, tmp_path) as server:
            health = server.send_request("GET", "/health")
            account = server.send_request("GET", "/account", headers=client.headers)

    assert (health.status_code, account.status_code) == (503, 503)
