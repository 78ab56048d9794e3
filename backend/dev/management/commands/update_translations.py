from argparse import ArgumentParser
from typing import Any

from babel.messages.pofile import write_po
from django.conf import settings
from django.core.management.base import BaseCommand

from dev.translations import extract_messages, get_catalog_path, read_catalog

HEADER = (
    'msgid ""\nmsgstr ""\n"Language: ru\\n"\n"Content-Type: text/plain; charset=UTF-8\\n"\n"Plural-Forms: {}\\n"\n\n'
)


class Command(BaseCommand):
    help = "Adds new messages to an app's Russian catalog and removes unused ones."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("app_names", nargs="+")

    def handle(self, *args: Any, app_names: list[str], **options: Any) -> None:
        for app_name in app_names:
            app_directory = settings.BASE_DIR / "setka" / app_name
            catalog = read_catalog(app_directory)
            catalog.update(extract_messages(app_directory), no_fuzzy_matching=True)

            catalog_path = get_catalog_path(app_directory)
            catalog_path.parent.mkdir(parents=True, exist_ok=True)
            with catalog_path.open("wb") as output:
                output.write(HEADER.format(catalog.plural_forms).encode())
                write_po(output, catalog, width=120, omit_header=True, ignore_obsolete=True)
