"""The messages that a client may send to /ws/updates, their limits, and the codes with which the server closes."""

import time
from collections import deque
from enum import IntEnum
from typing import Any

from setka.core.errors import MalformedBodyError
from setka.core.parsers import parse_json_object

MAX_MESSAGE_LENGTH = 2048
MAX_MESSAGES_PER_WINDOW = 30
RATE_WINDOW_SECONDS = 60


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    NOT_AUTHENTICATED = 4401
    MESSAGE_TOO_LARGE = 4413
    RATE_LIMITED = 4429
    UNAVAILABLE = 4503


CLOSE_REASONS = {
    CloseCode.INVALID_MESSAGE: "Expected JSON text with type=ping, or with type=authenticate and accessToken",
    CloseCode.NOT_AUTHENTICATED: "accessToken is invalid, expired or revoked",
    CloseCode.MESSAGE_TOO_LARGE: f"Message exceeds {MAX_MESSAGE_LENGTH} characters",
    CloseCode.RATE_LIMITED: f"More than {MAX_MESSAGES_PER_WINDOW} messages in {RATE_WINDOW_SECONDS} seconds",
    CloseCode.UNAVAILABLE: "Events may have been lost; reconnect and refetch",
}


class CloseSocketError(Exception):
    def __init__(self, code: CloseCode) -> None:
        super().__init__(CLOSE_REASONS[code])
        self.code = code


class MessageRateLimiter:
    """A sliding window over the messages of one socket."""

    def __init__(self) -> None:
        self.timestamps: deque[float] = deque(maxlen=MAX_MESSAGES_PER_WINDOW)

    def count_message(self) -> None:
        now = time.monotonic()
        if len(self.timestamps) == MAX_MESSAGES_PER_WINDOW and now - self.timestamps[0] < RATE_WINDOW_SECONDS:
            raise CloseSocketError(CloseCode.RATE_LIMITED)
        self.timestamps.append(now)


def parse_message(text: str | None) -> dict[str, Any]:
    """Parse a text frame. `text` is None for a binary frame."""
    if text is None:
        raise CloseSocketError(CloseCode.INVALID_MESSAGE)
    if len(text) > MAX_MESSAGE_LENGTH:
        raise CloseSocketError(CloseCode.MESSAGE_TOO_LARGE)
    try:
        return parse_json_object(text.encode())
    except MalformedBodyError as error:
        raise CloseSocketError(CloseCode.INVALID_MESSAGE) from error
