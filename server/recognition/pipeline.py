"""Runs the stages of recognition in order."""

import cv2
import numpy as np
from PIL import Image

from recognition.content.entries import Entry
from recognition.interpretation import interpret_page
from recognition.review import flag_low_confidence
from recognition.syntax.times import format_time
from recognition.types import RecognizedSlot
from recognition.vision.deskew import PageTransform, deskew_image
from recognition.vision.detection import detect_upright_text
from recognition.vision.ocr import OcrEngine
from recognition.vision.reading import recognize_text
from recognition.vision.rules import detect_rules

MIN_TEXT_REGION_COUNT = 4


class OcrTimetableRecognizer:
    """Loads the OCR models once, so create one for each worker process."""

    def __init__(self) -> None:
        self._engine = OcrEngine()

    def recognize_slots(self, image: Image.Image) -> list[RecognizedSlot]:
        upright_image = detect_upright_text(cv2.cvtColor(np.asarray(image), cv2.COLOR_RGB2BGR), self._engine)
        if len(upright_image.quads) < MIN_TEXT_REGION_COUNT:
            return []
        deskewed_image = deskew_image(upright_image)
        rules = detect_rules(deskewed_image.pixels, deskewed_image.text_boxes, deskewed_image.text_height)
        entries = interpret_page(recognize_text(deskewed_image, rules, self._engine))
        return create_slots(entries, deskewed_image.transform)


def create_slots(entries: list[Entry], transform: PageTransform) -> list[RecognizedSlot]:
    return [
        RecognizedSlot(
            weekday=entry.cell.weekday,
            start=format_time(entry.cell.time.start) if entry.cell.time else None,
            end=format_time(entry.cell.time.end) if entry.cell.time else None,
            period=entry.cell.period,
            subject=entry.subject,
            code=entry.code,
            room=entry.room,
            teacher=entry.teacher,
            group=entry.group,
            needs_review=needs_review,
            bounding_box=transform.to_bounding_box(entry.cell.box),
        )
        for entry, needs_review in zip(entries, flag_low_confidence(entries), strict=True)
    ]
