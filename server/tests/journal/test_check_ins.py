import random
from datetime import datetime, timedelta
from functools import partial

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tests.support.api import get_error, run_concurrently
from tests.support.factories import MIXED_TEXT, SAO_PAULO, build_check_in, put_check_in

STORABLE_CHARACTERS = st.characters(codec="utf-8", exclude_characters="\0")


@pytest.fixture
def noon(client, time_machine):
    """Freeze the clock at noon of the day after the client's consent."""
    tomorrow = datetime.now(SAO_PAULO) + timedelta(days=1)
    noon = tomorrow.replace(hour=12, minute=0, second=0, microsecond=0)
    time_machine.move_to(noon.timestamp(), tick=False)
    return noon


def list_check_ins(client):
    return client.get("/checkins").json["items"]


def test_saved_check_in_comes_back_as_sent(client):
    body = build_check_in()

    response = client.put("/checkins/today", body)

    assert response.json.items() >= body.items()
    assert list_check_ins(client) == [response.json]


def test_second_check_in_of_a_day_replaces_the_first(client, noon):
    first = put_check_in(client, noon).json

    put_check_in(client, noon + timedelta(milliseconds=1), emotion="joy", intensity=2, note=None)

    [stored] = list_check_ins(client)
    assert (stored["emotion"], stored["intensity"], stored["note"]) == ("joy", 2, None)
    assert (stored["id"], stored["createdAt"]) == (first["id"], first["createdAt"])


@pytest.mark.parametrize("minutes_earlier", [0, 10])
def test_version_that_is_not_later_loses_and_gets_the_winner(client, noon, minutes_earlier):
    expected = put_check_in(client, noon).json

    response = put_check_in(client, noon - timedelta(minutes=minutes_earlier), emotion="joy")

    assert (response.status_code, response.json) == (200, expected)


def test_fifty_concurrent_writes_leave_the_latest(client, noon):
    writes = [
        partial(put_check_in, client, noon + timedelta(seconds=index), note=str(index))
        for index in random.Random(0).sample(range(50), 50)
    ]

    responses = run_concurrently(writes)

    assert {response.status_code for response in responses} == {200}
    assert [item["note"] for item in list_check_ins(client)] == ["49"]


def test_late_sync_keeps_the_day_of_saving(client, noon, time_machine):
    time_machine.shift(timedelta(days=2))

    assert put_check_in(client, noon).json["day"] == noon.date().isoformat()


def test_day_must_be_the_date_of_updated_at(client, noon):
    response = put_check_in(client, noon, day=(noon.date() - timedelta(days=1)).isoformat())

    assert get_error(response) == (422, "day_mismatch")


@pytest.mark.parametrize(("minutes", "status"), [(-61, 422), (-59, 200), (59, 200), (61, 422)])
def test_clock_may_be_an_hour_before_the_consent_or_after_the_server(client, minutes, status):
    saved_at = datetime.now(SAO_PAULO) + timedelta(minutes=minutes)

    assert put_check_in(client, saved_at).status_code == status


def test_clock_skew_reports_the_server_time(client, noon):
    response = put_check_in(client, noon + timedelta(days=3))

    assert get_error(response) == (422, "clock_skew")
    assert datetime.fromisoformat(response.json["serverTime"]) == noon


@given(note=st.text(STORABLE_CHARACTERS, max_size=500))
@example(note="a" * 499 + "😟")
@example(note=MIXED_TEXT)
@example(note=" \n\t\u00a0")
def test_note_is_stored_unchanged_unless_it_is_blank(client, noon, database, note):
    database.execute("DELETE FROM check_ins")

    put_check_in(client, noon, note=note)

    assert list_check_ins(client)[0]["note"] == (note if note.strip() else None)


@pytest.mark.parametrize(
    ("field", "value", "reason"),
    [
        ("note", "a" * 500 + "😟", "too_long"),
        ("note", "a\0b", "invalid"),
        ("note", "a\ud83db", "invalid"),
        ("emotion", "boredom", "invalid"),
        ("intensity", 0, "invalid"),
        ("intensity", 6, "invalid"),
        ("intensity", True, "invalid"),
        ("intensity", "3", "invalid"),
        ("day", "2027-02-30", "invalid"),
        ("day", 0, "invalid"),
        ("updatedAt", 5, "invalid"),
        ("updatedAt", "1800000000", "invalid"),
        ("updatedAt", "2027-01-31T22:30:00", "invalid"),
        ("updatedAt", "2027-01-31T22:30:00+23:00", "invalid"),
        ("updatedAt", "0001-01-01T00:00:00+14:00", "invalid"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_invalid_field_is_named_with_its_reason(client, field, value, reason):
    response = put_check_in(client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert response.json["fields"] == {field: reason}


def test_missing_fields_are_required(client):
    fields = client.put("/checkins/today", {}).json["fields"]

    assert fields == dict.fromkeys(["day", "emotion", "intensity", "updatedAt"], "required")
