"""Outgoing mail over SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from ipaddress import ip_address
from typing import Protocol
from urllib.parse import unquote, urlsplit

SMTP_TIMEOUT_S = 10.0
DEFAULT_PORT_BY_SCHEME = {"smtp": 587, "smtps": 465}


class MailDeliveryError(Exception):
    """The mail server did not accept a message. The error message holds no address."""


class RecipientRejectedError(MailDeliveryError):
    """The mail server works, but permanently refuses this recipient."""


class Mailer(Protocol):
    def send_message(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise MailDeliveryError."""


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


class SmtpMailer:
    """Sends over implicit TLS (smtps://) or STARTTLS (smtp://), which only loopback may skip."""

    def __init__(self, smtp_url: str, sender: str, timeout_s: float = SMTP_TIMEOUT_S) -> None:
        url = urlsplit(smtp_url)
        if url.scheme not in DEFAULT_PORT_BY_SCHEME or not url.hostname:
            raise ValueError("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
        self._has_implicit_tls = url.scheme == "smtps"
        self._host = url.hostname
        self._port = url.port or DEFAULT_PORT_BY_SCHEME[url.scheme]
        self._username = unquote(url.username or "")
        self._password = unquote(url.password or "")
        self._sender = sender
        self._timeout_s = timeout_s

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        message = self._build_message(recipient, subject, body)
        try:
            with self._connect() as connection:
                self._authenticate(connection)
                connection.send_message(message)
        # The original exceptions are dropped because SMTP replies quote the recipient's address.
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            error_type = RecipientRejectedError if reply_code >= 500 else MailDeliveryError
            raise error_type(f"{self._host} refused the recipient with code {reply_code}") from None
        except OSError as error:
            raise MailDeliveryError(
                f"SMTP delivery to {self._host}:{self._port} failed: {type(error).__name__}"
            ) from None

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        _, sender_address = parseaddr(self._sender)
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(body)
        return message

    def _connect(self) -> smtplib.SMTP:
        if self._has_implicit_tls:
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self._host, self._port, timeout=self._timeout_s, context=context
            )
        return smtplib.SMTP(self._host, self._port, timeout=self._timeout_s)

    def _authenticate(self, connection: smtplib.SMTP) -> None:
        if not self._has_implicit_tls and not is_loopback_host(self._host):
            connection.starttls(context=ssl.create_default_context())
        if self._username:
            connection.login(self._username, self._password)
