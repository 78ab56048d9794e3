from django.utils.translation import gettext_lazy as _

from setka.core.errors import ApplicationError, NotFoundError


class BookingNotFoundError(NotFoundError):
    message = _("We could not find this booking.")


class SessionFullError(ApplicationError):
    code = "full"
    message = _("This session is full.")


class AlreadyBookedError(ApplicationError):
    code = "already_booked"
    message = _("There is already a booking for this session.")


class BookingClosedError(ApplicationError):
    code = "booking_closed"
    message = _("Booking for this session has closed.")


class SessionCancelledError(ApplicationError):
    code = "session_cancelled"
    message = _("The school has cancelled this session.")


class SessionStartedError(ApplicationError):
    code = "session_started"
    message = _("This session has already started.")


class OverlappingBookingError(ApplicationError):
    code = "overlapping_booking"
    message = _("Another booking overlaps this session.")


class LateCancellationError(ApplicationError):
    code = "late_cancellation"
    message = _("Free cancellation has ended. The session will be charged.")


class RescheduleClosedError(ApplicationError):
    code = "reschedule_closed"
    message = _("A booking can be moved only while cancellation is free.")


class BookingCancelledError(ApplicationError):
    code = "booking_cancelled"
    message = _("This booking has been cancelled.")


class BookingMovedError(ApplicationError):
    code = "booking_moved"
    message = _("This booking has just been moved to another session. Please check it and try again.")


class PriceMismatchError(ApplicationError):
    code = "price_mismatch"
    message = _("A single visit can be moved only to a session of the same price.")


class ReservationLimitError(ApplicationError):
    code = "reservation_limit"
    message = _("You already have two unpaid visits. Pay for one, or wait until its place is released.")


class SessionNotFullError(ApplicationError):
    code = "session_not_full"
    message = _("This session has a free place. You can book it now.")


class AlreadyReservedError(ApplicationError):
    code = "already_reserved"
    message = _("A place is already held for you. Finish the payment to keep it.")


class CapacityBelowBookingsError(ApplicationError):
    code = "capacity_below_bookings"
    message = _("The session cannot have fewer places than are already booked.")


class AttendanceNotOpenError(ApplicationError):
    code = "attendance_not_open"
    message = _("Attendance can be marked once booking has closed, 30 minutes before the start.")
