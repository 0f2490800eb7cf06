import unicodedata


def remove_format_characters(text: str) -> str:
    """Removes the invisible characters that pasted text carries, such as zero-width spaces and direction marks."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")
