"""Observes the server from outside, as users other than the writers."""

import time
from contextlib import closing, suppress

import redis
import requests

from tests.support import factories
from tests.support.processes import wait_until
from tests.support.sockets import SocketClient


class Probes:
    def __init__(self, deployment):
        self.deployment = deployment
        self.server = deployment.server
        self.psychologist = factories.create_psychologist(deployment.app)
        self.client = factories.create_client(self.psychologist)

    def time_request(self, path, body, expected_status, headers=None):
        start = time.monotonic()
        response = self.server.send_request("POST", path, body, headers)
        assert response.status_code == expected_status, f"{path} answered {response.status_code}"
        return time.monotonic() - start

    def time_redeem_and_sign_in(self):
        headers = self.psychologist.headers
        code = self.server.send_request("POST", "/invitations", {}, headers).json()["code"]
        credentials = {"email": factories.generate_email(), "password": factories.PASSWORD}
        return (
            self.time_request(f"/invitations/{code}/redeem", credentials, 201),
            self.time_request("/auth/login", credentials, 200),
        )

    def wait_for_recovery(self):
        """Return once the database, the job queue, shared rate limits and live events all work."""
        wait_until(self.is_healthy)
        wait_until(self.has_shared_rate_limits)
        wait_until(self.has_live_events)
        self.time_request("/auth/password-reset", {"email": factories.generate_email()}, 204)

    def is_healthy(self):
        with suppress(requests.RequestException):
            return self.server.send_request("GET", "/health").ok
        return False

    def has_shared_rate_limits(self):
        """A wrong password adds a counter to Redis, unless the worker still counts in memory."""
        with redis.Redis.from_url(self.deployment.redis.url) as connection:
            # The address's own counter would otherwise reach its limit while this is polled.
            connection.flushdb()
            credentials = {"email": factories.generate_email(), "password": factories.PASSWORD}
            self.server.send_request("POST", "/auth/login", credentials)
            return bool(connection.keys("*:limits*"))

    def has_live_events(self):
        """The write runs in this process, so its event reaches gunicorn only through Redis."""
        with closing(SocketClient(self.server)) as socket:
            if socket.authenticate({"token": self.psychologist.token}) is not None:
                return False
            factories.put_check_in(self.client)
            return socket.receive_event(timeout=1) is not None
