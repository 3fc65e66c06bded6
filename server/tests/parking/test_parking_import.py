import json

import pytest

from tests.support.records import create_campus

RING = [[-88, 42], [-87.998, 42], [-87.998, 42.002], [-88, 42.002], [-88, 42]]


def build_lot(lot_id="a", geometry_type="Polygon", coordinates=(RING,), **properties):
    return {
        "type": "Feature",
        "geometry": {"type": geometry_type, "coordinates": coordinates},
        "properties": {"id": lot_id, "name": f"Lot {lot_id}"} | properties,
    }


def list_ids(client, query=""):
    return [lot["id"] for lot in client.get(f"/parking-lots{query}").json]


@pytest.fixture(autouse=True)
def create_campuses(app):
    create_campus("north")
    create_campus("harbor")


@pytest.fixture
def import_lots(run_command, write_file):
    def import_features(features, *options, campus_id="north"):
        content = json.dumps({"type": "FeatureCollection", "features": features})
        path = write_file("lots.geojson", content)
        return run_command("import", "parking", "--campus", campus_id, path, *options)

    return import_features


def test_import_parking_makes_lot_available(import_lots, client):
    import_lots([build_lot(permit_types=["A", "Visitor"], hours="6–22", visitor_info="$2 an hour")])

    assert client.get("/parking-lots").json == [
        {
            "id": "a",
            "campusId": "north",
            "name": "Lot a",
            "polygon": RING,
            "permitTypes": ["A", "Visitor"],
            "hours": "6–22",
            "visitorInfo": "$2 an hour",
            "lat": 42.001,
            "lng": -87.999,
        }
    ]


def test_list_parking_lots_filters_by_campus(import_lots, client):
    import_lots([build_lot("a")])
    import_lots([build_lot("b")], campus_id="harbor")

    assert list_ids(client, "?campusId=harbor") == ["b"]


@pytest.mark.parametrize(
    ("feature", "field_name", "expected_value"),
    [
        (build_lot(7), "id", "7"),
        (build_lot(None) | {"id": "feature-id"}, "id", "feature-id"),
        (build_lot(permit_types="A, B;C"), "permitTypes", ["A", "B", "C"]),
        (build_lot(PERMIT_TYPES=["A"]), "permitTypes", ["A"]),
        (build_lot(hours=None), "hours", ""),
        (build_lot("a", "MultiPolygon", [[RING]]), "polygon", RING),
        (build_lot("a", "Polygon", [[[*position, 0] for position in RING]]), "polygon", RING),
    ],
)
def test_import_parking_reads_gis_export(import_lots, client, feature, field_name, expected_value):
    import_lots([feature])

    assert client.get("/parking-lots").json[0][field_name] == expected_value


def test_import_parking_keeps_lots_left_out(import_lots, client):
    import_lots([build_lot("a")])
    import_lots([build_lot("b")])

    assert list_ids(client) == ["a", "b"]


def test_import_parking_removes_missing_lots_of_its_campus_only(import_lots, client):
    import_lots([build_lot("a"), build_lot("b")])
    import_lots([build_lot("c")], campus_id="harbor")

    import_lots([build_lot("b")], "--remove-missing")

    assert list_ids(client) == ["b", "c"]


def test_import_parking_rejects_id_of_other_campus(import_lots):
    import_lots([build_lot("a")], campus_id="harbor")

    assert "already used by a lot of the campus 'harbor'" in import_lots([build_lot("a")]).output


@pytest.mark.parametrize(
    ("feature", "expected_message"),
    [
        (build_lot("a"), "id 'a' is already used by feature 1"),
        (build_lot("b", name=" "), "name is empty"),
        (build_lot("b", name="A\x00"), "name must not contain a NUL character"),
        (build_lot("b", "Point", [-88, 42]), "geometry must be one Polygon"),
        (build_lot("b", "Polygon", [[["x", 1]]]), "geometry must be a GeoJSON Polygon"),
        (build_lot("b", "Polygon", [[[0, 0], [1, 1], [1, 0], [0, 1]]]), "geometry must enclose"),
        (
            build_lot("b", "Polygon", [[[0, 0], [900, 0], [0, 900]]]),
            "geometry must have [lng, lat]",
        ),
        (build_lot("b", "Polygon", [[point[::-1] for point in RING]]), "coordinates must be [lng,"),
        (build_lot("b", "Polygon", [[[10**400, 0], *RING]]), "geometry must be a GeoJSON Polygon"),
        ("text", "must be a GeoJSON Feature"),
    ],
)
def test_import_parking_names_invalid_feature(import_lots, feature, expected_message):
    result = import_lots([build_lot("a"), feature])

    assert result.output.startswith(f"Error: lots.geojson feature 2: {expected_message}")


def test_import_parking_saves_nothing_from_invalid_file(import_lots, client):
    import_lots([build_lot("a"), build_lot("b", name=None)])

    assert list_ids(client) == []


@pytest.mark.parametrize("content", ["", '{"features": [', "[]", '{"features": []}', "[" * 5000])
def test_import_parking_rejects_other_file_in_one_line(run_command, write_file, content):
    result = run_command("import", "parking", "--campus", "north", write_file("a.json", content))

    assert (result.exit_code, len(result.output.splitlines())) == (1, 1)


@pytest.mark.parametrize(("properties", "expected_hours"), [({}, "6–22"), ({"hours": None}, "")])
def test_import_parking_clears_only_property_in_file(
    import_lots, client, properties, expected_hours
):
    import_lots([build_lot(hours="6–22")])

    import_lots([build_lot(**properties)])

    assert client.get("/parking-lots").json[0]["hours"] == expected_hours
