from http import HTTPStatus

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise


class ApplicationError(Exception):
    """An expected failure. Clients branch on `code`; `message` is shown to the player or to staff."""

    code: str
    message: StrOrPromise
    status_code = HTTPStatus.CONFLICT

    def build_body(self) -> dict[str, object]:
        return {"code": self.code, "message": str(self.message)}


class InvalidInputError(ApplicationError):
    code = "invalid_input"
    message = _("Some of the details are not valid.")
    status_code = HTTPStatus.BAD_REQUEST


class MalformedBodyError(ApplicationError):
    code = "malformed_body"
    message = _("The request body is not a valid JSON object.")
    status_code = HTTPStatus.BAD_REQUEST


class NotAuthenticatedError(ApplicationError):
    code = "not_authenticated"
    message = _("Sign in to continue.")
    status_code = HTTPStatus.UNAUTHORIZED


class NotFoundError(ApplicationError):
    code = "not_found"
    message = _("We could not find this item. It may have been removed.")
    status_code = HTTPStatus.NOT_FOUND


class UnknownPathError(NotFoundError):
    message = _("This address does not exist, or the id in it is not a valid UUID.")


class BodyTooLargeError(ApplicationError):
    code = "body_too_large"
    message = _("The request is too large.")
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RateLimitedError(ApplicationError):
    code = "rate_limited"
    message = _("Too many attempts. Please try again later.")
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(f"retry_after_seconds={retry_after_seconds}")
        self.retry_after_seconds = retry_after_seconds


class InternalError(ApplicationError):
    code = "server_error"
    message = _("Something went wrong on our side. Please try again.")
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR


class ServerBusyError(ApplicationError):
    code = "server_busy"
    message = _("The server is busy. Please try again in a moment.")
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
