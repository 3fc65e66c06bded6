"""The newer buildings of North Campus."""

from campus_guide_dev.demo.illustrations import architecture, figures, landscape, palette
from campus_guide_dev.demo.illustrations.canvas import Canvas


def draw_science_hall(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 110, 80)
    landscape.draw_walkway(canvas, 300, 230)
    for vent_x in (372, 392, 412):
        canvas.draw_rect(vent_x, 110, 9, 32, palette.SLATE, 2)
    architecture.draw_wall(canvas, 110, 170, 150, 132, palette.CREAM)
    architecture.draw_wall(canvas, 340, 138, 150, 164, palette.CORAL)
    for y in (188, 226, 264):
        architecture.draw_glazing(canvas, 120, y, 130, 22, 13)
    architecture.draw_windows(canvas, range(364, 470, 24), (156, 192, 228, 264), 24)
    architecture.draw_glazing(canvas, 250, 110, 100, 192)
    canvas.draw_rect(242, 102, 116, 9, palette.WHITE)
    canvas.draw_rect(262, 262, 76, 6, palette.WHITE)
    canvas.draw_rect(284, 268, 32, 34, palette.SLATE)
    for angle_deg in (0, 60, 120):
        with canvas.move_origin(300, 178, angle_deg=angle_deg):
            canvas.draw_line("M-36 0 a36 13 0 0 1 72 0 a36 13 0 0 1-72 0", palette.WHITE, 2.6)
    canvas.draw_circle(300, 178, 6, palette.AMBER)
    landscape.draw_hedge(canvas, 110, 256, 308)
    landscape.draw_trees(canvas, (56, 324, 1.6), (520, 316, 1.2), (580, 360, 1.8))
    figures.draw_people(canvas, "walking", (290, 332, 0.8), (220, 380, 1.25))
    figures.draw_bench(canvas, 410, 352, 1.2)


def draw_engineering(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 380, 110)
    for x, hub_y, rotor_deg in ((500, 110, 20), (566, 170, 70)):
        canvas.draw_path(f"M{x - 4} 300 L{x - 1} {hub_y} h2 L{x + 4} 300 Z", palette.WHITE)
        for blade_deg in (0, 120, 240):
            with canvas.move_origin(x, hub_y, (300 - hub_y) / 190, rotor_deg + blade_deg):
                canvas.draw_path("M-2 0 L0-66 Q8-14 2 0 Z", palette.WHITE)
    landscape.draw_walkway(canvas, 330, 380)
    for x in range(230, 440, 55):
        canvas.draw_path(f"M{x} 206 v-36 l55 36 Z", palette.AMBER)
        canvas.draw_line(f"M{x + 3} 167 l47 31", palette.BLUE, 5)
    canvas.draw_rect(230, 205, 220, 97, palette.AMBER)
    architecture.draw_glazing(canvas, 240, 222, 200, 80, 40)
    canvas.draw_line(
        "M240 222 l20 26 l20-26 l20 26 l20-26 l20 26 l20-26 l20 26 l20-26 l20 26 l20-26",
        palette.WHITE,
        2,
    )
    canvas.draw_rect(240, 247, 200, 3, palette.WHITE)
    canvas.draw_rect(314, 266, 32, 36, palette.INK)
    architecture.draw_wall(canvas, 110, 112, 122, 190, palette.SLATE)
    for y in (206, 240, 274):
        architecture.draw_glazing(canvas, 122, y, 96, 20, 16)
    for angle_deg in range(0, 180, 45):
        with canvas.move_origin(170, 160, angle_deg=angle_deg):
            canvas.draw_rect(-6, -30, 12, 60, palette.GOLD, 2)
    canvas.draw_circle(170, 160, 23, palette.GOLD)
    canvas.draw_circle(170, 160, 10, palette.SLATE)
    landscape.draw_trees(canvas, (50, 330, 1.6), (480, 314, 0.9))
    figures.draw_people(canvas, "walking", (366, 372, 1.2))
    figures.draw_bicycle(canvas, 190, 346, 1.1, palette.CORAL)
    figures.draw_bicycle(canvas, 244, 348, 1.1, palette.BLUE)


