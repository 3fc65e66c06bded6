"""Reads GTFS-Realtime messages into plain values. Timestamps are Unix seconds."""

import math
from dataclasses import dataclass
from datetime import date

from google.protobuf.message import DecodeError
from google.transit.gtfs_realtime_pb2 import FeedHeader, FeedMessage, TripDescriptor, TripUpdate

from campus_guide.geometry.locations import Coordinate


class InvalidFeedError(Exception):
    """The response is not a GTFS-Realtime message that the server can use."""


@dataclass(frozen=True)
class VehiclePosition:
    vehicle_id: str
    route_id: str | None
    trip_id: str | None
    start_time: str | None
    point: Coordinate
    bearing: float | None
    timestamp: float


@dataclass(frozen=True)
class TripChange:
    """A cancellation or skipped stops. Without a start date or time, it applies to every run."""

    trip_id: str
    start_date: date | None
    start_time: str | None
    is_canceled: bool
    skipped_stop_ids: list[str]
    skipped_stop_sequences: list[int]


def parse_feed_message(content: bytes) -> FeedMessage:
    try:
        message = FeedMessage.FromString(content)
    except DecodeError as error:
        raise InvalidFeedError(f"the response is not a FeedMessage: {error}") from error
    if not message.HasField("header"):
        raise InvalidFeedError("the FeedMessage has no header")
    if message.header.incrementality == FeedHeader.DIFFERENTIAL:
        raise InvalidFeedError("incrementality must be FULL_DATASET, got DIFFERENTIAL")
    return message


def read_feed_time(message: FeedMessage, current_time: float) -> float:
    """Return the newest timestamp in `message`, up to `current_time`, its default."""
    vehicle_times = (entity.vehicle.timestamp for entity in message.entity)
    newest_time: int = max([message.header.timestamp, *vehicle_times])
    return min(newest_time or current_time, current_time)


def read_vehicle_positions(message: FeedMessage, current_time: float) -> list[VehiclePosition]:
    """Return the latest valid position of each vehicle, dated no later than `current_time`."""
    positions = []
    for entity in message.entity:
        vehicle = entity.vehicle
        lng, lat = vehicle.position.longitude, vehicle.position.latitude
        # Trackers without a GPS fix report 0, 0, which is also how an absent position reads.
        if entity.is_deleted or (lng, lat) == (0, 0) or not (abs(lng) <= 180 and abs(lat) <= 90):
            continue
        timestamp = vehicle.timestamp or message.header.timestamp
        if not timestamp:
            raise InvalidFeedError(f"neither entity {entity.id!r} nor the header has a timestamp")
        bearing = vehicle.position.bearing
        has_bearing = vehicle.position.HasField("bearing") and math.isfinite(bearing)
        positions.append(
            VehiclePosition(
                vehicle_id=vehicle.vehicle.id or vehicle.vehicle.label or entity.id,
                route_id=vehicle.trip.route_id or None,
                trip_id=vehicle.trip.trip_id or None,
                start_time=vehicle.trip.start_time or None,
                point=(round(lng, 6), round(lat, 6)),
                bearing=bearing % 360 if has_bearing else None,
                timestamp=min(timestamp, current_time),
            )
        )
    positions.sort(key=lambda position: position.timestamp)
    return list({position.vehicle_id: position for position in positions}.values())


def read_trip_changes(message: FeedMessage) -> list[TripChange]:
    """Return cancellations and skipped stops. The vendor's predicted times are not used."""
    changes = []
    for entity in message.entity:
        trip = entity.trip_update.trip
        is_canceled = trip.schedule_relationship in (
            TripDescriptor.CANCELED,
            TripDescriptor.DELETED,
        )
        skipped = [
            update
            for update in entity.trip_update.stop_time_update
            if update.schedule_relationship == TripUpdate.StopTimeUpdate.SKIPPED
        ]
        if entity.is_deleted or not (is_canceled or skipped):
            continue
        changes.append(
            TripChange(
                trip_id=trip.trip_id,
                start_date=_parse_start_date(trip.start_date),
                start_time=trip.start_time or None,
                is_canceled=is_canceled,
                skipped_stop_ids=[
                    update.stop_id for update in skipped if not update.HasField("stop_sequence")
                ],
                skipped_stop_sequences=[
                    update.stop_sequence for update in skipped if update.HasField("stop_sequence")
                ],
            )
        )
    return changes


def _parse_start_date(text: str) -> date | None:
    try:
        return date.fromisoformat(text) if text else None
    except ValueError as error:
        raise InvalidFeedError(f"start_date must be YYYYMMDD, got {text!r}") from error
