"""The site plan format.

Coordinates are meters east and north of the campus center, written as ``"x,y x,y"``. The plan is
rotated counterclockwise by ``rotation_deg`` when it is converted to longitude and latitude.
"""

import csv
import math
import tomllib
from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict

CAMPUS_IDS = ("north", "downtown", "harbor")
DATA_DIRECTORY = Path(__file__).parent / "data"
METERS_PER_DEGREE = 111_195

Coordinate = tuple[float, float]
Position = Annotated[Coordinate, BeforeValidator(lambda text: text.split(","))]
Positions = Annotated[list[Position], BeforeValidator(str.split)]
WayKind = Literal["avenue", "road", "walk", "trail", "pier", "steps"]
AreaKind = Literal["lawn", "park", "wood", "pitch", "water"]
Side = Literal["front", "right", "back", "left"]
WheelchairAccess = Literal["yes", "no", "unknown"]


def parse_entrances(text: str) -> dict[str, str]:
    """Parse ``"front:no left:yes"`` into wheelchair access by building side."""
    return dict(entrance.split(":") for entrance in text.split())


class PlanModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class Way(PlanModel):
    """A road or path. An end near an earlier way is joined to it; ``radius_m`` rounds corners."""

    kind: WayKind
    name: str | None = None
    points: Positions
    radius_m: float = 0


class Area(PlanModel):
    kind: AreaKind
    name: str
    points: Positions
    radius_m: float = 0


class Footprint(PlanModel):
    """A named shape scaled to a size. ``facing_deg`` is the compass bearing of its front."""

    position: Position
    width_m: float
    depth_m: float
    facing_deg: float = 0
    shape: str


class Building(Footprint):
    code: str
    name: str
    entrances: Annotated[dict[Side, WheelchairAccess], BeforeValidator(parse_entrances)]
    illustration: str
    hours: str
    departments: str


class ParkingLot(PlanModel):
    code: str
    name: str
    points: Positions
    permit_types: list[str]
    hours: str
    visitor_info: str


class BusStop(PlanModel):
    code: str
    name: str
    position: Position


class BusLoop(PlanModel):
    """A route around adjacent road-bounded blocks; ``blocks`` holds one point inside each."""

    code: str
    name: str
    short_name: str
    color: str
    blocks: Positions


class SitePlan(PlanModel):
    id: str
    name: str
    timezone: str
    lat: float
    lng: float
    rotation_deg: float
    ways: list[Way]
    areas: list[Area]
    buildings: list[Building]
    neighbor_buildings: list[Footprint] = []
    parking_lots: list[ParkingLot]
    bus_stops: list[BusStop]
    bus_loops: list[BusLoop]

    def convert_to_lng_lat(self, position: tuple[float, ...]) -> Coordinate:
        x, y = position
        rotation = math.radians(self.rotation_deg)
        east_m = x * math.cos(rotation) - y * math.sin(rotation)
        north_m = x * math.sin(rotation) + y * math.cos(rotation)
        lng = self.lng + east_m / (METERS_PER_DEGREE * math.cos(math.radians(self.lat)))
        lat = self.lat + north_m / METERS_PER_DEGREE
        return round(lng, 7), round(lat, 7)


@cache
def read_site_plan(campus_id: str) -> SitePlan:
    fields = tomllib.loads((DATA_DIRECTORY / f"{campus_id}.toml").read_text(encoding="utf-8"))
    with (DATA_DIRECTORY / f"{campus_id}_buildings.csv").open(encoding="utf-8") as buildings_file:
        fields["buildings"] = list(csv.DictReader(buildings_file))
    return SitePlan.model_validate(fields)
