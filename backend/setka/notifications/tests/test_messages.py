import pytest
from django.utils import translation

from setka.notifications.messages import render_message
from setka.notifications.models import Notification, NotificationKind
from setka.notifications.tests.factories import SESSION_CONTEXT

CONTEXT = SESSION_CONTEXT | {"amount": 98_750, "title": "Spring cup"}


def render_kind(kind, language):
    with translation.override(language):
        return render_message(Notification(kind=kind, context=CONTEXT))


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "on 5 March at 00:30 (Sokol)"), ("ru", "5 марта в 00:30 (Sokol)")]
)
def test_session_message_uses_school_time(language, expected):
    assert expected in render_kind(NotificationKind.SESSION_CHANGED, language).body


@pytest.mark.parametrize("language", ["en", "ru"])
@pytest.mark.parametrize("kind", ["card_refund", "desk_refund", "unfulfilled_order_refund"])
def test_refund_message_states_the_amount(kind, language):
    assert "987,50\N{NO-BREAK SPACE}₽" in render_kind(kind, language).body


@pytest.mark.parametrize("language", ["en", "ru"])
@pytest.mark.parametrize("kind", NotificationKind.values)
def test_push_text_has_no_amount(kind, language):
    message = render_kind(kind, language)

    assert "987" not in message.title + message.push_body
