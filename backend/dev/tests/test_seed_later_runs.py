"""Runs over a database that has already been seeded."""

from datetime import timedelta

import pytest
from django.apps import apps
from django.contrib.auth.hashers import make_password
from django.core.management import call_command
from django.db.models import F

from dev.seed.dates import build_datetime, get_relative_date
from dev.tests.seed_selectors import list_sessions_between
from setka.accounts.models import Member, User
from setka.bookings.models import Booking
from setka.bookings.services.bookings import create_booking
from setka.bookings.services.sessions import cancel_session
from setka.checkout.consistency.report import find_discrepancies
from setka.content.models import NewsItem
from setka.core.models import School
from setka.passes.eligibility import select_default_pass
from setka.passes.models import PassProduct
from setka.privacy.services import request_deletion, start_deletion
from setka.privacy.tasks import anonymize_member
from setka.schedule.models import Coach, Hall, Level, TrainingSession
from setka.schedule.tests.factories import SessionFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("seeded_media_root")]


def book_available_session(member):
    session = list_sessions_between(4, 13).filter(level__order=4, booked_count__lt=F("capacity")).first()
    member_pass = select_default_pass(member_id=member.id, session=session)
    return create_booking(member_id=member.id, session_id=session.id, pass_id=member_pass.id)


def delete_member(member):
    request_deletion(member_id=member.id)
    start_deletion(member_id=member.id)
    anonymize_member(member.id)


def dump_database():
    return {model: list(model.objects.order_by("pk").values()) for model in apps.get_models()}


def test_second_run_changes_nothing():
    expected = dump_database()

    call_command("seed_demo")

    assert dump_database() == expected


def test_second_run_needs_few_queries(django_assert_max_num_queries):
    with django_assert_max_num_queries(45):
        call_command("seed_demo")


def test_second_run_keeps_edits(regular):
    book_available_session(regular)
    cancel_session(session_id=list_sessions_between(2, 2).last().id)
    list_sessions_between(20, 20).first().delete()
    NewsItem.objects.first().delete()
    School.objects.update(phone="+7 495 000-00-00")
    User.objects.update(password=make_password("another-password"))
    for model in (Hall, Level, Coach, PassProduct, Member):
        model.objects.filter(id=model.objects.first().id).update(name="Renamed")
    expected = dump_database()

    call_command("seed_demo")

    assert dump_database() == expected


@pytest.mark.parametrize("day_count", [1, 20, 200])
def test_later_run_extends_the_schedule_consistently(now, time_machine, day_count):
    time_machine.shift(timedelta(days=day_count))

    call_command("seed_demo")

    assert len({session.local_date for session in list_sessions_between(-42, 27)}) == 70
    assert not list_sessions_between(0, 13).filter(bookings=None).exists()
    assert list(find_discrepancies()) == []


def test_later_run_keeps_existing_bookings(regular, now, time_machine):
    book_available_session(regular)
    existing_bookings = set(Booking.objects.values_list())
    time_machine.shift(timedelta(days=3))

    call_command("seed_demo")

    assert existing_bookings < set(Booking.objects.values_list())


def test_later_run_skips_slots_that_clash_with_a_session_added_by_staff(now, time_machine):
    day, hall = get_relative_date(28), Hall.objects.get(name="Sokolniki")
    session = SessionFactory(hall=hall, starts_at=build_datetime(day, 6), ends_at=build_datetime(day, 23))
    time_machine.shift(timedelta(days=1))

    call_command("seed_demo")

    assert list(TrainingSession.objects.filter(starts_at__date=day, hall=hall)) == [session]
    assert TrainingSession.objects.filter(starts_at__date=day).exclude(hall=hall).exists()


def test_later_run_is_consistent_when_no_product_fits(now, time_machine):
    PassProduct.objects.update(valid_days=1)
    time_machine.shift(timedelta(days=10))

    call_command("seed_demo")

    assert list(find_discrepancies()) == []


def test_regular_can_book_after_every_seeded_pass_has_ended(regular, now, time_machine):
    time_machine.shift(timedelta(days=35))

    call_command("seed_demo")

    assert book_available_session(regular).member_pass.sessions_remaining == 7


def test_run_after_data_deletion_leaves_the_member_anonymized(regular):
    delete_member(regular)

    call_command("seed_demo")

    regular.refresh_from_db()
    assert (regular.name, regular.email, regular.user) == ("", "", None)


def test_run_after_data_deletion_creates_the_login_as_a_new_member(regular):
    delete_member(regular)

    call_command("seed_demo")

    assert Member.objects.get(user__email="player@example.com") != regular
    assert list(find_discrepancies()) == []
