import pytest

from recognition.content.spelling import fold_spellings
from recognition.tests.builders import EMPTY_LEGEND, create_entries


def fold_texts(*texts, confidence=1.0):
    return [entry.subject for entry in fold_spellings(create_entries(*texts, confidence=confidence), EMPTY_LEGEND)]


@pytest.mark.parametrize(("usual", "misread"), [("OOPS", "O0PS"), ("Chemistry", "Chemislry"), ("19MAT112", "9MAT112")])
def test_misreading_takes_the_usual_spelling(usual, misread):
    assert fold_texts(usual, misread, usual) == [usual, usual, usual]


@pytest.mark.parametrize(("usual", "rare"), [("CS201", "CS202"), ("Maths II", "Maths I"), ("Elective 1", "Elective 2")])
def test_differently_numbered_subjects_stay_apart_even_when_doubtful(usual, rare):
    assert fold_texts(usual, rare, usual, confidence=0.8) == [usual, rare, usual]


def test_clearly_read_abbreviations_stay_apart():
    assert fold_texts("DAA", "DSA", "DAA") == ["DAA", "DSA", "DAA"]


def test_microeconomics_and_macroeconomics_stay_apart():
    assert fold_texts("Microeconomics", "Macroeconomics", "Microeconomics")[1] == "Macroeconomics"
