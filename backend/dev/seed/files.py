from pathlib import Path

from django.core.files.base import ContentFile

SEED_DIRECTORY = Path(__file__).parent


def read_media_file(file_name: str) -> "ContentFile[bytes]":
    return ContentFile((SEED_DIRECTORY / "media" / file_name).read_bytes(), name=file_name)


def read_article(file_name: str) -> str:
    return (SEED_DIRECTORY / "articles" / file_name).read_text(encoding="utf-8")
