"""Reads the text regions of a deskewed image."""

import re
import unicodedata
from itertools import pairwise

import cv2

from recognition.geometry import Axis, Box, Span
from recognition.page import Page, TextLine
from recognition.vision.arrays import Pixels
from recognition.vision.deskew import DeskewedImage
from recognition.vision.ocr import OcrEngine
from recognition.vision.rules import Rules

MIN_CONFIDENCE = 0.5
_DASH_PATTERN = re.compile("[\u2010-\u2015\u2212\u4e00~]")
# The model also knows Chinese and pictographs, which it returns for icons, arrows and stamps.
_NON_LATIN_PATTERN = re.compile("[^ -\u024f\u2190\u2192]")


def recognize_text(image: DeskewedImage, rules: Rules, engine: OcrEngine) -> Page:
    boxes = [part for box in image.text_boxes for part in _split_at_rules(box, rules, image.text_height)]
    candidates = [(box, crop) for box in boxes for crop in _create_crops(image, box)]
    readings = engine.read_crops([crop for _, crop in candidates])
    lines: dict[Box, TextLine] = {}
    for (box, _), reading in sorted(zip(candidates, readings, strict=True), key=lambda pair: pair[1].confidence):
        text = clean_text(reading.text)
        if text and reading.confidence >= MIN_CONFIDENCE:
            is_vertical = _is_vertical(box, image.text_height)
            lines[box] = TextLine(text, box, rules.find_cell(box), reading.confidence, is_vertical)
    return Page(tuple(lines[box] for box in boxes if box in lines), rules, image.text_height)


def clean_text(text: str) -> str:
    text = _DASH_PATTERN.sub("-", unicodedata.normalize("NFKC", text))
    return " ".join(_NON_LATIN_PATTERN.sub(" ", text).split())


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
