from core.factories import ClipFactory


def test_update_clip_changes_only_the_label(user, client):
    clip = ClipFactory(user=user)

    client.patch(f"/api/v1/clips/{clip.id}", {"label": "The pour", "duration_ms": 1})

    clip.refresh_from_db()
    assert (clip.label, clip.duration_ms) == ("The pour", 20_000)
