from setka.accounts.locking import lock_member
from setka.billing.models import Order, OrderKind
from setka.bookings.locking import lock_member_and_waitlist
from setka.core.locking import lock_rows_by_id
from setka.schedule.models import TrainingSession


def lock_order(order: Order) -> TrainingSession | None:
    """Take every lock that a change to `order` needs, and refresh it.

    Return the session of a single visit, or None for a pass and for a session that has been deleted.
    """
    session = None
    if order.kind == OrderKind.SINGLE_VISIT:
        # ref_id is not a foreign key, so nothing protects the session once the reservation has been released.
        session = lock_rows_by_id(TrainingSession, {order.ref_id}).get(order.ref_id)
    if session is None:
        member = lock_member(order.member_id)
    else:
        member = lock_member_and_waitlist(member_id=order.member_id, session=session)
    order.refresh_from_db()
    order.member = member
    return session
