"""The text replacements of `rewrites.yaml`."""

import re
from collections.abc import Iterable

from engine.script.data.files import DataModel, read_data_file


class Rewrite(DataModel):
    example: tuple[str, str]
    pattern: str
    replacement: str


class Rewrites(DataModel):
    spelling: tuple[Rewrite, ...]
    maker: tuple[Rewrite, ...]
    clause: tuple[Rewrite, ...]


REWRITES = Rewrites.model_validate(read_data_file("rewrites.yaml"))


def apply_rewrites(text: str, rewrites: Iterable[Rewrite]) -> str:
    for rewrite in rewrites:
        text = re.sub(rewrite.pattern, rewrite.replacement, text, flags=re.IGNORECASE)
    return text
