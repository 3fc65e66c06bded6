"""The older buildings of North Campus."""

from campus_guide_dev.demo.illustrations import architecture, figures, landscape, palette
from campus_guide_dev.demo.illustrations.canvas import Canvas
from campus_guide_dev.demo.illustrations.palette import darken_color, lighten_color


def draw_clock_tower(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 470, 90)
    landscape.draw_birds(canvas, 150, 110)
    landscape.draw_walkway(canvas, 300, 300)
    landscape.draw_trees(canvas, (105, 304, 1.1), (500, 304, 1.2))
    architecture.draw_clock_tower_hall(canvas, 300, 302, 1)
    landscape.draw_hedge(canvas, 136, 262, 308)
    landscape.draw_hedge(canvas, 346, 472, 308)
    landscape.draw_trees(canvas, (30, 350, 1.9), (575, 356, 2))
    figures.draw_lamp_post(canvas, 225, 352, 1)
    figures.draw_lamp_post(canvas, 375, 352, 1)
    figures.draw_people(canvas, "walking", (310, 336, 0.8), (272, 372, 1.15))
    landscape.draw_flowers(canvas, 60, 190, 404)
    landscape.draw_flowers(canvas, 420, 550, 404)


def draw_library(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 130, 130)
    landscape.draw_walkway(canvas, 300, 320)
    canvas.draw_rect(293, 62, 14, 22, palette.WHITE)
    canvas.draw_path("M290 63 l10-14 l10 14 Z", palette.TEAL)
    canvas.draw_path("M240 134 a60 56 0 0 1 120 0 Z", lighten_color(palette.TEAL, 0.2))
    canvas.draw_path("M300 78 a60 56 0 0 1 60 56 h-32 q0-40-28-56", palette.TEAL)
    canvas.draw_line("M300 79 q-30 16-32 55 M300 79 v55", palette.MINT, 1.2)
    architecture.draw_wall(canvas, 236, 134, 128, 60, palette.STONE)
    architecture.draw_windows(canvas, range(246, 350, 24), (144,), 16, is_arched=True)
    architecture.draw_wall(canvas, 105, 194, 390, 108, palette.CREAM)
    for first_x in (120, 390):
        columns = range(first_x, first_x + 90, 26)
        architecture.draw_windows(canvas, columns, (212,), 44, is_arched=True)
        architecture.draw_windows(canvas, columns, (270,), 16)
    architecture.draw_wall(canvas, 222, 196, 156, 100, darken_color(palette.STONE, 0.25))
    architecture.draw_door(canvas, 300, 290, palette.WALNUT)
    architecture.draw_columns(canvas, range(230, 371, 28), 202, 88)
    architecture.draw_gable(canvas, 218, 197, 164, 36, palette.STONE)
    canvas.draw_circle(300, 182, 7, palette.WHITE)
    architecture.draw_steps(canvas, 300, 290, 164, 5)
    landscape.draw_trees(canvas, (70, 314, 1.4), (530, 314, 1.3), (592, 362, 1.8), (4, 366, 1.6))
    figures.draw_people(canvas, "walking", (286, 338, 0.85), (340, 378, 1.2))
    figures.draw_bicycle(canvas, 170, 346, 1.1, palette.CORAL)
    figures.draw_bench(canvas, 450, 350, 1.2)


def draw_law_school(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 500, 120)
    landscape.draw_walkway(canvas, 300, 250)
    architecture.draw_hip_roof(canvas, 120, 160, 360, palette.SLATE)
    architecture.draw_wall(canvas, 120, 160, 360, 142, palette.BRICK)
    for first_x in (134, 424):
        architecture.draw_windows(canvas, range(first_x, first_x + 40, 26), (178, 218, 258), 24)
    architecture.draw_wall(canvas, 192, 148, 216, 140, darken_color(palette.BRICK, 0.3))
    architecture.draw_door(canvas, 300, 284, palette.INK)
    for banner_x in (208, 248, 328, 368):
        color = palette.BLUE if banner_x in (208, 368) else palette.AMBER
        canvas.draw_path(f"M{banner_x + 2} 166 h20 v68 l-10-8 l-10 8 Z", color)
        canvas.draw_circle(banner_x + 12, 188, 5, palette.WHITE)
    architecture.draw_columns(canvas, range(200, 401, 40), 160, 124)
    canvas.draw_rect(188, 144, 224, 16, palette.CREAM)
    architecture.draw_gable(canvas, 186, 144, 228, 52, palette.STONE)
    scales = "M300 110 v26 M284 116 h32 M284 116 l-6 12 h12 Z M316 116 l-6 12 h12 Z"
    canvas.draw_line(scales, palette.WALNUT, 1.6)
    architecture.draw_steps(canvas, 300, 284, 224, 7)
    landscape.draw_trees(canvas, (66, 322, 1.7), (540, 326, 1.8))
    figures.draw_people(canvas, "standing", (350, 308, 0.8), (366, 308, 0.76))
    figures.draw_people(canvas, "walking", (250, 372, 1.2))
    landscape.draw_falling_leaves(canvas, 24)


