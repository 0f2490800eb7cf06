"""The OCR models: PP-OCRv6 as bundled in the rapidocr wheel, on ONNX Runtime."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import cast

import cv2
import numpy as np
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput

from recognition.vision.arrays import Pixels, Quads

THREAD_COUNT = 2
DETECTOR_STRIDE = 32
RECOGNIZER_HEIGHT = 48
# Recognition time is proportional to crop width, and Latin text stays legible when condensed.
CONDENSED_WIDTH_SCALE = 0.8
EXPANDED_WIDTH_SCALE = 1.1
CERTAIN_CONFIDENCE = 0.94
MAX_REREAD_ASPECT_RATIO = 11
MAX_RECOGNIZER_WIDTH = 2400

_COMMON_PARAMETERS = {
    "Global.log_level": "error",
    "Global.use_cls": False,
    "Global.use_preprocess_img": False,
    "Global.use_vertical_padding": False,
    "EngineConfig.onnxruntime.inter_op_num_threads": 1,
}
_DETECTOR_PARAMETERS = {
    "Global.use_rec": False,
    # A minimum of one stride leaves the choice of scale to `detect_text`.
    "Det.limit_side_len": DETECTOR_STRIDE,
    "Det.box_thresh": 0.4,
    "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
    "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
}
_RECOGNIZER_PARAMETERS = {
    "Global.use_det": False,
    # The default pads every crop to 320 pixels, several times the width of a typical cell's text.
    "Rec.rec_img_shape": [3, RECOGNIZER_HEIGHT, RECOGNIZER_HEIGHT],
    # Crops are too small to share between threads, so each thread takes whole crops.
    "EngineConfig.onnxruntime.intra_op_num_threads": 1,
}


@dataclass(frozen=True)
class Reading:
    text: str
    confidence: float


class OcrEngine:
    def __init__(self) -> None:
        self._detector = RapidOCR(params=_COMMON_PARAMETERS | _DETECTOR_PARAMETERS)
        self._recognizer = RapidOCR(params=_COMMON_PARAMETERS | _RECOGNIZER_PARAMETERS)
        # RapidOCR loads a model on its first use.
        blank_image = np.zeros((RECOGNIZER_HEIGHT, RECOGNIZER_HEIGHT, 3), np.uint8)
        self.detect_text(blank_image, scale=1)
        self.read_crops([blank_image])

    def detect_text(self, pixels: Pixels, scale: float) -> Quads:
        """Return the text regions of BGR `pixels`, detected on a copy resized by `scale`."""
        size = np.array(pixels.shape[1::-1])
        width, height = (max(1, round(side * scale / DETECTOR_STRIDE)) * DETECTOR_STRIDE for side in size)
        output = cast(TextDetOutput, self._detector(resize_pixels(pixels, width, height)))
        if output.boxes is None:
            return np.empty((0, 4, 2))
        return np.asarray(output.boxes * size / (width, height), np.float64)

    def read_crops(self, crops: Sequence[Pixels]) -> list[Reading]:
        """Return the text of each crop, which must hold one horizontal line."""
        # Starting with the widest crops lets the threads finish together.
        indexes = sorted(range(len(crops)), key=lambda index: crops[index].shape[1], reverse=True)
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            futures = {index: executor.submit(self._read_crop, crops[index]) for index in indexes}
        return [futures[index].result() for index in range(len(crops))]

    def _read_crop(self, crop: Pixels) -> Reading:
        reading = self._read_at_width(crop, CONDENSED_WIDTH_SCALE)
        # The long lines are titles and notes, which are not worth a second reading.
        if reading.confidence >= CERTAIN_CONFIDENCE or crop.shape[1] > MAX_REREAD_ASPECT_RATIO * crop.shape[0]:
            return reading
        stretched_crop = cv2.normalize(crop, np.empty(0), 0, 255, cv2.NORM_MINMAX)
        return max(
            reading, self._read_at_width(stretched_crop, EXPANDED_WIDTH_SCALE), key=lambda other: other.confidence
        )

    def _read_at_width(self, crop: Pixels, width_scale: float) -> Reading:
        width = round(crop.shape[1] / crop.shape[0] * RECOGNIZER_HEIGHT * width_scale)
        resized_crop = resize_pixels(crop, min(max(width, 8), MAX_RECOGNIZER_WIDTH), RECOGNIZER_HEIGHT)
        output = self._recognizer.recognize_txt([resized_crop])
        return Reading(output.txts[0], output.scores[0]) if output.txts else Reading("", 0)


def resize_pixels(pixels: Pixels, width: int, height: int) -> Pixels:
    interpolation = cv2.INTER_AREA if height < pixels.shape[0] else cv2.INTER_CUBIC
    return cv2.resize(pixels, (width, height), interpolation=interpolation)
