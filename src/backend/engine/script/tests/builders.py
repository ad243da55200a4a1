"""A sample product, and the lines that the writer gives a product."""

from engine.script.types import ProductDetails, ScriptRequest
from engine.script.writer import write_scripts

LAMP = ProductDetails(
    "Nova Lamp",
    description="A small reading lamp with a linen shade. Not waterproof.",
    key_points=("Dimmable", "Clips to any shelf", "Weighted base"),
    price_text="$48",
)


def write_lines(product, target_length_sec=60):
    scripts = write_scripts(ScriptRequest(product, 5, target_length_sec))
    return [line for script in scripts for line in script.lines]


def write_texts_containing(product, text):
    return [line.text for line in write_lines(product) if text in line.text.lower()]
