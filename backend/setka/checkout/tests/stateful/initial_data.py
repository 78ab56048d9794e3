from datetime import timedelta

from django.utils import timezone

from setka.accounts.tests.factories import MemberFactory
from setka.bookings.services.bookings import create_booking
from setka.bookings.services.waitlist import join_waitlist
from setka.checkout.services.orders import sell_pass_at_desk
from setka.checkout.tests.flows import decline_and_reconcile, order_pass, order_single_visit, pay_and_reconcile
from setka.passes.tests.factories import PassProductFactory
from setka.schedule.tests.factories import SessionFactory

# The first session is past its cancellation deadline, and the sessions at 30 and 31 hours overlap.
CAPACITY_BY_HOURS_TO_START = {3: 2, 10: 1, 30: 1, 31: 1, 60: 2, 90: 2, 120: 2}


def create_initial_data(gateway):
    """Create a school whose sessions are already contended, so that short runs reach the rare transitions."""
    sessions = {
        hour_count: SessionFactory(starts_at=timezone.now() + timedelta(hours=hour_count), capacity=capacity)
        for hour_count, capacity in CAPACITY_BY_HOURS_TO_START.items()
    }
    week_product = PassProductFactory(sessions_total=3, valid_days=7, price=300_000)
    day_product = PassProductFactory(sessions_total=1, valid_days=1, price=100_000)
    members = [MemberFactory(name=f"Member {index}", user=None) for index in range(5)]
    orders = [order_pass(member, week_product) for member in members]
    for order in orders:
        pay_and_reconcile(gateway, order)
    sell_pass_at_desk(member_id=members[4].id, product_id=day_product.id)
    order_pass(members[0], day_product)
    decline_and_reconcile(gateway, order_pass(members[1], day_product))

    decline_and_reconcile(gateway, order_single_visit(members[4], sessions[30]))
    for hour_count in (3, 10, 30):
        create_booking(member_id=members[0].id, session_id=sessions[hour_count].id, pass_id=orders[0].member_pass.id)
    pay_and_reconcile(gateway, order_single_visit(members[1], sessions[60]))
    order_single_visit(members[2], sessions[60])
    for member_index, hour_count in [(1, 10), (2, 30), (3, 30), (3, 60)]:
        join_waitlist(member_id=members[member_index].id, session_id=sessions[hour_count].id)
