import uuid

import django.contrib.postgres.constraints
import django.contrib.postgres.fields.ranges
import django.core.validators
import django.db.models.deletion
import django.db.models.functions.comparison
from django.conf import settings
from django.contrib.postgres.operations import BtreeGistExtension
from django.db import migrations, models

import setka.core.images


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        BtreeGistExtension(),
        migrations.CreateModel(
            name="Hall",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=60, unique=True, verbose_name="name")),
                ("address_text", models.CharField(max_length=200, verbose_name="address")),
            ],
            options={
                "verbose_name": "hall",
                "verbose_name_plural": "halls",
                "ordering": ["name"],
            },
        ),
        migrations.CreateModel(
            name="Level",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=40, unique=True, verbose_name="name")),
                (
                    "order",
                    models.PositiveSmallIntegerField(
                        validators=[django.core.validators.MinValueValidator(1)], verbose_name="rank, 1 for the easiest"
                    ),
                ),
            ],
            options={
                "verbose_name": "level",
                "verbose_name_plural": "levels",
                "ordering": ["order", "name"],
            },
        ),
        migrations.CreateModel(
            name="Coach",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=60, verbose_name="name")),
                ("photo", setka.core.images.ResizedImageField(blank=True, upload_to="coaches", verbose_name="photo")),
                ("bio", models.TextField(blank=True, max_length=2000, verbose_name="about")),
                (
                    "user",
                    models.OneToOneField(
                        blank=True,
                        limit_choices_to={"is_staff": True},
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="coach",
                        to=settings.AUTH_USER_MODEL,
                        verbose_name="staff account",
                    ),
                ),
                (
                    "levels",
                    models.ManyToManyField(
                        blank=True, related_name="coaches", to="schedule.level", verbose_name="levels"
                    ),
                ),
            ],
            options={
                "verbose_name": "coach",
                "verbose_name_plural": "coaches",
                "ordering": ["name"],
            },
        ),
        migrations.CreateModel(
            name="TrainingSession",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("starts_at", models.DateTimeField(db_index=True, verbose_name="start")),
                ("ends_at", models.DateTimeField(verbose_name="end")),
                (
                    "capacity",
                    models.PositiveSmallIntegerField(
                        default=12, validators=[django.core.validators.MinValueValidator(1)], verbose_name="places"
                    ),
                ),
                (
                    "single_price",
                    models.PositiveIntegerField(
                        validators=[django.core.validators.MinValueValidator(1)], verbose_name="single-visit price"
                    ),
                ),
                ("description", models.TextField(blank=True, max_length=1000, verbose_name="description")),
                (
                    "status",
                    models.CharField(
                        choices=[("scheduled", "Scheduled"), ("cancelled", "Cancelled")],
                        default="scheduled",
                        editable=False,
                        max_length=10,
                        verbose_name="status",
                    ),
                ),
                ("cancellation_deadline", models.DateTimeField(editable=False, verbose_name="free cancellation until")),
                ("booked_count", models.PositiveSmallIntegerField(default=0, editable=False, verbose_name="booked")),
                ("waitlist_count", models.PositiveSmallIntegerField(default=0, editable=False, verbose_name="waiting")),
                ("version", models.PositiveIntegerField(default=0, editable=False)),
                (
                    "coach",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="sessions",
                        to="schedule.coach",
                        verbose_name="coach",
                    ),
                ),
                (
                    "hall",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="sessions",
                        to="schedule.hall",
                        verbose_name="hall",
                    ),
                ),
                (
                    "level",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="sessions",
                        to="schedule.level",
                        verbose_name="level",
                    ),
                ),
            ],
            options={
                "verbose_name": "session",
                "verbose_name_plural": "sessions",
                "indexes": [models.Index(fields=["ends_at", "starts_at"], name="session_ends_at_starts_at")],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("booked_count__lte", models.F("capacity"))),
                        name="session_is_not_overbooked",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("ends_at__gt", models.F("starts_at"))),
                        name="session_ends_after_start",
                        violation_error_message="The session must end after it starts.",
                    ),
                    django.contrib.postgres.constraints.ExclusionConstraint(
                        condition=models.Q(("status", "scheduled")),
                        expressions=[
                            (
                                models.Func(
                                    "starts_at",
                                    django.db.models.functions.comparison.Greatest("starts_at", "ends_at"),
                                    function="TSTZRANGE",
                                    output_field=django.contrib.postgres.fields.ranges.DateTimeRangeField(),
                                ),
                                "&&",
                            ),
                            ("hall", "="),
                        ],
                        name="hall_sessions_do_not_overlap",
                        violation_error_message="This hall has another session at that time.",
                    ),
                    django.contrib.postgres.constraints.ExclusionConstraint(
                        condition=models.Q(("status", "scheduled")),
                        expressions=[
                            (
                                models.Func(
                                    "starts_at",
                                    django.db.models.functions.comparison.Greatest("starts_at", "ends_at"),
                                    function="TSTZRANGE",
                                    output_field=django.contrib.postgres.fields.ranges.DateTimeRangeField(),
                                ),
                                "&&",
                            ),
                            ("coach", "="),
                        ],
                        name="coach_sessions_do_not_overlap",
                        violation_error_message="This coach has another session at that time.",
                    ),
                ],
            },
        ),
    ]
