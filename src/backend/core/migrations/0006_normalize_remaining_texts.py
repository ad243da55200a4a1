import unicodedata
from importlib import import_module

from django.db import migrations

from ftfy.fixes import fix_line_breaks, remove_control_chars

line_migration = import_module("core.migrations.0004_normalize_line_texts")


def normalize_text(text):
    """Unlike a voice line, other text keeps its inner whitespace."""
    visible_text = remove_control_chars(fix_line_breaks(text)).replace("\N{ZERO WIDTH SPACE}", "")
    return unicodedata.normalize("NFC", visible_text).strip()


def normalize_overlays(snapshot):
    for segment in snapshot["segments"]:
        if segment["overlay_text"]:
            segment["overlay_text"] = normalize_text(segment["overlay_text"])


def normalize_segments(apps, schema_editor):
    """Saving an unchanged timeline must keep its video current."""
    changed_ad_ids = set()
    for segment in apps.get_model("core", "Segment").objects.exclude(overlay_text=None).iterator():
        if segment.overlay_text != normalize_text(segment.overlay_text):
            segment.overlay_text = normalize_text(segment.overlay_text)
            segment.save(update_fields=["overlay_text"])
            changed_ad_ids.add(segment.ad_id)
    ads = apps.get_model("core", "Ad").objects.filter(rendered_snapshot__isnull=False)
    for ad in ads.filter(id__in=changed_ad_ids):
        normalize_overlays(ad.rendered_snapshot)
        line_migration.normalize_snapshot(ad)


def normalize_active_jobs(apps, schema_editor):
    """A paid job must speak the text that its line now has."""
    for job in apps.get_model("core", "Job").objects.filter(state__in=["queued", "running"]):
        job.texts = [line_migration.normalize_text(text) for text in job.texts]
        if job.snapshot:
            normalize_overlays(job.snapshot)
            for line in job.snapshot["lines"]:
                line["text"] = line_migration.normalize_text(line["text"])
        job.save(update_fields=["texts", "snapshot"])


def normalize_spoken_names(apps, schema_editor):
    """Saving an unchanged product must not re-voice its ads."""
    for product in apps.get_model("core", "Product").objects.exclude(spoken_name="").iterator():
        product.spoken_name = normalize_text(product.spoken_name)
        product.save(update_fields=["spoken_name"])


class Migration(migrations.Migration):
    dependencies = [("core", "0005_upload_error")]

    operations = [
        migrations.RunPython(normalize_segments, migrations.RunPython.noop),
        migrations.RunPython(normalize_active_jobs, migrations.RunPython.noop),
        migrations.RunPython(normalize_spoken_names, migrations.RunPython.noop),
    ]
