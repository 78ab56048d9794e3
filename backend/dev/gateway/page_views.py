from urllib.parse import urlsplit
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest, HttpResponseRedirect
from django.shortcuts import get_object_or_404, render
from django.views import View

from dev.gateway.models import FakePayment
from dev.gateway.services import accept_payment, decline_payment
from dev.gateway.translations import PAGE_MESSAGES
from setka.billing.gateway import PaymentStatus
from setka.core.money import format_price

ACTIONS = {"pay": accept_payment, "decline": decline_payment}


class AppRedirect(HttpResponseRedirect):
    allowed_schemes = [urlsplit(settings.PAYMENT_RETURN_URL).scheme]


class PaymentPageView(View):
    def get(self, request: HttpRequest, payment_id: UUID) -> HttpResponse:
        return _render_page(request, get_object_or_404(FakePayment, id=payment_id))

    def post(self, request: HttpRequest, payment_id: UUID) -> HttpResponse:
        """Redirect to the app if the form has a `redirect` field; otherwise render a result that closes its popup."""
        action = request.POST.get("action", "")
        if action not in ACTIONS:
            return HttpResponseBadRequest(f"action must be one of {list(ACTIONS)}", content_type="text/plain")

        payment = ACTIONS[action](payment_id)
        if "redirect" in request.POST:
            return AppRedirect(payment.return_url)
        return _render_page(request, payment)


def _render_page(request: HttpRequest, payment: FakePayment) -> HttpResponse:
    messages = PAGE_MESSAGES[payment.language]
    context = {"payment": payment, "price": format_price(payment.amount), "text": messages}
    if payment.is_payable:
        return render(request, "gateway/form.html", context)

    outcome = PaymentStatus.PAID if payment.paid_at else payment.status
    return render(request, "gateway/result.html", context | {"outcome": outcome, "outcome_text": messages[outcome]})
