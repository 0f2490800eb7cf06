from recognition.interpretation import interpret_page
from recognition.tests.builders import describe_entries
from recognition.tests.rendering import BORDERLESS, MERGED, render_table


def read_list(rows, **options):
    return interpret_page(render_table(rows, column_width=240, **options).to_page())


def test_day_code_gives_a_class_on_each_of_its_days():
    rows = [["BIO 110", "MoWe 2:30PM -\n3:45PM"], ["CHEM 120", "Fr 9:05AM - 9:55AM"]]

    assert describe_entries(read_list(rows)) == [
        "1 14:30-15:45 BIO 110",
        "3 14:30-15:45 BIO 110",
        "5 09:05-09:55 CHEM 120",
    ]


def test_classes_take_the_weekday_of_the_heading_above():
    rows = [["Monday", MERGED], ["9:00-10:00", "OS"], ["10:00-11:00", "CN"], ["Tuesday", MERGED], ["9:00-10:00", "CN"]]

    entries = read_list(rows, theme=BORDERLESS)

    assert describe_entries(entries) == ["1 09:00-10:00 OS", "1 10:00-11:00 CN", "2 09:00-10:00 CN"]


def test_column_headings_tell_the_course_from_other_columns():
    rows = [
        ["Status", "Title", "Days", "Start", "End", "Location"],
        ["Enrolled", "Calculus", "M", "9:00", "9:50", "North Wing"],
        ["Enrolled", "Statistics", "R", "13:00", "14:15", "South Wing"],
    ]

    assert [(entry.subject, entry.room) for entry in read_list(rows)] == [
        ("Calculus", "North Wing"),
        ("Statistics", "South Wing"),
    ]


def test_meeting_without_a_course_belongs_to_the_course_above():
    rows = [
        ["Course", "Days", "Time"],
        ["CS 101", "Mon", "9:00-10:00"],
        ["", "Thu", "14:00-16:00"],
        ["MA 102", "Fri", "9:00-10:00"],
    ]

    assert describe_entries(read_list(rows))[1] == "4 14:00-16:00 CS 101"


def test_times_without_any_weekday_give_no_classes():
    assert read_list([["9:00-10:00", "OS"], ["10:00-11:00", "CN"]]) == []


def test_line_with_several_meetings_gives_each_its_time():
    rows = [["CS 101", "Mon 9-10, Wed 11-12"], ["MA 102", "Fri 9-10"]]

    assert describe_entries(read_list(rows)) == ["1 09:00-10:00 CS 101", "3 11:00-12:00 CS 101", "5 09:00-10:00 MA 102"]


def test_meetings_in_several_columns_belong_to_the_course_of_the_row():
    rows = [["CS 101", "M 9:00-10:00", "F 14:00-15:00"], ["MA 102", "W 9:00-10:00", "F 15:00-16:00"]]

    assert describe_entries(read_list(rows))[2:] == ["5 14:00-15:00 CS 101", "5 15:00-16:00 MA 102"]


def test_heading_with_several_weekdays_applies_to_the_classes_below():
    rows = [["Mon / Wed", MERGED], ["9:00-10:00", "OS"], ["Friday", MERGED], ["9:00-10:00", "CN"]]

    assert describe_entries(read_list(rows)) == ["1 09:00-10:00 OS", "3 09:00-10:00 OS", "5 09:00-10:00 CN"]


def test_table_without_a_course_column_takes_the_title_above():
    headings = ["Time", "Days", "Where"]
    rows = [
        ["Algorithms - CS 201 - 001", MERGED, MERGED],
        headings,
        ["9:00 am - 9:50 am", "M", "North Wing"],
        ["Calculus - MA 102 - 001", MERGED, MERGED],
        headings,
        ["1:00 pm - 1:50 pm", "R", "South Wing"],
    ]

    assert describe_entries(read_list(rows, theme=BORDERLESS)) == ["1 09:00-09:50 Algorithms", "4 13:00-13:50 Calculus"]


def test_day_column_of_a_short_list_does_not_head_a_grid():
    rows = [["Calculus", "MW", "9:00-10:00\nNorth Wing"], ["Statistics", "TTh", "9:00-10:00\nSouth Wing"]]

    assert {entry.subject for entry in read_list(rows)} == {"Calculus", "Statistics"}
