"""Sky, ground, water and plants. An (x, y) argument is the point where the object stands."""

import math

from campus_guide_dev.demo.illustrations import palette
from campus_guide_dev.demo.illustrations.canvas import HEIGHT, WIDTH, Canvas
from campus_guide_dev.demo.illustrations.palette import darken_color, lighten_color, mix_colors

HORIZON_Y = 300
MIN_CLOUD_TO_SUN_DISTANCE = 95


def draw_sky(canvas: Canvas, sun_x: float, sun_y: float, horizon_y: float = HORIZON_Y) -> None:
    """Draw the sky with the sun and clouds, or with the moon and stars."""
    with canvas.disable_ambient():
        canvas.draw_rect(0, 0, WIDTH, horizon_y + 10, canvas.create_gradient(*canvas.lighting.sky))
        canvas.draw_glow(sun_x, sun_y, 50 if canvas.lighting.has_stars else 110, palette.LAMPLIGHT)
        if canvas.lighting.has_stars:
            draw_particles(canvas, (palette.WHITE, palette.GLASS), 130, 1.1, horizon_y)
            canvas.draw_circle(sun_x, sun_y, 17, palette.CREAM)
            canvas.draw_circle(sun_x - 5, sun_y + 4, 4, palette.STONE)
            canvas.draw_circle(sun_x + 6, sun_y - 5, 2.5, palette.STONE)
            return
        canvas.draw_circle(sun_x, sun_y, 28, "#FFF6D2")
        for x in (40, 170, 390, 520):
            position = (x + canvas.random.uniform(0, 50), canvas.random.uniform(40, 130))
            if math.dist(position, (sun_x, sun_y)) < MIN_CLOUD_TO_SUN_DISTANCE:
                continue
            with canvas.move_origin(*position, canvas.random.uniform(0.7, 1.2)):
                outline = "M-50 0 q0-13 17-13 q6-19 27-17 q17 1 22 15 q28-4 32 15 Z"
                canvas.draw_path(outline, palette.WHITE, 0.8 - canvas.lighting.ambient_ratio * 2.2)


def draw_particles(
    canvas: Canvas, colors: tuple[str, ...], count: int, radius: float, max_y: float = HEIGHT
) -> None:
    """Scatter dots such as stars, snow or bubbles."""
    for _ in range(count):
        x, y = canvas.random.uniform(0, WIDTH), canvas.random.uniform(0, max_y)
        size = canvas.random.uniform(0.4, 1) * radius
        canvas.draw_circle(x, y, size, canvas.random.choice(colors), 0.85)


def draw_falling_leaves(canvas: Canvas, count: int) -> None:
    for _ in range(count):
        x, y = canvas.random.uniform(0, WIDTH), canvas.random.uniform(60, HEIGHT)
        with canvas.move_origin(x, y, 0.4 + y / HEIGHT, canvas.random.uniform(0, 180)):
            canvas.draw_path(
                "M-4 0 q4-4 8 0 q-4 4-8 0", canvas.random.choice(canvas.lighting.foliage)
            )


def draw_birds(canvas: Canvas, x: float, y: float, color: str = palette.SLATE) -> None:
    for offset_x, offset_y in ((0, 0), (22, -12), (38, 6)):
        canvas.draw_line(f"M{x + offset_x} {y + offset_y} q4-4 7 1 q3-5 7-1", color, 1.3)


def draw_hills(canvas: Canvas, base_y: float = HORIZON_Y) -> None:
    haze = mix_colors(canvas.lighting.sky[1], canvas.lighting.sky[0], 0.4)
    with canvas.move_origin(0, base_y):
        far_ridge = "M0 4 V-62 Q90-104 200-64 T400-58 T600-84 V4 Z"
        canvas.draw_path(far_ridge, mix_colors(haze, palette.TEAL, 0.18))
        tree_color = mix_colors(haze, canvas.lighting.foliage[0], 0.55)
        for x in range(0, WIDTH + 20, 20):
            canvas.draw_circle(x, -12, canvas.random.uniform(16, 30), tree_color)


def draw_lawn(canvas: Canvas, top_y: float = HORIZON_Y) -> None:
    color = canvas.lighting.ground
    fill = canvas.create_gradient(lighten_color(color, 0.12), darken_color(color, 0.12))
    canvas.draw_rect(0, top_y, WIDTH, HEIGHT - top_y, fill)
    canvas.draw_path("M0 362 Q140 330 320 366 T600 352 V400 H0 Z", palette.INK, 0.06)


def draw_grounds(canvas: Canvas, sun_x: float, sun_y: float) -> None:
    """Draw the backdrop of a building: sky, hills and lawn."""
    draw_sky(canvas, sun_x, sun_y)
    draw_hills(canvas)
    draw_lawn(canvas)


