from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.support.api import get_error, run_concurrently
from tests.support.database import count_rows
from tests.support.factories import (
    MIXED_TEXT,
    SAO_PAULO,
    build_thought_log,
    create_client,
    post_thought_log,
)

TEXT_FIELDS = [
    "situation",
    "automaticThought",
    "bodyReactions",
    "behaviour",
    "evidenceFor",
    "evidenceAgainst",
    "alternativeReading",
]
JOY = {"emotion": "joy", "intensity": 1}


def shift_now(**offset):
    return datetime.now(SAO_PAULO) + timedelta(**offset)


@pytest.fixture
def log(client):
    return post_thought_log(client).json


def test_log_is_saved_without_restructuring(client):
    body = build_thought_log()

    response = client.post("/thoughtlogs", body)

    saved = response.json
    assert response.status_code == 201
    assert (saved["id"], saved["occurredAt"]) == (body["id"], body["occurredAt"])
    assert (saved["restructured"], saved["alternativeReading"]) == (False, None)
    assert client.get(f"/thoughtlogs/{body['id']}").json == saved


@pytest.mark.parametrize("text", [MIXED_TEXT, "😟" * 2000], ids=["mixed", "longest"])
def test_psychologist_reads_every_field_unchanged(client, psychologist, text):
    fields = {**dict.fromkeys(TEXT_FIELDS, text), "restructured": True, "flaggedForSession": True}
    log_id = post_thought_log(client, **fields).json["id"]

    response = psychologist.get(f"/thoughtlogs/{log_id}?clientId={client.id}")

    assert response.json.items() >= fields.items()


def test_blank_optional_text_is_empty(client):
    saved = post_thought_log(client, behaviour=" \n", evidenceFor=" \n").json

    assert (saved["behaviour"], saved["evidenceFor"]) == ("", None)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        *[({field: "a" * 2001}, {field: "too_long"}) for field in TEXT_FIELDS],
        ({"situation": " \n"}, {"situation": "required"}),
        ({"automaticThought": ""}, {"automaticThought": "required"}),
        ({"emotions": []}, {"emotions": "required"}),
        ({"emotions": [JOY, JOY]}, {"emotions": "duplicate"}),
        ({"emotions": [{**JOY, "intensity": 6}]}, {"emotions": "invalid"}),
        ({"restructured": True}, {"alternativeReading": "required"}),
        ({"restructured": True, "alternativeReading": " "}, {"alternativeReading": "required"}),
        ({"occurredAt": "2999-01-01T00:00:00Z"}, {"occurredAt": "in_future"}),
        ({"evidenceFor": "\0"}, {"evidenceFor": "invalid"}),
    ],
)
def test_invalid_log_is_refused_and_nothing_is_saved(client, database, fields, expected):
    response = post_thought_log(client, **fields)

    assert (response.status_code, response.json["fields"]) == (422, expected)
    assert count_rows(database, "thought_logs") == 0


def test_fast_phone_clock_is_clock_skew_rather_than_a_future_event(client):
    assert get_error(post_thought_log(client, shift_now(days=1))) == (422, "clock_skew")


def test_simultaneous_repeats_create_one_log(client, database):
    responses = run_concurrently([partial(client.post, "/thoughtlogs", build_thought_log())] * 8)

    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]
    assert count_rows(database, "thought_logs") == 1


@pytest.mark.parametrize(("minutes", "expected"), [(1, "Edited"), (-1, "A meeting ran late")])
@pytest.mark.parametrize(
    ("method", "path"), [("PUT", "/thoughtlogs/{id}"), ("POST", "/thoughtlogs")]
)
def test_latest_version_wins(client, log, method, path, minutes, expected):
    edit = build_thought_log(shift_now(minutes=minutes), id=log["id"], situation="Edited")

    response = client.send_request(method, path.format(**log), edit)

    assert (response.status_code, response.json["situation"]) == (200, expected)
    assert response.json["createdAt"] == log["createdAt"]


def test_edit_moves_the_log_to_the_day_it_occurred(client, log):
    edit = build_thought_log(
        shift_now(minutes=1), id=log["id"], occurredAt="2020-02-29T23:30:00-04:00"
    )

    assert client.put(f"/thoughtlogs/{log['id']}", edit).json["day"] == "2020-02-29"


def test_edit_of_an_unknown_log_is_not_found(client):
    body = build_thought_log()

    assert get_error(client.put(f"/thoughtlogs/{body['id']}", body)) == (404, "not_found")


def test_edit_needs_the_same_id_in_path_and_body(client, log):
    response = client.put(f"/thoughtlogs/{log['id']}", build_thought_log())

    assert response.json["fields"] == {"id": "invalid"}


def test_deletion_is_repeatable(client, log):
    path = f"/thoughtlogs/{log['id']}"

    statuses = [client.delete(path).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_error(client.get(path)) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path"), [("PUT", "/thoughtlogs/{id}"), ("POST", "/thoughtlogs")]
)
def test_deleted_log_does_not_come_back(client, log, method, path):
    client.delete(f"/thoughtlogs/{log['id']}")

    response = client.send_request(method, path.format(**log), build_thought_log(id=log["id"]))

    assert get_error(response) == (410, "thought_log_deleted")


def test_deletion_wins_against_a_simultaneous_creation(client, database):
    for log_id in (str(uuid4()) for _ in range(10)):
        create = partial(post_thought_log, client, id=log_id)
        run_concurrently([create, partial(client.delete, f"/thoughtlogs/{log_id}")])

    assert count_rows(database, "thought_logs") == 0
    assert count_rows(database, "thought_log_tombstones") == 10


def test_another_client_cannot_take_over_an_id(client, psychologist, log):
    response = post_thought_log(create_client(psychologist), shift_now(minutes=1), id=log["id"])

    assert get_error(response) == (403, "access_denied")
    assert client.get(f"/thoughtlogs/{log['id']}").json == log


def test_another_clients_deletion_has_no_effect(client, psychologist, log):
    create_client(psychologist).delete(f"/thoughtlogs/{log['id']}")

    assert client.put(f"/thoughtlogs/{log['id']}", log).json == log
