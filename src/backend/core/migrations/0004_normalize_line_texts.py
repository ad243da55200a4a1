import hashlib
import json
import unicodedata

from django.db import migrations

from ftfy.fixes import fix_line_breaks, remove_control_chars


def normalize_text(text):
    visible_text = remove_control_chars(fix_line_breaks(text)).replace("\N{ZERO WIDTH SPACE}", "")
    return " ".join(unicodedata.normalize("NFC", visible_text).split()) or text


def normalize_line_texts(apps, schema_editor):
    """Takes are found by text, so they need the form in which the API now stores a line."""
    changed_ad_ids = set()
    for model_name in ("Take", "VoiceLine"):
        for row in apps.get_model("core", model_name).objects.only("ad_id", "text").iterator():
            if row.text != normalize_text(row.text):
                row.text = normalize_text(row.text)
                row.save(update_fields=["text"])
                changed_ad_ids.add(row.ad_id)
    ads = apps.get_model("core", "Ad").objects.filter(rendered_snapshot__isnull=False)
    for ad in ads.filter(id__in=changed_ad_ids):
        normalize_snapshot(ad)


def normalize_snapshot(ad):
    """Keep a current video current."""
    for line in ad.rendered_snapshot["lines"]:
        line["text"] = normalize_text(line["text"])
    content = json.dumps(ad.rendered_snapshot | {"timeline_version": 0}, sort_keys=True)
    digest = hashlib.sha256(content.encode()).hexdigest()
    if ad.timeline_digest == ad.rendered_timeline_digest:
        ad.timeline_digest = digest
    ad.rendered_timeline_digest = digest
    ad.save(update_fields=["rendered_snapshot", "rendered_timeline_digest", "timeline_digest"])


class Migration(migrations.Migration):
    dependencies = [("core", "0003_ad_rendered_snapshot")]

    operations = [migrations.RunPython(normalize_line_texts, migrations.RunPython.noop)]
