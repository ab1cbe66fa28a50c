import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(functions):
    """Start all `functions` at the same moment and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(get_result, timeout=60):
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within timeout={timeout} s"
        time.sleep(0.05)
    return result
