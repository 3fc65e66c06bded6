from pathlib import Path
from typing import Any

from sqlalchemy import select

from campus_guide.campuses.models import Campus
from campus_guide.campuses.queries import get_campus_for_import
from campus_guide.database import db
from campus_guide.geometry.locations import Location, find_interior_location, has_swapped_axes
from campus_guide.importing.errors import (
    ProblemList,
)
from campus_guide.importing.row_sync import ImportCounts, sync_rows
from campus_guide.parking.geojson_file import (
    ParkingFeature,
    find_absent_properties,
    parse_feature,
    read_features,
)
from campus_guide.parking.models import ParkingLot


def import_parking_lots(
    path: Path, campus_id: str, *, should_remove_missing: bool = False
) -> ImportCounts:
    campus = get_campus_for_import(campus_id)
    other_lots = db.session.scalars(select(ParkingLot).where(ParkingLot.campus_id != campus_id))
    id_owners = {lot.id: f"a lot of the campus {lot.campus_id!r}" for lot in other_lots}

    features = read_features(path)
    rows, problems = [], ProblemList(path.name, "feature")
    for feature_number, feature in enumerate(features, start=1):
        try:
            lot = parse_feature(feature)
            if lot.id in id_owners:
                raise ValueError(f"id {lot.id!r} is already used by {id_owners[lot.id]}")
            id_owners[lot.id] = f"feature {feature_number}"
            rows.append(_build_row(lot, campus))
        except ValueError as error:
            problems.add_problem(feature_number, str(error))
    problems.raise_if_any()

    scope = ParkingLot.campus_id == campus_id
    return sync_rows(
        ParkingLot,
        rows,
        preserved_columns=find_absent_properties(features),
        removal_scope=scope if should_remove_missing else None,
    )


def _build_row(lot: ParkingFeature, campus: Campus) -> dict[str, Any]:
    location = find_interior_location(lot.geometry)
    if has_swapped_axes(location, Location(campus.lng, campus.lat)):
        raise ValueError(f"coordinates must be [lng, lat], got [lat, lng] near {list(location)}")
    return {
        **lot.model_dump(exclude={"geometry"}),
        "campus_id": campus.id,
        "polygon": list(lot.geometry.exterior.coords),
        "lat": location.lat,
        "lng": location.lng,
    }
