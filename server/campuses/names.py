"""Name folding for uniqueness, and the forgiving match behind search and near-duplicate suggestions."""

import re
import unicodedata

from rapidfuzz.distance import OSA

from core.text import remove_format_characters

STOP_WORDS = frozenset({"and", "at", "for", "in", "of", "the"})
LATIN_ACCENTS = re.compile("[\u0300-\u036f]")
DIGIT_RUN = re.compile(r"\d+")
# iOS types curly quotes where Android types straight ones.
ASCII_PUNCTUATION = str.maketrans("\u2018\u2019\u201c\u201d\u2010\u2011\u2013\u2014", "''\"\"----")


def normalize_name(name: str) -> str:
    text = unicodedata.normalize("NFC", remove_format_characters(name))
    return " ".join(text.translate(ASCII_PUNCTUATION).casefold().split())


def build_search_text(name: str) -> str:
    """Returns the lower-case words of `name` without accents or punctuation: "St. Zoë's B2" gives "st zoes b 2"."""
    text = LATIN_ACCENTS.sub("", unicodedata.normalize("NFKD", normalize_name(name)).casefold())
    text = DIGIT_RUN.sub(r" \g<0> ", text.replace("'", ""))
    text = "".join(" " if unicodedata.category(character).startswith("P") else character for character in text)
    return " ".join(text.split())


def rank_match(query_text: str, search_text: str) -> int | None:
    """Ranks two results of `build_search_text`: 0 is the closest match and None is no match."""
    compact_query, compact_name = query_text.replace(" ", ""), search_text.replace(" ", "")
    if compact_name == compact_query:
        return 0
    if compact_name.startswith(compact_query):
        return 1
    query_words, name_words = split_significant_words(query_text), split_significant_words(search_text)
    if all(has_word(name_words, word) or has_prefix(name_words, word) for word in query_words):
        return 2
    if len(compact_query) >= 3 and (compact_query in compact_name or has_word(name_words, compact_query)):
        return 3
    # The query is the longer form: "Section A" finds "A", and a spelled-out name finds its abbreviation.
    if name_words and all(has_word(query_words, word) for word in name_words):
        return 4
    return None


def split_significant_words(text: str) -> list[str]:
    words = text.split()
    return [word for word in words if word not in STOP_WORDS] or words


def has_prefix(words: list[str], prefix: str) -> bool:
    return any(word.startswith(prefix) for word in words)


def has_word(words: list[str], target: str) -> bool:
    """Returns whether `target` is one of `words`, a small typo of one, or a run of their initials."""
    if target in words:
        return True
    if target.isdigit():
        return False
    if len(target) >= 2 and target in "".join(word[0] for word in words):
        return True
    max_typo_count = min(len(target) // 4, 2)
    return max_typo_count > 0 and any(OSA.distance(target, word) <= max_typo_count for word in words)
