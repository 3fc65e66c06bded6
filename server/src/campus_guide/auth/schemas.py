import re
from typing import Annotated

from pydantic import AfterValidator, Field

from campus_guide.api_model import ApiModel, Timestamp
from campus_guide.directory.email_address import EmailAddress
from campus_guide.directory.models import PersonType


def _remove_separators(code: str) -> str:
    return re.sub(r"[\s-]", "", code)


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeRequestResult(ApiModel):
    expires_in_s: int
    resend_after_s: int


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=32), AfterValidator(_remove_separators)]


class SignInResult(ApiModel):
    access_token: str
    role: PersonType
    user_id: str
    expires_at: Timestamp
