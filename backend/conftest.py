from pathlib import Path

import pytest
from django.core.cache import cache
from django.core.management import call_command
from django.utils import timezone, translation
from django.utils.translation.reloader import translation_file_changed
from rest_framework.test import APIClient
from xdist import is_xdist_worker

from setka.accounts.tests.clients import create_member_client
from setka.accounts.tests.factories import MemberFactory


def pytest_sessionstart(session):
    if not is_xdist_worker(session):
        call_command("compile_translations")
    # Django loaded the catalogs at start-up, before they were compiled.
    translation_file_changed(sender=None, file_path=Path("django.mo"))


@pytest.fixture(autouse=True)
def isolate_process_state(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()
    translation.deactivate()


@pytest.fixture
def now(time_machine):
    """Freeze the clock and return the current time."""
    current_time = timezone.now().replace(microsecond=0)
    time_machine.move_to(current_time.timestamp(), tick=False)
    return current_time


@pytest.fixture
def member(db):
    return MemberFactory()


@pytest.fixture
def guest_client(db):
    return APIClient()


@pytest.fixture
def member_client(member):
    return create_member_client(member)
