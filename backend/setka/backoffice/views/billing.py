from functools import cached_property
from typing import Any

from django.shortcuts import get_object_or_404
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.backoffice.navigation import ORDERS, Link
from setka.backoffice.views.base import ActionView, AtomicActionView
from setka.backoffice.views.objects import build_member_breadcrumbs
from setka.billing.models import Order, PaymentMethod, Transaction, TransactionKind
from setka.billing.services.refund_completion import confirm_desk_refund
from setka.checkout.services.reconciliation import reconcile_order


class ConfirmRefundView(AtomicActionView):
    template_name = "backoffice/confirm_refund.html"
    title = submit_label = _("Confirm refund")
    description = _("Hand the money to the member, then confirm it here.")

    @cached_property
    def refund(self) -> Transaction:
        return get_object_or_404(Transaction, id=self.kwargs["refund_id"], kind=TransactionKind.REFUND)

    def get_breadcrumbs(self) -> list[Link]:
        return build_member_breadcrumbs(self.refund.member)

    def run_action(self, form: Any) -> StrOrPromise:
        confirm_desk_refund(refund_id=self.refund.id)
        self.log_action(self.refund, _("Paid the refund at the desk."))
        return _("The refund is confirmed.")


class CheckPaymentView(ActionView):
    """Not atomic, because reconcile_order calls the gateway."""

    template_name = "backoffice/check_payment.html"
    title = submit_label = _("Check payment")
    description = _("Ask the payment page whether this order was paid, and update the order to match.")

    @cached_property
    def order(self) -> Order:
        return get_object_or_404(Order, id=self.kwargs["order_id"], payment_method=PaymentMethod.CARD)

    def get_breadcrumbs(self) -> list[Link]:
        return [ORDERS]

    def run_action(self, form: Any) -> StrOrPromise:
        reconcile_order(order_id=self.order.id)
        self.order.refresh_from_db()
        return _("The payment is checked. The order's status: %(status)s.") % {
            "status": self.order.get_status_display()
        }
