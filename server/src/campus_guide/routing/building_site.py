"""What the router knows about buildings."""

from dataclasses import dataclass
from enum import StrEnum

from shapely.geometry.base import BaseGeometry


class EntranceAccessibility(StrEnum):
    ACCESSIBLE = "accessible"
    LIMITED = "limited"
    INACCESSIBLE = "inaccessible"
    UNKNOWN = "unknown"


class EntranceKind(StrEnum):
    MAIN = "main"
    SIDE = "side"
    # An exit, emergency, service or locked door: never the end of a route.
    CLOSED = "closed"


@dataclass(frozen=True)
class Entrance:
    lng: float
    lat: float
    kind: EntranceKind
    accessibility: EntranceAccessibility


@dataclass(frozen=True)
class BuildingSite:
    id: str
    name: str
    # In degrees: the footprint, or a point for a building that has none.
    geometry: BaseGeometry
    entrances: list[Entrance]
    alias_ids: list[str]
