from dataclasses import dataclass


@dataclass(frozen=True)
class Department:
    name: str
    building_id: str
    course_prefix: str = ""


# Faculty are assigned in this order, so faculty-1 is in Chemistry, faculty-2 in Mathematics, etc.
ACADEMIC_DEPARTMENTS = [
    Department("Chemistry", "north-sci", "CHEM"),
    Department("Mathematics", "north-mat", "MATH"),
    Department("Computer Science", "north-csc", "CS"),
    Department("History", "north-hum", "HIST"),
    Department("Biology", "north-sci", "BIOL"),
    Department("Physics", "north-sci", "PHYS"),
    Department("English", "north-hum", "ENGL"),
    Department("Music", "north-mus", "MUS"),
    Department("Astronomy", "north-obs", "ASTR"),
    Department("Economics", "north-soc", "ECON"),
    Department("Psychology", "north-soc", "PSYC"),
    Department("Mechanical Engineering", "north-eng", "ME"),
    Department("Art History", "north-art", "ARTH"),
    Department("Law", "north-law", "LAW"),
    Department("Education", "north-edu", "EDUC"),
    Department("Business", "downtown-bus", "BUS"),
    Department("Journalism", "downtown-jrn", "JOUR"),
    Department("Nursing", "downtown-nur", "NURS"),
    Department("Marine Biology", "harbor-mar", "MBIO"),
    Department("Geology", "harbor-cst", "GEOL"),
]

STAFF_OFFICES = [
    Department("Admissions", "north-adm"),
    Department("Parking Services", "north-saf"),
    Department("Student Affairs", "north-uni"),
    Department("Registrar", "north-adm"),
    Department("Financial Aid", "north-adm"),
    Department("Career Center", "north-uni"),
    Department("Student Health", "north-med"),
    Department("Counseling Services", "north-med"),
    Department("Information Technology", "north-csc"),
    Department("Archives", "north-lib"),
    Department("Athletics", "north-gym"),
    Department("Residence Life", "north-res"),
    Department("Dining Services", "north-din"),
    Department("Tutoring Center", "downtown-dtl"),
    Department("Research Fleet", "harbor-ops"),
]
