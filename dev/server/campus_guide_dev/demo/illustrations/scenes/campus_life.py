"""The quad through the seasons, and outdoor gatherings."""

from campus_guide_dev.demo.illustrations import architecture, figures, landscape, palette
from campus_guide_dev.demo.illustrations.canvas import Canvas
from campus_guide_dev.demo.illustrations.palette import darken_color, lighten_color


def draw_quad_autumn(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 390, 150)
    architecture.draw_clock_tower_hall(canvas, 300, 301, 0.58)
    landscape.draw_walkway(canvas, 300, 300)
    for offset_x, y, scale in ((110, 314, 1.1), (175, 340, 1.9), (275, 392, 3.4)):
        landscape.draw_trees(canvas, (300 - offset_x, y, scale), (300 + offset_x, y, scale))
    figures.draw_bench(canvas, 425, 372, 1.4)
    figures.draw_lamp_post(canvas, 196, 374, 1.5)
    figures.draw_people(canvas, "walking", (312, 326, 0.7), (268, 384, 1.45), (302, 386, 1.55))
    landscape.draw_falling_leaves(canvas, 90)


def draw_quad_spring(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 250, 90)
    architecture.draw_clock_tower_hall(canvas, 420, 301, 0.7)
    landscape.draw_trees(canvas, (270, 308, 1), (560, 326, 1.6), (90, 372, 3.3))
    canvas.draw_ellipse(330, 356, 130, 28, palette.CREAM)
    canvas.draw_rect(262, 338, 136, 20, palette.STONE, 8)
    canvas.draw_ellipse(330, 339, 68, 9, palette.WHITE)
    canvas.draw_ellipse(330, 339, 61, 6, palette.GLASS)
    canvas.draw_path("M323 340 l3-26 q-22-2-24-12 h56 q-2 10-24 12 l3 26 Z", palette.WHITE)
    jets = "M330 302 V268 M330 300 C324 250 288 264 282 336 M330 300 C336 250 372 264 378 336"
    canvas.draw_line(jets, lighten_color(palette.GLASS, 0.4), 2.6)
    figures.draw_bicycle(canvas, 150, 380, 1.5, palette.TEAL)
    figures.draw_people(canvas, "walking", (226, 370, 1.25))
    figures.draw_people(canvas, "standing", (430, 366, 1.2), (452, 368, 1.1))
    landscape.draw_flowers(canvas, 470, 600, 404)
    landscape.draw_falling_leaves(canvas, 60)


def draw_quad_winter(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 460, 190)
    architecture.draw_clock_tower_hall(canvas, 250, 302, 0.9)
    canvas.draw_line("M166 200 h56 M278 200 h58", palette.WHITE, 6)
    canvas.draw_path("M0 312 Q120 288 250 310 T600 302 V330 H0 Z", canvas.lighting.ground)
    landscape.draw_pines(canvas, (56, 326, 1.6), (470, 316, 1.2), (545, 356, 2.3), (6, 384, 2))
    figures.draw_lamp_post(canvas, 150, 372, 1.5)
    with canvas.move_origin(390, 378):
        canvas.draw_ellipse(4, 0, 34, 5, palette.BLUE, 0.2)
        for y, radius in ((-20, 23), (-52, 16), (-75, 11)):
            canvas.draw_circle(0, y, radius, canvas.create_gradient(palette.WHITE, "#CBD9F2"))
        canvas.draw_line("M-14-54 l-20-14 M14-54 l20-12", palette.WALNUT, 2)
        canvas.draw_line("M-10-65 h20 l3 16", palette.CORAL, 5)
        canvas.draw_path("M-15-86 l15-6 l15 6 l-15 5 Z", palette.INK)
        canvas.draw_path("M-2-76 l-13 3 l13 2 Z", palette.AMBER)
        canvas.draw_line("M-5-78 h0.1 M3-78 h0.1 M0-54 h0.1 M0-46 h0.1", palette.INK, 2.4)
    figures.draw_person(canvas, 322, 380, 1.45, "pointing", palette.CORAL)
    figures.draw_people(canvas, "walking", (226, 352, 1))
    landscape.draw_particles(canvas, (palette.WHITE,), 170, 2.3)


