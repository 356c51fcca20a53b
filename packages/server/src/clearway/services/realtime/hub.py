"""Routes report events to the clients that watch their position. Runs on the event loop."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import get_args
from uuid import UUID

from clearway.schemas.community.realtime import ReportMessage, ResyncMessage, SubscriptionArea
from clearway.services.countries import find_country
from clearway.services.features import CountryRules
from clearway.services.realtime.area_index import AreaIndex
from clearway.services.realtime.client import Client


class Hub:
    def __init__(self) -> None:
        self.clients: set[Client] = set()
        self.clients_by_session_id: dict[UUID, set[Client]] = {}
        self.subscriptions = AreaIndex[tuple[Client, SubscriptionArea]]()
        self.country_rules = CountryRules({})

    @contextmanager
    def register_client(self, client: Client) -> Iterator[None]:
        self.clients.add(client)
        try:
            yield
        finally:
            self.clients.remove(client)
            self._detach_session(client)
            for area in get_args(SubscriptionArea.__value__):
                self.subscriptions.remove_area((client, area))

    def attach_session(self, client: Client, session_id: UUID) -> None:
        self._detach_session(client)
        client.session_id = session_id
        self.clients_by_session_id.setdefault(session_id, set()).add(client)

    def deliver_report(self, payload: str) -> None:
        """Forward `payload`, a serialized ReportMessage, as it is."""
        report = ReportMessage.model_validate_json(payload).report
        watchers = {client for client, _ in self.subscriptions.find_keys(report.lat, report.lng)}
        country = find_country(report.lat, report.lng)
        for client in watchers:
            if self.country_rules.allows_report_type(report.type, country, client.chosen_country):
                client.send_text(payload)

    def request_resync(self) -> None:
        text = ResyncMessage(type="resync").model_dump_json()
        for client in self.clients:
            client.send_text(text)

    def _detach_session(self, client: Client) -> None:
        if client.session_id is not None:
            self.clients_by_session_id[client.session_id].remove(client)
            if not self.clients_by_session_id[client.session_id]:
                del self.clients_by_session_id[client.session_id]
