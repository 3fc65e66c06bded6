from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class SignInCode(Base):
    """The latest code request for an address. An unknown address never gets a code_hash."""

    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[bytes | None]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    person_id: Mapped[str] = mapped_column(ForeignKey("people.id"), index=True)
    expires_at: Mapped[datetime]
