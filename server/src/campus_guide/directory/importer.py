from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from typing import Any

from sqlalchemy import ARRAY, Text, all_, func, literal, select, text, update

from campus_guide.auth.tokens import revoke_tokens_of_inactive_people
from campus_guide.buildings.references import BuildingResolver
from campus_guide.database import db
from campus_guide.directory.models import Person, PersonType
from campus_guide.directory.person_row import PersonRow
from campus_guide.directory.search_words import build_search_vector, split_words
from campus_guide.directory.spelling import synchronize_vocabulary
from campus_guide.importing.csv_file import CsvFile
from campus_guide.importing.errors import MAX_REPORTED_PROBLEM_COUNT, InvalidImportError
from campus_guide.importing.row_sync import ImportCounts, sync_rows


def import_people(path: Path, *, should_remove_missing: bool = False) -> ImportCounts:
    """Add and update people. A column that the file lacks keeps its stored values."""
    reader = _PeopleReader(path)
    counts = sync_rows(Person, reader.read_records(), preserved_columns=reader.absent_columns)
    if should_remove_missing:
        removed_count = _deactivate_people(reader.person_types, kept_ids=reader.person_ids)
        counts = replace(counts, removed_count=removed_count)
    _check_stored_emails(path.name, reader.row_number_by_email)
    if counts != ImportCounts():
        synchronize_vocabulary()
        # Every search reads the whole pending list until its entries are merged into the index.
        db.session.execute(text("SELECT gin_clean_pending_list('ix_people_search')"))
    return counts


class _PeopleReader:
    """Converts rows to records of the people table, and collects what the file contained."""

    def __init__(self, path: Path) -> None:
        self._file = CsvFile(path, PersonRow, unique_columns=["id"])
        self._buildings = BuildingResolver()
        self.absent_columns = self._file.absent_columns
        self.person_ids: list[str] = []
        self.person_types: set[PersonType] = set()
        self.row_number_by_email: dict[str, int] = {}

    def read_records(self) -> Iterator[dict[str, Any]]:
        preserved_text_by_id = _load_searchable_text(self.absent_columns)
        for row in self._file:
            self._check_opt_out_column(row)
            self._check_email(row)
            self.person_ids.append(row.id)
            self.person_types.add(row.type)
            searchable_text = [row.name, row.title, row.department]
            searchable_text.append(preserved_text_by_id.get(row.id, ""))
            yield {
                **row.model_dump(),
                "office_building_id": self._resolve_office(row),
                "is_active": True,
                "folded_name": " ".join(split_words(row.name)),
                "name_vector": build_search_vector(row.name, row.type),
                "search_vector": build_search_vector(" ".join(searchable_text), row.type),
            }

    def _check_opt_out_column(self, row: PersonRow) -> None:
        if row.type == PersonType.STUDENT and "directory_opt_out" in self.absent_columns:
            raise InvalidImportError(
                f"{self._file.name} row {self._file.row_number} is a student,"
                " so the file must have the column directory_opt_out"
            )

    def _check_email(self, row: PersonRow) -> None:
        if row.email is None:
            return
        first_row_number = self.row_number_by_email.setdefault(row.email, self._file.row_number)
        if first_row_number != self._file.row_number:
            self._file.reject_row(f"email {row.email!r} is also in row {first_row_number}")

    def _resolve_office(self, row: PersonRow) -> str | None:
        if row.office_building_id is None:
            return None
        try:
            return self._buildings.resolve_id(row.office_building_id)
        except ValueError as error:
            self._file.reject_row(f"office_building_id {error}, got {row.office_building_id!r}")
            return None


def _load_searchable_text(column_names: frozenset[str]) -> dict[str, str]:
    """Return, by person id, the stored text of the searchable columns among column_names."""
    columns = [column for column in (Person.title, Person.department) if column.key in column_names]
    if not columns:
        return {}
    rows = db.session.execute(select(Person.id, func.concat_ws(" ", *columns)))
    return dict(rows.all())


def _deactivate_people(person_types: set[PersonType], kept_ids: list[str]) -> int:
    """Deactivate the other people of person_types, and release their addresses for reuse."""
    is_missing = Person.id != all_(literal(kept_ids, ARRAY(Text)))
    deactivated_ids = db.session.scalars(
        update(Person)
        .where(Person.is_active, Person.type.in_(person_types), is_missing)
        .values(is_active=False, email=None)
        .returning(Person.id)
    ).all()
    revoke_tokens_of_inactive_people()
    return len(deactivated_ids)


def _check_stored_emails(file_name: str, row_number_by_email: dict[str, int]) -> None:
    """Refuse an address that also belongs to a stored person whom the file leaves out."""
    duplicates = db.session.execute(
        select(Person.email, func.array_agg(Person.id))
        .where(Person.email.is_not(None))
        .group_by(Person.email)
        .having(func.count() > 1)
        .limit(MAX_REPORTED_PROBLEM_COUNT)
    )
    problems = [
        f"{file_name} row {row_number_by_email[str(email)]}: email {email!r} would belong to"
        f" the ids {' and '.join(map(repr, sorted(person_ids)))}"
        for email, person_ids in duplicates
    ]
    if problems:
        raise InvalidImportError("\n".join(problems))
