import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

MAX_EMAIL_LENGTH = 254
EMAIL_PATTERN = re.compile(r"[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)+")


def normalize_email(text: str) -> str:
    """Return the address in the form in which it is stored and compared."""
    email = text.strip().lower()
    if not EMAIL_PATTERN.fullmatch(email):
        raise ValueError("must be an email address such as name@university.example")
    return email


EmailAddress = Annotated[
    str, StringConstraints(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)
]
