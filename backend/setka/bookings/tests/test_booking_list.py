from base64 import b64encode
from datetime import timedelta
from urllib.parse import urlencode

import pytest

from setka.bookings.models import BookingStatus
from setka.bookings.tests.factories import BookingFactory, SingleVisitBookingFactory
from setka.core.tests.responses import get_invalid_fields
from setka.passes.tests.factories import PassFactory

URL = "/api/v1/bookings"


def encode_cursor(**tokens):
    return b64encode(urlencode(tokens).encode()).decode()


def list_page_ids(page):
    return [row["id"] for row in page["results"]]


def list_ids(*bookings):
    return [str(booking.id) for booking in bookings]


@pytest.fixture
def create_bookings(now, member):
    """Create one booking for each start time, given in minutes from now."""
    member_pass = PassFactory(member=member)
    return lambda *offsets: [
        BookingFactory(member=member, member_pass=member_pass, session__starts_at=now + timedelta(minutes=offset))
        for offset in offsets
    ]


def test_upcoming_bookings_ascend_from_the_session_in_progress(member_client, create_bookings):
    future, in_progress, _ = create_bookings(60, -89, -90)

    assert list_page_ids(member_client.get(URL, {"period": "upcoming"}).json()) == list_ids(in_progress, future)


def test_past_bookings_descend_from_the_session_that_just_ended(member_client, create_bookings):
    oldest, just_ended, _ = create_bookings(-600, -90, -89)

    assert list_page_ids(member_client.get(URL, {"period": "past"}).json()) == list_ids(just_ended, oldest)


def test_cancelled_booking_stays_in_the_list(member, member_client):
    booking = BookingFactory(member=member, status=BookingStatus.CANCELLED_BY_MEMBER)

    assert list_page_ids(member_client.get(URL, {"period": "upcoming"}).json()) == list_ids(booking)


def test_pass_filter_returns_the_bookings_of_that_pass(member, member_client):
    booking, _ = BookingFactory.create_batch(2, member=member)

    assert list_page_ids(member_client.get(URL, {"passId": booking.member_pass_id}).json()) == list_ids(booking)


def test_single_visit_has_the_price_paid_and_no_pass(member, member_client):
    SingleVisitBookingFactory(member=member, order__amount=150_000)

    [row] = member_client.get(URL).json()["results"]

    assert (row["pricePaid"], row["passId"]) == (150_000, None)


def test_next_cursor_continues_after_30_rows(member_client, create_bookings):
    bookings = create_bookings(*range(32))
    first_page = member_client.get(URL, {"period": "upcoming"}).json()

    second_page = member_client.get(first_page["next"]).json()

    assert (list_page_ids(second_page), second_page["next"]) == (list_ids(*bookings[30:]), None)


def test_previous_cursor_returns_the_earlier_page(member_client, create_bookings):
    create_bookings(*range(32))
    first_page = member_client.get(URL).json()
    second_page = member_client.get(first_page["next"]).json()

    assert list_page_ids(member_client.get(second_page["previous"]).json()) == list_page_ids(first_page)


def test_insert_before_the_cursor_does_not_shift_the_next_page(member_client, create_bookings):
    bookings = create_bookings(*range(1, 32))
    first_page = member_client.get(URL, {"period": "upcoming"}).json()
    create_bookings(0)

    assert list_page_ids(member_client.get(first_page["next"]).json()) == list_ids(bookings[30])


def test_pages_hold_each_row_once_when_times_are_equal(member_client, create_bookings):
    bookings = create_bookings(*[60] * 70)
    pages = [member_client.get(URL).json()]

    while pages[-1]["next"]:
        pages.append(member_client.get(pages[-1]["next"]).json())

    assert sorted(row_id for page in pages for row_id in list_page_ids(page)) == sorted(list_ids(*bookings))


@pytest.mark.parametrize(
    "cursor",
    [
        "a",
        "курсор",
        encode_cursor(o=-1),
        encode_cursor(p=""),
        encode_cursor(p="yesterday"),
        encode_cursor(p="\x00"),
        encode_cursor(p="2030-02-30 00:00:00+00:00"),
        encode_cursor(p="2030-03-01 00:00:00"),
        encode_cursor(p="2030-03-01 00:00:00+23:00"),
    ],
)
def test_malformed_cursor_returns_400(member_client, cursor):
    assert get_invalid_fields(member_client.get(URL, {"cursor": cursor})) == {"cursor"}


@pytest.mark.parametrize("position", ["0001-01-01 00:00:00+00:00", "9999-12-31 23:59:59+00:00"])
def test_cursor_at_the_limit_of_the_datetime_range_is_valid(member_client, position):
    assert member_client.get(URL, {"cursor": encode_cursor(p=position, o=10**30)}).json()["results"] == []


@pytest.mark.parametrize(("name", "value"), [("period", "soon"), ("period", "\x00"), ("passId", "12")])
def test_malformed_filter_returns_400(member_client, name, value):
    assert get_invalid_fields(member_client.get(URL, {name: value})) == {name}


@pytest.mark.parametrize("batch_size", [1, 6])
def test_query_count_is_constant(member, member_client, django_assert_num_queries, batch_size):
    BookingFactory.create_batch(batch_size, member=member)
    SingleVisitBookingFactory.create_batch(batch_size, member=member)

    with django_assert_num_queries(2):
        assert len(member_client.get(URL).json()["results"]) == 2 * batch_size
