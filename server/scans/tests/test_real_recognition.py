import json
import subprocess
import sys

import pytest
from django.conf import settings as django_settings
from PIL import ExifTags, Image, ImageDraw, ImageFont

from tests import api

ROWS = [
    ["Day", "09:00-10:00", "10:00-11:00", "11:00-12:00"],
    ["Monday", "Physics", "Chemistry", "Economics"],
    ["Tuesday", "Biology", "Mathematics", "Physics"],
    ["Wednesday", "Chemistry", "Economics", "Biology"],
]
EXPECTED_CLASSES = [
    (weekday, times[:5], subject)
    for weekday, row in enumerate(ROWS[1:], start=1)
    for times, subject in zip(ROWS[0][1:], row[1:], strict=True)
]
FILE_NAMES = ["plain.png", "photo.jpg", "photo.webp", "transparent.png", "rotated.jpg"]


def draw_timetable(background):
    cell_width, cell_height, margin = 200, 80, 30
    image = Image.new("RGBA", (4 * cell_width + 2 * margin, 4 * cell_height + 2 * margin), background)
    draw, font = ImageDraw.Draw(image), ImageFont.load_default(26)
    for row_index, row in enumerate(ROWS):
        for column_index, text in enumerate(row):
            left, top = margin + column_index * cell_width, margin + row_index * cell_height
            draw.rectangle((left, top, left + cell_width, top + cell_height), outline="black", width=2)
            draw.text((left + cell_width / 2, top + cell_height / 2), text, fill="black", font=font, anchor="mm")
    return image


@pytest.fixture(scope="module")
def image_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("timetables")
    image = draw_timetable("white").convert("RGB")
    for file_name in ["plain.png", "photo.jpg", "photo.webp"]:
        image.save(directory / file_name)
    draw_timetable((0, 0, 0, 0)).save(directory / "transparent.png")
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    image.transpose(Image.Transpose.ROTATE_90).save(directory / "rotated.jpg", exif=exif)
    return directory


@pytest.fixture(scope="module")
def command_line_slots(image_directory):
    command = [sys.executable, "-m", "recognition", *(image_directory / file_name for file_name in FILE_NAMES)]
    output = subprocess.check_output(command, cwd=django_settings.BASE_DIR, text=True)
    return {
        file_name: json.loads(line)["slots"] for file_name, line in zip(FILE_NAMES, output.splitlines(), strict=True)
    }


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_upload_gives_the_same_slots_as_the_command_line(
    member_client, settings, image_directory, command_line_slots, file_name
):
    settings.TIMETABLE_RECOGNIZER = "recognition.pipeline.OcrTimetableRecognizer"

    scan_id = api.create_scan(member_client, (image_directory / file_name).read_bytes()).json()["id"]

    slots = member_client.get(f"/scans/{scan_id}").json()["resultJson"]["slots"]
    assert slots == command_line_slots[file_name]
    assert [(slot["weekday"], slot["start"], slot["subject"]) for slot in slots] == EXPECTED_CLASSES
