import re
import ssl

import pytest
import trustme

from entretempo.mail import send_mail
from tests.support.mail import run_smtp_server


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture(params=["starttls", "implicit_tls"])
def tls_server(request, authority, server_settings, monkeypatch):
    is_implicit = request.param == "implicit_tls"
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    with run_smtp_server(**{"ssl_context" if is_implicit else "tls_context": context}) as server:
        monkeypatch.setattr(server_settings, "mail_port", server.port)
        monkeypatch.setattr(server_settings, "mail_use_tls", True)
        monkeypatch.setattr(server_settings, "mail_use_ssl", is_implicit)
        yield server


@pytest.mark.parametrize(
    ("language", "subject", "phrase"),
    [("en-US", "Reset your password", "15 minutes"), ("pt-BR", "Redefina sua senha", "Seu código")],
)
def test_mail_is_in_the_users_language_and_discreet(
    anonymous, psychologist, mailbox, language, subject, phrase
):
    anonymous.post(
        "/auth/password-reset", {"email": psychologist.email}, {"Accept-Language": language}
    )

    [message] = mailbox.read_messages()

    assert (message["To"], message["Subject"]) == (psychologist.email, subject)
    assert message["From"] == "Entretempo <no-reply@entretempo.example.com>"
    assert phrase in message.get_content()
    assert not re.search(
        r"therap|terap|psych|psic|journal|diário", message.get_content(), re.IGNORECASE
    )


def test_refused_mail_is_retried_with_a_working_code(client, mailbox):
    mailbox.handler.refusal_count = 2
    client.post("/account/email/code")

    code = mailbox.read_code(client.email)

    assert client.post("/account/email/confirm", {"verificationCode": code}).status_code == 200


def test_untrusted_certificate_is_refused(app, tls_server):
    with app.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        send_mail("ana@example.com", "Subject", "Body")

    assert tls_server.handler.messages == []


def test_trusted_certificate_is_accepted(app, tls_server, authority, monkeypatch):
    with authority.cert_pem.tempfile() as certificate_path, app.app_context():
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        send_mail("ana@example.com", "Subject", "Body")

    assert len(tls_server.handler.messages) == 1


def test_server_without_tls_gets_nothing_when_tls_is_required(
    app, smtp_server, server_settings, monkeypatch
):
    monkeypatch.setattr(server_settings, "mail_use_tls", True)

    with app.app_context(), pytest.raises(OSError, match="STARTTLS"):
        send_mail("ana@example.com", "Subject", "Body")

    assert smtp_server.handler.messages == []
