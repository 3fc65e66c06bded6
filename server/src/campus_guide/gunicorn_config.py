"""Production settings: `gunicorn -c python:campus_guide.gunicorn_config campus_guide.wsgi:app`."""

import gc
import os
import random
import sys
from typing import Any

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


def when_ready(_server: Any) -> None:
    """Exclude the preloaded objects from garbage collection, which pauses every thread."""
    gc.freeze()


if sys.platform == "linux":

    def pre_fork(server: Any, worker: Any) -> None:
        """Choose the core with the fewest API processes, at random among equals."""
        used_cores = [other_worker.core for other_worker in server.WORKERS.values()]
        cores = list(os.sched_getaffinity(0))
        random.shuffle(cores)
        worker.core = min(cores, key=used_cores.count)

    def post_fork(_server: Any, worker: Any) -> None:
        """Keep a process's threads on one core, where passing the GIL costs far less CPU."""
        os.sched_setaffinity(0, {worker.core})
