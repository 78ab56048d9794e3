import pytest

from setka.billing.tests.fake_gateway import install_fake_gateway


@pytest.fixture(autouse=True)
def gateway():
    with install_fake_gateway() as fake_gateway:
        yield fake_gateway
