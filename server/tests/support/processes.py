"""Runs gunicorn and the Celery worker as real processes on loopback."""

import os
import re
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.02)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_module(arguments, environment, log_path, **options):
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
            **options,
        )
    try:
        yield process
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


@dataclass
class RunningServer:
    port: int
    log_path: Path

    def send_request(self, method, path, json=None, headers=None):
        url = f"http://127.0.0.1:{self.port}{path}"
        with requests.Session() as session:
            session.trust_env = False
            return session.request(method, url, json=json, headers=headers, timeout=TIMEOUT_SECONDS)

    def list_worker_ids(self):
        """Return the process id of every worker that gunicorn has started, oldest first."""
        matches = re.findall(r"Booting worker with pid: (\d+)", self.log_path.read_text())
        return [int(match) for match in matches]


@contextmanager
def run_gunicorn(environment, log_directory, application="entretempo.wsgi:app", worker_count=1):
    """Serve with the project's gunicorn.conf.py."""
    log_path = log_directory / "gunicorn.log"
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        arguments = [
            "gunicorn",
            application,
            f"--workers={worker_count}",
            f"--bind=fd://{descriptor}",
        ]
        with run_module(arguments, environment, log_path, pass_fds=[descriptor]):
            server = RunningServer(listener.getsockname()[1], log_path)
            # The port is already listening, so this waits until the worker has started.
            server.send_request("GET", "/health")
            yield server
