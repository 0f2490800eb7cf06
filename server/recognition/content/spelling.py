"""Folds a subject that OCR misread in one cell into its spelling in the other cells."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from rapidfuzz.distance import Levenshtein

from recognition.content.entries import Entry
from recognition.content.legend import Legend
from recognition.syntax.words import normalize_key, normalize_shape

CERTAIN_CONFIDENCE = 0.93
MIN_FUZZY_LENGTH = 6
MIN_TRUNCATED_LENGTH = 15
_NUMBERING_PATTERN = re.compile(r"\d{2,}|\d$|(?<![A-Za-z])(?:[IVX]+|[A-Z])$")


def fold_spellings(entries: Sequence[Entry], legend: Legend) -> list[Entry]:
    counts = Counter(entry.label for entry in entries)
    listed_keys = {key for course in legend.courses for key in course.keys}
    known_spellings = listed_keys | {label for label in counts if legend.find_course(label)}
    spellings = sorted(
        {*counts, *listed_keys}, key=lambda text: (-counts[text] - (text in listed_keys) / 2, -len(text), text)
    )
    folded_entries = []
    for entry in entries:
        label = next(text for text in spellings if normalize_shape(text) == normalize_shape(entry.label))
        if label not in known_spellings:
            better_spellings = [
                text for text in spellings if text in known_spellings or counts[text] >= 2 * counts[label]
            ]
            label = next((text for text in better_spellings if _is_misreading(entry, text, counts[label])), label)
        folded_entry = replace(entry, name=label) if entry.name else replace(entry, code=label)
        folded_entries.append(
            replace(folded_entry, is_respelled=normalize_shape(label) != normalize_shape(entry.label))
        )
    return folded_entries


def _is_misreading(entry: Entry, spelling: str, occurrence_count: int) -> bool:
    key, other_key = normalize_key(entry.label), normalize_key(spelling)
    distance = Levenshtein.distance(key, other_key)
    if len(key) >= MIN_FUZZY_LENGTH and other_key[1:] == key:
        return True
    # CS201 and CS202, or Maths I and Maths II, are different subjects however rare one is.
    if _NUMBERING_PATTERN.findall(spelling) and _NUMBERING_PATTERN.findall(entry.label) != _NUMBERING_PATTERN.findall(
        spelling
    ):
        return False
    if len(key) >= MIN_TRUNCATED_LENGTH and distance <= 2 and other_key.startswith(key):
        return True
    if _NUMBERING_PATTERN.findall(entry.label) != _NUMBERING_PATTERN.findall(spelling):
        return False
    is_doubtful = entry.cell.confidence < CERTAIN_CONFIDENCE
    # Similar words that are both real differ at the start, as "Microeconomics" and "Macroeconomics" do.
    is_rare_word = (
        bool(entry.name) and occurrence_count == 1 and len(key) >= MIN_FUZZY_LENGTH and key[:2] == other_key[:2]
    )
    return len(key) >= 3 and distance <= 1 + len(key) // 15 and (is_doubtful or is_rare_word)
