"""Typo correction against the vocabulary of the directory."""

from sqlalchemy import text

from campus_guide.database import db
from campus_guide.directory.search_words import generate_single_edits

MIN_WORD_LENGTH = 4
MAX_WORD_LENGTH = 24
# A shorter correction is the prefix of too many unrelated words.
MIN_PREFIX_LENGTH = 6

FIND_KNOWN_WORDS = text(
    "SELECT word FROM directory_words WHERE word = ANY(string_to_array(:words, ' '))"
)

# The vocabulary also holds long prefixes, so that a word is corrected while it is being typed.
SYNCHRONIZE_VOCABULARY = text("""
    WITH whole_words AS (
        SELECT DISTINCT unnest(tsvector_to_array(search_vector)) COLLATE "C" AS word
        FROM people
        WHERE is_active AND NOT directory_opt_out
    ), current_words AS MATERIALIZED (
        SELECT left(word, prefix_length) AS word
        FROM whole_words,
            generate_series(least(length(word), :min_prefix_length), length(word)) AS prefix_length
    ), removed_words AS (
        DELETE FROM directory_words
        WHERE word IN (SELECT word FROM directory_words EXCEPT SELECT word FROM current_words)
    )
    INSERT INTO directory_words
    SELECT word FROM current_words EXCEPT SELECT word FROM directory_words
""")


def find_corrections(word: str) -> list[str]:
    """Return tsquery terms for the vocabulary words and long prefixes one edit away from word."""
    if not (word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH):
        return []
    edits = db.session.scalars(FIND_KNOWN_WORDS, {"words": " ".join(generate_single_edits(word))})
    return [f"{edit}:*" if len(edit) >= MIN_PREFIX_LENGTH else edit for edit in edits]


def synchronize_vocabulary() -> None:
    db.session.execute(SYNCHRONIZE_VOCABULARY, {"min_prefix_length": MIN_PREFIX_LENGTH})
    db.session.execute(text("ANALYZE directory_words"))
