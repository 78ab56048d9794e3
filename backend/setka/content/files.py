"""Validation and naming of a material's uploaded file."""

import re
import uuid
from pathlib import PurePath

from django.core.exceptions import ValidationError
from django.db.models import Model
from django.db.models.fields.files import FieldFile
from django.utils.translation import gettext_lazy as _

MAX_FILE_BYTES = 100 * 1024 * 1024
HEADER_BYTES = 8
SIGNATURES_BY_EXTENSION = {".mp4": re.compile(rb".{4}ftyp", re.DOTALL), ".pdf": re.compile(rb"%PDF-")}


def get_extension(file_name: str) -> str:
    return PurePath(file_name).suffix.lower()


def generate_file_path(instance: Model, filename: str) -> str:
    """Media is served without authentication, so only the random name hides the file of an unpublished material."""
    return f"materials/{uuid.uuid4()}{get_extension(filename)}"


def validate_material_file(file: FieldFile) -> None:
    try:
        header = file.open().read(HEADER_BYTES)
    except FileNotFoundError as error:
        raise ValidationError(_("The stored file is missing. Upload it again."), code="file_missing") from error
    if file.size > MAX_FILE_BYTES:
        raise ValidationError(_("Choose a file of at most 100 MB."), code="file_too_large")

    signature = SIGNATURES_BY_EXTENSION.get(get_extension(str(file)))
    if signature is None or not signature.match(header):
        raise ValidationError(_("Choose an MP4 video or a PDF document."), code="unsupported_file_type")
