import bz2
import gzip

import osmium
import pytest

from campus_guide.osm import reader
from tests.support.osm_files import OsmBuilder, build_square
from tests.support.records import create_campus

SUFFIXES = [".osm", ".osm.gz", ".osm.bz2", ".osm.pbf"]


@pytest.fixture(autouse=True)
def add_footway(osm):
    osm.add_path((0, -10), (100, -10))


@pytest.fixture
def write_osm_as(osm, tmp_path):
    def write_converted_file(suffix):
        path = tmp_path / f"converted{suffix}"
        with osmium.SimpleWriter(path) as writer:
            for osm_object in osmium.FileProcessor(osm.write_file(tmp_path / "source.osm")):
                writer.add(osm_object)
        return path

    return write_converted_file


def list_building_names(client):
    return [building["name"] for building in client.get("/buildings").json]


@pytest.mark.parametrize("suffix", SUFFIXES)
def test_import_osm_reads_format(osm, write_osm_as, run_command, client, suffix):
    create_campus()
    osm.add_building(0, 0, name="図書館")

    run_command("import", "osm", "--campus", "north", write_osm_as(suffix))

    assert list_building_names(client) == ["図書館"]


def test_import_osm_reads_unsorted_file_with_negative_ids(run_command, write_file, client):
    create_campus()
    content = """<osm version="0.6">
      <way id="-1"><nd ref="-2"/><nd ref="-1"/><tag k="highway" v="path"/></way>
      <node id="-1" lat="42" lon="-88"/><node id="-2" lat="42.001" lon="-88"/></osm>"""

    run_command("import", "osm", "--campus", "north", write_file("josm.osm", content))

    assert client.get("/route?from=42,-88&to=42.001,-88").json["distanceM"] == 111.2


def test_import_osm_prints_counts(osm, import_osm):
    osm.add_building(0, 0, name="Library")
    osm.add_building(30, 0)

    assert import_osm(osm).output.splitlines() == [
        "maps: 1 added, 0 changed, 0 removed",
        "footprints: 2 added, 0 changed, 0 removed",
        "buildings: 1 added, 0 changed, 0 removed",
    ]


def test_import_osm_changes_nothing_when_repeated(osm, import_osm):
    osm.add_building(0, 0, name="Library")
    import_osm(osm)

    assert import_osm(osm).output.count("0 added, 0 changed, 0 removed") == 3


def test_import_osm_saves_nothing_on_dry_run(osm, import_osm, client):
    import_osm(osm, "--dry-run")

    assert client.get("/campuses/north/map").json["features"] == []


def test_import_osm_replaces_previous_import_of_that_campus_only(osm, import_osm, client):
    osm.add_building(0, 0, name="Library")
    import_osm(osm)
    import_osm(osm, campus_id="harbor")
    replacement = OsmBuilder()
    replacement.add_path((0, 0), (100, 0))

    import_osm(replacement)

    assert [building["campusId"] for building in client.get("/buildings").json] == ["harbor"]


@pytest.mark.parametrize(
    ("tags", "expected_code"),
    [({"ref": "LIB"}, "LIB"), ({"short_name": "ML"}, "ML"), ({"ref": "North Stairs; 2"}, "")],
)
def test_import_osm_reads_building_code(osm, import_osm, client, tags, expected_code):
    osm.add_building(0, 0, name="Library", **tags)
    import_osm(osm)

    assert client.get("/buildings").json[0]["code"] == expected_code


def test_import_osm_skips_indoor_room(osm, import_osm, client):
    osm.add_building(0, 0, name="Room 101", indoor="room")
    import_osm(osm)

    assert list_building_names(client) == []


def test_import_osm_assembles_multipolygon_building(osm, import_osm, client):
    outline = build_square(0, 0, 60)
    outer_way_ids = [osm.add_way(*outline[:5]), osm.add_way(*outline[4:])]
    inner_way_ids = [osm.add_way(*build_square(20, 20))]
    osm.add_multipolygon(outer_way_ids, inner_way_ids, building="yes", name="Cloister")
    import_osm(osm)

    footprint = client.get("/campuses/north/map").json["features"][-1]
    assert (footprint["properties"]["name"], len(footprint["geometry"]["coordinates"])) == (
        "Cloister",
        2,
    )


def test_import_osm_keeps_building_with_missing_node(osm, import_osm, client):
    osm.add_building(0, 0, name="Library")
    osm.remove_node((0, 0))
    import_osm(osm)

    assert list_building_names(client) == ["Library"]


@pytest.mark.parametrize("suffix", SUFFIXES)
def test_import_osm_rejects_truncated_file(
    osm, import_osm, write_osm_as, run_command, client, suffix
):
    osm.add_building(0, 0, name="Library")
    import_osm(osm)
    path = write_osm_as(suffix)
    path.write_bytes(path.read_bytes()[:-20])

    result = run_command("import", "osm", "--campus", "north", path)

    assert (result.exit_code, len(result.output.splitlines())) == (1, 1)
    assert list_building_names(client) == ["Library"]


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("empty.osm", b""),
        ("page.osm", b"<html><body>Not found</body></html>"),
        ("no-ways.osm", b'<osm version="0.6"><node id="1" lat="1" lon="1"/></osm>'),
        ("bad-node.osm", b'<osm version="0.6"><node id="1" lat="north" lon="1"/></osm>'),
        ("text.osm.pbf", b"id,name\n"),
        ("text.osm.gz", gzip.compress(b"id,name\n")),
        ("text.osm.bz2", bz2.compress(b"id,name\n")),
        ("campuses.csv", b"id,name\n"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_import_osm_rejects_other_file_in_one_line(run_command, write_file, file_name, content):
    create_campus()

    result = run_command("import", "osm", "--campus", "north", write_file(file_name, content))

    assert (result.exit_code, len(result.output.splitlines())) == (1, 1)
    assert result.output.startswith(f"Error: {file_name}")


def test_import_osm_rejects_extract_above_node_limit(osm, import_osm, monkeypatch):
    monkeypatch.setattr(reader, "MAX_NODE_COUNT", 1)

    assert "more than 1 nodes" in import_osm(osm).output


def test_import_osm_rejects_unknown_campus(write_osm_as, run_command):
    result = run_command("import", "osm", "--campus", "west", write_osm_as(".osm"))

    assert "got 'west'" in result.output
