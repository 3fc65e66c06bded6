"""Imports 2,000 generated people and their classes, and stores the test logins' tokens."""

import csv
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from zoneinfo import ZoneInfo

from campus_guide.directory.importer import import_people
from campus_guide.directory.models import PersonType
from campus_guide.schedule.class_importer import import_classes
from campus_guide.schedule.enrollment_importer import import_enrollments
from campus_guide.schedule.term_importer import import_terms
from campus_guide_dev.demo.registrar import schedule_rows
from campus_guide_dev.demo.registrar.person_rows import generate_person_rows
from campus_guide_dev.fakes.logins import store_fixed_token


def _write_rows(path: Path, rows: list[dict[str, str]]) -> Path:
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, fieldnames=list(rows[0]))
        writer.writeheader()
        writer.writerows(rows)
    return path


def load_demo_people() -> None:
    today = datetime.now(ZoneInfo("America/Chicago")).date()
    showcase_rows = schedule_rows.read_showcase_class_rows(today)
    class_rows = showcase_rows + schedule_rows.generate_catalog_class_rows()
    enrollment_rows = [{"person_id": "student-1", "class_id": row["id"]} for row in showcase_rows]
    enrollment_rows += schedule_rows.generate_catalog_enrollment_rows()
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        import_people(_write_rows(directory / "people.csv", generate_person_rows()))
        import_terms(_write_rows(directory / "terms.csv", schedule_rows.generate_term_rows(today)))
        import_classes(_write_rows(directory / "classes.csv", class_rows))
        import_enrollments(_write_rows(directory / "enrollments.csv", enrollment_rows))
    for role in PersonType:
        store_fixed_token(role)
