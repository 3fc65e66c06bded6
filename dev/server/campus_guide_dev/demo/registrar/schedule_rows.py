import csv
import random
from datetime import date, timedelta
from pathlib import Path

from campus_guide_dev.demo.registrar.departments import ACADEMIC_DEPARTMENTS
from campus_guide_dev.demo.registrar.person_rows import PERSON_COUNT_BY_TYPE

SEASONS = ["Spring", "Summer", "Fall"]
TERM_OFFSET_BY_ID = {"previous": -1, "current": 0, "next": 1}
COURSE_TITLE_TEMPLATES = ["Introduction to {}", "Methods in {}", "Topics in {}", "{} Seminar"]
# No two slots overlap, so a student with one class in each of several slots has no conflict.
TIME_SLOTS = [
    ("MWF", "09:00", "09:50"),
    ("MWF", "11:00", "11:50"),
    ("MW", "14:00", "15:15"),
    ("TR", "09:30", "10:45"),
    ("TR", "13:00", "14:15"),
    ("R", "15:00", "17:30"),
]
CLASSES_PER_STUDENT = 4


def _get_next_monday(today: date) -> date:
    return today + timedelta(days=7 - today.weekday())


def generate_term_rows(today: date) -> list[dict[str, str]]:
    """Return three 15-week terms. Today is in the third week of the current one."""
    next_monday = _get_next_monday(today)
    current_season_number = today.year * len(SEASONS) + (today.month - 1) // 4
    rows = []
    for term_id, offset in TERM_OFFSET_BY_ID.items():
        year, season_index = divmod(current_season_number + offset, len(SEASONS))
        start_date = next_monday + timedelta(weeks=17 * offset - 3)
        rows.append(
            {
                "id": term_id,
                "name": f"{SEASONS[season_index]} {year}",
                "start_date": str(start_date),
                "end_date": str(start_date + timedelta(weeks=15, days=-3)),
                "no_class_dates": str(start_date + timedelta(weeks=4)),
            }
        )
    return rows


def read_showcase_class_rows(today: date) -> list[dict[str, str]]:
    """Return student-1's classes. One meeting is cancelled in the week after next."""
    with Path(__file__).with_name("showcase_classes.csv").open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file))
    cancelled_date = _get_next_monday(today) + timedelta(days=9)
    return [
        {
            "id": f"{row['term_id']}-{row['course_code'].replace(' ', '-').lower()}",
            "campus_id": "north",
            "cancelled_dates": str(cancelled_date) if row["course_code"] == "HIST 105" else "",
            **row,
        }
        for row in rows
    ]


def generate_catalog_class_rows() -> list[dict[str, str]]:
    """Return one class of the current term for each department and time slot."""
    rng = random.Random(2)
    return [
        {
            "id": f"catalog-{department_index}-{slot_index}",
            "term_id": "current",
            "campus_id": department.building_id.partition("-")[0],
            "course_code": f"{department.course_prefix} {301 + 10 * slot_index}",
            "title": rng.choice(COURSE_TITLE_TEMPLATES).format(department.name),
            "section": "001",
            "days": days,
            "start": start,
            "end": end,
            "building": department.building_id,
            "room": str(rng.randint(101, 130)),
            "instructor_id": (
                f"faculty-{len(ACADEMIC_DEPARTMENTS) * (slot_index + 2) + department_index + 1}"
            ),
        }
        for department_index, department in enumerate(ACADEMIC_DEPARTMENTS)
        for slot_index, (days, start, end) in enumerate(TIME_SLOTS)
    ]


def generate_catalog_enrollment_rows() -> list[dict[str, str]]:
    rng = random.Random(3)
    return [
        {
            "person_id": f"student-{number}",
            "class_id": f"catalog-{rng.randrange(len(ACADEMIC_DEPARTMENTS))}-{slot_index}",
        }
        for number in range(2, PERSON_COUNT_BY_TYPE["student"] + 1)
        for slot_index in rng.sample(range(len(TIME_SLOTS)), CLASSES_PER_STUDENT)
    ]
