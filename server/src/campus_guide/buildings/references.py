"""Resolves the buildings that people and classes refer to."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import or_, select

from campus_guide.buildings.models import Building
from campus_guide.database import db


@dataclass(frozen=True)
class BuildingSummary:
    id: str
    campus_id: str
    code: str
    name: str


BUILDING_SUMMARIES = select(
    Building.alias_ids, Building.id, Building.campus_id, Building.code, Building.name
)


def find_buildings(building_ids: Iterable[str | None]) -> dict[str | None, BuildingSummary]:
    """Return the buildings that still exist, keyed by their ids and by their former ids."""
    ids = list({building_id for building_id in building_ids if building_id})
    if not ids:
        return {}
    statement = BUILDING_SUMMARIES.where(or_(Building.id.in_(ids), Building.alias_ids.overlap(ids)))
    return {
        building_id: BuildingSummary(*columns)
        for alias_ids, *columns in db.session.execute(statement)
        for building_id in (*alias_ids, columns[0])
    }


class BuildingResolver:
    """Looks up the building cells of an import file without further queries."""

    def __init__(self) -> None:
        self._building_by_id = find_buildings(db.session.scalars(select(Building.id)))
        self._buildings_by_code: dict[str, set[BuildingSummary]] = defaultdict(set)
        for building in self._building_by_id.values():
            self._buildings_by_code[building.code.casefold()].add(building)

    def resolve_id(self, id_or_code: str, campus_id: str | None = None) -> str:
        """Return the building's current id, or raise ValueError. campus_id narrows a code."""
        if building := self._building_by_id.get(id_or_code):
            return building.id
        matching_ids = sorted(
            building.id
            for building in self._buildings_by_code.get(id_or_code.casefold(), ())
            if campus_id in (None, building.campus_id)
        )
        if len(matching_ids) > 1:
            raise ValueError(f"is ambiguous and must be one of the ids {', '.join(matching_ids)}")
        if not matching_ids:
            location = f" on campus {campus_id!r}" if campus_id else ""
            raise ValueError(f"must be the id or code of an imported building{location}")
        return matching_ids[0]
