import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from setka.accounts.tests.factories import MemberFactory, UserFactory
from setka.backoffice.history import record_action
from setka.backoffice.site import site
from setka.backoffice.tests.pages import get_model_url, get_page_url
from setka.billing.services.refunds import create_refund
from setka.bookings.tests.factories import BookingFactory, SingleVisitBookingFactory
from setka.checkout.tests.flows import order_single_visit
from setka.content.tests.factories import MaterialFactory, NewsItemFactory
from setka.core.selectors import get_school
from setka.passes.services.adjustments import adjust_pass
from setka.passes.tests.factories import PassFactory, PassProductFactory
from setka.schedule.tests.factories import CoachFactory, LevelFactory, SessionFactory


def add_row_of_every_kind(session, member_pass):
    member = member_pass.member
    user = UserFactory(is_staff=True)
    CoachFactory(user=user).levels.add(LevelFactory())
    PassProductFactory().levels.add(LevelFactory())
    NewsItemFactory()
    MaterialFactory()
    BookingFactory(session=session)
    SingleVisitBookingFactory(session=session, status="cancelled_by_member")
    order_single_visit(MemberFactory(), session)
    session.refresh_from_db()
    session.waitlist_entries.create(member=MemberFactory(), sequence_number=session.version)
    BookingFactory(member=member, member_pass=member_pass)
    BookingFactory(member=member, session__starts_at=timezone.localtime().replace(hour=0, minute=0))
    create_refund(order=member_pass.order, amount=100)
    adjust_pass(
        member_id=member.id,
        pass_id=member_pass.id,
        session_delta=1,
        valid_until=member_pass.valid_until,
        reason="Illness",
        author=user,
    )
    record_action(user=user, target=member, message="Added the member.")


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url, follow=True).status_code == 200
    return len(queries)


@pytest.mark.usefixtures("now")
def test_no_query_count_grows_with_the_number_of_rows(administrator_client):
    get_school()
    session, member_pass = SessionFactory(), PassFactory()
    urls = [
        "/admin/",
        "/admin/billing/transaction/export/",
        *map(get_model_url, site._registry),
        get_page_url("timetable", date=session.local_date),
        get_page_url("copy_week", source_date=session.local_date, week_count=2),
        get_page_url("roster", session),
        get_page_url("export_roster", session),
        get_page_url("choose_member", session, q="Anna"),
        get_page_url("create_booking", session, member_pass.member),
        get_page_url("member", member_pass.member),
        get_page_url("sell_pass", member_pass.member),
        get_page_url("pass", member_pass),
    ]
    add_row_of_every_kind(session, member_pass)
    expected_counts = {url: count_queries(administrator_client, url) for url in urls}

    for _ in range(3):
        add_row_of_every_kind(session, member_pass)

    assert {url: count_queries(administrator_client, url) for url in urls} == expected_counts