def draw_commencement(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 110, 100)
    architecture.draw_clock_tower_hall(canvas, 300, 301, 0.8)
    landscape.draw_trees(canvas, (110, 308, 1.3), (490, 308, 1.3), (20, 320, 1.7), (585, 320, 1.7))
    for y, scale, spacing in ((352, 1.4, 46), (420, 2.4, 74)):
        for x in range(spacing // 2 - 16, 620, spacing):
            figures.draw_person(canvas, x, y, scale, "cheering", palette.BLUE)
            with canvas.move_origin(x, y, scale):
                canvas.draw_path("M-5-32 h10 l4 26 H-9 Z", palette.BLUE)
                canvas.draw_line("M-3-34 l1 15 M3-34 l-1 15", palette.GOLD, 1.7)
    for x in range(40, 600, 47):
        y, scale = canvas.random.uniform(50, 220), canvas.random.uniform(0.7, 1.3)
        with canvas.move_origin(x, y, scale, canvas.random.uniform(-45, 45)):
            canvas.draw_path("M-9 2 v8 q9 5 18 0 v-8 Z", palette.SLATE)
            canvas.draw_path("M-19 0 l19-8 l19 8 l-19 7 Z", palette.INK)
            canvas.draw_line("M0 0 l13 3 v10", palette.GOLD, 1.5)
    landscape.draw_particles(canvas, palette.ACCENT_COLORS, 110, 2.4, 300)


def draw_market_stall(canvas: Canvas, x: int, color: str) -> None:
    with canvas.move_origin(x, 340):
        canvas.draw_line("M-66 0 V-110 M66 0 V-110", palette.WALNUT, 4)
        figures.draw_person(canvas, 8, -8, 1.7, "standing")
        for crate_x in (-62, -20, 22):
            produce_color = canvas.random.choice((palette.CORAL, palette.GOLD, palette.GREEN))
            for offset_x, y in ((7, -46), (20, -46), (33, -46), (13, -54), (27, -54)):
                canvas.draw_circle(crate_x + offset_x, y, 6, produce_color)
            canvas.draw_rect(crate_x, -45, 40, 13, palette.WOOD, 1)
        canvas.draw_rect(-70, -33, 140, 30, darken_color(color, 0.1), 2)
        for index in range(8):
            stripe = f"M{index * 14 - 56}-144 h14 L{index * 20 - 60}-110 v4 a10 9 0 0 1-20 0 v-4 Z"
            canvas.draw_path(stripe, palette.WHITE if index % 2 else color)


def draw_farmers_market(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 300, 110)
    landscape.draw_trees(canvas, (30, 304, 2), (205, 304, 1.7), (400, 304, 1.8), (580, 304, 2.1))
    canvas.draw_rect(0, 326, 600, 74, canvas.create_gradient(palette.CREAM, palette.STONE))
    for x, color in ((115, palette.TEAL), (300, palette.CORAL), (485, palette.BLUE)):
        draw_market_stall(canvas, x, color)
    figures.draw_garland(canvas, 40, 40)
    figures.draw_people(canvas, "walking", (60, 388, 1.8), (400, 390, 1.9))
    figures.draw_people(canvas, "pointing", (226, 380, 1.8))


def draw_lake_fireworks(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 540, 60)
    bursts = (
        (170, 120, 1, palette.GOLD),
        (330, 84, 0.8, palette.PINK),
        (450, 160, 0.65, palette.MINT),
    )
    for x, y, scale, color in bursts:
        canvas.draw_glow(x, y, 100 * scale, color)
        for angle_deg in range(0, 360, 15):
            ray_scale = scale * (0.75 if angle_deg % 30 else 1)
            with canvas.disable_ambient(), canvas.move_origin(x, y, ray_scale, angle_deg):
                canvas.draw_path("M0-12 l-1.8-48 h3.6 Z", color)
                canvas.draw_circle(0, -68, 2.2, palette.WHITE)
    landscape.draw_hills(canvas, 290)
    architecture.draw_clock_tower_hall(canvas, 310, 288, 0.48)
    landscape.draw_water(canvas, 290, 170)
    for index, x in enumerate(range(40, 600, 58)):
        with canvas.disable_ambient(), canvas.move_origin(x, 312 + index * 17 % 40):
            canvas.draw_glow(0, -4, 20, palette.AMBER)
            canvas.draw_path("M-5 0 l-1-12 h12 l-1 12 Z", palette.GOLD)
    canvas.draw_path("M0 400 V372 Q200 356 420 400 Z", darken_color(palette.GREEN, 0.5))
    figures.draw_people(canvas, "standing", (96, 380, 1.4), (122, 380, 1.5))
    figures.draw_people(canvas, "pointing", (200, 384, 1.45))
