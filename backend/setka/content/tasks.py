from celery import shared_task

from setka.content.selectors import list_unannounced_news
from setka.content.services import announce_news_item


@shared_task
def announce_published_news() -> None:
    for news_item in list_unannounced_news().order_by("published_at"):
        announce_news_item(news_id=news_item.id)
