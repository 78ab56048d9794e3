import pytest
from celery import Celery

from config import celery_app
from config.asgi import application
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tests.clients import create_member_client
from setka.bookings.services.sessions import cancel_session
from setka.bookings.services.waitlist import join_waitlist
from setka.bookings.tests.factories import BookingFactory
from setka.core.after_commit import PUBLIC_GROUP, publish_event
from setka.notifications.models import Delivery, DeliveryChannel
from setka.notifications.tasks import deliver_missed_notifications
from setka.notifications.tests.factories import create_device, notify_member
from setka.notifications.tests.redis_server import RedisServer
from setka.notifications.tests.sockets import TIMEOUT_SECONDS, SocketClient, open_socket, run_sync
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db(transaction=True)

OUTAGES = [RedisServer.stop, RedisServer.freeze]


@pytest.fixture
def redis_server(settings, tmp_path):
    """Send events and tasks to a private Redis. No worker runs the tasks."""
    server = RedisServer(tmp_path)
    server.start()
    layer = settings.CHANNEL_LAYERS["default"]
    host = layer["CONFIG"]["hosts"][0] | {"address": server.url}
    settings.CHANNEL_LAYERS = {"default": layer | {"CONFIG": {"hosts": [host]}}}
    settings.REDIS_URL = settings.CELERY_BROKER_URL = server.url
    settings.CELERY_TASK_ALWAYS_EAGER = False
    with Celery() as app:
        app.config_from_object("django.conf:settings", namespace="CELERY")
        yield server
    celery_app.set_current()
    server.stop()


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_booking_succeeds_during_outage(redis_server, member, member_client, start_outage):
    body = {"sessionId": SessionFactory().id, "passId": PassFactory(member=member).id}
    start_outage(redis_server)

    assert member_client.post("/api/v1/bookings", body).status_code == 201


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_cancellation_promotes_the_waitlist_during_outage(redis_server, member, start_outage):
    booking = BookingFactory(session__capacity=1)
    join_waitlist(member_id=PassFactory(member=member).member_id, session_id=booking.session_id)
    start_outage(redis_server)

    response = create_member_client(booking.member).delete(f"/api/v1/bookings/{booking.id}")

    assert response.status_code == 200
    assert member.notifications.get().kind == "waitlist_booked"


def test_transaction_waits_once_for_events_and_once_for_tasks(redis_server, caplog, now):
    session = SessionFactory()
    BookingFactory.create_batch(12, session=session)
    redis_server.freeze()

    cancel_session(session_id=session.id)

    assert (caplog.text.count("Could not publish"), caplog.text.count("Could not enqueue")) == (1, 1)


@pytest.fixture
def missed_cancellation(redis_server, member, fcm, settings):
    booking = BookingFactory(member=member)
    create_device(member)
    redis_server.stop()
    cancel_session(session_id=booking.session_id)
    assert Delivery.objects.count() == 3
    redis_server.start()
    settings.CELERY_TASK_ALWAYS_EAGER = True


async def test_notifications_arrive_after_outage(missed_cancellation, member, fcm, mailoutbox):
    tokens = await run_sync(issue_tokens, member.user)
    async with open_socket(tokens.access_token) as socket:
        await run_sync(deliver_missed_notifications.run)

        assert await socket.receive_event() == {"type": "notification_created"}
    assert [email.subject for email in mailoutbox] == ["Session cancelled"]
    assert len(fcm.messages) == 1


def test_socket_failure_does_not_block_email(redis_server, member, settings, mailoutbox):
    settings.CELERY_TASK_ALWAYS_EAGER = True
    redis_server.stop()

    notify_member(member)

    assert len(mailoutbox) == 1
    assert Delivery.objects.get().channel == DeliveryChannel.SOCKET


@pytest.mark.parametrize("start_outage", [*OUTAGES, RedisServer.restart])
async def test_outage_closes_open_sockets_with_4503(redis_server, start_outage):
    async with open_socket() as socket:
        start_outage(redis_server)

        assert await socket.receive_close_code() == 4503


async def test_socket_is_refused_during_outage(redis_server):
    redis_server.stop()

    assert await SocketClient(application, "/ws/updates").connect(TIMEOUT_SECONDS) == (False, 4503)


async def test_new_socket_receives_the_first_event_after_restart(redis_server):
    async with open_socket() as socket:
        await run_sync(publish_event, PUBLIC_GROUP, {"type": "before_restart"})
        redis_server.restart()
        await socket.receive_close_code()

    async with open_socket() as socket:
        await run_sync(publish_event, PUBLIC_GROUP, {"type": "after_restart"})

        assert await socket.receive_event() == {"type": "after_restart"}
