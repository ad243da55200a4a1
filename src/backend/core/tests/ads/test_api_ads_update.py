import pytest


@pytest.mark.parametrize(("length", "status"), [(0, 200), (2200, 200), (2201, 400)])
def test_update_ad_limits_the_caption(client, ad, length, status):
    assert client.patch(f"/api/v1/ads/{ad.id}", {"caption": "x" * length}).status_code == status


def test_update_ad_changes_only_the_caption(client, ad):
    body = client.patch(f"/api/v1/ads/{ad.id}", {"caption": "Hi", "script_approved": True}).json()

    assert (body["caption"], body["script_approved"]) == ("Hi", False)
