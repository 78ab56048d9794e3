from datetime import timedelta
from uuid import uuid4

import pytest
from channels.layers import get_channel_layer

from config.asgi import application
from setka.accounts.services.members import update_profile
from setka.accounts.services.tokens import get_token_user, issue_tokens, revoke_member_tokens, revoke_refresh_token
from setka.accounts.tests.factories import MemberFactory
from setka.bookings.tests.factories import BookingFactory
from setka.core.after_commit import PUBLIC_GROUP, publish_event
from setka.notifications.live.protocol import MAX_MESSAGE_LENGTH, MAX_MESSAGES_PER_WINDOW
from setka.notifications.services import create_news_notifications
from setka.notifications.tests.factories import notify_member
from setka.notifications.tests.sockets import TIMEOUT_SECONDS, SocketClient, open_socket, run_sync

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def tokens(member):
    return issue_tokens(member.user)


async def list_pending_event_types(socket):
    """Events keep their order, so everything published earlier arrives before the marker."""
    await run_sync(publish_event, PUBLIC_GROUP, {"type": "marker"})
    event_types = []
    while (event := await socket.receive_event())["type"] != "marker":
        event_types.append(event["type"])
    return event_types


async def exchange_pings(socket, ping_count):
    for _ in range(ping_count):
        await socket.send_json_to({"type": "ping"})
    return [await socket.receive_event() for _ in range(ping_count)]


async def test_guest_receives_session_changes():
    async with open_socket() as socket:
        booking = await run_sync(BookingFactory)

        event = await socket.receive_event()

    assert event["type"] == "session_changed"
    assert (event["session"]["id"], event["session"]["bookedCount"]) == (str(booking.session_id), 1)


async def test_member_receives_own_events(member, tokens):
    async with open_socket(tokens.access_token) as socket:
        await run_sync(update_profile, member_id=member.id, name="Anna Orlova")
        await run_sync(notify_member, member)

        assert await list_pending_event_types(socket) == ["member_changed", "notification_created"]


async def test_member_does_not_receive_events_of_another_member(tokens):
    async with open_socket(tokens.access_token) as socket:
        await run_sync(notify_member, await run_sync(MemberFactory))

        assert await list_pending_event_types(socket) == []


@pytest.mark.parametrize(("is_member", "expected"), [(True, ["notification_created"]), (False, [])])
async def test_news_event_reaches_only_members(tokens, is_member, expected):
    async with open_socket(tokens.access_token if is_member else None) as socket:
        await run_sync(create_news_notifications, news_id=uuid4(), title="Spring cup")

        assert await list_pending_event_types(socket) == expected


async def test_second_authentication_replaces_the_first(member, tokens):
    other_tokens = await run_sync(lambda: issue_tokens(MemberFactory().user))
    async with open_socket(tokens.access_token) as socket:
        await socket.send_token(other_tokens.access_token)
        await socket.receive_event()

        await run_sync(notify_member, member)

        assert await list_pending_event_types(socket) == []


@pytest.mark.parametrize("access_token", ["", "not-a-token"])
async def test_malformed_token_closes_with_4401(access_token):
    async with open_socket() as socket:
        await socket.send_token(access_token)

        assert await socket.receive_close_code() == 4401


async def test_refresh_token_closes_with_4401(tokens):
    async with open_socket() as socket:
        await socket.send_token(tokens.refresh_token)

        assert await socket.receive_close_code() == 4401


async def test_expired_token_closes_with_4401(now, tokens, time_machine):
    time_machine.shift(timedelta(minutes=16))
    async with open_socket() as socket:
        await socket.send_token(tokens.access_token)

        assert await socket.receive_close_code() == 4401


async def test_sign_out_closes_only_the_socket_of_its_grant(member, tokens):
    other_tokens = await run_sync(issue_tokens, member.user)
    async with open_socket(tokens.access_token) as socket, open_socket(other_tokens.access_token) as other_socket:
        await run_sync(revoke_refresh_token, refresh_token=tokens.refresh_token)

        assert await socket.receive_close_code() == 4401
        assert await list_pending_event_types(other_socket) == []


async def test_revocation_during_authentication_closes_with_4401(member, tokens, monkeypatch):
    def get_user_and_revoke(token):
        user = get_token_user(token)
        revoke_member_tokens(member.id)
        return user

    monkeypatch.setattr("setka.notifications.live.consumer.get_token_user", get_user_and_revoke)
    async with open_socket() as socket:
        await socket.send_token(tokens.access_token)

        assert await socket.receive_close_code() == 4401


async def test_ping_is_answered_with_pong():
    async with open_socket() as socket:
        assert await exchange_pings(socket, 1) == [{"type": "pong"}]


@pytest.mark.parametrize(
    "frame",
    [
        {"text": "ping"},
        {"text": "[]"},
        {"text": "[" * 2000},
        {"text": '{"type": "revoke_grant"}'},
        {"text": '{"type": "authenticate", "accessToken": null}'},
        {"text": r'{"type": "authenticate", "accessToken": "\ud800"}'},
        {"bytes": b'{"type": "ping"}'},
    ],
)
async def test_invalid_message_closes_with_4400(frame):
    async with open_socket() as socket:
        await socket.send_input({"type": "websocket.receive", **frame})

        assert await socket.receive_close_code() == 4400


async def test_oversized_message_closes_with_4413():
    async with open_socket() as socket:
        await socket.send_to('{"type": "ping"}'.ljust(MAX_MESSAGE_LENGTH + 1))

        assert await socket.receive_close_code() == 4413


async def test_message_over_the_rate_limit_closes_with_4429():
    async with open_socket() as socket:
        await exchange_pings(socket, MAX_MESSAGES_PER_WINDOW)

        await socket.send_json_to({"type": "ping"})

        assert await socket.receive_close_code() == 4429


async def test_messages_outside_the_window_are_not_counted(monkeypatch):
    monkeypatch.setattr("setka.notifications.live.protocol.RATE_WINDOW_SECONDS", 0)
    async with open_socket() as socket:
        assert await exchange_pings(socket, 100) == [{"type": "pong"}] * 100


async def test_disconnect_leaves_every_group(tokens):
    async with open_socket(tokens.access_token):
        assert len(get_channel_layer().groups) == 3

    assert get_channel_layer().groups == {}


async def test_unknown_path_is_refused():
    socket = SocketClient(application, "/ws/other")

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)

    assert not is_connected
    await socket.disconnect(timeout=TIMEOUT_SECONDS)
