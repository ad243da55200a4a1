from django.db import migrations, models

SEGMENT_FIELDS = [
    "id",
    "clip_id",
    "in_ms",
    "out_ms",
    "speed",
    "keep_original_sound",
    "is_talking",
    "motion_preset",
    "zoom",
    "focus_x",
    "focus_y",
    "follow_product",
    "overlay_text",
    "overlay_position",
    "overlay_style",
]
LINE_FIELDS = ["id", "segment_id", "role", "text", "take_id"]


def dump_rows(rows, field_names):
    return [
        {name: str(value) if name.endswith("id") else value for name, value in row.items()}
        for row in rows.order_by("order").values(*field_names)
    ]


def store_rendered_snapshots(apps, schema_editor):
    """An ad that has been edited since its render gets no snapshot until its next render."""
    ads = apps.get_model("core", "Ad").objects.filter(
        render_version__gt=0, timeline_digest=models.F("rendered_timeline_digest")
    )
    for ad in ads.iterator():
        ad.rendered_snapshot = {
            "timeline_version": ad.rendered_timeline_version,
            "segments": dump_rows(ad.segments, SEGMENT_FIELDS),
            "lines": dump_rows(ad.voice_lines, LINE_FIELDS),
            "subtitle_style": ad.subtitle_style,
            "is_voiceover_muted": ad.is_voiceover_muted,
        }
        ad.save(update_fields=["rendered_snapshot"])


class Migration(migrations.Migration):
    dependencies = [("core", "0002_add_studio_voices")]

    operations = [
        migrations.AddField(
            model_name="ad", name="rendered_snapshot", field=models.JSONField(null=True)
        ),
        migrations.RunPython(store_rendered_snapshots, migrations.RunPython.noop),
    ]
