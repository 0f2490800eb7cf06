import pytest

from recognition.pipeline import OcrTimetableRecognizer


@pytest.fixture(scope="session")
def recognizer():
    return OcrTimetableRecognizer()
