import uuid

import django.core.validators
from django.db import migrations, models

import setka.core.validators


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="RateLimitCounter",
            fields=[
                ("key", models.CharField(max_length=64, primary_key=True, serialize=False)),
                ("request_count", models.PositiveIntegerField()),
                ("expires_at", models.DateTimeField()),
            ],
        ),
        # Counting a request then waits for no disk flush. A crash of PostgreSQL resets the counters.
        migrations.RunSQL("ALTER TABLE core_ratelimitcounter SET UNLOGGED", migrations.RunSQL.noop),
        migrations.CreateModel(
            name="School",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(default="Setka", max_length=100, verbose_name="name")),
                ("phone", models.CharField(blank=True, max_length=30, verbose_name="phone")),
                ("email", models.EmailField(blank=True, max_length=254, verbose_name="e-mail")),
                (
                    "privacy_policy_url",
                    models.URLField(
                        blank=True,
                        validators=[setka.core.validators.validate_secure_url],
                        verbose_name="privacy policy address",
                    ),
                ),
                (
                    "cancellation_deadline_hours",
                    models.PositiveSmallIntegerField(
                        default=4,
                        validators=[django.core.validators.MaxValueValidator(168)],
                        verbose_name="free cancellation ends, hours before the start",
                    ),
                ),
                (
                    "refund_session_price",
                    models.PositiveIntegerField(
                        default=120000,
                        validators=[django.core.validators.MinValueValidator(1)],
                        verbose_name="standard single-visit price",
                    ),
                ),
            ],
            options={
                "verbose_name": "school settings",
                "verbose_name_plural": "school settings",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("id", uuid.UUID("00000000-0000-0000-0000-000000000001"))),
                        name="school_is_singleton",
                    )
                ],
            },
        ),
    ]
