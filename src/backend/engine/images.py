"""Converts a product photo to an upright JPEG without metadata."""

from pathlib import Path

import pillow_heif
import pyvips

from engine.errors import EngineError

ACCEPTED_LOADERS = {"jpegload", "pngload", "webpload"}
MAX_STREAMED_PIXEL_COUNT = 200_000_000
# HEIC and interlaced images cannot be decoded row by row. This admits a 64-megapixel camera.
MAX_BUFFERED_PIXEL_COUNT = 65_000_000
OUTPUT_SIZE_PIXELS = 1080
# pillow_heif reports libheif's errors as the built-in types.
DECODING_ERRORS = (pyvips.Error, EOFError, RuntimeError, SyntaxError, ValueError)


def convert_image(path: Path, output_path: Path) -> None:
    """Raise `EngineError` with code not_image or too_large."""
    try:
        image = _shrink_heic(path) if pillow_heif.is_supported(path) else _shrink_image(path)
        image.jpegsave(str(output_path), Q=85, keep="icc", background=[255])
    except DECODING_ERRORS as error:
        raise EngineError("not_image", "The file is not a readable image.") from error


def _shrink_image(path: Path) -> pyvips.Image:
    header = pyvips.Image.new_from_file(str(path))
    loader = header.get("vips-loader")
    if loader not in ACCEPTED_LOADERS:
        message = f"The image must be JPEG, PNG, WebP or HEIC, got loader {loader}."
        raise EngineError("not_image", message)
    is_interlaced = "interlaced" in header.get_fields()
    max_pixel_count = MAX_BUFFERED_PIXEL_COUNT if is_interlaced else MAX_STREAMED_PIXEL_COUNT
    _check_size(header.width, header.height, max_pixel_count)
    return pyvips.Image.thumbnail(str(path), OUTPUT_SIZE_PIXELS, size="down")


def _shrink_heic(path: Path) -> pyvips.Image:
    """The libvips of pyvips-binary has no HEVC decoder."""
    heif_file = pillow_heif.open_heif(path)
    width, height = heif_file.size
    _check_size(width, height, MAX_BUFFERED_PIXEL_COUNT)
    image = pyvips.Image.new_from_array(heif_file, interpretation="auto")
    if icc_profile := heif_file.info.get("icc_profile"):
        image.set_type(pyvips.GValue.blob_type, "icc-profile-data", icc_profile)
    return image.thumbnail_image(OUTPUT_SIZE_PIXELS, size="down")


def _check_size(width: int, height: int, max_pixel_count: int) -> None:
    if width * height > max_pixel_count:
        message = f"The image size {width}x{height} exceeds {max_pixel_count} pixels."
        raise EngineError("too_large", message)
