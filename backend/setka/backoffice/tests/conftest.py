import pytest

from setka.accounts.tests.factories import UserFactory
from setka.backoffice.tests.pages import create_staff_client
from setka.billing.tests.fake_gateway import install_fake_gateway
from setka.passes.tests.factories import PassProductFactory
from setka.schedule.tests.factories import CoachFactory


@pytest.fixture(autouse=True)
def gateway():
    with install_fake_gateway() as fake_gateway:
        yield fake_gateway


@pytest.fixture
def administrator(db):
    return UserFactory(is_staff=True, is_superuser=True)


@pytest.fixture
def administrator_client(administrator):
    return create_staff_client(administrator)


@pytest.fixture
def coach(db):
    return CoachFactory(user=UserFactory(is_staff=True))


@pytest.fixture
def coach_client(coach):
    return create_staff_client(coach.user)


@pytest.fixture
def product(db):
    return PassProductFactory(name="8 sessions", sessions_total=8, price=720_000)
