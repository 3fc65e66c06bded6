import pytest
from sqlalchemy import delete

from campus_guide.buildings.models import Building
from campus_guide.database import db
from campus_guide.directory.importer import import_people
from tests.support.people_records import (
    build_person_row,
    create_building,
    create_person,
    import_rows,
    sign_in,
)
from tests.support.schedule_records import build_class_row, create_enrolled_classes, create_term

pytestmark = pytest.mark.usefixtures("university")


def test_list_terms_is_public_and_sorted_by_start_date(client):
    create_term("fall", start_date="2026-08-24", end_date="2026-12-11", no_class_dates="2026-11-26")

    fall, spring = client.get("/terms").json

    assert spring["id"] == "spring"
    assert fall == {
        "id": "fall",
        "name": "fall",
        "startDate": "2026-08-24",
        "endDate": "2026-12-11",
        "noClassDates": ["2026-11-26"],
    }


def test_class_session_has_all_fields(client, fetch_schedule):
    create_enrolled_classes("ada", build_class_row(cancelled_dates="2027-02-01"))

    assert fetch_schedule(termId="spring") == [
        {
            "id": "chem",
            "classId": "chem",
            "termId": "spring",
            "campusId": "north",
            "timezone": "America/Chicago",
            "courseCode": "CHEM 231",
            "title": "Organic Chemistry",
            "section": "002",
            "days": ["MO", "WE", "FR"],
            "start": "14:00",
            "end": "15:15",
            "buildingId": "north-sci",
            "buildingName": "Science Hall",
            "buildingCode": "SCI",
            "room": "204",
            "instructorId": "professor",
            "instructor": client.get("/people/professor").json,
            "startDate": "2027-01-11",
            "endDate": "2027-04-30",
            "cancelledDates": ["2027-02-01"],
        }
    ]


def test_schedule_requires_sign_in(client):
    assert client.get("/me/class-sessions?termId=spring").status_code == 401


def test_schedule_is_403_for_non_student(client):
    response = client.get("/me/class-sessions", headers=sign_in("professor"))

    assert (response.status_code, response.json["code"]) == (403, "student_only")


def test_student_never_gets_schedule_of_another_student(app):
    create_person("bo", type="student")
    create_enrolled_classes("ada", build_class_row())
    # Unlike the client fixture, this client does not clear the response cache between requests.
    client = app.test_client()
    path = "/me/class-sessions?termId=spring&personId=ada"

    assert len(client.get(path, headers=sign_in("ada")).json) == 1
    assert client.get(path, headers=sign_in("bo")).json == []


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [({"termId": "summer"}, ["bio"]), ({}, ["chem", "bio"]), ({"termId": "unknown"}, [])],
)
def test_schedule_filters_by_term(fetch_schedule, parameters, expected_ids):
    create_term("summer", start_date="2027-06-01", end_date="2027-07-30")
    create_enrolled_classes("ada", build_class_row(), build_class_row("bio", term_id="summer"))

    assert [item["id"] for item in fetch_schedule(**parameters)] == expected_ids


def test_opted_out_instructor_has_name_without_contact_details(fetch_schedule):
    create_enrolled_classes("ada", build_class_row())
    create_person("professor", name="Elena Strauß", phone="555-0100", directory_opt_out="yes")

    instructor = fetch_schedule()[0]["instructor"]

    filled_fields = {name for name, value in instructor.items() if value}
    assert filled_fields == {"id", "type", "name"}


def test_deactivated_instructor_is_null(fetch_schedule):
    create_enrolled_classes("ada", build_class_row())
    import_rows(import_people, [build_person_row("successor")], should_remove_missing=True)

    assert fetch_schedule()[0]["instructor"] is None


@pytest.mark.parametrize(("alias_ids", "expected_id"), [(["north-sci"], "new"), ([], None)])
def test_replaced_building_resolves_through_its_alias(fetch_schedule, alias_ids, expected_id):
    create_enrolled_classes("ada", build_class_row())
    db.session.execute(delete(Building))
    create_building("new", alias_ids=alias_ids)

    assert fetch_schedule()[0]["buildingId"] == expected_id


def test_schedule_runs_four_statements_for_many_classes(client, record_queries):
    create_enrolled_classes("ada", *(build_class_row(f"class-{index}") for index in range(10)))
    headers = sign_in("ada")

    with record_queries() as statements:
        client.get("/me/class-sessions", headers=headers)

    assert len(statements) == 4
