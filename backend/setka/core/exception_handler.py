"""Converts every exception of an API view to the one error shape: {code, message, fields?}."""

import logging
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import OperationalError
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error

from setka.core import errors

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    match exception:
        case errors.RateLimitedError():
            return _build_response(exception, headers={"Retry-After": str(exception.retry_after_seconds)})
        case errors.NotAuthenticatedError() | exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return _build_response(errors.NotAuthenticatedError(), headers={"WWW-Authenticate": "Bearer"})
        case errors.ApplicationError():
            return _build_response(exception)
        case exceptions.ValidationError() | DjangoValidationError():
            response = _build_response(errors.InvalidInputError())
            response.data["fields"] = as_serializer_error(exception)
            return response
        case Http404():
            return _build_response(errors.NotFoundError())
        case exceptions.APIException():
            body = {"code": exception.default_code, "message": str(exception.detail)}
            return Response(body, status=exception.status_code)
        case OperationalError():
            # Without the stack, because every request gets here during an outage.
            logger.error("Database lock timeout or connection failure: %s", type(exception.__cause__).__name__)
            return _build_response(errors.ServerBusyError())
    return None


def _build_response(error: errors.ApplicationError, headers: dict[str, str] | None = None) -> Response:
    return Response(error.build_body(), status=error.status_code, headers=headers)
