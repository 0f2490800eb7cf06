from dataclasses import replace

from recognition.interpretation import interpret_page
from recognition.review import flag_low_confidence
from recognition.syntax.times import TimeRange
from recognition.tests.builders import create_entries
from recognition.tests.rendering import render_table


def test_single_occurrence_among_recurring_subjects_is_flagged():
    entries = create_entries("OS", "OS", "OS", "Zq")

    assert flag_low_confidence(entries) == [False, False, False, True]


def test_subject_that_is_never_read_clearly_is_flagged():
    assert flag_low_confidence(create_entries("OS", "OS", confidence=0.7)) == [True, True]


def test_overlapping_cells_are_flagged():
    first, second, third = create_entries("OS", "OS", "OS")
    first = replace(first, cell=replace(first.cell, time=TimeRange(480, 570)))

    assert flag_low_confidence([first, second, third]) == [True, True, False]


def test_opening_hours_are_not_a_timetable():
    rows = [[day, "9:00 - 17:00", "Open"] for day in ["Monday", "Tuesday", "Wednesday"]]

    assert interpret_page(render_table(rows).to_page()) == []


def test_meal_plan_is_not_a_timetable():
    rows = [["Day", "Breakfast\n7:30-9:00", "Dinner\n19:30-21:00"], ["Mon", "Toast", "Rice"], ["Tue", "Eggs", "Rice"]]

    assert interpret_page(render_table(rows).to_page()) == []


def test_dated_sittings_are_not_a_timetable_even_without_an_exam_title():
    rows = [["Date", "10:00-13:00", "14:00-17:00"], ["Mon 12 May", "Maths", "Physics"], ["Tue 13 May", "OS", "CN"]]

    assert interpret_page(render_table(rows).to_page()) == []
