from datetime import date

import pytest
from hypothesis import given, strategies
from pydantic import TypeAdapter

from campus_guide.importing.cells import (
    BooleanCell,
    DateListCell,
    LatitudeCell,
    parse_date,
    split_list,
)


@pytest.mark.parametrize(
    "text",
    ["2027-01-25", "1/25/2027", "25/01/27", "25.01.2027", "Jan 25, 2027", "2027-01-25 00:00:00"],
)
def test_parse_date_reads_unambiguous_format(text):
    assert parse_date(text) == date(2027, 1, 25)


@given(strategies.dates(min_value=date(1990, 1, 1), max_value=date(2099, 12, 31)))
def test_parse_date_reads_every_iso_date(expected_date):
    assert parse_date(expected_date.isoformat()) == expected_date


def test_parse_date_names_both_readings_of_ambiguous_date():
    with pytest.raises(ValueError, match=r"ambiguous \(2027-01-02 or 2027-02-01\)"):
        parse_date("01/02/2027")


def test_date_list_cell_keeps_comma_inside_date():
    dates = TypeAdapter(DateListCell).validate_python("Mar 15, 2027, 2027-03-16")

    assert dates == [date(2027, 3, 15), date(2027, 3, 16)]


def test_split_list_keeps_comma_inside_name():
    assert split_list("Ecology, Evolution; Physics") == ["Ecology, Evolution", "Physics"]


def test_latitude_cell_reads_decimal_comma():
    assert TypeAdapter(LatitudeCell).validate_python("49,41") == 49.41


def test_boolean_cell_rejects_unknown_word():
    with pytest.raises(ValueError, match="must be true, false"):
        TypeAdapter(BooleanCell).validate_python("maybe")


@pytest.mark.parametrize("text", ["2027-03-15 2027-03-16", "3/15/2027  3/16/2027"])
def test_date_list_cell_splits_numeric_dates_at_spaces(text):
    assert TypeAdapter(DateListCell).validate_python(text) == [date(2027, 3, 15), date(2027, 3, 16)]


@pytest.mark.parametrize("text", ["2027-03-15 to 2027-03-19", "2027-03-15 - 2027-03-19"])
def test_date_list_cell_rejects_range(text):
    with pytest.raises(ValueError, match="with semicolons between dates"):
        TypeAdapter(DateListCell).validate_python(text)
