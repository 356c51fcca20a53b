"""Thread-safe access to Valhalla through a pool of actors."""

import os
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import BoundedSemaphore
from typing import Any

import msgspec
from valhalla import Actor, ValhallaError

from clearway.services.engine.config import TRAFFIC_ARCHIVE_FILE, write_engine_config

# Each actor holds 20 to 35 MB. Routes leave the extra one free for reports and probes.
MAX_ACTOR_COUNT = min(max(os.cpu_count() or 1, 2), 4) + 1

type JsonObject = dict[str, Any]


class EngineError(Exception):
    """Valhalla refused a request. `code` is its error code, such as 442 for no route."""

    def __init__(self, code: int, message: str) -> None:
        super().__init__(f"Valhalla error {code}: {message}")
        self.code = code


class RoutingEngine:
    """Runs Valhalla actions on the tiles in `directory`. Calls block and release the GIL."""

    def __init__(self, directory: Path) -> None:
        self.config_path = write_engine_config(directory)
        self.traffic_path = directory / TRAFFIC_ARCHIVE_FILE
        self._idle_actors: list[Actor] = []
        self._semaphore = BoundedSemaphore(MAX_ACTOR_COUNT)

    def route(self, request: JsonObject) -> JsonObject:
        return self._run_action(Actor.route, request, dict[str, Any])

    def locate(self, request: JsonObject) -> list[JsonObject]:
        """Return one result for each of the request's locations."""
        return self._run_action(Actor.locate, request, list[dict[str, Any]])

    def trace_attributes[T](self, request: JsonObject, response_type: type[T]) -> T:
        return self._run_action(Actor.trace_attributes, request, response_type)

    def _run_action[T](
        self, action: Callable[[Actor, str], str], request: JsonObject, response_type: type[T]
    ) -> T:
        # The hook converts NumPy scalars.
        request_json = msgspec.json.encode(request, enc_hook=float).decode()
        with self._acquire_actor() as actor:
            try:
                response_json = action(actor, request_json)
            except ValhallaError as error:
                raise EngineError(error.code, error.message) from error
        return msgspec.json.decode(response_json, type=response_type)

    @contextmanager
    def _acquire_actor(self) -> Iterator[Actor]:
        """Reserve an actor for one thread. Concurrent use of an actor crashes the process."""
        with self._semaphore:
            try:
                actor = self._idle_actors.pop()
            except IndexError:
                actor = Actor(self.config_path)
            try:
                yield actor
            finally:
                self._idle_actors.append(actor)
