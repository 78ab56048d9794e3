"""Intervals of the booking rules. GET /school sends them to the app."""

BOOKING_CUTOFF_MINUTES = 30
RESERVATION_MINUTES = 15
WAITLIST_AUTO_BOOKING_HOURS = 12
