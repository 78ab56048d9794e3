from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from setka.accounts.models import Member
from setka.billing.models import TransactionKind
from setka.bookings.models import BookingStatus
from setka.content.selectors import list_published_news
from setka.notifications.models import NotificationKind, TargetType

UNREAD_PERIOD = timedelta(days=2)
NEWS_NOTIFICATION_COUNT = 2


def seed_notifications(member: Member) -> None:
    """Write the notifications that the member's seeded history and the latest news would have caused."""
    for booking in member.bookings.filter(status=BookingStatus.CANCELLED_BY_SCHOOL):
        _create_delivered_notification(
            member,
            kind=NotificationKind.SESSION_CANCELLED,
            target_type=TargetType.SESSION,
            target_id=booking.session_id,
            context={"starts_at": booking.session.starts_at.isoformat(), "hall": booking.session.hall.name},
            created_at=booking.cancelled_at or booking.created_at,
        )
    for refund in member.transactions.filter(kind=TransactionKind.REFUND):
        _create_delivered_notification(
            member,
            kind=NotificationKind.CARD_REFUND,
            target_type=TargetType.ORDER,
            target_id=refund.order_id,
            context={"amount": refund.amount},
            created_at=refund.occurred_at,
        )
    for news_item in list_published_news()[:NEWS_NOTIFICATION_COUNT]:
        _create_delivered_notification(
            member,
            kind=NotificationKind.NEWS_PUBLISHED,
            target_type=TargetType.NEWS,
            target_id=news_item.id,
            context={"title": news_item.title},
            created_at=news_item.published_at,
        )


def _create_delivered_notification(
    member: Member,
    *,
    kind: NotificationKind,
    target_type: TargetType,
    target_id: UUID,
    context: dict[str, str | int],
    created_at: datetime,
) -> None:
    member.notifications.create(
        kind=kind,
        target_type=target_type,
        target_id=target_id,
        context=context,
        created_at=created_at,
        read_at=created_at if timezone.now() - created_at > UNREAD_PERIOD else None,
    )
