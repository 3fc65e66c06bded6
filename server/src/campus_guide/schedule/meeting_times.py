"""Parsers for the day and time notations of registrars' exports."""

import re
from datetime import time
from enum import StrEnum


class Weekday(StrEnum):
    MO = "MO"
    TU = "TU"
    WE = "WE"
    TH = "TH"
    FR = "FR"
    SA = "SA"
    SU = "SU"


UNSCHEDULED_MARKERS = {"", "-", "arr", "arranged", "by arrangement", "n/a", "tba", "tbd"}

SPELLINGS_BY_WEEKDAY = {
    Weekday.MO: ["monday", "mon", "mo", "m"],
    Weekday.TU: ["tuesday", "tues", "tue", "tu", "t"],
    Weekday.WE: ["wednesday", "weds", "wed", "we", "w"],
    Weekday.TH: ["thursday", "thurs", "thur", "thu", "th", "r"],
    Weekday.FR: ["friday", "fri", "fr", "f"],
    Weekday.SA: ["saturday", "sat", "sa", "s"],
    Weekday.SU: ["sunday", "sun", "su", "u"],
}
WEEKDAY_BY_SPELLING = {
    spelling: weekday
    for weekday, spellings in SPELLINGS_BY_WEEKDAY.items()
    for spelling in spellings
}
# Longest first, so that "TTh" is Tuesday and Thursday and "FR" is Friday.
SPELLING_PATTERN = re.compile("|".join(sorted(WEEKDAY_BY_SPELLING, key=len, reverse=True)))
DAY_SEPARATOR_PATTERN = re.compile(r"(?:[\s,;/|&+.]|\band\b)+")
DAY_RANGE_PATTERN = re.compile(r"([a-z]+)\.?\s*[-\u2013]\s*([a-z]+)\.?")
# In single-letter notation, such as "MTWRFSU", a final "SU" is Saturday and Sunday.
SINGLE_LETTER_WEEKEND_PATTERN = re.compile(r"(?!SU)M?T?W?R?F?SU")
DAYS_ERROR = "must be weekdays such as 'MO WE', 'MWF', 'TR' or 'Tue/Thu', or TBA"

TIME_PATTERN = re.compile(
    r"(?P<hour>\d{1,2})(?:[:.h]?(?P<minute>\d{2})(?::00)?)?\s*(?:(?P<meridiem>[ap])\.?\s?(?:m\.?)?)?"
)
# "2:00" on a timetable is almost always in the afternoon, so it is not read as 02:00.
LATEST_AMBIGUOUS_HOUR = 6
TIME_ERROR = "must be a time such as '14:00' or '2:00 PM', or TBA"


def is_unscheduled(text: str) -> bool:
    return text.strip().casefold() in UNSCHEDULED_MARKERS


def parse_days(text: str) -> list[Weekday]:
    """Return the weekdays in text, Monday first. The list is empty for TBA."""
    if is_unscheduled(text):
        return []
    if SINGLE_LETTER_WEEKEND_PATTERN.fullmatch(text):
        text = " ".join(text)
    folded_text = text.strip().casefold()
    if range_match := DAY_RANGE_PATTERN.fullmatch(folded_text):
        return _expand_day_range(range_match[1], range_match[2])
    weekdays: set[Weekday] = set()
    for token in DAY_SEPARATOR_PATTERN.split(folded_text.replace("-", " ")):
        weekdays.update(_parse_day_token(token))
    if not weekdays:
        raise ValueError(DAYS_ERROR)
    return [weekday for weekday in Weekday if weekday in weekdays]


def _parse_day_token(token: str) -> list[Weekday]:
    spellings = SPELLING_PATTERN.findall(token)
    if "".join(spellings) != token:
        raise ValueError(DAYS_ERROR)
    weekdays = [WEEKDAY_BY_SPELLING[spelling] for spelling in spellings]
    if len(set(weekdays)) < len(weekdays):
        raise ValueError("names a day twice; write R or Th for Thursday and U or Su for Sunday")
    return weekdays


def _expand_day_range(first_token: str, last_token: str) -> list[Weekday]:
    """Expand Mon-Fri. Any other pair is ambiguous: "M-W" is two days or three."""
    bounds = (_parse_day_token(first_token), _parse_day_token(last_token))
    if bounds != ([Weekday.MO], [Weekday.FR]):
        raise ValueError("is ambiguous between a range and a pair; list each day, as in 'MO WE'")
    return list(Weekday)[:5]


def parse_time(text: str) -> time | None:
    """Return the time of day in text, or None for TBA."""
    if is_unscheduled(text):
        return None
    folded_text = text.strip().casefold()
    if folded_text == "noon":
        return time(12)
    time_match = TIME_PATTERN.fullmatch(folded_text)
    if not time_match or not (time_match["minute"] or time_match["meridiem"]):
        raise ValueError(TIME_ERROR)
    hour, minute = int(time_match["hour"]), int(time_match["minute"] or 0)
    if time_match["meridiem"]:
        if not 1 <= hour <= 12:
            raise ValueError(TIME_ERROR)
        hour = hour % 12 + (12 if time_match["meridiem"] == "p" else 0)
    elif 1 <= hour <= LATEST_AMBIGUOUS_HOUR and len(time_match["hour"]) == 1:
        raise ValueError("is ambiguous and must have AM or PM, or a two-digit 24-hour form")
    if hour > 23 or minute > 59:
        raise ValueError(TIME_ERROR)
    return time(hour, minute)
