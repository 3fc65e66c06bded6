import re
from typing import Annotated

from pydantic import Field, field_validator

from campus_guide.api_model import EntityId
from campus_guide.directory.email_address import EmailAddress
from campus_guide.directory.models import PersonType
from campus_guide.importing.cells import BooleanCell
from campus_guide.importing.csv_file import CsvRow

MIN_PHONE_DIGIT_COUNT = 3
# A spreadsheet that takes a phone number for a number saves it as 3.12556E+09.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d[eE]\+\d")

ShortText = Annotated[str, Field(max_length=200)]


class PersonRow(CsvRow):
    id: EntityId
    type: PersonType
    name: ShortText
    title: ShortText = ""
    department: ShortText = ""
    email: EmailAddress | None = None
    phone: ShortText | None = None
    office_building_id: str | None = None
    office_room: ShortText | None = None
    directory_opt_out: BooleanCell = False

    @field_validator("type", mode="before")
    @classmethod
    def parse_type(cls, text: str) -> PersonType:
        try:
            return PersonType(text.casefold())
        except ValueError:
            raise ValueError("must be faculty, staff or student") from None

    @field_validator("phone")
    @classmethod
    def check_phone(cls, phone: str) -> str:
        digit_count = sum(character.isdigit() for character in phone)
        if digit_count < MIN_PHONE_DIGIT_COUNT or SCIENTIFIC_NOTATION_PATTERN.search(phone):
            raise ValueError("must be a phone number with all of its digits, or empty")
        return phone
