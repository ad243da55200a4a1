from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("core", "0004_normalize_line_texts")]

    operations = [
        migrations.AddField(model_name="upload", name="error", field=models.JSONField(null=True))
    ]
