from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.core.errors import ApplicationError, NotFoundError


class PassNotFoundError(NotFoundError):
    message = _("We could not find this pass.")


class ProductNotFoundError(NotFoundError):
    message = _("This pass is no longer on sale.")


class PassNotEligibleError(ApplicationError):
    code = "pass_not_eligible"

    def __init__(self, reason: StrOrPromise) -> None:
        super().__init__(reason)
        self.message = reason


class PassNotAdjustableError(ApplicationError):
    code = "pass_not_adjustable"
    message = _("An unpaid or cancelled pass cannot be adjusted.")


class NegativeBalanceError(ApplicationError):
    code = "negative_balance"
    message = _("The pass does not have that many sessions left.")


class InvalidValidityError(ApplicationError):
    code = "invalid_validity"
    message = _("The pass cannot end before it starts.")
