"""Uploaded images are validated, resized and re-encoded before they are stored."""

import uuid
from io import BytesIO
from typing import Any

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile, File
from django.db import models
from django.db.models.fields.files import ImageFieldFile
from django.utils.translation import gettext_lazy as _
from PIL import Image, ImageOps

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
STORED_IMAGE_BOUNDS = (1200, 1200)


def validate_image_size(image: ImageFieldFile) -> None:
    if image.size > MAX_IMAGE_BYTES or image.width * image.height > MAX_IMAGE_PIXELS:
        raise ValidationError(_("Choose an image of at most 10 MB and 50 megapixels."), code="image_too_large")


def resize_image(source: "File[Any]") -> "ContentFile[bytes]":
    """Return an upright WebP within STORED_IMAGE_BOUNDS, without the source's EXIF metadata."""
    output = BytesIO()
    with Image.open(source) as image:
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    upright_image.thumbnail(STORED_IMAGE_BOUNDS)
    upright_image.save(output, "WEBP", quality=85)
    return ContentFile(output.getvalue())


class ResizedImageFile(ImageFieldFile):
    def save(self, name: str, content: "File[Any]", save: bool = True) -> None:
        super().save(f"{uuid.uuid4()}.webp", resize_image(content), save)


class ResizedImageField(models.ImageField):
    attr_class = ResizedImageFile
    default_validators = [validate_image_size]
