"""The result of a link lookup."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ProductPage:
    """Product fields read from a shop page, already within the limits of a saved product."""

    source_url: str
    name: str
    description: str
    price_text: str | None
    image_url: str | None
    suggested_key_points: tuple[str, ...]
