from datetime import timedelta

from django.utils import timezone

from setka.accounts.models import CodePurpose
from setka.accounts.services.codes import request_code
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tests.factories import PASSWORD
from setka.bookings.tests.factories import (
    BookingFactory,
    FullSessionFactory,
    SingleVisitBookingFactory,
    WaitlistEntryFactory,
)
from setka.checkout.signatures import SIGNATURE_HEADER, sign_body
from setka.checkout.tests.flows import build_webhook_body, order_pass
from setka.content.tests.factories import MaterialFactory, NewsItemFactory
from setka.notifications.tests.factories import NotificationFactory
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import SessionFactory


def create_valid_requests(member):
    """Create a row of each kind. Return the arguments of a successful request for each operation that needs some."""
    start_times = (timezone.now() + timedelta(days=day) for day in range(1, 14))
    session = SessionFactory(starts_at=next(start_times))
    full_session = FullSessionFactory(starts_at=next(start_times))
    booking = BookingFactory(member=member, session__starts_at=next(start_times))
    SingleVisitBookingFactory(member=member, session__starts_at=next(start_times))
    waitlist_entry = WaitlistEntryFactory(member=member, session__starts_at=next(start_times))
    unused_pass = PassFactory(member=member)
    order = order_pass(member)
    request_code(email=member.email, purpose=CodePurpose.RESET_PASSWORD, language="en")

    credentials = {"email": member.email, "password": PASSWORD}
    profile = {"name": "Olga Petrova", "phone": "+79031112233"}
    refresh_body = {"refreshToken": issue_tokens(member.user).refresh_token}
    return {
        "POST /auth/login": {"body": credentials},
        "POST /auth/logout": {"body": refresh_body},
        "POST /auth/refresh": {"body": refresh_body},
        "POST /auth/register": {"body": credentials | profile | {"email": "olga@example.com", "consent": True}},
        "POST /auth/reset": {"body": {"email": member.email}},
        "POST /auth/reset/confirm": {"body": credentials | {"code": member.verification_codes.get().digits}},
        "POST /bookings": {"body": {"sessionId": str(session.id), "passId": str(unused_pass.id)}},
        "DELETE /bookings/{id}": build_path(booking),
        "POST /bookings/{id}/reschedule": build_path(booking) | {"body": {"sessionId": str(session.id)}},
        "GET /coaches/{id}": build_path(session.coach),
        "GET /materials/{id}": build_path(MaterialFactory()),
        "PATCH /me": {"body": profile},
        "POST /me/device": {"body": {"token": "device-token", "platform": "ios", "notifyNews": True}},
        "GET /news/{id}": build_path(NewsItemFactory()),
        "POST /notifications/read": {"body": {"latestId": str(NotificationFactory(member=member).id)}},
        "POST /orders": {"body": {"kind": "single_visit", "refId": str(session.id)}},
        "GET /orders/{id}": build_path(order),
        "POST /passes/{id}/cancel": build_path(unused_pass) | {"body": {"expectedRefundAmount": 720_000}},
        "GET /passes/{id}/refund-preview": build_path(booking.member_pass),
        "POST /payments/webhook": {
            "body": {"orderId": str(order.id)},
            "headers": {SIGNATURE_HEADER: sign_body(build_webhook_body(order.id))},
        },
        "GET /sessions/{id}": build_path(session),
        "POST /waitlist-entries": {"body": {"sessionId": str(full_session.id)}},
        "DELETE /waitlist-entries/{id}": build_path(waitlist_entry),
    }


def build_path(instance):
    return {"path_parameters": {"id": str(instance.id)}}
