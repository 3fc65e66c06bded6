from datetime import date, time

from sqlalchemy import Date, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class Term(Base):
    __tablename__ = "terms"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    no_class_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))


class CourseClass(Base):
    """What a student enrolls in. campus_id is that of its first meeting pattern."""

    __tablename__ = "classes"

    id: Mapped[str] = mapped_column(primary_key=True)
    term_id: Mapped[str] = mapped_column(ForeignKey("terms.id", ondelete="CASCADE"), index=True)
    campus_id: Mapped[str] = mapped_column(ForeignKey("campuses.id"))


class ClassSession(Base):
    """One meeting pattern of a class, such as its lecture or its lab."""

    __tablename__ = "class_sessions"

    class_id: Mapped[str] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
    )
    pattern_index: Mapped[int] = mapped_column(primary_key=True)
    campus_id: Mapped[str] = mapped_column(ForeignKey("campuses.id"))
    course_code: Mapped[str]
    title: Mapped[str]
    section: Mapped[str]
    days: Mapped[list[str]]
    start_time: Mapped[time | None]
    end_time: Mapped[time | None]
    # Not a foreign key: a map import may replace the building and keep this id as an alias.
    building_id: Mapped[str | None]
    room: Mapped[str]
    instructor_id: Mapped[str | None] = mapped_column(ForeignKey("people.id"))
    # A null date means the term's, so a corrected term also corrects its classes.
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    cancelled_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))


class Enrollment(Base):
    __tablename__ = "enrollments"

    person_id: Mapped[str] = mapped_column(ForeignKey("people.id"), primary_key=True)
    class_id: Mapped[str] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True, index=True
    )
