import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Notification",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("session_cancelled", "Session Cancelled"),
                            ("session_changed", "Session Changed"),
                            ("waitlist_booked", "Waitlist Booked"),
                            ("waitlist_capacity_available", "Waitlist Capacity Available"),
                            ("waitlist_skipped_no_pass", "Waitlist Skipped No Pass"),
                            ("waitlist_skipped_overlap", "Waitlist Skipped Overlap"),
                            ("card_refund", "Card Refund"),
                            ("desk_refund", "Desk Refund"),
                            ("unfulfilled_order_refund", "Unfulfilled Order Refund"),
                            ("news_published", "News Published"),
                        ],
                        max_length=40,
                    ),
                ),
                (
                    "target_type",
                    models.CharField(
                        choices=[("session", "Session"), ("order", "Order"), ("news", "News")], max_length=10
                    ),
                ),
                ("target_id", models.UUIDField()),
                ("context", models.JSONField(default=dict)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("read_at", models.DateTimeField(null=True)),
                (
                    "member",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="notifications", to="accounts.member"
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
