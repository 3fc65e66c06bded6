from campus_guide.database import db
from campus_guide.integrations.http import UpstreamError
from campus_guide.transit.importer import import_gtfs_feed
from campus_guide.transit.polling import poll_vehicle_positions
from tests.support.records import create_campus
from tests.support.transit_feeds import write_gtfs_archive

FEED_URL = "https://transit.example/positions.pb"


class FakeFeedClient:
    """Serves one message, or fails if there is none."""

    def __init__(self, message=None):
        self._message = message

    def fetch_feed(self, url):
        if self._message is None:
            raise UpstreamError("the server answered with status 500")
        return self._message.SerializeToString()


def create_transit_feed(directory, campus_id="north", url=FEED_URL, **tables):
    create_campus(campus_id)
    import_gtfs_feed(campus_id, write_gtfs_archive(directory, **tables), url)
    db.session.commit()


def poll_message(message, campus_id="north"):
    poll_vehicle_positions(FakeFeedClient(message), campus_id, FEED_URL)


def poll_failing_feed(campus_id="north"):
    poll_vehicle_positions(FakeFeedClient(), campus_id, FEED_URL)
