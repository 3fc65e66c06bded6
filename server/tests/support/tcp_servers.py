"""Loopback TCP servers that play a restarting database and a hanging external server."""

import socket
import threading
from contextlib import contextmanager, suppress

from sqlalchemy import make_url


class DatabaseProxy:
    """Forwards to the test database. While it is down, it drops old and new connections."""

    def __init__(self, listener, database_url):
        self._target = make_url(database_url)
        proxy_url = self._target.set(host="127.0.0.1", port=listener.getsockname()[1])
        self.database_url = proxy_url.render_as_string(hide_password=False)
        self._is_up = True
        self._sockets = []
        threading.Thread(target=self._accept_connections, args=(listener,), daemon=True).start()

    def stop(self):
        self._is_up = False
        while self._sockets:
            with suppress(OSError), self._sockets.pop() as connection:
                connection.shutdown(socket.SHUT_RDWR)

    def start(self):
        self._is_up = True

    def _accept_connections(self, listener):
        with suppress(OSError):
            while True:
                client, _address = listener.accept()
                if not self._is_up:
                    client.close()
                    continue
                server = socket.create_connection((self._target.host, self._target.port or 5432))
                self._sockets += [client, server]
                for pair in ((client, server), (server, client)):
                    threading.Thread(target=_forward_bytes, args=pair, daemon=True).start()


def _forward_bytes(source, destination):
    with suppress(OSError):
        while chunk := source.recv(65536):
            destination.sendall(chunk)
        destination.shutdown(socket.SHUT_WR)


@contextmanager
def serve_database_proxy(database_url):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        proxy = DatabaseProxy(listener, database_url)
        try:
            yield proxy
        finally:
            proxy.stop()


@contextmanager
def serve_silence():
    """Yield the port of a server that completes connections and never sends a byte."""
    with socket.create_server(("127.0.0.1", 0), backlog=128) as listener:
        yield listener.getsockname()[1]
