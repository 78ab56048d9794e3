"""Settings of the server that Playwright runs: a database, Redis prefix and mailbox of its own."""

import os

os.environ["REDIS_KEY_PREFIX"] = "setka-e2e"

from dev.settings import *

ROOT_URLCONF = "dev.e2e.urls"
DATABASES["default"]["NAME"] += "_e2e"
MEDIA_ROOT = BASE_DIR / "var" / "e2e" / "media"
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = BASE_DIR / "var" / "e2e" / "mail"
FAKE_PAYMENT_DELAY_SECONDS = 1
