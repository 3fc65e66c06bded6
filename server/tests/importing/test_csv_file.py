import pytest

from campus_guide.importing import csv_file as csv_file_module
from campus_guide.importing.csv_file import CsvFile, CsvRow
from campus_guide.importing.errors import InvalidImportError


class RoomRow(CsvRow):
    room_id: str
    name: str
    seat_count: int = 0


CLEAN_TEXT = "room_id,name,seat_count\na,Salle Émile Zola,12\nb,Müller’s Café,30\n"
EXPECTED_ROWS = [
    RoomRow(room_id="a", name="Salle Émile Zola", seat_count=12),
    RoomRow(room_id="b", name="Müller’s Café", seat_count=30),
]


@pytest.fixture
def read_rows(write_file):
    return lambda content: list(CsvFile(write_file("rooms.csv", content), RoomRow, ["room_id"]))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_csv_file_decodes_encoding(read_rows, encoding):
    assert read_rows(CLEAN_TEXT.encode(encoding)) == EXPECTED_ROWS


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_TEXT.replace(",", " , "), id="padded cells"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN_TEXT.replace("\n", "\n,,\n\n"), id="empty rows"),
        pytest.param(CLEAN_TEXT.replace("\n", ",,\n"), id="empty columns"),
        pytest.param(CLEAN_TEXT.replace("room_id", "Room ID"), id="header case and spacing"),
        pytest.param("Rooms, spring term\n\n" + CLEAN_TEXT, id="title"),
        pytest.param(CLEAN_TEXT + CLEAN_TEXT, id="repeated header and identical rows"),
        pytest.param(CLEAN_TEXT.replace(" ", "\xa0"), id="no-break spaces"),
        pytest.param(CLEAN_TEXT.replace("É", "E\u0301"), id="decomposed accent"),
    ],
)
def test_csv_file_reads_variant(read_rows, text):
    assert read_rows(text) == EXPECTED_ROWS


@pytest.mark.parametrize(
    "name", ["Иван", "山田 太郎", "Łukasz", "مكتبة", "Ñ", "★★★ §§ ¶ 🎨✅", "Å°"]
)
def test_csv_file_reads_any_script_in_utf8(read_rows, name):
    assert read_rows(f"room_id,name\na,{name}\n") == [RoomRow(room_id="a", name=name)]


def test_csv_file_lists_absent_optional_column(write_file):
    csv_file = CsvFile(write_file("rooms.csv", "room_id,name\na,Lab\n"), RoomRow)

    assert csv_file.absent_columns == {"seat_count"}


def test_csv_file_reports_unknown_column(read_rows, capsys):
    read_rows("room_id,name,seats\na,Lab,3\n")

    assert "ignoring the unknown column 'seats'" in capsys.readouterr().err


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "rooms.csv is empty"),
        ("room_id,name\n", "has a header but no rows"),
        ("room_id,title\na,Lab\n", "required columns: name"),
        ("room_id,name,Name\na,Lab,Lab\n", "two columns named name"),
        ("room_id,name\na,\n", "row 2: name is empty"),
        ("room_id,name,seat_count\na,Lab,many\n", "row 2: seat_count must be a valid int.*'many'"),
        ("room_id,name\na,Lab\na,Hall\n", "row 3: room_id 'a' is also in row 2"),
        ("room_id,name\na,Lab, east\n", "row 2: has 3 cells but the header has 2"),
        ('room_id,name\na,"Lab\nb,Hall\n', "row 2: has unbalanced quotes"),
        ("room_id,name,seat_count\na,Lab,3\nb,Ha", "row 3: .* looks truncated"),
        (b"PK\x03\x04\x14\x00\x06\x00\x08\x00\x81\x9d\xff", "not a text file"),
    ],
)
def test_csv_file_names_cause_of_refusal(read_rows, content, expected_message):
    with pytest.raises(InvalidImportError, match=expected_message):
        read_rows(content)


def test_csv_file_stops_after_twenty_problems(read_rows):
    with pytest.raises(InvalidImportError, match=r"row 21: name is empty\nLater rows were not"):
        read_rows("room_id,name\n" + "a,\n" * 100)


def test_csv_file_refuses_file_above_size_limit(read_rows, monkeypatch):
    monkeypatch.setattr(csv_file_module, "MAX_FILE_SIZE_MB", 1)

    with pytest.raises(InvalidImportError, match="above the limit of 1 MB"):
        read_rows(CLEAN_TEXT * 20_000)
