"""The rows of the terms, classes and enrollments files."""

from datetime import date, time
from typing import Annotated, Self

from pydantic import BeforeValidator, Field, model_validator

from campus_guide.importing.cells import DateCell, DateListCell
from campus_guide.importing.csv_file import CsvRow
from campus_guide.schedule.meeting_times import Weekday, is_unscheduled, parse_days, parse_time

MEETING_TIME_COLUMNS = ("days", "start", "end")


def _parse_reference(text: str) -> str | None:
    return None if is_unscheduled(text) else text


RecordId = Annotated[str, Field(max_length=100)]
TimeCell = Annotated[time | None, BeforeValidator(parse_time)]
ReferenceCell = Annotated[str | None, BeforeValidator(_parse_reference)]


def check_date_order(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise ValueError(f"end_date {end_date} is before start_date {start_date}")


class TermRow(CsvRow):
    id: RecordId
    name: str
    start_date: DateCell
    end_date: DateCell
    no_class_dates: DateListCell = Field(default_factory=list)

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        check_date_order(self.start_date, self.end_date)
        return self


class ClassRow(CsvRow):
    id: RecordId
    term_id: str
    campus_id: str
    course_code: str
    title: str
    section: str = ""
    days: Annotated[list[Weekday], BeforeValidator(parse_days)] = Field(default_factory=list)
    start: TimeCell = None
    end: TimeCell = None
    building: ReferenceCell = None
    room: ReferenceCell = None
    instructor_id: ReferenceCell = None
    start_date: DateCell | None = None
    end_date: DateCell | None = None
    cancelled_dates: DateListCell = Field(default_factory=list)

    @property
    def has_fixed_time(self) -> bool:
        return all(getattr(self, name) for name in MEETING_TIME_COLUMNS)

    @model_validator(mode="after")
    def check_meeting_time(self) -> Self:
        """Require days, start and end together, unless one of them says TBA."""
        filled_names = [name for name in MEETING_TIME_COLUMNS if name in self.model_fields_set]
        empty_names = [name for name in MEETING_TIME_COLUMNS if name not in filled_names]
        has_marker = not all(getattr(self, name) for name in filled_names)
        if filled_names and empty_names and not has_marker:
            raise ValueError(
                f"{empty_names[0]} is empty although {filled_names[0]} is set;"
                " write TBA for a class with no fixed time"
            )
        if self.days and self.start and self.end and self.end <= self.start:
            raise ValueError(f"end {self.end:%H:%M} must be after start {self.start:%H:%M}")
        return self


class EnrollmentRow(CsvRow):
    person_id: str
    class_id: str
