import pytest

from campus_guide.routing import router_cache
from tests.support.osm_files import OsmBuilder, convert_to_lng_lat


def format_point(point):
    lng, lat = convert_to_lng_lat(point)
    return f"{lat},{lng}"


def request_route(client, origin, destination, **parameters):
    ends = {"from": format_point(origin), "to": format_point(destination)}
    return client.get("/route", query_string=ends | parameters)


@pytest.fixture
def library_id(osm, import_osm):
    osm.add_path((0, 0), (100, 0))
    building_id = osm.add_building(100, -10, name="Library")
    import_osm(osm)
    return building_id


def test_get_route_returns_line_and_steps(client, library_id):
    end_lng, end_lat = convert_to_lng_lat((100, 0))

    response = client.get(f"/route?from=42,-88&toBuildingId={library_id}")

    assert response.json == {
        "distanceM": 100,
        "durationS": 77,
        "line": [[-88, 42], [-88, 42], [end_lng, end_lat]],
        "steps": [
            {"text": "Head east toward Library", "maneuver": "depart", "lineIndex": 0}
            | {"lat": 42, "lng": -88, "distanceM": 100},
            {"text": "Arrive at Library", "maneuver": "arrive", "lineIndex": 2}
            | {"lat": end_lat, "lng": end_lng, "distanceM": 0},
        ],
        "hasStairs": False,
        "entranceAccessibility": "unknown",
    }


def test_get_route_forbids_caching(client, library_id):
    assert request_route(client, (0, 0), (50, 0)).headers["Cache-Control"] == "private, no-store"


def test_get_route_prefers_building_to_point(client, library_id):
    assert request_route(client, (0, 0), (50, 0), toBuildingId=library_id).json["distanceM"] == 100


def test_get_route_accepts_alias_id(client, library_id, run_command, write_file):
    rows = f"id,campus_id,name,lat,lng\nlib,north,Main Library,{format_point((110, 0))}\n"
    run_command("import", "buildings", write_file("buildings.csv", rows))

    response = client.get(f"/route?from=42,-88&toBuildingId={library_id}")

    assert response.json["steps"][-1]["text"] == "Arrive at Main Library"


def test_get_route_rejects_unknown_building(client, library_id):
    response = client.get("/route?from=42,-88&toBuildingId=unknown")

    assert (response.status_code, response.json["code"]) == (404, "building_not_found")


@pytest.mark.parametrize("origin", ["", "42", "42,-88,0", "north", "91,0", "0,181", "nan,nan"])
def test_get_route_rejects_invalid_point(client, origin):
    response = client.get("/route", query_string={"from": origin, "to": "42,-88"})

    assert (response.status_code, list(response.json["details"])) == (422, ["from"])


def test_get_route_requires_destination(client):
    response = client.get("/route?from=42,-88")

    assert (response.status_code, list(response.json["details"])) == (422, ["to"])


def test_get_route_returns_404_before_first_import(client):
    response = request_route(client, (0, 0), (50, 0))

    assert (response.status_code, response.json["code"]) == (404, "walking_route_not_found")


def test_get_route_returns_404_between_unconnected_campuses(client, library_id, import_osm):
    harbor = OsmBuilder()
    harbor.add_path((0, 300), (100, 300))
    import_osm(harbor, campus_id="harbor")

    response = request_route(client, (0, 0), (100, 300))

    assert (response.status_code, response.json["code"]) == (404, "walking_route_not_found")


def test_get_route_crosses_campuses_that_share_node(client, library_id, import_osm):
    harbor = OsmBuilder()
    harbor.add_path((0, 0), (0, 300))
    import_osm(harbor, campus_id="harbor")

    assert request_route(client, (100, 0), (0, 300)).json["distanceM"] == 400


def test_get_route_keeps_small_campus_beside_large_one(client, library_id, import_osm):
    harbor = OsmBuilder()
    harbor.add_path((0, 5000), (9000, 5000))
    import_osm(harbor, campus_id="harbor")

    assert request_route(client, (0, 0), (100, 0)).json["distanceM"] == 100


def test_campus_with_zero_length_path_leaves_other_campus_intact(client, osm, import_osm):
    osm.add_path((0, 0), (500, 0))
    osm.add_path((100, 30), (110, 30))
    import_osm(osm)
    waterfront = OsmBuilder()
    # The points differ by less than the 1 cm resolution of OpenStreetMap coordinates.
    waterfront.add_path((0, 5000), (0.001, 5000))
    import_osm(waterfront, campus_id="waterfront")

    assert request_route(client, (105, 29), (400, 0)).status_code == 200


def test_get_route_returns_404_when_only_stairs_connect_ends(client, osm, import_osm):
    osm.add_path((0, 0), (100, 0), highway="steps")
    import_osm(osm)

    response = request_route(client, (0, 0), (100, 0), isStepFree="true")

    assert (response.status_code, response.json["code"]) == (404, "step_free_route_not_found")


def test_get_route_notices_new_import(client, osm, library_id, import_osm, monkeypatch):
    monkeypatch.setattr(router_cache, "REVISION_CHECK_INTERVAL_S", 0)
    request_route(client, (0, 0), (0, 200))
    osm.add_path((0, 0), (0, 200))
    import_osm(osm)

    assert request_route(client, (0, 0), (0, 200)).json["distanceM"] == 200


def test_get_route_reuses_router_while_revision_is_unchanged(
    client, library_id, record_queries, monkeypatch
):
    monkeypatch.setattr(router_cache, "REVISION_CHECK_INTERVAL_S", 0)
    request_route(client, (0, 0), (50, 0))

    with record_queries() as statements:
        request_route(client, (0, 0), (50, 0))

    assert len(statements) == 1
