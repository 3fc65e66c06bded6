"""Every illustration by name, with the lighting that it is drawn in."""

from collections.abc import Callable
from functools import cache

from campus_guide_dev.demo.illustrations import palette
from campus_guide_dev.demo.illustrations.canvas import Canvas
from campus_guide_dev.demo.illustrations.scenes import (
    campus_life,
    city,
    harbor,
    historic_buildings,
    interiors,
    modern_buildings,
    sports,
)

ILLUSTRATIONS: dict[str, tuple[Callable[[Canvas], None], palette.Lighting]] = {
    "basketball": (sports.draw_basketball, palette.DAY),
    "chapel": (historic_buildings.draw_chapel, palette.DAWN),
    "chemistry-lab": (interiors.draw_chemistry_lab, palette.DAY),
    "clock-tower": (historic_buildings.draw_clock_tower, palette.DAY),
    "commencement": (campus_life.draw_commencement, palette.DAY),
    "concert": (interiors.draw_concert, palette.DAY),
    "conservatory": (modern_buildings.draw_conservatory, palette.DAY),
    "downtown-skyline": (city.draw_downtown_skyline, palette.DUSK),
    "downtown-street": (city.draw_downtown_street, palette.NIGHT),
    "engineering": (modern_buildings.draw_engineering, palette.DAWN),
    "farmers-market": (campus_life.draw_farmers_market, palette.AUTUMN),
    "gallery": (interiors.draw_gallery, palette.DAY),
    "kelp-forest": (harbor.draw_kelp_forest, palette.DAY),
    "lake-fireworks": (campus_life.draw_lake_fireworks, palette.NIGHT),
    "law-school": (historic_buildings.draw_law_school, palette.AUTUMN),
    "lecture-hall": (interiors.draw_lecture_hall, palette.DAY),
    "library": (historic_buildings.draw_library, palette.DAY),
    "lighthouse": (harbor.draw_lighthouse, palette.DUSK),
    "marine-station": (harbor.draw_marine_station, palette.DAWN),
    "medical-center": (modern_buildings.draw_medical_center, palette.SPRING),
    "observatory": (historic_buildings.draw_observatory, palette.NIGHT),
    "quad-autumn": (campus_life.draw_quad_autumn, palette.AUTUMN),
    "quad-spring": (campus_life.draw_quad_spring, palette.SPRING),
    "quad-winter": (campus_life.draw_quad_winter, palette.WINTER),
    "reading-room": (interiors.draw_reading_room, palette.DAY),
    "research-vessel": (harbor.draw_research_vessel, palette.DAY),
    "residence-hall": (historic_buildings.draw_residence_hall, palette.DUSK),
    "rowing": (sports.draw_rowing, palette.DAWN),
    "sailboats": (harbor.draw_sailboats, palette.DAY),
    "science-hall": (modern_buildings.draw_science_hall, palette.DAY),
    "shuttle": (city.draw_shuttle, palette.DAY),
    "stadium": (sports.draw_stadium, palette.DUSK),
    "student-union": (modern_buildings.draw_student_union, palette.DUSK),
    "swimming-pool": (sports.draw_swimming_pool, palette.DAY),
}


@cache
def render_illustration(name: str) -> str:
    draw_scene, lighting = ILLUSTRATIONS[name]
    canvas = Canvas(lighting, seed=name)
    draw_scene(canvas)
    return canvas.render_svg()
