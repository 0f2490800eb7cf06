import pytest

from recognition.syntax.weekdays import extract_day_code, parse_weekday_label


@pytest.mark.parametrize("text", ["Wednesday", "WED", "We", "Wed 12 Mar", "12/03/2025 (Wednesday)", "Wednesdav"])
def test_weekday_heading_is_read_in_each_notation(text):
    assert parse_weekday_label(text) == 3


@pytest.mark.parametrize("text", ["Mercredi", "MITTWOCH", "Miércoles 12", "Mercoledì", "Rabu"])
def test_full_weekday_name_is_read_in_other_languages(text):
    assert parse_weekday_label(text) == 3


@pytest.mark.parametrize("text", ["Day", "Theory", "SA (RK)", "Friday 2:00-2:40"])
def test_other_text_is_not_a_weekday_heading(text):
    assert parse_weekday_label(text) is None


@pytest.mark.parametrize(
    ("code", "expected"),
    [("MoWeFr", (1, 3, 5)), ("TTh", (2, 4)), ("TR", (2, 4)), ("Mon, Wed", (1, 3)), ("Mon-Thu", (1, 2, 3, 4))],
)
def test_day_code_lists_its_weekdays(code, expected):
    assert extract_day_code(f"{code} Hall 2") == (expected, "Hall 2")


def test_letters_out_of_weekday_order_are_not_a_day_code():
    assert extract_day_code("SWT") == ((), "SWT")
