"""Waits for an effect that another thread or process produces."""

import time

POLL_INTERVAL_S = 0.02


def wait_until(condition, timeout_s=20):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_s
    while not (result := condition()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout_s} s."
        time.sleep(POLL_INTERVAL_S)
    return result
