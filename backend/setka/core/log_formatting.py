"""Keeps tokens and personal data out of the log. gunicorn imports this module before Django is set up."""

import copy
import logging
import re
import traceback

REDACTED = "[redacted]"
MAX_MESSAGE_LENGTH = 2000
SENSITIVE_PATTERN = re.compile(
    r"""
      (?<=\?)\S+            # query string
    | [\w.+%-]+@[\w.-]+     # e-mail address
    | \+7\d{10}             # phone number
    | eyJ[\w.-]+            # JSON Web Token
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message, which can quote a table row or a recipient."""

    def __init__(self) -> None:
        super().__init__("{asctime} {levelname} {name} {message}", style="{")

    def format(self, record: logging.LogRecord) -> str:
        # Other handlers receive the same record.
        record = copy.copy(record)
        if isinstance(record.args, dict) and "exc" in record.args:
            # Celery passes the repr of a task's exception as this argument.
            record.args = record.args | {"exc": REDACTED}
        record.msg = SENSITIVE_PATTERN.sub(REDACTED, record.getMessage()[:MAX_MESSAGE_LENGTH])
        record.args = None

        error = record.exc_info[1] if record.exc_info else None
        record.exc_info = None
        record.exc_text = "\nThat caused:\n".join(map(_format_exception, _list_exception_chain(error)))
        return super().format(record)


def _list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error` and its causes, the root cause first."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.insert(0, error)
        error = error.__cause__ or error.__context__
    return chain


def _format_exception(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"Traceback (most recent call last):\n{stack}{type(error).__module__}.{type(error).__qualname__}"
