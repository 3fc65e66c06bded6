"""Writes the campus, building and parking files that the importers read."""

import csv
import json
from collections.abc import Mapping, Sequence
from pathlib import Path

from shapely.ops import polylabel

from campus_guide_dev.demo.site_plans.models import Building, SitePlan
from campus_guide_dev.demo.site_plans.shapes import build_footprint
from campus_guide_dev.fakes.illustrations import build_illustration_url


def write_csv_file(rows: Sequence[Mapping[str, object]], path: Path) -> None:
    with path.open("w", encoding="utf-8", newline="") as csv_file:
        writer = csv.DictWriter(csv_file, fieldnames=list(rows[0]))
        writer.writeheader()
        writer.writerows(rows)


def write_campuses_file(plans: list[SitePlan], path: Path) -> None:
    rows = [plan.model_dump(include={"id", "name", "lat", "lng", "timezone"}) for plan in plans]
    write_csv_file(rows, path)


def build_building_row(plan: SitePlan, building: Building) -> dict[str, object]:
    # The center of a courtyard building is outside its footprint; the label point never is.
    label_point = polylabel(build_footprint(building))
    lng, lat = plan.convert_to_lng_lat(label_point.coords[0])
    return {
        "id": f"{plan.id}-{building.code.lower()}",
        "campus_id": plan.id,
        "code": building.code,
        "name": building.name,
        "lat": lat,
        "lng": lng,
        "hours": building.hours,
        "departments": building.departments,
        "photo_url": build_illustration_url(building.illustration),
    }


def write_buildings_file(plans: list[SitePlan], path: Path) -> None:
    rows = [build_building_row(plan, building) for plan in plans for building in plan.buildings]
    write_csv_file(rows, path)


def write_parking_file(plan: SitePlan, path: Path) -> None:
    features = [
        {
            "type": "Feature",
            "properties": {
                "id": f"{plan.id}-{lot.code}-lot",
                **lot.model_dump(include={"name", "permit_types", "hours", "visitor_info"}),
            },
            "geometry": {
                "type": "Polygon",
                "coordinates": [
                    [plan.convert_to_lng_lat(point) for point in [*lot.points, lot.points[0]]]
                ],
            },
        }
        for lot in plan.parking_lots
    ]
    path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))
