"""Builds people and schedules through the real importers."""

import csv
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from campus_guide.auth.tokens import issue_token
from campus_guide.buildings.models import Building
from campus_guide.database import db
from campus_guide.directory.importer import import_people
from campus_guide.directory.models import Person
from tests.support.records import save_record


def import_rows(import_file, rows, **options):
    """Write rows as rows.csv, import that file and commit. A key that a row lacks is empty."""
    column_names = list(dict.fromkeys(name for row in rows for name in row))
    with TemporaryDirectory() as directory:
        path = Path(directory, "rows.csv")
        with path.open("w", encoding="utf-8", newline="") as file:
            writer = csv.DictWriter(file, column_names)
            writer.writeheader()
            writer.writerows(rows)
        counts = import_file(path, **options)
    db.session.commit()
    db.session.expire_all()
    return counts


def build_person_row(person_id, **overrides):
    return {
        "id": person_id,
        "type": "faculty",
        "name": "Ada Byron",
        "email": f"{person_id}@university.example",
        "directory_opt_out": "no",
        **overrides,
    }


def create_person(person_id, **overrides):
    import_rows(import_people, [build_person_row(person_id, **overrides)])


def create_building(building_id="north-sci", **overrides):
    values = {"campus_id": "north", "code": "SCI", "name": "Science Hall", "lat": 42, "lng": -88}
    return save_record(Building(id=building_id, **values | overrides))


def sign_in(person_id):
    """Return the headers of a request by person_id."""
    result = issue_token(db.session.get(Person, person_id), datetime.now(UTC))
    db.session.commit()
    return {"Authorization": f"Bearer {result.access_token}"}
