import cv2
import numpy as np
import pytest

from recognition.geometry import Axis, Box, Span
from recognition.tests.rendering import DARK, LIGHT, LINE_HEIGHT, MERGED, Canvas, render_table
from recognition.vision.deskew import deskew_image
from recognition.vision.detection import UprightImage
from recognition.vision.ink import find_missed_text, fit_box_to_ink
from recognition.vision.reading import clean_text
from recognition.vision.rule_detection import detect_rules


def convert_to_gray(canvas):
    return np.asarray(canvas.image.convert("L"))


@pytest.mark.parametrize("theme", [LIGHT, DARK], ids=["light", "dark"])
def test_merged_cell_spans_both_columns(theme):
    page = render_table([["A", "B"], ["Merged", MERGED]], theme=theme).to_page()

    cell = page.lines[-1].cell

    assert (cell.x.start, cell.x.end, cell.y.start, cell.y.end) == pytest.approx((40, 380, 132, 184), abs=2)


def test_dashed_line_is_a_rule():
    canvas = Canvas(400, 100)
    for x in range(0, 400, 10):
        canvas.draw.line((x, 50, x + 4, 50), fill="black")

    assert canvas.to_page().rules.find_positions(Axis.Y, Span(50, 350)) == pytest.approx([50], abs=2)


def test_highlighted_text_keeps_its_cell():
    canvas = render_table([["", ""]], title="")
    canvas.draw.rectangle((70, 92, 180, 120), fill="yellow")
    canvas.write("Physics", 125, 106)

    assert canvas.to_page().lines[0].cell.x.length == pytest.approx(170, abs=3)


def test_deskew_levels_the_rules_of_a_page_in_perspective():
    canvas = render_table([["Physics"] * 4] * 5)
    transform = np.array([[1, 0.06, 20], [-0.05, 1, 70], [0.0001, 0, 1]])
    pixels = cv2.warpPerspective(np.asarray(canvas.image), transform, (860, 500), borderValue=(255, 255, 255))
    corners = [
        [(box.x.start, box.y.start), (box.x.end, box.y.start), (box.x.end, box.y.end), (box.x.start, box.y.end)]
        for _, box in canvas.texts
    ]

    image = deskew_image(UprightImage(pixels, cv2.perspectiveTransform(np.array(corners), transform), 0, 1))

    rules = detect_rules(image.pixels, image.text_boxes, image.text_height)
    assert len(rules.find_positions(Axis.Y, Span(image.text_boxes[1].x.start, image.text_boxes[4].x.end), 0.95)) == 6


def test_box_over_two_lines_is_split():
    canvas = Canvas(200, 100)
    canvas.write("CS 101\nROOM 204", 100, 50)

    boxes = fit_box_to_ink(convert_to_gray(canvas), Box(Span(40, 160), Span(18, 82)), LINE_HEIGHT)

    assert [box.y.center for box in boxes] == pytest.approx([36, 64], abs=2)


def test_text_without_a_detected_region_is_found():
    canvas = render_table([["Physics", "OS"]], title="")
    page = canvas.to_page()

    boxes = find_missed_text(convert_to_gray(canvas), [page.lines[0].box], page.rules, LINE_HEIGHT)

    assert [box.x.center for box in boxes] == pytest.approx([295], abs=3)


def test_typographic_dashes_and_icons_are_normalized():
    assert clean_text("\u25cf 9\uff1a00\u201310:00") == "9:00-10:00"