def draw_walkway(canvas: Canvas, top_x: float, bottom_x: float) -> None:
    outline = (
        f"M{top_x - 22} 300 C{top_x - 30} 340 {bottom_x - 60} 350 {bottom_x - 90} 400 h180 "
        f"C{bottom_x + 60} 350 {top_x + 30} 340 {top_x + 22} 300 Z"
    )
    canvas.draw_path(outline, palette.CREAM)


def draw_water(canvas: Canvas, top_y: float, glint_x: float) -> None:
    with canvas.disable_ambient():
        fill = canvas.create_gradient(*canvas.lighting.water)
        canvas.draw_rect(0, top_y, WIDTH, HEIGHT - top_y, fill)
        for _ in range(46):
            x, y = canvas.random.uniform(-20, WIDTH), canvas.random.uniform(top_y + 4, HEIGHT)
            canvas.draw_rect(x, y, 10 + (y - top_y) / 3, 1.4, palette.WHITE, 0.7, 0.25)
        for row in range(9):
            width = canvas.random.uniform(20, 50) + row * 4
            y = top_y + 4 + row * 8
            canvas.draw_rect(glint_x - width / 2, y, width, 2, palette.LAMPLIGHT, 1, 0.8 - row / 13)


def draw_tree(canvas: Canvas, x: float, y: float, scale: float) -> None:
    color = canvas.random.choice(canvas.lighting.foliage)
    with canvas.move_origin(x, y, scale):
        canvas.draw_ellipse(4, 0, 30, 4, palette.INK, 0.14)
        for center_x, center_y, radius in ((17, -48, 21), (-19, -46, 18), (0, -44, 18)):
            canvas.draw_circle(center_x, center_y, radius, darken_color(color, 0.14))
        for center_x, center_y, radius in ((0, -74, 23), (-18, -57, 19), (14, -60, 19)):
            canvas.draw_circle(center_x, center_y, radius, color)
        for center_x, center_y, radius in ((-7, -81, 12), (-24, -61, 8), (11, -68, 5)):
            canvas.draw_circle(center_x, center_y, radius, lighten_color(color, 0.18))
        canvas.draw_path("M-3 0 L-1-52 h2 L3 0 Z", palette.WALNUT)
        canvas.draw_line("M0-26 l-12-16 M0-34 l11-14", palette.WALNUT, 1.8)


def draw_trees(canvas: Canvas, *placements: tuple[float, float, float]) -> None:
    """Draw a tree at each (x, y, scale)."""
    for placement in placements:
        draw_tree(canvas, *placement)


def draw_pines(canvas: Canvas, *placements: tuple[float, float, float]) -> None:
    """Draw a pine at each (x, y, scale)."""
    for placement in placements:
        with canvas.move_origin(*placement):
            canvas.draw_rect(-2.5, -14, 5, 14, palette.WALNUT)
            canvas.draw_path(
                "M0-92 l14 28 h-6 l13 26 h-7 l14 28 H-28 l14-28 h-7 l13-26 h-6 Z", "#2F7A68"
            )
            canvas.draw_path("M0-92 l14 28 h-6 l13 26 h-7 l14 28 H0 Z", "#215F58")


def draw_hedge(canvas: Canvas, left_x: int, right_x: int, y: float) -> None:
    for x in range(left_x, right_x, 13):
        radius = canvas.random.uniform(9, 13)
        color = darken_color(canvas.random.choice(canvas.lighting.foliage), 0.08)
        canvas.draw_path(f"M{x - radius:.1f} {y} v-3 a1 1 0 0 1 {2 * radius:.1f} 0 v3 Z", color)


def draw_frond(
    canvas: Canvas, x: float, y: float, scale: float, angle_deg: float, color: str
) -> None:
    with canvas.move_origin(x, y, scale, angle_deg):
        canvas.draw_path("M0 0 C-16-20-12-44 0-62 C12-44 16-20 0 0", color)
        canvas.draw_line("M0 0 V-50", lighten_color(color), 0.9)


def draw_plant(canvas: Canvas, x: float, y: float, scale: float) -> None:
    for index, angle_deg in enumerate((-62, 58, -32, 28, -2)):
        color = darken_color(palette.GREEN, 0.3 - index * 0.07)
        draw_frond(canvas, x, y, scale * (0.75 + index * 0.07), angle_deg, color)


def draw_flowers(canvas: Canvas, left_x: int, right_x: int, y: float) -> None:
    for x in range(left_x, right_x, 8):
        top_y = round(y - canvas.random.uniform(12, 34))
        color = canvas.random.choice((palette.CORAL, palette.GOLD, palette.WHITE, "#8C7BE0"))
        canvas.draw_line(f"M{x} {y} V{top_y} M{x} {y} q0-8 5-12", palette.GREEN, 1.5)
        canvas.draw_path(f"M{x - 4} {top_y - 7} l2 2 l2-3 l2 3 l2-2 q1 9-4 9 q-5 0-4-9", color)
