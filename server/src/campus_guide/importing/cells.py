"""Field types that read cells as people and spreadsheets write them."""

import re
from contextlib import suppress
from datetime import date, datetime
from functools import cache, lru_cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, ValidationError

DATE_FORMATS = (
    *("%Y-%m-%d", "%Y/%m/%d", "%Y.%m.%d", "%d.%m.%Y", "%d.%m.%y"),
    *("%m/%d/%Y", "%d/%m/%Y", "%m/%d/%y", "%d/%m/%y", "%m-%d-%Y", "%d-%m-%Y"),
    *("%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y", "%d-%b-%Y", "%d-%b-%y"),
)
MIDNIGHT_SUFFIX = re.compile(r"[ T](0?0:00(:00)?|12:00(:00)? AM)$")
DATE_SEPARATOR = re.compile(
    r"""
    ,(?!\s*\d{4}\s*([,;|\n]|$))  # A comma, unless it precedes the year in "Jan 11, 2027".
    | (?<=\d)\s+(?=\d+[-/.]\d)   # Spaces between two numeric dates.
    """,
    re.VERBOSE,
)
BOOLEAN_BY_WORD = {
    **dict.fromkeys(("true", "yes", "y", "t", "1"), True),
    **dict.fromkeys(("false", "no", "n", "f", "0"), False),
}


@lru_cache(maxsize=4096)
def parse_date(text: str) -> date:
    """Parse text in any of DATE_FORMATS, and refuse it when two formats disagree."""
    date_text = " ".join(MIDNIGHT_SUFFIX.sub("", text).replace(",", " ").split())
    dates = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            dates.add(datetime.strptime(date_text, date_format).date())
    if len(dates) > 1:
        readings = " or ".join(value.isoformat() for value in sorted(dates))
        raise ValueError(f"is ambiguous ({readings}) and must be written as YYYY-MM-DD")
    if not dates:
        raise ValueError("must be a date written as YYYY-MM-DD")
    return dates.pop()


def split_list(text: str) -> list[str]:
    """Split at semicolons, bars and line breaks. A comma can be part of a name."""
    return [item.strip() for item in re.split(r"[;|\n]", text) if item.strip()]


def _parse_date_list(text: str) -> list[date]:
    items = split_list(DATE_SEPARATOR.sub(";", text))
    try:
        return sorted({parse_date(item) for item in items})
    except ValueError as error:
        raise ValueError(f"{error}, with semicolons between dates") from None


def _parse_boolean(text: str) -> bool:
    if text.casefold() not in BOOLEAN_BY_WORD:
        raise ValueError("must be true, false, yes, no, 1 or 0")
    return BOOLEAN_BY_WORD[text.casefold()]


def _normalize_decimal(text: str) -> str:
    return text.replace(",", ".").replace("\N{MINUS SIGN}", "-").removesuffix("°")


@cache
def _load_timezone_names() -> dict[str, str]:
    return {name.casefold(): name for name in available_timezones()}


def _normalize_timezone(text: str) -> str:
    if text.casefold() not in _load_timezone_names():
        raise ValueError("must be an IANA time zone such as America/Chicago")
    return _load_timezone_names()[text.casefold()]


def check_http_url(text: str) -> str:
    try:
        HttpUrl(text)
    except ValidationError:
        raise ValueError("must be an http(s) URL") from None
    return text


TimezoneCell = Annotated[str, AfterValidator(_normalize_timezone)]
HttpUrlCell = Annotated[str, AfterValidator(check_http_url)]
DateCell = Annotated[date, BeforeValidator(parse_date)]
DateListCell = Annotated[list[date], BeforeValidator(_parse_date_list)]
ListCell = Annotated[list[str], BeforeValidator(split_list)]
BooleanCell = Annotated[bool, BeforeValidator(_parse_boolean)]
LatitudeCell = Annotated[float, Field(ge=-90, le=90), BeforeValidator(_normalize_decimal)]
LongitudeCell = Annotated[float, Field(ge=-180, le=180), BeforeValidator(_normalize_decimal)]
