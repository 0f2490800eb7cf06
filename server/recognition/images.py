"""Decoding of uploaded images. It depends on Pillow alone, so that the API process loads no OCR model."""

import struct
import warnings
from typing import IO

from PIL import ExifTags, Image

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 3000
_TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class InvalidImageError(ValueError):
    """The file is not a complete JPEG, PNG or WebP image."""


class ImageTooLargeError(ValueError):
    """The image has more than MAX_PIXEL_COUNT pixels."""


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return the image in `file` as RGB: EXIF rotation applied, no metadata, no side above MAX_SIDE_PIXELS."""
    try:
        image = _open_image(file)
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
        rgb_image = _convert_to_rgb(_apply_orientation(image))
    except ImageTooLargeError:
        raise
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"file is not a readable JPEG, PNG or WebP image: {error}") from error
    rgb_image.info.clear()
    return rgb_image


def _open_image(file: IO[bytes]) -> Image.Image:
    """Read the header only, so that an oversized image is refused before its pixels are allocated."""
    message = f"image has more than {MAX_PIXEL_COUNT} pixels"
    try:
        with warnings.catch_warnings(action="ignore", category=Image.DecompressionBombWarning):
            image = Image.open(file, formats=SUPPORTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(message) from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(message)
    # Pillow clips 16-bit grayscale to white when it converts to RGB.
    return image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image


def _apply_orientation(image: Image.Image) -> Image.Image:
    """Replace `ImageOps.exif_transpose`, which serializes the other tags and raises on one of the wrong type."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (LookupError, SyntaxError, struct.error):
        # The pixels are intact, and `detect_upright_text` finds the rotation without EXIF.
        return image
    transposition = _TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
