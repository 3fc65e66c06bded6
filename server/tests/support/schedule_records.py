from campus_guide.schedule.class_importer import import_classes
from campus_guide.schedule.enrollment_importer import import_enrollments
from campus_guide.schedule.term_importer import import_terms
from tests.support.people_records import import_rows


def create_term(term_id="spring", **overrides):
    row = {"id": term_id, "name": term_id, "start_date": "2027-01-11", "end_date": "2027-04-30"}
    import_rows(import_terms, [row | overrides])


def build_class_row(class_id="chem", **overrides):
    return {
        "id": class_id,
        "term_id": "spring",
        "campus_id": "north",
        "course_code": "CHEM 231",
        "title": "Organic Chemistry",
        "section": "002",
        "days": "MWF",
        "start": "2:00 PM",
        "end": "15:15",
        "building": "SCI",
        "room": "204",
        "instructor_id": "professor",
        **overrides,
    }


def create_enrolled_classes(person_id, *class_rows):
    import_rows(import_classes, class_rows)
    enrollment_rows = [{"person_id": person_id, "class_id": row["id"]} for row in class_rows]
    import_rows(import_enrollments, enrollment_rows)
