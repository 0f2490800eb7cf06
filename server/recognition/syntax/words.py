"""Tells subject names, people's names, abbreviations and breaks apart by their words."""

import re
from functools import lru_cache

from rapidfuzz import fuzz

from recognition.syntax.weekdays import ROMAN_NUMERALS

CONNECTORS = frozenset({"&", "a", "an", "and", "for", "in", "of", "on", "the", "to", "using", "with"})
_ACADEMIC_WORD_PATTERN = re.compile(
    r"\b(?:\w{2,}(?:ics?|[ts]ions?|ology|graphy|metry|nomy|ments?|[ae]nces?|ity|ical|[tin]ial|onal|ural|ures?|ship|ysis"
    r"|ives?|istry|isms?|ware|ency)|\w{3,}ing"
    r"|(?:account|advanc|algebra|algorithm|analog|appl|art|automat|basic|bio|business|calcul|chem|circuit|civil|cloud"
    r"|comp|concept|control|crypt|cyber|data|design|device|digital|discrete|econ|elect|energy|engg|engin|english|environ"
    r"|finan|fluid|french|fundament|general|german|health|hindi|history|human|intel|internet|intro|java|lab|lang|law"
    r"|linear|logic|machine|market|material|math|mech|media|method|micro|mobile|model|music|network|neural|object|organ"
    r"|phil|phy|polic|power|practi|principle|problem|process|program|project|psych|python|research|scien|semi|signal"
    r"|skill|social|soft|spanish|stat|stud|system|tech|theor|therm|tool|transf|value|wave|web|work)\w*)\b",
    re.IGNORECASE,
)
_BUILDING_WORD_PATTERN = re.compile(
    r"\b(?:room|rm|hall|bldg|building|block|cent(?:er|re)|ctr|floor|campus|theat(?:er|re)|auditorium|annex|tower"
    r"|online|zoom|remote|tba|tbd)\b",
    re.IGNORECASE,
)
_PERSON_PATTERN = re.compile(r"(?:[A-Z][A-Za-z'-]*[., ]*){2,5}")
_INITIALS_PATTERN = re.compile(r"(?:[A-Z]\.? ?){2,4}")
_BREAK_WORDS = ("break", "lunch", "recess", "interval", "tiffin", "lunchbreak", "teabreak", "shortbreak")
_BREAK_PATTERN = re.compile(r"break(?![a-z]{3})|lunch|recess(?!ion)|tiffin|prayer|namaz|jumm?a")
_NON_CLASS_PATTERN = re.compile(
    r"(?:x+|na|nil|none|null|tea|short|long|interval|free|off|dayoff|holiday|weekend|leisure|vacant|empty|assembly"
    r"|no(?:class|lecture|event|session)\w*|not(?:scheduled|allotted|assigned)"
    r"|lib|library|sports?|games|selfstudy)"
    r"(?:day|hours?|hr|period|slot|time)?"
)
_CONFUSABLE_CHARACTERS = str.maketrans("oil|sbz", "0111582")


@lru_cache(maxsize=4096)
def normalize_key(text: str) -> str:
    """Return `text` without case, spacing or punctuation."""
    return re.sub(r"[^\w+#]|_", "", text.casefold())


@lru_cache(maxsize=4096)
def normalize_shape(text: str) -> str:
    """Return the key of `text`, with the characters that OCR confuses made equal."""
    return normalize_key(text).translate(_CONFUSABLE_CHARACTERS)


def has_academic_word(text: str) -> bool:
    return bool(_ACADEMIC_WORD_PATTERN.search(text))


def has_building_word(text: str) -> bool:
    return bool(_BUILDING_WORD_PATTERN.search(text))


def is_initials(text: str) -> bool:
    is_word = text.lower() in CONNECTORS or text.lower() in ROMAN_NUMERALS or has_academic_word(text)
    return bool(_INITIALS_PATTERN.fullmatch(text)) and not is_word


def is_person_name(text: str) -> bool:
    words = text.lower().replace(",", " ").replace(".", " ").split()
    is_phrase = (
        has_academic_word(text)
        or has_building_word(text)
        or any(len(word) > 1 and word in CONNECTORS for word in words)
    )
    return len(words) >= 2 and max(map(len, words)) >= 3 and not is_phrase and bool(_PERSON_PATTERN.fullmatch(text))


def is_break(text: str) -> bool:
    letters = re.sub(r"[^a-z]", "", text.lower())
    return bool(_BREAK_PATTERN.search(letters)) or any(fuzz.ratio(letters, word) >= 80 for word in _BREAK_WORDS)


def is_non_class(text: str) -> bool:
    """Return whether `text` marks a break, an empty period or an activity without attendance."""
    return is_break(text) or bool(_NON_CLASS_PATTERN.fullmatch(normalize_key(text)))


def is_acronym(abbreviation: str, name: str) -> bool:
    """Return whether `abbreviation` is the initials of `name`, with or without those of its connectors."""
    if abbreviation[:1].lower() != name[:1].lower():
        return False
    words = re.findall(r"[a-z]+|\d+", name.lower())
    parts = [word if word in ROMAN_NUMERALS else word[0] for word in words]
    pattern = "".join(f"{part}?" if word in CONNECTORS else part for word, part in zip(words, parts, strict=True))
    return len(words) >= 2 and bool(re.fullmatch(pattern, normalize_key(abbreviation)))


def is_loose_acronym(abbreviation: str, name: str) -> bool:
    """Return whether `abbreviation` takes one or two letters from each word of `name`, as DBMS does."""
    words = [word for word in re.findall(r"[a-z]+", name.lower()) if word not in CONNECTORS]
    pattern = "".join(f"{word[0]}[{word[1:] or word}]?" for word in words)
    key = normalize_key(abbreviation)
    return (
        len(words) >= 2 and len(key) <= len(words) + 1 and key[:1] == words[0][0] and bool(re.fullmatch(pattern, key))
    )


def is_abbreviation(abbreviation: str, name: str) -> bool:
    """Return whether the letters of `abbreviation` occur in `name` in order, starting with its first."""
    letters = re.findall(r"[a-z]", abbreviation.lower())
    remaining_letters = iter(name.lower())
    return (
        bool(letters) and name.lower().startswith(letters[0]) and all(letter in remaining_letters for letter in letters)
    )
