"""The errors that a fault can return: the API's own, with their real messages."""

from collections.abc import Iterator

from setka.core.errors import ApplicationError
from setka.passes.eligibility import INACTIVE_STATUS_REASONS
from setka.passes.errors import PassNotEligibleError
from setka.passes.models import PassStatus

DEFAULT_CODES: dict[int, str] = {401: "not_authenticated", 409: "full", 500: "server_error", 503: "server_busy"}


def find_error(*, status: int, code: str) -> ApplicationError | None:
    for error_class in _list_subclasses(ApplicationError):
        if (error_class.status_code, error_class.code) != (status, code):
            continue
        if error_class is PassNotEligibleError:
            return PassNotEligibleError(INACTIVE_STATUS_REASONS[PassStatus.EXHAUSTED])
        return error_class()
    return None


def _list_subclasses(error_class: type[ApplicationError]) -> Iterator[type[ApplicationError]]:
    for subclass in error_class.__subclasses__():
        yield subclass
        yield from _list_subclasses(subclass)
