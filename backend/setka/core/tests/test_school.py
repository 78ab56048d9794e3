import pytest
from django.core.exceptions import ValidationError
from django.db import IntegrityError

from setka.core.models import School
from setka.core.selectors import get_school
from setka.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def test_guest_reads_the_default_settings(guest_client):
    assert guest_client.get("/api/v1/school").json() == {
        "name": "Setka",
        "phone": "",
        "email": "",
        "privacyPolicyUrl": "",
        "cancellationDeadlineHours": 4,
        "refundSessionPrice": 120_000,
        "timeZone": "Europe/Moscow",
        "utcOffsetMinutes": 180,
        "bookingCutoffMinutes": 30,
        "reservationMinutes": 15,
        "waitlistAutoBookingHours": 12,
    }


def test_school_reports_the_configured_time_zone(guest_client, settings):
    settings.TIME_ZONE = "Asia/Yekaterinburg"

    school = guest_client.get("/api/v1/school").json()

    assert (school["timeZone"], school["utcOffsetMinutes"]) == ("Asia/Yekaterinburg", 300)


def test_database_refuses_a_second_school():
    with pytest.raises(IntegrityError, match="school_is_singleton"):
        School.objects.create()


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_reads_create_one_school():
    assert set(run_concurrently([get_school] * 6)) == {School.objects.get()}


@pytest.mark.parametrize("url", ["http://setka.example/privacy", "ftp://setka.example/privacy"])
def test_privacy_policy_url_must_use_an_allowed_scheme(settings, url):
    settings.ALLOWED_URL_SCHEMES = ["https"]
    school = get_school()
    school.privacy_policy_url = url

    with pytest.raises(ValidationError, match="starts with https://"):
        school.full_clean()
