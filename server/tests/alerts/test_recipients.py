import pytest
from sqlalchemy import select

from campus_guide.alerts.models import DeliveryBatch
from campus_guide.database import db
from tests.support.alert_records import (
    build_advisory,
    build_emergency,
    create_device,
    generate_devices,
)


@pytest.mark.parametrize(
    ("body", "expected_tokens"),
    [
        (build_emergency(campusId="harbor"), ["harbor", "mixed", "none", "north"]),
        (build_advisory(campusId="north"), ["north"]),
        (build_advisory(campusId="harbor"), ["harbor", "mixed"]),
        (build_advisory(campusId=None), ["harbor", "mixed", "north"]),
        (build_advisory(category="transit"), []),
        (build_advisory(severity="info", category="it-services"), ["mixed"]),
    ],
)
def test_alert_reaches_exactly_its_recipients(
    back_office, gateway, run_jobs, body, expected_tokens
):
    create_device("none")
    create_device("north", north=["weather"])
    create_device("harbor", "android", harbor=["weather", "transit"])
    create_device("mixed", north=["it-services"], harbor=["weather"])

    response = back_office.publish_alert(body)
    run_jobs()

    assert gateway.sent_tokens == expected_tokens
    assert response.json["delivery"]["recipientCount"] == len(expected_tokens)


def test_batches_hold_1000_ios_or_500_android_devices(back_office):
    generate_devices(2000)

    back_office.publish_alert(build_emergency())

    batches = db.session.execute(select(DeliveryBatch.platform, DeliveryBatch.recipient_count))
    assert sorted(batches) == [("android", 300), ("android", 500), ("ios", 200), ("ios", 1000)]


def test_publish_query_count_does_not_grow_with_devices(back_office, record_queries):
    create_device("token")
    with record_queries() as small_statements:
        back_office.publish_alert(build_emergency(), "small")
    generate_devices(3000)

    with record_queries() as large_statements:
        back_office.publish_alert(build_emergency(), "large")

    assert len(large_statements) == len(small_statements)


def test_emergency_and_all_clear_use_their_own_queue(back_office, list_jobs):
    create_device("token", north=["weather"])

    back_office.publish_alert(build_advisory(), "advisory")
    back_office.publish_alert(build_emergency())
    back_office.cancel_alert({})

    assert [job.queue_name for job in list_jobs()] == ["alerts", "emergency", "emergency"]