def draw_medical_center(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 510, 80)
    landscape.draw_walkway(canvas, 290, 300)
    for x, y, width in ((100, 184, 130), (350, 150, 150)):
        architecture.draw_wall(canvas, x, y, width, 302 - y, palette.CONCRETE)
        for band_y in range(y + 16, 284, 34):
            architecture.draw_glazing(canvas, x + 10, band_y, width - 20, 19)
    landscape.draw_hedge(canvas, 376, 490, 148)
    architecture.draw_wall(canvas, 220, 76, 140, 226, palette.WHITE)
    architecture.draw_glazing(canvas, 240, 146, 100, 156)
    canvas.draw_circle(290, 113, 23, palette.TEAL)
    canvas.draw_line("M290 101 v24 M278 113 h24", palette.WHITE, 8)
    canvas.draw_rect(272, 268, 36, 34, palette.SLATE)
    canvas.draw_line("M222 262 v40 M358 262 v40", palette.SLATE, 3)
    canvas.draw_rect(208, 252, 164, 11, palette.TEAL, 4)
    landscape.draw_trees(canvas, (60, 320, 1.4), (540, 326, 1.5))
    landscape.draw_hedge(canvas, 384, 500, 308)
    figures.draw_person(canvas, 284, 362, 1.15, "standing", palette.MINT)
    figures.draw_person(canvas, 312, 364, 1.2, "pointing", palette.GLASS)
    figures.draw_bench(canvas, 160, 348, 1.2)
    landscape.draw_flowers(canvas, 420, 600, 404)


def draw_student_union(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 520, 200)
    landscape.draw_trees(canvas, (70, 304, 1.5))
    canvas.draw_path("M120 302 V170 Q210 120 300 156 T480 150 V302 Z", palette.WOOD)
    architecture.draw_glazing(canvas, 140, 186, 320, 116)
    canvas.draw_line("M104 178 Q210 112 300 154 T498 140", palette.WHITE, 12)
    figures.draw_people(canvas, "standing", (190, 240, 0.7), (206, 240, 0.66), (390, 240, 0.7))
    canvas.draw_rect(130, 240, 340, 7, palette.WHITE)
    canvas.draw_rect(0, 302, 600, 98, canvas.create_gradient(palette.STONE, palette.WOOD))
    canvas.draw_path("M140 302 h320 l90 98 H50 Z", palette.LAMPLIGHT, 0.35)
    for x, color in ((130, palette.CORAL), (300, palette.TEAL), (470, palette.CORAL)):
        figures.draw_people(canvas, "standing", (x - 32, 368, 1.2), (x + 32, 368, 1.15))
        canvas.draw_line(f"M{x} 368 V290 m-18 52 h36", palette.INK, 3)
        canvas.draw_path(f"M{x - 52} 304 q52-50 104 0 Z", color)
        canvas.draw_path(f"M{x - 18} 304 q18-50 36 0 Z", palette.WHITE)
    figures.draw_garland(canvas, 50, 44)


def draw_conservatory(canvas: Canvas) -> None:
    landscape.draw_grounds(canvas, 480, 90)
    landscape.draw_walkway(canvas, 300, 300)
    glass = canvas.create_gradient("#E3F7F0", palette.MINT)
    wings = "M110 290 V250 q0-46 56-46 H434 q56 0 56 46 V290 Z"
    dome = "M222 290 V186 Q222 116 300 100 Q378 116 378 186 V290 Z"
    canvas.draw_path(wings, glass)
    canvas.draw_line(wings, palette.WHITE, 4)
    canvas.draw_path(dome, glass)
    canvas.draw_line("M300 290 q-8-60 0-116", palette.WOOD, 6)
    for angle_deg in range(-120, 121, 40):
        landscape.draw_frond(canvas, 300, 176, 0.95, angle_deg, palette.GREEN)
    for x in (150, 196, 252, 348, 404, 450):
        landscape.draw_plant(canvas, x, 290, 0.9)
    canvas.draw_line(dome, palette.WHITE, 4)
    ribs = (
        "M300 100 Q248 126 248 186 V290 M300 100 Q352 126 352 186 V290 M222 186 h156 M110 246 h380"
    )
    canvas.draw_line(ribs, palette.WHITE, 2)
    canvas.draw_line(
        "M300 100 Q276 130 276 186 V290 M300 100 Q324 130 324 186 V290", palette.WHITE, 1.4
    )
    for x in (138, 166, 194, 406, 434, 462):
        canvas.draw_line(f"M{x} 208 V290", palette.WHITE, 1.4)
    canvas.draw_path("M288 102 v-12 l12-16 l12 16 v12 Z", palette.WHITE)
    architecture.draw_wall(canvas, 106, 286, 388, 17, palette.BRICK)
    architecture.draw_door(canvas, 300, 303, palette.TEAL)
    landscape.draw_trees(canvas, (46, 326, 1.6), (560, 330, 1.7))
    figures.draw_people(canvas, "pointing", (290, 366, 1.15))
    for y in (372, 404):
        landscape.draw_flowers(canvas, 0, 200, y)
        landscape.draw_flowers(canvas, 404, 600, y)
