"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

from types import SimpleNamespace
from uuid import UUID

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from entretempo.accounts.codes import issue_code
from entretempo.accounts.models import CodePurpose
from entretempo.accounts.service import get_user
from entretempo.database import connect_as_owner
from tests.support import factories
from tests.support.processes import SERVER_DIRECTORY

SCHEMA = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json",
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
OPERATIONS = {
    operation.definition.raw["operationId"]: operation
    for operation in (result.ok() for result in SCHEMA.get_all_operations())
}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CODE_PURPOSES = {
    "confirm_email": CodePurpose.EMAIL_CONFIRMATION,
    "reset_password": CodePurpose.PASSWORD_RESET,
}


def create_scenario(app, role, operation_id):
    """Return a caller, and by parameter name the valid values that a schema cannot describe."""
    psychologist = factories.create_psychologist(app)
    client = factories.create_client(psychologist)
    caller = client if role == "client" else psychologist
    invitation = factories.create_invitation(psychologist)
    check_in = factories.put_check_in(client).json
    log = factories.post_thought_log(client).json
    if operation_id == "accept_invitation":
        client.post(f"/links/{client.link_id}/end")
    new_log = factories.build_thought_log()
    values = {
        "code": invitation["code"],
        "code_or_id": invitation["id" if operation_id == "revoke_invitation" else "code"],
        "link_id": client.link_id,
        "log_id": log["id"],
        "clientId": client.id,
        "month": check_in["day"][:7],
        "version": "1",
        "email": caller.email,
        "password": factories.PASSWORD,
        "currentPassword": factories.PASSWORD,
        "newPassword": factories.NEW_PASSWORD,
        "id": (log if operation_id == "update_thought_log" else new_log)["id"],
        "day": new_log["updatedAt"][:10],
        "occurredAt": new_log["occurredAt"],
        "updatedAt": new_log["updatedAt"],
    }
    if operation_id in ("redeem_invitation", "change_email"):
        values["email"] = factories.generate_email()
    if purpose := CODE_PURPOSES.get(operation_id):
        with app.app_context(), connect_as_owner():
            values["verificationCode"] = issue_code(get_user(UUID(caller.id)), purpose)
    return SimpleNamespace(headers=caller.headers, values=values)


def apply_valid_values(case, values, data):
    """Let `case` reach its handler. At most one of the names in `values` stays as generated."""
    parts = [part for part in (case.path_parameters, case.query, case.body) if type(part) is dict]
    names = [name for part in parts for name in part if name in values]
    generated_name = data.draw(st.sampled_from([None] * (len(names) + 1) + names))
    for part in parts:
        part.update({name: values[name] for name in part if name in set(names) - {generated_name}})


def send_generated_requests(app, role, operation_id):
    """Validate every response, and return the set of status codes."""
    operation = OPERATIONS[operation_id]
    has_input = any([operation.path_parameters, operation.query, operation.body])
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    statuses = set()
    scenario = None

    @settings(max_examples=25 if has_input else 1, suppress_health_check=list(HealthCheck))
    @given(st.one_of([operation.as_strategy(mode) for mode in modes]), st.data())
    def send_request(case, data):
        nonlocal scenario
        scenario = scenario or create_scenario(app, role, operation_id)
        if role == "psychologist" and "clientId" in operation.query:
            case.query = {"clientId": None, **case.query}
        apply_valid_values(case, scenario.values, data)

        response = case.call(app=app, headers=scenario.headers)

        case.validate_response(response, checks=CHECKS)
        statuses.add(response.status_code)
        if response.status_code < 300 and case.method != "GET":
            # The request may have used up the session, the invitation or the link.
            scenario = None

    send_request()
    return statuses


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_requests_get_documented_responses(app, operation_id):
    client_statuses = send_generated_requests(app, "client", operation_id)
    psychologist_statuses = send_generated_requests(app, "psychologist", operation_id)

    assert min(client_statuses | psychologist_statuses) < 300, "no request reached the handler"
