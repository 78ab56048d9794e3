from django.conf import settings
from django.core.validators import URLValidator
from django.utils.translation import gettext_lazy as _


def validate_secure_url(url: str) -> None:
    URLValidator(schemes=settings.ALLOWED_URL_SCHEMES, message=_("Enter an address that starts with https://."))(url)
