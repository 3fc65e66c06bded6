from collections.abc import Sequence

from campus_guide.buildings.references import find_buildings
from campus_guide.directory import models, schemas


def build_profiles(people: Sequence[models.Person]) -> list[schemas.Person]:
    """Convert people to their API form, with one query for all of their offices."""
    building_by_id = find_buildings(person.office_building_id for person in people)
    profiles = []
    for person in people:
        building = building_by_id.get(person.office_building_id)
        profile = schemas.Person(
            id=person.id,
            type=person.type,
            name=person.name,
            title=person.title,
            department=person.department,
            email=person.email,
            phone=person.phone,
            office_building_id=building.id if building else None,
            office_building_name=building.name if building else None,
            office_room=person.office_room,
        )
        profiles.append(profile)
    return profiles
