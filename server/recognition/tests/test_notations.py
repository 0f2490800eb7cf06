from recognition.tests.builders import create_entries, read_fields, read_subjects


def test_free_slots_of_an_erp_grid_are_not_classes():
    texts = ["A1-MAT1001-TH-AB101", "B1", "C1-PHY1001-TH-\nAB102", "TD2", "L3-CSE1001-LO-AB103"]

    assert read_subjects(*texts) == ["MAT1001", "PHY1001", "CSE1001 Lab"]


def test_letters_label_the_group_course_and_room():
    assert read_fields("Practical / G:1 C:CSE101 / R: 34-501\n/ S:K22") == [("CSE101 Practical", "34-501", None, "1")]


def test_leading_letter_is_the_kind_of_class():
    assert read_subjects("L-CS301", "T-CS301", "P-OS") == ["CS301 (L)", "CS301 (T)", "OS (P)"]


def test_colons_separate_fields_after_the_class_name():
    assert read_fields("SE-A:OS:RK:301", "SE-A:CN:SM:302") == [("OS", "301", "RK", None), ("CN", "302", "SM", None)]


def test_number_shared_by_several_initials_is_a_room():
    assert read_fields("OS-RK-302", "CN-SM-302", "TOC-AP-302")[0] == ("OS", "302", "RK", None)


def test_number_of_one_prefix_is_part_of_a_course_code():
    assert [entry.code for entry in create_entries("OS-CS-301", "CN-CS-302")] == ["CS-301", "CS-302"]


def test_ditto_mark_repeats_the_previous_period():
    assert read_subjects("Maths", "OS Lab", "-do-") == ["Maths", "OS Lab", "OS Lab"]


def test_class_from_a_ditto_mark_is_uncertain():
    assert [entry.cell.is_placement_uncertain for entry in create_entries("Maths", "-do-")] == [False, True]
