from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select

from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.health.integration_status import record_integration_result
from campus_guide.integrations.http import UpstreamError
from campus_guide.integrations.weather import WeatherClient
from campus_guide.weather.models import WeatherReading

REFRESH_INTERVAL = timedelta(minutes=10)

logger = structlog.get_logger()


def refresh_due_readings(client: WeatherClient) -> None:
    """Fetch each reading that is missing or older than REFRESH_INTERVAL."""
    fresh_campus_ids = select(WeatherReading.campus_id).where(
        WeatherReading.fetched_at > datetime.now(UTC) - REFRESH_INTERVAL
    )
    campuses = db.session.scalars(select(Campus).where(Campus.id.not_in(fresh_campus_ids))).all()
    # Releases the connection while the weather server answers.
    db.session.commit()
    if campuses:
        results = [_refresh_reading(client, campus) for campus in campuses]
        record_integration_result("weather", is_successful=all(results))
        db.session.commit()


def _refresh_reading(client: WeatherClient, campus: Campus) -> bool:
    """Return whether the fetch succeeded. A failure keeps the last good reading."""
    try:
        forecast = client.fetch_forecast(campus.lat, campus.lng, campus.timezone)
    except UpstreamError as error:
        logger.warning("weather_fetch_failed", campus_id=campus.id, reason=str(error))
        return False
    db.session.merge(
        WeatherReading(
            campus_id=campus.id,
            forecast=forecast.model_dump(mode="json"),
            fetched_at=datetime.now(UTC),
        )
    )
    db.session.commit()
    return True
