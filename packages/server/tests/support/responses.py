"""Sends concurrent requests and reads error responses."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def get_error(response):
    return response.status_code, response.json().get("code")


def map_in_parallel(function, arguments):
    """Call `function` with each argument on its own thread, all at the same instant."""
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))
