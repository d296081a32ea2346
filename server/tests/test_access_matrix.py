"""Every route against every kind of caller."""

from types import SimpleNamespace

import pytest

from entretempo.accounts.access import requires_authentication
from tests.support.api import ApiClient
from tests.support.database import count_rows
from tests.support.factories import (
    NEW_PASSWORD,
    PASSWORD,
    build_check_in,
    build_thought_log,
    create_client,
    create_invitation,
    create_psychologist,
    generate_email,
    post_thought_log,
)

CALLERS = (
    "anonymous",
    "owner",
    "other_client",
    "unconsented_client",
    "linked_psychologist",
    "other_psychologist",
    "former_psychologist",
)
EXPIRED, DENIED, CONSENT, MISSING = (
    "session_expired",
    "access_denied",
    "consent_required",
    "not_found",
)


def expect_public(result):
    return (result,) * 7


def expect_signed_in(result):
    return (EXPIRED, *(result,) * 6)


def expect_clients(result, unconsented=None):
    return (EXPIRED, result, result, unconsented or result, DENIED, DENIED, DENIED)


def expect_psychologists(result, unrelated=None):
    return (EXPIRED, DENIED, DENIED, DENIED, result, unrelated or result, unrelated or result)


READERS = (EXPIRED, 200, DENIED, CONSENT, 200, DENIED, DENIED)

# The expected status or error code for each of CALLERS. Ids in paths are those of the owner.
EXPECTED_RESULTS = {
    "GET /health": expect_public(200),
    "GET /invite/{code}": expect_public(200),
    "GET /invite/fonts/Nunito.ttf": expect_public(200),
    "GET /invitations/{code}": expect_public(200),
    "POST /invitations/unknown/redeem": expect_public("invitation_invalid"),
    "POST /auth/login": expect_public("invalid_credentials"),
    "POST /auth/password-reset": expect_public(204),
    "POST /auth/password-reset/confirm": expect_public("verification_code_invalid"),
    "POST /auth/refresh": expect_signed_in(200),
    "POST /auth/logout": expect_signed_in(204),
    "GET /account": expect_signed_in(200),
    "PUT /account/password": expect_signed_in(200),
    "PUT /account/email": expect_signed_in(200),
    "POST /account/email/code": expect_signed_in(204),
    "POST /account/email/confirm": expect_signed_in("verification_code_invalid"),
    "PATCH /account": expect_psychologists(200),
    "GET /account/export": expect_clients(200),
    "GET /account/export/checkins": expect_clients(200),
    "GET /account/export/thoughtlogs": expect_clients(200),
    "DELETE /account": expect_clients(204),
    "GET /consents/current": expect_clients(200),
    "GET /consents": expect_clients(200),
    "POST /consents": expect_clients(201),
    "POST /consents/decline": expect_clients(204),
    "POST /invitations": expect_psychologists(201),
    "GET /invitations": expect_psychologists(200),
    "DELETE /invitations/{invitation_id}": expect_psychologists(204, MISSING),
    "POST /invitations/{code}/accept": expect_clients("link_exists", CONSENT),
    "GET /clients": expect_psychologists(200),
    "PATCH /links/{link_id}": expect_psychologists(200, MISSING),
    "POST /links/{link_id}/viewed": expect_psychologists(204, MISSING),
    "POST /links/{link_id}/end": (EXPIRED, 204, MISSING, MISSING, 204, MISSING, MISSING),
    "PUT /checkins/today": expect_clients(200, CONSENT),
    "GET /checkins?clientId={client_id}": READERS,
    "GET /history?month=2027-01&clientId={client_id}": READERS,
    "GET /thoughtlogs?clientId={client_id}": READERS,
    "GET /thoughtlogs/{log_id}?clientId={client_id}": READERS,
    "GET /thoughtlogs/{log_id}": (EXPIRED, 200, MISSING, CONSENT, DENIED, DENIED, DENIED),
    "POST /thoughtlogs": (EXPIRED, 200, DENIED, CONSENT, DENIED, DENIED, DENIED),
    "PUT /thoughtlogs/{log_id}": (EXPIRED, 200, MISSING, CONSENT, DENIED, DENIED, DENIED),
    "DELETE /thoughtlogs/{log_id}": expect_clients(204, CONSENT),
}
PUBLIC_ENDPOINTS = {
    "health.check_health",
    "invitation_page.show_invitation_page",
    "invitation_page.get_font",
    "invitations.preview_invitation",
    "invitations.redeem_invitation",
    "auth.sign_in",
    "auth.request_password_reset",
    "auth.reset_password",
}


@pytest.fixture
def scenario(app):
    former, linked, other = (create_psychologist(app) for _ in range(3))
    owner = create_client(former)
    owner.post(f"/links/{owner.link_id}/end")
    owner.account = owner.post(f"/invitations/{create_invitation(linked)['code']}/accept").json
    invitation = create_invitation(linked)
    log_id = post_thought_log(owner).json["id"]
    others = [create_client(linked), create_client(linked, consent=False)]
    return SimpleNamespace(
        callers=[ApiClient(app), owner, *others, linked, other, former],
        ids={
            "code": invitation["code"],
            "invitation_id": invitation["id"],
            "link_id": owner.link_id,
            "client_id": owner.id,
            "log_id": log_id,
        },
        # Routes ignore unknown fields, so one body is valid for all of them.
        body={
            **build_check_in(),
            **build_thought_log(id=log_id),
            "password": PASSWORD,
            "currentPassword": PASSWORD,
            "newPassword": NEW_PASSWORD,
            "verificationCode": "0",
            "displayName": "Name",
            "alias": "Alias",
            "version": "1",
        },
    )


def call_route(scenario, caller, route):
    method, path = route.format(**scenario.ids).split()
    body = {**scenario.body, "email": generate_email()}
    response = caller.send_request(method, path, body, buffered=True)
    return response.status_code if response.status_code < 400 else response.json["code"]


@pytest.mark.parametrize("route", EXPECTED_RESULTS)
def test_route_answers_each_caller_as_expected(scenario, route):
    expected = dict(zip(CALLERS, EXPECTED_RESULTS[route], strict=True))
    callers = dict(zip(CALLERS, scenario.callers, strict=True))

    # Refused callers go first, because a successful call can change what the next one finds.
    order = sorted(CALLERS, key=lambda name: isinstance(expected[name], int))
    results = {name: call_route(scenario, callers[name], route) for name in order}

    assert results == expected


def test_matrix_covers_every_route(app, scenario):
    adapter = app.url_map.bind("localhost")
    calls = [route.format(**scenario.ids).split("?")[0].split() for route in EXPECTED_RESULTS]

    covered = {adapter.match(path, method)[0] for method, path in calls}

    assert covered == {rule.endpoint for rule in app.url_map.iter_rules()}


def test_every_route_is_authenticated_or_listed_as_public(app):
    views = {rule.endpoint: app.view_functions[rule.endpoint] for rule in app.url_map.iter_rules()}

    assert {
        name for name, view in views.items() if not requires_authentication(view)
    } == PUBLIC_ENDPOINTS


def test_no_route_creates_an_account_without_an_invitation(scenario, database):
    scenario.ids["code"] = "a" * 32
    existing_ids = "', '".join(caller.id for caller in scenario.callers[1:])
    session_ending_routes = ("logout", "/account/password", "DELETE /account", "decline")
    routes = sorted(EXPECTED_RESULTS, key=lambda route: route.endswith(session_ending_routes))

    for route in routes:
        for caller in scenario.callers:
            call_route(scenario, caller, route)

    assert count_rows(database, f"users WHERE id NOT IN ('{existing_ids}')") == 0
