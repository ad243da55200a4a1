from importlib import import_module

from django.apps import apps

from core.services.voice_lines import refresh_voice_lines
from core.tests.helpers import HOOK_TEXT, edit_timeline


def run_data_migration(name):
    import_module(f"core.migrations.{name}").Migration.operations[-1].code(apps, None)


def test_unedited_ad_gets_its_rendered_snapshot(ad):
    expected_snapshot = ad.rendered_snapshot
    ad.save_fields(rendered_snapshot=None)

    run_data_migration("0003_ad_rendered_snapshot")

    ad.refresh_from_db()
    assert ad.rendered_snapshot == expected_snapshot


def test_ad_with_an_unnormalized_line_stays_current_after_a_save(client, ad):
    for rows in (ad.takes, ad.voice_lines):
        rows.filter(text=HOOK_TEXT).update(text="Cafe\u0301  time.")
    refresh_voice_lines(ad)
    ad.save_fields(rendered_timeline_digest=ad.timeline_digest)

    run_data_migration("0003_ad_rendered_snapshot")
    run_data_migration("0004_normalize_line_texts")

    body = edit_timeline(client, ad).json()
    assert (body["hook"], body["is_render_outdated"]) == ("Café time.", False)
