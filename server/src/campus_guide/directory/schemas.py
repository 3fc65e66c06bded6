from typing import Annotated

from pydantic import StringConstraints

from campus_guide.api_model import ApiModel, QueryModel
from campus_guide.directory.models import PersonType


class Person(ApiModel):
    id: str
    type: PersonType
    name: str
    title: str
    department: str
    email: str | None
    phone: str | None
    office_building_id: str | None
    office_building_name: str | None
    office_room: str | None


class PeopleQuery(QueryModel):
    query: Annotated[str, StringConstraints(strip_whitespace=True, min_length=2, max_length=100)]
    type: PersonType | None = None


class PeopleSearchResult(ApiModel):
    items: list[Person]
    has_more: bool
