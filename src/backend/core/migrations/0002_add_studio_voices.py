from django.db import migrations

STUDIO_VOICES = [
    ("clara", "Clara", "Warm and clear"),
    ("rowan", "Rowan", "Calm and deep"),
    ("angus", "Angus", "Friendly, Scottish"),
    ("kit", "Kit", "Quick and direct"),
]


def add_studio_voices(apps, schema_editor):
    voice_model = apps.get_model("core", "Voice")
    for engine_key, name, description in STUDIO_VOICES:
        voice_model.objects.get_or_create(
            engine="built_in",
            engine_key=engine_key,
            defaults={
                "kind": "studio",
                "status": "ready",
                "name": name,
                "description": description,
            },
        )


class Migration(migrations.Migration):
    dependencies = [("core", "0001_initial")]

    operations = [migrations.RunPython(add_studio_voices, migrations.RunPython.noop)]
