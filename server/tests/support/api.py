"""Calls the API as one user would."""

from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod
from threading import Barrier


class ApiClient:
    def __init__(self, app, token=None, account=None):
        self.app = app
        self.token = token
        self.account = account

    @property
    def id(self):
        return self.account["id"]

    @property
    def email(self):
        return self.account["email"]

    @property
    def link_id(self):
        return self.account["careLink"]["id"]

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"} if self.token else {}

    def send_request(self, method, path, json=None, headers=None, **options):
        return self.app.test_client().open(
            path, method=method, json=json, headers={**self.headers, **(headers or {})}, **options
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json.get("code")


def run_concurrently(calls):
    """Start all `calls` at the same moment, and return their results in order."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
