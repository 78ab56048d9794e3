from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from setka.notifications.models import Delivery, Device, DevicePlatform


def list_configured_platforms() -> list[DevicePlatform]:
    key_files = {DevicePlatform.IOS: settings.APNS_KEY_FILE, DevicePlatform.ANDROID: settings.FCM_SERVICE_ACCOUNT_FILE}
    return [platform for platform, key_file in key_files.items() if key_file]


def list_reachable_devices() -> QuerySet[Device]:
    return Device.objects.filter(platform__in=list_configured_platforms())


def list_due_deliveries() -> QuerySet[Delivery]:
    return Delivery.objects.filter(next_attempt_at__lte=timezone.now())
