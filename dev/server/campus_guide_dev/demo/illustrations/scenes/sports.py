"""Athletics venues."""

from campus_guide_dev.demo.illustrations import architecture, figures, landscape, palette
from campus_guide_dev.demo.illustrations.canvas import Canvas


def draw_stadium(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 300, 150, 200)
    for x in (90, 510):
        canvas.draw_line(f"M{x} 170 V70", palette.INK, 4)
        canvas.draw_rect(x - 27, 48, 54, 28, palette.INK, 3)
        canvas.draw_glow(x, 62, 90, palette.WHITE)
        with canvas.disable_ambient():
            for bulb_x in range(x - 18, x + 19, 12):
                canvas.draw_line(f"M{bulb_x} 56 h0.1 M{bulb_x} 68 h0.1", palette.WHITE, 8)
    canvas.draw_rect(0, 156, 600, 80, palette.SLATE)
    for y in range(164, 230, 15):
        figures.draw_crowd_row(canvas, y, 0.62)
    with canvas.disable_ambient():
        for index, x in enumerate(range(0, 600, 60)):
            canvas.draw_rect(x, 224, 60, 15, palette.AMBER if index % 2 else palette.BLUE)
        canvas.draw_rect(0, 239, 600, 161, "#4FA35A")
        for index in range(-4, 12, 2):
            canvas.draw_path(f"M{index * 60} 239 h60 L{index * 110 - 140} 400 h-110 Z", "#62B566")
        canvas.draw_line("M0 250 H600 M600 276 H400 l50 84 H600", palette.WHITE, 2, 0.85)
        canvas.draw_path("M520 300 v-76 l50 22 v96 Z", palette.WHITE, 0.3)
        canvas.draw_line("M520 300 v-76 l50 22 v96", palette.WHITE, 4)
        figures.draw_person(canvas, 500, 326, 1.45, "cheering", palette.CORAL)
        figures.draw_person(canvas, 110, 306, 1.3, "running", palette.AMBER)
        figures.draw_person(canvas, 370, 296, 1.2, "running", palette.WHITE)
        figures.draw_person(canvas, 190, 346, 1.8, "running", palette.WHITE)
        figures.draw_person(canvas, 290, 370, 2.3, "running", palette.AMBER)
        canvas.draw_circle(346, 356, 10, palette.WHITE)
        canvas.draw_path("M346 351 l5 4 l-2 6 h-6 l-2-6 Z", palette.INK)


def draw_basketball(canvas: Canvas) -> None:
    canvas.draw_rect(0, 0, 600, 270, canvas.create_gradient(palette.INK, palette.SLATE))
    for index, x in enumerate(range(40, 380, 66)):
        canvas.draw_path(
            f"M{x} 0 h42 v76 l-21 16 l-21-16 Z", palette.AMBER if index % 2 else palette.BLUE
        )
        canvas.draw_circle(x + 21, 48, 9, palette.WHITE)
    for y in range(170, 260, 25):
        figures.draw_crowd_row(canvas, y, 0.95)
    canvas.draw_rect(0, 0, 600, 246, palette.INK, opacity=0.3)
    canvas.draw_rect(0, 245, 600, 22, palette.BLUE)
    canvas.draw_rect(0, 267, 600, 133, canvas.create_gradient("#F3C584", "#DC9552"))
    canvas.draw_path("M600 300 H380 l20 56 H600 Z", palette.BLUE, 0.85)
    canvas.draw_line("M600 280 H330 C120 290 140 384 380 388 H600", palette.WHITE, 2.5)
    canvas.draw_line("M540 326 V150 l-50-30", palette.CONCRETE, 8)
    canvas.draw_path("M462 70 l46 12 v78 l-46-12 Z", palette.WHITE)
    canvas.draw_line("M475 112 l20 5 v26 l-20-5 Z", palette.CORAL, 2)
    net = "M438 142 l10 34 l8-34 l8 34 l12-34 M446 142 l10 34 l10-34 M443 160 h27"
    canvas.draw_line(net, palette.WHITE, 1.2)
    canvas.draw_line("M436 141 h44", palette.CORAL, 4)
    figures.draw_person(canvas, 150, 350, 2.4, "running", palette.AMBER)
    figures.draw_person(canvas, 400, 340, 2.4, "cheering", palette.WHITE)
    figures.draw_person(canvas, 296, 362, 3.2, "cheering", palette.AMBER)
    canvas.draw_glow(360, 146, 50, palette.AMBER)
    canvas.draw_circle(360, 146, 16, "#F08A3C")
    canvas.draw_line(
        "M344 146 h32 M360 130 v32 M349 135 q9 11 0 22 M371 135 q-9 11 0 22", palette.WALNUT
    )


