import pytest
from sqlalchemy import delete

from campus_guide.database import db
from campus_guide.integrations.mail import SmtpMailer
from campus_guide.integrations.weather import OpenMeteoClient
from campus_guide.weather.models import WeatherReading
from tests.support.alert_records import build_emergency, create_authorization, create_device
from tests.support.processes import start_worker, wait_until
from tests.support.push_gateway import serve_gateway
from tests.support.tcp_servers import serve_silence


@pytest.fixture
def gateway(load_university, config, services, client):
    """A healthy push gateway, whose worker's weather, bus and mail servers all hang."""
    with serve_silence() as port, serve_gateway() as push_gateway:
        load_university(person_count=100, feed_url=f"http://127.0.0.1:{port}")
        db.session.execute(delete(WeatherReading).filter_by(campus_id="north"))
        db.session.commit()
        services.weather_client = OpenMeteoClient(f"http://127.0.0.1:{port}")
        smtp_url = f"smtp://127.0.0.1:{port}"
        services.mailer = SmtpMailer(smtp_url, "guide@university.example")
        for index in range(40):
            client.post("/auth/code", json={"email": f"p{index}@university.example"})
        with start_worker(
            config.database_url,
            WEATHER_API_URL=f"http://127.0.0.1:{port}",
            SMTP_URL=smtp_url,
            MAIL_FROM="guide@university.example",
            **push_gateway.worker_variables,
        ):
            yield push_gateway


def test_emergency_is_delivered_while_other_servers_hang(gateway, client):
    create_device("token")

    client.put("/admin/alerts/gas", json=build_emergency(), headers=create_authorization("alerts"))

    assert wait_until(lambda: gateway.count_messages_by_token("gas"), timeout_s=30) == {"token": 1}


@pytest.mark.usefixtures("gateway")
def test_health_reports_hanging_servers_after_their_timeouts(client):
    def list_failing_integrations():
        statuses = client.get("/health").json["integrations"]
        return {name for name, status in statuses.items() if status == "failing"}

    assert wait_until(lambda: list_failing_integrations() >= {"weather", "mail", "buses"}, 90)
