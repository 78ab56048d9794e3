from django.urls import include, path
from django.views.i18n import set_language

from setka.backoffice.site import site
from setka.backoffice.views import (
    billing,
    bookings,
    deletion,
    imports,
    members,
    passes,
    roster,
    session_batches,
    sessions,
    timetable,
    week_copy,
)
from setka.backoffice.views.base import PageView

# A page is under the path of its model's list, so that the sidebar highlights that list.
SESSIONS = "schedule/trainingsession/"
SESSION = f"{SESSIONS}<uuid:session_id>/"
MEMBERS = "accounts/member/"
MEMBER = f"{MEMBERS}<uuid:member_id>/"
PASS = "passes/pass/<uuid:pass_id>/"

PAGES: dict[str, tuple[str, type[PageView]]] = {
    "timetable": ("timetable/", timetable.TimetableView),
    "copy_week": ("timetable/copy/", week_copy.WeekCopyView),
    "create_session": (f"{SESSIONS}new/", sessions.CreateSessionView),
    "cancel_sessions": (f"{SESSIONS}cancel/", session_batches.CancelSessionsView),
    "delete_sessions": (f"{SESSIONS}delete/", session_batches.DeleteSessionsView),
    "roster": (SESSION, roster.RosterView),
    "export_roster": (f"{SESSION}export/", roster.RosterExportView),
    "update_session": (f"{SESSION}edit/", sessions.UpdateSessionView),
    "choose_member": (f"{SESSION}book/", bookings.MemberChoiceView),
    "create_booking": (f"{SESSION}book/<uuid:member_id>/", bookings.CreateBookingView),
    "sell_pass_for_booking": (f"{SESSION}book/<uuid:member_id>/sell-pass/", passes.SellPassForBookingView),
    "cancel_booking": (f"{SESSION}bookings/<uuid:booking_id>/cancel/", bookings.CancelBookingView),
    "create_member": (f"{MEMBERS}new/", members.CreateMemberView),
    "import_members": (f"{MEMBERS}import/", imports.ImportView),
    "import_template": (f"{MEMBERS}import/template/", imports.ImportTemplateView),
    "member": (MEMBER, members.MemberView),
    "update_member": (f"{MEMBER}edit/", members.UpdateMemberView),
    "verify_email": (f"{MEMBER}email/", members.VerifyEmailView),
    "choose_session": (f"{MEMBER}book/", timetable.SessionChoiceView),
    "sell_pass": (f"{MEMBER}sell-pass/", passes.SellPassView),
    "request_deletion": (f"{MEMBER}deletion/request/", deletion.RequestDeletionView),
    "withdraw_deletion": (f"{MEMBER}deletion/withdraw/", deletion.WithdrawDeletionView),
    "start_deletion": (f"{MEMBER}deletion/start/", deletion.StartDeletionView),
    "pass": (PASS, passes.PassView),
    "adjust_pass": (f"{PASS}adjust/", passes.AdjustPassView),
    "cancel_pass": (f"{PASS}cancel/", passes.CancelPassView),
    "confirm_refund": ("billing/transaction/<uuid:refund_id>/confirm/", billing.ConfirmRefundView),
    "check_payment": ("billing/order/<uuid:order_id>/check/", billing.CheckPaymentView),
}

page_patterns = [path(route, site.admin_view(view.as_view()), name=name) for name, (route, view) in PAGES.items()]

urlpatterns = [
    path("language/", set_language, name="set_language"),
    path("", include((page_patterns, "backoffice"))),
    path("", site.urls),
]
