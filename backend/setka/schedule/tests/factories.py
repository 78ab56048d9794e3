from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from setka.schedule.models import Coach, Hall, Level, TrainingSession


class HallFactory(DjangoModelFactory):
    class Meta:
        model = Hall

    name = factory.Sequence(lambda index: f"Hall {index}")
    address_text = "12 Sportivnaya St"


class LevelFactory(DjangoModelFactory):
    class Meta:
        model = Level

    name = factory.Sequence(lambda index: f"Level {index}")
    order = 1


class CoachFactory(DjangoModelFactory):
    class Meta:
        model = Coach

    name = factory.Sequence(lambda index: f"Coach {index}")


class SessionFactory(DjangoModelFactory):
    class Meta:
        model = TrainingSession

    hall = factory.SubFactory(HallFactory)
    level = factory.SubFactory(LevelFactory)
    coach = factory.SubFactory(CoachFactory)
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    ends_at = factory.LazyAttribute(lambda session: session.starts_at + timedelta(minutes=90))
    cancellation_deadline = factory.LazyAttribute(lambda session: session.starts_at - timedelta(hours=4))
    capacity = 12
    single_price = 120_000
