import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from longeron.core.database import db

BLOCKED_SESSION_QUERY = (
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def run_concurrently(function, call_count):
    """Call `function` from `call_count` threads that start together, and return the results."""
    barrier = Barrier(call_count)

    def call_after_barrier(_):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_after_barrier, range(call_count)))


def wait_until(get_result, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()) and time.monotonic() < deadline:
        time.sleep(0.02)
    return result


def run_during_transaction(app, statement, function):
    """Run `statement`, and commit it once `function` waits for its locks. Return that result."""
    with ThreadPoolExecutor(1) as executor, app.app_context(), db.engine.begin() as connection:
        connection.execute(text(statement))
        future = executor.submit(function)
        wait_until(lambda: future.done() or connection.scalar(text(BLOCKED_SESSION_QUERY)))
    return future.result()
