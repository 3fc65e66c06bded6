from collections import defaultdict
from collections.abc import Iterable
from pathlib import Path
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Text, any_, literal, select, tuple_

from campus_guide.buildings.references import BuildingResolver
from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.directory.models import Person
from campus_guide.importing.csv_file import CsvFile
from campus_guide.importing.errors import InvalidImportError
from campus_guide.importing.row_sync import ImportCounts, sync_rows
from campus_guide.schedule.models import ClassSession, CourseClass, Term
from campus_guide.schedule.pattern_indexes import assign_pattern_indexes, load_meeting_times
from campus_guide.schedule.rows import MEETING_TIME_COLUMNS, ClassRow, check_date_order

# Registrars write these where a class has no building, or no instructor yet.
NO_BUILDING_MARKERS = {"online", "remote", "virtual", "web"}
NO_INSTRUCTOR_MARKERS = {"staff"}


def build_class_scope(term_campus_pairs: Iterable[tuple[str, str]]) -> ColumnElement[bool]:
    """Return the condition that a class is in one of the (term id, campus id) pairs."""
    return tuple_(CourseClass.term_id, CourseClass.campus_id).in_(set(term_campus_pairs))


def import_classes(path: Path, *, should_remove_missing: bool = False) -> dict[str, ImportCounts]:
    """Add and update classes. The rows with one id replace all meeting patterns of that class."""
    file = CsvFile(path, ClassRow)
    if absent_names := [name for name in MEETING_TIME_COLUMNS if name in file.absent_columns]:
        raise InvalidImportError(f"{file.name} lacks the columns: {', '.join(absent_names)}")
    converter = _ClassRowConverter()
    class_by_id: dict[str, dict[str, str]] = {}
    patterns_by_class_id: dict[str, list[dict[str, Any]]] = defaultdict(list)
    for row in file:
        try:
            pattern = converter.convert_row(row)
        except ValueError as error:
            file.reject_row(str(error))
            continue
        class_by_id.setdefault(row.id, row.model_dump(include={"id", "term_id", "campus_id"}))
        if pattern not in patterns_by_class_id[row.id]:
            patterns_by_class_id[row.id].append(pattern)

    classes = class_by_id.values()
    scope = build_class_scope((record["term_id"], record["campus_id"]) for record in classes)
    class_counts = sync_rows(
        CourseClass, classes, removal_scope=scope if should_remove_missing else None
    )
    stored_times = load_meeting_times()
    pattern_counts = sync_rows(
        ClassSession,
        (
            {"class_id": class_id, "pattern_index": index, **pattern}
            for class_id, patterns in patterns_by_class_id.items()
            for index, pattern in assign_pattern_indexes(patterns, stored_times[class_id]).items()
        ),
        preserved_columns={
            "building_id" if name == "building" else name for name in file.absent_columns
        },
        removal_scope=ClassSession.class_id == any_(literal(list(class_by_id), ARRAY(Text))),
    )
    return {"classes": class_counts, "meeting patterns": pattern_counts}


class _ClassRowConverter:
    """Checks rows against the stored records. A fault is a ValueError that names its column."""

    def __init__(self) -> None:
        self._term_by_id = {term.id: term for term in db.session.scalars(select(Term))}
        self._campus_ids = set(db.session.scalars(select(Campus.id)))
        self._person_ids = set(db.session.scalars(select(Person.id)))
        self._buildings = BuildingResolver()
        stored_classes = db.session.execute(select(CourseClass.id, CourseClass.term_id))
        self._term_id_by_class_id = dict(stored_classes.all())

    def convert_row(self, row: ClassRow) -> dict[str, Any]:
        self._check_term(row)
        if row.campus_id not in self._campus_ids:
            raise ValueError(f"campus_id must be an imported campus's id, got {row.campus_id!r}")
        building_id = self._resolve_building(row)
        return {
            "campus_id": row.campus_id,
            "course_code": row.course_code,
            "title": row.title,
            "section": row.section,
            "days": row.days if row.has_fixed_time else [],
            "start_time": row.start if row.has_fixed_time else None,
            "end_time": row.end if row.has_fixed_time else None,
            "building_id": building_id,
            "room": row.room or ("Online" if row.building and not building_id else ""),
            "instructor_id": self._resolve_instructor(row),
            "start_date": row.start_date,
            "end_date": row.end_date,
            "cancelled_dates": row.cancelled_dates,
        }

    def _check_term(self, row: ClassRow) -> None:
        term = self._term_by_id.get(row.term_id)
        if term is None:
            raise ValueError(f"term_id must be an imported term's id, got {row.term_id!r}")
        # Moving the class would show it to the students who took that id in the other term.
        first_term_id = self._term_id_by_class_id.setdefault(row.id, row.term_id)
        if first_term_id != row.term_id:
            raise ValueError(
                f"id {row.id!r} is a class of term {first_term_id!r}; ids must differ between terms"
            )
        check_date_order(row.start_date or term.start_date, row.end_date or term.end_date)

    def _resolve_building(self, row: ClassRow) -> str | None:
        if row.building is None:
            return None
        try:
            return self._buildings.resolve_id(row.building, row.campus_id)
        except ValueError as error:
            if row.building.casefold() in NO_BUILDING_MARKERS:
                return None
            raise ValueError(f"building {error}, got {row.building!r}") from None

    def _resolve_instructor(self, row: ClassRow) -> str | None:
        if row.instructor_id is None or row.instructor_id in self._person_ids:
            return row.instructor_id
        if row.instructor_id.casefold() in NO_INSTRUCTOR_MARKERS:
            return None
        raise ValueError(
            f"instructor_id must be an imported person's id, got {row.instructor_id!r}"
        )
