import re

import pytest

from tests.support.api import get_error
from tests.support.database import count_rows, dump_database
from tests.support.factories import post_login, publish_consent, put_check_in

ENGLISH = {"Accept-Language": "en-US"}


def publish_version(run_command, version, *options, controller="Clínica Nova"):
    return run_command(
        "consent",
        "publish",
        "--version",
        version,
        "--controller",
        controller,
        "--contact",
        "dpo@example.com",
        *options,
    )


@pytest.mark.parametrize(
    ("headers", "phrases"),
    [
        (ENGLISH, ["**sensitive health data**", "article 18", "18 or older", "real time"]),
        ({}, ["**dados sensíveis de saúde**", "artigo 18", "18 anos ou mais", "tempo real"]),
    ],
)
def test_text_is_complete_in_the_callers_language(unconsented_client, headers, phrases):
    text = unconsented_client.get("/consents/current", headers=headers).json["text"]

    expected = [*phrases, "Clínica Exemplo", "privacy@example.com", "188"]
    assert [phrase for phrase in expected if phrase not in text] == []
    assert not re.search(r"[{}]", text)


@pytest.mark.parametrize(
    ("headers", "phrase"), [(ENGLISH, "stored without encryption"), ({}, "sem criptografia")]
)
def test_text_says_which_data_is_not_encrypted(unconsented_client, headers, phrase):
    assert phrase in unconsented_client.get("/consents/current", headers=headers).json["text"]


def test_text_names_the_data_protection_officer(run_command, unconsented_client):
    officer = "Rui Lima, rui@example.com"
    publish_version(run_command, "2", "--officer", officer)

    text = unconsented_client.get("/consents/current", headers=ENGLISH).json["text"]

    assert f"Data protection officer: {officer}" in text


def test_nothing_is_recorded_before_acceptance(unconsented_client, database):
    assert get_error(put_check_in(unconsented_client)) == (403, "consent_required")
    assert count_rows(database, "check_ins") == 0


def test_acceptance_opens_the_journal(unconsented_client):
    response = unconsented_client.post("/consents", {"version": "1"})

    assert (response.json["consentRequired"], response.json["hasConsented"]) == (False, True)
    assert put_check_in(unconsented_client).status_code == 200


def test_repeated_acceptance_keeps_the_first_record(client):
    first = client.get("/consents").json

    response = client.post("/consents", {"version": "1"}, ENGLISH)

    assert response.status_code == 201
    assert client.get("/consents").json == first


def test_accepted_text_is_shown_again_as_it_was(run_command, unconsented_client):
    shown = unconsented_client.get("/consents/current", headers=ENGLISH).json
    unconsented_client.post("/consents", {"version": "1"}, ENGLISH)
    publish_version(run_command, "2")

    [accepted] = unconsented_client.get("/consents").json["items"]

    assert (accepted["version"], accepted["text"]) == ("1", shown["text"])


def test_new_version_needs_a_new_acceptance(run_command, client):
    publish_version(run_command, "2")

    account = client.get("/account").json
    assert (account["consentRequired"], account["hasConsented"]) == (True, True)
    assert get_error(put_check_in(client)) == (403, "consent_required")


def test_superseded_version_cannot_be_accepted(app, unconsented_client):
    publish_consent(app, "2")

    response = unconsented_client.post("/consents", {"version": "1"})

    assert get_error(response) == (409, "consent_outdated")


def test_psychologist_still_reads_entries_made_under_an_earlier_version(app, client, psychologist):
    put_check_in(client)
    publish_consent(app, "2")

    assert len(psychologist.get(f"/checkins?clientId={client.id}").json["items"]) == 1


def test_first_decline_leaves_no_data(unconsented_client, environment):
    response = unconsented_client.post("/consents/decline")

    assert response.status_code == 204
    assert unconsented_client.id not in dump_database(environment)


def test_later_decline_signs_out_and_keeps_everything(app, anonymous, client, database):
    put_check_in(client)
    publish_consent(app, "2")

    client.post("/consents/decline")

    assert get_error(client.get("/account")) == (401, "session_expired")
    assert post_login(anonymous, client.email).json["account"]["careLink"]["status"] == "active"
    assert count_rows(database, "check_ins") == 1


def test_publishing_the_same_version_again_changes_nothing(run_command, database):
    results = [publish_version(run_command, "2") for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]
    assert count_rows(database, "consent_documents WHERE version = '2'") == 2


def test_published_text_cannot_change(run_command):
    result = publish_version(run_command, "1", controller="Another Clinic")

    assert result.exit_code == 1
    assert "Choose a new version" in result.output


def test_journal_stays_closed_while_no_version_is_published(unconsented_client, database):
    database.execute("DELETE FROM consent_documents")

    assert get_error(unconsented_client.get("/consents/current")) == (503, "service_unavailable")
    assert get_error(put_check_in(unconsented_client)) == (403, "consent_required")
