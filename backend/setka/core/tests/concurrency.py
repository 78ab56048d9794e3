import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection, transaction


def run_concurrently(functions):
    """Start every function at the same time, each on its own thread and connection, and return their results."""
    barrier = Barrier(len(functions), timeout=30)

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_blocked_by(blocking_function, blocked_function):
    """Run `blocking_function` in a transaction that commits once `blocked_function` waits for one of its locks.

    Return the result of `blocked_function`. Its reads before that lock see the earlier state.
    """
    with ThreadPoolExecutor(max_workers=1) as executor:
        with transaction.atomic():
            blocking_function()
            future = executor.submit(run_concurrently, [blocked_function])
            while not is_blocking_another_connection():
                assert not future.done(), f"blocked_function returned {future.result()} without waiting for a lock"
                time.sleep(0.005)
        return future.result()[0]


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None
