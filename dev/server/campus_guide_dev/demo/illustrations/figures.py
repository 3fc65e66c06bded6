"""People and street furniture. An (x, y) argument is the point where the object stands."""

from campus_guide_dev.demo.illustrations import palette
from campus_guide_dev.demo.illustrations.canvas import WIDTH, Canvas
from campus_guide_dev.demo.illustrations.palette import darken_color

# Path data of the arms and the legs, for a figure 46 units tall.
POSES = {
    "standing": ("M-4-33 l-3 7 v6 M4-33 l3 7 v6", "M-2-20 V-1 M2.4-20 V-1"),
    "walking": ("M-3-33 l-4 6 l-1 6 M3-33 l3 7 l5 4", "M-2-20 l-1 10 l-5 9 M2-20 l4 9 l1 10"),
    "running": ("M-3-33 l-8 3 l1 6 M3-33 l5 6 l6-5", "M-2-20 l-4 9 l-10-2 M2-20 l8 6 l-2 12"),
    "cheering": ("M-4-33 l-6-5 l-2-8 M4-33 l6-5 l2-8", "M-2-20 l-2 19 M2-20 l2 19"),
    "pointing": ("M-4-33 l-3 7 v6 M4-33 l7 1 l6-6", "M-2-20 l-1 19 M2-20 l1 19"),
}


def draw_head(canvas: Canvas, skin: str) -> None:
    hair = canvas.random.choice(palette.HAIR_COLORS)
    if canvas.random.random() < 0.5:
        canvas.draw_rect(-5.2, -46, 9, 12, hair, 4)
    canvas.draw_rect(-1.3, -38, 2.6, 4, skin)
    canvas.draw_circle(0, -41, 4.2, skin)
    canvas.draw_path("M-4.6-40 C-6-48 5-48 4.4-42.5 Q0-42-1.6-43.5 Q-2-40.5-4.6-40", hair)


def draw_person(
    canvas: Canvas, x: float, y: float, scale: float, pose: str, shirt: str | None = None
) -> None:
    arms, legs = POSES[pose]
    shirt = shirt or canvas.random.choice(palette.ACCENT_COLORS[:-1])
    skin = canvas.random.choice(palette.SKIN_COLORS)
    with canvas.move_origin(x, y, scale):
        canvas.draw_ellipse(0, 0.5, 10, 1.6, palette.INK, 0.16)
        canvas.draw_line(legs, canvas.random.choice((palette.INK, palette.SLATE)), 3.8)
        if pose == "walking":
            canvas.draw_rect(-10, -34, 7, 12, darken_color(palette.AMBER, 0.1), 3)
        canvas.draw_line(arms, darken_color(shirt, 0.1), 2.8)
        canvas.draw_rect(-5, -35.5, 10, 17.5, shirt, 3.6)
        draw_head(canvas, skin)


def draw_people(canvas: Canvas, pose: str, *placements: tuple[float, float, float]) -> None:
    """Draw a person at each (x, y, scale)."""
    for placement in placements:
        draw_person(canvas, *placement, pose)


def draw_seated_person(canvas: Canvas, x: float, y: float, scale: float) -> None:
    """Draw a person from the waist up, as seen above a desk whose top is at ``y``."""
    with canvas.move_origin(x, y + 23 * scale, scale):
        shirt = canvas.random.choice(palette.ACCENT_COLORS[:-1])
        canvas.draw_path("M-8-23 v-6 q0-6.5 8-6.5 t8 6.5 v6 Z", shirt)
        draw_head(canvas, canvas.random.choice(palette.SKIN_COLORS))


def draw_crowd_row(canvas: Canvas, y: float, scale: float) -> None:
    for x in range(6, WIDTH + 10, round(19 * scale)):
        draw_seated_person(canvas, x + canvas.random.uniform(-2, 2) * scale, y, scale)


def draw_lamp_post(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.move_origin(x, y, scale):
        canvas.draw_path("M-3 0 l2-12 V-60 h2 V-12 L3 0 Z", palette.INK)
        if canvas.lighting.has_lights_on:
            canvas.draw_glow(0, -65, 30, palette.GOLD)
        with canvas.disable_ambient():
            canvas.draw_path("M-3-60 l-2-10 h10 l-2 10 Z", palette.LAMPLIGHT)
        canvas.draw_path("M-7-70 l7-6 l7 6 Z", palette.INK)


def draw_bench(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.move_origin(x, y, scale):
        canvas.draw_line("M-17 0 V-20 M17 0 V-20", palette.INK, 2)
        canvas.draw_line("M-21-20 h42 M-21-15 h42 M-23-9 h46", palette.WOOD, 3.4)


def draw_bicycle(canvas: Canvas, x: float, y: float, scale: float, color: str) -> None:
    with canvas.move_origin(x, y, scale):
        for wheel_x in (-22, 4):
            canvas.draw_line(f"M{wheel_x}-9 a9 9 0 0 1 18 0 a9 9 0 0 1-18 0", palette.INK, 1.6)
        canvas.draw_line("M-13-9 l7-12 h15 L-1-9 Z M-1-9 l-6-15 M13-9 l-5-17", color, 1.8)
        canvas.draw_line("M-10-25 h6 M8-26 h5", palette.INK, 2)


def draw_garland(canvas: Canvas, y: float, sag: float) -> None:
    """Hang bulbs across the picture when the lights are on, and pennants when they are off."""
    canvas.draw_line(f"M0 {y} Q{WIDTH / 2} {y + 2 * sag} {WIDTH} {y}", palette.INK, 0.8)
    for index, x in enumerate(range(12, WIDTH, 24)):
        string_y = round(y + 4 * sag * (x / WIDTH) * (1 - x / WIDTH), 1)
        if canvas.lighting.has_lights_on:
            canvas.draw_glow(x, string_y + 3, 11, palette.GOLD)
            with canvas.disable_ambient():
                canvas.draw_circle(x, string_y + 3, 2.4, palette.LAMPLIGHT)
        else:
            color = palette.ACCENT_COLORS[index % len(palette.ACCENT_COLORS)]
            canvas.draw_path(f"M{x - 8} {string_y} h16 l-8 17 Z", color)
