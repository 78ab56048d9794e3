from typing import Any

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from django.conf import settings
from django.core.management.base import BaseCommand


class Command(BaseCommand):
    help = "Compiles each app's .po catalogs with Babel, so that gettext need not be installed."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        for source_path in settings.BASE_DIR.glob("setka/*/locale/*/LC_MESSAGES/*.po"):
            with source_path.open("rb") as source, source_path.with_suffix(".mo").open("wb") as output:
                write_mo(output, read_po(source))
