from core.tests.helpers import start_project


def test_clip_usage_counts_finished_and_unfinished_ads(user, client, ad):
    clip = user.clips.get()
    project = start_project(user, clip=clip, variant_count=2)

    response = client.get(f"/api/v1/clips/{clip.id}/usage")

    assert response.json() == {
        "unfinished_ad_count": 2,
        "unfinished_project_id": str(project.id),
        "finished_ad_count": 1,
    }
