"""Fixed current conditions for each demo campus, with a plausible daily curve around them."""

import math
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from flask import Flask
from sqlalchemy import select

from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.integrations.weather import DayForecast, Forecast, HourForecast
from campus_guide.services import Services

# The current temperature in °C and a cycle of hourly WMO codes, in campus order.
WEATHER_PROFILES = [(20, [2, 2, 1, 0, 0, 1]), (18, [61, 61, 3, 63, 61, 3]), (13, [3, 3, 45, 3, 2])]
DAILY_AMPLITUDE_C = 3.5
WARMEST_HOUR = 15


def _compute_offset_c(local_time: datetime) -> float:
    return DAILY_AMPLITUDE_C * math.cos((local_time.hour - WARMEST_HOUR) * math.tau / 24)


def _is_day(local_time: datetime) -> bool:
    return 7 <= local_time.hour < 19


class FakeWeatherClient:
    def fetch_forecast(self, lat: float, lng: float, timezone: str) -> Forecast:
        latitudes = db.session.scalars(select(Campus.lat).order_by(Campus.sort_order)).all()
        temp_c, codes = WEATHER_PROFILES[latitudes.index(lat) % len(WEATHER_PROFILES)]
        start_time = datetime.now(ZoneInfo(timezone)).replace(minute=0, second=0, microsecond=0)
        mean_c = temp_c - _compute_offset_c(start_time)
        times = [start_time + timedelta(hours=hour_count) for hour_count in range(24)]
        hours = [
            HourForecast(
                time=time.astimezone(UTC),
                temp_c=round(mean_c + _compute_offset_c(time), 1),
                condition_code=codes[index % len(codes)],
                is_day=_is_day(time),
            )
            for index, time in enumerate(times)
        ]
        day = DayForecast(
            local_date=start_time.date(),
            high_c=round(mean_c + DAILY_AMPLITUDE_C, 1),
            low_c=round(mean_c - DAILY_AMPLITUDE_C, 1),
        )
        return Forecast(
            temp_c=temp_c,
            condition_code=codes[0],
            is_day=_is_day(start_time),
            hours=hours,
            days=[day],
        )


def install_fake(app: Flask, services: Services) -> None:
    """Keep the real client when WEATHER_API_URL is set."""
    services.weather_client = services.weather_client or FakeWeatherClient()
