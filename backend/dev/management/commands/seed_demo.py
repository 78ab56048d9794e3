from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from dev.seed.logins import seed_logins
from dev.seed.materials import seed_materials
from dev.seed.members import seed_background_members
from dev.seed.news import seed_news
from dev.seed.occupancy import seed_occupancy
from dev.seed.schedule import seed_schedule
from dev.seed.school import seed_school


class Command(BaseCommand):
    help = "Creates a sample school around today. A later run extends the schedule and keeps every existing change."
    requires_system_checks = ()

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        school = seed_school()
        seed_schedule(school)
        seed_background_members()
        seed_occupancy(school)
        seed_news()
        seed_materials()
        seed_logins(school)
