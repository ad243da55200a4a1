from django.utils import timezone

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


def test_list_products_with_clips_includes_archived_ones(user, client):
    ProductFactory(user=user, name="Mug")
    ClipFactory(user=user, product__name="Lamp", product__archived_at=timezone.now())

    assert list_names(client, "?has_clips=true") == ["Lamp"]
