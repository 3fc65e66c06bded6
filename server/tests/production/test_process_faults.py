import json
import signal
import subprocess
from concurrent.futures import ThreadPoolExecutor

import httpx
import psutil
import psycopg
import pytest
from sqlalchemy import text

from campus_guide.database import db
from campus_guide.job_queue import configure_in_transaction
from campus_guide.weather.jobs import refresh_weather
from tests.support.alert_records import create_authorization
from tests.support.content_records import build_album_body
from tests.support.processes import (
    BIN_DIRECTORY,
    build_environment,
    get_status_code,
    start_api,
    start_process,
    start_worker,
    wait_until,
)
from tests.support.records import create_campus

CAMPUSES_CSV = "id,name,lat,lng,timezone\nharbor,Harbor,41,-71,UTC\n"


@pytest.fixture
def environment(config):
    return build_environment(config.database_url)


@pytest.fixture
def other_connection(config):
    with psycopg.connect(config.database_url) as connection:
        yield connection


def query_value(statement):
    db.session.rollback()
    return db.session.scalar(text(statement))


def wait_for_blocked_statement():
    statement = (
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    wait_until(lambda: query_value(statement))


def test_acknowledged_write_survives_killed_api_process(environment):
    headers = create_authorization("content")
    with start_api(environment, process_count=1) as (master, base_url):
        httpx.put(f"{base_url}/admin/albums/a", json=build_album_body(), headers=headers)
        [api_process] = psutil.Process(master.pid).children()

        api_process.kill()

        assert wait_until(lambda: get_status_code(f"{base_url}/albums/a")) == 200


def test_api_finishes_running_request_on_sigterm(environment, other_connection):
    environment["STATEMENT_TIMEOUT_MS"] = "60000"
    with start_api(environment) as (master, base_url), ThreadPoolExecutor() as executor:
        other_connection.execute("LOCK TABLE campuses")
        status_future = executor.submit(get_status_code, f"{base_url}/campuses")
        wait_for_blocked_statement()

        master.terminate()
        other_connection.rollback()

        assert (status_future.result(), master.wait(60)) == (200, 0)


def test_worker_exits_cleanly_on_sigterm(config, client):
    with start_worker(config.database_url) as worker:
        wait_until(lambda: client.get("/health/worker").status_code == 200)

        worker.send_signal(signal.SIGTERM)

        assert worker.wait(60) == 0


def test_worker_releases_lock_of_job_whose_worker_died(config):
    configure_in_transaction(refresh_weather).defer(timestamp=0)
    db.session.execute(text("UPDATE procrastinate_jobs SET status = 'doing'"))
    waiting_job_id = configure_in_transaction(refresh_weather).defer(timestamp=1)
    db.session.commit()
    statement = f"SELECT count(*) FROM procrastinate_jobs WHERE id = {waiting_job_id}"

    with start_worker(config.database_url):
        assert wait_until(lambda: query_value(statement) == 0)


def test_killed_import_changes_nothing(environment, other_connection, write_file, client):
    create_campus("north")
    arguments = ["campus-guide", "import", "campuses", "--remove-missing"]
    # Pauses the import at its insert, after it has deleted `north`.
    other_connection.execute("INSERT INTO campuses VALUES ('harbor', '', 0, 0, '')")

    with start_process([*arguments, write_file("campuses.csv", CAMPUSES_CSV)], environment):
        wait_for_blocked_statement()
    other_connection.rollback()

    assert [campus["id"] for campus in client.get("/campuses").json] == ["north"]


@pytest.mark.parametrize(
    "command", ["gunicorn --check-config campus_guide.wsgi:app", "campus-guide worker"]
)
def test_start_names_missing_variable(environment, command):
    executable, *arguments = command.split()

    result = subprocess.run(
        [BIN_DIRECTORY / executable, *arguments],
        env=environment | {"SECRET_KEY": ""},
        capture_output=True,
        text=True,
        check=False,
    )

    assert result.returncode != 0
    assert "SECRET_KEY is not set" in result.stderr


def test_access_log_has_request_id_and_no_request_data(environment, capfd):
    with start_api(environment, process_count=1) as (_, base_url):
        response = httpx.get(f"{base_url}/people/private-id?from=42.123,-88.456")

    log_line = capfd.readouterr().err.splitlines()[-1]

    assert json.loads(log_line)["request_id"] == response.headers["X-Request-ID"]
    assert not any(value in log_line for value in ("private-id", "42.123", "127.0.0.1"))
