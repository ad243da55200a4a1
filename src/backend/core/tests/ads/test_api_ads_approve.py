from core.tests.helpers import edit_timeline, get_error, start_project


def test_approve_refuses_an_ad_without_a_video(user, client):
    ad = start_project(user).ads.get()

    assert get_error(client.post(f"/api/v1/ads/{ad.id}/approve")) == (409, "ad_not_ready")


def test_approval_survives_the_users_own_edit(client, ad):
    client.post(f"/api/v1/ads/{ad.id}/approve")

    response = edit_timeline(client, ad, line={"text": "New words."})

    assert response.json()["script_approved"] is True
