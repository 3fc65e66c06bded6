"""The GTFS tables and columns that the importer reads."""

import re
from datetime import date
from typing import Annotated, ClassVar

from pydantic import BeforeValidator, Field

from campus_guide.importing.cells import LatitudeCell, LongitudeCell, TimezoneCell
from campus_guide.importing.csv_file import CsvRow

TIME_PATTERN = re.compile(r"(\d{1,3}):([0-5]\d)(?::([0-5]\d))?")


def parse_time_s(text: str) -> int:
    match = TIME_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("must be a time such as 8:05:00 or 25:10:00")
    hours, minutes, seconds = map(int, match.groups(default="0"))
    return hours * 3600 + minutes * 60 + seconds


def parse_date(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError:
        raise ValueError("must be a date such as 20270131") from None


TimeSeconds = Annotated[int, BeforeValidator(parse_time_s)]
ServiceDate = Annotated[date, BeforeValidator(parse_date)]


class GtfsRow(CsvRow):
    reports_unknown_columns: ClassVar[bool] = False


class AgencyRow(GtfsRow):
    agency_timezone: TimezoneCell


class RouteRow(GtfsRow):
    route_id: str
    route_short_name: str = ""
    route_long_name: str = ""
    route_color: str = ""


class StopRow(GtfsRow):
    """Only rows that trips visit need a position; station nodes may lack one."""

    stop_id: str
    stop_name: str = ""
    stop_lat: LatitudeCell | None = None
    stop_lon: LongitudeCell | None = None


class TripRow(GtfsRow):
    route_id: str
    service_id: str
    trip_id: str
    block_id: str | None = None
    shape_id: str | None = None


class StopTimeRow(GtfsRow):
    trip_id: str
    stop_id: str
    stop_sequence: int
    arrival_time: TimeSeconds | None = None
    departure_time: TimeSeconds | None = None
    timepoint: bool = True

    @property
    def time_s(self) -> int | None:
        return self.arrival_time if self.departure_time is None else self.departure_time


class ShapeRow(GtfsRow):
    shape_id: str
    shape_pt_lat: LatitudeCell
    shape_pt_lon: LongitudeCell
    shape_pt_sequence: int


class FrequencyRow(GtfsRow):
    trip_id: str


class CalendarRow(GtfsRow):
    service_id: str
    monday: bool
    tuesday: bool
    wednesday: bool
    thursday: bool
    friday: bool
    saturday: bool
    sunday: bool
    start_date: ServiceDate
    end_date: ServiceDate

    @property
    def weekdays(self) -> list[int]:
        weekend_flags = (self.saturday, self.sunday)
        flags = (self.monday, self.tuesday, self.wednesday, self.thursday, self.friday)
        return [weekday for weekday, is_active in enumerate(flags + weekend_flags) if is_active]


class CalendarDateRow(GtfsRow):
    service_id: str
    date: ServiceDate
    exception_type: Annotated[int, Field(ge=1, le=2)]

    @property
    def is_added(self) -> bool:
        return self.exception_type == 1
