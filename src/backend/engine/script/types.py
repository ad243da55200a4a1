"""Inputs and outputs of the script writer."""

from dataclasses import dataclass, field
from typing import Literal

Angle = Literal[
    "problem_and_fix",
    "three_reasons",
    "close_up",
    "how_it_works",
    "daily_routine",
    "gift",
    "value",
    "first_look",
    "checklist",
    "treat_yourself",
    "questions",
]
LineRole = Literal["hook", "body", "call_to_action"]
ShotIntent = Literal["hook", "product", "detail", "use", "closing"]
SourceField = Literal["name", "description", "key_points", "price_text"]


@dataclass(frozen=True)
class ProductDetails:
    """The product's fields as the seller saved them. An empty `short_name` is derived."""

    name: str
    short_name: str = ""
    description: str = ""
    key_points: tuple[str, ...] = ()
    price_text: str | None = None


@dataclass(frozen=True)
class ScriptRequest:
    """One batch of scripts. Equal requests give equal scripts from the built-in writer."""

    product: ProductDetails
    variant_count: int
    target_length_sec: int
    # Total length of the clips in which the seller talks, during which the voiceover waits.
    talking_duration_ms: int = 0
    used_hooks: tuple[str, ...] = ()
    shot_descriptions: tuple[str, ...] = ()
    seed: int = 0


@dataclass(frozen=True)
class ScriptLine:
    """One spoken line. `source_field` is None when the line makes no claim."""

    text: str
    role: LineRole
    shot_intent: ShotIntent
    source_field: SourceField | None = None
    overlay_text: str | None = None


@dataclass(frozen=True)
class Script:
    """A hook, body lines and a call to action, in that order.

    `end_card_text` holds the name, the price if there is one, and a call to action, one per line.
    """

    angle: Angle
    lines: tuple[ScriptLine, ...]
    end_card_text: str

    @property
    def hook(self) -> str:
        return self.lines[0].text


@dataclass(frozen=True)
class ModelServer:
    """An operator's OpenAI-compatible chat server. `url` is its base, such as `http://host/v1`."""

    url: str
    model_name: str = ""
    api_key: str = field(default="", repr=False)
    timeout_sec: float = 20
