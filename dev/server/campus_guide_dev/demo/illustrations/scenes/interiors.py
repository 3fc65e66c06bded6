"""Rooms for study, research and the arts."""

from campus_guide_dev.demo.illustrations import architecture, figures, landscape, palette
from campus_guide_dev.demo.illustrations.canvas import Canvas
from campus_guide_dev.demo.illustrations.palette import darken_color, lighten_color


def draw_room(canvas: Canvas, wall_color: str, floor_color: str) -> None:
    canvas.draw_rect(
        0, 0, 600, 310, canvas.create_gradient(darken_color(wall_color, 0.1), wall_color)
    )
    canvas.draw_rect(
        0, 310, 600, 90, canvas.create_gradient(floor_color, darken_color(floor_color))
    )
    canvas.draw_rect(0, 304, 600, 7, lighten_color(wall_color, 0.5))


def draw_bookcase(canvas: Canvas, x: int) -> None:
    canvas.draw_rect(x, 40, 180, 270, palette.WALNUT, 3)
    for shelf_y in range(90, 310, 43):
        canvas.draw_rect(x + 7, shelf_y - 38, 166, 38, darken_color(palette.WALNUT, 0.5))
        for book_x in range(x + 10, x + 166, 9):
            height = canvas.random.randint(22, 34)
            color = darken_color(canvas.random.choice(palette.ACCENT_COLORS), 0.12)
            canvas.draw_rect(book_x, shelf_y - height, 8, height, color, 1)


def draw_reading_room(canvas: Canvas) -> None:
    draw_room(canvas, palette.STONE, palette.WOOD)
    draw_bookcase(canvas, 20)
    draw_bookcase(canvas, 400)
    architecture.draw_arch(canvas, 222, 28, 156, 236, palette.WHITE)
    architecture.draw_arch(canvas, 230, 36, 140, 220, canvas.create_gradient(*canvas.lighting.sky))
    landscape.draw_trees(canvas, (268, 256, 0.9), (330, 256, 1))
    canvas.draw_line("M277 42 V256 M323 42 V256 M230 106 h140 M230 180 h140", palette.WHITE, 3)
    canvas.draw_path("M230 256 h140 l110 144 H120 Z", palette.LAMPLIGHT, 0.25)
    for x in (140, 300, 460):
        figures.draw_seated_person(canvas, x, 326, 3)
        canvas.draw_path(f"M{x} 326 l-28-3 v-20 q16-3 28 4 q12-7 28-4 v20 Z", palette.CREAM)
        canvas.draw_line(f"M{x} 308 v17", palette.WOOD)
    for x in (220, 380):
        canvas.draw_glow(x, 300, 50, palette.GOLD)
        canvas.draw_line(f"M{x} 290 v34 m-10 0 h20", palette.AMBER, 3.5)
        canvas.draw_path(f"M{x - 22} 294 q0-16 22-16 t22 16 Z", palette.TEAL)
    canvas.draw_rect(70, 338, 460, 62, darken_color(palette.WALNUT))
    canvas.draw_rect(54, 325, 492, 15, lighten_color(palette.WOOD, 0.15), 3)


def draw_flask(canvas: Canvas, x: float, y: float, scale: float, color: str) -> None:
    with canvas.move_origin(x, y, scale):
        canvas.draw_path(
            "M-5-46 h10 v18 L20-4 q1 4-3 4 H-17 q-4 0-3-4 L-5-28 Z", palette.WHITE, 0.85
        )
        canvas.draw_path("M-10-17 h20 L18-4 q0 2-2 2 H-16 q-2 0-2-2 Z", color)
        canvas.draw_line("M-6-46 h12", palette.WHITE, 2.4)
        canvas.draw_line("M-3-9 h0.1 M5-12 h0.1", palette.WHITE, 2.6)


