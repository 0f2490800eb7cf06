import pytest

from recognition.content.legend import Course, Legend, Teacher
from recognition.content.legend_reading import read_legend
from recognition.content.resolution import resolve_legend
from recognition.tests.builders import create_entries
from recognition.tests.rendering import render_table


def read_table_legend(rows):
    page = render_table(rows, title="", column_width=260).to_page()
    return read_legend(page.lines, page.text_height)


def resolve_text(text, legend):
    [entry] = resolve_legend(create_entries(text, legend=legend), legend)
    return entry


def test_table_gives_name_keys_teacher_and_room():
    legend = read_table_legend(
        [
            ["Code", "Subject", "Short form", "Faculty", "Room"],
            ["CS301", "Operating Systems", "OS", "Dr. A. Teacher", "B-204"],
        ]
    )

    assert legend.find_course("OS") == Course("Operating Systems", ("CS301", "OS"), "Dr. A. Teacher", "B-204")


@pytest.mark.parametrize("line", ["OPS: Operating Systems", "Operating Systems (OPS)", "OPS - Operating Systems"])
def test_line_gives_name_and_key(line):
    assert read_table_legend([[line]]).courses == (Course("Operating Systems", ("OPS",)),)


def test_line_lists_several_courses_between_commas():
    legend = read_table_legend([["MA: Maths, PH: Physics"]])

    assert legend.courses == (Course("Maths", ("MA",)), Course("Physics", ("PH",)))


def test_legends_side_by_side_keep_their_own_keys():
    legend = read_table_legend([["MAT", "Mathematics", "PHY", "Physics"]])

    assert legend.courses == (Course("Mathematics", ("MAT",)), Course("Physics", ("PHY",)))


def test_abbreviation_becomes_the_code_of_the_resolved_subject():
    entry = resolve_text("OS", Legend((Course("Operating Systems", ("OS",)),)))

    assert (entry.subject, entry.code) == ("Operating Systems", "OS")


def test_lab_stays_apart_from_its_lectures():
    entry = resolve_text("OS Lab", Legend((Course("Operating Systems", ("OS",), room="B-204"),)))

    assert (entry.subject, entry.code, entry.room) == ("Operating Systems Lab", "OS Lab", None)


def test_unlisted_acronym_resolves_to_the_only_fitting_name():
    legend = Legend((Course("Database Management Systems"), Course("Discrete Mathematics")))

    assert resolve_text("DBMS", legend).subject == "Database Management Systems"


def test_ambiguous_acronym_stays_as_printed():
    legend = Legend((Course("Data Structures"), Course("Digital Systems")))

    assert resolve_text("DS", legend).subject == "DS"


def test_teacher_initials_resolve_to_a_name():
    assert resolve_text("OS (DT)", Legend(teachers=(Teacher("Dr. Demo Teacher"),))).teacher == "Dr. Demo Teacher"
