from http import HTTPStatus

from django.utils.translation import gettext_lazy as _

from setka.core.errors import ApplicationError


class FutureBookingsError(ApplicationError):
    code = "future_bookings"
    message = _("Cancel the upcoming bookings on this pass first.")


class RefundChangedError(ApplicationError):
    code = "refund_changed"
    message = _("The refund has changed. Please check the new amount.")


class PassNotActiveError(ApplicationError):
    code = "pass_not_active"
    message = _("Only an active pass can be cancelled.")


class InvalidSignatureError(ApplicationError):
    code = "invalid_signature"
    message = _("The signature does not match the request body.")
    status_code = HTTPStatus.FORBIDDEN


class AmountMismatchError(ApplicationError):
    code = "amount_mismatch"
    message = _("The amount reported by the payment page differs from the order.")
