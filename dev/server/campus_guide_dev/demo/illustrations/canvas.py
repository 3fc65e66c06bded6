"""A minimal SVG writer, limited to the features that iOS and Android decoders both support."""

from collections.abc import Iterator
from contextlib import contextmanager
from random import Random

from campus_guide_dev.demo.illustrations.palette import Lighting, mix_colors

WIDTH = 600
HEIGHT = 400
PIXELS_PER_UNIT = 2.5


def format_attributes(attributes: dict[str, str | float]) -> str:
    return " ".join(
        f'{name.replace("_", "-")}="{value if isinstance(value, str) else round(value, 2)}"'
        for name, value in attributes.items()
    )


class Canvas:
    """Collects shapes in paint order. The same ``seed`` gives the same picture."""

    def __init__(self, lighting: Lighting, seed: str) -> None:
        self.lighting = lighting
        self.random = Random(seed)
        self._ambient_ratio = lighting.ambient_ratio
        self._gradients: list[str] = []
        self._elements: list[str] = []

    def _apply_ambient(self, paint: str) -> str:
        if paint.startswith("url("):
            return paint
        return mix_colors(paint, self.lighting.ambient, self._ambient_ratio)

    def _add_shape(self, tag: str, fill: str, opacity: float, **geometry: str | float) -> None:
        attributes = {**geometry, "fill": self._apply_ambient(fill), "opacity": opacity}
        self._elements.append(f"<{tag} {format_attributes(attributes)}/>")

    def _add_gradient(self, tag: str, geometry: str, stops: list[tuple[str, float]]) -> str:
        gradient_id = f"gradient{len(self._gradients)}"
        stop_elements = "".join(
            f'<stop offset="{index / (len(stops) - 1):.2f}" stop-color="{color}" '
            f'stop-opacity="{opacity}"/>'
            for index, (color, opacity) in enumerate(stops)
        )
        self._gradients.append(f'<{tag} id="{gradient_id}" {geometry}>{stop_elements}</{tag}>')
        return f"url(#{gradient_id})"

    def create_gradient(self, *colors: str, bottom_opacity: float = 1) -> str:
        """Return a top-to-bottom gradient to use as a fill."""
        stops = [(self._apply_ambient(color), 1.0) for color in colors[:-1]]
        stops.append((self._apply_ambient(colors[-1]), bottom_opacity))
        return self._add_gradient("linearGradient", 'x1="0" y1="0" x2="0" y2="1"', stops)

    @contextmanager
    def disable_ambient(self) -> Iterator[None]:
        """Draw light sources in their own color, whatever the time of day."""
        previous_ratio, self._ambient_ratio = self._ambient_ratio, 0
        yield
        self._ambient_ratio = previous_ratio

    @contextmanager
    def move_origin(
        self, x: float, y: float, scale: float = 1, angle_deg: float = 0
    ) -> Iterator[None]:
        transform = f"translate({x:.1f} {y:.1f}) rotate({angle_deg:.0f}) scale({scale:.2f})"
        self._elements.append(f'<g transform="{transform}">')
        yield
        self._elements.append("</g>")

    def draw_rect(
        self,
        x: float,
        y: float,
        width: float,
        height: float,
        fill: str,
        radius: float = 0,
        opacity: float = 1,
    ) -> None:
        self._add_shape("rect", fill, opacity, x=x, y=y, width=width, height=height, rx=radius)

    def draw_circle(self, x: float, y: float, radius: float, fill: str, opacity: float = 1) -> None:
        self._add_shape("circle", fill, opacity, cx=x, cy=y, r=radius)

    def draw_ellipse(
        self, x: float, y: float, radius_x: float, radius_y: float, fill: str, opacity: float = 1
    ) -> None:
        self._add_shape("ellipse", fill, opacity, cx=x, cy=y, rx=radius_x, ry=radius_y)

    def draw_path(self, path_data: str, fill: str, opacity: float = 1) -> None:
        self._add_shape("path", fill, opacity, d=path_data)

    def draw_line(self, path_data: str, color: str, width: float = 1, opacity: float = 1) -> None:
        attributes = format_attributes(
            {"stroke": self._apply_ambient(color), "stroke_width": width, "opacity": opacity}
        )
        self._elements.append(f'<path d="{path_data}" fill="none" {attributes}/>')

    def draw_glow(self, x: float, y: float, radius: float, color: str) -> None:
        stops = [(color, 0.7), (color, 0.2), (color, 0.0)]
        self.draw_circle(x, y, radius, self._add_gradient("radialGradient", "", stops))

    def render_svg(self) -> str:
        return (
            f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {WIDTH} {HEIGHT}" '
            f'width="{WIDTH * PIXELS_PER_UNIT:.0f}" height="{HEIGHT * PIXELS_PER_UNIT:.0f}">'
            f"<defs>{''.join(self._gradients)}</defs>"
            f'<g stroke-linecap="round" stroke-linejoin="round">{"".join(self._elements)}</g></svg>'
        )
