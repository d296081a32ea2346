"""Outgoing mail."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from entretempo.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 20


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any TLS certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.mail_use_ssl:
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
            if settings.mail_use_tls:
                host.starttls(context=context)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    default_sender = f"Entretempo <no-reply@{settings.public_base_url.host}>"
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_default_sender or default_sender
    app.config["MAIL_SUPPRESS_SEND"] = settings.mail_suppress_send
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))
