import zipfile

import pytest

from campus_guide.database import db
from campus_guide.transit.gtfs import archive
from campus_guide.transit.models import TransitFeed
from tests.support.records import create_campus
from tests.support.transit_feeds import (
    DEFAULT_TABLES,
    build_stop_times_table,
    write_gtfs_archive,
)
from tests.support.transit_records import FEED_URL, create_transit_feed

RENAMED_ROUTES = "route_id,route_long_name\nloop,Renamed Loop\n"


@pytest.fixture(autouse=True)
def north_feed(app, tmp_path):
    create_transit_feed(tmp_path)


@pytest.fixture
def import_path(run_command):
    def run_import(path, *options, campus_id="north"):
        return run_command("import", "gtfs", "--campus", campus_id, *options, path)

    return run_import


@pytest.fixture
def assert_refused(client):
    def assert_feed_is_unchanged(result, expected_message):
        assert result.exit_code == 1
        assert expected_message in result.output
        assert [route["name"] for route in client.get("/routes").json] == ["Blue Loop"]
        assert len(client.get("/stops").json) == 4

    return assert_feed_is_unchanged


def get_vehicle_positions_url():
    return db.session.get(TransitFeed, "north", populate_existing=True).vehicle_positions_url


def test_import_replaces_the_previous_feed_and_reports_counts(import_path, tmp_path):
    stop_times = build_stop_times_table(first="A@8:00:00 B C")

    result = import_path(write_gtfs_archive(tmp_path, stop_times=stop_times))

    assert result.output == (
        "routes: 0 added, 1 changed, 0 removed\nstops: 0 added, 0 changed, 1 removed\n"
    )


def test_two_campuses_may_use_the_same_gtfs_ids(client, import_path, tmp_path):
    create_campus("harbor")

    import_path(write_gtfs_archive(tmp_path), campus_id="harbor")

    assert [route["id"] for route in client.get("/routes").json] == ["harbor:loop", "north:loop"]


def test_dry_run_changes_nothing(client, import_path, tmp_path):
    import_path(write_gtfs_archive(tmp_path, routes=RENAMED_ROUTES), "--dry-run")

    assert client.get("/routes").json[0]["name"] == "Blue Loop"


@pytest.mark.parametrize(
    ("options", "expected_url"),
    [
        ([], FEED_URL),
        (["--vehicle-positions-url", "https://new.example/vp"], "https://new.example/vp"),
        (["--vehicle-positions-url", ""], None),
    ],
)
def test_import_keeps_replaces_or_removes_the_url(import_path, tmp_path, options, expected_url):
    import_path(write_gtfs_archive(tmp_path), *options)

    assert get_vehicle_positions_url() == expected_url


def test_import_refuses_a_url_that_is_not_http(import_path, assert_refused, tmp_path):
    result = import_path(write_gtfs_archive(tmp_path), "--trip-updates-url", "feed.pb")

    assert_refused(result, "--trip-updates-url must be an http(s) URL, got 'feed.pb'")


def test_import_refuses_an_unknown_campus(import_path, assert_refused, tmp_path):
    assert_refused(import_path(write_gtfs_archive(tmp_path), campus_id="south"), "got 'south'")


def test_import_refuses_a_truncated_zip(import_path, assert_refused, write_file, tmp_path):
    path = write_file("broken.zip", write_gtfs_archive(tmp_path).read_bytes()[:500])

    assert_refused(import_path(path), "broken.zip is not a readable zip file")


def test_import_refuses_a_corrupt_entry(import_path, assert_refused, write_file, tmp_path):
    content = bytearray(write_gtfs_archive(tmp_path).read_bytes())
    content[50:60] = bytes(10)

    assert_refused(import_path(write_file("gtfs.zip", content)), "is not a readable zip file")


def test_import_refuses_an_archive_above_the_size_limit(import_path, assert_refused, tmp_path):
    path = tmp_path / "large.zip"
    with path.open("wb") as file:
        file.truncate(archive.MAX_ARCHIVE_SIZE_MB * 1024 * 1024 + 1)

    assert_refused(import_path(path), "above the limit of 50 MB")


def test_import_refuses_tables_above_the_size_limit(import_path, assert_refused, tmp_path):
    path = write_gtfs_archive(tmp_path, shapes=None)
    with zipfile.ZipFile(path, "a", zipfile.ZIP_DEFLATED, compresslevel=1) as zip_file:
        zip_file.writestr("shapes.txt", bytes(archive.MAX_EXTRACTED_SIZE_MB * 1024 * 1024))

    assert_refused(import_path(path), "above the limit of 100 MB")


@pytest.mark.parametrize(
    ("tables", "expected_message"),
    [
        ({"stop_times": None}, "gtfs.zip has no stop_times.txt"),
        ({"stops": "name\nLibrary\n"}, "required columns: stop_id"),
        (
            {"agency": "agency_timezone\nCentral\n"},
            "agency.txt row 2: agency_timezone must be an IANA time zone",
        ),
        (
            {"stop_times": build_stop_times_table(first="A@8am B")},
            "stop_times.txt row 2: departure_time must be a time such as 8:05:00",
        ),
        (
            {"stop_times": build_stop_times_table(first="A@8:00:00 Z")},
            "stop_times.txt row 3: stop_id 'Z' has no position in stops.txt",
        ),
        ({"stop_times": build_stop_times_table(first="A B")}, "'first' has no departure_time"),
        ({"stop_times": build_stop_times_table(first="A@8:00:00")}, "two or more stops"),
        (
            {"trips": DEFAULT_TABLES["trips"] + "red,weekday,third,,\n"},
            "trips.txt row 4: route_id 'red' is not in routes.txt",
        ),
    ],
)
def test_import_refuses_an_invalid_table(
    import_path, assert_refused, tmp_path, tables, expected_message
):
    path = write_gtfs_archive(tmp_path, routes=RENAMED_ROUTES, **tables)

    assert_refused(import_path(path), expected_message)
