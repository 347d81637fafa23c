"""Sends e-mail by SMTP."""

import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from saltbush.auth.settings import AuthSettings
from saltbush.errors import ApiError

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_S = 8


class UndeliverableEmailError(ApiError):
    def __init__(self) -> None:
        message = "We couldn't deliver to that address. Check it and try again."
        super().__init__(422, "undeliverable_email", message)


@dataclass(frozen=True)
class Mailer:
    settings: AuthSettings

    async def send_email(self, recipient: str, subject: str, text: str, html: str) -> None:
        # The header parser would decode an RFC 2047 encoded word into a different address.
        if "=?" in recipient:
            raise UndeliverableEmailError
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.public_url.host)
        message.set_content(text)
        message.add_alternative(html, subtype="html")
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                local_hostname=settings.public_url.host,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_S,
            )
        # SMTPNotSupported means a non-ASCII address and a mail server without SMTPUTF8.
        except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPNotSupported):
            raise UndeliverableEmailError from None
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("Sending through smtp_host=%s failed: %s", settings.smtp_host, error)
            error_message = "We couldn't send the email just now. Try again in a moment."
            raise ApiError(503, "mail_unavailable", error_message) from None
