"""Injects each fault in turn, then compares the stored entries with the acknowledged ones."""

import os
import signal
import sys
import time
from collections import Counter
from contextlib import contextmanager

import psycopg

from faults.probes import Probes
from faults.writers import Writers
from tests.support import factories
from tests.support.deployment import report_result, run_deployment
from tests.support.processes import wait_until

CLIENT_COUNT = 200
WORKER_COUNT = 2
REDIS_OUTAGE_SECONDS = 10
MAX_RESPONSE_SECONDS = 1
# While responses are timed, each client pauses between writes, so that requests do not queue.
MEAN_PAUSE_SECONDS = 4


def kill_worker(deployment):
    """Return once gunicorn has started a replacement."""
    worker_ids = deployment.server.list_worker_ids()
    os.kill(worker_ids[-1], signal.SIGKILL)
    wait_until(lambda: len(deployment.server.list_worker_ids()) > len(worker_ids))


def restart_postgres(deployment):
    deployment.postgres.stop()
    deployment.postgres.start()


def crash_postgres(deployment):
    """SIGQUIT skips the shutdown checkpoint, so the next start replays the write-ahead log."""
    deployment.postgres.stop(signal.SIGQUIT)
    deployment.postgres.start()


@contextmanager
def stop_redis(deployment):
    deployment.redis.stop(signal.SIGKILL)
    yield
    deployment.redis.start()


@contextmanager
def freeze_redis(deployment):
    deployment.redis.process.send_signal(signal.SIGSTOP)
    yield
    deployment.redis.process.send_signal(signal.SIGCONT)


def create_clients(deployment):
    psychologists = [factories.create_psychologist(deployment.app) for _ in range(10)]
    clients = [factories.create_client(psychologists[index % 10]) for index in range(CLIENT_COUNT)]
    with psycopg.connect(deployment.postgres.url) as connection:
        # The writers date their check-ins into the past, which must lie after the first consent.
        connection.execute("UPDATE consents SET accepted_at = accepted_at - interval '50 years'")
    return clients


def wait_for_writes(writers):
    target_count = len(writers.acknowledged) + CLIENT_COUNT
    wait_until(lambda: len(writers.acknowledged) >= target_count)


def check_interruption(inject_fault, deployment, writers, probes):
    """The writers do not pause until the fault is over, so it interrupts requests in any state."""
    writers.mean_pause_seconds = 0
    wait_for_writes(writers)
    first_index = len(writers.attempts)

    inject_fault(deployment)
    writers.mean_pause_seconds = MEAN_PAUSE_SECONDS
    start = time.monotonic()
    probes.wait_for_recovery()
    recovery_seconds = time.monotonic() - start

    failure_count = sum(status in (None, 503) for status, _ in writers.attempts[first_index:])
    return report_result(
        failure_count > 0,
        f"{inject_fault.__name__}: {failure_count} requests failed and were repeated;"
        f" recovery confirmed after {recovery_seconds:.1f} s",
    )


def check_redis_outage(inject_fault, deployment, writers, probes):
    wait_for_writes(writers)
    first_index = len(writers.attempts)

    durations = []
    with inject_fault(deployment):
        deadline = time.monotonic() + REDIS_OUTAGE_SECONDS
        while time.monotonic() < deadline:
            durations.append(probes.time_redeem_and_sign_in())
        statuses, write_durations = zip(*writers.attempts[first_index:], strict=True)
    start = time.monotonic()
    probes.wait_for_recovery()

    redeem, sign_in, write = map(max, [*zip(*durations, strict=True), write_durations])
    failure_count = sum(status not in (200, 201) for status in statuses)
    return report_result(
        failure_count == 0 and max(redeem, sign_in, write) <= MAX_RESPONSE_SECONDS,
        f"{inject_fault.__name__}: {failure_count} of {len(statuses)} writes failed; slowest redeem"
        f" {redeem:.2f} s, sign-in {sign_in:.2f} s, write {write:.2f} s;"
        f" recovery confirmed after {time.monotonic() - start:.1f} s",
    )


def check_entries(writers):
    acknowledged = Counter(writers.acknowledged)
    stored = writers.count_stored_entries()
    return report_result(
        stored == acknowledged,
        f"entries: {acknowledged.total()} acknowledged, {(acknowledged - stored).total()} lost,"
        f" {(stored - acknowledged).total()} duplicated",
    )


def run_faults():
    """Return whether every check passed."""
    with run_deployment(WORKER_COUNT) as deployment:
        writers = Writers(deployment.server, create_clients(deployment))
        probes = Probes(deployment)
        probes.wait_for_recovery()
        with writers.run():
            results = [
                check_interruption(kill_worker, deployment, writers, probes),
                check_interruption(restart_postgres, deployment, writers, probes),
                check_interruption(crash_postgres, deployment, writers, probes),
                check_redis_outage(stop_redis, deployment, writers, probes),
                check_redis_outage(freeze_redis, deployment, writers, probes),
            ]
        return all([*results, check_entries(writers)])


if __name__ == "__main__":
    sys.exit(0 if run_faults() else 1)
