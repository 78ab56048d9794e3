"""Localhost defaults for the variables that config.settings requires. Importing the module applies them."""

import os

public_url = os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")

DEFAULTS = {
    "DATABASE_URL": "postgres://postgres:postgres@localhost:5432/setka",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "development-only-secret-key-that-protects-nothing",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Setka <hello@setka.example>",
    "PAYMENT_GATEWAY_URL": f"{public_url}/dev/gateway",
    "PAYMENT_GATEWAY_API_KEY": "development-api-key",
    "PAYMENT_WEBHOOK_SECRET": "development-webhook-secret",
    "PROXY_COUNT": "0",
}

for name, value in DEFAULTS.items():
    os.environ.setdefault(name, value)
