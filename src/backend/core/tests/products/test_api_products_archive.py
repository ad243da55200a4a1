from core.factories import ProductFactory
from core.tests.helpers import fetch_ad


def test_archived_product_leaves_the_list(user, client):
    product = ProductFactory(user=user)

    client.delete(f"/api/v1/products/{product.id}")

    assert client.get("/api/v1/products").json() == {"results": [], "next": None}


def test_archived_product_keeps_its_ads_and_clips(client, ad):
    client.delete(f"/api/v1/products/{ad.project.product_id}")

    assert len(fetch_ad(client, ad)["clips"]) == 1
