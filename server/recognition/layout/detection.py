"""Proposes the interpretations of a page."""

from recognition.layout.cells import Layout
from recognition.layout.day_axis import find_day_axes
from recognition.layout.grid import detect_grid_layout
from recognition.layout.lists import detect_list_layout
from recognition.page import Page


def detect_layouts(page: Page) -> list[Layout]:
    """Return one grid for each run of weekday headings, then the page as a list."""
    return [*(detect_grid_layout(page, days) for days in find_day_axes(page)), detect_list_layout(page)]
