from core.factories import ClipFactory
from core.services import ingest
from core.tests.helpers import edit_timeline, fetch_ad, get_error, list_stored_keys, start_project


def test_delete_clip_removes_every_file(client, worker, clip_url):
    worker.run_all()

    client.delete(clip_url)
    worker.run_all()

    assert client.get(clip_url).status_code == 404
    assert list_stored_keys() == []


def test_delete_clip_is_refused_while_an_ad_is_generated(user, client):
    clip = ClipFactory(user=user)
    start_project(user, clip=clip)

    assert get_error(client.delete(f"/api/v1/clips/{clip.id}")) == (409, "clip_in_use")


def test_delete_clip_is_refused_during_a_rerender(user, client, ad):
    client.post(f"/api/v1/ads/{ad.id}/render")

    assert get_error(client.delete(f"/api/v1/clips/{user.clips.get().id}")) == (409, "clip_in_use")


def test_delete_clip_keeps_a_finished_ad(user, client, ad):
    client.delete(f"/api/v1/clips/{user.clips.get().id}")

    body = fetch_ad(client, ad)
    assert (len(body["segments"]), body["clips"], body["is_render_outdated"]) == (3, [], False)


def test_delete_clip_is_refused_while_a_render_of_an_older_timeline_reads_it(user, client, ad):
    original_clip, clip = user.clips.get(), ClipFactory(user=user)
    edit_timeline(client, ad, segment={"clip_id": str(clip.id)})
    client.post(f"/api/v1/ads/{ad.id}/render")
    edit_timeline(client, ad, segment={"clip_id": str(original_clip.id)})

    assert get_error(client.delete(f"/api/v1/clips/{clip.id}")) == (409, "clip_in_use")


def test_account_deleted_during_ingest_ends_it_cleanly(client, worker, clip_url, monkeypatch):
    ingest_clip = ingest.ingest_clip

    def delete_and_ingest(*arguments):
        client.delete("/api/v1/account")
        worker.run_all()
        return ingest_clip(*arguments)

    monkeypatch.setattr(ingest, "ingest_clip", delete_and_ingest)

    worker.run_all()

    assert list_stored_keys() == []
