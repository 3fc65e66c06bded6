import json
from datetime import UTC, datetime, timedelta

import pytest
from werkzeug import Response

from campus_guide.integrations.weather import OpenMeteoClient
from campus_guide.weather.jobs import refresh_weather
from tests.support.http_server import serve_http
from tests.support.records import create_campus
from tests.support.weather_records import build_open_meteo_response

NORTH_LAT = 42.0
HARBOR_LAT = 41.0


@pytest.fixture(autouse=True)
def bodies_by_lat(services, time_machine):
    """The weather server's answers at 09:41 in Chicago; an absent latitude gets a 500."""
    time_machine.move_to(datetime(2027, 1, 11, 15, 41, tzinfo=UTC), tick=False)
    create_campus("north", lat=NORTH_LAT)
    bodies = {NORTH_LAT: build_open_meteo_response()}

    def handle_request(request):
        body = bodies.get(float(request.args["latitude"]))
        return Response(json.dumps(body), 200 if body else 500)

    with serve_http(handle_request) as base_url:
        services.weather_client = OpenMeteoClient(base_url)
        yield bodies


def test_list_weather_returns_refreshed_reading(client):
    refresh_weather(timestamp=0)

    expected_fields = {
        "campusId": "north",
        "tempC": 20,
        "condition": "Cloudy",
        "highC": 23,
        "lowC": 14,
        "fetchedAt": "2027-01-11T15:41:00Z",
    }
    assert client.get("/weather").json[0].items() >= expected_fields.items()


def test_list_weather_returns_next_twelve_hours(client):
    refresh_weather(timestamp=0)

    hours = client.get("/weather").json[0]["hourlyForecast"]

    assert [hour["tempC"] for hour in hours] == list(range(10, 22))


@pytest.mark.parametrize(("utc_hour", "expected_high_c"), [(5, 23), (6, 9)])
def test_list_weather_uses_high_of_campus_local_day(
    client, time_machine, utc_hour, expected_high_c
):
    refresh_weather(timestamp=0)

    time_machine.move_to(datetime(2027, 1, 12, utc_hour, tzinfo=UTC))

    assert client.get("/weather").json[0]["highC"] == expected_high_c


def test_list_weather_accepts_unknown_condition_code(client, bodies_by_lat):
    bodies_by_lat[NORTH_LAT]["current"]["weather_code"] = 42

    refresh_weather(timestamp=0)

    assert client.get("/weather").json[0]["condition"] == "Conditions unavailable"


def test_refresh_weather_continues_after_failing_campus(client):
    create_campus("harbor", lat=HARBOR_LAT, sort_order=-1)

    refresh_weather(timestamp=0)

    assert [weather["campusId"] for weather in client.get("/weather").json] == ["north"]


def test_refresh_weather_keeps_last_good_reading(client, bodies_by_lat, time_machine):
    refresh_weather(timestamp=0)
    bodies_by_lat.clear()
    time_machine.shift(timedelta(hours=1))

    refresh_weather(timestamp=0)

    assert client.get("/weather").json[0]["fetchedAt"] == "2027-01-11T15:41:00Z"


@pytest.mark.parametrize(("age_minutes", "expected_temp_c"), [(9, 20), (10, 5)])
def test_refresh_weather_replaces_reading_after_ten_minutes(
    client, bodies_by_lat, time_machine, age_minutes, expected_temp_c
):
    refresh_weather(timestamp=0)
    bodies_by_lat[NORTH_LAT]["current"]["temperature_2m"] = 5
    time_machine.shift(timedelta(minutes=age_minutes))

    refresh_weather(timestamp=0)

    assert client.get("/weather").json[0]["tempC"] == expected_temp_c


def test_health_reports_failing_weather_server(client, bodies_by_lat):
    bodies_by_lat.clear()

    refresh_weather(timestamp=0)

    assert client.get("/health").json["integrations"]["weather"] == "failing"
