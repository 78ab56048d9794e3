"""Uploaded images are validated, resized and re-encoded before they are stored."""

import uuid
from io import BytesIO
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile, File
from django.db import models
from django.db.models.fields.files import ImageFieldFile
from django.utils.translation import gettext_lazy as _
from PIL import Image, ImageOps

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
MAX_STORED_SIDE_PIXELS = 1200
# Raster formats only: Pillow decodes EPS by running Ghostscript.
SOURCE_FORMATS = ("AVIF", "BMP", "GIF", "JPEG", "PNG", "TIFF", "WEBP")


def validate_image(source: ImageFieldFile) -> None:
    """Decode every pixel. The form field accepts a truncated JPEG, on which resize_image would fail."""
    size_error = ValidationError(_("Choose an image of at most 10 MB and 50 megapixels."), code="image_too_large")
    try:
        with Image.open(source.file, formats=SOURCE_FORMATS) as image:
            if source.size > MAX_IMAGE_BYTES or image.width * image.height > MAX_IMAGE_PIXELS:
                raise size_error
            ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError(forms.ImageField.default_error_messages["invalid_image"], code="invalid_image") from error


def resize_image(source: "File[Any]") -> "ContentFile[bytes]":
    """Return an upright WebP within MAX_STORED_SIDE_PIXELS, without the source's EXIF and XMP metadata."""
    output = BytesIO()
    with Image.open(source, formats=SOURCE_FORMATS) as image:
        # A phone's wide-gamut photo needs its profile. A CMYK or greyscale profile is invalid for the RGBA output.
        icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
        upright_image = _convert_to_rgba(ImageOps.exif_transpose(image))
    _downscale_image(upright_image).save(output, "WEBP", quality=85, icc_profile=icc_profile)
    return ContentFile(output.getvalue())


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # Image.convert clips 16-bit greyscale values at 255 instead of scaling them.
        image = image.convert("I").point(lambda value: value / 256)
    return image.convert("RGBA")


def _downscale_image(image: Image.Image) -> Image.Image:
    # Image.thumbnail rounds the short side of a very narrow image to 0, which cannot be encoded.
    scale = min(1, MAX_STORED_SIDE_PIXELS / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS)


class ResizedImageFile(ImageFieldFile):
    def save(self, name: str, content: "File[Any]", save: bool = True) -> None:
        super().save(f"{uuid.uuid4()}.webp", resize_image(content), save)


class ResizedImageField(models.ImageField):
    attr_class = ResizedImageFile
    default_validators = [validate_image]
