import pytest

from recognition.interpretation import interpret_page
from recognition.tests.builders import describe_entries
from recognition.tests.rendering import BORDERLESS, LIGHT, MERGED, Canvas, render_calendar, render_table, transpose

HEADER = ["Day", "9-10", "10-11", "11-12"]


def read_table(rows, **options):
    return interpret_page(render_table(rows, **options).to_page())


@pytest.mark.parametrize("theme", [LIGHT, BORDERLESS], ids=["ruled", "borderless"])
@pytest.mark.parametrize("arrange", [list, transpose], ids=["days as rows", "days as columns"])
def test_cells_take_the_weekday_and_time_of_their_headings(arrange, theme):
    rows = [HEADER, ["Mon", "Maths", "", "OS"], ["Tue", "", "Physics", ""]]

    entries = read_table(arrange(rows), theme=theme)

    assert describe_entries(entries) == ["1 09:00-10:00 Maths", "1 11:00-12:00 OS", "2 10:00-11:00 Physics"]


def test_merged_cell_is_one_class():
    entries = read_table([HEADER, ["Mon", "OS Lab", MERGED, MERGED], ["Tue", "Maths", "", ""]])

    assert describe_entries(entries) == ["1 09:00-12:00 OS Lab", "2 09:00-10:00 Maths"]


def test_time_in_a_cell_wins_over_the_heading():
    entries = read_table([HEADER, ["Mon", "OS\n9:15-10:45", "", ""], ["Tue", "Maths", "", ""]])

    assert describe_entries(entries)[0] == "1 09:15-10:45 OS"


def test_break_spelt_down_a_column_is_not_a_class():
    rows = [[day, "OS", letter, "CN"] for day, letter in zip(["Mon", "Tue", "Wed", "Thu", "Fri"], "LUNCH", strict=True)]

    assert {entry.subject for entry in read_table([HEADER, *rows])} == {"OS", "CN"}


def test_second_heading_row_applies_to_the_days_below_it():
    friday_header = ["Day", "8:00-8:40", "8:40-9:20", "9:20-10:00"]
    rows = [HEADER, ["Wed", "OS", "", ""], ["Thu", "CN", "", ""], friday_header, ["Fri", "OS", "", ""]]

    assert describe_entries(read_table(rows)) == ["3 09:00-10:00 OS", "4 09:00-10:00 CN", "5 08:00-08:40 OS"]


def test_unreadable_weekday_is_restored_from_the_sequence():
    rows = [HEADER, ["Mon", "OS", "", ""], ["", "CN", "", ""], ["Wed", "OS", "", ""]]

    assert describe_entries(read_table(rows))[1] == "2 09:00-10:00 CN"


def test_one_letter_weekdays_are_told_apart_by_sequence():
    rows = [HEADER, *([letter, subject, "", ""] for letter, subject in zip("MTWTF", ["OS", "CN"] * 3, strict=False))]

    assert [entry.cell.weekday for entry in read_table(rows)] == [1, 2, 3, 4, 5]


def test_numbered_days_are_marked_uncertain():
    entries = read_table([HEADER, ["Day 1", "OS", "", ""], ["Day 2", "CN", "", ""]])

    assert [(entry.cell.weekday, entry.cell.is_placement_uncertain) for entry in entries] == [(1, True), (2, True)]


def test_period_numbers_take_their_times_from_a_key_below_the_grid():
    rows = [["Day", "1", "2", "3"], ["Mon", "OS", "", ""], ["Tue", "", "", "CN"]]

    entries = read_table(rows, notes=["1st: 11.00-11.50", "2nd: 12.00-12.50", "3rd: 1.30-2.20"])

    assert describe_entries(entries) == ["1 11:00-11:50 OS", "2 13:30-14:20 CN"]


def test_heading_with_only_a_start_time_lasts_until_the_next():
    rows = [["Day", "9:00", "9:50", "10:40"], ["Mon", "OS", "", ""], ["Tue", "", "", "CN"]]

    assert describe_entries(read_table(rows)) == ["1 09:00-09:50 OS", "2 10:40-11:30 CN"]


def test_calendar_block_takes_its_times_from_the_scale():
    page = render_calendar([(0, 9.5, 11, "Maths"), (2, 12, 13.75, "Physics")]).to_page()

    assert describe_entries(interpret_page(page)) == ["1 09:30-11:00 Maths", "3 12:00-13:45 Physics"]


