"""Joins the stored background and footprints into the campus layer."""

from collections import defaultdict
from typing import Any

from sqlalchemy import select

from campus_guide.buildings.models import Building
from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.osm.layer import FeatureKind
from campus_guide.osm.models import Footprint, OsmImport
from campus_guide.osm.schemas import CampusMap, MapFeature, MapFeatureProperties
from campus_guide.records import get_record

OSM_ATTRIBUTION = "© OpenStreetMap contributors"
EMPTY_MAP = CampusMap(type="FeatureCollection", attribution=None, features=[])


def get_campus_map_json(campus_id: str) -> str:
    get_record(Campus, campus_id, "campus")
    map_json = db.session.scalar(select(OsmImport.map_json).where(OsmImport.campus_id == campus_id))
    return map_json or EMPTY_MAP.model_dump_json()


def render_campus_maps() -> None:
    """Store each campus's layer with the current footprints and building ids."""
    for osm_import in db.session.scalars(select(OsmImport)).all():
        osm_import.map_json = _build_campus_map(osm_import).model_dump_json()
    db.session.flush()


def _build_campus_map(osm_import: OsmImport) -> CampusMap:
    footprints = _list_footprint_features(osm_import.campus_id)
    features = [
        MapFeature(
            type="Feature",
            id=index,
            geometry=feature["geometry"],
            properties=MapFeatureProperties(
                kind=feature["kind"],
                name=feature["name"],
                building_ids=feature.get("building_ids", []),
            ),
        )
        for index, feature in enumerate([*osm_import.background_features, *footprints])
    ]
    return CampusMap(type="FeatureCollection", attribution=OSM_ATTRIBUTION, features=features)


def _list_footprint_features(campus_id: str) -> list[dict[str, Any]]:
    buildings_by_footprint: defaultdict[str | None, list[Building]] = defaultdict(list)
    for building in db.session.scalars(
        select(Building).where(Building.campus_id == campus_id).order_by(Building.id)
    ):
        buildings_by_footprint[building.footprint_id].append(building)

    footprints = db.session.execute(
        select(Footprint.id, Footprint.geometry)
        .where(Footprint.campus_id == campus_id)
        .order_by(Footprint.id)
    )
    return [
        {
            "kind": FeatureKind.BUILDING,
            "name": next((item.name for item in buildings_by_footprint[footprint_id]), None),
            "building_ids": [item.id for item in buildings_by_footprint[footprint_id]],
            "geometry": geometry,
        }
        for footprint_id, geometry in footprints
    ]
