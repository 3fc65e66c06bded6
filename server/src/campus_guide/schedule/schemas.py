from datetime import date
from typing import Annotated

from pydantic import Field, RootModel

from campus_guide.api_model import ApiModel, QueryModel
from campus_guide.directory.schemas import Person
from campus_guide.schedule.meeting_times import Weekday

WallClockTime = Annotated[str, Field(pattern=r"^\d{2}:\d{2}$")]


class Term(ApiModel):
    id: str
    name: str
    start_date: date
    end_date: date
    no_class_dates: list[date]


class TermList(RootModel[list[Term]]):
    pass


class TermFilter(QueryModel):
    term_id: str | None = Field(default=None, description="Omit it to cover all terms.")


class ClassSession(ApiModel):
    """One meeting pattern. With no fixed time, days is empty and start and end are null."""

    id: str
    class_id: str
    term_id: str
    campus_id: str
    timezone: str = Field(description="The campus's time zone, in which start and end are given.")
    course_code: str
    title: str
    section: str
    days: list[Weekday]
    start: WallClockTime | None
    end: WallClockTime | None
    building_id: str | None
    building_name: str | None
    building_code: str | None
    room: str
    instructor_id: str | None
    instructor: Person | None
    start_date: date
    end_date: date
    cancelled_dates: list[date]


class ClassSessionList(RootModel[list[ClassSession]]):
    pass
