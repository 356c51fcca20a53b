"""Runs `clearway serve` as its own processes on loopback, with a small region and an SMTP sink."""

import json
import socket
from contextlib import ExitStack, contextmanager, nullcontext, suppress
from functools import partial

import httpx2
import psutil
from prometheus_client.parser import text_string_to_metric_families
from sqlalchemy import text
from websockets.sync.client import connect

from benchmarks.harness import LOOPBACK_HOST, create_deployment, find_free_port, run_server
from clearway.services.regions.importer import import_region
from dev.mail import run_mail_sink
from tests.support.accounts import create_account
from tests.support.regions import write_map
from tests.support.reports import WORLD, ReportApi
from tests.support.waiting import TIMEOUT_S, wait_until
from tests.traffic.support import GRID, WAYS

LOCK_APPLICATION_NAME = "table_lock"


class ProductionServer:
    def __init__(self, resources, directory, worker_count, **variables):
        """`resources` is the ExitStack that stops the server. `variables` override settings."""
        self._worker_count = worker_count
        self._log_path = directory / "server.log"
        self._extract_path = directory / "town.osm.pbf"
        self._smtp_resources = resources.enter_context(ExitStack())
        self.mail_sink = self._smtp_resources.enter_context(run_mail_sink())
        variables |= {"SMTP_PORT": str(self.mail_sink.port), "METRICS_PORT": str(find_free_port())}
        self.deployment = resources.enter_context(create_deployment(**variables))
        self.runtime, self.settings = self.deployment.runtime, self.deployment.settings
        self.road_map = self.import_map(GRID, WAYS)
        log_file = resources.enter_context(self._log_path.open("ab"))
        server = resources.enter_context(run_server(self.deployment, worker_count, log_file))
        self.process, self.url, self.client = server.process, server.url, server.client
        self.report_api = ReportApi(self.client, self.sign_in)
        self.wait_for_workers()

    def import_map(self, grid, ways):
        road_map, runtime = write_map(self._extract_path, grid, ways), self.runtime
        with runtime.session_factory.begin() as session:
            import_region(session, runtime.data_directory, self._extract_path, runtime.clock())
        return road_map

    def sign_in(self, **columns):
        return create_account(self.runtime, self.settings, **columns)

    def read_log(self):
        return self._log_path.read_text()

    def list_log_entries(self, **fields):
        *complete_lines, _ = self.read_log().split("\n")
        entries = map(json.loads, complete_lines)
        return [entry for entry in entries if fields.items() <= entry.items()]

    def read_metric(self, name, **labels):
        url = f"http://{LOOPBACK_HOST}:{self.settings.metrics_port}/metrics"
        return sum(
            sample.value
            for family in text_string_to_metric_families(self.client.get(url).text)
            for sample in family.samples
            if sample.name == name and labels.items() <= sample.labels.items()
        )

    def list_workers(self):
        workers = []
        for entry in self.list_log_entries(event="worker_started"):
            with suppress(psutil.NoSuchProcess):
                process = psutil.Process(entry["pid"])
                if self.process.pid in (process.pid, process.ppid()):
                    workers.append(process)
        return workers

    def wait_for_workers(self):
        wait_until(lambda: len(self.list_workers()) == self._worker_count)

    def wait_on_each_worker(self, condition):
        """`condition` receives an HTTP client that is connected to the worker."""
        for worker in self.list_workers():
            with self.open_client(worker) as client:
                wait_until(partial(condition, client))

    def wait_for_socket_count(self, expected):
        wait_until(lambda: self.read_metric("clearway_open_sockets") == expected)

    def kill_worker(self, worker):
        """Return once its replacement serves."""
        worker.kill()
        worker.wait(TIMEOUT_S)
        self.wait_for_workers()

    @contextmanager
    def select_worker(self, worker):
        """Suspend the other workers, so that `worker` accepts the connections of the block."""
        with ExitStack() as stack:
            for other_worker in set(self.list_workers()) - {worker}:
                other_worker.suspend()
                stack.callback(other_worker.resume)
            yield

    @contextmanager
    def open_client(self, worker):
        with httpx2.Client(base_url=self.url, timeout=TIMEOUT_S, trust_env=False) as client:
            with self.select_worker(worker):
                client.get("/health")
            yield client

    @contextmanager
    def open_socket(self, worker=None, **options):
        url = f"{self.url.replace('http', 'ws', 1)}/realtime"
        with ExitStack() as stack:
            with self.select_worker(worker) if worker else nullcontext():
                websocket = stack.enter_context(
                    connect(url, proxy=None, open_timeout=TIMEOUT_S, ping_interval=None, **options)
                )
            websocket.send(json.dumps({"type": "subscribe", "bbox": WORLD}))
            receive_message(websocket, "subscribed")
            yield websocket

    @contextmanager
    def block_writes(self, table):
        with self.runtime.database.begin() as connection:
            connection.execute(text(f"SET LOCAL application_name = {LOCK_APPLICATION_NAME}"))
            connection.execute(text(f"LOCK TABLE {table.__tablename__} IN SHARE MODE"))
            yield

    def wait_for_blocked_transactions(self, expected_count):
        query = text(
            "SELECT count(*) FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        # PostgreSQL caches pg_stat_activity until a transaction ends.
        with self.runtime.database.connect() as connection:
            connection.execution_options(isolation_level="AUTOCOMMIT")
            wait_until(lambda: connection.scalar(query) >= expected_count)

    @contextmanager
    def stop_smtp(self):
        """During the block, the SMTP port stays reserved but refuses connections."""
        self._smtp_resources.close()
        with socket.socket() as reservation:
            reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
            reservation.bind((LOOPBACK_HOST, self.settings.smtp_port))
            yield
        self.mail_sink = self._smtp_resources.enter_context(run_mail_sink(self.settings.smtp_port))


@contextmanager
def run_production_server(directory, worker_count, **variables):
    with ExitStack() as resources:
        yield ProductionServer(resources, directory, worker_count, **variables)


def receive_message(websocket, message_type):
    """Skip messages until one has `message_type`."""
    while (message := json.loads(websocket.recv(TIMEOUT_S)))["type"] != message_type:
        pass
    return message
