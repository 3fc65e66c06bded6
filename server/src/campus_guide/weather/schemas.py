from pydantic import Field, RootModel

from campus_guide.api_model import ApiModel, Timestamp


class HourlyWeather(ApiModel):
    time: Timestamp
    temp_c: float
    condition: str
    condition_code: int | None
    is_day: bool


class Attribution(ApiModel):
    text: str
    url: str


class Weather(ApiModel):
    campus_id: str
    temp_c: float
    condition: str
    condition_code: int | None = Field(description="A WMO weather code.")
    is_day: bool
    high_c: float
    low_c: float
    hourly_forecast: list[HourlyWeather] = Field(description="The next 12 full hours.")
    fetched_at: Timestamp
    attribution: Attribution


class WeatherList(RootModel[list[Weather]]):
    pass
