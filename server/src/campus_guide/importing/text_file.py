"""Decodes a text file in the encodings that spreadsheets and export tools write."""

import unicodedata
from pathlib import Path

import charset_normalizer

from campus_guide.importing.errors import InvalidImportError, check_file_size

ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]


def read_text_file(path: Path, max_size_mb: int) -> str:
    check_file_size(path, max_size_mb)
    match = charset_normalizer.from_path(path, cp_isolation=ENCODINGS).best()
    if match is None or "\x00" in str(match):
        raise InvalidImportError(
            f"{path.name} is not a text file in Unicode or Windows-1252; save it as text in UTF-8"
        )
    return unicodedata.normalize("NFC", str(match)).replace("\N{NO-BREAK SPACE}", " ")
