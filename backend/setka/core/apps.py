from django.apps import AppConfig
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured, ValidationError

from setka.core.validators import validate_secure_url

URL_SETTINGS = ("PUBLIC_URL", "PAYMENT_GATEWAY_URL")
SECRET_SETTINGS = ("SECRET_KEY", "PAYMENT_GATEWAY_API_KEY", "PAYMENT_WEBHOOK_SECRET")


class CoreConfig(AppConfig):
    name = "setka.core"

    def ready(self) -> None:
        # Not system checks, because gunicorn and uvicorn do not run those.
        for name in SECRET_SETTINGS:
            if not getattr(settings, name):
                raise ImproperlyConfigured(f"{name} must not be empty")
        for name in URL_SETTINGS:
            try:
                validate_secure_url(getattr(settings, name))
            except ValidationError as error:
                raise ImproperlyConfigured(f"{name} must be an https:// URL") from error
