"""Reads the text regions of a deskewed image."""

import re
import unicodedata
from itertools import accumulate, pairwise

import cv2

from recognition.geometry import Axis, Box, Span
from recognition.page import Page, TextLine, enclose_lines
from recognition.syntax.times import find_times
from recognition.syntax.weekdays import DATE_PATTERN, parse_weekday_label
from recognition.vision.arrays import Pixels
from recognition.vision.deskew import DeskewedImage
from recognition.vision.ink import find_missed_text, fit_box_to_ink
from recognition.vision.ocr import OcrEngine
from recognition.vision.rules import Rules

MIN_CONFIDENCE = 0.5
MIN_MISSED_TEXT_CONFIDENCE = 0.8
# In a doubtful reading, an accent is a speck or the tail of the line above.
MIN_ACCENT_CONFIDENCE = 0.99
MAX_MISSED_BOX_COUNT = 60
MAX_SHORT_ASPECT_RATIO = 7
MIN_GRID_DAY_COUNT = 4
MAX_TOTAL_LENGTH_TEXT_HEIGHTS = 2500
_DASH_PATTERN = re.compile("[\u2010-\u2015\u2212\u4e00~]")
# The model also knows Chinese and pictographs, which it returns for icons, arrows and stamps.
_NON_LATIN_PATTERN = re.compile("[^ -\u024f\u2190\u2192]")


def recognize_text(image: DeskewedImage, rules: Rules, engine: OcrEngine) -> Page:
    gray_pixels = cv2.cvtColor(image.pixels, cv2.COLOR_BGR2GRAY)
    detected_boxes = [
        line_box
        for box in image.text_boxes
        for part in _split_at_rules(box, rules, image.text_height)
        for line_box in (
            [part] if _is_vertical(box, image.text_height) else fit_box_to_ink(gray_pixels, part, image.text_height)
        )
    ]
    missed_boxes = find_missed_text(gray_pixels, image.text_boxes, rules, image.text_height)[:MAX_MISSED_BOX_COUNT]
    boxes = _limit_total_length(detected_boxes)
    long_boxes = [box for box in boxes if box.x.length > MAX_SHORT_ASPECT_RATIO * box.y.length]
    lines = _read_boxes(image, [box for box in boxes if box not in long_boxes], rules, engine, MIN_CONFIDENCE)
    title_end = _find_title_end(lines, image.text_height)
    lines += _read_boxes(image, [box for box in long_boxes if box.y.center > title_end], rules, engine, MIN_CONFIDENCE)
    lines += _read_boxes(image, missed_boxes, rules, engine, MIN_MISSED_TEXT_CONFIDENCE)
    return Page(tuple(lines), rules, image.text_height, image.pixels)


def _find_title_end(short_lines: list[TextLine], text_height: float) -> float:
    """Return the position above which long lines are a letterhead or a browser's bars, and need not be read."""
    day_lines = [line for line in short_lines if len(line.text) > 2 and parse_weekday_label(line.text)]
    # The title tells an exam date sheet from a dated week.
    has_dates = sum(bool(DATE_PATTERN.search(line.text)) for line in short_lines) >= 2
    if len({parse_weekday_label(line.text) for line in day_lines}) < MIN_GRID_DAY_COUNT or has_dates:
        return 0
    day_span = enclose_lines(day_lines).y
    range_tops = [line.box.y.start for line in short_lines if len(find_times(line.text)) >= 2]
    # With days as rows and no short time range, the long lines above them may be the time headings.
    if day_span.length > 2 * text_height and sum(top < day_span.start for top in range_tops) < MIN_GRID_DAY_COUNT:
        return 0
    return min([day_span.start, *range_tops]) - 1.5 * text_height


def _limit_total_length(boxes: list[Box]) -> list[Box]:
    """Bound the reading time by leaving out the longest lines, which are running text and not cells."""
    lengths = {box: box.x.length / max(box.y.length, 1) for box in boxes}
    boxes_by_length = sorted(lengths, key=lambda box: lengths[box])
    totals = dict(zip(boxes_by_length, accumulate(lengths[box] for box in boxes_by_length), strict=True))
    return [box for box in boxes if totals[box] <= MAX_TOTAL_LENGTH_TEXT_HEIGHTS]


def _read_boxes(
    image: DeskewedImage, boxes: list[Box], rules: Rules, engine: OcrEngine, min_confidence: float
) -> list[TextLine]:
    candidates = [(box, crop) for box in boxes for crop in _create_crops(image, box)]
    readings = engine.read_crops([crop for _, crop in candidates])
    lines: dict[Box, TextLine] = {}
    for (box, _), reading in sorted(zip(candidates, readings, strict=True), key=lambda pair: pair[1].confidence):
        text = clean_text(reading.text)
        if reading.confidence < MIN_ACCENT_CONFIDENCE:
            text = _strip_accents(text)
        if text and reading.confidence >= min_confidence:
            is_vertical = _is_vertical(box, image.text_height)
            lines[box] = TextLine(text, box, rules.find_cell(box), reading.confidence, is_vertical)
    return [lines[box] for box in boxes if box in lines]


def clean_text(text: str) -> str:
    text = _DASH_PATTERN.sub("-", unicodedata.normalize("NFKC", text))
    return " ".join(_NON_LATIN_PATTERN.sub(" ", text).split())


def _strip_accents(text: str) -> str:
    return "".join(
        character for character in unicodedata.normalize("NFD", text) if not unicodedata.combining(character)
    )


def _is_vertical(box: Box, text_height: float) -> bool:
    return box.y.length > 1.5 * max(box.x.length, text_height)


def _split_at_rules(box: Box, rules: Rules, text_height: float) -> list[Box]:
    """Split a region in which the detector joined the text of neighbouring cells."""
    axis = Axis.Y if _is_vertical(box, text_height) else Axis.X
    span, perpendicular_span = box.get_span(axis), box.get_span(axis.perpendicular)
    positions = rules.find_positions(axis, perpendicular_span, min_coverage=0.95)
    edges = [span.start, *filter(span.expand(-0.5 * text_height).contains, positions), span.end]
    parts = [Span(start, end) for start, end in pairwise(edges)]
    return [Box.from_spans(axis, part, perpendicular_span) for part in parts if part.length > 0.25 * text_height]


def _create_crops(image: DeskewedImage, box: Box) -> list[Pixels]:
    """Return the crop of `box`, turned both ways if its text is vertical."""
    crop = image.pixels[box.y.to_slice(), box.x.to_slice()]
    if crop.size == 0:
        return []
    if _is_vertical(box, image.text_height):
        return [cv2.rotate(crop, cv2.ROTATE_90_CLOCKWISE), cv2.rotate(crop, cv2.ROTATE_90_COUNTERCLOCKWISE)]
    return [crop]
