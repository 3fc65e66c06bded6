import httpx
import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from campus_guide.database import db
from campus_guide.health.worker_status import is_worker_running
from tests.support.alert_records import build_emergency, create_authorization, create_device
from tests.support.processes import (
    build_environment,
    get_status_code,
    start_api,
    start_worker,
    wait_until,
)
from tests.support.push_gateway import serve_gateway
from tests.support.records import create_campus
from tests.support.tcp_servers import serve_database_proxy


@pytest.fixture
def proxy(config):
    with serve_database_proxy(config.database_url) as database_proxy:
        yield database_proxy


@pytest.fixture
def api_url(proxy):
    with start_api(build_environment(proxy.database_url), process_count=1) as (_, base_url):
        yield base_url


def test_api_answers_503_during_database_outage(proxy, api_url):
    proxy.stop()

    response = httpx.get(f"{api_url}/campuses", timeout=30)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_api_answers_first_request_after_database_restart(proxy, api_url):
    proxy.stop()
    proxy.start()

    assert get_status_code(f"{api_url}/campuses") == 200


def test_worker_delivers_alert_after_database_restart(proxy, client, services, capfd):
    create_campus()
    create_device("token")
    with (
        serve_gateway() as gateway,
        start_worker(proxy.database_url, **gateway.worker_variables),
    ):
        wait_until(lambda: db.session.rollback() or is_worker_running())
        proxy.stop()
        wait_until(lambda: "queue_disconnected" in capfd.readouterr().err)
        headers = create_authorization("alerts")
        client.put("/admin/alerts/gas", json=build_emergency(), headers=headers)

        proxy.start()

        assert wait_until(lambda: gateway.count_messages_by_token("gas")) == {"token": 1}


def test_statement_past_timeout_is_cancelled(config):
    with pytest.raises(OperationalError, match="statement timeout"):
        db.session.execute(select(func.pg_sleep(config.statement_timeout_ms / 1000 + 5)))
