import random
from itertools import product
from pathlib import Path

from campus_guide.directory.search_words import split_words
from campus_guide_dev.demo.registrar.departments import ACADEMIC_DEPARTMENTS, STAFF_OFFICES

PERSON_COUNT_BY_TYPE = {"faculty": 220, "staff": 180, "student": 1600}
TITLES_BY_TYPE = {
    "faculty": ["Professor", "Associate Professor", "Assistant Professor", "Senior Lecturer"],
    "staff": ["Director", "Assistant Director", "Coordinator", "Specialist", "Office Manager"],
    "student": ["First-year student", "Sophomore", "Junior", "Senior", "Graduate student"],
}
# These replace generated values. The first person of each type is its test login.
OVERRIDES_BY_ID = {
    "student-1": {"name": "Maya Okafor", "title": "Sophomore", "email": "student@larkspur.example"},
    "faculty-1": {
        "name": "Elena Strauß",
        "title": "Professor",
        "email": "faculty@larkspur.example",
    },
    "staff-1": {"name": "José Navarro", "title": "Director", "email": "staff@larkspur.example"},
    "faculty-2": {"name": "Søren Lindqvist"},
    "student-2": {"name": "Anika Whitlock"},
    "student-3": {"name": "Priya Unwin", "directory_opt_out": "yes"},
    "staff-2": {"name": "Wendell Ames", "phone": "", "office_building_id": "", "office_room": ""},
    "staff-3": {
        "name": "Maximiliana Featherstonehaugh-Castellanos",
        "title": "Associate Vice Provost for Undergraduate Research and Experiential Learning",
    },
}


def read_names(file_name: str) -> list[str]:
    return Path(__file__).with_name(file_name).read_text(encoding="utf-8").split()


def generate_person_rows() -> list[dict[str, str]]:
    rng = random.Random(1)
    name_pairs = list(product(read_names("given_names.txt"), read_names("family_names.txt")))
    rng.shuffle(name_pairs)
    return [
        _build_person_row(rng, person_type, number, " ".join(name_pairs.pop()))
        for person_type, person_count in PERSON_COUNT_BY_TYPE.items()
        for number in range(1, person_count + 1)
    ]


def _build_person_row(
    rng: random.Random, person_type: str, number: int, generated_name: str
) -> dict[str, str]:
    person_id = f"{person_type}-{number}"
    overrides = OVERRIDES_BY_ID.get(person_id, {})
    name = overrides.get("name", generated_name)
    departments = STAFF_OFFICES if person_type == "staff" else ACADEMIC_DEPARTMENTS
    department = departments[(number - 1) % len(departments)]
    is_employee = person_type != "student"
    return {
        "id": person_id,
        "type": person_type,
        "name": name,
        "title": rng.choice(TITLES_BY_TYPE[person_type]),
        "department": department.name,
        "email": f"{'.'.join(split_words(name))}@larkspur.example",
        "phone": f"({rng.choice([316, 620, 785])}) 555-01{number % 100:02}" if is_employee else "",
        "office_building_id": department.building_id if is_employee else "",
        "office_room": f"{rng.randint(1, 4)}{rng.randint(1, 40):02}" if is_employee else "",
        "directory_opt_out": "yes" if not is_employee and number % 40 == 0 else "no",
        **overrides,
    }
