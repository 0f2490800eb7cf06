import pytest

from recognition.tests.builders import create_entries


def read_fields(*texts):
    return [(entry.subject, entry.room, entry.teacher, entry.group) for entry in create_entries(*texts)]


def read_subjects(*texts):
    return [entry.subject for entry in create_entries(*texts)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("DBMS (RK) LH-2", ("DBMS", "LH-2", "RK", None)),
        ("Theory of\nComputation\nDr. A. Teacher\nRoom 204", ("Theory of Computation", "204", "Dr. A. Teacher", None)),
        ("B2: OS Lab (Lab-3)", ("OS Lab", "Lab-3", None, "B2")),
        ("CHEM 101-01\nLEC (71521)\nScience Hall 120", ("CHEM 101 LEC", "Science Hall 120", None, None)),
        ("<--- Mini Project --->", ("Mini Project", None, None, None)),
        ("Prof. Ethics", ("Prof. Ethics", None, None, None)),
        ("UI/UX Design", ("UI/UX Design", None, None, None)),
    ],
)
def test_cell_is_split_into_fields(text, expected):
    assert read_fields(text) == [expected]


@pytest.mark.parametrize(
    "text",
    ["B1-OS\nB2-CN", "OS (B1) / CN (B2)", "OS (B1) CN (B2)", "OS/CN (B1/B2)", "Batch B1\nOS\nBatch B2\nCN"],
)
def test_parallel_batches_become_separate_classes(text):
    assert read_fields(text, "Maths") == [
        ("OS", None, None, "B1"),
        ("CN", None, None, "B2"),
        ("Maths", None, None, None),
    ]


def test_stacked_electives_become_separate_classes():
    assert read_fields("AI (RK)\nNLP (SM)") == [("AI", None, "RK", None), ("NLP", None, "SM", None)]


def test_class_of_two_groups_is_listed_for_each():
    assert [entry.group for entry in create_entries("OS Lab (B1, B2)")] == ["B1", "B2"]


def test_slashes_separate_fields_when_most_cells_have_them():
    assert read_fields("OS/RK/301", "CN/SM/302") == [("OS", "301", "RK", None), ("CN", "302", "SM", None)]


def test_trailing_initials_are_a_teacher_when_most_cells_have_them():
    assert read_fields("Maths RK", "Physics SM") == [("Maths", None, "RK", None), ("Physics", None, "SM", None)]


def test_code_shared_by_different_subjects_is_a_room():
    assert [entry.room for entry in create_entries("Maths\nAB 204", "Physics\nAB 204")] == ["AB 204", "AB 204"]


def test_code_of_one_subject_is_its_course_code():
    assert [entry.code for entry in create_entries("Maths\nMA 204", "Physics\nPH 110")] == ["MA 204", "PH 110"]


def test_number_is_part_of_the_subject_when_a_room_follows():
    assert read_subjects("Biology 101\nRoom 4", "History 210\nRoom 4") == ["Biology 101", "History 210"]


def test_code_wrapped_over_two_lines_is_joined():
    assert read_subjects("EC21501", "EC21502", "EC21503/EC2\n1504") == ["EC21501", "EC21502", "EC21503", "EC21504"]


def test_first_line_common_to_all_cells_is_not_the_subject():
    texts = [f"Computer Science, Semester Five\n{subject}" for subject in ["Maths", "Physics", "English", "Drawing"]]

    assert read_subjects(*texts) == ["Maths", "Physics", "English", "Drawing"]


def test_free_slots_of_an_erp_grid_are_not_classes():
    texts = ["A1-MAT1001-TH-AB101", "B1", "C1-PHY1001-TH-\nAB102", "TD2", "L3-CSE1001-LO-AB103"]

    assert read_subjects(*texts) == ["MAT1001", "PHY1001", "CSE1001 Lab"]


@pytest.mark.parametrize("text", ["LUNCH BREAK", "R E C E S S", "X", "---", "No class", "Library", "Free"])
def test_break_or_empty_marker_is_not_a_class(text):
    assert read_subjects("Maths", text) == ["Maths"]


def test_dashes_separate_wrapped_fields_when_most_cells_have_them():
    assert read_fields("Linear\nAlgebra - Demo\nTeacher - A-101") == [("Linear Algebra", "A-101", "Demo Teacher", None)]


def test_field_labels_are_not_part_of_the_values():
    assert read_fields("Subject: Physics\nFaculty: RK\nRoom No.: 12") == [("Physics", "12", "RK", None)]
