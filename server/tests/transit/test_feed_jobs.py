"""The polling jobs, with a real worker process and feeds served over loopback HTTP."""

import threading
import time

import pytest
from sqlalchemy import text
from werkzeug import Response

from campus_guide.database import db
from campus_guide.integrations.http import UpstreamError
from campus_guide.integrations.vehicle_feed import MAX_RESPONSE_BYTES, HttpVehicleFeedClient
from campus_guide.transit.jobs import enqueue_feed_polls, poll_vehicle_positions
from tests.support.http_server import serve_http
from tests.support.processes import start_worker, wait_until
from tests.support.transit_feeds import build_feed_message, build_vehicle_entity
from tests.support.transit_records import create_transit_feed


def serve_live_feed(_request):
    return Response(build_feed_message(time.time(), build_vehicle_entity()).SerializeToString())


@pytest.fixture
def hanging_feed():
    """Yields a URL that hangs, an event set by its first request, and one that ends the hang."""
    was_requested, has_recovered = threading.Event(), threading.Event()

    def hang_until_recovered(request):
        was_requested.set()
        has_recovered.wait()
        return serve_live_feed(request)

    with serve_http(hang_until_recovered) as url:
        yield url, was_requested, has_recovered
        has_recovered.set()


def has_vehicles(client, campus_id):
    return client.get(f"/vehicles?campusId={campus_id}").status_code == 200


def test_hanging_feed_delays_no_other_campus(client, config, tmp_path, hanging_feed):
    hanging_url, was_requested, _ = hanging_feed

    def serve_after_other_feed_hangs(request):
        was_requested.wait()
        return serve_live_feed(request)

    with serve_http(serve_after_other_feed_hangs) as live_url:
        create_transit_feed(tmp_path, "harbor", hanging_url)
        create_transit_feed(tmp_path, "north", live_url)
        with start_worker(config.database_url):
            wait_until(lambda: has_vehicles(client, "north"))
            statement = text("SELECT is_failing FROM transit_feeds WHERE campus_id = 'harbor'")
            has_timed_out = db.session.scalar(statement)

    assert not has_timed_out


def test_feed_recovers_from_a_timeout_without_a_restart(client, config, tmp_path, hanging_feed):
    url, _, has_recovered = hanging_feed
    create_transit_feed(tmp_path, "north", url)

    with start_worker(config.database_url):
        wait_until(lambda: db.session.scalar(text("SELECT is_failing FROM transit_feeds")))
        has_recovered.set()
        wait_until(lambda: has_vehicles(client, "north"))

    assert client.get("/vehicles").json[0]["isFeedDelayed"] is False


def test_hanging_feed_holds_one_thread(app, services, tmp_path, hanging_feed):
    url, was_requested, has_recovered = hanging_feed
    create_transit_feed(tmp_path, "north", url)
    services.vehicle_feed_client = HttpVehicleFeedClient(timeout_s=60)

    def poll_in_app_context():
        with app.app_context():
            poll_vehicle_positions("north")

    first_poll = threading.Thread(target=poll_in_app_context)
    first_poll.start()
    was_requested.wait()
    was_requested.clear()

    poll_vehicle_positions("north")

    assert not was_requested.is_set()
    has_recovered.set()
    first_poll.join()


def test_polls_of_one_feed_do_not_accumulate(app, tmp_path):
    create_transit_feed(tmp_path)

    enqueue_feed_polls(timestamp=0)
    enqueue_feed_polls(timestamp=5)

    assert db.session.scalar(text("SELECT count(*) FROM procrastinate_jobs")) == 1


def test_feed_client_times_out(hanging_feed):
    with pytest.raises(UpstreamError, match="ReadTimeout"):
        HttpVehicleFeedClient(timeout_s=0.5).fetch_feed(hanging_feed[0])


def test_feed_client_refuses_an_oversized_response():
    with (
        serve_http(lambda _request: Response(bytes(MAX_RESPONSE_BYTES + 1))) as url,
        pytest.raises(UpstreamError, match="exceeds"),
    ):
        HttpVehicleFeedClient().fetch_feed(url)
