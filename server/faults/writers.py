"""Simulated phones. Like the app's outbox, each repeats a write until it is acknowledged."""

import random
import threading
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import datetime, timedelta
from itertools import count

import requests

from tests.support.factories import SAO_PAULO, build_check_in, build_thought_log
from tests.support.processes import TIMEOUT_SECONDS

RETRY_SECONDS = 0.2


class Writers:
    def __init__(self, server, clients):
        self.server = server
        self.clients = clients
        self.mean_pause_seconds = 0
        self.stop_event = threading.Event()
        # The client id and the unique text of each acknowledged entry.
        self.acknowledged = []
        # The status, or None without a response, and the duration of each request.
        self.attempts = []

    @contextmanager
    def run(self):
        """Write until the block ends, then wait for every pending write to be acknowledged."""
        with ThreadPoolExecutor(len(self.clients)) as executor:
            results = executor.map(self.write_entries, self.clients)
            try:
                yield
            finally:
                self.stop_event.set()
            list(results)

    def write_entries(self, client):
        start_time = datetime.now(SAO_PAULO)
        for index in count():
            if self.stop_event.wait(random.uniform(0, 2 * self.mean_pause_seconds)):
                return
            text = f"Entry {index}"
            if index % 2:
                self.send_write(client, "POST", "/thoughtlogs", build_thought_log(situation=text))
            else:
                # Each check-in has its own day, so that none hides the loss of an earlier one.
                check_in = build_check_in(start_time - timedelta(days=index), note=text)
                self.send_write(client, "PUT", "/checkins/today", check_in)
            self.acknowledged.append((client.id, text))

    def send_write(self, client, method, path, body):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while (start := time.monotonic()) < deadline:
            try:
                status = self.server.send_request(method, path, body, client.headers).status_code
            except requests.RequestException:
                status = None
            self.attempts.append((status, time.monotonic() - start))
            if status in (200, 201):
                return
            assert status in (None, 503), f"{method} {path} answered {status}"
            time.sleep(RETRY_SECONDS)
        raise TimeoutError(f"{method} {path} was not acknowledged in {TIMEOUT_SECONDS} s")

    def count_stored_entries(self):
        """Read every journal back through the API, keyed like `acknowledged`."""
        stored = Counter()
        for client in self.clients:
            export = self.server.send_request("GET", "/account/export", None, client.headers).json()
            stored.update((client.id, check_in["note"]) for check_in in export["checkIns"])
            stored.update((client.id, log["situation"]) for log in export["thoughtLogs"])
        return stored
