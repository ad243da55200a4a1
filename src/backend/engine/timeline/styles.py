"""Text styles, text boxes and the safe area, in pixels of the 1080x1920 frame.

The app receives all of it as data. Colours are #RRGGBB or #RRGGBBAA.
"""

from dataclasses import dataclass
from typing import Literal

from engine.timeline.types import Rectangle, TextPosition, TextStyleName

ACCENT_COLOR = "#D6FF3D"
DARK_COLOR = "#131315"
LIGHT_COLOR = "#FFFFFF"


@dataclass(frozen=True)
class TextStyle:
    """Centred Inter at its natural line height of 1.21.

    The outline extends `outline_width` outside the glyphs. The background is one rounded rectangle
    around all lines. The shadow is cast by the background if there is one, else by the text, and
    `shadow_blur` is a CSS blur radius. The highlight colours apply to a subtitle's spoken word.
    """

    font_size: int
    font_weight: int
    color: str
    highlight_color: str | None = None
    highlight_background_color: str | None = None
    outline_color: str | None = None
    outline_width: int = 0
    background_color: str | None = None
    padding_x: int = 0
    padding_y: int = 0
    corner_radius: int = 0
    shadow_color: str = "#00000040"
    shadow_blur: int = 12
    shadow_offset_y: int = 4


@dataclass(frozen=True)
class TextBox(Rectangle):
    """Text is centred horizontally in the box and touches its `anchor` edge."""

    anchor: Literal["top", "bottom"]


@dataclass(frozen=True)
class EndCardStyle:
    """A stack of blocks, `gap` apart: title, details such as the price, and call to action.

    The title has the overlay's own style, enlarged by `title_scale`.
    """

    title_scale: float
    detail: TextStyle
    call_to_action: TextStyle
    gap: int


TEXT_STYLES: dict[TextStyleName, TextStyle] = {
    "pop": TextStyle(
        font_size=72,
        font_weight=800,
        color=LIGHT_COLOR,
        highlight_color=ACCENT_COLOR,
        outline_color=DARK_COLOR,
        outline_width=8,
        padding_x=8,
        padding_y=8,
        shadow_color="#00000066",
    ),
    "label": TextStyle(
        font_size=64,
        font_weight=800,
        color=DARK_COLOR,
        highlight_background_color=ACCENT_COLOR,
        background_color=LIGHT_COLOR,
        padding_x=28,
        padding_y=16,
        corner_radius=24,
    ),
    "clean": TextStyle(
        font_size=68,
        font_weight=700,
        color=LIGHT_COLOR,
        highlight_color=ACCENT_COLOR,
        outline_color="#00000059",
        outline_width=2,
        padding_x=8,
        padding_y=8,
        shadow_color="#000000E6",
        shadow_offset_y=3,
    ),
}

END_CARD_STYLE = EndCardStyle(
    title_scale=1.25,
    detail=TextStyle(
        font_size=60,
        font_weight=800,
        color=LIGHT_COLOR,
        background_color=DARK_COLOR,
        padding_x=28,
        padding_y=12,
        corner_radius=22,
    ),
    call_to_action=TextStyle(
        font_size=50,
        font_weight=800,
        color=DARK_COLOR,
        background_color=ACCENT_COLOR,
        padding_x=48,
        padding_y=22,
        corner_radius=52,
    ),
    gap=16,
)

# The union of these rectangles is clear of the controls of TikTok, Reels and Shorts.
SAFE_AREA = (
    Rectangle(x=120, y=288, width=768, height=552),
    Rectangle(x=120, y=840, width=660, height=408),
)

# Each box is centred on the frame, and 8 pixels inside the safe area to leave room for shadows.
TEXT_BOXES: dict[TextPosition, TextBox] = {
    "top": TextBox(x=200, y=304, width=680, height=520, anchor="top"),
    "middle": TextBox(x=200, y=312, width=680, height=520, anchor="bottom"),
    "bottom": TextBox(x=308, y=856, width=464, height=384, anchor="bottom"),
}
