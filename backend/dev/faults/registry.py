"""Pending faults. They are kept in memory, because the development server is one process."""

from dataclasses import dataclass
from fnmatch import fnmatchcase
from threading import Lock
from uuid import UUID

from setka.core.errors import ApplicationError


@dataclass(kw_only=True, eq=False)
class Fault:
    method: str
    path_pattern: str
    member_id: UUID | None
    error: ApplicationError | None
    delay_seconds: float
    remaining_count: int

    def matches_route(self, method: str, path: str) -> bool:
        return method == self.method and fnmatchcase(path, self.path_pattern)


class FaultRegistry:
    def __init__(self) -> None:
        self._faults: list[Fault] = []
        self._lock = Lock()

    def add_fault(self, fault: Fault) -> None:
        with self._lock:
            self._faults.append(fault)

    def has_fault(self, *, method: str, path: str) -> bool:
        with self._lock:
            return any(fault.matches_route(method, path) for fault in self._faults)

    def consume_fault(self, *, method: str, path: str, member_id: UUID | None) -> Fault | None:
        """Return the oldest fault that matches the request, and decrement its remaining_count."""
        with self._lock:
            for fault in self._faults:
                if fault.matches_route(method, path) and fault.member_id in (None, member_id):
                    fault.remaining_count -= 1
                    if fault.remaining_count == 0:
                        self._faults.remove(fault)
                    return fault
        return None

    def delete_faults(self, *, member_id: UUID | None = None) -> None:
        """Delete the faults of `member_id`, or every fault if it is None."""
        with self._lock:
            self._faults = [fault for fault in self._faults if member_id not in (None, fault.member_id)]


fault_registry = FaultRegistry()
