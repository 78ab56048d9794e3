import os
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

HOURLY = crontab(minute="5")
PERIODIC_TASKS: dict[str, timedelta | crontab] = {
    "setka.accounts.tasks.send_unsent_verification_codes": timedelta(minutes=1),
    "setka.accounts.tasks.delete_expired_credentials": HOURLY,
    "setka.billing.tasks.submit_pending_refunds": timedelta(minutes=5),
    "setka.bookings.tasks.release_expired_reservations": timedelta(seconds=30),
    "setka.checkout.tasks.reconcile_pending_orders": timedelta(minutes=1),
    "setka.content.tasks.announce_published_news": timedelta(minutes=1),
    "setka.core.tasks.delete_expired_rate_limit_counters": HOURLY,
    "setka.notifications.tasks.deliver_missed_notifications": timedelta(seconds=30),
    "setka.passes.tasks.expire_passes": HOURLY,
    "setka.privacy.tasks.process_due_deletions": HOURLY,
}

app = Celery("setka")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {name: {"task": name, "schedule": schedule} for name, schedule in PERIODIC_TASKS.items()}
app.autodiscover_tasks()
