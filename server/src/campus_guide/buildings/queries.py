from collections.abc import Sequence

from sqlalchemy import any_, func, select

from campus_guide.buildings.models import Building
from campus_guide.database import db
from campus_guide.errors import NotFoundError
from campus_guide.records import filter_by_campus


def list_buildings(campus_id: str | None) -> Sequence[Building]:
    statement = select(Building).order_by(func.lower(Building.name), Building.id)
    return db.session.scalars(filter_by_campus(statement, campus_id)).all()


def find_building(building_id: str) -> Building | None:
    """Find a building by its id or by the id of the OpenStreetMap building that it replaced."""
    return db.session.get(Building, building_id) or db.session.scalar(
        select(Building).where(any_(Building.alias_ids) == building_id).order_by(Building.id)
    )


def get_building(building_id: str) -> Building:
    building = find_building(building_id)
    if building is None:
        raise NotFoundError("building", building_id)
    return building
