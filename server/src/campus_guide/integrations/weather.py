"""The weather interface and its client for the Open-Meteo forecast format."""

from datetime import UTC, date, datetime, timedelta
from typing import Protocol

import httpx
from pydantic import BaseModel, FiniteFloat, NaiveDatetime

from campus_guide.integrations.http import UpstreamError, fetch_bytes

REQUEST_TIMEOUT_S = 10.0
MAX_RESPONSE_BYTES = 1024 * 1024


class HourForecast(BaseModel):
    time: datetime
    temp_c: float
    condition_code: int | None
    is_day: bool


class DayForecast(BaseModel):
    local_date: date
    high_c: float
    low_c: float


class Forecast(BaseModel):
    temp_c: float
    condition_code: int | None
    is_day: bool
    hours: list[HourForecast]
    days: list[DayForecast]


class WeatherClient(Protocol):
    def fetch_forecast(self, lat: float, lng: float, timezone: str) -> Forecast:
        """Return current conditions and at least one day, or raise UpstreamError."""


class _Current(BaseModel):
    temperature_2m: FiniteFloat
    weather_code: int | None
    is_day: bool | None


class _Hourly(BaseModel):
    time: list[NaiveDatetime]
    temperature_2m: list[FiniteFloat | None]
    weather_code: list[int | None]
    is_day: list[bool | None] | None = None


class _Daily(BaseModel):
    time: list[date]
    temperature_2m_max: list[FiniteFloat | None]
    temperature_2m_min: list[FiniteFloat | None]


class _Response(BaseModel):
    utc_offset_seconds: int
    current: _Current
    hourly: _Hourly
    daily: _Daily


def _parse_hours(hourly: _Hourly, utc_offset_s: int) -> list[HourForecast]:
    day_flags = hourly.is_day or [None] * len(hourly.time)
    return [
        HourForecast(
            # One offset covers the whole response, even across a daylight-saving change.
            time=local_time.replace(tzinfo=UTC) - timedelta(seconds=utc_offset_s),
            temp_c=temp_c,
            condition_code=code,
            is_day=6 <= local_time.hour < 18 if is_day is None else is_day,
        )
        for local_time, temp_c, code, is_day in zip(
            hourly.time, hourly.temperature_2m, hourly.weather_code, day_flags, strict=True
        )
        if temp_c is not None
    ]


def _parse_days(daily: _Daily) -> list[DayForecast]:
    days = [
        DayForecast(local_date=local_date, high_c=high_c, low_c=low_c)
        for local_date, high_c, low_c in zip(
            daily.time, daily.temperature_2m_max, daily.temperature_2m_min, strict=True
        )
        if high_c is not None and low_c is not None
    ]
    if not days or days[0].local_date != daily.time[0]:
        raise ValueError("daily has no high and low for the first day")
    return days


class OpenMeteoClient:
    def __init__(self, base_url: str, timeout_s: float = REQUEST_TIMEOUT_S) -> None:
        self._client = httpx.Client(base_url=base_url)
        self._timeout_s = timeout_s

    def fetch_forecast(self, lat: float, lng: float, timezone: str) -> Forecast:
        content = fetch_bytes(
            self._client,
            "GET",
            "/v1/forecast",
            timeout_s=self._timeout_s,
            max_size_bytes=MAX_RESPONSE_BYTES,
            params={
                "latitude": lat,
                "longitude": lng,
                "timezone": timezone,
                "current": "temperature_2m,weather_code,is_day",
                "hourly": "temperature_2m,weather_code,is_day",
                "daily": "temperature_2m_max,temperature_2m_min",
                "forecast_days": 2,
            },
        )
        try:
            response = _Response.model_validate_json(content)
            return Forecast(
                temp_c=response.current.temperature_2m,
                condition_code=response.current.weather_code,
                is_day=response.current.is_day is not False,
                hours=_parse_hours(response.hourly, response.utc_offset_seconds),
                days=_parse_days(response.daily),
            )
        except ValueError as error:
            raise UpstreamError(f"the forecast is invalid: {error}") from None