def draw_chemistry_lab(canvas: Canvas) -> None:
    draw_room(canvas, "#5DB8B0", palette.CONCRETE)
    canvas.draw_rect(200, 50, 220, 130, palette.WHITE, 6)
    for x, y in ((262, 108), (304, 108), (325, 144)):
        canvas.draw_line(f"M{x} {y - 46} l21 12 v24 l-21 12 l-21-12 v-24 Z", palette.SLATE, 2.4)
    canvas.draw_line("M325 74 l24-8 l22 14 l24-6", palette.SLATE, 2.4)
    canvas.draw_circle(349, 66, 6, palette.CORAL)
    canvas.draw_circle(395, 74, 6, palette.BLUE)
    for shelf_x in (24, 446):
        for y in (100, 170):
            canvas.draw_rect(shelf_x, y, 130, 6, palette.CREAM, 2)
            for x in range(shelf_x + 22, shelf_x + 120, 43):
                draw_flask(canvas, x, y, 0.85, canvas.random.choice(palette.ACCENT_COLORS[:-1]))
    figures.draw_person(canvas, 226, 378, 4.6, "pointing", palette.WHITE)
    canvas.draw_rect(212, 185, 33, 10, palette.GLASS, 5, 0.85)
    draw_flask(canvas, 308, 212, 0.9, palette.PLUM)
    canvas.draw_rect(0, 312, 600, 88, palette.CREAM)
    for x in range(14, 600, 118):
        canvas.draw_rect(x, 330, 100, 70, palette.WHITE, 4)
        canvas.draw_rect(x + 36, 342, 28, 4, palette.SLATE, 2)
    canvas.draw_rect(0, 300, 600, 15, palette.INK)
    draw_flask(canvas, 110, 300, 1.9, palette.CORAL)
    draw_flask(canvas, 360, 300, 1.4, palette.AMBER)
    canvas.draw_line("M486 294 c40-10 34-62-4-66 M440 272 h50", palette.INK, 9)
    canvas.draw_line("M488 204 l-24 48", palette.WHITE, 16)
    canvas.draw_rect(446, 290, 70, 10, palette.INK, 4)


def draw_lecture_hall(canvas: Canvas) -> None:
    draw_room(canvas, "#E9B87C", palette.WOOD)
    for x in range(10, 600, 20):
        canvas.draw_rect(x, 0, 2, 304, palette.WALNUT, opacity=0.15)
    canvas.draw_rect(94, 44, 412, 182, palette.WALNUT, 5)
    canvas.draw_rect(102, 52, 396, 166, "#24564F")
    canvas.draw_line("M270 74 V190 H476", palette.WHITE, 1.6)
    curve = "M276 188 C340 188 340 86 372 86 S404 188 470 188"
    canvas.draw_path(f"{curve} Z", palette.GOLD, 0.2)
    canvas.draw_line(curve, palette.GOLD, 2.6)
    canvas.draw_line(
        "M140 74 h-16 l10 12 l-10 12 h16 M152 86 h22 m10-3 h10 m-10 6 h10 m10-3 h34",
        palette.WHITE,
        2,
    )
    canvas.draw_line("M124 170 h56 v-50 Z M172 170 v-8 h8", palette.PINK, 2)
    figures.draw_person(canvas, 226, 312, 3, "pointing", palette.CORAL)
    canvas.draw_path("M400 312 v-56 l-8-14 h76 l-8 14 v56 Z", palette.WALNUT)
    canvas.draw_circle(430, 274, 10, palette.AMBER)
    for y, scale, first_x in ((346, 2.1, 24), (392, 2.7, 60)):
        for x in range(first_x, 640, round(30 * scale)):
            figures.draw_seated_person(canvas, x, y, scale)
            with canvas.move_origin(x, y, scale):
                # Hair covers the head, because the students are seen from behind.
                canvas.draw_circle(0, -18.6, 4.8, canvas.random.choice(palette.HAIR_COLORS))
                canvas.draw_rect(-13, -5, 26, 34, darken_color(palette.BLUE, 1 - scale / 3.2), 4)


