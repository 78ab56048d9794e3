"""Converts every expected failure of a service to a ValidationError, which a form can display."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from django.core.exceptions import ValidationError
from django.db import IntegrityError, OperationalError
from django.utils.translation import gettext as _

from setka.backoffice.errors import ConcurrentChangeError
from setka.billing.errors import GatewayUnavailableError
from setka.core.errors import ApplicationError, ServerBusyError

logger = logging.getLogger(__name__)


@contextmanager
def convert_service_errors() -> Iterator[None]:
    """Enter it outside the transaction, so that the rollback precedes the error page's queries."""
    try:
        yield
    except GatewayUnavailableError as error:
        # The error's own message addresses the payer.
        raise ValidationError(_("The payment page is not responding. Try again later."), code=error.code) from error
    except ApplicationError as error:
        raise ValidationError(error.message, code=error.code) from error
    except IntegrityError as error:
        # A concurrent transaction committed between validation and the write. The exception's text is not logged,
        # because it contains column values.
        logger.warning("Constraint violation after validation: %s", type(error.__cause__).__name__)
        raise ValidationError(ConcurrentChangeError.message, code=ConcurrentChangeError.code) from error
    except OperationalError as error:
        logger.exception("Database lock timeout or connection failure")
        raise ValidationError(ServerBusyError.message, code=ServerBusyError.code) from error
