def test_catalog_lists_the_plan_and_the_packs(client):
    response = client.get("/api/v1/store/products?platform=ios")

    assert response.json()["results"] == [
        {"code": "monthly", "credit_amount": 600, "is_subscription": True},
        {"code": "pack_100", "credit_amount": 100, "is_subscription": False},
        {"code": "pack_300", "credit_amount": 300, "is_subscription": False},
        {"code": "pack_800", "credit_amount": 800, "is_subscription": False},
    ]


def test_android_is_offered_packs_only(client):
    response = client.get("/api/v1/store/products?platform=android")

    codes = [product["code"] for product in response.json()["results"]]
    assert codes == ["pack_100", "pack_300", "pack_800"]
