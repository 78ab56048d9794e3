from collections.abc import Iterator

from setka.checkout.consistency import orders, passes, sessions

CHECKS = {
    "session.booked_count differs from its bookings and reservations": sessions.find_booked_count_mismatches,
    "session.waitlist_count differs from its entries": sessions.find_waitlist_count_mismatches,
    "session is cancelled but has members": sessions.find_occupied_cancelled_sessions,
    "booking.is_charged contradicts its status": sessions.find_booking_charge_mismatches,
    "pass.sessions_remaining contradicts its charged bookings": passes.find_balance_mismatches,
    "pass.status contradicts its balance, dates or order": passes.find_status_mismatches,
    "pass differs from its order": passes.find_order_mismatches,
    "pass refunds differ from the refund rule": passes.find_refund_mismatches,
    "order has no payment transaction": orders.find_orders_without_payment,
    "transaction contradicts its order": orders.find_transaction_mismatches,
    "order refunds are missing or exceed the payment": orders.find_invalid_refund_totals,
    "order has no pass": orders.find_orders_without_pass,
    "order.status contradicts its booking or refund": orders.find_single_visit_mismatches,
    "reservation belongs to a paid or failed order": orders.find_reservations_of_closed_orders,
}


def find_discrepancies() -> Iterator[str]:
    """Yield one line for each row that violates an invariant."""
    for description, find_rows in CHECKS.items():
        for row in find_rows():
            yield f"{description}: " + " ".join(f"{name}={value}" for name, value in row.items())
