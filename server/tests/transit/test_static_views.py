import pytest

from campus_guide.transit.nearest_stops import find_nearest_stops
from tests.support.transit_feeds import DEFAULT_TABLES, build_stops_table, convert_to_coordinate
from tests.support.transit_records import create_transit_feed

pytestmark = pytest.mark.usefixtures("app")


def find_stops_near(east_m, north_m):
    lng, lat = convert_to_coordinate(east_m, north_m)
    return find_nearest_stops(lat, lng)


def test_route_has_its_names_color_path_and_qualified_stop_ids(client, tmp_path):
    create_transit_feed(tmp_path)

    (bus_route,) = client.get("/routes?campusId=north").json

    assert bus_route.pop("path")[1] == pytest.approx(convert_to_coordinate(900, 0))
    assert bus_route == {
        "id": "north:loop",
        "campusId": "north",
        "name": "Blue Loop",
        "shortName": "BL",
        "color": "#1565C0",
        "branchPaths": [],
        "stopIds": ["north:A", "north:B", "north:C", "north:D"],
        "hasLiveTracking": True,
    }


@pytest.mark.parametrize("path", ["/routes", "/stops"])
def test_list_is_filtered_by_campus(client, tmp_path, path):
    create_transit_feed(tmp_path, "north")
    create_transit_feed(tmp_path, "harbor")

    assert {item["campusId"] for item in client.get(f"{path}?campusId=harbor").json} == {"harbor"}


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [
        ("/routes/north:red/vehicles", "bus_route_not_found"),
        ("/routes/north:red/arrivals", "bus_route_not_found"),
        ("/stops/north:Z/arrivals", "bus_stop_not_found"),
    ],
)
def test_unknown_id_is_not_found(client, path, expected_code):
    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (404, expected_code)


def test_route_id_may_contain_a_slash(client, tmp_path):
    tables = {name: DEFAULT_TABLES[name].replace("loop,", "A/B,") for name in ("routes", "trips")}
    create_transit_feed(tmp_path, url=None, **tables)

    assert client.get("/routes/north%3AA%2FB/vehicles").json == []


def test_nearest_stops_are_the_three_closest_in_order(tmp_path):
    stops = build_stops_table(A=(0, 0), B=(100, 0), C=(200, 0), D=(300, 0))
    create_transit_feed(tmp_path, stops=stops)

    nearest_stops = [(stop.name, stop.distance_m) for stop in find_stops_near(180, 0)]

    assert nearest_stops == [("Stop C", 20), ("Stop B", 80), ("Stop D", 120)]


def test_nearest_stops_exclude_distant_ones_and_list_their_routes(tmp_path):
    create_transit_feed(tmp_path)

    (stop,) = find_stops_near(-700, 0)

    assert [bus_route.short_name for bus_route in stop.routes] == ["BL"]
