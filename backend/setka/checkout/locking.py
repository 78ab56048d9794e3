from setka.accounts.locking import lock_member
from setka.billing.models import Order, OrderKind
from setka.bookings.locking import lock_member_and_waitlist
from setka.schedule.locking import lock_session
from setka.schedule.models import TrainingSession


def lock_order(order: Order) -> TrainingSession | None:
    """Take every lock that a change to `order` needs, and refresh it. Return the session of a single visit."""
    session = None
    if order.kind == OrderKind.SINGLE_VISIT:
        session = lock_session(order.ref_id)
        member = lock_member_and_waitlist(member_id=order.member_id, session=session)
    else:
        member = lock_member(order.member_id)
    order.refresh_from_db()
    order.member = member
    return session
