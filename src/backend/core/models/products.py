"""Products that ads are made for."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from core import limits
from core.models.accounts import User
from core.models.base import BaseModel
from engine.script.types import ProductDetails


class Product(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="products")
    source_url = models.CharField(max_length=limits.URL_MAX_LENGTH, null=True, blank=True)
    name = models.CharField(max_length=limits.PRODUCT_NAME_MAX_LENGTH)
    short_name = models.CharField(
        max_length=limits.SHORT_NAME_MAX_LENGTH,
        blank=True,
        help_text="The name that scripts use. When empty, `suggested_short_name` applies.",
    )
    spoken_name = models.CharField(
        max_length=limits.SPOKEN_NAME_MAX_LENGTH,
        blank=True,
        help_text="A spelling of the short name that is used for speech only.",
    )
    description = models.CharField(max_length=limits.DESCRIPTION_MAX_LENGTH, blank=True)
    key_points = ArrayField(
        models.CharField(max_length=limits.KEY_POINT_MAX_LENGTH), default=list, blank=True
    )
    price_text = models.CharField(max_length=limits.PRICE_TEXT_MAX_LENGTH, null=True, blank=True)
    image_url = models.URLField(max_length=limits.URL_MAX_LENGTH, null=True, blank=True)
    image_key = models.CharField(null=True)
    archived_at = models.DateTimeField(null=True)

    # Derived from the text fields on each save.
    suggested_short_name = models.CharField(blank=True)
    non_english_fields = ArrayField(models.CharField(), default=list)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"]),
            models.Index(fields=["user", "-updated_at"]),
        ]
        constraints = [
            models.CheckConstraint(name="product_name_not_empty", condition=~models.Q(name="")),
            models.CheckConstraint(
                name="product_key_point_count",
                condition=models.Q(key_points__len__lte=limits.KEY_POINT_MAX_COUNT),
            ),
        ]

    @property
    def display_name(self) -> str:
        return self.short_name or self.suggested_short_name or self.name

    @property
    def details(self) -> ProductDetails:
        return ProductDetails(
            name=self.name,
            short_name=self.short_name,
            description=self.description,
            key_points=tuple(self.key_points),
            price_text=self.price_text or None,
        )

    @property
    def pronunciations(self) -> dict[str, str]:
        """Spoken spellings by written form."""
        return {self.display_name: self.spoken_name} if self.spoken_name else {}
