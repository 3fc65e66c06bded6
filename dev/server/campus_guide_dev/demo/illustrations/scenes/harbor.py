"""The Harbor Campus and its waters."""

from campus_guide_dev.demo.illustrations import architecture, figures, landscape, palette
from campus_guide_dev.demo.illustrations.canvas import Canvas
from campus_guide_dev.demo.illustrations.palette import darken_color


def draw_sailboat(canvas: Canvas, x: float, y: float, scale: float, color: str) -> None:
    with canvas.move_origin(x, y, scale, 3):
        canvas.draw_ellipse(0, 3, 50, 4, palette.INK, 0.2)
        canvas.draw_path("M-2-116 Q-16-60-44-22 H-2 Z", palette.WHITE)
        canvas.draw_path("M-2-58 H-22 l-6 12 H-2 Z", color)
        canvas.draw_path("M2-106 Q50-70 46-18 Q22-28 4-20 Q14-60 2-106", color)
        canvas.draw_line("M0-120 V-10", palette.INK, 1.6)
        figures.draw_seated_person(canvas, -26, -11, 0.55)
        canvas.draw_path("M-46-12 H52 Q42 2 28 2 H-40 Z", palette.INK)
        canvas.draw_line("M-46-12 H52", palette.WHITE, 2)


def draw_lighthouse_tower(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.move_origin(x, y, scale):
        canvas.draw_path("M-28 0 l10-150 h36 l10 150 Z", palette.WHITE)
        canvas.draw_path("M-26-30 l2-30 h48 l2 30 Z M-22-90 l2-30 h40 l2 30 Z", palette.CORAL)
        canvas.draw_path("M10 0 L7-150 h11 l10 150 Z", palette.INK, 0.15)
        architecture.draw_arch(canvas, -7, -22, 14, 22, palette.INK)
        architecture.draw_arch(canvas, -4, -82, 8, 13, palette.INK)
        with canvas.disable_ambient():
            canvas.draw_rect(-13, -178, 26, 26, palette.LAMPLIGHT)
        canvas.draw_path("M-18-177 l18-18 l18 18 Z M-25-154 h50 l-6 7 h-38 Z", palette.INK)
        canvas.draw_line("M-24-154 v-9 h48 v9 M-8-177 v23 M8-177 v23", palette.INK, 1.2)


def draw_lighthouse(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 140, 262, 276)
    landscape.draw_water(canvas, 276, 140)
    with canvas.disable_ambient():
        canvas.draw_path("M350 104 L0 44 V150 Z M350 104 L600 70 V132 Z", palette.LAMPLIGHT, 0.25)
    canvas.draw_glow(350, 104, 70, palette.LAMPLIGHT)
    canvas.draw_path("M210 372 l30-46 l36-8 l20-30 H600 V400 H250 Z", "#8A7F8C")
    canvas.draw_path("M250 400 l50-60 l50 16 l40-34 l70 30 l60-24 l80 20 v52 Z", "#625A73")
    canvas.draw_path("M284 302 q6-22 50-22 H600 v32 q-160-22-316-10", palette.GREEN)
    architecture.draw_hip_roof(canvas, 380, 244, 100, palette.BRICK)
    architecture.draw_wall(canvas, 380, 244, 100, 44, palette.WHITE)
    architecture.draw_windows(canvas, range(398, 466, 26), (258,), 18)
    draw_lighthouse_tower(canvas, 350, 290, 1.12)
    landscape.draw_pines(canvas, (530, 294, 1), (574, 298, 1.3))
    canvas.draw_line("M180 374 q20-8 40 0 t30 18", palette.WHITE, 3, 0.7)
    landscape.draw_birds(canvas, 170, 180, palette.INK)


def draw_sailboats(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 110, 80, 250)
    canvas.draw_path("M400 252 q60-34 200-30 v30 Z", palette.GREEN)
    draw_lighthouse_tower(canvas, 540, 228, 0.36)
    landscape.draw_water(canvas, 250, 110)
    draw_sailboat(canvas, 190, 272, 0.6, palette.TEAL)
    draw_sailboat(canvas, 450, 304, 1.05, palette.AMBER)
    draw_sailboat(canvas, 96, 322, 1.15, palette.PLUM)
    draw_sailboat(canvas, 296, 352, 2.2, palette.CORAL)
    landscape.draw_birds(canvas, 420, 110, palette.WHITE)


def draw_marine_station(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 510, 210, 260)
    landscape.draw_water(canvas, 260, 510)
    for x in range(20, 480, 40):
        canvas.draw_rect(x, 290, 7, 44, palette.WALNUT)
        canvas.draw_rect(x, 334, 7, 22, palette.INK, opacity=0.2)
    for x, y, width, color in ((90, 208, 100, palette.CORAL), (340, 216, 96, palette.AMBER)):
        canvas.draw_rect(x, y - 1, width, 291 - y, color)
        architecture.draw_gable(canvas, x, y, width, 42, color)
        architecture.draw_windows(canvas, range(x + 16, x + 80, 27), (y + 18,), 28)
    canvas.draw_rect(190, 169, 150, 121, palette.TEAL)
    architecture.draw_gable(canvas, 190, 170, 150, 64, palette.TEAL)
    architecture.draw_glazing(canvas, 208, 200, 114, 90, 19)
    canvas.draw_path("M244 166 q18-20 38 0 l10-9 v18 l-10-9 q-20 20-38 0", palette.WHITE)
    canvas.draw_rect(0, 288, 480, 8, palette.WOOD)
    canvas.draw_line("M0 274 h80 M10 274 v14 M40 274 v14 M70 274 v14", palette.WHITE, 2)
    figures.draw_people(canvas, "pointing", (458, 288, 0.9))
    figures.draw_people(canvas, "walking", (54, 288, 0.9))
    draw_sailboat(canvas, 520, 362, 0.9, palette.CORAL)
    landscape.draw_birds(canvas, 400, 110)
    for x in range(0, 170, 7):
        height = canvas.random.randint(24, 64)
        canvas.draw_line(f"M{x} 400 q0-{height - 10} 9-{height}", darken_color(palette.GREEN), 2)


def draw_research_vessel(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 500, 100, 260)
    landscape.draw_water(canvas, 260, 500)
    canvas.draw_line("M160 280 l-44-96 h22 l44 96 M116 184 v44", palette.AMBER, 5)
    canvas.draw_rect(104, 226, 24, 26, palette.CORAL, 8)
    canvas.draw_line("M340 176 V104 m-18 20 h36 m-28 18 h20", palette.WHITE, 4)
    canvas.draw_line("M340 106 L490 250", palette.WHITE, 0.8)
    canvas.draw_circle(374, 164, 11, palette.WHITE)
    canvas.draw_path("M256 222 l6-42 h24 v42 Z", palette.AMBER)
    architecture.draw_wall(canvas, 300, 176, 100, 46, palette.WHITE)
    architecture.draw_glazing(canvas, 308, 188, 92, 17, 15)
    architecture.draw_wall(canvas, 236, 220, 184, 62, palette.WHITE)
    for x in range(256, 410, 24):
        canvas.draw_circle(x, 243, 5.5, palette.SLATE)
    figures.draw_person(canvas, 206, 282, 0.9, "standing", palette.CORAL)
    figures.draw_person(canvas, 448, 264, 0.9, "pointing", palette.AMBER)
    canvas.draw_path(
        "M120 278 H330 l24-18 l146-12 q-14 50-50 82 H136 Z", darken_color(palette.BLUE)
    )
    canvas.draw_path("M132 316 H464 l-14 14 H136 Z", palette.CORAL)
    canvas.draw_line("M120 278 H330 l24-18 l146-12", palette.WHITE, 4)
    canvas.draw_line(f"M60 330 q15-7 30 0 {'t30 0 ' * 13}", palette.WHITE, 5)
    landscape.draw_birds(canvas, 150, 110)


def draw_kelp_forest(canvas: Canvas) -> None:
    canvas.draw_rect(0, 0, 600, 400, canvas.create_gradient("#62D2D0", "#1A86A8", "#12406F"))
    ray_fill = canvas.create_gradient(palette.WHITE, palette.WHITE, bottom_opacity=0)
    for x in (160, 280, 420):
        canvas.draw_path(f"M{x} 0 h46 l-30 360 h-120 Z", ray_fill, 0.25)
    canvas.draw_path("M0 400 V366 Q140 340 300 374 T600 356 V400 Z", palette.INK)
    stalks = ((130, "#1C8A93"), (470, "#1C8A93"), (40, palette.GREEN), (556, "#6FAE55"))
    for x, color in stalks:
        canvas.draw_line(f"M{x} 400 V70", color, 3)
        for index, y in enumerate(range(390, 60, -26)):
            angle_deg = canvas.random.uniform(25, 55) * (1 if index % 2 else -1)
            landscape.draw_frond(canvas, x, y, 0.95, angle_deg, color)
    for index, x in enumerate(range(180, 440, 14)):
        school_y = 300 if index % 2 else 60
        with canvas.move_origin(x, school_y + canvas.random.uniform(-24, 36)):
            color = canvas.random.choice((palette.AMBER, palette.GOLD, palette.CORAL))
            canvas.draw_path("M10 0 q-9-9-18 0 l-6-5 v10 l6-5 q9 9 18 0", color)
    with canvas.move_origin(296, 190, 1.25, -12):
        flippers = "M22 6 Q26 50-18 62 Q2 34 0 8 Z M-42 4 q-8 22-32 22 q6-18 18-28 Z"
        canvas.draw_path("M30-14 Q30-48 0-58 q10 24 6 44 Z", darken_color(palette.MINT))
        canvas.draw_path("M40-10 q20-14 36-8 q12 8 0 16 q-14 4-36 10 Z", palette.MINT)
        canvas.draw_circle(69, -12, 2, palette.INK)
        canvas.draw_ellipse(-4, 2, 52, 15, palette.CREAM)
        canvas.draw_path("M-62 2 C-40-46 34-46 50-2 Q0 10-62 2", palette.WOOD)
        plates = "M-42-12 l18 2 l14-10 l20 6 l16-6 M-24-10 l-4 14 M10-14 l4 17 M-10-20 v-12"
        canvas.draw_line(plates, palette.STONE, 1.6)
        canvas.draw_path(flippers, palette.MINT)
    landscape.draw_particles(canvas, (palette.GLASS,), 50, 2.4)
