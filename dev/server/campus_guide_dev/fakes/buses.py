"""A simulated GTFS-Realtime feed for each demo campus, and POST /dev/buses to change its mode."""

import time
from enum import StrEnum

from flask import Flask, request
from pydantic import ValidationError

from campus_guide.api_model import ApiModel
from campus_guide.errors import ApiError
from campus_guide.integrations.http import UpstreamError
from campus_guide.integrations.vehicle_feed import VehicleFeedClient
from campus_guide.services import Services
from campus_guide.transit.polling import poll_vehicle_positions
from campus_guide.web.response_cache import get_response_cache
from campus_guide_dev.demo.site_plans.models import CAMPUS_IDS
from campus_guide_dev.fakes import bus_simulation

FEED_URLS = {
    campus_id: f"https://transit.larkspur.example/{campus_id}/vehicle-positions.pb"
    for campus_id in CAMPUS_IDS
}
STALE_POSITION_AGE_S = 180
APPROACH_TIME_S = 60
APPROACHED_STOP_INDEX = 2


class FeedMode(StrEnum):
    LIVE = "live"
    STALE = "stale"
    EMPTY = "empty"
    FAILING = "failing"
    # Each loop's first bus stays APPROACH_TIME_S before the loop's third stop.
    APPROACHING = "approaching"


class FeedModeChange(ApiModel):
    mode: FeedMode
    campus_id: str | None = None


class FakeVehicleFeedClient:
    """Answers the demo's URLs. Feeds that a developer imports go to `real_client`."""

    def __init__(self, real_client: VehicleFeedClient) -> None:
        self.modes = dict.fromkeys(CAMPUS_IDS, FeedMode.LIVE)
        self._real_client = real_client

    def fetch_feed(self, url: str) -> bytes:
        for campus_id, feed_url in FEED_URLS.items():
            if url == feed_url:
                return build_feed(campus_id, self.modes[campus_id], time.time())
        return self._real_client.fetch_feed(url)


def build_feed(campus_id: str, mode: FeedMode, current_time: float) -> bytes:
    if mode is FeedMode.FAILING:
        raise UpstreamError("the simulated feed is in failing mode")
    timestamp = current_time - (STALE_POSITION_AGE_S if mode is FeedMode.STALE else 0)
    entities = []
    for loop in [] if mode is FeedMode.EMPTY else bus_simulation.list_simulated_loops(campus_id):
        approach_elapsed_s = loop.arrival_times_s[APPROACHED_STOP_INDEX] - APPROACH_TIME_S
        elapsed_s = approach_elapsed_s if mode is FeedMode.APPROACHING else timestamp
        entities += bus_simulation.build_vehicle_entities(loop, elapsed_s, timestamp)
    return bus_simulation.serialize_feed(entities, current_time)


def install_fake(app: Flask, services: Services) -> None:
    client = services.vehicle_feed_client = FakeVehicleFeedClient(services.vehicle_feed_client)

    def change_feed_mode() -> dict[str, str]:
        try:
            change = FeedModeChange.model_validate(request.get_json())
        except ValidationError:
            raise ApiError(422, "invalid_input", f"mode must be in {', '.join(FeedMode)}") from None
        for campus_id, url in FEED_URLS.items():
            if change.campus_id in (None, campus_id):
                client.modes[campus_id] = change.mode
                poll_vehicle_positions(client, campus_id, url)
        get_response_cache().clear()
        return client.modes

    app.add_url_rule("/dev/buses", view_func=change_feed_mode, methods=["POST"])
