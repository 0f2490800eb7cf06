"""Seeded imitations of what cameras and chat apps do to an image."""

import io

import cv2
import numpy as np
from PIL import Image


def encode_image(image, image_format, **options):
    file = io.BytesIO()
    image.save(file, image_format, **options)
    file.seek(0)
    return file


def compress_for_chat(image):
    small_image = image.resize((round(image.width * 0.55), round(image.height * 0.55)), Image.Resampling.LANCZOS)
    return Image.open(encode_image(small_image, "JPEG", quality=50)).convert("RGB")


def photograph(image, seed):
    """Return `image` curled, in perspective on a desk, unevenly lit and noisy."""
    generator = np.random.default_rng(seed)
    width, height = image.size
    xs, ys = np.meshgrid(np.arange(width, dtype=np.float32), np.arange(height, dtype=np.float32))
    curl = 8 * np.sin(xs / width * np.pi)
    pixels = cv2.remap(np.asarray(image), xs, ys + curl, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    corners = np.float32([(0, 0), (width, 0), (width, height), (0, height)])
    transform = cv2.getPerspectiveTransform(corners, np.float32(corners + 80 + generator.uniform(-35, 35, (4, 2))))
    size = (width + 160, height + 160)
    pixels = cv2.warpPerspective(pixels, transform, size, flags=cv2.INTER_CUBIC, borderValue=(130, 105, 80))
    light = cv2.resize(generator.uniform(0.55, 1, (3, 3)), size, interpolation=cv2.INTER_CUBIC)[..., np.newaxis]
    return Image.fromarray(np.uint8(np.clip(pixels * light + generator.normal(0, 3, light.shape), 0, 255)))
