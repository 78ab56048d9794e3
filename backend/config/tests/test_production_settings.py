"""Each test starts a process with the production settings. None connects to PostgreSQL or Redis."""

import secrets
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://setka.example",
    "DATABASE_URL": "postgres://setka@127.0.0.1:1/setka",
    "REDIS_URL": "redis://127.0.0.1:1/0",
    "EMAIL_URL": "dummymail://",
    "DEFAULT_FROM_EMAIL": "hello@setka.example",
    "PAYMENT_GATEWAY_URL": "https://pay.setka.example",
    "PAYMENT_GATEWAY_API_KEY": "api-key",
    "PAYMENT_WEBHOOK_SECRET": "webhook-secret",
}


def run_python(*arguments, **overrides):
    environment = {name: value for name, value in (REQUIRED_VARIABLES | overrides).items() if value is not None}
    command = [sys.executable, *arguments]
    return subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True)


def start_application(code="", **overrides):
    return run_python("-c", f"import config.wsgi\n{code}", **overrides)


def get_startup_error(**overrides):
    result = start_application(**overrides)
    assert result.returncode == 1
    return result.stderr.splitlines()[-1]


def evaluate_with_client(expression):
    setup = "from django.test import Client\nclient = Client(headers={'Host': 'setka.example'})"
    return start_application(f"{setup}\nprint({expression})").stdout.strip()


def test_deploy_check_passes_without_warnings():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.stderr, result.stdout) == ("", "System check identified no issues (0 silenced).\n")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_startup_names_a_missing_variable(name):
    assert f"Set the {name} environment variable" in get_startup_error(**{name: None})


@pytest.mark.parametrize("name", ["SECRET_KEY", "PAYMENT_GATEWAY_API_KEY", "PAYMENT_WEBHOOK_SECRET"])
def test_startup_refuses_an_empty_secret(name):
    assert name in get_startup_error(**{name: ""})


@pytest.mark.parametrize("name", ["PUBLIC_URL", "PAYMENT_GATEWAY_URL"])
def test_startup_refuses_a_url_without_https(name):
    assert f"{name} must be an https:// URL" in get_startup_error(**{name: "http://setka.example"})


def test_dev_routes_are_not_served():
    paths = ["/dev/faults", "/dev/gateway/payments", "/dev/gateway/refunds"]

    statuses = evaluate_with_client(f"[client.get(path, secure=True).status_code for path in {paths}]")

    assert statuses == "[404, 404, 404]"


def test_plain_http_redirects_to_https():
    assert evaluate_with_client("client.get('/api/v1/me')['Location']") == "https://setka.example/api/v1/me"


def test_response_behind_the_proxy_has_hsts():
    response = "client.get('/api/v1/me', headers={'X-Forwarded-Proto': 'https'})"

    header = evaluate_with_client(f"{response}['Strict-Transport-Security']")

    assert header == "max-age=31536000; includeSubDomains; preload"


def test_log_is_redacted():
    result = start_application("import logging\nlogging.getLogger('django.request').error('To anna@example.com')")

    assert "anna" not in result.stderr
    assert result.stderr.endswith("ERROR django.request To [redacted]\n")


def test_uvicorn_log_has_no_personal_data():
    code = """
import logging, uvicorn
uvicorn.Config("config.asgi:application", log_level="warning").load()
logging.getLogger("uvicorn.error").info("Accepted 203.0.113.7")
logging.getLogger("uvicorn.error").error("Failed for anna@example.com")
"""

    log = run_python("-c", code).stderr

    assert "203.0.113.7" not in log
    assert "anna" not in log
    assert log.endswith("ERROR uvicorn.error Failed for [redacted]\n")


def test_passwords_are_hashed_with_argon2id():
    result = start_application("from django.contrib.auth.hashers import make_password\nprint(make_password('secret'))")

    assert result.stdout.startswith("argon2$argon2id$v=19$m=12288,t=6,p=1$")
