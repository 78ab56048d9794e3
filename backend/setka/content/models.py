from django.core.exceptions import ValidationError
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from setka.content.files import generate_file_path, get_extension, validate_material_file
from setka.core.images import ResizedImageField
from setka.core.models import UUIDModel
from setka.core.validators import validate_secure_url


class Publication(UUIDModel):
    title = models.CharField(_("title"), max_length=120)
    published_at = models.DateTimeField(
        _("published"), default=timezone.now, db_index=True, help_text=_("Hidden from players until this time.")
    )

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title


class NewsItem(Publication):
    body = models.TextField(_("text"), max_length=10_000, help_text=_("Plain text. An empty line starts a paragraph."))
    image = ResizedImageField(
        _("cover image"),
        upload_to="news",
        blank=True,
        help_text=_("Up to 10 MB. A wide picture with its subject in the middle works best."),
    )
    announced_at = models.DateTimeField(_("players notified"), null=True, editable=False)

    class Meta:
        ordering = ["-published_at", "-id"]
        verbose_name = _("news item")
        verbose_name_plural = _("news")


class MaterialKind(models.TextChoices):
    ARTICLE = "article", _("Article")
    VIDEO = "video", _("Video")
    DOCUMENT = "document", _("Document")


FILE_EXTENSIONS_BY_KIND: dict[str, str] = {MaterialKind.VIDEO: ".mp4", MaterialKind.DOCUMENT: ".pdf"}


class Material(Publication):
    """An article has only `body`. A video or a document has either `file` or `url`, and an optional `body`."""

    kind = models.CharField(_("kind"), max_length=10, choices=MaterialKind, default=MaterialKind.ARTICLE)
    body = models.TextField(
        _("text"), max_length=30_000, blank=True, help_text=_("Markdown. Optional for a video or a document.")
    )
    file = models.FileField(
        _("file"),
        upload_to=generate_file_path,
        blank=True,
        validators=[validate_material_file],
        help_text=_("An MP4 video or a PDF document, up to 100 MB."),
    )
    url = models.URLField(
        _("link"),
        max_length=2048,
        blank=True,
        validators=[validate_secure_url],
        help_text=_("The address of a video or a document on another site, instead of a file."),
    )

    class Meta:
        ordering = ["-published_at", "-id"]
        verbose_name = _("material")
        verbose_name_plural = _("materials")

    def clean(self) -> None:
        if self.kind == MaterialKind.ARTICLE:
            self._validate_article()
        elif self.kind in FILE_EXTENSIONS_BY_KIND:
            self._validate_source()

    def _validate_article(self) -> None:
        if not self.body.strip():
            raise ValidationError({"body": _("An article needs a text.")})
        if self.file or self.url:
            raise ValidationError({"file" if self.file else "url": _("An article has no file or link.")})

    def _validate_source(self) -> None:
        if not self.file and not self.url:
            raise ValidationError({"file": _("Upload a file or enter a link.")})
        if self.file and self.url:
            raise ValidationError({"url": _("Keep either the file or the link, not both.")})
        if self.file and get_extension(str(self.file)) != FILE_EXTENSIONS_BY_KIND[self.kind]:
            raise ValidationError({"file": _("A video needs an MP4 file, and a document needs a PDF file.")})
