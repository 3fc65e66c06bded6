"""Streets and the Downtown campus."""

from campus_guide_dev.demo.illustrations import architecture, figures, landscape, palette
from campus_guide_dev.demo.illustrations.canvas import Canvas


def draw_street(canvas: Canvas) -> None:
    canvas.draw_rect(0, 316, 600, 22, palette.CONCRETE)
    canvas.draw_rect(0, 338, 600, 62, canvas.create_gradient(palette.SLATE, palette.INK))
    for x in range(10, 600, 70):
        canvas.draw_rect(x, 378, 38, 3, palette.CREAM, 1.5)


def draw_downtown_skyline(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 470, 190)
    architecture.draw_skyline(canvas, 300, 170, "#C98AB0")
    canvas.draw_path("M226 110 v-22 h10 v-16 h9 l5-40 l5 40 h9 v16 h10 v22 Z", palette.CREAM)
    architecture.draw_wall(canvas, 216, 108, 68, 192, palette.STONE)
    architecture.draw_windows(canvas, range(226, 270, 18), (122, 148, 174, 200, 226), 16)
    canvas.draw_path("M304 300 V126 l70-34 V300 Z", palette.BLUE)
    architecture.draw_glazing(canvas, 312, 134, 54, 166, 9)
    architecture.draw_skyline(canvas, 300, 100, palette.SLATE)
    landscape.draw_water(canvas, 300, 470)
    for x in range(0, 600, 150):
        canvas.draw_path(f"M{x} 288 h151 v52 h-12 q-63-76-127 0 h-12 Z", palette.BRICK)
        canvas.draw_rect(x - 12, 340, 24, 18, palette.INK, opacity=0.3)
        figures.draw_lamp_post(canvas, x, 286, 0.6)
    canvas.draw_rect(0, 284, 600, 6, palette.CREAM)
    figures.draw_people(canvas, "walking", (200, 284, 0.5), (380, 284, 0.5), (394, 284, 0.5))


def draw_downtown_street(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 520, 50)
    architecture.draw_skyline(canvas, 300, 250, palette.SLATE)
    for x, y, color in ((-4, 130, palette.TEAL), (434, 144, palette.AMBER)):
        architecture.draw_wall(canvas, x, y, 170, 316 - y, color)
        architecture.draw_windows(canvas, range(x + 20, x + 150, 29), (y + 20, y + 60), 26)
        architecture.draw_glazing(canvas, x + 16, 262, 136, 48, 34)
        canvas.draw_path(f"M{x + 16} 246 h136 l8 20 H{x + 8} Z", palette.CORAL)
    canvas.draw_path("M230 96 v-14 h30 q40-34 80 0 h30 v14 Z", palette.CREAM)
    architecture.draw_wall(canvas, 168, 96, 264, 220, palette.BRICK)
    for first_x in (190, 342):
        architecture.draw_windows(
            canvas, range(first_x, first_x + 70, 28), (126,), 56, is_arched=True
        )
    architecture.draw_glazing(canvas, 210, 250, 180, 66, 30)
    draw_street(canvas)
    canvas.draw_glow(300, 230, 170, palette.AMBER)
    with canvas.disable_ambient():
        canvas.draw_rect(282, 88, 36, 124, palette.CORAL, 16)
        for y in (114, 146, 178):
            star = f"M300 {y - 12} l3 9 h9 l-7 6 l3 9 l-8-5 l-8 5 l3-9 l-7-6 h9 Z"
            canvas.draw_path(star, palette.LAMPLIGHT)
        canvas.draw_rect(184, 204, 232, 48, palette.CORAL, 6)
        canvas.draw_rect(196, 215, 208, 26, palette.WHITE, 2)
        canvas.draw_line("M232 223 h50 m10 0 h26 m10 0 h40 M256 233 h36 m10 0 h42", palette.INK, 4)
        for x in range(192, 412, 12):
            canvas.draw_line(f"M{x} 209 h0.1 M{x} 247 h0.1", palette.LAMPLIGHT, 4)
    figures.draw_lamp_post(canvas, 150, 332, 1.4)
    figures.draw_lamp_post(canvas, 450, 332, 1.4)
    figures.draw_people(canvas, "standing", (236, 328, 1.1), (258, 329, 1.05), (350, 328, 1.1))
    figures.draw_people(canvas, "walking", (80, 330, 1.1), (510, 331, 1.1))


def draw_shuttle(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 500, 90)
    architecture.draw_clock_tower_hall(canvas, 250, 290, 0.85)
    landscape.draw_trees(canvas, (50, 314, 1.8), (470, 310, 1.4), (580, 314, 1.8))
    draw_street(canvas)
    canvas.draw_line("M500 332 V240", palette.INK, 3)
    canvas.draw_circle(500, 236, 15, palette.AMBER)
    canvas.draw_rect(493, 228, 14, 15, palette.WHITE, 3)
    canvas.draw_rect(495, 231, 10, 6, palette.INK, 1)
    figures.draw_people(canvas, "standing", (472, 333, 1.35), (530, 333, 1.3))
    canvas.draw_ellipse(270, 366, 180, 6, palette.INK, 0.5)
    canvas.draw_rect(150, 226, 150, 14, palette.CONCRETE, 6)
    canvas.draw_rect(100, 236, 340, 114, palette.WHITE, 16)
    canvas.draw_path("M100 308 H440 v30 q0 12-12 12 H112 q-12 0-12-12 Z", palette.BLUE)
    canvas.draw_rect(100, 306, 340, 6, palette.AMBER)
    for x in range(114, 340, 58):
        canvas.draw_rect(x, 252, 52, 44, palette.GLASS, 5)
        figures.draw_seated_person(canvas, x + 26, 296, 1.3)
    architecture.draw_glazing(canvas, 354, 252, 36, 90, 18)
    canvas.draw_path("M400 252 h32 q8 10 8 50 l-40-6 Z", palette.SLATE)
    canvas.draw_rect(430, 322, 10, 9, palette.GOLD, 3)
    for x in (166, 316):
        for radius, color in ((21, palette.INK), (11, palette.CONCRETE), (4, palette.SLATE)):
            canvas.draw_circle(x, 347, radius, color)
