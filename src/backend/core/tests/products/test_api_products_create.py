from uuid import uuid4

import pytest

from core.factories import ProductFactory
from core.tests.helpers import get_error


def test_create_product_needs_only_a_name(client):
    response = client.post("/api/v1/products", {"name": " Trail Bottle "})

    assert response.status_code == 201
    assert response.json()["name"] == "Trail Bottle"


@pytest.mark.parametrize(
    "name",
    ["Cafe\u0301 Mug", "Café\r\nMug", "Café\vMug", "\ufeffCafé\u00a0Mug\u200b", "Café Mug\x00"],
)
def test_pasted_name_equals_the_typed_one(client, name):
    assert client.post("/api/v1/products", {"name": name}).json()["name"] == "Café Mug"


def test_name_keeps_its_quotes_and_joined_emoji(client):
    name = "“Chef’s” pan 👩\u200d🍳"

    assert client.post("/api/v1/products", {"name": name}).json()["name"] == name


def test_name_of_invisible_characters_is_refused(client):
    response = client.post("/api/v1/products", {"name": "\u200b"})

    assert response.json()["fields"] == {"name": ["This field may not be blank."]}


def test_description_limit_counts_an_accented_letter_and_a_line_break_once(client):
    body = {"name": "Mug", "description": "e\u0301\r\n" * 999 + "ab"}

    assert client.post("/api/v1/products", body).json()["description"] == "é\n" * 999 + "ab"


def test_create_product_suggests_a_short_name(client):
    response = client.post("/api/v1/products", {"name": "Trail Bottle | Steel, 750 ml, Blue"})

    assert response.json()["suggested_short_name"] == "Trail Bottle"


def test_create_product_reports_fields_in_another_language(client):
    description = "Diese Flasche hält Ihre Getränke den ganzen Tag lang kalt und ist sehr leicht."

    response = client.post("/api/v1/products", {"name": "Bottle", "description": description})

    assert response.json()["non_english_fields"] == ["description"]


def test_create_product_drops_blank_key_points(client):
    response = client.post("/api/v1/products", {"name": "Mug", "key_points": ["Light", " "]})

    assert response.json()["key_points"] == ["Light"]


def test_create_product_with_the_same_id_updates_it(user, client):
    product_id = str(uuid4())
    client.post("/api/v1/products", {"id": product_id, "name": "Mug", "price_text": "$9"})

    client.post("/api/v1/products", {"id": product_id, "name": "Large Mug"})

    assert list(user.products.values_list("name", "price_text")) == [("Large Mug", "$9")]


def test_create_product_with_another_users_id_is_not_found(client):
    response = client.post("/api/v1/products", {"id": str(ProductFactory().id), "name": "Mug"})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "x" * 121), ("description", "x" * 2001), ("key_points", ["x"] * 6)],
)
def test_create_product_names_the_field_that_breaks_a_limit(client, field, value):
    response = client.post("/api/v1/products", {"name": "Mug", field: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field]
