"""A small road network, and the API calls that traffic tests make on it."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import numpy as np
from sqlalchemy import select

from clearway.events import Channel, publish_event
from clearway.models.traffic import TraversalRow
from clearway.services.geometry import Line
from clearway.services.traffic.history.trace_import import import_traces, read_traces
from tests.support.waiting import wait_until

# Main Street takes 2 min from A to D, and the bypass takes about 3 min.
GRID = """
    A---B--1--2--3--C---D
        |           |
        |           |
        |           |
        E-----------F
"""
ROAD_TAGS = {"highway": "primary", "maxspeed": "60"}
WAYS = {"ABCD": ROAD_TAGS | {"name": "Main Street"}, "BEFC": ROAD_TAGS | {"name": "Bypass"}}
MAP_BBOX = "-56.3,-34.8,-56.1,-34.6"
TIME_ZONE = ZoneInfo("America/Montevideo")
CRAWL_KPH = 12
FREE_KPH = 58
MONDAY, TUESDAY, SUNDAY = 0, 1, 6


def list_stored_traversals(runtime):
    with runtime.session_factory() as session:
        return session.execute(select(TraversalRow.__table__)).all()


class TrafficScenario:
    def __init__(self, client, clock, sign_in, road_map, tmp_path):
        self.client = client
        self.runtime = client.app.state.runtime
        self.clock = clock
        self.sign_in = sign_in
        self.road_map = road_map
        self.trace_path = tmp_path / "traces.csv"

    def create_fixes(self, nodes, speed_kph, end_at=None, interval_s=3):
        line = Line([(self.road_map[node]["lng"], self.road_map[node]["lat"]) for node in nodes])
        duration_s = line.length_m / speed_kph * 3.6
        start_at = (end_at or self.clock()) - timedelta(seconds=duration_s)
        fixes = []
        for elapsed_s in np.linspace(0, duration_s, round(duration_s / interval_s) + 1):
            lng, lat = line.interpolate(elapsed_s * speed_kph / 3.6)
            recorded_at = start_at + timedelta(seconds=elapsed_s)
            fixes.append({"lat": lat, "lng": lng, "recordedAt": recorded_at.isoformat()})
        return fixes

    def upload_fixes(self, fixes, driver=None):
        headers = (driver or self.sign_in(share_location=True)).headers
        response = self.client.post("/traffic/probes", json={"fixes": fixes}, headers=headers)
        self.client.portal.call(self.client.app.state.upload_queue.flush_uploads)
        return response

    def drive_along(self, nodes, speed_kph, driver_count=3, end_at=None):
        for _ in range(driver_count):
            assert self.upload_fixes(self.create_fixes(nodes, speed_kph, end_at)).status_code == 202

    def create_report(self, report_type, node="2", **fields):
        body = {"type": report_type, "headingDeg": 90, **self.road_map[node], **fields}
        response = self.client.post("/reports", json=body, headers=self.sign_in().headers)
        return response.raise_for_status().json()["id"]

    def cast_vote(self, report_id, value="up"):
        self.client.post(
            f"/reports/{report_id}/votes", json={"value": value}, headers=self.sign_in().headers
        ).raise_for_status()

    def close_main_street(self, **fields):
        report_id = self.create_report("closure", **fields)
        self.cast_vote(report_id)
        self.wait_for_levels({"closed"})
        return report_id

    def get_segments(self, bbox=MAP_BBOX):
        return self.client.get("/traffic", params={"bbox": bbox}).json()["segments"]

    def get_levels(self):
        return {segment["level"] for segment in self.get_segments()}

    def wait_for_levels(self, expected):
        wait_until(lambda: self.get_levels() == expected)

    def get_settled_levels(self):
        """Return the levels after every event so far has been applied, to assert on no change."""
        payloads = []
        self.runtime.events.subscribe(Channel.TRAFFIC, payloads.append, lambda: None)
        with self.runtime.session_factory.begin() as session:
            publish_event(session, Channel.TRAFFIC, "{}")
        wait_until(lambda: "{}" in payloads)
        # A snapshot of this age is refreshed before it is served.
        self.clock.advance(seconds=11)
        return self.get_levels()

    def find_best_route(self, origin="A", destination="D", **fields):
        body = {"origin": self.road_map[origin], "destination": self.road_map[destination]}
        return self.client.post("/routes", json=body | fields).json()["routes"][0]

    def is_rerouted(self, origin="A", destination="D", **fields):
        steps = self.find_best_route(origin, destination, **fields)["steps"]
        return "Bypass" in {step["roadName"] for step in steps}

    def get_next_time(self, weekday, hour, minute=30):
        """Return the next such local time, which is at most 7 days ahead."""
        now = self.clock().astimezone(TIME_ZONE)
        day = now.date() + timedelta(days=(weekday - now.weekday()) % 7)
        moment = datetime.combine(day, time(hour, minute), TIME_ZONE)
        return moment if moment > now else moment + timedelta(days=7)

    def get_planned_duration_s(self, weekday, hour, minute=30, nodes="AD"):
        depart_at = self.get_next_time(weekday, hour, minute).isoformat()
        return self.find_best_route(*nodes, departAt=depart_at)["durationS"]

    def write_traces(self, nodes, speed_kph, hour=8, trace_count=20, end_at=None):
        """Write trips of a past Monday to `trace_path`."""
        end_at = end_at or self.get_next_time(MONDAY, hour) - timedelta(days=14)
        lines = ["trace_id,recorded_at,lat,lng"]
        for index in range(trace_count):
            fixes = self.create_fixes(nodes, speed_kph, end_at + timedelta(seconds=index), 15)
            lines += [f"{index},{fix['recordedAt']},{fix['lat']},{fix['lng']}" for fix in fixes]
        self.trace_path.write_text("\n".join(lines) + "\n")

    def import_trace_file(self):
        traces = read_traces(self.trace_path, self.clock())
        with self.runtime.session_factory.begin() as session:
            return import_traces(session, self.clock(), self.runtime.regions.get_active(), traces)

    def learn_speed(self, nodes, speed_kph, **options):
        monitor = self.client.app.state.traffic_monitor
        self.write_traces(nodes, speed_kph, **options)
        previous_factors = monitor.get_snapshot().model.edge_factors
        self.import_trace_file()
        wait_until(
            lambda: not np.array_equal(monitor.get_snapshot().model.edge_factors, previous_factors)
        )
