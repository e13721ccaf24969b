from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, call_count):
    """Call `function` from `call_count` threads that start together, and return the results."""
    barrier = Barrier(call_count)

    def call_after_barrier(_):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_after_barrier, range(call_count)))
