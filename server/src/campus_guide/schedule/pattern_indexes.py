"""Matches a file's meeting patterns with the stored ones, whatever the order of its rows."""

from collections import defaultdict
from itertools import count
from typing import Any

from sqlalchemy import select

from campus_guide.database import db
from campus_guide.schedule.models import ClassSession

MeetingTime = tuple[Any, ...]
"""The values of MEETING_TIME_FIELDS."""

MEETING_TIME_FIELDS = ("days", "start_time", "end_time")


def load_meeting_times() -> defaultdict[str, dict[int, MeetingTime]]:
    """Return the stored meeting times by class id and pattern index."""
    columns = [getattr(ClassSession, name) for name in MEETING_TIME_FIELDS]
    statement = select(ClassSession.class_id, ClassSession.pattern_index, *columns)
    meeting_times: defaultdict[str, dict[int, MeetingTime]] = defaultdict(dict)
    for class_id, index, *values in db.session.execute(statement):
        meeting_times[class_id][index] = tuple(values)
    return meeting_times


def assign_pattern_indexes(
    patterns: list[dict[str, Any]], stored_times: dict[int, MeetingTime]
) -> dict[int, dict[str, Any]]:
    """Give a pattern the index of a stored one with its meeting time, or else a free index.

    The index selects the stored values that a pattern keeps for the columns that a file lacks.
    """
    pattern_by_index: dict[int, dict[str, Any]] = {}
    unmatched_patterns = []
    for pattern in patterns:
        meeting_time = tuple(pattern[name] for name in MEETING_TIME_FIELDS)
        matching_indexes = [
            index
            for index, stored_time in stored_times.items()
            if stored_time == meeting_time and index not in pattern_by_index
        ]
        if matching_indexes:
            pattern_by_index[min(matching_indexes)] = pattern
        else:
            unmatched_patterns.append(pattern)
    free_indexes = (index for index in count() if index not in pattern_by_index)
    return pattern_by_index | dict(zip(free_indexes, unmatched_patterns, strict=False))
