"""A local SMTP server, and the mail that queued jobs deliver to it."""

import email
import email.policy
import queue
import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.refusal_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal_count:
            self.refusal_count -= 1
            return f"451 Try {envelope.rcpt_tos[0]} later"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    server = Controller(
        RecordingHandler(), "127.0.0.1", find_free_port(), ready_timeout=30, **options
    )
    server.start()
    try:
        yield server
    finally:
        server.stop()


def take_queued_jobs(app):
    """Remove the jobs from the Redis queue, and return each task's name and arguments."""
    jobs = []
    with app.extensions["celery"].connection_for_read() as connection:
        job_queue = connection.SimpleQueue("celery", no_ack=True)
        while True:
            try:
                message = job_queue.get_nowait()
            except queue.Empty:
                return jobs
            jobs.append((message.headers["task"], message.payload[0]))


def run_task(app, name, arguments=()):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()
    celery.tasks[name].apply(arguments).get()


def extract_code(message):
    return re.search(r"\b\d{8}\b", message.get_content())[0]


class Mailbox:
    def __init__(self, app, handler):
        self.app = app
        self.handler = handler

    def read_messages(self):
        """Run the queued jobs as the worker would, and return all mail received so far."""
        for name, arguments in take_queued_jobs(self.app):
            run_task(self.app, name, arguments)
        return self.handler.messages

    def read_code(self, recipient):
        messages = [message for message in self.read_messages() if message["To"] == recipient]
        return extract_code(messages[-1])
