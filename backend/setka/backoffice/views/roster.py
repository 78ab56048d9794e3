from typing import Any

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext_lazy as _

from setka.backoffice.error_handling import convert_service_errors
from setka.backoffice.exports import export_roster
from setka.backoffice.forms.bookings import AttendanceForm
from setka.backoffice.navigation import Link
from setka.backoffice.selectors import get_roster
from setka.backoffice.views.objects import SessionPageView, build_timetable_link, get_roster_url
from setka.bookings.errors import BookingNotFoundError
from setka.bookings.selectors import get_booking_cutoff
from setka.bookings.services.attendance import mark_attendance


class RosterView(SessionPageView):
    template_name = "backoffice/roster.html"
    title = _("Roster")
    allows_coaches = True

    def get_breadcrumbs(self) -> list[Link]:
        return [build_timetable_link(self.session)]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            session=self.session,
            roster=get_roster(self.session),
            is_booking_closed=self.session.starts_at <= get_booking_cutoff(),
        )

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        """Mark attendance. Each booking has its own transaction, so only one member is locked at a time."""
        roster_url = get_roster_url(self.session.id)
        form = AttendanceForm(session=self.session, data=request.POST)
        try:
            with convert_service_errors():
                if not form.is_valid():
                    raise BookingNotFoundError
                for booking in form.cleaned_data["bookings"]:
                    mark_attendance(
                        member_id=booking.member_id, booking_id=booking.id, status=form.cleaned_data["status"]
                    )
        except ValidationError as error:
            messages.error(request, error.messages[0])
            return redirect(roster_url)
        return redirect(f"{roster_url}#booking-{booking.id}")


class RosterExportView(SessionPageView):
    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return export_roster(self.session)
