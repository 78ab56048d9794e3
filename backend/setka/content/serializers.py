from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from setka.content.models import Material, NewsItem


class NewsItemSerializer(serializers.ModelSerializer[NewsItem]):
    image_url = serializers.ImageField(source="image", read_only=True, allow_null=True)

    class Meta:
        model = NewsItem
        fields = read_only_fields = ("id", "title", "body", "image_url", "published_at")


class MaterialSerializer(serializers.ModelSerializer[Material]):
    body = serializers.SerializerMethodField()
    url = serializers.SerializerMethodField()

    class Meta:
        model = Material
        fields = read_only_fields = ("id", "title", "kind", "body", "url", "published_at")

    def get_body(self, material: Material) -> str | None:
        return material.body or None

    @extend_schema_field(serializers.URLField(allow_null=True))
    def get_url(self, material: Material) -> str | None:
        if material.file:
            return str(self.context["request"].build_absolute_uri(material.file.url))
        return material.url or None
