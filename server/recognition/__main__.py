"""Recognize timetable images and print one line of JSON for each."""

import argparse
import json
import sys
import time
from dataclasses import asdict
from pathlib import Path

from recognition.images import ImageTooLargeError, InvalidImageError, decode_image
from recognition.pipeline import OcrTimetableRecognizer
from recognition.types import RecognizedSlot, TimetableRecognizer


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m recognition", description=__doc__)
    parser.add_argument("image_paths", nargs="+", type=Path, metavar="IMAGE", help="a JPEG, PNG or WebP file")
    image_paths: list[Path] = parser.parse_args().image_paths
    for image_path in image_paths:
        if not image_path.is_file():
            parser.error(f"{image_path} is not a file")
    recognizer = OcrTimetableRecognizer()
    for image_path in image_paths:
        start_time = time.perf_counter()
        slots = [_serialize_slot(slot) for slot in _recognize_file(image_path, recognizer)]
        duration_seconds = round(time.perf_counter() - start_time, 3)
        print(json.dumps({"image": str(image_path), "durationSeconds": duration_seconds, "slots": slots}), flush=True)


def _recognize_file(image_path: Path, recognizer: TimetableRecognizer) -> list[RecognizedSlot]:
    try:
        with image_path.open("rb") as file:
            image = decode_image(file)
    except (InvalidImageError, ImageTooLargeError) as error:
        print(f"{image_path}: {error}", file=sys.stderr)
        return []
    return recognizer.recognize_slots(image)


def _serialize_slot(slot: RecognizedSlot) -> dict[str, object]:
    fields = asdict(slot)
    fields["needsReview"] = fields.pop("needs_review")
    fields["boundingBox"] = fields.pop("bounding_box")
    return fields


if __name__ == "__main__":
    main()
