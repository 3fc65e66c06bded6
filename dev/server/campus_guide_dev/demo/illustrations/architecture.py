"""Parts of buildings. An (x, y) argument is the top left corner unless stated otherwise."""

from campus_guide_dev.demo.illustrations import palette
from campus_guide_dev.demo.illustrations.canvas import Canvas
from campus_guide_dev.demo.illustrations.palette import darken_color, lighten_color

LIT_WINDOW_RATIO = 0.75


def draw_arch(canvas: Canvas, x: float, y: float, width: float, height: float, fill: str) -> None:
    outline = f"M{x} {y + height} V{y + width / 2} a1 1 0 0 1 {width} 0 V{y + height} Z"
    canvas.draw_path(outline, fill)


def draw_wall(canvas: Canvas, x: float, y: float, width: float, height: float, color: str) -> None:
    """Draw a wall with a cornice and a shaded right edge."""
    canvas.draw_rect(x, y, width, height, canvas.create_gradient(color, darken_color(color, 0.08)))
    canvas.draw_rect(x + width - 6, y, 6, height, palette.INK, opacity=0.12)
    canvas.draw_rect(x, y, width, 7, palette.INK, opacity=0.14)
    canvas.draw_rect(x - 3, y - 2, width + 6, 5, lighten_color(color, 0.65))


def draw_hip_roof(canvas: Canvas, x: float, eave_y: float, width: float, color: str) -> None:
    canvas.draw_path(f"M{x - 6} {eave_y} l24-26 h{width - 36} l24 26 Z", color)
    canvas.draw_path(f"M{x + width + 6} {eave_y} l-24-26 l4 26 Z", palette.INK, 0.2)


def draw_gable(
    canvas: Canvas, x: float, eave_y: float, width: float, rise: float, color: str
) -> None:
    edges = f"M{x - 3} {eave_y} l{width / 2 + 3} {-rise} l{width / 2 + 3} {rise}"
    canvas.draw_path(f"{edges} Z", color)
    canvas.draw_line(edges, palette.WHITE, 4)


def draw_window(canvas: Canvas, x: float, y: float, height: float, is_arched: bool) -> None:
    is_lit = canvas.lighting.has_lights_on and canvas.random.random() < LIT_WINDOW_RATIO
    draw_shape = draw_arch if is_arched else Canvas.draw_rect
    draw_shape(canvas, x - 1.5, y - 1.5, 15, height + 3, palette.WHITE)
    if is_lit:
        with canvas.disable_ambient():
            draw_shape(canvas, x, y, 12, height, palette.GOLD)
    else:
        draw_shape(canvas, x, y, 12, height, "#4A739C")
    canvas.draw_line(f"M{x + 6} {y} v{height} M{x} {y + height / 2} h12", palette.WHITE, 0.8)


def draw_windows(
    canvas: Canvas, columns: range, rows: tuple[int, ...], height: float, is_arched: bool = False
) -> None:
    """Draw a window 12 units wide at each x in ``columns`` and y in ``rows``."""
    for y in rows:
        for x in columns:
            draw_window(canvas, x, y, height, is_arched)


def draw_glazing(
    canvas: Canvas, x: int, y: int, width: int, height: int, pane_width: int = 20
) -> None:
    """Draw a glass curtain wall, lit from inside when the lights are on."""
    is_lit = canvas.lighting.has_lights_on
    colors = (palette.LAMPLIGHT, palette.AMBER) if is_lit else ("#BFE6F5", "#4F9BC9")
    with canvas.disable_ambient():
        canvas.draw_rect(x, y, width, height, canvas.create_gradient(*colors))
        reflection = (
            f"M{x + width * 0.4} {y} h{width * 0.2} l{-width * 0.3} {height} h{-width * 0.2} Z"
        )
        canvas.draw_path(reflection, palette.WHITE, 0.22)
    for mullion_x in range(x + pane_width, x + width, pane_width):
        canvas.draw_rect(mullion_x - 0.6, y, 1.2, height, palette.SLATE, opacity=0.55)
    for transom_y in range(y + 28, y + height - 8, 28):
        canvas.draw_rect(x, transom_y, width, 1.6, palette.SLATE, opacity=0.55)


