import pytest

from core.tests.helpers import fetch_ad, get_balance, start_project

pytestmark = pytest.mark.usefixtures("synthesizer", "renderer")


def update_product(client, ad, **values):
    return client.patch(f"/api/v1/products/{ad.project.product_id}", values)


def render_with_spoken_name(client, ad, worker, spoken_name):
    update_product(client, ad, spoken_name=spoken_name)
    client.post(f"/api/v1/ads/{ad.id}/render")
    worker.run_all()


def test_spoken_name_revoices_only_lines_with_the_name(client, ad, worker, synthesizer):
    update_product(client, ad, spoken_name="Trayl Bottle")
    worker.run_all()

    assert [call.args[0] for call in synthesizer.call_args_list] == ["Meet Trail Bottle."]


def test_spoken_name_outdates_the_video(client, ad, worker):
    update_product(client, ad, spoken_name="Trayl Bottle")
    worker.run_all()

    assert fetch_ad(client, ad)["is_render_outdated"] is True


def test_spoken_name_revoices_for_free(user, client, ad, worker):
    update_product(client, ad, spoken_name="Trayl Bottle")
    worker.run_all()

    assert get_balance(user) == 100


def test_spoken_name_keeps_the_video_of_an_ad_with_a_deleted_clip(user, client, ad, worker):
    client.delete(f"/api/v1/clips/{user.clips.get().id}")

    update_product(client, ad, spoken_name="Trayl Bottle")
    worker.run_all()

    assert fetch_ad(client, ad)["is_render_outdated"] is False


def test_repeated_spoken_name_changes_share_one_queued_job(client, ad):
    for spoken_name in ("Tray", "Trayl", "Trayl Bottle"):
        update_product(client, ad, spoken_name=spoken_name)

    assert ad.jobs.count() == 1


@pytest.mark.parametrize("name", ["Summit Flask", "Trail"])
def test_renaming_a_product_with_a_spoken_name_keeps_its_videos_current(client, ad, worker, name):
    render_with_spoken_name(client, ad, worker, "Trayl Bottle")

    update_product(client, ad, name=name)
    worker.run_all()

    assert fetch_ad(client, ad)["is_render_outdated"] is False


def test_render_after_a_rename_keeps_the_pronunciation_of_the_earlier_name(client, ad, worker):
    for spoken_name in ("Trayl Bottle", "Trial Bottle", "Trayl Bottle"):
        render_with_spoken_name(client, ad, worker, spoken_name)
    update_product(client, ad, name="Summit Flask")

    render_with_spoken_name(client, ad, worker, "Summit Flahsk")

    assert ad.voice_lines.get(role="body").take.pronunciations == {"Trail Bottle": "Trayl Bottle"}


def test_product_counts_only_its_finished_ads(user, client, ad):
    start_project(user, clip=user.clips.get())

    product = client.get(f"/api/v1/products/{ad.project.product_id}").json()

    assert product["finished_ad_count"] == 1
