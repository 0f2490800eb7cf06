"""Draws timetables with Pillow's built-in font."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from recognition.geometry import Box, Span
from recognition.page import Page, TextLine
from recognition.vision.rule_detection import detect_rules

FONT = ImageFont.load_default(20)
LINE_HEIGHT = 28
MARGIN = 40
# Stands in a table's row for a cell that is merged with the one on its left.
MERGED = object()


@dataclass(frozen=True)
class Theme:
    background: str = "white"
    text: str = "black"
    rule: str | None = "black"
    block: str = "#bcd9f5"


LIGHT = Theme()
DARK = Theme(background="#17181c", text="#e8e8ea", rule="#3c3e46", block="#33507a")
BORDERLESS = Theme(rule=None)


class Canvas:
    """An image that remembers its text, so that the stages after OCR can be tested without it."""

    def __init__(self, width, height, theme=LIGHT):
        self.image = Image.new("RGB", (width, height), theme.background)
        self.theme = theme
        self.draw = ImageDraw.Draw(self.image)
        self.texts = []

    def write(self, text, center_x, center_y):
        rows = text.split("\n")
        for index, row in enumerate(rows):
            y = center_y + (index - (len(rows) - 1) / 2) * LINE_HEIGHT
            if row:
                self.draw.text((center_x, y), row, fill=self.theme.text, font=FONT, anchor="mm")
                x_span = Span(center_x, center_x).expand(FONT.getlength(row) / 2 + 4)
                self.texts.append((row, Box(x_span, Span(y, y).expand(LINE_HEIGHT / 2))))

    def draw_table(self, rows, top, column_width, row_height):
        for row_index, row in enumerate(rows):
            starts = [index for index, text in enumerate(row) if text is not MERGED]
            for start, end in zip(starts, [*starts[1:], len(row)], strict=True):
                left, right = MARGIN + start * column_width, MARGIN + end * column_width
                row_top = top + row_index * row_height
                if self.theme.rule:
                    self.draw.rectangle((left, row_top, right, row_top + row_height), outline=self.theme.rule)
                self.write(row[start], (left + right) / 2, row_top + row_height / 2)

    def to_page(self):
        """Return the page that flawless OCR would give."""
        pixels = np.asarray(self.image)
        rules = detect_rules(pixels, [box for _, box in self.texts], LINE_HEIGHT)
        lines = tuple(TextLine(text, box, rules.find_cell(box)) for text, box in self.texts)
        return Page(lines, rules, LINE_HEIGHT, pixels)


def render_table(rows, *, title="Class Timetable", notes=(), theme=LIGHT, column_width=170):
    row_height = 24 + LINE_HEIGHT * max(text.count("\n") + 1 for row in rows for text in row if text is not MERGED)
    width, table_bottom = 2 * MARGIN + column_width * len(rows[0]), 2 * MARGIN + row_height * len(rows)
    canvas = Canvas(width, table_bottom + MARGIN * (len(notes) + 1), theme)
    canvas.write(title, width / 2, MARGIN)
    canvas.draw_table(rows, 2 * MARGIN, column_width, row_height)
    for index, note in enumerate(notes, start=1):
        canvas.write(note, width / 2, table_bottom + MARGIN * index)
    return canvas


def render_calendar(blocks, theme=LIGHT):
    """Draw Monday to Wednesday from 9 AM to 2 PM. A block is (day index, start hour, end hour, text)."""
    left, top, day_width, hour_height = 110, 80, 220, 90
    canvas = Canvas(left + 3 * day_width + MARGIN, top + 5 * hour_height + MARGIN, theme)
    for index, day in enumerate(["Mon 11", "Tue 12", "Wed 13"]):
        canvas.write(day, left + (index + 0.5) * day_width, top / 2)
    for index, label in enumerate(["9 AM", "10 AM", "11 AM", "12 PM", "1 PM", "2 PM"]):
        y = top + index * hour_height
        canvas.draw.line((left, y, left + 3 * day_width, y), fill=theme.rule)
        canvas.write(label, left / 2, y)
    for day_index, start_hour, end_hour, text in blocks:
        x = left + day_index * day_width
        start_y, end_y = (top + (hour - 9) * hour_height for hour in (start_hour, end_hour))
        canvas.draw.rounded_rectangle((x + 4, start_y, x + day_width - 8, end_y - 2), radius=6, fill=theme.block)
        canvas.write(text, x + day_width / 2, start_y + 36)
    return canvas


def transpose(rows):
    return [list(column) for column in zip(*rows, strict=True)]
