"""Canonical forms of the details that identify a member."""

import re
import unicodedata

from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _

NAME_MIN_LENGTH = 2
NAME_MAX_LENGTH = 60
# The Unicode categories of control and format characters.
INVISIBLE_CATEGORIES = ("Cc", "Cf")
PHONE_SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015]")
PHONE_PATTERN = re.compile(r"(?:\+7|7|8)?([0-9]{10})")


def normalize_email(email: str) -> str:
    return email.strip().lower()


def normalize_name(name: str) -> str:
    normalized_name = " ".join(name.split())
    if not NAME_MIN_LENGTH <= len(normalized_name) <= NAME_MAX_LENGTH:
        raise ValidationError(_("Enter a name of 2 to 60 characters."), code="invalid_name")
    if any(unicodedata.category(character) in INVISIBLE_CATEGORIES for character in normalized_name):
        raise ValidationError(_("The name contains invisible characters. Please type it again."), code="invalid_name")
    return normalized_name


def normalize_phone(phone: str) -> str:
    match = PHONE_PATTERN.fullmatch(PHONE_SEPARATORS.sub("", phone))
    if match is None:
        raise ValidationError(_("Enter +7 followed by 10 digits."), code="invalid_phone")
    return f"+7{match[1]}"
