import json
import time
from datetime import UTC, datetime

import pytest
from werkzeug import Response

from campus_guide.integrations.http import UpstreamError
from campus_guide.integrations.weather import OpenMeteoClient
from tests.support.http_server import serve_http
from tests.support.weather_records import build_open_meteo_response


def fetch_from_handler(handle_request, timeout_s=10):
    with serve_http(handle_request) as base_url:
        return OpenMeteoClient(base_url, timeout_s).fetch_forecast(42, -88, "America/Chicago")


def fetch_from_body(body):
    return fetch_from_handler(lambda _request: Response(json.dumps(body)))


def test_fetch_forecast_requests_campus_time_zone():
    requests = []

    def handle_request(request):
        requests.append((request.path, request.args["timezone"]))
        return Response(json.dumps(build_open_meteo_response()))

    fetch_from_handler(handle_request)

    assert requests == [("/v1/forecast", "America/Chicago")]


def test_fetch_forecast_converts_local_hours_to_utc():
    forecast = fetch_from_body(build_open_meteo_response())

    assert forecast.hours[0].time == datetime(2027, 1, 11, 6, tzinfo=UTC)


def test_fetch_forecast_skips_hour_with_null_temperature():
    body = build_open_meteo_response()
    body["hourly"]["temperature_2m"][0] = None

    assert fetch_from_body(body).hours[0].temp_c == 1


def test_fetch_forecast_rejects_null_current_temperature():
    body = build_open_meteo_response()
    body["current"]["temperature_2m"] = None

    with pytest.raises(UpstreamError, match="temperature_2m"):
        fetch_from_body(body)


def test_fetch_forecast_rejects_null_high_for_today():
    body = build_open_meteo_response()
    body["daily"]["temperature_2m_max"][0] = None

    with pytest.raises(UpstreamError, match="no high and low"):
        fetch_from_body(body)


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (Response('{"error": true, "reason": "Invalid timezone"}', 400), "status 400"),
        (Response('{"current": {"temperature_2m": 2'), "invalid"),
        (Response(" " * 2_000_000), "exceeds"),
    ],
)
def test_fetch_forecast_reports_unusable_response(response, expected_message):
    with pytest.raises(UpstreamError, match=expected_message):
        fetch_from_handler(lambda _request: response)


def test_fetch_forecast_times_out_on_endless_response():
    def generate_chunks():
        while True:
            yield b" "
            time.sleep(0.02)

    with pytest.raises(UpstreamError, match=r"longer than|Timeout"):
        fetch_from_handler(lambda _request: Response(generate_chunks()), timeout_s=0.3)
