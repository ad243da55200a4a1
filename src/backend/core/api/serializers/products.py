"""Products and link lookup."""

from rest_framework import serializers

from core import limits
from core.api.serializers.fields import build_signed_url
from core.api.serializers.text import SingleLineField, TextField, TextModelSerializer
from core.enums import ProductField
from core.models import Product

TEXT_FIELDS = [
    "source_url",
    "name",
    "short_name",
    "spoken_name",
    "description",
    "key_points",
    "price_text",
]


class ProductSerializer(serializers.ModelSerializer):
    image_url = serializers.SerializerMethodField()
    has_uploaded_image = serializers.SerializerMethodField()
    non_english_fields = serializers.ListField(child=serializers.ChoiceField(ProductField.choices))
    clip_count = serializers.IntegerField()
    finished_ad_count = serializers.IntegerField(
        help_text="Ads with a video, which a change of `spoken_name` may outdate."
    )
    is_archived = serializers.SerializerMethodField()

    class Meta:
        model = Product
        fields = [
            "id",
            *TEXT_FIELDS,
            "image_url",
            "has_uploaded_image",
            "suggested_short_name",
            "non_english_fields",
            "clip_count",
            "finished_ad_count",
            "is_archived",
            "created_at",
            "updated_at",
        ]

    def get_image_url(self, product: Product) -> str | None:
        return build_signed_url(self, product.image_key) if product.image_key else product.image_url

    def get_has_uploaded_image(self, product: Product) -> bool:
        return product.image_key is not None

    def get_is_archived(self, product: Product) -> bool:
        return product.archived_at is not None


class ProductInputSerializer(TextModelSerializer):
    """An omitted field keeps its value. A null `image_url` removes the image."""

    name = SingleLineField(max_length=limits.PRODUCT_NAME_MAX_LENGTH)
    key_points = serializers.ListField(
        child=TextField(max_length=limits.KEY_POINT_MAX_LENGTH, allow_blank=True),
        max_length=limits.KEY_POINT_MAX_COUNT,
        required=False,
    )
    image_url = serializers.RegexField(
        r"^https?://",
        max_length=limits.URL_MAX_LENGTH,
        allow_null=True,
        allow_blank=True,
        required=False,
    )
    image_upload_id = serializers.UUIDField(
        required=False, help_text="A complete `product_image` upload. It overrides `image_url`."
    )

    class Meta:
        model = Product
        fields = [*TEXT_FIELDS, "image_url", "image_upload_id"]

    def validate_key_points(self, key_points: list[str]) -> list[str]:
        return [key_point for key_point in key_points if key_point]


class NewProductSerializer(ProductInputSerializer):
    """A repeat with the same `id` updates that product."""

    id = serializers.UUIDField(required=False)

    class Meta(ProductInputSerializer.Meta):
        fields = ["id", *ProductInputSerializer.Meta.fields]


class ProductQuerySerializer(serializers.Serializer):
    search = SingleLineField(
        required=False, allow_blank=True, max_length=limits.PRODUCT_NAME_MAX_LENGTH
    )
    has_clips = serializers.BooleanField(
        required=False, help_text="List only products with clips, archived ones included."
    )


class ProductLookupSerializer(serializers.Serializer):
    url = serializers.CharField(max_length=8192, help_text="A link, or text that contains one.")


class ProductPageSerializer(serializers.Serializer):
    source_url = serializers.CharField()
    name = serializers.CharField()
    description = serializers.CharField()
    price_text = serializers.CharField(allow_null=True)
    image_url = serializers.CharField(allow_null=True)
    suggested_key_points = serializers.ListField(child=serializers.CharField())
