"""Extracts each app's translatable messages with Babel, so that gettext need not be installed."""

from io import BytesIO
from pathlib import Path

from babel.messages.catalog import Catalog
from babel.messages.extract import DEFAULT_KEYWORDS, extract
from babel.messages.pofile import read_po
from django.conf import settings
from django.utils.translation import templatize

KEYWORDS = DEFAULT_KEYWORDS | {f"{name}_lazy": DEFAULT_KEYWORDS[name] for name in ("gettext", "ngettext", "pgettext")}


def list_app_directories() -> list[Path]:
    return sorted(path.parent for path in settings.BASE_DIR.glob("setka/*/__init__.py"))


def get_catalog_path(app_directory: Path) -> Path:
    return app_directory / "locale/ru/LC_MESSAGES/django.po"


def read_catalog(app_directory: Path) -> Catalog:
    catalog_path = get_catalog_path(app_directory)
    return read_po(BytesIO(catalog_path.read_bytes() if catalog_path.exists() else b""), locale="ru")


def extract_messages(app_directory: Path) -> Catalog:
    catalog = Catalog(locale="ru")
    for path in sorted(app_directory.rglob("*")):
        if path.suffix not in (".py", ".html", ".txt") or "tests" in path.relative_to(app_directory).parts:
            continue
        source = path.read_text(encoding="utf-8")
        if path.suffix != ".py":
            source = "\n".join(line.strip() for line in templatize(source).splitlines())
        for _, message, _, context in extract("python", BytesIO(source.encode()), KEYWORDS):
            catalog.add(message, context=context)
    return catalog
