from datetime import UTC, datetime

from apiflask import APIBlueprint

from campus_guide.weather import queries
from campus_guide.weather.schemas import WeatherList
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("weather", __name__)


@blueprint.get("/weather")
@cache_response()
@blueprint.output(WeatherList)
def list_weather() -> WeatherList:
    """List the weather of each campus that has a reading."""
    return WeatherList(queries.list_weather(datetime.now(UTC)))
