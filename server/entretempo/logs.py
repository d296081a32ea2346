"""JSON logs that cannot hold personal data.

Paths hold invitation codes, and the text of an exception can quote an entry or an address, so
neither is written, whichever library logs it.
"""

import json
import logging
import secrets
import time
import traceback
from datetime import UTC, datetime
from logging.config import dictConfig
from typing import Any

import psycopg
from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger(__name__)

# The messages of these loggers never hold request data.
UNREDACTED_LOGGERS = ("entretempo", "alembic", "flask_migrate")

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "entretempo.logs.RedactingFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "entretempo": {"level": "INFO"},
        "alembic.runtime.migration": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        "gunicorn.access": {"level": "CRITICAL", "handlers": [], "propagate": False},
    },
}


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": get_safe_message(record),
        }
        if record.name == logger.name:
            entry.update(getattr(record, "fields", {}))
        if has_request_context():
            entry["request_id"] = g.get("request_id")
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def get_safe_message(record: logging.LogRecord) -> str:
    """Libraries put request data into warnings and errors, so only the template of one is kept."""
    is_lifecycle_record = record.levelno == logging.INFO and record.name == "gunicorn.error"
    if record.name.startswith(UNREDACTED_LOGGERS) or is_lifecycle_record:
        return record.getMessage()
    if record.args:
        return str(record.msg)
    return f"Redacted message from {record.module}.{record.funcName}:{record.lineno}"


def describe_exception(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {
        "class": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    driver_error = getattr(error, "orig", error)
    if isinstance(driver_error, psycopg.Error):
        description["sqlstate"] = driver_error.sqlstate
        description["constraint"] = driver_error.diag.constraint_name
    return description


def init_logs(app: Flask) -> None:
    dictConfig(LOG_CONFIG)
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    g.request_id = secrets.token_hex(8)
    g.request_start = time.perf_counter()


def log_request(response: Response) -> Response:
    rule = request.url_rule
    fields = {
        "route": f"{request.method} {rule.rule}" if rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start) * 1000, 1),
    }
    logger.info("Request", extra={"fields": fields})
    response.headers["X-Request-Id"] = g.request_id
    return response
