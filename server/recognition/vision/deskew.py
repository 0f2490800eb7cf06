"""Straightens the image, crops it to its text and scales it to a standard text height."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from recognition.geometry import Box, Span
from recognition.types import BoundingBox
from recognition.vision.arrays import FloatArray, Pixels, Quads, measure_quads, measure_text_height
from recognition.vision.detection import UprightImage
from recognition.vision.ocr import resize_pixels
from recognition.vision.warp import Warp, fit_warp

PAGE_TEXT_HEIGHT = 28
MAX_PAGE_SIDE = 2800
MARGIN_TEXT_HEIGHTS = 6
SEGMENT_DETECTION_SIDE = 900
MAX_RULE_ANGLE = 0.15
MIN_RULE_LENGTH_RADII = 8
_MAP_STEP = 16


@dataclass(frozen=True)
class PageTransform:
    """Maps between the upright image and the page."""

    warp: Warp
    origin: FloatArray
    scale: float
    image_size: FloatArray
    quarter_turn_count: int

    def to_page(self, points: FloatArray) -> FloatArray:
        return (self.warp.apply(points) - self.origin) * self.scale

    def to_image(self, points: FloatArray) -> FloatArray:
        return self.warp.invert(points / self.scale + self.origin)

    def to_bounding_boxes(self, boxes: Sequence[Box]) -> list[BoundingBox]:
        """Return where `boxes` lie in the input image, before its quarter turns."""
        corners = [(x, y) for box in boxes for x in (box.x.start, box.x.end) for y in (box.y.start, box.y.end)]
        points = np.clip(self.to_image(np.reshape(corners, (-1, 4, 2))) / self.image_size, 0, 1)
        for _ in range(self.quarter_turn_count):
            points = np.stack([1 - points[..., 1], points[..., 0]], axis=-1)
        return [BoundingBox(*values) for values in np.hstack([points.min(axis=1), np.ptp(points, axis=1)]).tolist()]


@dataclass(frozen=True)
class DeskewedImage:
    pixels: Pixels
    text_boxes: tuple[Box, ...]
    text_height: float
    transform: PageTransform


def deskew_image(image: UprightImage) -> DeskewedImage:
    """Return the page for `image`, which must have at least one text region."""
    text_height = measure_text_height(image.quads)
    warp = _estimate_warp(image, text_height)
    image_size = np.array(image.pixels.shape[1::-1], np.float64)
    text_corners = warp.apply(image.quads)
    image_corners = warp.apply(np.array([(0, 0), (1, 0), (1, 1), (0, 1)]) * image_size)
    margin = MARGIN_TEXT_HEIGHTS * text_height
    origin = np.maximum(text_corners.min(axis=(0, 1)) - margin, image_corners.min(axis=0))
    extent = np.minimum(text_corners.max(axis=(0, 1)) + margin, image_corners.max(axis=0)) - origin
    scale = min(PAGE_TEXT_HEIGHT / text_height, MAX_PAGE_SIDE / extent.max())
    transform = PageTransform(warp, origin, scale, image_size, image.quarter_turn_count)
    pixels = _resample_page(image.pixels, transform, extent * scale)
    text_boxes = tuple(_convert_to_box(quad) for quad in transform.to_page(image.quads))
    return DeskewedImage(pixels, text_boxes, text_height * scale, transform)


def _estimate_warp(image: UprightImage, text_height: float) -> Warp:
    text_start, text_end = image.quads.min(axis=(0, 1)), image.quads.max(axis=(0, 1))
    radius = float((text_end - text_start).max() / 2)
    segments = _detect_segments(image.pixels)
    midpoints = segments.mean(axis=1)
    is_near_text = np.all((midpoints > text_start - text_height) & (midpoints < text_end + text_height), axis=1)
    segments = segments[is_near_text & (_measure_lengths(segments) > 1.5 * text_height)]

    widths, heights = measure_quads(image.quads)
    baselines = image.quads[widths / heights >= np.median(widths / heights)][:, :2]
    text_angle = float(np.median(_measure_angles(baselines)))
    rule_segments = segments[np.abs(_measure_angles(segments) - text_angle) < MAX_RULE_ANGLE]
    # Text regions give a coarser direction than rules, so they guide the warp only on a page with few rules.
    if _measure_lengths(rule_segments).sum() > MIN_RULE_LENGTH_RADII * radius:
        angle = float(np.median(_measure_angles(rule_segments)))
        return fit_warp(segments, angle, (text_start + text_end) / 2, radius)
    return fit_warp(np.concatenate([segments, baselines]), text_angle, (text_start + text_end) / 2, radius)


def _measure_lengths(segments: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1))


def _measure_angles(segments: FloatArray) -> FloatArray:
    """Return angles from the horizontal in radians, between -pi/2 and pi/2."""
    runs, rises = (segments[:, 1] - segments[:, 0]).T
    return np.asarray((np.arctan2(rises, runs) + np.pi / 2) % np.pi - np.pi / 2)


def _detect_segments(pixels: Pixels) -> FloatArray:
    scale = min(1, SEGMENT_DETECTION_SIDE / max(pixels.shape))
    gray_pixels = _scale_pixels(cv2.cvtColor(pixels, cv2.COLOR_BGR2GRAY), scale)
    segments = cv2.createLineSegmentDetector(cv2.LSD_REFINE_NONE).detect(gray_pixels)[0]
    return np.empty((0, 2, 2)) if segments is None else segments.reshape(-1, 2, 2).astype(np.float64) / scale


def _scale_pixels(pixels: Pixels, scale: float) -> Pixels:
    return resize_pixels(pixels, max(1, round(pixels.shape[1] * scale)), max(1, round(pixels.shape[0] * scale)))


def _resample_page(pixels: Pixels, transform: PageTransform, page_size: FloatArray) -> Pixels:
    # Remapping does not average pixels, so a reduction would drop thin rules unless it is done first.
    source = _scale_pixels(pixels, transform.scale) if transform.scale < 1 else pixels
    xs, ys = (np.arange(_MAP_STEP / 2, max(side, 1) + _MAP_STEP, _MAP_STEP) for side in page_size)
    source_scale = source.shape[1::-1] / transform.image_size
    coarse_map = transform.to_image(np.stack(np.meshgrid(xs, ys), axis=-1)) * source_scale - 0.5
    full_map = cv2.resize(coarse_map.astype(np.float32), None, fx=_MAP_STEP, fy=_MAP_STEP)
    return cv2.remap(source, full_map, np.empty(0), cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)


def _convert_to_box(quad: Quads) -> Box:
    (left, top), (right, bottom) = np.sort(quad, axis=0).reshape(2, 2, 2).mean(axis=1).tolist()
    return Box(Span(max(0, left), right), Span(max(0, top), bottom))
