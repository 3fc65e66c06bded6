import pytest
import shapely

from tests.support.osm_files import OsmBuilder, convert_to_lng_lat

INSIDE, OUTSIDE = (10, 10), (50, 10)


def build_csv(**points_by_id):
    rows = [
        "{0},north,{0},{1},{2}".format(building_id, *convert_to_lng_lat(point))
        for building_id, point in points_by_id.items()
    ]
    return "\n".join(["id,campus_id,name,lng,lat", *rows, ""])


def get_aliases_by_id(client):
    return {building["id"]: building["aliasIds"] for building in client.get("/buildings").json}


@pytest.fixture
def osm_id(osm):
    osm.add_path((0, -10), (100, -10))
    return osm.add_building(0, 0, name="Library")


def test_row_replaces_osm_building_that_contains_it(
    import_buildings, osm, osm_id, import_osm, client
):
    import_osm(osm)
    import_buildings(build_csv(lib=INSIDE))

    assert get_aliases_by_id(client) == {"lib": [osm_id]}


def test_row_survives_next_osm_import(import_buildings, osm, osm_id, import_osm, client):
    import_buildings(build_csv(lib=INSIDE))
    import_osm(osm)

    assert get_aliases_by_id(client) == {"lib": [osm_id]}


def test_row_outside_footprint_replaces_nothing(import_buildings, osm, osm_id, import_osm, client):
    import_osm(osm)
    import_buildings(build_csv(kiosk=OUTSIDE))

    assert get_aliases_by_id(client) == {"kiosk": [], osm_id: []}


def test_two_rows_share_footprint(import_buildings, osm, osm_id, import_osm, client):
    import_osm(osm)
    import_buildings(build_csv(lib=INSIDE, cafe=(5, 5)))

    footprint = client.get("/campuses/north/map").json["features"][-1]
    assert footprint["properties"]["buildingIds"] == ["cafe", "lib"]


def test_get_building_resolves_alias(import_buildings, osm, osm_id, import_osm, client):
    import_osm(osm)
    import_buildings(build_csv(lib=INSIDE))

    assert client.get(f"/buildings/{osm_id}").json["id"] == "lib"


def test_osm_building_returns_when_row_moves(import_buildings, osm, osm_id, import_osm, client):
    import_osm(osm)
    import_buildings(build_csv(lib=INSIDE))
    import_buildings(build_csv(lib=OUTSIDE))

    assert get_aliases_by_id(client) == {"lib": [], osm_id: []}


def test_alias_outlives_its_footprint(import_buildings, osm, osm_id, import_osm, client):
    import_osm(osm)
    import_buildings(build_csv(lib=INSIDE))
    without_buildings = OsmBuilder()
    without_buildings.add_path((0, -10), (100, -10))

    import_osm(without_buildings)

    assert get_aliases_by_id(client) == {"lib": [osm_id]}


def test_row_may_reuse_osm_id(import_buildings, osm, osm_id, import_osm, client):
    import_osm(osm)
    import_buildings(build_csv(**{osm_id: INSIDE}))
    import_osm(osm)

    assert [building["name"] for building in client.get("/buildings").json] == [osm_id]


def test_remove_missing_keeps_osm_buildings(import_buildings, osm, osm_id, import_osm, client):
    import_osm(osm)
    import_buildings(build_csv(kiosk=OUTSIDE), "--remove-missing")

    assert osm_id in get_aliases_by_id(client)


def test_osm_building_is_located_inside_concave_footprint(osm, import_osm, client):
    outline = [(0, 0), (100, 0), (100, 10), (10, 10), (10, 100), (0, 100), (0, 0)]
    osm.add_path((0, -10), (100, -10))
    osm.add_way(*outline, building="yes", name="Wings")
    import_osm(osm)

    [building] = client.get("/buildings").json
    footprint = shapely.Polygon([convert_to_lng_lat(point) for point in outline])
    assert footprint.contains(shapely.Point(building["lng"], building["lat"]))
