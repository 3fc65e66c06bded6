import pytest

from campus_guide.directory.search_words import (
    build_search_vector,
    generate_single_edits,
    split_words,
)


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("José Strauß", ["jose", "strauss"]),
        ("SØREN Łukasz", ["soren", "lukasz"]),
        ("Nguyễn, Đức", ["nguyen", "duc"]),
        ("Ёлкина", ["елкина"]),
        ("50% a_b", ["50%", "a_b"]),
        ("' & | ! :*", []),
    ],
)
def test_split_words_folds_case_and_accents(text, expected_words):
    assert split_words(text) == expected_words


def test_build_search_vector_holds_punctuated_word_in_parts_and_joined():
    assert build_search_vector("O'Brien & Co", "staff") == "@staff brien co o obrien"


@pytest.mark.parametrize("misspelling", ["smth", "smtih", "smyth", "smiith"])
def test_generate_single_edits_contains_intended_word(misspelling):
    assert "smith" in generate_single_edits(misspelling)
