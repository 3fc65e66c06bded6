from collections import defaultdict
from pathlib import Path

from sqlalchemy import select

from campus_guide.database import db
from campus_guide.directory.models import Person
from campus_guide.importing.csv_file import CsvFile
from campus_guide.importing.row_sync import ImportCounts, sync_rows
from campus_guide.schedule.class_importer import build_class_scope
from campus_guide.schedule.models import CourseClass, Enrollment
from campus_guide.schedule.rows import EnrollmentRow


def import_enrollments(path: Path, *, should_remove_missing: bool = False) -> ImportCounts:
    """Add enrollments. The file's scope is the terms and campuses of the classes that it names."""
    person_ids = set(db.session.scalars(select(Person.id)))
    classes = db.session.execute(select(CourseClass.id, CourseClass.term_id, CourseClass.campus_id))
    scope_by_class_id = {class_id: (term_id, campus_id) for class_id, term_id, campus_id in classes}

    file = CsvFile(path, EnrollmentRow)
    person_ids_by_class_id: dict[str, set[str]] = defaultdict(set)
    for row in file:
        if row.person_id not in person_ids:
            file.reject_row(f"person_id must be an imported person's id, got {row.person_id!r}")
        elif row.class_id not in scope_by_class_id:
            file.reject_row(f"class_id must be an imported class's id, got {row.class_id!r}")
        else:
            person_ids_by_class_id[row.class_id].add(row.person_id)

    class_scope = build_class_scope(scope_by_class_id[key] for key in person_ids_by_class_id)
    scope = Enrollment.class_id.in_(select(CourseClass.id).where(class_scope))
    records = (
        {"person_id": person_id, "class_id": class_id}
        for class_id, enrolled_ids in person_ids_by_class_id.items()
        for person_id in enrolled_ids
    )
    return sync_rows(Enrollment, records, removal_scope=scope if should_remove_missing else None)
