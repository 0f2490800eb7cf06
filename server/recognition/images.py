"""Decoding of uploaded images. It depends on Pillow alone, so that the API process loads no OCR model."""

import warnings
from typing import IO

from PIL import Image, ImageOps

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 3000


class InvalidImageError(ValueError):
    """The file is not a complete JPEG, PNG or WebP image."""


class ImageTooLargeError(ValueError):
    """The image has more than MAX_PIXEL_COUNT pixels."""


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return the image in `file` as RGB: EXIF rotation applied, no metadata, no side above MAX_SIDE_PIXELS."""
    try:
        image = _open_image(file)
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
        rgb_image = _convert_to_rgb(ImageOps.exif_transpose(image))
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


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
