"""The colors and lighting presets that all illustrations share."""

from dataclasses import dataclass

INK = "#22304A"
SLATE = "#3D5270"
WHITE = "#FFFDF7"
CREAM = "#F7E9CD"
STONE = "#E6CFA8"
CONCRETE = "#DDE3E6"
BRICK = "#C25B40"
CORAL = "#F0745A"
AMBER = "#FFB74D"
GOLD = "#FFD96A"
LAMPLIGHT = "#FFE7A3"
TEAL = "#23918C"
MINT = "#8FD6BE"
GREEN = "#3F8F5B"
BLUE = "#2F6FC0"
GLASS = "#9CD0E8"
PLUM = "#6A4C93"
PINK = "#F6A9BC"
WOOD = "#B97A4B"
WALNUT = "#6B4130"

ACCENT_COLORS = (CORAL, AMBER, TEAL, BLUE, PLUM, CREAM)
SKIN_COLORS = ("#F4C9A6", "#DDA279", "#B0734D", "#7C4B32")
HAIR_COLORS = ("#2A2230", "#2A2230", "#5A3524", "#B8672F")


def mix_colors(base: str, other: str, other_ratio: float) -> str:
    """Blend two ``#RRGGBB`` colors; ``other_ratio`` 0 returns ``base`` and 1 returns ``other``."""
    channel_pairs = zip(bytes.fromhex(base[1:]), bytes.fromhex(other[1:]), strict=True)
    channels = (round(start + (end - start) * other_ratio) for start, end in channel_pairs)
    return f"#{bytes(channels).hex()}"


def darken_color(color: str, ratio: float = 0.2) -> str:
    return mix_colors(color, INK, ratio)


def lighten_color(color: str, ratio: float = 0.25) -> str:
    return mix_colors(color, WHITE, ratio)


@dataclass(frozen=True)
class Lighting:
    """A season and time of day. Surfaces are blended with ``ambient`` by ``ambient_ratio``."""

    sky: tuple[str, ...] = ("#5FB0EA", "#BFE4F5", "#FFF3D6")
    water: tuple[str, ...] = ("#6CC3DA", "#1F77AE")
    ground: str = "#86BF63"
    foliage: tuple[str, ...] = ("#3F8F5B", "#5CA85F", "#2E7A5C")
    ambient: str = WHITE
    ambient_ratio: float = 0
    has_lights_on: bool = False
    has_stars: bool = False


DAY = Lighting()
SPRING = Lighting(
    sky=("#7FCBE8", "#D5F0EE", "#FFF0E6"), ground="#9ACD6B", foliage=(PINK, "#FBCAD3", "#EE8FAE")
)
AUTUMN = Lighting(
    sky=("#7DB9D6", "#F6E3C0", "#FFD89E"),
    ground="#BDB25A",
    foliage=("#E8833A", "#D2553A", "#F2B23E"),
)
WINTER = Lighting(
    sky=("#6F8FC9", "#C3CDEA", "#FBE0DC"),
    ground="#EEF3FC",
    foliage=("#DCE6F7", "#F4F7FD", "#C5D5EF"),
    has_lights_on=True,
)
DAWN = Lighting(
    sky=("#8FA6DE", "#F9C4C0", "#FFE6AE"),
    water=("#FBD0B4", "#6F8FC9"),
    ambient="#B9709A",
    ambient_ratio=0.08,
)
DUSK = Lighting(
    sky=("#3B3A8C", "#C5629A", "#FFB877"),
    water=("#E8888A", "#33357F"),
    ambient="#4A2690",
    ambient_ratio=0.24,
    has_lights_on=True,
)
NIGHT = Lighting(
    sky=("#0D1540", "#22357A", "#5560A8"),
    water=("#34458F", "#0D1540"),
    ambient="#16205C",
    ambient_ratio=0.48,
    has_lights_on=True,
    has_stars=True,
)
