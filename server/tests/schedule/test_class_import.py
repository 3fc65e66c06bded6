import pytest

from campus_guide.importing.errors import InvalidImportError
from campus_guide.importing.row_sync import ImportCounts
from campus_guide.schedule.class_importer import import_classes
from tests.support.people_records import create_building, import_rows
from tests.support.records import create_campus
from tests.support.schedule_records import build_class_row, create_enrolled_classes, create_term

pytestmark = pytest.mark.usefixtures("university")

LAB_ROW = build_class_row(days="R", room="118")


def test_repeated_id_adds_pattern_and_identical_row_counts_once(fetch_schedule):
    create_enrolled_classes("ada", build_class_row(), LAB_ROW, build_class_row(days="MO WE FR"))

    patterns = [(item["id"], item["days"]) for item in fetch_schedule()]

    assert patterns == [("chem", ["MO", "WE", "FR"]), ("chem#2", ["TH"])]


def test_import_replaces_patterns_of_class_and_keeps_enrollment(fetch_schedule):
    create_enrolled_classes("ada", build_class_row(), LAB_ROW)

    import_rows(import_classes, [LAB_ROW])

    assert [item["room"] for item in fetch_schedule()] == ["118"]


def test_reordered_file_without_room_column_keeps_room_of_each_pattern(fetch_schedule):
    create_enrolled_classes("ada", build_class_row(), LAB_ROW)
    rows = [LAB_ROW.copy(), build_class_row()]
    for row in rows:
        del row["room"]

    import_rows(import_classes, rows)

    assert {item["days"][0]: item["room"] for item in fetch_schedule()} == {
        "MO": "204",
        "TH": "118",
    }


def test_repeated_import_changes_nothing():
    rows = [build_class_row(cancelled_dates="2027-02-01"), LAB_ROW]
    import_rows(import_classes, rows)

    assert set(import_rows(import_classes, rows).values()) == {ImportCounts()}


@pytest.mark.parametrize(
    ("days", "time"), [("ARRANGED", ""), ("TBA", "TBA"), ("", ""), ("MW", "TBA"), ("TBA", "00:00")]
)
def test_class_without_fixed_time_has_no_days_or_times(fetch_schedule, days, time):
    create_enrolled_classes("ada", build_class_row(days=days, start=time, end=time))

    [item] = fetch_schedule()

    assert (item["days"], item["start"], item["end"]) == ([], None, None)


@pytest.mark.parametrize(
    ("building", "instructor_id"), [("", ""), ("TBA", "TBA"), ("WEB", "Staff")]
)
def test_building_and_instructor_may_be_unassigned(fetch_schedule, building, instructor_id):
    create_enrolled_classes("ada", build_class_row(building=building, instructor_id=instructor_id))

    [item] = fetch_schedule()

    assert (item["buildingId"], item["instructor"]) == (None, None)


@pytest.mark.parametrize("building", ["north-sci", "SCI", "sci"])
def test_building_is_id_or_code_on_campus_of_class(fetch_schedule, building):
    create_campus("harbor")
    create_building("harbor-sci", campus_id="harbor")

    create_enrolled_classes("ada", build_class_row(building=building))

    assert fetch_schedule()[0]["buildingId"] == "north-sci"


def test_import_rejects_code_of_two_buildings():
    create_building("north-annex")

    with pytest.raises(InvalidImportError, match=r"ambiguous .* north-annex, north-sci"):
        import_rows(import_classes, [build_class_row()])


def test_half_term_class_keeps_its_own_dates(fetch_schedule):
    create_enrolled_classes("ada", build_class_row(start_date="2027-03-08"))

    [item] = fetch_schedule()

    assert (item["startDate"], item["endDate"]) == ("2027-03-08", "2027-04-30")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"term_id": "winter"}, "term_id must be .*, got 'winter'"),
        ({"campus_id": "west"}, "campus_id must be .*, got 'west'"),
        ({"building": "XYZ"}, "building must be .*, got 'XYZ'"),
        ({"instructor_id": "eve"}, "instructor_id must be .*, got 'eve'"),
        ({"days": "MXF"}, "days must be .*, got 'MXF'"),
        ({"days": ""}, "days is empty although start is set"),
        ({"end": ""}, "end is empty although days is set"),
        ({"end": "1:00 PM"}, "end 13:00 must be after start 14:00"),
        ({"start": "2:00"}, "start is ambiguous"),
        ({"start_date": "03/04/2027"}, "start_date is ambiguous"),
        ({"start_date": "2027-05-01"}, "end_date 2027-04-30 is before start_date 2027-05-01"),
    ],
)
def test_bad_row_is_named(overrides, expected_message):
    with pytest.raises(InvalidImportError, match=f"rows.csv row 2: {expected_message}"):
        import_rows(import_classes, [build_class_row(**overrides)])


def test_import_rejects_file_without_time_columns(run_command, write_file):
    content = "id,term_id,campus_id,course_code,title,days\nc,spring,north,C 1,Title,TBA\n"

    result = run_command("import", "classes", write_file("classes.csv", content))

    assert "classes.csv lacks the columns: start, end" in result.output


def test_import_rejects_class_id_of_another_term():
    create_term("fall")
    import_rows(import_classes, [build_class_row()])

    with pytest.raises(InvalidImportError, match="id 'chem' is a class of term 'spring'"):
        import_rows(import_classes, [build_class_row(term_id="fall")])


def test_remove_missing_stays_within_terms_and_campuses_of_file(fetch_schedule):
    create_term("fall")
    create_campus("harbor")
    create_enrolled_classes(
        "ada",
        build_class_row("kept"),
        build_class_row("removed"),
        build_class_row("other-term", term_id="fall"),
        build_class_row("other-campus", campus_id="harbor", building=""),
    )

    import_rows(import_classes, [build_class_row("kept")], should_remove_missing=True)

    assert {item["id"] for item in fetch_schedule()} == {"kept", "other-term", "other-campus"}
