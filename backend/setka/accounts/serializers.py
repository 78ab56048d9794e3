from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from setka.accounts.models import CODE_LENGTH, Member
from setka.accounts.normalization import normalize_email, normalize_name, normalize_phone

EMAIL_MAX_LENGTH = 254
PASSWORD_MAX_LENGTH = 128


class EmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return normalize_email(super().to_internal_value(data))


class NameField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        return normalize_name(super().to_internal_value(data))


class PhoneField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        return normalize_phone(super().to_internal_value(data))


class EmailSerializer(serializers.Serializer[Any]):
    email = EmailField(max_length=EMAIL_MAX_LENGTH)


class LoginSerializer(EmailSerializer):
    password = serializers.CharField(max_length=PASSWORD_MAX_LENGTH, trim_whitespace=False)


class NewPasswordSerializer(EmailSerializer):
    password = serializers.CharField(
        max_length=PASSWORD_MAX_LENGTH, trim_whitespace=False, validators=[validate_password]
    )


class RegistrationSerializer(NewPasswordSerializer):
    name = NameField()
    phone = PhoneField()
    consent = serializers.BooleanField()
    code = serializers.CharField(max_length=CODE_LENGTH, required=False)

    def validate_consent(self, consent: bool) -> bool:
        if not consent:
            raise serializers.ValidationError(_("Accept the privacy policy to register."))
        return consent


class PasswordResetSerializer(NewPasswordSerializer):
    code = serializers.CharField(max_length=CODE_LENGTH)


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField()


class TokenPairSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    member_id = serializers.UUIDField()


class ProfileSerializer(serializers.Serializer[Any]):
    name = NameField(required=False)
    phone = PhoneField(required=False)


class MemberSerializer(serializers.ModelSerializer[Member]):
    auth_uid = serializers.UUIDField(source="user_id", read_only=True)

    class Meta:
        model = Member
        fields = read_only_fields = ("id", "auth_uid", "name", "phone", "email", "created_at", "deletion_requested_at")
