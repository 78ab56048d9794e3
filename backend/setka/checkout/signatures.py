import hmac

from django.conf import settings
from django.utils.crypto import constant_time_compare

from setka.checkout.errors import InvalidSignatureError

SIGNATURE_HEADER = "X-Setka-Signature"


def sign_body(body: bytes) -> str:
    return hmac.new(settings.PAYMENT_WEBHOOK_SECRET.encode(), body, "sha256").hexdigest()


def validate_signature(*, body: bytes, signature: str) -> None:
    if not constant_time_compare(signature, sign_body(body)):
        raise InvalidSignatureError
