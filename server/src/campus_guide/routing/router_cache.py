"""Holds one router per process, and rebuilds it after an import."""

import math
import threading
import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import shapely
from shapely.geometry import shape
from sqlalchemy import select

from campus_guide.buildings.models import Building
from campus_guide.database import db
from campus_guide.osm.models import Footprint, OsmImport
from campus_guide.routing.building_site import (
    BuildingSite,
    Entrance,
    EntranceAccessibility,
    EntranceKind,
)
from campus_guide.routing.path_data import deserialize_path_data
from campus_guide.routing.revision import get_map_revision
from campus_guide.routing.router import Router

# Reading the revision takes as long as a route, so a busy process does not do it every time.
REVISION_CHECK_INTERVAL_S = 1
# The C allocator keeps freed memory per thread, so each build on another thread would add to
# the process's size. Builds on one thread reuse it.
BUILD_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="router-build")


class RouterCache:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._router: Router | None = None
        self._revision: UUID | None = None
        self._checked_at = -math.inf

    def get_router(self) -> Router:
        router = self._router
        if router is not None and time.monotonic() - self._checked_at < REVISION_CHECK_INTERVAL_S:
            return router
        # Outside the lock, so that requests do not queue behind an unreachable database.
        revision = get_map_revision()
        with self._lock:
            if self._router is None or revision != self._revision:
                # Frees the old graph first, so that the process never holds two.
                router = self._router = None
                self._router, self._revision = load_router(), revision
            self._checked_at = time.monotonic()
            return self._router


def load_router() -> Router:
    path_data = db.session.scalars(select(OsmImport.path_data).order_by(OsmImport.campus_id)).all()
    buildings = db.session.execute(
        select(Building, Footprint).outerjoin(Footprint).order_by(Building.id)
    )
    sites = [_build_site(*row) for row in buildings]
    return BUILD_EXECUTOR.submit(_build_router, path_data, sites).result()


def _build_router(path_data: Sequence[bytes], sites: Sequence[BuildingSite]) -> Router:
    return Router([deserialize_path_data(content) for content in path_data], sites)


def _build_site(building: Building, footprint: Footprint | None) -> BuildingSite:
    geometry = shape(footprint.geometry) if footprint else shapely.Point(building.lng, building.lat)
    entrances = [
        Entrance(
            lng=entrance["lng"],
            lat=entrance["lat"],
            kind=EntranceKind(entrance["kind"]),
            accessibility=EntranceAccessibility(entrance["accessibility"]),
        )
        for entrance in (footprint.entrances if footprint else [])
    ]
    return BuildingSite(building.id, building.name, geometry, entrances, building.alias_ids)
