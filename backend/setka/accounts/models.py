from typing import ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from setka.accounts.normalization import NAME_MAX_LENGTH, normalize_email
from setka.core.models import UUIDModel

CODE_LENGTH = 6


def get_default_language() -> str:
    return settings.LANGUAGE_CODE


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_superuser(self, email: str, password: str | None) -> "User":
        return self.create(
            email=normalize_email(email), password=make_password(password), is_staff=True, is_superuser=True
        )


class User(UUIDModel, AbstractBaseUser, PermissionsMixin):
    """Credentials. A player's user has a member; a staff user has none."""

    email = models.EmailField(_("e-mail"), unique=True)
    is_active = models.BooleanField(_("can sign in"), default=True)
    is_staff = models.BooleanField(default=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        verbose_name = _("account")
        verbose_name_plural = _("accounts")

    def clean(self) -> None:
        self.email = normalize_email(self.email)


class Member(UUIDModel):
    """The school's record of a player. It has no user until the player registers."""

    user = models.OneToOneField(User, null=True, blank=True, on_delete=models.SET_NULL, related_name="member")
    name = models.CharField(pgettext_lazy("person", "name"), max_length=NAME_MAX_LENGTH)
    phone = models.CharField(_("phone"), max_length=12, blank=True)
    email = models.EmailField(_("e-mail"), blank=True)
    language = models.CharField(_("language"), max_length=2, choices=settings.LANGUAGES, default=get_default_language)
    created_at = models.DateTimeField(_("created"), default=timezone.now)
    consented_at = models.DateTimeField(_("consent given"), null=True, blank=True)
    email_verified_at = models.DateTimeField(_("e-mail verified"), null=True, blank=True)
    deletion_requested_at = models.DateTimeField(_("deletion requested"), null=True, blank=True)
    deactivated_at = models.DateTimeField(_("deactivated"), null=True, blank=True)
    anonymized_at = models.DateTimeField(_("data erased"), null=True, blank=True)

    class Meta:
        verbose_name = _("member")
        verbose_name_plural = _("members")
        constraints = [
            models.UniqueConstraint(
                name="member_email_is_unique",
                fields=["email"],
                condition=~models.Q(email=""),
                violation_error_message=_("Another member already has this e-mail."),
            ),
            models.CheckConstraint(name="member_email_is_lowercase", condition=models.Q(email=Lower("email"))),
        ]

    def __str__(self) -> str:
        return self.name or str(_("Deleted member"))

    @property
    def is_active(self) -> bool:
        return self.deactivated_at is None


class TokenGrant(UUIDModel):
    """One sign-in on one device. Its access and refresh tokens are valid only while this row exists."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="token_grants")
    expires_at = models.DateTimeField()


class CodePurpose(models.TextChoices):
    LINK_ACCOUNT = "link_account"
    RESET_PASSWORD = "reset_password"
    REQUEST_DELETION = "request_deletion"


class VerificationCode(UUIDModel):
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="verification_codes")
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    language = models.CharField(max_length=2, choices=settings.LANGUAGES)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()
    sent_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="one_code_per_purpose", fields=["member", "purpose"])]

    @property
    def digits(self) -> str:
        """Derived from the random id and SECRET_KEY, so that neither PostgreSQL nor Redis holds the code."""
        digest = salted_hmac("verification_code", str(self.id), algorithm="sha256").hexdigest()
        return str(int(digest, 16) % 10**CODE_LENGTH).zfill(CODE_LENGTH)
