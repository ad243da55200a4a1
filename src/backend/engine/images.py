"""Converts a product photo to an upright JPEG without metadata."""

from pathlib import Path

import pyvips

from engine.errors import EngineError

ACCEPTED_LOADERS = {"jpegload", "pngload", "webpload"}
MAX_PIXEL_COUNT = 200_000_000
# An interlaced image cannot be decoded row by row.
MAX_INTERLACED_PIXEL_COUNT = 50_000_000
OUTPUT_SIZE_PIXELS = 1080


def convert_image(path: Path, output_path: Path) -> None:
    """Raise `EngineError` with code not_image or too_large."""
    try:
        _check_header(pyvips.Image.new_from_file(str(path)))
        image = pyvips.Image.thumbnail(str(path), OUTPUT_SIZE_PIXELS, size="down")
        image.jpegsave(str(output_path), Q=85, keep="icc", background=[255])
    except pyvips.Error as error:
        raise EngineError("not_image", "The file is not a readable image.") from error


def _check_header(header: pyvips.Image) -> None:
    loader = header.get("vips-loader")
    if loader not in ACCEPTED_LOADERS:
        raise EngineError("not_image", f"The image must be JPEG, PNG or WebP, got loader {loader}.")
    is_interlaced = "interlaced" in header.get_fields()
    max_pixel_count = MAX_INTERLACED_PIXEL_COUNT if is_interlaced else MAX_PIXEL_COUNT
    if header.width * header.height > max_pixel_count:
        message = f"The image size {header.width}x{header.height} exceeds {max_pixel_count} pixels."
        raise EngineError("too_large", message)
