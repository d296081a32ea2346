"""A private PostgreSQL cluster and a private Redis, on free loopback ports."""

import os
import pwd
import signal
import subprocess
import tempfile
from contextlib import contextmanager, suppress
from pathlib import Path

import psycopg
import redis

from tests.support.processes import TIMEOUT_SECONDS, find_free_port, wait_until


class Service:
    """A child process that can be stopped and started again on the same port."""

    def __init__(self, url, arguments, check_ready, log_path, **options):
        self.url = url
        self.arguments = arguments
        self.check_ready = check_ready
        self.log_path = log_path
        self.options = options

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.arguments, stdout=log_file, stderr=subprocess.STDOUT, **self.options
            )
        wait_until(self.is_ready)

    def is_ready(self):
        assert self.process.poll() is None, self.log_path.read_text()
        with suppress(psycopg.OperationalError, redis.RedisError):
            self.check_ready(self.url)
            return True
        return False

    def stop(self, signal_number=signal.SIGINT):
        self.process.send_signal(signal_number)
        # A suspended process handles the signal only once it runs again.
        self.process.send_signal(signal.SIGCONT)
        self.process.wait(TIMEOUT_SECONDS)

    @contextmanager
    def run(self):
        try:
            self.start()
            yield self
        finally:
            self.stop()


@contextmanager
def run_postgres(log_directory):
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    port = find_free_port()
    with tempfile.TemporaryDirectory(prefix="entretempo-postgres-") as data_directory:
        options = {"cwd": data_directory}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            account = pwd.getpwnam("nobody")
            os.chown(data_directory, account.pw_uid, account.pw_gid)
            options.update(user=account.pw_uid, group=account.pw_gid, extra_groups=[])
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.check_output(
            [binary_directory / "initdb", *initdb_options, "--no-sync", data_directory], **options
        )
        arguments = ["-D", data_directory, "-h", "127.0.0.1", "-p", str(port), "-k", ""]
        service = Service(
            f"postgresql://postgres@127.0.0.1:{port}/postgres",
            [binary_directory / "postgres", *arguments],
            lambda url: psycopg.connect(url).close(),
            log_directory / "postgres.log",
            **options,
        )
        with service.run():
            yield service


def run_redis(log_directory):
    port = find_free_port()
    return Service(
        f"redis://127.0.0.1:{port}/0",
        ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""],
        lambda url: redis.Redis.from_url(url).ping(),
        log_directory / "redis.log",
        cwd=log_directory,
    ).run()
