import pytest

from campus_guide.schedule.class_importer import import_classes
from tests.support.people_records import import_rows
from tests.support.schedule_records import build_class_row, create_enrolled_classes, create_term

pytestmark = pytest.mark.usefixtures("university")

TERM_HEADER = "id,name,start_date,end_date\n"


@pytest.mark.parametrize(
    ("dates", "expected_message"),
    [
        ("01/02/2027,2027-04-30", "row 2: start_date is ambiguous"),
        ("2027-04-30,2027-01-11", "row 2: end_date 2027-01-11 is before start_date 2027-04-30"),
    ],
)
def test_import_terms_names_bad_date(run_command, write_file, dates, expected_message):
    path = write_file("terms.csv", f"{TERM_HEADER}fall,Fall,{dates}\n")

    assert expected_message in run_command("import", "terms", path).output


def test_import_terms_keeps_no_class_dates_when_column_is_absent(client):
    create_term(no_class_dates="2027-01-18; 2027-03-15")

    create_term(name="Renamed")

    assert client.get("/terms").json[0]["noClassDates"] == ["2027-01-18", "2027-03-15"]


def test_removing_term_removes_its_classes(run_command, write_file, fetch_schedule):
    create_enrolled_classes("ada", build_class_row())
    path = write_file("terms.csv", f"{TERM_HEADER}fall,Fall,2027-08-23,2027-12-10\n")

    run_command("import", "terms", path, "--remove-missing")

    assert fetch_schedule() == []


def test_dry_run_counts_classes_and_enrollments_of_removed_term(run_command, write_file):
    create_enrolled_classes("ada", build_class_row())
    path = write_file("terms.csv", f"{TERM_HEADER}fall,Fall,2027-08-23,2027-12-10\n")

    result = run_command("import", "terms", path, "--remove-missing", "--dry-run")

    assert result.output.splitlines()[1:3] == [
        "classes: 0 added, 0 changed, 1 removed",
        "enrollments: 0 added, 0 changed, 1 removed",
    ]


def test_import_enrollments_counts_repeated_row_once(run_command, write_file):
    import_rows(import_classes, [build_class_row()])
    path = write_file("enrollments.csv", "person_id,class_id\nada,chem\nada,chem\n")

    assert "enrollments: 1 added" in run_command("import", "enrollments", path).output


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("eve,chem", "row 3: person_id must be an imported person's id, got 'eve'"),
        ("ada,art", "row 3: class_id must be an imported class's id, got 'art'"),
    ],
)
def test_unknown_reference_is_named_and_changes_nothing(
    run_command, write_file, fetch_schedule, row, expected_message
):
    import_rows(import_classes, [build_class_row()])
    path = write_file("enrollments.csv", f"person_id,class_id\nada,chem\n{row}\n")

    assert expected_message in run_command("import", "enrollments", path).output
    assert fetch_schedule() == []


@pytest.mark.parametrize(
    ("options", "expected_ids"),
    [([], {"kept", "dropped", "other-term"}), (["--remove-missing"], {"kept", "other-term"})],
)
def test_enrollment_is_removed_only_on_request_and_within_terms_of_file(
    run_command, write_file, fetch_schedule, options, expected_ids
):
    create_term("fall")
    create_enrolled_classes(
        "ada",
        build_class_row("kept"),
        build_class_row("dropped"),
        build_class_row("other-term", term_id="fall"),
    )
    path = write_file("enrollments.csv", "person_id,class_id\nada,kept\n")

    run_command("import", "enrollments", path, *options)

    assert {item["id"] for item in fetch_schedule()} == expected_ids
