from django.utils import timezone

import pytest

from core.factories import ClipFactory, ProductFactory


def list_names(client, query=""):
    return [product["name"] for product in client.get(f"/api/v1/products{query}").json()["results"]]


def test_list_products_shows_own_products_newest_first(user, client):
    ProductFactory(user=user, name="Mug")
    ProductFactory(user=user, name="Lamp")
    ProductFactory(name="Of another user")

    assert list_names(client) == ["Lamp", "Mug"]


def test_list_products_searches_names_in_any_case(user, client):
    ProductFactory(user=user, name="Mug")
    ProductFactory(user=user, name="Desk Lamp")

    assert list_names(client, "?search=lamp") == ["Desk Lamp"]


@pytest.mark.parametrize(
    ("name", "search"), [("Sam's Mug", "sam’s"), ("Sam’s Mug", "sam's"), ("Café", "cafe\u0301")]
)
def test_list_products_finds_a_name_from_any_keyboard(user, client, name, search):
    ProductFactory(user=user, name=name)

    assert list_names(client, f"?search={search}") == [name]


def test_list_products_with_clips_includes_archived_ones(user, client):
    ProductFactory(user=user, name="Mug")
    ClipFactory(user=user, product__name="Lamp", product__archived_at=timezone.now())

    assert list_names(client, "?has_clips=true") == ["Lamp"]
