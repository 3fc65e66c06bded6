from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.integrations.weather import Forecast
from campus_guide.weather.conditions import describe_condition
from campus_guide.weather.models import WeatherReading
from campus_guide.weather.schemas import Attribution, HourlyWeather, Weather

FORECAST_HOUR_COUNT = 12
ATTRIBUTION = Attribution(text="Weather data by Open-Meteo.com", url="https://open-meteo.com/")


def list_weather(current_time: datetime) -> list[Weather]:
    """Return the weather of each campus that has a reading."""
    statement = (
        select(WeatherReading, Campus.timezone).join(Campus).order_by(Campus.sort_order, Campus.id)
    )
    return [
        _build_weather(reading, current_time.astimezone(ZoneInfo(timezone)))
        for reading, timezone in db.session.execute(statement)
    ]


def _build_weather(reading: WeatherReading, local_time: datetime) -> Weather:
    forecast = Forecast.model_validate(reading.forecast)
    # A reading can outlive the campus's midnight, or every day that it covers.
    day = min(forecast.days, key=lambda day: abs(day.local_date - local_time.date()))
    next_hours = [hour for hour in forecast.hours if hour.time > local_time]
    return Weather(
        campus_id=reading.campus_id,
        temp_c=forecast.temp_c,
        condition=describe_condition(forecast.condition_code),
        condition_code=forecast.condition_code,
        is_day=forecast.is_day,
        high_c=day.high_c,
        low_c=day.low_c,
        hourly_forecast=[
            HourlyWeather(**hour.model_dump(), condition=describe_condition(hour.condition_code))
            for hour in next_hours[:FORECAST_HOUR_COUNT]
        ],
        fetched_at=reading.fetched_at,
        attribution=ATTRIBUTION,
    )
