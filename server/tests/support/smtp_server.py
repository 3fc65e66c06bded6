"""A loopback SMTP server that keeps the messages it receives."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class Inbox:
    def __init__(self, recipient_reply):
        self.port = find_free_port()
        self.messages = []
        self._recipient_reply = recipient_reply

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self._recipient_reply.format(address=address)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def serve_smtp(recipient_reply="250 OK", **controller_options):
    inbox = Inbox(recipient_reply)
    controller = Controller(inbox, "127.0.0.1", inbox.port, ready_timeout=60, **controller_options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
