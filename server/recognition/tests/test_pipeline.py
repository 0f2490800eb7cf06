"""Real recognition, from pixels to slots."""

import json
import sys
from dataclasses import astuple

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageOps

from recognition.__main__ import main
from recognition.images import decode_image
from recognition.tests.builders import describe_slots
from recognition.tests.distortions import compress_for_chat, encode_image, photograph
from recognition.tests.rendering import BORDERLESS, DARK, MERGED, render_calendar, render_table, transpose

ROWS = [
    ["Day", "11:10-12:10", "12:10-1:00", "3:00-4:00"],
    ["Monday", "Physics", "Maths", "English"],
    ["Tuesday", "Chemistry Lab", MERGED, "Maths"],
    ["Wednesday", "English", "", "Physics"],
]
EXPECTED_SLOTS = [
    "1 11:10-12:10 Physics",
    "1 12:10-13:00 Maths",
    "1 15:00-16:00 English",
    "2 11:10-13:00 Chemistry Lab",
    "2 15:00-16:00 Maths",
    "3 11:10-12:10 English",
    "3 15:00-16:00 Physics",
]
GRID_IMAGE = render_table(ROWS, notes=["Head of Department"]).image


def encode_with_transparency(image):
    ink = Image.new("RGBA", image.size, "black")
    ink.putalpha(ImageOps.invert(image.convert("L")))
    return encode_image(ink, "PNG")


def encode_with_exif_rotation(image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(image.rotate(90, expand=True), "JPEG", exif=exif)


@pytest.mark.parametrize(
    "file",
    [
        pytest.param(encode_image(GRID_IMAGE, "PNG"), id="PNG"),
        pytest.param(encode_image(GRID_IMAGE, "JPEG"), id="JPEG"),
        pytest.param(encode_image(GRID_IMAGE, "WEBP"), id="WebP"),
        pytest.param(encode_with_transparency(GRID_IMAGE), id="transparency"),
        pytest.param(encode_with_exif_rotation(GRID_IMAGE), id="EXIF rotation"),
    ],
)
def test_every_encoding_gives_the_same_slots(recognizer, file):
    assert describe_slots(recognizer.recognize_slots(decode_image(file))) == EXPECTED_SLOTS


@pytest.mark.parametrize(("seed", "angle"), [(1, 0), (2, 90), (3, 180), (4, 270)])
def test_photo_is_read_at_any_quarter_turn(recognizer, seed, angle):
    image = photograph(GRID_IMAGE, seed).rotate(angle, expand=True)

    assert describe_slots(recognizer.recognize_slots(image)) == EXPECTED_SLOTS


def test_low_resolution_chat_image_is_read(recognizer):
    assert describe_slots(recognizer.recognize_slots(compress_for_chat(GRID_IMAGE))) == EXPECTED_SLOTS


@pytest.mark.parametrize(("angle", "expected"), [(0, (0.276, 0.359, 0.224, 0.141)), (90, (0.359, 0.5, 0.141, 0.224))])
def test_bounding_box_is_the_cell_in_the_input_image(recognizer, angle, expected):
    slots = recognizer.recognize_slots(GRID_IMAGE.rotate(angle, expand=True))

    assert astuple(slots[0].bounding_box) == pytest.approx(expected, abs=0.01)


def test_photo_of_borderless_grid_with_days_as_columns_is_read(recognizer):
    rows = [["Time", "9.00 to 9.50", "10.00 to 10.50"], ["MON", "Physics", "Maths"], ["TUE", "", "English"]]

    slots = recognizer.recognize_slots(photograph(render_table(transpose(rows), theme=BORDERLESS).image, seed=5))

    assert describe_slots(slots) == ["1 09:00-09:50 Physics", "1 10:00-10:50 Maths", "2 10:00-10:50 English"]


def test_batches_and_legend_give_full_slots(recognizer):
    rows = [["Day", "9-10", "10-11"], ["Mon", "B1: DS Lab (Lab-3)\nB2: CN Lab (Lab-4)", MERGED], ["Tue", "DS (DT)", ""]]
    notes = ["DS: Data Structures", "CN: Computer Networks", "DT: Dr. Demo Teacher"]

    slots = recognizer.recognize_slots(render_table(rows, notes=notes).image)

    assert [(slot.subject, slot.code, slot.room, slot.teacher, slot.group) for slot in slots] == [
        ("Data Structures Lab", "DS Lab", "Lab-3", None, "B1"),
        ("Computer Networks Lab", "CN Lab", "Lab-4", None, "B2"),
        ("Data Structures", "DS", None, "Dr. Demo Teacher", None),
    ]


def test_dark_calendar_is_read(recognizer):
    image = render_calendar([(0, 9, 10.5, "Calculus\nRoom 12"), (1, 11.5, 13, "Statistics")], theme=DARK).image

    assert describe_slots(recognizer.recognize_slots(image)) == ["1 09:00-10:30 Calculus", "2 11:30-13:00 Statistics"]


def test_course_list_with_day_codes_is_read(recognizer):
    rows = [["Class", "Schedule"], ["MATH 110", "MoWe 9:05AM - 9:55AM"], ["CHEM 120", "Th 1:00PM - 2:15PM"]]

    slots = recognizer.recognize_slots(compress_for_chat(render_table(rows, column_width=300).image))

    assert describe_slots(slots) == ["1 09:05-09:55 MATH 110", "3 09:05-09:55 MATH 110", "4 13:00-14:15 CHEM 120"]


def test_grid_with_period_numbers_only_gives_flagged_slots_without_times(recognizer):
    rows = [["Day", "1", "2", "3"], ["Monday", "Physics", "", "Maths"], ["Tuesday", "", "Maths", ""]]

    slots = recognizer.recognize_slots(render_table(rows).image)

    assert [(slot.weekday, slot.period, slot.start, slot.end, slot.needs_review) for slot in slots] == [
        (1, 1, None, None, True),
        (1, 3, None, None, True),
        (2, 2, None, None, True),
    ]


@pytest.mark.parametrize("size", [(800, 600), (1, 1), (3000, 2)])
def test_blank_page_gives_no_slots(recognizer, size):
    assert recognizer.recognize_slots(Image.new("RGB", size, "white")) == []


def test_picture_without_text_gives_no_slots(recognizer):
    pixels = np.random.default_rng(6).integers(0, 256, (30, 40, 3), np.uint8)

    assert recognizer.recognize_slots(Image.fromarray(pixels).resize((800, 600))) == []


def test_exam_date_sheet_gives_no_slots(recognizer):
    rows = [
        ["Date", "Day", "Time", "Paper"],
        ["12.05.2027", "Wednesday", "10:00-11:00", "Physics"],
        ["13.05.2027", "Thursday", "10:00-11:00", "Maths"],
        ["14.05.2027", "Friday", "14:00-15:00", "English"],
    ]

    assert recognizer.recognize_slots(render_table(rows, title="Mid-Semester Examination").image) == []


def test_command_prints_one_json_line_for_each_file(tmp_path, monkeypatch, capsys):
    GRID_IMAGE.save(tmp_path / "grid.png")
    (tmp_path / "broken.png").write_text("not an image")
    monkeypatch.setattr(sys, "argv", ["recognition", str(tmp_path / "grid.png"), str(tmp_path / "broken.png")])

    main()

    results = [json.loads(line) for line in capsys.readouterr().out.splitlines()]
    assert [len(result["slots"]) for result in results] == [7, 0]
