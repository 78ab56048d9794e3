"""pytest settings. Tasks run inline, and live events go to Redis under a prefix of this process."""

import os

from dev.settings import *

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = f"setka-pytest-{os.getpid()}"
DATABASES["default"]["OPTIONS"]["options"] += " -c synchronous_commit=off"
