"""Publishes events after their transaction commits, on a thread that no request waits for."""

import logging
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from flask import Flask, current_app
from pydantic.json_schema import SkipJsonSchema

from entretempo.accounts.sessions import list_session_ids
from entretempo.database import RoleSession, db
from entretempo.live.sockets import socketio
from entretempo.schemas import Schema

logger = logging.getLogger(__name__)

BATCH_SECONDS = 0.1


class LiveResource(StrEnum):
    CLIENTS = "clients"
    INVITATIONS = "invitations"
    JOURNAL = "journal"
    LINK_ENDED = "link_ended"


class LiveEvent(Schema):
    """The payload of the Socket.IO event `changed`."""

    resource: LiveResource
    client_id: UUID | SkipJsonSchema[None] = None


Notification = tuple[UUID, LiveResource, UUID | None]


class EventPublisher:
    """Sends notifications in batches without duplicates, which bounds the backlog in an outage."""

    def __init__(self, app: Flask) -> None:
        self.app = app
        self.executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="events")
        self.lock = threading.Lock()
        self.pending: dict[Notification, None] = {}

    def add_notifications(self, notifications: list[Notification]) -> None:
        with self.lock:
            if not self.pending:
                self.executor.submit(self.publish_batch)
            self.pending.update(dict.fromkeys(notifications))

    def publish_batch(self) -> None:
        time.sleep(BATCH_SECONDS)
        with self.lock:
            batch, self.pending = list(self.pending), {}
        try:
            self.emit_events(batch)
        except Exception:
            logger.exception("Publishing live events failed")

    def emit_events(self, batch: list[Notification]) -> None:
        # Each socket is in its session's room. Addressing only the sessions that exist now keeps
        # events from a socket whose session has ended, in any way and in any process.
        with self.app.app_context():
            session_ids = list_session_ids({psychologist_id for psychologist_id, _, _ in batch})
            db.session.commit()
        for psychologist_id, resource, client_id in batch:
            for session_id in session_ids.get(psychologist_id, []):
                event = LiveEvent(resource=resource, client_id=client_id)
                payload = event.model_dump(mode="json", exclude_none=True)
                socketio.emit("changed", payload, to=str(session_id))


def init_events(app: Flask) -> None:
    app.extensions["event_publisher"] = EventPublisher(app)


def notify_psychologist(
    psychologist_id: UUID | None, resource: LiveResource, client_id: UUID | None = None
) -> None:
    """Send an event if the current transaction commits. `psychologist_id=None` sends nothing."""
    if psychologist_id:
        notification = (psychologist_id, resource, client_id)
        db.session.info.setdefault("notifications", []).append(notification)


@sa.event.listens_for(RoleSession, "after_commit")
def publish_notifications(session: RoleSession) -> None:
    if notifications := session.info.pop("notifications", None):
        current_app.extensions["event_publisher"].add_notifications(notifications)
