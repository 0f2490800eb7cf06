from recognition.geometry import Span
from recognition.layout.periods import Period, repair_periods
from recognition.syntax.times import TimeRange
from recognition.tests.builders import format_range


def repair_hours(*columns):
    """Each column is (index, start hour, end hour)."""
    periods = [
        Period(Span(index * 100, index * 100 + 100), TimeRange(start * 60, end * 60)) for index, start, end in columns
    ]
    return [(format_range(period.time), period.is_inferred) for period in repair_periods(periods, text_height=28)]


def test_misread_time_is_taken_from_the_neighbours():
    assert repair_hours((0, 9, 10), (1, 18, 11), (2, 11, 12))[1] == ("10:00-11:00", True)


def test_column_without_a_heading_fills_the_gap():
    assert repair_hours((0, 9, 10), (2, 11, 12))[1] == ("10:00-11:00", True)


def test_number_far_from_the_grid_is_not_a_period():
    assert repair_hours((0, 9, 10), (1, 10, 11), (7, 3, 3)) == [("09:00-10:00", False), ("10:00-11:00", False)]
