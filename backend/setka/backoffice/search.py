"""Member search, shared by every list that has a member column."""

import re
from uuid import UUID

from django.db.models import Q, QuerySet

from setka.accounts.models import Member
from setka.accounts.normalization import PHONE_SEPARATORS
from setka.privacy.mail import REFERENCE_LENGTH

MAX_QUERY_LENGTH = 254

REFERENCE_PATTERN = re.compile(rf"[0-9a-f]{{{REFERENCE_LENGTH}}}", re.IGNORECASE)
PHONE_FRAGMENT_PATTERN = re.compile(r"\+?[0-9]{3,}")


def get_member_reference(member_id: UUID) -> str:
    """Return the reference that a deleted member's last e-mail gives for a desk refund."""
    return member_id.hex[:REFERENCE_LENGTH]


def search_members(query: str) -> QuerySet[Member]:
    """Match words of the name or e-mail in any order, part of a phone in any spelling, or a reference."""
    query = query.replace("\0", "").strip()[:MAX_QUERY_LENGTH]
    return Member.objects.filter(_match_words(query) | _match_phone(query) | _match_reference(query))


def _match_words(query: str) -> Q:
    condition = Q()
    for word in query.lower().split():
        # Russian names are written with either letter.
        name_pattern = re.sub("[её]", "[её]", re.escape(word))
        condition &= Q(name__iregex=name_pattern) | Q(email__contains=word)
    return condition


def _match_phone(query: str) -> Q:
    digits = PHONE_SEPARATORS.sub("", query)
    if not PHONE_FRAGMENT_PATTERN.fullmatch(digits):
        return Q()
    return Q(phone__contains=digits) | Q(phone__startswith=re.sub("^8", "+7", digits))


def _match_reference(query: str) -> Q:
    if not REFERENCE_PATTERN.fullmatch(query):
        return Q()
    return Q(id__range=(UUID(query.ljust(32, "0")), UUID(query.ljust(32, "f"))))
