from django.db.models import QuerySet
from django.utils import timezone

from setka.content.models import Material, NewsItem


def list_published_news() -> QuerySet[NewsItem]:
    return NewsItem.objects.filter(published_at__lte=timezone.now())


def list_published_materials() -> QuerySet[Material]:
    return Material.objects.filter(published_at__lte=timezone.now())
