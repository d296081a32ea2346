from datetime import datetime, timedelta, timezone

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.database import record_statements
from tests.support.factories import (
    create_client,
    create_psychologist,
    insert_journal,
    post_thought_log,
    put_check_in,
)


def read_all_pages(client, path, limit):
    items, query = [], {"limit": limit}
    while True:
        page = client.get(path, query_string=query).json
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        query["cursor"] = page["nextCursor"]


def list_days(history):
    return [[entry["day"] for entry in history[kind]] for kind in ("checkIns", "thoughtLogs")]


def test_late_evening_entries_stay_in_their_month_for_both_roles(app, time_machine):
    saved_at = datetime.fromisoformat("2027-01-31T22:30:00.123-03:00")
    time_machine.move_to(saved_at.timestamp())
    psychologist = create_psychologist(app)
    client = create_client(psychologist)

    put_check_in(client, saved_at)
    post_thought_log(client, saved_at)

    january = client.get("/history?month=2027-01").json
    assert list_days(january) == [["2027-01-31"], ["2027-01-31"]]
    assert january["checkIns"][0]["updatedAt"] == "2027-01-31T22:30:00.123-03:00"
    assert january["thoughtLogs"][0]["occurredAt"] == "2027-01-31T22:30:00.123-03:00"
    assert psychologist.get(f"/history?month=2027-01&clientId={client.id}").json == january
    assert list_days(client.get("/history?month=2027-02").json) == [[], []]


def test_check_ins_on_either_side_of_local_midnight_are_two_days(app, time_machine):
    evening = datetime.fromisoformat("2027-03-10T21:00:00-03:00")
    time_machine.move_to(evening.timestamp())
    client = create_client(create_psychologist(app))
    time_machine.shift(timedelta(hours=4))

    put_check_in(client, evening)
    put_check_in(client, evening + timedelta(hours=3, minutes=30))

    history = client.get("/history?month=2027-03").json
    assert list_days(history) == [["2027-03-11", "2027-03-10"], []]


@given(minutes=st.integers(0, 10 * 365 * 24 * 60), quarter_hours=st.integers(-48, 56))
def test_log_is_in_the_month_of_its_local_date_in_any_offset(client, minutes, quarter_hours):
    zone = timezone(timedelta(minutes=15 * quarter_hours))
    local_time = datetime(2010, 1, 1, tzinfo=zone) + timedelta(minutes=minutes)
    occurred_at = local_time.isoformat(timespec="milliseconds")

    log = post_thought_log(client, occurredAt=occurred_at).json

    assert (log["day"], log["occurredAt"]) == (occurred_at[:10], occurred_at)
    assert log in client.get(f"/history?month={occurred_at[:7]}").json["thoughtLogs"]


def test_month_holds_exactly_its_own_days(client):
    insert_journal(client, day_count=90, log_count=1)

    check_in_days, _ = list_days(client.get("/history?month=2025-11").json)

    assert check_in_days == [f"2025-11-{day:02}" for day in range(30, 0, -1)]


@pytest.mark.parametrize("limit", [1, 7, 25, 100])
def test_paging_skips_and_repeats_no_log_when_timestamps_are_shared(client, limit):
    insert_journal(client, day_count=1, log_count=25)

    items = read_all_pages(client, "/thoughtlogs", limit)

    timestamps = [item["occurredAt"] for item in items]
    assert len({item["id"] for item in items}) == len(items) == 25
    assert timestamps == sorted(timestamps, reverse=True)


def test_check_ins_are_paged_newest_first(client):
    insert_journal(client, day_count=31, log_count=1)

    days = [item["day"] for item in read_all_pages(client, "/checkins", 7)]

    assert days == [f"2025-12-{day:02}" for day in range(31, 0, -1)]


def test_ten_years_cost_the_same_queries_and_rows_as_one_month(client, psychologist):
    long_journal_client = create_client(psychologist)
    insert_journal(client, day_count=31, log_count=310)
    insert_journal(long_journal_client, day_count=3650, log_count=5000)

    def measure_reads(reader):
        sizes = []
        paths = ["/checkins", "/thoughtlogs", "/history?month=2025-12"]
        statements = record_statements(
            lambda: sizes.extend(len(reader.get(path).data) for path in paths)
        )
        return statements, sizes

    assert measure_reads(long_journal_client) == measure_reads(client)


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/history", {"month": "required"}),
        ("/history?month=2027-13", {"month": "invalid"}),
        ("/history?month=0000-01", {"month": "invalid"}),
        ("/history?month=2027-01%0A", {"month": "invalid"}),
        ("/checkins?limit=0", {"limit": "invalid"}),
        ("/checkins?limit=101", {"limit": "invalid"}),
        ("/checkins?clientId=7", {"clientId": "invalid"}),
        ("/checkins?cursor=abc", {"cursor": "invalid"}),
        ("/thoughtlogs?cursor=ção", {"cursor": "invalid"}),
    ],
)
def test_invalid_query_names_its_parameter(client, path, fields):
    response = client.get(path)

    assert (response.status_code, response.json["fields"]) == (422, fields)
