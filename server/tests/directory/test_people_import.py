import pytest
from sqlalchemy import select

from campus_guide.database import db
from campus_guide.directory.importer import import_people
from campus_guide.directory.models import Person
from campus_guide.importing.row_sync import ImportCounts
from tests.support.people_records import build_person_row, create_person, import_rows

HEADER = "id,type,name,email,phone,office_building_id,directory_opt_out\n"


def list_active_ids():
    return db.session.scalars(select(Person.id).where(Person.is_active).order_by(Person.id)).all()


def test_import_people_reports_added_and_changed_counts(run_command, write_file):
    create_person("ada")
    path = write_file("people.csv", "id,type,name\nada,faculty,Ada Lovelace\nbo,Staff,Bo Li\n")

    assert run_command("import", "people", path).output == "people: 1 added, 1 changed, 0 removed\n"


def test_repeated_import_changes_nothing(app):
    rows = [build_person_row("ada", name="Søren O'Brien", title="Dean")]
    import_rows(import_people, rows)

    assert import_rows(import_people, rows) == ImportCounts()


def test_import_reads_spreadsheet_export(run_command, write_file, client):
    content = "Staff list\r\n\r\nID;Type;Name;E-mail\r\njo;STAFF; José Müller ;Jo@U.example\r\n"

    run_command("import", "people", write_file("people.csv", content.encode("cp1252")))

    person = client.get("/people/jo").json
    assert (person["name"], person["email"]) == ("José Müller", "jo@u.example")


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("b,teacher,Bo,,,,no", "row 3: type must be faculty, staff or student, got 'teacher'"),
        ("b,student,Bo,,,,maybe", "row 3: directory_opt_out must be"),
        ("b,staff,,,,,no", "row 3: name is empty"),
        ("b,staff,Bo,bo,,,no", "row 3: email must be an email address"),
        ("b,staff,Bo,A@u.example,,,no", "row 3: email 'a@u.example' is also in row 2"),
        ("b,staff,Bo,,3.12556E+09,,no", "row 3: phone must be a phone number"),
        ("b,staff,Bo,,,XYZ,no", "row 3: office_building_id must be the id or code"),
        ("a,staff,Bo,,,,no", "row 3: id 'a' is also in row 2"),
    ],
)
def test_bad_row_is_named_and_changes_nothing(run_command, write_file, row, expected_message):
    path = write_file("people.csv", f"{HEADER}a,staff,Al,a@u.example,,,no\n{row}\n")

    result = run_command("import", "people", path)

    assert expected_message in result.output
    assert (result.exit_code, list_active_ids()) == (1, [])


def test_file_with_student_requires_opt_out_column(run_command, write_file):
    result = run_command("import", "people", write_file("p.csv", "id,type,name\na,student,Al\n"))

    assert "must have the column directory_opt_out" in result.output


def test_import_rejects_email_of_person_outside_file(run_command, write_file):
    create_person("ada")
    path = write_file("people.csv", f"{HEADER}bo,staff,Bo,ada@university.example,,,no\n")

    result = run_command("import", "people", path)

    assert (
        "row 2: email 'ada@university.example' would belong to the ids 'ada' and 'bo'"
        in result.output
    )


def test_import_can_swap_two_emails(app):
    import_rows(import_people, [build_person_row("a"), build_person_row("b")])
    swapped_rows = [
        build_person_row("a", email="b@university.example"),
        build_person_row("b", email="a@university.example"),
    ]

    assert import_rows(import_people, swapped_rows) == ImportCounts(changed_count=2)


def test_absent_column_keeps_stored_value_searchable(client):
    create_person("ada", department="Chemistry")

    import_rows(import_people, [{"id": "ada", "type": "faculty", "name": "Ada Lovelace"}])

    [person] = client.get("/people?query=lovelace+chemistry").json["items"]
    assert person["department"] == "Chemistry"


def test_absent_opt_out_column_keeps_person_unlisted(client):
    create_person("ada", directory_opt_out="yes")

    import_rows(import_people, [{"id": "ada", "type": "faculty", "name": "Ada Lovelace"}])

    assert client.get("/people/ada").status_code == 404


def test_import_keeps_missing_people_by_default(app):
    create_person("ada")
    create_person("bo")

    assert list_active_ids() == ["ada", "bo"]


def test_remove_missing_deactivates_only_types_in_file(app):
    create_person("old-faculty")
    create_person("student", type="student")

    import_rows(import_people, [build_person_row("new-faculty")], should_remove_missing=True)

    assert list_active_ids() == ["new-faculty", "student"]


def test_deactivated_person_is_unlisted_and_releases_email(client):
    create_person("old")
    successor_row = build_person_row("new", email="old@university.example")

    import_rows(import_people, [successor_row], should_remove_missing=True)

    assert [person["id"] for person in client.get("/people?query=ada").json["items"]] == ["new"]


def test_directory_answers_with_old_data_during_import(client, write_file):
    create_person("ada")

    import_people(write_file("people.csv", "id,type,name\nada,faculty,Ada Lovelace\n"))

    assert client.get("/people?query=ada").json["items"][0]["name"] == "Ada Byron"


def test_import_accepts_name_that_folding_lengthens(client):
    name = "\N{SQUARE CORPORATION}" * 200

    create_person("company", name=name)

    assert client.get("/people/company").json["name"] == name
