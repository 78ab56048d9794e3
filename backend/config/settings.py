"""Production settings. A variable without a default is required, and start-up names it when it is missing."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ

from config.backoffice_settings import *

# Makes generic Django classes such as ModelAdmin[Member] subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

DEBUG = False
SECRET_KEY: str = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
ROOT_URLCONF = "config.urls"

INSTALLED_APPS = [
    *BACKOFFICE_APPS,
    "setka.privacy",
    "setka.checkout",
    "setka.bookings",
    "setka.passes",
    "setka.billing",
    "setka.schedule",
    "setka.content",
    "setka.notifications",
    "setka.accounts",
    "setka.core",
    "rest_framework",
    "drf_spectacular",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    # Deletes a replaced or deleted upload, which would otherwise stay reachable at its URL. It must be last.
    "django_cleanup.apps.CleanupConfig",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    *BACKOFFICE_MIDDLEWARE,
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

# HTTPS
SECURE_SSL_REDIRECT = True
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
ALLOWED_URL_SCHEMES = ["https"]

# PostgreSQL
DATABASES: dict[str, Any] = {"default": env.db("DATABASE_URL") | {"CONN_MAX_AGE": 600, "CONN_HEALTH_CHECKS": True}}
DATABASES["default"].setdefault("OPTIONS", {}).update(options="-c lock_timeout=3s", connect_timeout=5)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis. Publishing fails after REDIS_TIMEOUT_SECONDS without retries, so that an outage does not block requests.
REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", "setka")
REDIS_TIMEOUT_SECONDS = 0.5
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}],
            "prefix": REDIS_KEY_PREFIX,
        },
    }
}

# Each process keeps the rendered schedule of a few date ranges.
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "OPTIONS": {"MAX_ENTRIES": 12}}}

# Language and time
LANGUAGE_CODE: str = env.str("LANGUAGE_CODE", "en")
LANGUAGES = [("en", "English"), ("ru", "Русский")]
TIME_ZONE: str = env.str("TIME_ZONE", "Europe/Moscow")

# Files
STATIC_URL = "/static/"
STATIC_ROOT: Path | None = BASE_DIR / "var" / "static"
MEDIA_URL = "/media/"
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", str(BASE_DIR / "var" / "media")))

# E-mail
vars().update(env.email("EMAIL_URL"))
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")
EMAIL_TIMEOUT = 10

# Payments
PAYMENT_GATEWAY_URL: str = env.str("PAYMENT_GATEWAY_URL")
PAYMENT_GATEWAY_API_KEY: str = env.str("PAYMENT_GATEWAY_API_KEY")
PAYMENT_WEBHOOK_SECRET: str = env.str("PAYMENT_WEBHOOK_SECRET")
PAYMENT_GATEWAY_TIMEOUT_SECONDS = 5.0
PAYMENT_RETURN_URL = "setka://payment-return"

# Push. A channel without keys is disabled.
APNS_KEY_FILE: str = env.str("APNS_KEY_FILE", "")
APNS_KEY_ID: str = env.str("APNS_KEY_ID") if APNS_KEY_FILE else ""
APNS_TEAM_ID: str = env.str("APNS_TEAM_ID") if APNS_KEY_FILE else ""
APNS_TOPIC: str = env.str("APNS_TOPIC", "school.setka.app")
APNS_USE_SANDBOX: bool = env.bool("APNS_USE_SANDBOX", False)
FCM_SERVICE_ACCOUNT_FILE: str = env.str("FCM_SERVICE_ACCOUNT_FILE", "")

# Accounts
AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["setka.accounts.hashers.BoundedMemoryArgon2Hasher"]
AUTH_PASSWORD_VALIDATORS = [{"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"}]
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=15), "REFRESH_TOKEN_LIFETIME": timedelta(days=90)}

# Scope: (request count, window). The address limit is high because a hall's players share one Wi-Fi address.
RATE_LIMITS = {
    "auth_by_address": (200, timedelta(minutes=15)),
    "auth_by_account": (10, timedelta(minutes=15)),
    "code_by_account": (5, timedelta(hours=1)),
    "write_by_member": (60, timedelta(minutes=1)),
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["setka.accounts.authentication.MemberAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["setka.core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "setka.core.openapi.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "setka.core.exception_handler.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", 1),
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Setka API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVERS": [{"url": "/api/v1"}],
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "BookingStatus": "setka.bookings.models.BookingStatus",
        "DevicePlatform": "setka.notifications.models.DevicePlatform",
        "MaterialKind": "setka.content.models.MaterialKind",
        "NotificationKind": "setka.notifications.models.NotificationKind",
        "NotificationTargetType": "setka.notifications.models.TargetType",
        "OrderKind": "setka.billing.models.OrderKind",
        "OrderStatus": "setka.billing.models.OrderStatus",
        "PassStatus": "setka.passes.models.PassStatus",
        "PaymentMethod": "setka.billing.models.PaymentMethod",
        "SessionStatus": "setka.schedule.models.SessionStatus",
        "TransactionKind": "setka.billing.models.TransactionKind",
        "TransactionStatus": "setka.billing.models.TransactionStatus",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {
        "production": {"()": "django.utils.log.RequireDebugFalse"},
        "debug": {"()": "django.utils.log.RequireDebugTrue"},
    },
    "formatters": {
        "redacting": {"()": "setka.core.log_formatting.RedactingFormatter"},
        "plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"},
    },
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "redacting", "filters": ["production"]},
        "debug_console": {"class": "logging.StreamHandler", "formatter": "plain", "filters": ["debug"]},
    },
    "root": {"handlers": ["console", "debug_console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # uvicorn's own handler would bypass the redacting formatter, and its INFO records have client addresses.
        "uvicorn": {"handlers": [], "level": "WARNING", "propagate": True},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