def draw_gallery(canvas: Canvas) -> None:
    draw_room(canvas, "#F6E6DA", "#D9A873")
    canvas.draw_rect(0, 24, 600, 4, palette.INK)
    for x, y, width, height in ((40, 120, 110, 130), (196, 76, 208, 170), (450, 110, 110, 140)):
        center_x = x + width / 2
        canvas.draw_path(f"M{center_x} 30 l{width * 0.8} 274 h{-width * 1.6} Z", palette.WHITE, 0.4)
        canvas.draw_rect(center_x - 6, 26, 12, 16, palette.INK, 3)
        canvas.draw_rect(x - 4, y - 4, width + 8, height + 8, palette.INK)
        canvas.draw_rect(x, y, width, height, palette.WHITE)
    canvas.draw_rect(204, 84, 192, 154, palette.AMBER)
    canvas.draw_circle(330, 140, 38, palette.CORAL)
    canvas.draw_path("M204 238 V160 Q250 110 300 180 T396 176 V238 Z", palette.TEAL)
    canvas.draw_path("M204 238 V210 Q290 170 396 226 V238 Z", palette.INK)
    for index, color in enumerate((palette.PLUM, palette.CORAL, palette.GOLD, palette.WHITE)):
        architecture.draw_arch(
            canvas, 50 + index * 11, 136 + index * 14, 90 - index * 22, 104 - index * 14, color
        )
    canvas.draw_rect(458, 118, 94, 124, palette.BLUE)
    for angle_deg in (-24, 0, 24):
        landscape.draw_frond(
            canvas, 505, 234, 1.5, angle_deg, palette.PINK if angle_deg else palette.WHITE
        )
    figures.draw_people(canvas, "pointing", (176, 362, 2.9))
    figures.draw_people(canvas, "standing", (410, 356, 2.7), (452, 360, 2.5))
    canvas.draw_line("M250 380 v-24 M340 380 v-24", palette.INK, 4)
    canvas.draw_rect(234, 344, 122, 14, palette.CORAL, 6)


def draw_concert(canvas: Canvas) -> None:
    draw_room(canvas, "#3A2A6B", palette.WOOD)
    beam_fill = canvas.create_gradient(palette.LAMPLIGHT, palette.AMBER, bottom_opacity=0.2)
    for source_x, x in ((120, 230), (480, 400)):
        canvas.draw_path(f"M{source_x} 0 h14 L{x + 110} 328 h-220 Z", beam_fill, 0.45)
        canvas.draw_ellipse(x, 328, 110, 13, palette.LAMPLIGHT, 0.6)
    figures.draw_person(canvas, 146, 326, 2.3, "pointing", palette.WHITE)
    canvas.draw_path("M186 250 L318 186 l3 6 L206 250 Z", palette.INK)
    canvas.draw_path("M176 246 H318 q12 14 0 28 H166 v-12 h10 Z", palette.INK)
    canvas.draw_line("M188 274 v50 M306 274 v50 M290 204 v44", palette.INK, 5)
    canvas.draw_rect(164, 258, 18, 4, palette.WHITE)
    figures.draw_person(canvas, 366, 330, 2.6, "standing", palette.CORAL)
    canvas.draw_line("M388 330 V236 l-8-8", palette.INK, 2.4)
    figures.draw_person(canvas, 436, 326, 2.5, "pointing", palette.TEAL)
    with canvas.move_origin(454, 324, angle_deg=10):
        body = "M0-4 C-34-4-24-36-13-42 C-26-66-10-72 0-72 S26-66 13-42 C24-36 34-4 0-4"
        canvas.draw_path(body, palette.AMBER)
        canvas.draw_line("M0 0 V-116", palette.WALNUT, 3.4)
    for x, y in ((250, 140), (310, 110), (372, 146)):
        canvas.draw_line(f"M{x} {y} v-22 l16-4 v22", palette.GOLD, 2)
        canvas.draw_line(f"M{x - 4} {y} h1 M{x + 12} {y - 4} h1", palette.GOLD, 8)
    for index, x in enumerate((60, 40, 20, 0, 540, 560, 580, 600)):
        canvas.draw_rect(x - 13, 0, 26, 330, darken_color("#C8384B", 0.25 * (index % 2)), 12)
    for x in range(50, 600, 100):
        canvas.draw_ellipse(x, 6, 62, 36, "#C8384B")
    canvas.draw_rect(0, 346, 600, 54, darken_color(palette.PLUM, 0.5))
    for x in range(16, 620, 44):
        canvas.draw_circle(x, canvas.random.uniform(362, 370), 13, "#151A33")
        canvas.draw_ellipse(x, 402, 24, 24, "#151A33")
