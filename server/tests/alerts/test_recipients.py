import pytest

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


def test_recipients_are_divided_into_batches_of_500_per_platform(back_office, list_jobs):
    generate_devices(1250)

    back_office.publish_alert(build_emergency())

    # 750 iOS devices need two batches, and 500 Android devices need one.
    assert len(list_jobs()) == 3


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
