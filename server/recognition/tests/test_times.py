import pytest

from recognition.syntax.times import extract_time_range, find_times, parse_period_number, resolve_ranges
from recognition.tests.builders import format_range


def read_headings(*headings):
    return [format_range(time) for time in resolve_ranges([find_times(heading) for heading in headings])]


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("9-10", "09:00-10:00"),
        ("9.00 to 9.50", "09:00-09:50"),
        ("11-12 NOON", "11:00-12:00"),
        ("0900-0950", "09:00-09:50"),
        ("2:30PM - 3:45PM", "14:30-15:45"),
        ("14:00 15:30", "14:00-15:30"),
        ("1 - 8.30-9.10", "08:30-09:10"),
        ("9:OO-1O:00", "09:00-10:00"),
        ("7 PM - 9 PM", "19:00-21:00"),
    ],
)
def test_heading_is_read_as_people_write_it(heading, expected):
    assert read_headings(heading) == [expected]


def test_afternoon_is_inferred_from_order():
    assert read_headings("12:10-1:00", "3:00-4:00") == ["12:10-13:00", "15:00-16:00"]


def test_early_morning_stays_in_the_morning():
    assert read_headings("6:25-7:05", "7:05-7:45") == ["06:25-07:05", "07:05-07:45"]


def test_order_outweighs_a_misprinted_meridiem():
    assert read_headings("10:00 PM - 11:00 AM", "11:00 AM - 12:00 AM") == ["10:00-11:00", "11:00-12:00"]


def test_date_is_not_a_time():
    assert find_times("w.e.f. 12.03.2025") == []


def test_bracketed_hours_are_removed_from_cell_text():
    time, text = extract_time_range("Physics Lab (2-4) 404")

    assert (format_range(time), text) == ("14:00-16:00", "Physics Lab\n404")


def test_course_section_is_not_a_time_range():
    assert extract_time_range("BIO 110-12") == (None, "BIO 110-12")


@pytest.mark.parametrize("heading", ["3", "III", "3rd", "Third Period", "Period 3", "P3"])
def test_period_number_is_read_in_each_notation(heading):
    assert parse_period_number(heading) == 3


def test_clipped_last_zero_is_restored():
    assert read_headings("13:00-14:2") == ["13:00-14:20"]
