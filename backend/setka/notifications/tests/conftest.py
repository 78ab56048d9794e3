import json

import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from setka.notifications.push.apns import get_apns_sender
from setka.notifications.push.fcm import get_fcm_sender
from setka.notifications.tests.push_transports import MockApnsTransport, MockFcmTransport


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture
def apns(settings, tmp_path, monkeypatch):
    key_file = tmp_path / "apns.p8"
    key_file.write_text(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    settings.APNS_KEY_FILE, settings.APNS_KEY_ID, settings.APNS_TEAM_ID = str(key_file), "KEY_ID", "TEAM_ID"
    transport = MockApnsTransport()
    monkeypatch.setattr(get_apns_sender().client.pool, "_create_connection", transport.create_connection)
    yield transport
    get_apns_sender.cache_clear()


@pytest.fixture(scope="session")
def service_account_file(tmp_path_factory):
    account = {
        "project_id": "setka-test",
        "client_email": "push@setka.invalid",
        "token_uri": "https://oauth.invalid/token",
        "private_key": encode_private_key(rsa.generate_private_key(public_exponent=65537, key_size=2048)),
    }
    path = tmp_path_factory.mktemp("fcm") / "account.json"
    path.write_text(json.dumps(account))
    return path


@pytest.fixture
def fcm(settings, service_account_file, monkeypatch):
    settings.FCM_SERVICE_ACCOUNT_FILE = str(service_account_file)
    transport = MockFcmTransport()
    monkeypatch.setattr(get_fcm_sender(), "client", httpx.Client(transport=transport))
    monkeypatch.setattr(get_fcm_sender(), "auth_transport", transport.handle_token_request)
    yield transport
    get_fcm_sender.cache_clear()
