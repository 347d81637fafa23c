"""A local SMTP server that keeps the messages it receives in memory."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import LOOPBACK_ADDRESS, find_free_port
from saltbush.schemas import ApiModel


class ReceivedEmail(ApiModel):
    recipient: str
    subject: str
    link: str
    code: str
    received_at: datetime


class Mailbox:
    def __init__(self, port: int) -> None:
        self.port = port
        self.emails: list[ReceivedEmail] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = next(message.iter_parts()).get_content()
        [(link, code)] = re.findall(r"(http\S+code=(\S+))", text)
        email = ReceivedEmail(
            recipient=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            link=link,
            code=code,
            received_at=datetime.now(UTC),
        )
        self.emails.insert(0, email)
        return "250 OK"

    async def list_emails(self) -> list[ReceivedEmail]:
        """Returns the newest e-mails first."""
        return self.emails[:20]


@contextmanager
def run_mailbox() -> Iterator[Mailbox]:
    mailbox = Mailbox(find_free_port())
    controller = Controller(
        mailbox, LOOPBACK_ADDRESS, mailbox.port, server_hostname="localhost", ready_timeout=30
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
