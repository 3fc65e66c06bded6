from datetime import time

import pytest

from campus_guide.schedule.meeting_times import parse_days, parse_time


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("MO WE", "MO WE"),
        ("MWF", "MO WE FR"),
        ("TR", "TU TH"),
        ("TTh", "TU TH"),
        ("TuTh", "TU TH"),
        ("Tue/Thu", "TU TH"),
        ("MTWRF", "MO TU WE TH FR"),
        ("MTWThF", "MO TU WE TH FR"),
        ("M T W R F S U", "MO TU WE TH FR SA SU"),
        ("MTWRFSU", "MO TU WE TH FR SA SU"),
        ("FSu", "FR SU"),
        ("FR", "FR"),
        ("SU", "SU"),
        ("SaSu", "SA SU"),
        ("Wednesday and Monday", "MO WE"),
        ("mon., wed.", "MO WE"),
        ("M-W-F", "MO WE FR"),
        ("-T-R---", "TU TH"),
        ("Mon-Fri", "MO TU WE TH FR"),
    ],
)
def test_parse_days_reads_notation(text, expected_days):
    assert parse_days(text) == expected_days.split()


@pytest.mark.parametrize("text", ["", "TBA", "tbd", "ARRANGED", " Arr "])
def test_unscheduled_marker_gives_no_days_and_no_time(text):
    assert (parse_days(text), parse_time(text)) == ([], None)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("Funday", "must be weekdays"),
        ("135", "must be weekdays"),
        (",", "must be weekdays"),
        ("MTWTF", "names a day twice"),
        ("M-W", "ambiguous"),
    ],
)
def test_parse_days_rejects_unclear_notation(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_days(text)


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("14:00", time(14)),
        ("9:05", time(9, 5)),
        ("14:00:00", time(14)),
        ("14.30", time(14, 30)),
        ("1430", time(14, 30)),
        ("930", time(9, 30)),
        ("2:00 PM", time(14)),
        ("2:00:00\u202fPM", time(14)),
        ("2pm", time(14)),
        ("2:15 p.m.", time(14, 15)),
        ("12:00 AM", time(0)),
        ("12:30 PM", time(12, 30)),
        ("Noon", time(12)),
    ],
)
def test_parse_time_reads_notation(text, expected_time):
    assert parse_time(text) == expected_time


@pytest.mark.parametrize("text", ["2", "24:00", "10:60", "14:00 PM", "0.5833", "morning"])
def test_parse_time_rejects_invalid_time(text):
    with pytest.raises(ValueError, match="must be a time"):
        parse_time(text)


def test_parse_time_rejects_early_hour_without_am_or_pm():
    with pytest.raises(ValueError, match="ambiguous"):
        parse_time("2:00")
