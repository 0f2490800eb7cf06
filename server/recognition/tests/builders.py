"""Small inputs and readable outputs for the tests."""

from recognition.content.entries import parse_cells
from recognition.content.legend import Legend
from recognition.geometry import Box, Span
from recognition.layout.cells import Cell
from recognition.syntax.times import TimeRange, format_time

EMPTY_LEGEND = Legend()


def create_cells(*texts, confidence=1.0):
    """Return a cell for each text, at consecutive hours from 08:00 on Monday."""
    return [
        Cell(
            1,
            TimeRange(hour * 60, hour * 60 + 60),
            None,
            text,
            Box(Span(hour, hour + 1), Span(0, 1)),
            confidence=confidence,
        )
        for hour, text in enumerate(texts, start=8)
    ]


def create_entries(*texts, legend=EMPTY_LEGEND, confidence=1.0):
    return parse_cells(create_cells(*texts, confidence=confidence), legend)


def format_range(time):
    return f"{format_time(time.start)}-{format_time(time.end)}"


def describe_entries(entries):
    return [f"{entry.cell.weekday} {format_range(entry.cell.time)} {entry.subject}" for entry in entries]


def describe_slots(slots):
    return [f"{slot.weekday} {slot.start}-{slot.end} {slot.subject}" for slot in slots]


def read_fields(*texts):
    return [(entry.subject, entry.room, entry.teacher, entry.group) for entry in create_entries(*texts)]


def read_subjects(*texts):
    return [entry.subject for entry in create_entries(*texts)]
