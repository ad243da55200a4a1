"""Stores an uploaded product photo."""

from uuid import UUID

from core.models import Upload
from core.services import uploads
from core.storage.backends import get_storage
from core.storage.keys import get_product_prefix
from core.subprocesses import call_in_subprocess


def store_product_image(upload: Upload, product_id: UUID) -> str:
    """Store the photo as an upright JPEG without metadata, and return its key."""
    key = f"{get_product_prefix(upload.user_id, product_id)}/{upload.id}/image.jpg"
    with uploads.assemble_upload(upload) as path:
        output_path = path.with_name("image.jpg")
        call_in_subprocess("engine.images:convert_image", path, output_path)
        get_storage().upload_file(output_path, key)
    return key
