from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from setka.content.models import Material, NewsItem

# Staff who enter an archive of old news must not notify every member of each item.
MAX_ANNOUNCEMENT_AGE = timedelta(days=1)


def list_published_news() -> QuerySet[NewsItem]:
    return NewsItem.objects.filter(published_at__lte=timezone.now())


def list_unannounced_news() -> QuerySet[NewsItem]:
    return list_published_news().filter(announced_at=None, published_at__gte=timezone.now() - MAX_ANNOUNCEMENT_AGE)


def list_published_materials() -> QuerySet[Material]:
    return Material.objects.filter(published_at__lte=timezone.now())
