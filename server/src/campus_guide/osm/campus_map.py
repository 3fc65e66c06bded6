"""Joins the stored background and footprints into the campus layer."""

from collections import defaultdict
from typing import Any

from sqlalchemy import select

from campus_guide.buildings.models import Building
from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.errors import NotFoundError
from campus_guide.osm.layer import FeatureKind
from campus_guide.osm.models import Footprint, OsmImport
from campus_guide.osm.schemas import CampusMap, MapFeature, MapFeatureProperties

OSM_ATTRIBUTION = "© OpenStreetMap contributors"


def build_campus_map(campus_id: str) -> CampusMap:
    if db.session.get(Campus, campus_id) is None:
        raise NotFoundError("campus", campus_id)
    background = db.session.scalar(
        select(OsmImport.background_features).where(OsmImport.campus_id == campus_id)
    )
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
        for index, feature in enumerate([*(background or []), *_list_footprint_features(campus_id)])
    ]
    attribution = OSM_ATTRIBUTION if features else None
    return CampusMap(type="FeatureCollection", attribution=attribution, features=features)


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
