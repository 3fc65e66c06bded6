import pytest

from campus_guide.database import db
from campus_guide.transit.polling import poll_vehicle_positions
from campus_guide_dev.demo.buses import load_demo_buses
from campus_guide_dev.demo.site_plans.models import CAMPUS_IDS
from campus_guide_dev.fakes.buses import FEED_URLS, FakeVehicleFeedClient, FeedMode
from tests.support.records import create_campus
from tests.support.transit_feeds import convert_to_timestamp


@pytest.fixture(autouse=True)
def demo_buses(app):
    for campus_id in CAMPUS_IDS:
        create_campus(campus_id)
    load_demo_buses()
    db.session.commit()


def poll_simulated_feeds(mode):
    feed_client = FakeVehicleFeedClient(real_client=None)
    for campus_id, url in FEED_URLS.items():
        feed_client.modes[campus_id] = mode
        poll_vehicle_positions(feed_client, campus_id, url)


@pytest.mark.parametrize("local_time", ["03:30", "23:59"])
def test_every_demo_stop_has_an_arrival_at_any_hour(client, time_machine, local_time):
    time_machine.move_to(convert_to_timestamp(local_time))

    poll_simulated_feeds(FeedMode.LIVE)

    for bus_route in client.get("/routes").json:
        arrivals = client.get(f"/routes/{bus_route['id']}/arrivals").json
        assert [arrival["stopId"] for arrival in arrivals] == bus_route["stopIds"]


def test_approaching_mode_puts_a_bus_one_minute_from_the_third_stop(client, time_machine):
    time_machine.move_to(convert_to_timestamp("12:00"), tick=False)

    poll_simulated_feeds(FeedMode.APPROACHING)

    assert client.get("/routes/north:blue/arrivals").json[2]["etaMinutes"] == 1