def test_table_with_a_row_for_each_course_takes_times_from_its_cells():
    rows = [["Course", "Mon", "Tue"], ["CS 101", "9:00-10:00", ""], ["MA 102", "11:00-12:00", "14:00-15:00"]]

    assert describe_entries(read_table(rows)) == [
        "1 09:00-10:00 CS 101",
        "1 11:00-12:00 MA 102",
        "2 14:00-15:00 MA 102",
    ]


def test_arrow_through_empty_cells_extends_the_class():
    canvas = render_table([HEADER, ["Mon", "", "OS Lab", ""], ["Tue", "CN", "", ""]])
    canvas.draw.line((240, 158, 415, 158), fill="black", width=2)
    canvas.draw.line((515, 158, 690, 158), fill="black", width=2)

    assert describe_entries(interpret_page(canvas.to_page()))[0] == "1 09:00-12:00 OS Lab"


def test_arrowhead_read_as_text_does_not_stop_the_arrow():
    canvas = render_table([HEADER, ["Mon", "OS Lab", "->", ""], ["Tue", "CN", "", ""]])
    canvas.draw.line((335, 158, 500, 158), fill="black", width=2)

    assert describe_entries(interpret_page(canvas.to_page()))[0] == "1 09:00-11:00 OS Lab"


def test_line_across_a_calendar_block_does_not_divide_it():
    canvas = render_calendar([(0, 9, 11, "Maths"), (1, 12, 13, "Physics")])
    canvas.draw.line((110, 200, 770, 200), fill="red", width=2)

    assert describe_entries(interpret_page(canvas.to_page()))[0] == "1 09:00-11:00 Maths"


def test_unreadable_last_weekday_is_restored_when_its_subjects_recur():
    rows = [HEADER, ["Mon", "OS", "CN", ""], ["Tue", "CN", "", ""], ["", "OS", "", "CN"]]

    assert describe_entries(read_table(rows))[-1] == "3 11:00-12:00 CN"


def test_day_code_heading_gives_its_classes_on_each_day():
    rows = [["Time", "MW", "TTh"], ["9:00-10:00", "OS", ""], ["10:00-11:00", "", "CN"]]

    entries = interpret_page(render_table(rows).to_page())

    assert describe_entries(entries) == ["1 09:00-10:00 OS", "2 10:00-11:00 CN", "3 09:00-10:00 OS", "4 10:00-11:00 CN"]


def test_cell_with_several_times_holds_several_classes():
    rows = [["Day", "9-10", "10-12"], ["Mon", "OS", "Yoga\n10:00-10:45\nSeminar\n10:45-12:00"], ["Tue", "CN", ""]]

    entries = interpret_page(render_table(rows).to_page())

    assert describe_entries(entries)[1:3] == ["1 10:00-10:45 Yoga", "1 10:45-12:00 Seminar"]


def test_afternoon_table_continues_the_days_of_the_morning_table():
    canvas = Canvas(800, 500)
    canvas.draw_table([["Day", "9-10", "10-11", "11-12"], ["Mon", "OS", "", ""], ["Tue", "CN", "", ""]], 40, 170, 52)
    canvas.draw_table([["Day", "2-3", "3-4"], ["Mon", "", "AI"], ["Tue", "DM", ""]], 280, 170, 52)

    entries = interpret_page(canvas.to_page())

    assert describe_entries(entries) == ["1 09:00-10:00 OS", "1 15:00-16:00 AI", "2 09:00-10:00 CN", "2 14:00-15:00 DM"]


def test_stacked_weekday_is_read_with_a_letter_misread_as_a_digit():
    rows = [["Day", "9-10", "10-11"], ["M\n0\nN", "AI", ""], ["T\nU\nE", "OS", ""], ["W\nE\nD", "", "CN"]]

    assert describe_entries(interpret_page(render_table(rows).to_page()))[0] == "1 09:00-10:00 AI"


def test_day_heading_without_a_rule_beside_it_is_not_part_of_the_first_class():
    canvas = render_table([HEADER, ["Mon", "OS", "", ""], ["Tue", "CN", "", ""]])
    canvas.draw.line((210, 81, 210, 235), fill="white", width=3)

    assert describe_entries(interpret_page(canvas.to_page())) == ["1 09:00-10:00 OS", "2 09:00-10:00 CN"]
