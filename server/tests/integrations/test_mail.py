import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from campus_guide.integrations import mail
from campus_guide.integrations.mail import MailDeliveryError, RecipientRejectedError, SmtpMailer
from tests.support.smtp_server import serve_smtp

RECIPIENT = "ada@university.example"
SENDER = "Campus Guide <guide@university.example>"


def send_message(smtp_url, **options):
    SmtpMailer(smtp_url, SENDER, **options).send_message(RECIPIENT, "Subject", "Grüße")


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_tls_context(certificate_authority, tls_context, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield tls_context


@pytest.fixture
def treat_host_as_remote(monkeypatch):
    monkeypatch.setattr(mail, "is_loopback_host", lambda _host: False)


def test_send_message_delivers_to_loopback_host_without_tls():
    with serve_smtp() as inbox:
        send_message(f"smtp://127.0.0.1:{inbox.port}")

    [message] = inbox.messages
    assert (message["From"], message["To"]) == (SENDER, RECIPIENT)
    assert message.get_content().strip() == "Grüße"


def test_send_message_delivers_over_implicit_tls(trusted_tls_context):
    with serve_smtp(ssl_context=trusted_tls_context) as inbox:
        send_message(f"smtps://127.0.0.1:{inbox.port}")

    assert len(inbox.messages) == 1


def test_send_message_refuses_untrusted_certificate(tls_context):
    with (
        serve_smtp(ssl_context=tls_context) as inbox,
        pytest.raises(MailDeliveryError, match="SSLCertVerificationError"),
    ):
        send_message(f"smtps://127.0.0.1:{inbox.port}")


@pytest.mark.usefixtures("treat_host_as_remote")
def test_send_message_logs_in_with_decoded_credentials_after_starttls(trusted_tls_context):
    logins = []

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    options = {"tls_context": trusted_tls_context, "require_starttls": True}
    with serve_smtp(authenticator=authenticate, **options) as inbox:
        send_message(f"smtp://guide:p%40ss@127.0.0.1:{inbox.port}")

    assert logins == [(b"guide", b"p@ss")]


@pytest.mark.usefixtures("treat_host_as_remote")
def test_send_message_refuses_remote_host_without_starttls():
    with serve_smtp() as inbox, pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        send_message(f"smtp://127.0.0.1:{inbox.port}")


@pytest.mark.parametrize(
    ("reply_code", "expected_type"), [(550, RecipientRejectedError), (451, MailDeliveryError)]
)
def test_refused_recipient_raises_error_without_address(reply_code, expected_type):
    with (
        serve_smtp(recipient_reply=f"{reply_code} {{address}} refused") as inbox,
        pytest.raises(MailDeliveryError) as error,
    ):
        send_message(f"smtp://127.0.0.1:{inbox.port}")

    assert error.type is expected_type
    assert RECIPIENT not in str(error.value)


def test_send_message_times_out_on_silent_server():
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailDeliveryError):
        send_message(f"smtp://127.0.0.1:{listener.getsockname()[1]}", timeout_s=0.1)


@pytest.mark.parametrize(
    ("host", "is_expected"),
    [("localhost", True), ("::1", True), ("192.0.2.1", False), ("localhost.example", False)],
)
def test_is_loopback_host(host, is_expected):
    assert mail.is_loopback_host(host) is is_expected
