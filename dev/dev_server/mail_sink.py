"""An SMTP server on MAIL_SERVER:MAIL_PORT that prints each message and delivers none."""

import asyncio
import contextlib
import os
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


class PrintingHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        text = "\n".join(body.get_content().splitlines()) if body else ""
        # e2e/support/mailbox.ts parses this format.
        print(f"To: {message['To']}\nSubject: {message['Subject']}\n\n{text}\n-- end of message")
        return "250 OK"


async def serve_smtp(host: str, port: int) -> None:
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(PrintingHandler(), hostname=host), host, port)
    await server.serve_forever()


if __name__ == "__main__":
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(os.environ["MAIL_SERVER"], int(os.environ["MAIL_PORT"])))
