"""A loopback HTTP server that plays an external system."""

import logging
import threading
from contextlib import contextmanager

from werkzeug import Request
from werkzeug.serving import make_server

logging.getLogger("werkzeug").setLevel(logging.WARNING)


@contextmanager
def serve_http(handle_request):
    """Yield the base URL of a server that answers with handle_request(request) -> Response."""
    server = make_server("127.0.0.1", 0, Request.application(handle_request), threaded=True)
    threading.Thread(target=server.serve_forever, args=(0.02,), daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