def draw_columns(canvas: Canvas, columns: range, y: float, height: float) -> None:
    for x in columns:
        canvas.draw_rect(x - 5, y, 10, height, palette.WHITE)
        canvas.draw_rect(x + 2, y, 3, height, palette.STONE)
        canvas.draw_rect(x - 7, y, 14, 4, palette.WHITE)
        canvas.draw_rect(x - 7, y + height - 4, 14, 4, palette.WHITE)


def draw_steps(canvas: Canvas, center_x: float, y: float, width: float, step_count: int) -> None:
    for index in range(step_count):
        step_width = width + index * 12
        color = palette.WHITE if index % 2 == 0 else palette.STONE
        canvas.draw_rect(center_x - step_width / 2, y + index * 4, step_width, 4, color)


def draw_door(canvas: Canvas, center_x: float, base_y: float, color: str) -> None:
    draw_arch(canvas, center_x - 15, base_y - 40, 30, 40, palette.WHITE)
    draw_arch(canvas, center_x - 11, base_y - 36, 22, 36, color)
    canvas.draw_line(f"M{center_x} {base_y} v-25 m-10 0 h20", darken_color(color, 0.4), 1)


def draw_clock_tower_hall(canvas: Canvas, center_x: float, base_y: float, scale: float) -> None:
    """Draw the university's landmark, which is also the backdrop of several scenes."""
    with canvas.move_origin(center_x, base_y, scale):
        draw_hip_roof(canvas, -160, -88, 320, palette.SLATE)
        draw_wall(canvas, -160, -88, 320, 88, palette.BRICK)
        for wing_x in (-170, 104):
            draw_wall(canvas, wing_x, -96, 66, 96, lighten_color(palette.BRICK, 0.08))
            draw_gable(canvas, wing_x, -97, 66, 28, palette.BRICK)
            draw_windows(canvas, range(wing_x + 14, wing_x + 50, 26), (-76, -40), 22)
        for first_x in (-92, 38):
            draw_windows(canvas, range(first_x, first_x + 50, 21), (-72, -38), 22, is_arched=True)
        draw_wall(canvas, -28, -160, 56, 160, lighten_color(palette.BRICK, 0.1))
        draw_wall(canvas, -23, -204, 46, 43, palette.CREAM)
        canvas.draw_path("M-27-206 Q-8-218 0-252 Q8-218 27-206 Z", palette.TEAL)
        canvas.draw_path("M0-206 V-252 Q8-218 27-206 Z", palette.INK, 0.2)
        canvas.draw_circle(0, -253, 2.5, palette.GOLD)
        canvas.draw_circle(0, -181, 16, palette.SLATE)
        with canvas.disable_ambient():
            canvas.draw_circle(0, -181, 13.5, palette.WHITE)
        canvas.draw_line("M0-191 v10 l7 4", palette.INK, 1.8)
        draw_windows(canvas, range(-15, 10, 18), (-140, -90), 32, is_arched=True)
        draw_door(canvas, 0, 0, palette.WALNUT)
        draw_steps(canvas, 0, 0, 44, 2)


def draw_skyline(canvas: Canvas, base_y: int, max_height: int, color: str) -> None:
    for x in range(-10, 600, 42):
        height = canvas.random.randint(max_height // 3, max_height)
        top_y = base_y - height
        canvas.draw_rect(x, top_y, 38, height, color)
        canvas.draw_rect(x + 8, top_y - 6, canvas.random.randint(8, 22), 7, color)
        windows = " ".join(
            f"M{window_x} {window_y} h4 v5 h-4 Z"
            for window_x in range(x + 5, x + 33, 8)
            for window_y in range(top_y + 8, base_y - 8, 11)
            if canvas.random.random() < 0.45
        )
        with canvas.disable_ambient():
            canvas.draw_path(windows, palette.LAMPLIGHT, 0.6)
