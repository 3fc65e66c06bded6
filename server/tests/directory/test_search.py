import pytest

from campus_guide.directory.importer import import_people
from tests.support.people_records import (
    build_person_row,
    create_building,
    create_person,
    import_rows,
)
from tests.support.records import create_campus


def create_people(*names, **overrides):
    rows = [build_person_row(f"p{i}", name=name, **overrides) for i, name in enumerate(names)]
    import_rows(import_people, rows)


@pytest.fixture
def search_names(client):
    def list_names(query, **parameters):
        response = client.get("/people", query_string={"query": query, **parameters})
        return [person["name"] for person in response.json["items"]]

    return list_names


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("jose", "José Núñez"),
        ("JOSÉ", "José Núñez"),
        ("nunez, jo", "José Núñez"),
        ("strauss", "Elena Strauß"),
        ("soren", "Søren O'Brien-Holm"),
        ("obrien", "Søren O'Brien-Holm"),
        ("o’brien", "Søren O'Brien-Holm"),
        ("holm", "Søren O'Brien-Holm"),
        ("王小", "王小明"),
    ],
)
def test_search_matches_name_by_prefix_without_case_or_accents(search_names, query, expected_name):
    create_people("José Núñez", "Elena Strauß", "Søren O'Brien-Holm", "王小明")

    assert search_names(query) == [expected_name]


@pytest.mark.parametrize("query", ["chem", "lecturer", "chemistry ada", "byr lect chem"])
def test_search_matches_name_title_and_department_in_any_order(search_names, query):
    create_person("ada", title="Senior Lecturer", department="Chemistry")
    create_person("grace", name="Grace Hopper", title="Professor", department="Physics")

    assert search_names(query) == ["Ada Byron"]


@pytest.mark.parametrize("query", ["jhon", "smyth", "smth", "smiith", "jhon smtih", "chemsit"])
def test_search_tolerates_one_typo_per_word(search_names, query):
    create_person("john", name="John Smith", department="Chemistry")
    create_person("ada")

    assert search_names(query) == ["John Smith"]


def test_search_omits_near_misses_when_query_matches_as_typed(search_names):
    create_people("Wei Chen", "Wei Chan")

    assert search_names("chen") == ["Wei Chen"]


def test_search_requires_every_word(search_names):
    create_people("John Smith", "Ada Byron")

    assert search_names("john byron") == []


def test_search_ranks_whole_name_then_name_prefix_then_other_fields(search_names):
    create_person("a", name="Abe Cole", department="Law")
    create_person("b", name="Bea Lawson")
    create_person("c", name="Cy Law")

    assert search_names("law") == ["Cy Law", "Bea Lawson", "Abe Cole"]


def test_search_ranks_exact_full_name_first(search_names):
    create_people("Ann Lee Wu", "Lee Wu")

    assert search_names("lee wu") == ["Lee Wu", "Ann Lee Wu"]


@pytest.mark.parametrize(
    "query", ["%%", "__", "a%", "ad_", "byro_", "' | !", "\\:*", "!!", "@faculty"]
)
def test_search_treats_wildcards_and_operators_as_text(search_names, query):
    create_people("Ada Byron")

    assert search_names(query) == []


def test_search_finds_percent_sign_in_text(search_names):
    create_person("ada", title="Lecturer (50%)")

    assert search_names("50%") == ["Ada Byron"]


def test_search_filters_by_type(search_names):
    create_person("ada", type="faculty")
    create_person("allegra", type="staff", name="Allegra Byron")

    assert search_names("byron", type="staff") == ["Allegra Byron"]


@pytest.mark.parametrize(("person_count", "is_more_expected"), [(50, False), (51, True)])
def test_search_caps_results_at_50(client, person_count, is_more_expected):
    create_people(*["Ada Byron"] * person_count)

    result = client.get("/people?query=ada").json

    assert (len(result["items"]), result["hasMore"]) == (50, is_more_expected)


@pytest.mark.parametrize(
    "query_string", ["", "query=a", "query=+a+", f"query={'a' * 101}", "query=ab&type=teacher"]
)
def test_search_rejects_invalid_parameters(client, query_string):
    assert client.get(f"/people?{query_string}").status_code == 422


def test_search_runs_same_number_of_statements_for_any_result_count(client, record_queries):
    create_campus()
    create_building()
    create_people("Grace Hopper", *["Ada Byron"] * 20, office_building_id="north-sci")

    with record_queries() as single_result_statements:
        client.get("/people?query=grace")
    with record_queries() as many_result_statements:
        client.get("/people?query=ada")

    assert len(many_result_statements) == len(single_result_statements)


def test_get_person_returns_all_fields(client):
    create_campus()
    create_building()
    create_person("ada", title="Dean", phone="555-0100", office_building_id="sci", office_room="12")

    assert client.get("/people/ada").json == {
        "id": "ada",
        "type": "faculty",
        "name": "Ada Byron",
        "title": "Dean",
        "department": "",
        "email": "ada@university.example",
        "phone": "555-0100",
        "officeBuildingId": "north-sci",
        "officeBuildingName": "Science Hall",
        "officeRoom": "12",
    }
