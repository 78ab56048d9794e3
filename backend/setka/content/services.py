from uuid import UUID

from django.db import transaction
from django.utils import timezone

from setka.content.selectors import list_unannounced_news
from setka.notifications.services import create_news_notifications


@transaction.atomic
def announce_news_item(*, news_id: UUID) -> None:
    """Notify the members once. A concurrent call skips the locked row, and a later one finds it announced."""
    news_item = list_unannounced_news().filter(id=news_id).select_for_update(skip_locked=True).first()
    if news_item is None:
        return

    news_item.announced_at = timezone.now()
    news_item.save(update_fields=["announced_at"])
    create_news_notifications(news_id=news_item.id, title=news_item.title)
