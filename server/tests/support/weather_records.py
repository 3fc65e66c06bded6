from datetime import datetime, timedelta


def build_open_meteo_response(**overrides):
    """Two days in Chicago from 2027-01-11; each hour's temperature is its index."""
    hours = [datetime(2027, 1, 11) + timedelta(hours=index) for index in range(48)]
    return {
        "utc_offset_seconds": -21600,
        "current": {"temperature_2m": 20.0, "weather_code": 3, "is_day": 1},
        "hourly": {
            "time": [hour.isoformat(timespec="minutes") for hour in hours],
            "temperature_2m": list(range(48)),
            "weather_code": [61] * 48,
            "is_day": [0] * 48,
        },
        "daily": {
            "time": ["2027-01-11", "2027-01-12"],
            "temperature_2m_max": [23.0, 9.0],
            "temperature_2m_min": [14.0, 2.0],
        },
    } | overrides
