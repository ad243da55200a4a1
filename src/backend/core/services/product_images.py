"""A product's image: an uploaded photo, or a link to the shop's own."""

from uuid import UUID

from core.enums import UploadKind
from core.models import Product, User
from core.services import uploads
from core.services.deletions import schedule_deletion
from core.storage.backends import get_storage
from core.storage.keys import get_parent_prefix, get_product_prefix
from core.subprocesses import call_in_subprocess


def store_uploaded_image(user: User, product_id: UUID, upload_id: UUID) -> str:
    """Store the photo as an upright JPEG without metadata, and return its key."""
    key = f"{get_product_prefix(user.id, product_id)}/{upload_id}/image.jpg"
    is_repeat = user.products.filter(id=product_id, image_key=key).exists()
    if not is_repeat:
        upload = uploads.get_complete_upload(user, upload_id, UploadKind.PRODUCT_IMAGE)
        with uploads.assemble_upload(upload) as path:
            output_path = path.with_name("image.jpg")
            call_in_subprocess("engine.images:convert_image", path, output_path)
            get_storage().upload_file(output_path, key)
    return key


def set_image(product: Product, key: str | None = None, url: str | None = None) -> None:
    """Set the unsaved fields. The signed URL of the current upload changes nothing."""
    if url and get_product_prefix(product.user_id, product.id) in url:
        return
    if product.image_key and product.image_key != key:
        schedule_deletion(get_parent_prefix(product.image_key))
    product.image_key, product.image_url = key, url
