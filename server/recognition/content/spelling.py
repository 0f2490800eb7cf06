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
_NUMBERING_PATTERN = re.compile(r"\d+|(?<![A-Za-z])(?:[IVX]+|[A-Z])$")


def fold_spellings(entries: Sequence[Entry], legend: Legend) -> list[Entry]:
    counts = Counter(entry.label for entry in entries)
    listed_keys = [key for course in legend.courses for key in course.keys]
    spellings = sorted(
        {*counts, *listed_keys}, key=lambda text: (-counts[text], text not in listed_keys, -len(text), text)
    )
    folded_entries = []
    for entry in entries:
        better_spellings = spellings[: spellings.index(entry.label)]
        is_rare = counts[entry.label] == 1 and legend.find_listed_course(entry.label) is None
        candidates = [text for text in better_spellings if normalize_shape(text) == normalize_shape(entry.label)] or [
            text
            for text in spellings
            if is_rare and (counts[text] > 1 or text in listed_keys) and _is_misreading(entry, text)
        ]
        label = candidates[0] if candidates else entry.label
        folded_entries.append(replace(entry, name=label) if entry.name else replace(entry, code=label))
    return folded_entries


def _is_misreading(entry: Entry, spelling: str) -> bool:
    key, other_key = normalize_key(entry.label), normalize_key(spelling)
    distance = Levenshtein.distance(key, other_key)
    is_clipped = distance == 1 and other_key.endswith(key) and len(key) >= MIN_FUZZY_LENGTH
    # CS201 and CS202, or Maths I and Maths II, are different subjects however rare one is.
    if (
        len(key) >= MIN_TRUNCATED_LENGTH
        and distance <= 2
        and other_key.startswith(key)
        and other_key[-1] not in "0123456789iv"
    ):
        return True
    if _NUMBERING_PATTERN.findall(entry.label) != _NUMBERING_PATTERN.findall(spelling):
        return is_clipped
    if entry.name and len(key) >= MIN_FUZZY_LENGTH:
        return distance <= 1 + len(key) // 15
    return is_clipped or (distance == 1 and len(key) >= 3 and entry.cell.confidence < CERTAIN_CONFIDENCE)
