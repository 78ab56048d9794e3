import factory
from factory.django import DjangoModelFactory

from setka.content.models import Material, MaterialKind, NewsItem

MP4_BYTES = b"\x00\x00\x00\x18ftypisom\x00\x00\x02\x00isomiso2"
PDF_BYTES = b"%PDF-1.7\n%%EOF\n"


class NewsItemFactory(DjangoModelFactory):
    class Meta:
        model = NewsItem

    title = factory.Sequence(lambda index: f"News item {index}")
    body = "Team entries are open."


class MaterialFactory(DjangoModelFactory):
    class Meta:
        model = Material

    title = factory.Sequence(lambda index: f"Material {index}")
    kind = MaterialKind.ARTICLE
    body = "## Warm up\n\nStart *slowly*."
