"""Stand-ins for the `TIMETABLE_RECOGNIZER` setting."""

import time
from pathlib import Path

from celery.exceptions import SoftTimeLimitExceeded
from django.conf import settings

from recognition.types import BoundingBox, RecognizedSlot

FIXED_SLOTS = [
    RecognizedSlot(1, "09:00", "10:00", 1, "Algorithms", "CS201", "LH-1", None, None, False, BoundingBox(0, 0, 0.5, 1)),
    RecognizedSlot(2, None, None, 3, "Physics Lab", None, None, "AK", "B2", True, BoundingBox(0.5, 0, 0.5, 1)),
]


class FixedRecognizer:
    """Finds nothing in an image of one colour, and `FIXED_SLOTS` in any other."""

    def recognize_slots(self, image):
        return [] if image.getcolors(maxcolors=1) else FIXED_SLOTS


class TimeoutRecognizer:
    def recognize_slots(self, image):
        raise SoftTimeLimitExceeded


class CrashingRecognizer:
    def recognize_slots(self, image):
        raise RuntimeError("recognition crashed")


class BlockingRecognizer:
    """Writes a marker file and then blocks, so that a test can kill the worker in the middle of a scan."""

    def recognize_slots(self, image):
        (Path(settings.MEDIA_ROOT) / "scan-started").touch()
        time.sleep(60)
        return FIXED_SLOTS
