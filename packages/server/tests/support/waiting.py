"""Waits for an effect that another thread or process produces."""

import time

POLL_INTERVAL_S = 0.02
# Only a failing test waits this long, so the value allows for a heavily loaded machine.
TIMEOUT_S = 180


def wait_until(condition):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_S
    while not (result := condition()):
        assert time.monotonic() < deadline, f"The condition was not met within {TIMEOUT_S} s."
        time.sleep(POLL_INTERVAL_S)
    return result
