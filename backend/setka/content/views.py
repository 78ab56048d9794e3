from django.db.models import QuerySet
from rest_framework.generics import ListAPIView, RetrieveAPIView

from setka.content.models import Material, NewsItem
from setka.content.selectors import list_published_materials, list_published_news
from setka.content.serializers import MaterialSerializer, NewsItemSerializer
from setka.core.pagination import NewestFirstPagination
from setka.core.views import PublicView


class PublicationPagination(NewestFirstPagination):
    ordering = ("-published_at", "-id")


class NewsListView(PublicView, ListAPIView[NewsItem]):
    serializer_class = NewsItemSerializer
    pagination_class = PublicationPagination

    def get_queryset(self) -> QuerySet[NewsItem]:
        return list_published_news()


class NewsDetailView(PublicView, RetrieveAPIView[NewsItem]):
    serializer_class = NewsItemSerializer

    def get_queryset(self) -> QuerySet[NewsItem]:
        return list_published_news()


class MaterialListView(PublicView, ListAPIView[Material]):
    serializer_class = MaterialSerializer
    pagination_class = PublicationPagination

    def get_queryset(self) -> QuerySet[Material]:
        return list_published_materials()


class MaterialDetailView(PublicView, RetrieveAPIView[Material]):
    serializer_class = MaterialSerializer

    def get_queryset(self) -> QuerySet[Material]:
        return list_published_materials()
