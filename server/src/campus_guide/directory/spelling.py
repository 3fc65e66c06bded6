"""Typo correction against the vocabulary of the directory."""

from sqlalchemy import text

from campus_guide.database import db
from campus_guide.directory.search_words import generate_single_edits

MIN_WORD_LENGTH = 4
MAX_WORD_LENGTH = 24
# A shorter correction is the prefix of too many unrelated words.
MIN_PREFIX_LENGTH = 6

# Finds, with one index probe each, the first vocabulary word at or after each edit.
FIND_EDITS_IN_VOCABULARY = text("""
    SELECT edit
    FROM unnest(CAST(:edits AS text[])) AS edit,
        LATERAL (SELECT word FROM directory_words WHERE word >= edit ORDER BY word LIMIT 1) AS next
    WHERE word = edit OR (length(edit) >= :min_prefix_length AND starts_with(word, edit))
""")

SYNCHRONIZE_VOCABULARY = text("""
    WITH listed_words AS MATERIALIZED (
        SELECT DISTINCT unnest(tsvector_to_array(search_vector)) COLLATE "C" AS word
        FROM people
        WHERE is_active AND NOT directory_opt_out
    ), removed_words AS (
        DELETE FROM directory_words
        WHERE word IN (SELECT word FROM directory_words EXCEPT SELECT word FROM listed_words)
    )
    INSERT INTO directory_words
    SELECT word FROM listed_words EXCEPT SELECT word FROM directory_words
    ON CONFLICT DO NOTHING
""")


def find_corrections(word: str) -> list[str]:
    """Return tsquery terms for the vocabulary words and long prefixes one edit away from word."""
    if not (word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH):
        return []
    parameters = {
        "edits": sorted(generate_single_edits(word)),
        "min_prefix_length": MIN_PREFIX_LENGTH,
    }
    edits = db.session.scalars(FIND_EDITS_IN_VOCABULARY, parameters)
    return [f"{edit}:*" if len(edit) >= MIN_PREFIX_LENGTH else edit for edit in edits]


def synchronize_vocabulary() -> None:
    db.session.execute(SYNCHRONIZE_VOCABULARY)
