from http import HTTPStatus

from django.utils.translation import gettext_lazy as _

from setka.core.errors import ApplicationError


class InvalidCredentialsError(ApplicationError):
    code = "invalid_credentials"
    message = _("Wrong e-mail or password")
    status_code = HTTPStatus.UNAUTHORIZED


class EmailTakenError(ApplicationError):
    code = "email_taken"
    message = _("This e-mail already has an account.")


class VerificationRequiredError(ApplicationError):
    code = "verification_required"
    message = _("The school already knows this e-mail. Enter the code we have sent to it.")


class InvalidCodeError(ApplicationError):
    code = "invalid_code"
    message = _("This code is wrong or has expired.")
    status_code = HTTPStatus.BAD_REQUEST


class MemberDeactivatedError(ApplicationError):
    code = "member_deactivated"
    message = _("This account has been deleted.")
