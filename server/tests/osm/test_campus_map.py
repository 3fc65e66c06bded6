import pytest

from tests.support.osm_files import build_square
from tests.support.records import create_campus


@pytest.fixture
def list_features(osm, import_osm, client):
    """Import `osm` with a service road, which makes it routable, and return the other features."""

    def import_and_list_features():
        osm.add_way((0, -50), (100, -50), highway="service")
        import_osm(osm)
        features = client.get("/campuses/north/map").json["features"]
        return [feature for feature in features if feature["properties"]["kind"] != "service"]

    return import_and_list_features


def list_kinds(features):
    return [feature["properties"]["kind"] for feature in features]


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [
        ({"leisure": "park"}, ["green"]),
        ({"natural": "wood"}, ["wood"]),
        ({"leisure": "pitch"}, ["sport"]),
        ({"natural": "water"}, ["water"]),
        ({"amenity": "parking"}, ["parking"]),
        ({"highway": "pedestrian", "area": "yes"}, ["plaza"]),
        ({"waterway": "stream"}, ["waterway"]),
        ({"highway": "residential"}, ["road"]),
        ({"highway": "footway"}, ["path"]),
        ({"highway": "steps"}, ["steps"]),
        ({"building": "yes", "amenity": "parking"}, ["building"]),
        ({"highway": "footway", "level": "3"}, []),
        ({"boundary": "administrative"}, []),
    ],
)
def test_get_campus_map_classifies_way(osm, list_features, tags, expected_kinds):
    osm.add_way(*build_square(0, 0), **tags)

    assert list_kinds(list_features()) == expected_kinds


def test_get_campus_map_lists_features_in_drawing_order(osm, list_features):
    osm.add_building(0, 0)
    osm.add_path((0, 30), (50, 30))
    osm.add_way(*build_square(-50, -50, 200), leisure="park")

    assert list_kinds(list_features()) == ["green", "path", "building"]


def test_get_campus_map_does_not_draw_island_of_clipped_lake_as_water(osm, list_features):
    shore_id, island_id = osm.add_way((0, 0), (0, 200)), osm.add_way(*build_square(50, 50))
    osm.add_multipolygon([shore_id], [island_id], natural="water")

    assert list_features() == []


def test_get_campus_map_links_footprint_to_building(osm, list_features):
    building_id = osm.add_building(0, 0, name="Library")

    assert list_features()[0]["properties"] == {
        "kind": "building",
        "name": "Library",
        "buildingIds": [building_id],
    }


def test_get_campus_map_drops_collinear_points(osm, list_features):
    osm.add_path((0, 0), (10, 0), (20, 0), (30, 0))

    assert len(list_features()[0]["geometry"]["coordinates"]) == 2


def test_get_campus_map_credits_openstreetmap(osm, import_osm, client):
    osm.add_path((0, 0), (100, 0))
    import_osm(osm)

    assert client.get("/campuses/north/map").json["attribution"] == "© OpenStreetMap contributors"


def test_get_campus_map_is_empty_before_first_import(client):
    create_campus()

    assert client.get("/campuses/north/map").json == {
        "type": "FeatureCollection",
        "attribution": None,
        "features": [],
    }


def test_get_campus_map_rejects_unknown_campus(client):
    response = client.get("/campuses/west/map")

    assert (response.status_code, response.json["code"]) == (404, "campus_not_found")
