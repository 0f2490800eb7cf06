"""Weekday names, abbreviations and day codes. Monday is 1."""

import re
from functools import lru_cache

from rapidfuzz.distance import Levenshtein

WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
_TRANSLATED_WEEKS = (
    "lundi mardi mercredi jeudi vendredi samedi dimanche",
    "montag dienstag mittwoch donnerstag freitag samstag sonntag",
    "lunes martes miércoles jueves viernes sábado domingo",
    "lunedì martedì mercoledì giovedì venerdì sabato domenica",
    "senin selasa rabu kamis jumat sabtu minggu",
)
_TRANSLATED_WEEKDAYS = {
    name: weekday for week in _TRANSLATED_WEEKS for weekday, name in enumerate(week.split(), start=1)
}
_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:[a-z]{0,5}(?:y|h|l|e|t|r))?\.?"
DATE_PATTERN = re.compile(
    rf"\b\d{{1,2}}([/.-])\d{{1,2}}\1\d{{2,4}}\b|\b\d{{4}}-\d\d-\d\d\b"
    rf"|\b\d{{1,2}}(?:st|nd|rd|th)?[ -]?{_MONTH}(?![a-z])|(?<![a-z]){_MONTH} ?\d{{1,2}}(?:st|nd|rd|th)?\b",
    re.IGNORECASE,
)
_LABEL_NOISE_PATTERN = re.compile(rf"(?<=\d)(?:st|nd|rd|th)\b|(?<![a-z]){_MONTH}(?![a-z])|today|[^a-z]")
_CLOCK_PATTERN = re.compile(r"\d:\d\d|\d ?- ?\d+\.\d\d(?!\.)")
_INITIAL_WEEKDAYS = {"m": (1,), "t": (2, 4), "w": (3,), "r": (4,), "f": (5,), "s": (6, 7), "u": (7,)}
_DAY_ORDER_PATTERN = re.compile(r"day[ -]*(?:order)?[ -]*([1-7]|i{1,3}|iv|vi?)")
ROMAN_NUMERALS = ("i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x", "xi", "xii")

_DAY_WORD = (
    r"(?i:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?)|Mo|Tu|We|Th|TH|TU|Fr|Sa|Su|[MTWRFS]"
)
_DAY_CODE_PATTERN = re.compile(rf"(?<![A-Za-z\d])(?:(?:{_DAY_WORD})(?:[ ,./&-]|and)*)+(?![A-Za-z])(?!\d{{3}})")


@lru_cache(maxsize=4096)
def parse_weekday_label(text: str) -> int | None:
    """Return the weekday of a heading such as "MON", "Tues." or "Wed 12 Mar", allowing for one misread letter."""
    if _CLOCK_PATTERN.search(text):
        return None
    label = text.lower()
    if translated_weekday := _TRANSLATED_WEEKDAYS.get(label.strip("0123456789 ,./")):
        return translated_weekday
    letters = _LABEL_NOISE_PATTERN.sub("", re.sub(r"\(.*\)", "", label)) or _LABEL_NOISE_PATTERN.sub("", label)
    # Two letters and a bracket are a subject and its teacher.
    if len(letters) < 2 or (len(letters) == 2 and "(" in text):
        return None
    for weekday, name in enumerate(WEEKDAY_NAMES, start=1):
        if name.startswith(letters) or letters in (f"{name}s", f"{name[:3]}s"):
            return weekday
    distances = [Levenshtein.distance(letters, name) for name in WEEKDAY_NAMES]
    max_distance = 2 if len(letters) >= 7 else 1
    return distances.index(min(distances)) + 1 if min(distances) <= max_distance else None


def parse_weekday_initial(text: str) -> tuple[int, ...]:
    """Return the weekdays that a one-letter heading can stand for."""
    return _INITIAL_WEEKDAYS.get(text.lower().strip(". "), ())


def parse_day_order(text: str) -> int | None:
    """Return the number in a heading such as "Day 3" or "Day Order III"."""
    match = _DAY_ORDER_PATTERN.fullmatch(text.lower())
    if not match:
        return None
    return int(match[1]) if match[1].isdigit() else ROMAN_NUMERALS.index(match[1]) + 1


def extract_day_code(text: str) -> tuple[tuple[int, ...], str]:
    """Return the weekdays of the longest code such as "MoWeFr", "TTh" or "Mon, Wed" in `text`, and the other text."""
    matches = [(match, _parse_day_code(match[0])) for match in _DAY_CODE_PATTERN.finditer(text)]
    valid_matches = [(match, weekdays) for match, weekdays in matches if weekdays]
    if not valid_matches:
        return (), text
    match, weekdays = max(valid_matches, key=lambda pair: (len(pair[1]), len(pair[0][0].strip())))
    return weekdays, f"{text[: match.start()]} {text[match.end() :]}".strip()


def parse_day_code_label(text: str) -> tuple[int, ...]:
    """Return the weekdays of a label that holds a day code and no other word, such as "TTh" or "Days: Mon, Wed"."""
    weekdays, remaining_text = extract_day_code(DATE_PATTERN.sub("", text))
    return weekdays if remaining_text.lower().strip(" :,-") in ("", "day", "days") else ()


def _parse_day_code(code: str) -> tuple[int, ...]:
    words = re.findall(_DAY_WORD, code)
    weekdays = [parse_weekday_label(word) or parse_weekday_initial(word)[0] for word in words]
    if len(words) == 2 and min(map(len, words)) >= 3 and re.search(r"\w ?- ?\w", code):
        return tuple(range(weekdays[0], weekdays[1] + 1))
    # A code lists its days in order, which an abbreviation such as "SWT" does not.
    is_ordered = weekdays == sorted(set(weekdays)) or min(map(len, words)) >= 2
    return tuple(weekdays) if is_ordered else ()
