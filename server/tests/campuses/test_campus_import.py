import pytest

from tests.support.records import create_campus

HEADER = "id,name,lat,lng,timezone\n"
NORTH_ROW = "north,North Campus,42.05,-87.67,America/Chicago\n"
HARBOR_ROW = "harbor,Harbor Campus,41.5,-71.3,America/New_York\n"


@pytest.fixture
def import_campuses(run_command, write_file):
    def import_rows(rows, *options):
        return run_command(
            "import", "campuses", write_file("campuses.csv", HEADER + rows), *options
        )

    return import_rows


def list_campus_ids(client):
    return [campus["id"] for campus in client.get("/campuses").json]


def test_import_campuses_makes_row_available(import_campuses, client):
    import_campuses(NORTH_ROW)

    assert client.get("/campuses").json == [
        {
            "id": "north",
            "name": "North Campus",
            "lat": 42.05,
            "lng": -87.67,
            "timezone": "America/Chicago",
        }
    ]


def test_list_campuses_keeps_file_order(import_campuses, client):
    import_campuses(NORTH_ROW + HARBOR_ROW)

    assert list_campus_ids(client) == ["north", "harbor"]


def test_import_campuses_prints_counts(import_campuses):
    create_campus("north", name="Old name")

    result = import_campuses(NORTH_ROW + HARBOR_ROW)

    assert result.output == "campuses: 1 added, 1 changed, 0 removed\n"


def test_import_campuses_changes_nothing_when_repeated(import_campuses):
    import_campuses(NORTH_ROW)

    assert import_campuses(NORTH_ROW).output == "campuses: 0 added, 0 changed, 0 removed\n"


def test_import_campuses_keeps_campus_left_out_of_file(import_campuses, client):
    create_campus("downtown")

    import_campuses(NORTH_ROW)

    assert "downtown" in list_campus_ids(client)


def test_import_campuses_removes_missing_campus_on_request(import_campuses, client):
    create_campus("downtown")

    import_campuses(NORTH_ROW, "--remove-missing")

    assert list_campus_ids(client) == ["north"]


def test_import_campuses_saves_nothing_in_dry_run(import_campuses, client):
    result = import_campuses(NORTH_ROW, "--dry-run")

    assert "1 added" in result.output
    assert list_campus_ids(client) == []


def test_import_campuses_saves_nothing_when_one_row_is_invalid(import_campuses, client):
    result = import_campuses(NORTH_ROW + "harbor,Harbor,41.5,-71.3,Eastern\n")

    assert result.exit_code == 1
    assert result.output == (
        "Error: campuses.csv row 3: timezone must be an IANA time zone such as America/Chicago,"
        " got 'Eastern'\n"
    )
    assert list_campus_ids(client) == []


def test_partial_file_appends_new_campus(import_campuses, client):
    import_campuses(NORTH_ROW)

    import_campuses(HARBOR_ROW)

    assert list_campus_ids(client) == ["north", "harbor"]


def test_partial_file_keeps_order_of_stored_campuses(import_campuses, client):
    import_campuses(NORTH_ROW + HARBOR_ROW)

    import_campuses(HARBOR_ROW)

    assert list_campus_ids(client) == ["north", "harbor"]


def test_import_campuses_explains_invalid_id(import_campuses):
    result = import_campuses(NORTH_ROW.replace("north", "north campus"))

    assert "row 2: id must start with a letter or digit" in result.output
