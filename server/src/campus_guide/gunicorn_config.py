"""Production settings: `gunicorn -c python:campus_guide.gunicorn_config campus_guide.wsgi:app`."""

import os

from campus_guide.database import POOL_SIZE

workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
worker_class = "gthread"
threads = POOL_SIZE
# Longer than a proxy's idle timeout, so that the proxy never reuses a closed connection.
keepalive = 75
graceful_timeout = 20
# A configuration error stops the server at start, and the processes share imported code.
preload_app = True
# The application writes the access log, without client addresses or query strings.
accesslog = None
# Signals control the server, so several instances on one host share no socket file.
control_socket_disable = True
