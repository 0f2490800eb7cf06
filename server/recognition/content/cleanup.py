"""Rewrites cell text that only makes sense beside the page's other cells."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from statistics import mode

from rapidfuzz import fuzz

from recognition.content.breaks import drop_breaks
from recognition.content.notations import expand_notations
from recognition.layout.cells import PARAGRAPH_BREAK, Cell
from recognition.syntax.patterns import CODE, TITLE
from recognition.syntax.words import has_academic_word, is_person_name

_LEADING_NUMBER_PATTERN = re.compile(r"^\d{1,2}[.)]?\s*(?=[A-Za-z&]{3}[^\d]*$)")
_LINE_LABEL_PATTERN = re.compile(r"^([A-F]|[A-Z][1-9]) ?[:-] ?(?=[A-Za-z]{2})", re.MULTILINE)
_WRAPPED_NUMBER_PATTERN = re.compile(r"^([A-Z]{2,5})\s(\d{3,4}[A-Z]?)(?=[\s-]+(?:\d|\w{5}|L[Ee][Cc]))")
_WRAPPED_TITLE_PATTERN = re.compile(rf"(\b{TITLE}(?: ?[A-Z]\.)?)(?<=\.)\n(?=[A-Z](?:\.|[a-z]))")
_FIELD_SEPARATOR_PATTERNS = (re.compile(r"(?<=[A-Za-z.]) - ?(?![IV]+\b)"), re.compile(r", ?(?![^()]*\))"))
MIN_BOILERPLATE_SIMILARITY = 80
_MIN_CODE_COUNT = 2


def clean_cells(cells: Sequence[Cell]) -> list[Cell]:
    cells = drop_breaks(expand_notations(cells))
    texts = _remove_leading_numbers(_remove_class_name(_remove_common_first_line([cell.text for cell in cells])))
    texts = [_WRAPPED_TITLE_PATTERN.sub(r"\1 ", text) for text in texts]
    texts = _join_wrapped_course_numbers(_move_leading_teachers(_split_running_text(texts)))
    codes = {code for text in texts for code in re.findall(CODE, text)}
    return [
        replace(cell, text=_mark_groups(_correct_group_digits(_join_wrapped_codes(text, codes))))
        for cell, text in zip(cells, texts, strict=True)
    ]


def _split_running_text(texts: list[str]) -> list[str]:
    """Where most cells read "subject - teacher - room", punctuation separates the fields and line breaks do not."""
    for pattern in _FIELD_SEPARATOR_PATTERNS:
        fields_by_text = [pattern.split(text.replace("\n", " ")) for text in texts]
        if sum(len(fields) >= 3 for fields in fields_by_text) > 0.6 * len(texts):
            return [PARAGRAPH_BREAK.join(fields) for fields in fields_by_text]
    return texts


def _move_leading_teachers(texts: list[str]) -> list[str]:
    """Move a person's name from the first line to the last, if many cells have one above their subject."""
    parts = [text.partition("\n") for text in texts]
    moved_texts = {
        first_line + separator + remainder: f"{remainder}\nTeacher: {first_line}"
        for first_line, separator, remainder in parts
        if is_person_name(first_line) and has_academic_word(remainder)
    }
    is_convention = sum(text in moved_texts for text in texts) > 0.4 * len(texts)
    return [moved_texts.get(text, text) for text in texts] if is_convention else texts


def _join_wrapped_course_numbers(texts: list[str]) -> list[str]:
    """Join "ECON" with "1110" on the next line, if more text follows and each such number has one department."""
    pairs = {match.groups() for text in texts if (match := _WRAPPED_NUMBER_PATTERN.match(text))}
    is_one_to_one = len(pairs) == len({number for _, number in pairs}) >= 3
    return [_WRAPPED_NUMBER_PATTERN.sub(r"\1 \2", text) for text in texts] if is_one_to_one else texts


