import pytest
from cryptography.fernet import Fernet, MultiFernet

from entretempo import key_rotation
from tests.support.database import dump_database
from tests.support.factories import (
    create_client,
    create_invitation,
    insert_journal,
    post_thought_log,
    put_check_in,
)


@pytest.fixture
def use_keys(app, monkeypatch):
    def set_cipher(*keys):
        monkeypatch.setitem(app.extensions, "cipher", MultiFernet(map(Fernet, keys)))

    return set_cipher


def test_dump_holds_no_entry_text_alias_or_code(psychologist, environment):
    text = "unmistakable words"
    client = create_client(psychologist, alias=text)
    invitation = create_invitation(psychologist, text)
    fields = [
        "situation",
        "automaticThought",
        "bodyReactions",
        "behaviour",
        "evidenceFor",
        "evidenceAgainst",
        "alternativeReading",
    ]
    assert put_check_in(client, note=text).status_code == 200
    assert post_thought_log(client, **dict.fromkeys(fields, text)).status_code == 201

    dump = dump_database(environment)

    assert client.id in dump
    assert text not in dump
    assert invitation["code"] not in dump


def test_rotation_lets_the_old_key_be_dropped(
    run_command, use_keys, environment, psychologist, client, invitation, monkeypatch
):
    def read_encrypted_fields():
        responses = [
            client.get("/checkins"),
            client.get("/thoughtlogs"),
            psychologist.get("/clients"),
            psychologist.get("/invitations"),
        ]
        return [response.json["items"] for response in responses]

    insert_journal(client, day_count=5, log_count=5)
    expected = read_encrypted_fields()
    new_key = Fernet.generate_key()
    use_keys(new_key, environment["ENCRYPTION_KEYS"])
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 2)

    result = run_command("keys", "rotate")

    use_keys(new_key)
    assert "check_ins: 5 rows re-encrypted" in result.output
    assert read_encrypted_fields() == expected


def test_rotation_stops_when_a_key_is_missing(run_command, use_keys, client):
    use_keys(Fernet.generate_key())

    result = run_command("keys", "rotate")

    assert result.exit_code == 1
    assert "none of ENCRYPTION_KEYS decrypts" in result.output
