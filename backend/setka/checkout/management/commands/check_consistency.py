from typing import Any

from django.core.management.base import BaseCommand, CommandError

from setka.checkout.consistency.report import find_discrepancies


class Command(BaseCommand):
    help = "Checks that counters, pass balances, orders and transactions agree. Exits with 1 if they do not."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        discrepancies = list(find_discrepancies())
        if discrepancies:
            self.stdout.write("\n".join(discrepancies))
            raise CommandError(f"discrepancy_count={len(discrepancies)}")
        self.stdout.write("No discrepancies.")