def _join_wrapped_codes(text: str, codes: set[str]) -> str:
    """Undo a line break inside a course code, which shows as a code of the same shape as the page's others."""
    shapes = Counter(_describe_shape(code) for code in codes)

    def join_halves(match: re.Match[str]) -> str:
        joined_count = shapes[_describe_shape(match[1] + match[2])]
        is_wrapped = joined_count >= _MIN_CODE_COUNT and shapes[_describe_shape(match[1])] < joined_count
        is_hyphenated = match[1].endswith("-") and match[2].isdigit()
        return match[1] + match[2] if is_wrapped or is_hyphenated else match[0]

    return re.sub(r"(?<![A-Za-z\d])([A-Z\d]+-?)\n([A-Z\d]+)\b", join_halves, text)


def _describe_shape(code: str) -> str:
    return re.sub(r"(?<=\d)[A-Z](?=\d)|\d", "9", re.sub(r"^[A-Z]+", "A", code))


def _remove_common_first_line(texts: list[str]) -> list[str]:
    """Remove a first line that nearly all cells share, such as the programme's name, if what follows it varies."""
    parts = [text.partition("\n") for text in texts]
    common_line = mode([first_line for first_line, _, _ in parts] or [""])
    remainders = {
        first_line + separator + remainder: remainder
        for first_line, separator, remainder in parts
        if remainder
        and fuzz.ratio(first_line, common_line) >= MIN_BOILERPLATE_SIMILARITY
        and not re.fullmatch(CODE, first_line)
        and (len(first_line) > 20 or first_line == common_line)
    }
    is_boilerplate = len(set(remainders.values())) >= 4 and sum(text in remainders for text in texts) >= 0.8 * len(
        texts
    )
    return [remainders.get(text, text) for text in texts] if is_boilerplate else texts


def _remove_class_name(texts: list[str]) -> list[str]:
    """Remove a class name, such as "SY IT" or "FYBCA", that most cells repeat before different subjects."""
    words_by_text = [re.findall(r"\b(?=([A-Z]{2,3} ?[A-Z]{2,3})[ -][A-Z]{2})", text) for text in texts]
    counts = Counter(name for words in words_by_text for name in {word.replace(" ", "") for word in words})
    for name, count in counts.most_common(1):
        if count > max(5, len(texts) / 2):
            # One letter may be misread.
            variants = [" ?".join([*name[:index], "[A-Z]", *name[index + 1 :]]) for index in range(len(name))]
            return [re.sub(rf"\b(?:{'|'.join(variants)})[ -]", "", text) for text in texts]
    return texts


def _remove_leading_numbers(texts: list[str]) -> list[str]:
    """Remove serial numbers if most cells start with one. In a single cell, the number is part of a name."""
    numbered_count = sum(bool(_LEADING_NUMBER_PATTERN.match(text)) for text in texts)
    return [_LEADING_NUMBER_PATTERN.sub("", text) for text in texts] if numbered_count > 0.4 * len(texts) else texts


def _correct_group_digits(text: str) -> str:
    """Read "B 1:" as "B1:", and "AI" as "A1" in a cell that also names group A2."""
    text = re.sub(r"\b([A-HPST]) ([1-9])(?= ?[:)])", r"\1\2", text)
    for letter in set(re.findall(r"\b([A-HPST])[2-9]\b", text)):
        if not re.search(rf"\b{letter}1\b", text):
            text = re.sub(rf"\b{letter}[Il]\b", f"{letter}1", text, count=1)
        # OCR often drops the space after a group.
        text = re.sub(rf"\b({letter}\d)(?=[A-Z]{{3}})", r"\1 ", text)
    return text


def _mark_groups(text: str) -> str:
    """Spell out the groups in lines such as "A: OS" and "B: DBMS", which only their sequence identifies."""
    labels = _LINE_LABEL_PATTERN.findall(text)
    is_sequence = len(set(labels)) == len(labels) >= 2 and len({label[:-1] for label in labels}) == 1
    return _LINE_LABEL_PATTERN.sub(r"Group \1 ", text) if is_sequence else text
