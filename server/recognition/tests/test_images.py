import io
import struct

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageOps

from recognition.images import ImageTooLargeError, InvalidImageError, decode_image
from recognition.tests.distortions import encode_image


def test_transparent_pixels_become_white():
    file = encode_image(Image.new("RGBA", (4, 4), (0, 0, 0, 0)), "PNG")

    assert decode_image(file).getpixel((0, 0)) == (255, 255, 255)


def test_exif_rotation_is_applied_and_metadata_is_dropped():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"

    image = decode_image(encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif))

    assert (image.size, image.info, dict(image.getexif())) == ((20, 40), {}, {})


def test_exif_rotation_is_applied_beside_a_tag_of_the_wrong_type():
    orientation = struct.pack(">HHIH2x", ExifTags.Base.Orientation, 3, 1, 6)
    resolution_as_text = struct.pack(">HHI4s", ExifTags.Base.XResolution, 2, 3, b"72")
    exif = b"Exif\0\0MM\0*" + struct.pack(">IH", 8, 2) + orientation + resolution_as_text + bytes(4)

    assert decode_image(encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)).size == (20, 40)


def test_truncated_exif_block_is_ignored():
    assert decode_image(encode_image(Image.new("RGB", (40, 20)), "PNG", exif=b"Exif\0\0MM\0*\0")).size == (40, 20)


@pytest.mark.parametrize("orientation", range(10))
def test_each_exif_orientation_matches_pillow(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(Image.frombytes("L", (3, 2), bytes(range(6))), "PNG", exif=exif).read()
    expected_image = ImageOps.exif_transpose(Image.open(io.BytesIO(content))).convert("RGB")

    assert decode_image(io.BytesIO(content)).tobytes() == expected_image.tobytes()


def test_16_bit_gray_keeps_its_brightness():
    file = encode_image(Image.fromarray(np.full((4, 4), 32768, np.uint16)), "PNG")

    assert decode_image(file).getpixel((0, 0)) == (128, 128, 128)


def test_large_image_is_downscaled():
    assert decode_image(encode_image(Image.new("RGB", (6000, 600)), "JPEG")).size == (3000, 300)


@pytest.mark.parametrize("side", [7100, 10000, 14000])
def test_image_above_50_megapixels_is_refused(side):
    file = encode_image(Image.new("1", (side, side)), "PNG")

    with pytest.raises(ImageTooLargeError):
        decode_image(file)


def test_unsupported_format_is_refused():
    with pytest.raises(InvalidImageError):
        decode_image(encode_image(Image.new("RGB", (4, 4)), "GIF"))


def test_truncated_file_is_refused():
    content = encode_image(Image.linear_gradient("L"), "JPEG").read()

    with pytest.raises(InvalidImageError):
        decode_image(io.BytesIO(content[: len(content) // 2]))
