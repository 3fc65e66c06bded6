from pathlib import Path

from campus_guide.importing.command import ImportReport, import_command, remove_missing_option
from campus_guide.schedule.cascade_counts import CascadeCounter
from campus_guide.schedule.class_importer import import_classes
from campus_guide.schedule.enrollment_importer import import_enrollments
from campus_guide.schedule.models import CourseClass, Enrollment
from campus_guide.schedule.term_importer import import_terms


@import_command("terms")
@remove_missing_option
def import_terms_command(path: Path, should_remove_missing: bool) -> ImportReport:
    """Import terms from CSV: id, name, start_date, end_date, no_class_dates.

    With --remove-missing, a removed term's classes and enrollments are removed too.
    """
    cascade_counter = CascadeCounter(classes=CourseClass, enrollments=Enrollment)
    counts = import_terms(path, should_remove_missing=should_remove_missing)
    return {"terms": counts} | cascade_counter.build_report()


@import_command("classes")
@remove_missing_option
def import_classes_command(path: Path, should_remove_missing: bool) -> ImportReport:
    """Import classes from CSV: id, term_id, campus_id, course_code, title, section, days, start,
    end, building, room, instructor_id, start_date, end_date, cancelled_dates.
    """
    cascade_counter = CascadeCounter(enrollments=Enrollment)
    report = import_classes(path, should_remove_missing=should_remove_missing)
    return report | cascade_counter.build_report()


@import_command("enrollments")
@remove_missing_option
def import_enrollments_command(path: Path, should_remove_missing: bool) -> ImportReport:
    """Import enrollments from CSV: person_id, class_id."""
    return {"enrollments": import_enrollments(path, should_remove_missing=should_remove_missing)}