def draw_rowing(canvas: Canvas) -> None:
    landscape.draw_sky(canvas, 380, 140, 230)
    landscape.draw_hills(canvas, 228)
    landscape.draw_pines(canvas, (30, 232, 1), (70, 232, 0.75), (520, 232, 0.7), (565, 232, 1))
    canvas.draw_rect(110, 189, 100, 43, palette.BRICK)
    architecture.draw_gable(canvas, 110, 190, 100, 32, palette.BRICK)
    for x in (138, 182):
        architecture.draw_door(canvas, x, 234, palette.SLATE)
    landscape.draw_water(canvas, 232, 380)
    landscape.draw_birds(canvas, 220, 100)
    for x, y, scale in ((440, 268, 0.45), (290, 322, 1.1)):
        with canvas.move_origin(x, y, scale):
            canvas.draw_ellipse(0, 14, 210, 6, palette.INK, 0.15)
            for seat_x in range(-105, 106, 70):
                figures.draw_seated_person(canvas, seat_x, 0, 1.8)
            canvas.draw_path("M-220-2 H220 Q170 11 120 11 H-120 Q-170 11-220-2", palette.GOLD)
            for seat_x in range(-105, 106, 70):
                canvas.draw_line(f"M{seat_x + 10}-12 l-52 46", palette.INK, 2.2)
                canvas.draw_ellipse(seat_x - 50, 42, 20, 3, palette.WHITE, 0.5)
                canvas.draw_line(f"M{seat_x - 40} 32 l-10 8", palette.CORAL, 7)


def draw_swimming_pool(canvas: Canvas) -> None:
    canvas.draw_rect(0, 0, 600, 400, canvas.create_gradient("#58CDE0", "#1E8FC9"))
    for _ in range(60):
        x, y = canvas.random.randint(40, 600), canvas.random.randint(0, 400)
        canvas.draw_line(f"M{x} {y} q10-7 20 0 t20 0", palette.WHITE, 1.4, 0.22)
    canvas.draw_rect(0, 0, 56, 400, palette.CREAM)
    canvas.draw_rect(50, 0, 8, 400, palette.WHITE)
    for lane, swimmer_x in enumerate((250, 410, 330, 200)):
        center_y = 50 + lane * 100
        canvas.draw_line(f"M110 {center_y} H600 M110 {center_y - 14} v28", palette.BLUE, 7, 0.4)
        canvas.draw_rect(16, center_y - 18, 44, 36, palette.SLATE, 5)
        for x in range(64, 600, 12):
            color = palette.CORAL if x // 60 % 2 else palette.WHITE
            canvas.draw_rect(x, center_y + 46, 10, 8, color, 3)
        skin = palette.SKIN_COLORS[lane]
        with canvas.move_origin(swimmer_x, center_y, 1.15):
            canvas.draw_path("M56 0 Q0-34-110-30 Q-70 0-110 30 Q0 34 56 0", palette.WHITE, 0.22)
            canvas.draw_line("M-22-5 l-28-3 l-24 2 M-22 5 l-26 2 l-24 6", skin, 8)
            canvas.draw_line("M16-9 l24-7 l26 4 M16 9 l-10 16 l-20-2", skin, 6.5)
            canvas.draw_rect(-10, -12, 32, 24, skin, 9)
            canvas.draw_rect(-28, -11, 36, 22, palette.INK, 8)
            canvas.draw_ellipse(31, 0, 10, 8.5, (palette.CORAL, palette.GOLD)[lane % 2])
            for _ in range(12):
                splash = (canvas.random.uniform(-100, -70), canvas.random.uniform(-16, 18))
                canvas.draw_circle(*splash, canvas.random.uniform(1, 4.5), palette.WHITE, 0.85)
