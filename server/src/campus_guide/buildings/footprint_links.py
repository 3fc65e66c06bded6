"""Reconciles the university's own buildings with the OpenStreetMap footprints."""

from collections.abc import Sequence
from typing import Any

import shapely
from shapely.geometry import shape
from sqlalchemy import select

from campus_guide.buildings.models import Building
from campus_guide.database import db
from campus_guide.geometry.locations import find_interior_location
from campus_guide.importing.row_sync import ImportCounts, sync_rows
from campus_guide.osm.models import Footprint


def link_buildings_to_footprints() -> ImportCounts:
    """Give each listed building its footprint, and make a building of each other named one.

    Returns the counts of OpenStreetMap buildings. The result is the same whichever of the two
    imports ran first.
    """
    footprints = db.session.scalars(select(Footprint).order_by(Footprint.id)).all()
    footprint_ids = {footprint.id for footprint in footprints}
    tree = shapely.STRtree([shape(footprint.geometry) for footprint in footprints])

    replaced_ids = set()
    for building in db.session.scalars(select(Building).where(~Building.is_from_osm)).all():
        footprint = _find_containing_footprint(building, footprints, tree)
        building.footprint_id = footprint.id if footprint else None
        # Phones may still hold the id of a footprint that has since left OpenStreetMap.
        alias_ids = set(building.alias_ids) - footprint_ids
        if footprint and footprint.name:
            alias_ids.add(footprint.id)
        building.alias_ids = sorted(alias_ids - {building.id})
        replaced_ids |= {building.id, *alias_ids}
    db.session.flush()

    osm_buildings = [
        _build_osm_building(footprint)
        for footprint in footprints
        if footprint.name and footprint.id not in replaced_ids
    ]
    return sync_rows(Building, osm_buildings, removal_scope=Building.is_from_osm.is_(True))


def _find_containing_footprint(
    building: Building, footprints: Sequence[Footprint], tree: shapely.STRtree
) -> Footprint | None:
    """Where footprints overlap, prefer a named one, then the smallest."""
    indexes = [
        index
        for index in tree.query(shapely.Point(building.lng, building.lat), "intersects").tolist()
        if footprints[index].campus_id == building.campus_id
    ]
    indexes.sort(
        key=lambda index: (not footprints[index].name, shapely.area(tree.geometries[index]))
    )
    return next((footprints[index] for index in indexes), None)


def _build_osm_building(footprint: Footprint) -> dict[str, Any]:
    location = find_interior_location(shape(footprint.geometry))
    return {
        "id": footprint.id,
        "campus_id": footprint.campus_id,
        "code": footprint.code,
        "name": footprint.name,
        "lat": location.lat,
        "lng": location.lng,
        "hours": footprint.hours,
        "is_from_osm": True,
        "footprint_id": footprint.id,
    }
