"""Stores an uploaded product photo."""

from pathlib import Path
from uuid import UUID

import pyvips

from core.errors import ServiceError
from core.models import Upload
from core.services import uploads
from core.storage.backends import get_storage
from core.storage.keys import get_product_prefix

ACCEPTED_LOADERS = {"jpegload", "pngload", "webpload"}
MAX_PIXEL_COUNT = 200_000_000
STORED_SIZE_PIXELS = 1080


def store_product_image(upload: Upload, product_id: UUID) -> str:
    """Store the photo as an upright JPEG without metadata, and return its key."""
    key = f"{get_product_prefix(upload.user_id, product_id)}/{upload.id}/image.jpg"
    with uploads.assemble_upload(upload) as path:
        output_path = path.with_name("image.jpg")
        try:
            _convert_image(path, output_path)
        except pyvips.Error as error:
            raise ServiceError("not_image", "The file is not a readable image.") from error
        get_storage().upload(output_path, key)
    return key


def _convert_image(path: Path, output_path: Path) -> None:
    header = pyvips.Image.new_from_file(str(path))
    if header.get("vips-loader") not in ACCEPTED_LOADERS:
        raise ServiceError("not_image", "The image must be a JPEG, PNG or WebP file.")
    if header.width * header.height > MAX_PIXEL_COUNT:
        raise ServiceError("too_large", f"The image has more than {MAX_PIXEL_COUNT} pixels.")
    image = pyvips.Image.thumbnail(str(path), STORED_SIZE_PIXELS, size="down")
    image.jpegsave(str(output_path), Q=85, keep="icc", background=[255])