def draw_chapel(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 130, 200)
    landscape.draw_birds(canvas, 400, 90)
    landscape.draw_walkway(canvas, 330, 240)
    landscape.draw_pines(canvas, (170, 302, 1.3), (500, 304, 1.6), (545, 310, 1.2))
    architecture.draw_hip_roof(canvas, 340, 238, 130, palette.SLATE)
    architecture.draw_wall(canvas, 340, 238, 130, 64, palette.STONE)
    architecture.draw_windows(canvas, range(396, 456, 24), (254,), 32, is_arched=True)
    architecture.draw_wall(canvas, 222, 146, 52, 156, palette.STONE)
    canvas.draw_path("M220 144 L248 36 l28 108 Z", palette.SLATE)
    canvas.draw_path("M248 144 V36 l28 108 Z", palette.INK, 0.3)
    architecture.draw_arch(canvas, 236, 160, 24, 38, palette.INK)
    canvas.draw_path("M240 190 q3-3 3-10 a5 5 0 0 1 10 0 q0 7 3 10 Z", palette.GOLD)
    architecture.draw_windows(canvas, range(242, 243), (226,), 40, is_arched=True)
    canvas.draw_rect(274, 207, 112, 95, palette.CREAM)
    architecture.draw_gable(canvas, 274, 208, 112, 66, palette.CREAM)
    canvas.draw_circle(330, 214, 27, palette.SLATE)
    for index in range(12):
        with canvas.move_origin(330, 214, angle_deg=index * 30):
            canvas.draw_ellipse(0, -15, 4, 9, palette.ACCENT_COLORS[index % 4])
    canvas.draw_circle(330, 214, 5, palette.GOLD)
    architecture.draw_door(canvas, 330, 302, palette.BRICK)
    landscape.draw_hedge(canvas, 200, 300, 308)
    landscape.draw_trees(canvas, (50, 346, 2))
    figures.draw_people(canvas, "walking", (268, 366, 1.1))
    landscape.draw_flowers(canvas, 370, 600, 404)


def draw_residence_hall(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 90, 210)
    landscape.draw_walkway(canvas, 300, 350)
    for chimney_x in (214, 372):
        architecture.draw_wall(canvas, chimney_x, 116, 16, 40, palette.BRICK)
    architecture.draw_hip_roof(canvas, 120, 166, 360, palette.SLATE)
    architecture.draw_wall(canvas, 120, 166, 360, 136, palette.BRICK)
    for x in (214, 362):
        architecture.draw_windows(canvas, range(x - 6, x + 30, 26), (182, 220, 258), 22)
    for x in (112, 260, 408):
        architecture.draw_wall(canvas, x, 152, 80, 150, lighten_color(palette.BRICK, 0.18))
        architecture.draw_gable(canvas, x, 151, 80, 46, palette.CREAM)
        canvas.draw_circle(x + 40, 133, 6, palette.SLATE)
        rows = (172, 214) if x == 260 else (172, 214, 256)
        architecture.draw_windows(canvas, range(x + 14, x + 60, 20), rows, 26)
    architecture.draw_door(canvas, 300, 302, palette.TEAL)
    landscape.draw_hedge(canvas, 116, 266, 308)
    landscape.draw_hedge(canvas, 342, 496, 308)
    landscape.draw_trees(canvas, (550, 330, 1.9), (20, 350, 1.4))
    figures.draw_lamp_post(canvas, 246, 356, 1.2)
    figures.draw_bicycle(canvas, 180, 350, 1.1, palette.GOLD)
    figures.draw_people(canvas, "walking", (330, 366, 1.1), (356, 370, 1.15))


def draw_observatory(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 110, 84)
    canvas.draw_glow(430, 110, 190, palette.PLUM)
    with canvas.disable_ambient():
        canvas.draw_line(
            "M440 70 l30 22 l32-6 l20 28 l38 4 l-6 30 l-34-4 l2-30", palette.GLASS, 0.7
        )
        canvas.draw_line("M190 60 l56-24", palette.WHITE, 1.4, 0.7)
    landscape.draw_hills(canvas, 330)
    canvas.draw_path("M0 400 V332 Q300 240 600 330 V400 Z", canvas.lighting.ground)
    architecture.draw_wall(canvas, 330, 246, 110, 54, palette.BRICK)
    architecture.draw_windows(canvas, range(382, 424, 24), (262,), 22, is_arched=True)
    with canvas.disable_ambient():
        canvas.draw_path(
            "M222 206 a78 78 0 0 1 156 0 Z", canvas.create_gradient("#DCE4FA", "#8E9BD4")
        )
        canvas.draw_path("M306 206 q0-50-14-77 q16-3 30 2 q20 30 20 75 Z", palette.AMBER)
        canvas.draw_line("M286 130 q-34 24-36 76", "#7C89C4", 1)
    with canvas.move_origin(318, 186, angle_deg=36):
        canvas.draw_rect(-8, -84, 16, 90, palette.WHITE, 2)
        canvas.draw_rect(-11, -92, 22, 14, palette.GOLD, 2)
    architecture.draw_wall(canvas, 226, 206, 148, 96, palette.CREAM)
    for x in (246, 342):
        architecture.draw_windows(canvas, range(x, x + 1), (236,), 32, is_arched=True)
    canvas.draw_glow(300, 290, 50, palette.GOLD)
    with canvas.disable_ambient():
        architecture.draw_arch(canvas, 287, 262, 26, 40, palette.GOLD)
    architecture.draw_steps(canvas, 300, 302, 36, 8)
    landscape.draw_pines(canvas, (150, 320, 1), (60, 380, 1.8), (490, 330, 1.1), (560, 390, 2))
    figures.draw_people(canvas, "pointing", (196, 364, 1.2))
    figures.draw_people(canvas, "standing", (174, 366, 1.1))
