"""Products and link lookup."""

from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Func, IntegerField, OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import Replace
from django.utils import timezone

from core.enums import UploadKind
from core.errors import UnprocessableError
from core.models import Ad, Clip, Product, User
from core.services import revoicing, uploads
from core.services.deletions import schedule_deletion
from core.services.locks import lock_user
from core.services.product_images import store_product_image
from core.storage.keys import get_parent_prefix, get_product_prefix
from core.subprocesses import call_in_subprocess
from engine.errors import EngineError
from engine.lookup.types import ProductPage
from engine.script.subject.short_name import derive_short_name
from engine.script.text.language import find_non_english_fields


def list_products(user: User, search: str = "", has_clips: bool = False) -> QuerySet[Product]:
    # iOS types a curly apostrophe, whereas most shop pages have a straight one.
    products = (
        _select_products(user)
        .alias(search_name=Replace("name", Value("’"), Value("'")))
        .filter(search_name__icontains=search.replace("’", "'"))
    )
    return products.filter(Q(clip_count__gt=0) if has_clips else Q(archived_at=None))


def get_product(user: User, product_id: UUID) -> Product:
    return _select_products(user).get(id=product_id)


def save_product(user: User, product_id: UUID, values: dict[str, Any]) -> Product:
    """Create the product, or update it if the user already has one with `product_id`."""
    text_values = {name: value for name, value in values.items() if not name.startswith("image_")}
    with lock_user(user.id):
        product = Product.objects.filter(id=product_id).first() or Product(id=product_id, user=user)
        if product.user_id != user.id:
            raise Product.DoesNotExist
        previous_spoken_name = product.spoken_name

        for name, value in text_values.items():
            setattr(product, name, value)
        product.suggested_short_name = derive_short_name(product.name)
        product.non_english_fields = list(find_non_english_fields(product.details))
        if "image_upload_id" in values:
            _set_uploaded_image(product, values["image_upload_id"])
        elif "image_url" in values:
            _set_linked_image(product, values["image_url"] or None)
        product.save()

        if product.spoken_name != previous_spoken_name:
            revoicing.update_pronunciations(product)
    return get_product(user, product_id)


def archive_product(user: User, product_id: UUID) -> None:
    with lock_user(user.id):
        user.products.get(id=product_id).save_fields(archived_at=timezone.now())


def read_product_page(url_text: str) -> ProductPage:
    try:
        return call_in_subprocess(
            "engine.lookup.product:look_up_product", url_text, settings.LOOKUP_ALLOWED_ADDRESSES
        )
    except EngineError as error:
        raise UnprocessableError(error.code, error.message) from error


def _select_products(user: User) -> QuerySet[Product]:
    clips = Clip.objects.filter(product_id=OuterRef("id"), deleted_at=None)
    ads = Ad.objects.filter(project__product_id=OuterRef("id"), render_version__gt=0)
    return user.products.annotate(clip_count=_count_rows(clips), finished_ad_count=_count_rows(ads))


def _count_rows(rows: QuerySet) -> Subquery:
    """A subquery runs only for the products of one page, whereas a join would count every row."""
    count = Func("id", function="COUNT", output_field=IntegerField())
    return Subquery(rows.order_by().values(count=count))


def _set_uploaded_image(product: Product, upload_id: UUID) -> None:
    is_repeat = str(upload_id) in (product.image_key or "")
    if not is_repeat:
        upload = uploads.get_complete_upload(product.user, upload_id, UploadKind.PRODUCT_IMAGE)
        _replace_image(product, key=store_product_image(upload, product.id), url=None)
        uploads.delete_upload(upload)


def _set_linked_image(product: Product, url: str | None) -> None:
    is_own_signed_url = get_product_prefix(product.user_id, product.id) in (url or "")
    if not is_own_signed_url:
        _replace_image(product, key=None, url=url)


def _replace_image(product: Product, key: str | None, url: str | None) -> None:
    if product.image_key:
        schedule_deletion(get_parent_prefix(product.image_key))
    product.image_key, product.image_url = key, url
