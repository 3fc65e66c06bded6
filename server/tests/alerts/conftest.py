from contextlib import suppress

import pytest
from sqlalchemy import text

from campus_guide.alerts.batch_sending import BatchIncompleteError, send_batch
from campus_guide.database import db
from tests.support.alert_records import create_authorization
from tests.support.push_gateway import RecordingGateway
from tests.support.records import create_campus


class BackOffice:
    """Calls the publishing API with a key of the scope `alerts`."""

    def __init__(self, client):
        self._client = client
        self._headers = create_authorization("alerts")

    def publish_alert(self, body, alert_id="a1"):
        return self._client.put(f"/admin/alerts/{alert_id}", json=body, headers=self._headers)

    def cancel_alert(self, body=None, alert_id="a1"):
        path = f"/admin/alerts/{alert_id}/cancel"
        return self._client.post(path, json=body, headers=self._headers)

    def get_report(self, alert_id="a1"):
        return self._client.get(f"/admin/alerts/{alert_id}/delivery", headers=self._headers).json

    def get_counts(self, alert_id="a1"):
        report = self.get_report(alert_id)
        return {name: report[f"{name}Count"] for name in ("recipient", "sent", "failed", "pending")}


@pytest.fixture
def back_office(client):
    create_campus("north")
    create_campus("harbor")
    return BackOffice(client)


@pytest.fixture
def gateway(services):
    services.push_gateway = RecordingGateway()
    return services.push_gateway


@pytest.fixture
def list_jobs(app):
    def list_batch_jobs():
        statement = text(
            "SELECT id, queue_name, status, args FROM procrastinate_jobs"
            " WHERE task_name = 'send_delivery_batch' ORDER BY id"
        )
        with db.engine.connect() as connection:
            return connection.execute(statement).all()

    return list_batch_jobs


@pytest.fixture
def run_jobs(app, services, list_jobs):
    """Run each queued batch job once, and keep it queued if it needs a retry."""

    def run_batch_jobs(jobs=None):
        for job in list_jobs() if jobs is None else jobs:
            with app.app_context(), suppress(BatchIncompleteError):
                send_batch(job.args["batch_id"], services.push_gateway)
                db.session.execute(
                    text("DELETE FROM procrastinate_jobs WHERE id = :id"), {"id": job.id}
                )
                db.session.commit()

    return run_batch_jobs
