import uuid

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("billing", "0001_initial"),
        ("schedule", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Pass",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=60, verbose_name="name")),
                (
                    "level_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), blank=True, default=list, size=None
                    ),
                ),
                ("price_paid", models.PositiveIntegerField(verbose_name="price paid")),
                ("refund_session_price", models.PositiveIntegerField(verbose_name="standard single-visit price")),
                ("sessions_total", models.PositiveSmallIntegerField(verbose_name="sessions in total")),
                ("sessions_remaining", models.PositiveSmallIntegerField(verbose_name="sessions left")),
                (
                    "imported_sessions_used",
                    models.PositiveSmallIntegerField(default=0, verbose_name="sessions used before import"),
                ),
                ("valid_from", models.DateField(verbose_name="valid from")),
                ("valid_until", models.DateField(verbose_name="valid until")),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending_payment", "Awaiting payment"),
                            ("active", "Active"),
                            ("exhausted", "Used up"),
                            ("expired", "Expired"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="pending_payment",
                        max_length=20,
                        verbose_name="status",
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, verbose_name="created")),
                (
                    "member",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="passes",
                        to="accounts.member",
                        verbose_name="member",
                    ),
                ),
                (
                    "order",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="member_pass",
                        to="billing.order",
                        verbose_name="order",
                    ),
                ),
            ],
            options={
                "verbose_name": "pass",
                "verbose_name_plural": "passes",
            },
        ),
        migrations.CreateModel(
            name="PassAdjustment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("session_delta", models.SmallIntegerField(verbose_name="sessions added or removed")),
                ("previous_valid_until", models.DateField(verbose_name="was valid until")),
                ("valid_until", models.DateField(verbose_name="valid until")),
                ("reason", models.CharField(max_length=200, verbose_name="reason")),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, verbose_name="created")),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                        verbose_name="staff account",
                    ),
                ),
                (
                    "member_pass",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="adjustments",
                        to="passes.pass",
                        verbose_name="pass",
                    ),
                ),
            ],
            options={
                "verbose_name": "adjustment",
                "verbose_name_plural": "adjustments",
                "ordering": ["-created_at"],
            },
        ),
        migrations.CreateModel(
            name="PassProduct",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=60, verbose_name="name")),
                (
                    "sessions_total",
                    models.PositiveSmallIntegerField(
                        validators=[django.core.validators.MinValueValidator(1)], verbose_name="sessions in total"
                    ),
                ),
                (
                    "valid_days",
                    models.PositiveSmallIntegerField(
                        validators=[django.core.validators.MinValueValidator(1)], verbose_name="valid for, days"
                    ),
                ),
                (
                    "price",
                    models.PositiveIntegerField(
                        validators=[django.core.validators.MinValueValidator(1)], verbose_name="price"
                    ),
                ),
                ("is_on_sale", models.BooleanField(default=True, verbose_name="on sale")),
                (
                    "levels",
                    models.ManyToManyField(
                        blank=True,
                        help_text="Leave empty for any level.",
                        related_name="products",
                        to="schedule.level",
                        verbose_name="levels",
                    ),
                ),
            ],
            options={
                "verbose_name": "pass product",
                "verbose_name_plural": "pass products",
                "ordering": ["sessions_total", "-price", "name"],
            },
        ),
        migrations.AddField(
            model_name="pass",
            name="product",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="passes",
                to="passes.passproduct",
                verbose_name="pass product",
            ),
        ),
        migrations.AddIndex(
            model_name="pass",
            index=models.Index(fields=["status", "valid_until"], name="pass_status_valid_until"),
        ),
        migrations.AddConstraint(
            model_name="pass",
            constraint=models.CheckConstraint(
                condition=models.Q(("sessions_remaining__lte", models.F("sessions_total"))),
                name="pass_balance_within_total",
            ),
        ),
        migrations.AddConstraint(
            model_name="pass",
            constraint=models.CheckConstraint(
                condition=models.Q(("valid_until__gte", models.F("valid_from"))), name="pass_ends_after_start"
            ),
        ),
    ]
