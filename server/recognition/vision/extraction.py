"""Runs the vision stages in order."""

from dataclasses import dataclass
from statistics import fmean

import cv2
import numpy as np
from PIL import Image

from recognition.page import Page
from recognition.vision.deskew import PageTransform, deskew_image
from recognition.vision.detection import UprightImage, detect_text_again, detect_upright_text
from recognition.vision.ocr import OcrEngine
from recognition.vision.reading import recognize_text
from recognition.vision.rule_detection import detect_rules

MIN_TEXT_REGION_COUNT = 4
# Bounds the time that a page of running text, which is no timetable, can take.
MAX_TEXT_REGION_COUNT = 900
MIN_PAGE_CONFIDENCE = 0.94
RETRY_SCALE_FACTOR = 1.7
MAX_RETRY_LINE_COUNT = 250


@dataclass(frozen=True)
class ExtractedPage:
    page: Page
    transform: PageTransform

    @property
    def confidence(self) -> float:
        return fmean([line.confidence for line in self.page.lines if len(line.text) > 2] or [0])


def extract_page(image: Image.Image, engine: OcrEngine) -> ExtractedPage | None:
    """Return the text and rules of an RGB `image`, or None if it has too little or too much text for a timetable."""
    upright_image = detect_upright_text(cv2.cvtColor(np.asarray(image), cv2.COLOR_RGB2BGR), engine)
    if not MIN_TEXT_REGION_COUNT <= len(upright_image.quads) <= MAX_TEXT_REGION_COUNT:
        return None
    first_result = _read_page(upright_image, engine)
    if first_result.confidence >= MIN_PAGE_CONFIDENCE or len(upright_image.quads) > MAX_RETRY_LINE_COUNT:
        return first_result
    # Doubtful readings mostly come from regions that join two tightly set lines, which a larger scale separates.
    enlarged_image = detect_text_again(upright_image, RETRY_SCALE_FACTOR * upright_image.detection_scale, engine)
    if enlarged_image is upright_image:
        return first_result
    return max(first_result, _read_page(enlarged_image, engine), key=lambda result: result.confidence)


def _read_page(upright_image: UprightImage, engine: OcrEngine) -> ExtractedPage:
    image = deskew_image(upright_image)
    rules = detect_rules(image.pixels, image.text_boxes, image.text_height)
    return ExtractedPage(recognize_text(image, rules, engine), image.transform)
