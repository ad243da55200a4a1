from core.tests.helpers import edit_timeline, fetch_ad, get_error, revoice_hook


def approve_and_export(client, ad):
    client.post(f"/api/v1/ads/{ad.id}/approve")
    return client.post(f"/api/v1/ads/{ad.id}/export")


def test_export_is_locked_until_approval(client, ad):
    assert get_error(client.post(f"/api/v1/ads/{ad.id}/export")) == (409, "script_not_approved")


def test_export_gives_the_videos_url(client, ad):
    assert f"/media/{ad.output_key}?" in approve_and_export(client, ad).json()["download_url"]


def test_export_records_its_time(client, ad):
    approve_and_export(client, ad)

    assert fetch_ad(client, ad)["exported_at"] is not None


def test_export_refuses_a_video_older_than_the_timeline(client, ad):
    edit_timeline(client, ad, segment={"speed": 1.25})

    assert get_error(approve_and_export(client, ad)) == (409, "render_outdated")


def test_export_refuses_a_video_older_than_a_take(client, ad, worker, synthesizer):
    revoice_hook(client, ad, "New words.")
    worker.run_all()

    assert get_error(approve_and_export(client, ad)) == (409, "render_outdated")


def test_export_works_again_after_an_edit_is_undone(client, ad):
    edit_timeline(client, ad, segment={"speed": 1.25})
    edit_timeline(client, ad, segment={"speed": 1})

    assert approve_and_export(client, ad).status_code == 200
