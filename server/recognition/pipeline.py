"""Runs the stages of recognition in order."""

from PIL import Image

from recognition.content.entries import Entry
from recognition.interpretation import interpret_page
from recognition.review import flag_low_confidence
from recognition.syntax.times import format_time
from recognition.types import RecognizedSlot
from recognition.vision.deskew import PageTransform
from recognition.vision.extraction import extract_page
from recognition.vision.ocr import OcrEngine


class OcrTimetableRecognizer:
    """Loads the OCR models once, so create one for each worker process."""

    def __init__(self) -> None:
        self._engine = OcrEngine()

    def recognize_slots(self, image: Image.Image) -> list[RecognizedSlot]:
        extracted = extract_page(image, self._engine)
        return create_slots(interpret_page(extracted.page), extracted.transform) if extracted else []


def create_slots(entries: list[Entry], transform: PageTransform) -> list[RecognizedSlot]:
    bounding_boxes = transform.to_bounding_boxes([entry.cell.box for entry in entries])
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
            bounding_box=bounding_box,
        )
        for entry, needs_review, bounding_box in zip(entries, flag_low_confidence(entries), bounding_boxes, strict=True)
    ]
