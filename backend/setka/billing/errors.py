from http import HTTPStatus

from django.utils.translation import gettext_lazy as _

from setka.core.errors import ApplicationError


class GatewayUnavailableError(ApplicationError):
    code = "gateway_unavailable"
    message = _("The payment page is not responding. You have not been charged. Please try again.")
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class NotDeskRefundError(ApplicationError):
    code = "not_desk_refund"
    message = _("A card refund is confirmed by the payment page, not at the desk.")
