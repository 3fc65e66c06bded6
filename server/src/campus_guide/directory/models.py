from enum import StrEnum

from sqlalchemy import Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class PersonType(StrEnum):
    FACULTY = "faculty"
    STAFF = "staff"
    STUDENT = "student"


class Person(Base):
    __tablename__ = "people"
    __table_args__ = (
        # Deferred, so that one import can move an address from one person to another.
        UniqueConstraint("email", deferrable=True, initially="DEFERRED"),
        Index(
            "ix_people_search",
            "name_vector",
            "search_vector",
            postgresql_using="gin",
            postgresql_where=text("is_active AND NOT directory_opt_out"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[PersonType] = mapped_column(Text)
    name: Mapped[str]
    title: Mapped[str]
    department: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    # Not a foreign key: a map import may replace the building and keep this id as an alias.
    office_building_id: Mapped[str | None]
    office_room: Mapped[str | None]
    directory_opt_out: Mapped[bool]
    is_active: Mapped[bool]
    folded_name: Mapped[str] = mapped_column(Text(collation="C"), deferred=True)
    name_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)


class DirectoryWord(Base):
    """A word or long prefix from a listed person's search_vector, for typo correction."""

    __tablename__ = "directory_words"

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
