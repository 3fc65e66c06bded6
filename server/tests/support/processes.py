"""Real server processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx

from tests.support.application import SECRET_KEY

BIN_DIRECTORY = Path(sys.executable).parent
OPTIONAL_VARIABLES = ("SMTP_URL", "PUSH_GATEWAY_URL", "WEATHER_API_URL")


def wait_until(get_result, timeout_s=60, interval_s=0.05):
    """Return the first truthy value of get_result."""
    deadline = time.monotonic() + timeout_s
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"the condition was still false after {timeout_s} s")
        time.sleep(interval_s)
    return result


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def build_environment(database_url, **variables):
    return {
        **os.environ,
        **dict.fromkeys(OPTIONAL_VARIABLES, ""),
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "TRUSTED_PROXY_COUNT": "0",
        **variables,
    }


@contextmanager
def start_process(arguments, environment, **popen_options):
    """Run an executable of the virtual environment, and kill its process group on exit."""
    command = [BIN_DIRECTORY / arguments[0], *arguments[1:]]
    with subprocess.Popen(
        command, env=environment, start_new_session=True, **popen_options
    ) as process:
        try:
            yield process
        finally:
            if process.poll() is None:
                os.killpg(process.pid, 9)


def start_worker(database_url, **variables):
    return start_process(["campus-guide", "worker"], build_environment(database_url, **variables))


def get_status_code(url):
    """Return the status of a GET request to url, or None when the connection fails."""
    try:
        return httpx.get(url, timeout=30).status_code
    except httpx.TransportError:
        return None


@contextmanager
def start_api(environment, wsgi_app="campus_guide.wsgi:app", process_count=2, **popen_options):
    """Yield the gunicorn process and its base URL, once the API answers."""
    address = f"127.0.0.1:{find_free_port()}"
    arguments = ["gunicorn", "-c", "python:campus_guide.gunicorn_config", "-b", address]
    arguments += ["--workers", str(process_count), wsgi_app]
    with start_process(arguments, environment, **popen_options) as process:
        wait_until(lambda: get_status_code(f"http://{address}/health"))
        yield process, f"http://{address}"
