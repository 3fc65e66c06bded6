"""Text normalization that the search index and the search query share."""

import re
import unicodedata
from string import ascii_lowercase

# Letters that have no Unicode decomposition, so removing combining marks does not fold them.
LETTER_FOLDS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th"}
)
# "%" and "_" are word characters, so that a query treats them as text.
WORD_PATTERN = re.compile(r"[\w%]+")
# PostgreSQL refuses a lexeme over 2,046 bytes, and folding can lengthen a word.
MAX_LEXEME_LENGTH = 500


def fold_text(text: str) -> str:
    """Return text in lower case and without accents."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_FOLDS)
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def split_words(text: str) -> list[str]:
    """Return the folded words of text, in order."""
    return WORD_PATTERN.findall(fold_text(text))


def build_type_marker(person_type: str) -> str:
    """Return the lexeme with which the index filters by type. No query word can contain "@"."""
    return f"@{person_type}"


def build_search_vector(text: str, person_type: str) -> str:
    """Return the tsvector literal of text, with the marker of person_type.

    A punctuated word is indexed in parts and joined: "O'Brien" gives o, brien and obrien.
    """
    words = {build_type_marker(person_type)}
    for token in fold_text(text).split():
        parts = WORD_PATTERN.findall(token)
        words.update(parts, ["".join(parts)])
    return " ".join(sorted(word[:MAX_LEXEME_LENGTH] for word in words)).strip()


def generate_single_edits(word: str) -> set[str]:
    """Return the strings one deletion, transposition, substitution or insertion away from word."""
    alphabet = set(ascii_lowercase) | set(word)
    edits: set[str] = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        edits.update(head + letter + tail[1:] for letter in alphabet)
        edits.update(head + letter + tail for letter in alphabet)
    return edits - {word}
