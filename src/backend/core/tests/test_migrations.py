from importlib import import_module

from django.apps import apps
from django.db.migrations import RunPython

from core.services.revoicing import revoice_line
from core.services.voice_lines import refresh_voice_lines
from core.tests.helpers import HOOK_TEXT, edit_timeline, fetch_ad


def run_data_migration(name):
    for operation in import_module(f"core.migrations.{name}").Migration.operations:
        if isinstance(operation, RunPython):
            operation.code(apps, None)


def run_text_migrations():
    run_data_migration("0003_ad_rendered_snapshot")
    run_data_migration("0004_normalize_line_texts")
    run_data_migration("0006_normalize_remaining_texts")


def mark_rendered(ad):
    refresh_voice_lines(ad)
    ad.save_fields(rendered_timeline_digest=ad.timeline_digest)


def test_unedited_ad_gets_its_rendered_snapshot(ad):
    expected_snapshot = ad.rendered_snapshot
    ad.save_fields(rendered_snapshot=None)

    run_data_migration("0003_ad_rendered_snapshot")

    ad.refresh_from_db()
    assert ad.rendered_snapshot == expected_snapshot


def test_ad_with_an_unnormalized_line_stays_current_after_a_save(client, ad):
    for rows in (ad.takes, ad.voice_lines):
        rows.filter(text=HOOK_TEXT).update(text="Cafe\u0301  time.")
    mark_rendered(ad)

    run_text_migrations()

    body = edit_timeline(client, ad).json()
    assert (body["hook"], body["is_render_outdated"]) == ("Café time.", False)


def test_ad_with_an_unnormalized_overlay_stays_current_after_a_save(client, ad):
    ad.segments.update(overlay_text="Cafe\u0301\r\ntime")
    mark_rendered(ad)

    run_text_migrations()

    assert edit_timeline(client, ad).json()["is_render_outdated"] is False


def test_queued_revoice_of_an_unnormalized_text_voices_its_line(user, ad, worker, synthesizer):
    revoice_line(user, ad.id, ad.voice_lines.get(role="hook").id, "New  words.")

    run_text_migrations()
    worker.run_all()

    assert ad.voice_lines.get(role="hook").state == "ready"


def test_queued_render_of_an_unnormalized_text_is_current(
    client, ad, worker, synthesizer, renderer
):
    ad.voice_lines.filter(role="hook").update(text="New  words.", state="unvoiced")
    client.post(f"/api/v1/ads/{ad.id}/render")

    run_text_migrations()
    worker.run_all()

    assert fetch_ad(client, ad)["is_render_outdated"] is False


def test_saving_an_unnormalized_spoken_name_again_revoices_nothing(client, ad):
    ad.project.product.save_fields(spoken_name="Trayl Botte\u0301")

    run_text_migrations()
    client.patch(f"/api/v1/products/{ad.project.product_id}", {"spoken_name": "Trayl Botte\u0301"})

    assert ad.jobs.count() == 0
