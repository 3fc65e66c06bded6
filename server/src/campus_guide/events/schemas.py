from pydantic import Field

from campus_guide.api_model import ApiModel, RequestModel, Timestamp, TimestampInput, Title
from campus_guide.paging import Page


class EventInput(RequestModel):
    campus_id: str
    title: Title
    start: TimestampInput
    end: TimestampInput
    is_all_day: bool = Field(
        default=False, description="If true, start and end move to the campus's midnights."
    )
    location: str = Field(max_length=200)
    building_id: str | None = None
    description: str = Field(max_length=10_000, description="Plain text.")


class Event(ApiModel):
    id: str
    campus_id: str
    title: str
    start: Timestamp
    end: Timestamp = Field(description="Exclusive.")
    is_all_day: bool
    location: str
    building_id: str | None
    description: str


class EventPage(Page[Event]):
    pass
