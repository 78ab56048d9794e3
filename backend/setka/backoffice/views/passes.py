from typing import Any

from django.urls import reverse
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.accounts.locking import lock_member
from setka.backoffice.forms.passes import AdjustmentForm, PassCancellationForm, PassSaleForm
from setka.backoffice.navigation import Link
from setka.backoffice.views.base import AtomicActionView
from setka.backoffice.views.objects import MemberPageView, PassPageView, build_member_breadcrumbs
from setka.checkout.errors import PassNotActiveError
from setka.checkout.services.orders import sell_pass_at_desk
from setka.checkout.services.pass_cancellation import cancel_pass, preview_refund
from setka.core.money import format_price
from setka.passes.services.adjustments import adjust_pass
from setka.schedule.models import Level


class PassView(PassPageView):
    template_name = "backoffice/pass.html"

    def get_title(self) -> str:
        return self.member_pass.name

    def get_breadcrumbs(self) -> list[Link]:
        return build_member_breadcrumbs(self.member_pass.member)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        bookings = self.member_pass.bookings.select_related("session__hall", "session__level")
        return super().get_context_data(
            member_pass=self.member_pass,
            levels=Level.objects.filter(id__in=self.member_pass.level_ids),
            bookings=bookings.order_by("-session__starts_at"),
            adjustments=self.member_pass.adjustments.select_related("author"),
            transactions=self.member_pass.order.transactions.order_by("-occurred_at"),
        )


class SellPassView(MemberPageView, AtomicActionView):
    form_class = PassSaleForm
    title = _("Sell a pass")
    submit_label = _("Confirm payment")
    description = _("Take the payment at the desk, then confirm it here. The pass starts today.")

    def run_action(self, form: PassSaleForm) -> StrOrPromise:
        member_pass = sell_pass_at_desk(member_id=self.member.id, product_id=form.cleaned_data["product"].id)
        self.log_action(member_pass, _("Sold the pass at the desk."))
        message = _("The pass “%(name)s” is sold for %(price)s.")
        return message % {"name": member_pass.name, "price": format_price(member_pass.price_paid)}


class SellPassForBookingView(SellPassView):
    """Returns to the booking that needed a pass."""

    def get_parent_url(self) -> str:
        return reverse("backoffice:create_booking", kwargs=self.kwargs)


class AdjustPassView(PassPageView, AtomicActionView):
    template_name = "backoffice/pass_action.html"
    form_class = AdjustmentForm
    title = _("Adjust pass")
    submit_label = _("Save")

    def run_action(self, form: AdjustmentForm) -> StrOrPromise:
        values = form.cleaned_data
        # An empty date keeps the stored one, which a concurrent session cancellation may extend.
        lock_member(self.member_pass.member_id)
        self.member_pass.refresh_from_db(fields=["valid_until"])
        member_pass = adjust_pass(
            member_id=self.member_pass.member_id,
            pass_id=self.member_pass.id,
            session_delta=values["session_delta"],
            valid_until=values["valid_until"] or self.member_pass.valid_until,
            reason=values["reason"],
            author=self.user,
        )
        self.log_action(member_pass, _("Adjusted the pass."))
        return _("The changes are saved.")


class CancelPassView(PassPageView, AtomicActionView):
    template_name = "backoffice/cancel_pass.html"
    form_class = PassCancellationForm
    title = submit_label = _("Cancel pass")
    is_destructive = True

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        try:
            return super().get_context_data(preview=preview_refund(self.member_pass), **kwargs)
        except PassNotActiveError as error:
            return super().get_context_data(refusal=error.message, **kwargs)

    def run_action(self, form: PassCancellationForm) -> StrOrPromise:
        refund_amount = cancel_pass(
            member_id=self.member_pass.member_id,
            pass_id=self.member_pass.id,
            expected_refund_amount=form.cleaned_data["expected_refund_amount"],
        )
        self.log_action(self.member_pass, _("Cancelled the pass."))
        return _("The pass is cancelled. The refund is %(price)s.") % {"price": format_price(refund_amount)}
