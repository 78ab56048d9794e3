import pytest
from django.core.management import call_command
from django.db import connection, transaction
from django.test import override_settings
from django.utils import timezone
from time_machine import travel

from setka.accounts.models import Member


@pytest.fixture(scope="module")
def seeded_media_root(django_db_setup, django_db_blocker, tmp_path_factory):
    """Seed once for the module. Each test's changes are rolled back."""
    media_root = tmp_path_factory.mktemp("media")
    # The clock is frozen so that the date cannot change between the seed and a test.
    with travel(timezone.now().timestamp(), tick=False), django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=media_root):
            call_command("seed_demo")
        # Otherwise the teardown of every test would check the seed's deferred foreign keys again.
        connection.check_constraints()
        yield media_root
        transaction.set_rollback(True)


@pytest.fixture
def regular():
    return Member.objects.get(email="player@example.com")
