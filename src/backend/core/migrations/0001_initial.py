import django.contrib.postgres.fields
import django.db.models.deletion
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Product",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("source_url", models.CharField(blank=True, max_length=2048, null=True)),
                ("name", models.CharField(max_length=120)),
                (
                    "short_name",
                    models.CharField(
                        blank=True,
                        help_text="The name that scripts use. When empty, `suggested_short_name` applies.",
                        max_length=60,
                    ),
                ),
                (
                    "spoken_name",
                    models.CharField(
                        blank=True,
                        help_text="A spelling of the short name that is used for speech only.",
                        max_length=120,
                    ),
                ),
                ("description", models.CharField(blank=True, max_length=2000)),
                (
                    "key_points",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=200),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                ("price_text", models.CharField(blank=True, max_length=60, null=True)),
                ("image_url", models.URLField(blank=True, max_length=2048, null=True)),
                ("image_key", models.CharField(null=True)),
                ("archived_at", models.DateTimeField(null=True)),
                ("suggested_short_name", models.CharField(blank=True)),
                (
                    "non_english_fields",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(), default=list, size=None
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="RetainedHash",
            fields=[
                ("digest", models.CharField(max_length=64, primary_key=True, serialize=False)),
            ],
        ),
        migrations.CreateModel(
            name="ScheduledCloneDeletion",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("engine_key", models.CharField()),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="ScheduledDeletion",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("prefix", models.CharField(unique=True)),
                ("due_at", models.DateTimeField(db_index=True)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="ScheduledTokenRevocation",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("refresh_token", models.TextField()),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="SignInCode",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("email", models.EmailField(db_index=True, max_length=254)),
                ("code_hash", models.CharField(max_length=64)),
                ("failed_attempt_count", models.PositiveSmallIntegerField(default=0)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="User",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("email", models.EmailField(max_length=254, unique=True)),
                ("apple_subject", models.CharField(max_length=255, null=True, unique=True)),
                ("apple_refresh_token", models.TextField(null=True)),
                ("credit_balance", models.PositiveIntegerField(default=0)),
                ("welcome_granted", models.BooleanField(default=False)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Clip",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("lease_id", models.UUIDField(null=True)),
                ("heartbeat_at", models.DateTimeField(auto_now_add=True)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("upload_id", models.UUIDField(unique=True)),
                (
                    "source",
                    models.CharField(choices=[("recorded", "Recorded"), ("imported", "Imported")]),
                ),
                ("label", models.CharField(blank=True, max_length=60)),
                ("storage_key", models.CharField()),
                ("size_bytes", models.PositiveIntegerField()),
                ("duration_ms", models.PositiveIntegerField()),
                ("width", models.PositiveIntegerField()),
                ("height", models.PositiveIntegerField()),
                ("has_audio", models.BooleanField()),
                ("probe", models.JSONField()),
                ("deleted_at", models.DateTimeField(null=True)),
                (
                    "ingest_state",
                    models.CharField(
                        choices=[("pending", "Pending"), ("ready", "Ready"), ("failed", "Failed")],
                        default="pending",
                    ),
                ),
                ("analysis", models.JSONField(null=True)),
                ("focus_x", models.FloatField(default=0.5)),
                ("focus_y", models.FloatField(default=0.5)),
                ("focus_confidence", models.FloatField(default=0)),
                ("is_product_cropped", models.BooleanField(default=False)),
                ("thumbnail_key", models.CharField(null=True)),
                ("filmstrip_key", models.CharField(null=True)),
                ("filmstrip_frame_count", models.PositiveSmallIntegerField(default=0)),
                ("preview_key", models.CharField(null=True)),
                (
                    "product",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="clips",
                        to="core.product",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="clips",
                        to="core.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Project",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("product_details", models.JSONField()),
                ("target_length_sec", models.PositiveSmallIntegerField()),
                ("variant_count", models.PositiveSmallIntegerField()),
                ("include_subtitles", models.BooleanField(default=True)),
                (
                    "subtitle_style",
                    models.CharField(
                        choices=[("pop", "Pop"), ("label", "Label"), ("clean", "Clean")],
                        default="pop",
                    ),
                ),
                ("credits_charged", models.PositiveIntegerField()),
                (
                    "product",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="projects",
                        to="core.product",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="projects",
                        to="core.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Ad",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("index", models.PositiveSmallIntegerField()),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("queued", "Queued"),
                            ("scripting", "Scripting"),
                            ("voicing", "Voicing"),
                            ("rendering", "Rendering"),
                            ("ready", "Ready"),
                            ("failed", "Failed"),
                        ],
                        default="queued",
                    ),
                ),
                ("progress_percent", models.PositiveSmallIntegerField(default=0)),
                ("error_code", models.CharField(null=True)),
                ("refunded_credits", models.PositiveIntegerField(default=0)),
                ("script", models.JSONField(null=True)),
                ("angle", models.CharField(null=True)),
                ("hook", models.CharField(blank=True)),
                ("script_approved", models.BooleanField(default=False)),
                ("caption", models.CharField(blank=True, max_length=2200)),
                (
                    "subtitle_style",
                    models.CharField(
                        choices=[("pop", "Pop"), ("label", "Label"), ("clean", "Clean")], null=True
                    ),
                ),
                ("is_voiceover_muted", models.BooleanField(default=False)),
                ("timeline_version", models.PositiveIntegerField(default=0)),
                ("timeline_digest", models.CharField(blank=True)),
                ("render_version", models.PositiveIntegerField(default=0)),
                ("rendered_timeline_version", models.PositiveIntegerField(default=0)),
                ("rendered_timeline_digest", models.CharField(blank=True)),
                ("output_key", models.CharField(null=True)),
                ("thumbnail_key", models.CharField(null=True)),
                ("duration_ms", models.PositiveIntegerField(null=True)),
                ("checks", models.JSONField(null=True)),
                ("exported_at", models.DateTimeField(null=True)),
                ("notification_due_at", models.DateTimeField(db_index=True, null=True)),
                (
                    "project",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="ads",
                        to="core.project",
                    ),
                ),
            ],
            options={
                "ordering": ["index"],
            },
        ),
        migrations.CreateModel(
            name="Segment",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("order", models.PositiveSmallIntegerField()),
                ("in_ms", models.PositiveIntegerField()),
                ("out_ms", models.PositiveIntegerField()),
                ("speed", models.FloatField(default=1)),
                ("keep_original_sound", models.BooleanField(default=False)),
                ("is_talking", models.BooleanField(default=False)),
                (
                    "motion_preset",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("slowZoomIn", "Slow Zoom In"),
                            ("zoomOut", "Zoom Out"),
                            ("pan", "Pan"),
                        ],
                        default="none",
                    ),
                ),
                ("zoom", models.FloatField(default=1)),
                ("focus_x", models.FloatField(null=True)),
                ("focus_y", models.FloatField(null=True)),
                ("follow_product", models.BooleanField(default=False)),
                ("overlay_text", models.CharField(blank=True, max_length=300, null=True)),
                (
                    "overlay_position",
                    models.CharField(
                        choices=[("top", "Top"), ("middle", "Middle"), ("bottom", "Bottom")],
                        default="top",
                    ),
                ),
                (
                    "overlay_style",
                    models.CharField(
                        choices=[("pop", "Pop"), ("label", "Label"), ("clean", "Clean")],
                        default="label",
                    ),
                ),
                (
                    "ad",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="segments",
                        to="core.ad",
                    ),
                ),
                (
                    "clip",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="segments",
                        to="core.clip",
                    ),
                ),
            ],
            options={
                "ordering": ["order"],
            },
        ),
        migrations.CreateModel(
            name="Upload",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("clip", "Clip"),
                            ("voice_sample", "Voice Sample"),
                            ("product_image", "Product Image"),
                        ]
                    ),
                ),
                ("size_bytes", models.PositiveIntegerField()),
                ("offset_bytes", models.PositiveIntegerField(default=0)),
                (
                    "chunk_offsets",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.PositiveIntegerField(), default=list, size=None
                    ),
                ),
                ("is_complete", models.BooleanField(default=False)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="uploads",
                        to="core.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="QueueTurn",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "queue",
                    models.CharField(
                        choices=[
                            ("interactive", "Interactive"),
                            ("default", "Default"),
                            ("ingest", "Ingest"),
                            ("render", "Render"),
                            ("background", "Background"),
                        ]
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="queue_turns",
                        to="core.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Purchase",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("store", models.CharField()),
                ("store_transaction_id", models.CharField()),
                ("product_code", models.CharField()),
                ("credits_granted", models.PositiveIntegerField()),
                (
                    "notification_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                ("is_refunded", models.BooleanField(default=False)),
                ("refund_reported_at", models.DateTimeField(null=True)),
                ("credits_deducted", models.PositiveIntegerField(default=0)),
                ("subscription_id", models.CharField(db_index=True, null=True)),
                ("expires_at", models.DateTimeField(null=True)),
                ("will_renew", models.BooleanField(default=False)),
                ("renewal_reported_at", models.DateTimeField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="purchases",
                        to="core.user",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="product",
            name="user",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, related_name="products", to="core.user"
            ),
        ),
        migrations.CreateModel(
            name="LedgerEntry",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("delta", models.IntegerField()),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("welcome", "Welcome"),
                            ("purchase", "Purchase"),
                            ("subscription", "Subscription"),
                            ("generate", "Generate"),
                            ("revoice", "Revoice"),
                            ("caption", "Caption"),
                            ("refund", "Refund"),
                        ]
                    ),
                ),
                (
                    "ref_id",
                    models.CharField(
                        help_text="The id of the project, job or purchase.", null=True
                    ),
                ),
                (
                    "job_kind",
                    models.CharField(
                        choices=[
                            ("generate", "Generate"),
                            ("render", "Render"),
                            ("revoice", "Revoice"),
                            ("voice_change", "Voice Change"),
                            ("pronunciation", "Pronunciation"),
                            ("caption", "Caption"),
                        ],
                        help_text="The work that was charged or refunded.",
                        null=True,
                    ),
                ),
                (
                    "item_count",
                    models.PositiveSmallIntegerField(
                        default=1, help_text="The number of ads or voice lines charged."
                    ),
                ),
                ("product_name", models.CharField(null=True)),
                (
                    "product_code",
                    models.CharField(help_text="The store product bought or refunded.", null=True),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="ledger_entries",
                        to="core.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="IdempotencyRecord",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("key", models.CharField(max_length=255)),
                ("request_digest", models.CharField(max_length=64)),
                ("resource_id", models.UUIDField()),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="idempotency_records",
                        to="core.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="DeviceSession",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("token_hash", models.CharField(max_length=64, unique=True)),
                ("push_token", models.CharField(db_index=True, max_length=512, null=True)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="sessions",
                        to="core.user",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Voice",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("lease_id", models.UUIDField(null=True)),
                ("heartbeat_at", models.DateTimeField(auto_now_add=True)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("kind", models.CharField(choices=[("studio", "Studio"), ("clone", "Clone")])),
                ("name", models.CharField(max_length=60)),
                ("description", models.CharField(blank=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("recording", "Recording"),
                            ("processing", "Processing"),
                            ("ready", "Ready"),
                            ("failed", "Failed"),
                        ]
                    ),
                ),
                ("error_code", models.CharField(null=True)),
                (
                    "engine",
                    models.CharField(
                        choices=[("built_in", "Built In"), ("server", "Server")], default="built_in"
                    ),
                ),
                ("engine_key", models.CharField()),
                ("consent_at", models.DateTimeField(null=True)),
                ("consent_key", models.CharField(null=True)),
                ("sample_key", models.CharField(null=True)),
                ("model_key", models.CharField(null=True)),
                ("preview_key", models.CharField(null=True)),
                ("deleted_at", models.DateTimeField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="voices",
                        to="core.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Take",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("text", models.CharField(max_length=300)),
                ("pronunciations", models.JSONField(default=dict)),
                ("audio_key", models.CharField()),
                ("duration_ms", models.PositiveIntegerField()),
                ("words", models.JSONField()),
                ("waveform", models.JSONField()),
                (
                    "ad",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="takes",
                        to="core.ad",
                    ),
                ),
                (
                    "voice",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="takes",
                        to="core.voice",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddField(
            model_name="project",
            name="voice",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.RESTRICT,
                related_name="projects",
                to="core.voice",
            ),
        ),
        migrations.CreateModel(
            name="Job",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("lease_id", models.UUIDField(null=True)),
                ("heartbeat_at", models.DateTimeField(auto_now_add=True)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("generate", "Generate"),
                            ("render", "Render"),
                            ("revoice", "Revoice"),
                            ("voice_change", "Voice Change"),
                            ("pronunciation", "Pronunciation"),
                            ("caption", "Caption"),
                        ]
                    ),
                ),
                (
                    "queue",
                    models.CharField(
                        choices=[
                            ("interactive", "Interactive"),
                            ("default", "Default"),
                            ("ingest", "Ingest"),
                            ("render", "Render"),
                            ("background", "Background"),
                        ]
                    ),
                ),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("queued", "Queued"),
                            ("running", "Running"),
                            ("succeeded", "Succeeded"),
                            ("failed", "Failed"),
                        ],
                        default="queued",
                    ),
                ),
                ("error_code", models.CharField(null=True)),
                ("credits_charged", models.PositiveIntegerField(default=0)),
                ("claimed_at", models.DateTimeField(null=True)),
                ("retry_at", models.DateTimeField(null=True)),
                (
                    "texts",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(), default=list, size=None
                    ),
                ),
                ("snapshot", models.JSONField(null=True)),
                (
                    "ad",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="jobs",
                        to="core.ad",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="jobs",
                        to="core.user",
                    ),
                ),
                (
                    "voice",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="jobs",
                        to="core.voice",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="ad",
            name="voice",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.RESTRICT, related_name="ads", to="core.voice"
            ),
        ),
        migrations.CreateModel(
            name="VoiceLine",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("order", models.PositiveSmallIntegerField()),
                ("text", models.CharField(max_length=300)),
                (
                    "role",
                    models.CharField(
                        choices=[
                            ("hook", "Hook"),
                            ("body", "Body"),
                            ("call_to_action", "Call To Action"),
                        ],
                        default="body",
                    ),
                ),
                (
                    "source_field",
                    models.CharField(
                        choices=[
                            ("name", "Name"),
                            ("description", "Description"),
                            ("key_points", "Key Points"),
                            ("price_text", "Price Text"),
                        ],
                        null=True,
                    ),
                ),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("ready", "Ready"),
                            ("failed", "Failed"),
                            ("unvoiced", "Unvoiced"),
                        ],
                        default="unvoiced",
                    ),
                ),
                (
                    "ad",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="voice_lines",
                        to="core.ad",
                    ),
                ),
                (
                    "segment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="voice_lines",
                        to="core.segment",
                    ),
                ),
                (
                    "take",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="voice_lines",
                        to="core.take",
                    ),
                ),
            ],
            options={
                "ordering": ["order"],
            },
        ),
        migrations.CreateModel(
            name="ProjectClip",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("order", models.PositiveSmallIntegerField()),
                ("in_ms", models.PositiveIntegerField()),
                ("out_ms", models.PositiveIntegerField()),
                ("keep_original_sound", models.BooleanField(default=False)),
                ("is_talking", models.BooleanField(default=False)),
                ("follow_product", models.BooleanField(default=False)),
                (
                    "clip",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="selections",
                        to="core.clip",
                    ),
                ),
                (
                    "project",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="clips",
                        to="core.project",
                    ),
                ),
            ],
            options={
                "ordering": ["order"],
                "constraints": [
                    models.UniqueConstraint(fields=("project", "clip"), name="project_clip_unique"),
                    models.CheckConstraint(
                        condition=models.Q(("in_ms__lt", models.F("out_ms"))),
                        name="project_clip_range",
                    ),
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="segment",
            constraint=models.UniqueConstraint(fields=("ad", "order"), name="segment_order_unique"),
        ),
        migrations.AddConstraint(
            model_name="segment",
            constraint=models.CheckConstraint(
                condition=models.Q(("in_ms__lt", models.F("out_ms"))), name="segment_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="segment",
            constraint=models.CheckConstraint(
                condition=models.Q(("speed__range", (0.5, 2.0))), name="segment_speed"
            ),
        ),
        migrations.AddConstraint(
            model_name="upload",
            constraint=models.CheckConstraint(
                condition=models.Q(("offset_bytes__lte", models.F("size_bytes"))),
                name="upload_offset_within_size",
            ),
        ),
        migrations.AddConstraint(
            model_name="queueturn",
            constraint=models.UniqueConstraint(fields=("user", "queue"), name="queue_turn_unique"),
        ),
        migrations.AddConstraint(
            model_name="purchase",
            constraint=models.UniqueConstraint(
                fields=("store", "store_transaction_id"), name="store_transaction_unique"
            ),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(
                fields=["user", "-created_at"], name="core_produc_user_id_b7513f_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(
                fields=["user", "-updated_at"], name="core_produc_user_id_7ada06_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("name", ""), _negated=True), name="product_name_not_empty"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("key_points__len__lte", 5)), name="product_key_point_count"
            ),
        ),
        migrations.AddIndex(
            model_name="ledgerentry",
            index=models.Index(
                fields=["user", "-created_at"], name="core_ledger_user_id_ef64ac_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="ledgerentry",
            constraint=models.UniqueConstraint(
                fields=("reason", "ref_id"), name="ledger_reference_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="ledgerentry",
            constraint=models.UniqueConstraint(
                condition=models.Q(("reason", "welcome")),
                fields=("user",),
                name="one_welcome_grant_per_user",
            ),
        ),
        migrations.AddIndex(
            model_name="idempotencyrecord",
            index=models.Index(fields=["created_at"], name="core_idempo_created_c8a89f_idx"),
        ),
        migrations.AddConstraint(
            model_name="idempotencyrecord",
            constraint=models.UniqueConstraint(
                fields=("user", "key"), name="idempotency_key_unique"
            ),
        ),
        migrations.AddIndex(
            model_name="clip",
            index=models.Index(
                condition=models.Q(("deleted_at", None), ("preview_key", None)),
                fields=["heartbeat_at"],
                name="clip_without_preview",
            ),
        ),
        migrations.AddConstraint(
            model_name="voice",
            constraint=models.UniqueConstraint(
                fields=("engine", "engine_key"), name="voice_key_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="voice",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("kind", "studio"), ("user__isnull", True)),
                    models.Q(("kind", "clone"), ("user__isnull", False)),
                    _connector="OR",
                ),
                name="voice_owner_matches_kind",
            ),
        ),
        migrations.AddIndex(
            model_name="project",
            index=models.Index(
                fields=["user", "-created_at"], name="core_projec_user_id_178de8_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="project",
            constraint=models.CheckConstraint(
                condition=models.Q(("variant_count__range", (1, 5))), name="project_variant_count"
            ),
        ),
        migrations.AddConstraint(
            model_name="project",
            constraint=models.CheckConstraint(
                condition=models.Q(("target_length_sec__in", (15, 30, 45, 60))),
                name="project_target_length",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("state__in", ("queued", "running"))),
                fields=["queue", "created_at"],
                name="job_active",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("kind", "generate"), ("state", "succeeded")),
                fields=["-updated_at"],
                name="job_recent_generation",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.UniqueConstraint(
                condition=models.Q(("kind", "generate"), ("state__in", ("queued", "running"))),
                fields=("ad",),
                name="one_active_generation_per_ad",
            ),
        ),
        migrations.AddConstraint(
            model_name="ad",
            constraint=models.UniqueConstraint(fields=("project", "index"), name="ad_index_unique"),
        ),
        migrations.AddConstraint(
            model_name="ad",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("state", "ready"), _negated=True),
                    ("output_key__isnull", False),
                    _connector="OR",
                ),
                name="ready_ad_has_output",
            ),
        ),
        migrations.AddConstraint(
            model_name="voiceline",
            constraint=models.UniqueConstraint(
                fields=("ad", "order"), name="voice_line_order_unique"
            ),
        ),
    ]
