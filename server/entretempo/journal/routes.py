from typing import Any
from uuid import UUID

from apiflask import APIBlueprint

from entretempo.accounts.access import get_caller, require_role
from entretempo.accounts.models import Role
from entretempo.care_links.service import authorize_reader
from entretempo.errors import ApiError, ErrorCode
from entretempo.journal import check_ins, thought_logs
from entretempo.journal.schemas import (
    CheckIn,
    CheckInInput,
    CheckInPage,
    History,
    HistoryQuery,
    ReaderPageQuery,
    ReaderQuery,
    ThoughtLog,
    ThoughtLogInput,
    ThoughtLogPage,
)
from entretempo.journal.times import get_month_range
from entretempo.schemas import FieldReason

blueprint = APIBlueprint("journal", __name__)

KNOWN_LOG_RESPONSE: Any = {
    "description": "The id was known. The version with the latest `updatedAt`.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ThoughtLog"}}},
}


@blueprint.put("/checkins/today")
@require_role(Role.CLIENT)
@blueprint.input(CheckInInput, arg_name="body")
@blueprint.output(CheckIn)
def save_check_in(body: CheckInInput) -> CheckIn:
    """Save the check-in of the day on which it was made, and return that day's latest version.

    Errors: 422 `day_mismatch`, 422 `clock_skew`.
    """
    return check_ins.save_check_in(get_caller(), body)


@blueprint.get("/checkins")
@require_role(*Role)
@blueprint.input(ReaderPageQuery, location="query", arg_name="query")
@blueprint.output(CheckInPage)
def list_check_ins(query: ReaderPageQuery) -> CheckInPage:
    """List check-ins, newest first."""
    client_id = authorize_reader(get_caller(), query.client_id)
    return check_ins.get_check_in_page(client_id, query.cursor, query.limit)


@blueprint.get("/history")
@require_role(*Role)
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(History)
def get_history(query: HistoryQuery) -> History:
    """Read the entries of one month of the client's days, newest first."""
    client_id = authorize_reader(get_caller(), query.client_id)
    first_day, last_day = get_month_range(query.month)
    return History(
        check_ins=check_ins.list_check_ins(client_id, first_day, last_day),
        thought_logs=thought_logs.list_thought_logs(client_id, first_day, last_day),
    )


@blueprint.get("/thoughtlogs")
@require_role(*Role)
@blueprint.input(ReaderPageQuery, location="query", arg_name="query")
@blueprint.output(ThoughtLogPage)
def list_thought_logs(query: ReaderPageQuery) -> ThoughtLogPage:
    """List thought logs by `occurredAt`, newest first."""
    client_id = authorize_reader(get_caller(), query.client_id)
    return thought_logs.get_thought_log_page(client_id, query.cursor, query.limit)


@blueprint.get("/thoughtlogs/<uuid:log_id>")
@require_role(*Role)
@blueprint.input(ReaderQuery, location="query", arg_name="query")
@blueprint.output(ThoughtLog)
def get_thought_log(log_id: UUID, query: ReaderQuery) -> ThoughtLog:
    """Read one thought log."""
    return thought_logs.get_thought_log(authorize_reader(get_caller(), query.client_id), log_id)


@blueprint.post("/thoughtlogs")
@require_role(Role.CLIENT)
@blueprint.input(ThoughtLogInput, arg_name="body")
@blueprint.output(ThoughtLog, 201)
@blueprint.doc(responses={200: KNOWN_LOG_RESPONSE})
def create_thought_log(body: ThoughtLogInput) -> tuple[ThoughtLog, int]:
    """Create a thought log, or update the one with this id.

    Errors: 410 `thought_log_deleted`, 422 `clock_skew`.
    """
    log, is_created = thought_logs.save_thought_log(get_caller(), body, must_exist=False)
    return log, 201 if is_created else 200


@blueprint.put("/thoughtlogs/<uuid:log_id>")
@require_role(Role.CLIENT)
@blueprint.input(ThoughtLogInput, arg_name="body")
@blueprint.output(ThoughtLog)
def update_thought_log(log_id: UUID, body: ThoughtLogInput) -> ThoughtLog:
    """Update a thought log, and return the version with the latest `updatedAt`.

    Errors: 410 `thought_log_deleted`, 422 `clock_skew`.
    """
    if body.id != log_id:
        raise ApiError(ErrorCode.VALIDATION_FAILED, fields={"id": FieldReason.INVALID})
    log, _ = thought_logs.save_thought_log(get_caller(), body, must_exist=True)
    return log


@blueprint.delete("/thoughtlogs/<uuid:log_id>")
@require_role(Role.CLIENT)
@blueprint.output({}, 204)
def delete_thought_log(log_id: UUID) -> str:
    """Delete a thought log for good. Repeatable."""
    thought_logs.delete_thought_log(get_caller(), log_id)
    return ""
