from datetime import timedelta
from uuid import uuid4

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from setka.accounts.models import TokenGrant
from setka.notifications.models import Device, DevicePlatform, Notification, NotificationKind, TargetType
from setka.notifications.services import create_notification

SESSION_CONTEXT = {"starts_at": "2027-03-04T21:30:00+00:00", "hall": "Sokol"}


class NotificationFactory(DjangoModelFactory):
    """A notification without deliveries."""

    class Meta:
        model = Notification

    kind = NotificationKind.SESSION_CANCELLED
    target_type = TargetType.SESSION
    target_id = factory.LazyFunction(uuid4)
    context = SESSION_CONTEXT


def create_device(member, platform=DevicePlatform.ANDROID, notify_news=True):
    grant = TokenGrant.objects.create(user=member.user, expires_at=timezone.now() + timedelta(days=90))
    return Device.objects.create(grant=grant, token=uuid4().hex, platform=platform, notify_news=notify_news)


def notify_member(member, kind=NotificationKind.SESSION_CANCELLED):
    return create_notification(
        member_id=member.id,
        kind=kind,
        target_type=TargetType.SESSION,
        target_id=uuid4(),
        context=SESSION_CONTEXT | {"amount": 120_000},
    )
