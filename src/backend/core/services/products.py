"""Products and link lookup."""

from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Func, IntegerField, OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import Replace
from django.utils import timezone

from core.errors import UnprocessableError
from core.models import Ad, Clip, Product, User
from core.services import product_images, revoicing, uploads
from core.services.locks import lock_user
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
    if upload_id := values.get("image_upload_id"):
        # The conversion takes seconds, during which the user's lock would delay running ads.
        with uploads.consume_upload(user, upload_id):
            image_key = product_images.store_uploaded_image(user, product_id, upload_id)
            _save_values(user, product_id, values | {"image_key": image_key})
    else:
        _save_values(user, product_id, values)
    return get_product(user, product_id)


def update_product(user: User, product_id: UUID, values: dict[str, Any]) -> Product:
    return save_product(user, user.products.get(id=product_id).id, values)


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


def _save_values(user: User, product_id: UUID, values: dict[str, Any]) -> None:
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
        if "image_key" in values:
            product_images.set_image(product, key=values["image_key"])
        elif "image_url" in values:
            product_images.set_image(product, url=values["image_url"] or None)
        product.save()
        if product.spoken_name != previous_spoken_name:
            revoicing.update_pronunciations(product)
