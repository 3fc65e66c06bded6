import pytest

HEADER = "id,campus_id,code,name,lat,lng,hours,departments,photo_url\n"
LIBRARY_ROW = "lib,north,LIB,Library,42,-88,8–22,Archives; Maps,https://cdn.example/lib.jpg\n"
GYM_ROW = "gym,north,,gymnasium,42.001,-88,,,\n"
PIER_ROW = "pier,harbor,,Pier,42.1,-88,,,\n"


def list_ids(client, query=""):
    return [building["id"] for building in client.get(f"/buildings{query}").json]


def test_import_buildings_makes_row_available(import_buildings, client):
    import_buildings(HEADER + LIBRARY_ROW)

    assert client.get("/buildings").json == [
        {
            "id": "lib",
            "campusId": "north",
            "code": "LIB",
            "name": "Library",
            "lat": 42,
            "lng": -88,
            "hours": "8–22",
            "departments": ["Archives", "Maps"],
            "photoUrl": "https://cdn.example/lib.jpg",
            "aliasIds": [],
        }
    ]


def test_list_buildings_sorts_by_name_ignoring_case(import_buildings, client):
    import_buildings(HEADER + PIER_ROW + LIBRARY_ROW + GYM_ROW)

    assert list_ids(client) == ["gym", "lib", "pier"]


def test_list_buildings_filters_by_campus(import_buildings, client):
    import_buildings(HEADER + LIBRARY_ROW + PIER_ROW)

    assert list_ids(client, "?campusId=harbor") == ["pier"]


def test_get_building_rejects_unknown_id(client):
    response = client.get("/buildings/unknown")

    assert (response.status_code, response.json["code"]) == (404, "building_not_found")


def test_import_buildings_keeps_rows_left_out(import_buildings, client):
    import_buildings(HEADER + LIBRARY_ROW)
    import_buildings(HEADER + GYM_ROW)

    assert list_ids(client) == ["gym", "lib"]


def test_import_buildings_removes_missing_rows_of_its_campuses_only(import_buildings, client):
    import_buildings(HEADER + LIBRARY_ROW + GYM_ROW + PIER_ROW)

    import_buildings(HEADER + GYM_ROW, "--remove-missing")

    assert list_ids(client) == ["gym", "pier"]


def test_import_buildings_keeps_values_of_absent_columns(import_buildings, client):
    import_buildings(HEADER + LIBRARY_ROW)

    import_buildings("id,campus_id,name,lat,lng\nlib,north,Main Library,42,-88\n")

    assert client.get("/buildings/lib").json["departments"] == ["Archives", "Maps"]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (
            "x,west,,X,42,-88,,,",
            "campus_id must be an imported campus id (harbor, north), got 'west'",
        ),
        ("x,north,,X,-88,42,,,", "lat and lng are swapped, got lat -88.0 and lng 42.0"),
        ("x,north,,,42,-88,,,", "name is empty"),
        ("x,north,,X,42,-88,,,x.jpg", "photo_url must be an http(s) URL, got 'x.jpg'"),
        ("gym,north,,Other,42,-88,,,", "id 'gym' is also in row 2"),
    ],
)
def test_import_buildings_names_invalid_row(import_buildings, row, expected_message):
    result = import_buildings(f"{HEADER}{GYM_ROW}{row}\n")

    assert result.output == f"Error: buildings.csv row 3: {expected_message}\n"


def test_import_buildings_saves_nothing_from_invalid_file(import_buildings, client):
    import_buildings(HEADER + GYM_ROW + "x,west,,X,42,-88,,,\n")

    assert list_ids(client) == []
