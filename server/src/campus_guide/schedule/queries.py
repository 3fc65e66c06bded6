from collections.abc import Sequence
from datetime import time

from sqlalchemy import bindparam, func, select

from campus_guide.buildings.references import BuildingSummary, find_buildings
from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.directory.models import Person
from campus_guide.directory.profiles import build_profiles
from campus_guide.directory.schemas import Person as PersonProfile
from campus_guide.schedule import schemas
from campus_guide.schedule.meeting_times import Weekday
from campus_guide.schedule.models import ClassSession, CourseClass, Enrollment, Term

CONTACT_FIELDS = ("email", "phone", "office_building_id", "office_building_name", "office_room")
# Built once, because every signed-in launch of the app runs it.
CLASS_SESSIONS = (
    select(ClassSession, Term, Campus.timezone, Person)
    .select_from(Enrollment)
    .join(CourseClass)
    .join(Term)
    .join(ClassSession)
    .join(Campus, Campus.id == ClassSession.campus_id)
    .outerjoin(Person, (Person.id == ClassSession.instructor_id) & Person.is_active)
    .where(
        Enrollment.person_id == bindparam("student_id"),
        Term.id == func.coalesce(bindparam("term_id"), Term.id),
    )
    .order_by(Term.start_date, ClassSession.course_code, *ClassSession.__table__.primary_key)
)


def list_terms() -> Sequence[Term]:
    return db.session.scalars(select(Term).order_by(Term.start_date, Term.id)).all()


def list_class_sessions(student_id: str, term_id: str | None) -> list[schemas.ClassSession]:
    rows = db.session.execute(CLASS_SESSIONS, {"student_id": student_id, "term_id": term_id}).all()
    building_by_id = find_buildings(class_session.building_id for class_session, *_ in rows)
    instructor_by_id = _build_instructor_profiles([person for *_, person in rows if person])
    return [
        _serialize_class_session(
            class_session,
            term,
            timezone,
            building_by_id.get(class_session.building_id),
            instructor_by_id.get(class_session.instructor_id),
        )
        for class_session, term, timezone, _ in rows
    ]


def _build_instructor_profiles(people: Sequence[Person]) -> dict[str | None, PersonProfile]:
    """Return the profiles by id. An instructor who opted out is named without contact details."""
    return {
        person.id: (
            profile.model_copy(update=dict.fromkeys(CONTACT_FIELDS))
            if person.directory_opt_out
            else profile
        )
        for person, profile in zip(people, build_profiles(people), strict=True)
    }


def _format_time(value: time | None) -> str | None:
    return None if value is None else value.strftime("%H:%M")


def _serialize_class_session(
    class_session: ClassSession,
    term: Term,
    timezone: str,
    building: BuildingSummary | None,
    instructor: PersonProfile | None,
) -> schemas.ClassSession:
    class_id, pattern_index = class_session.class_id, class_session.pattern_index
    return schemas.ClassSession(
        id=f"{class_id}#{pattern_index + 1}" if pattern_index else class_id,
        class_id=class_id,
        term_id=term.id,
        campus_id=class_session.campus_id,
        timezone=timezone,
        course_code=class_session.course_code,
        title=class_session.title,
        section=class_session.section,
        days=[Weekday(day) for day in class_session.days],
        start=_format_time(class_session.start_time),
        end=_format_time(class_session.end_time),
        building_id=building.id if building else None,
        building_name=building.name if building else None,
        building_code=building.code if building else None,
        room=class_session.room,
        instructor_id=instructor.id if instructor else None,
        instructor=instructor,
        start_date=class_session.start_date or term.start_date,
        end_date=class_session.end_date or term.end_date,
        cancelled_dates=class_session.cancelled_dates,
    )
