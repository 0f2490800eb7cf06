import pytest

from recognition.tests.builders import create_entries, read_fields, read_subjects


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("DBMS (RK) LH-2", ("DBMS", "LH-2", "RK", None)),
        ("Theory of\nComputation\nDr. A. Teacher\nRoom 204", ("Theory of Computation", "204", "Dr. A. Teacher", None)),
        ("B2: OS Lab (Lab-3)", ("OS Lab", "Lab-3", None, "B2")),
        ("CHEM 101-01\nLEC (71521)\nScience Hall 120", ("CHEM 101 LEC", "Science Hall 120", None, None)),
        ("<--- Mini Project --->", ("Mini Project", None, None, None)),
        ("Database Lab (B1) Lab-2", ("Database Lab", "Lab-2", None, "B1")),
        ("Physics Lab 2", ("Physics Lab 2", None, None, None)),
        ("Physics Lab\n(Group-I)\nOptics Lab", ("Physics Lab", "Optics Lab", None, "I")),
        ("Physics\nLecture Hall-II", ("Physics", "Lecture Hall-II", None, None)),
        ("Physics by Dr. A. Teacher in Room 12", ("Physics", "12", "Dr. A. Teacher", None)),
        ("Physics Dr. A.\nTeacher", ("Physics", None, "Dr. A. Teacher", None)),
        ("PCC-CS501", ("PCC-CS501", None, None, None)),
        ("21CSH-315", ("21CSH-315", None, None, None)),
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


@pytest.mark.parametrize(
    "text", ["LUNCH BREAK", "R E C E S S", "X", "---", "No class", "No classes scheduled", "Library", "Free"]
)
def test_break_or_empty_marker_is_not_a_class(text):
    assert read_subjects("Maths", text) == ["Maths"]


def test_dashes_separate_wrapped_fields_when_most_cells_have_them():
    assert read_fields("Linear\nAlgebra - Demo\nTeacher - A-101") == [("Linear Algebra", "A-101", "Demo Teacher", None)]


def test_field_labels_are_not_part_of_the_values():
    assert read_fields("Subject: Physics\nFaculty: RK\nRoom No.: 12") == [("Physics", "12", "RK", None)]


def test_name_beside_every_course_code_is_not_the_subject():
    assert read_subjects("Regular CS301", "Regular CS302", "Regular CS303") == ["CS301", "CS302", "CS303"]
