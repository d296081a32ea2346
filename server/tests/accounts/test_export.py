import json
import re
import tracemalloc

import pytest

from entretempo.accounts.schemas import AccountExport
from tests.support.factories import (
    MIXED_TEXT,
    create_client,
    insert_journal,
    post_thought_log,
    publish_consent,
    put_check_in,
)


def download_export(client):
    return client.get("/account/export", buffered=True)


def test_export_holds_the_account_consents_links_and_entries(client):
    check_in = put_check_in(client).json
    thought_log = post_thought_log(client).json

    export = download_export(client).json

    assert export.keys() == AccountExport.model_json_schema()["properties"].keys()
    assert export["account"] == client.get("/account").json
    assert export["consents"] == client.get("/consents").json["items"]
    assert [link["psychologistName"] for link in export["careLinks"]] == ["Dra. Exemplo"]
    assert (export["checkIns"], export["thoughtLogs"]) == ([check_in], [thought_log])


def test_export_is_an_uncached_attachment_with_a_neutral_name(client):
    headers = download_export(client).headers

    assert re.fullmatch(
        r"attachment; filename=entretempo-[\d-]{10}\.json", headers["Content-Disposition"]
    )
    assert headers["Cache-Control"] == "no-store"


def test_export_returns_text_unchanged(client):
    longest_note = "a" * 499 + "😟"
    put_check_in(client, note=longest_note)
    post_thought_log(client, situation=MIXED_TEXT)

    export = download_export(client).json

    assert export["checkIns"][0]["note"] == longest_note
    assert export["thoughtLogs"][0]["situation"] == MIXED_TEXT


def test_export_holds_neither_the_alias_nor_another_clients_entries(client, psychologist):
    put_check_in(create_client(psychologist))

    response = download_export(client)

    assert "Client A" not in response.text
    assert response.json["checkIns"] == []


def test_export_works_without_the_current_consent(app, client):
    put_check_in(client)
    publish_consent(app, "2")

    assert len(download_export(client).json["checkIns"]) == 1


@pytest.mark.parametrize("kind", ["checkins", "thoughtlogs"])
def test_export_pages_work_without_the_current_consent(app, client, kind):
    insert_journal(client, day_count=3, log_count=3)
    expected = client.get(f"/{kind}?limit=2").json
    publish_consent(app, "2")

    assert client.get(f"/account/export/{kind}?limit=2").json == expected


def test_ten_years_export_within_bounded_memory(client):
    insert_journal(client, day_count=3650, log_count=5000, text="x" * 2000)

    tracemalloc.start()
    with client.get("/account/export") as response:
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()
        body = response.data

    export = json.loads(body)
    assert (len(export["checkIns"]), len(export["thoughtLogs"])) == (3650, 5000)
    assert peak_bytes < 4_000_000 < len(body) / 5
