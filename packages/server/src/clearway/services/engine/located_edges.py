"""The directed graph edges near a position."""

from typing import NamedTuple

from clearway.services.engine.path_edges import ANY_ROAD_COSTING_OPTIONS, MIN_SPEED_KPH
from clearway.services.engine.routing_engine import JsonObject, RoutingEngine
from clearway.services.geometry import Coordinate, Line, decode_polyline, measure_turn_deg

HEADING_TOLERANCE_DEG = 45


class LocatedEdge(NamedTuple):
    id: int
    way_id: int
    names: list[str]
    road_class: str
    is_link: bool
    length_m: int
    speed_kph: int
    coordinate: Coordinate
    """The edge's point nearest to the position."""
    distance_m: float
    heading_deg: int
    """Direction of travel at `coordinate`."""
    fraction: float
    """Share of the edge that lies before `coordinate`."""
    way_polyline: str
    is_forward: bool
    """False when `way_polyline` runs against the direction of travel."""

    def decode_line(self) -> Line:
        coordinates = decode_polyline(self.way_polyline)
        return Line(coordinates if self.is_forward else coordinates[::-1])


def locate_edges(
    engine: RoutingEngine, coordinate: Coordinate, heading_deg: int | None, radius_m: int
) -> list[LocatedEdge]:
    """Return the edges within `radius_m` that run in about `heading_deg`, nearest first."""
    location = create_exact_location(coordinate, heading_deg, radius_m) | {"radius": radius_m}
    [result] = engine.locate(
        {
            "locations": [location],
            "costing": "auto",
            "costing_options": ANY_ROAD_COSTING_OPTIONS,
            "verbose": True,
        }
    )
    edges = [_parse_edge(edge) for edge in result["edges"] or []]
    if heading_deg is not None:
        # An edge with a null heading passes Valhalla's own filter in both directions.
        edges = [
            edge
            for edge in edges
            if abs(measure_turn_deg(heading_deg, edge.heading_deg)) <= HEADING_TOLERANCE_DEG
        ]
    return sorted(edges, key=lambda edge: edge.distance_m)


def create_exact_location(
    coordinate: Coordinate, heading_deg: int | None, cutoff_m: int
) -> JsonObject:
    """Return a location that Valhalla moves neither to a junction nor to a better-linked road."""
    lng, lat = coordinate
    location = {
        "lon": lng,
        "lat": lat,
        "search_cutoff": cutoff_m,
        "node_snap_tolerance": 0,
        "minimum_reachability": 0,
    }
    if heading_deg is not None:
        location |= {"heading": heading_deg, "heading_tolerance": HEADING_TOLERANCE_DEG}
    return location


def _parse_edge(edge: JsonObject) -> LocatedEdge:
    classification = edge["edge"]["classification"]
    return LocatedEdge(
        id=edge["edge_id"]["value"],
        way_id=edge["edge_info"]["way_id"],
        names=edge["edge_info"]["names"],
        road_class=classification["classification"],
        is_link=classification["link"],
        length_m=edge["edge"]["geo_attributes"]["length"],
        speed_kph=edge["edge"]["speeds"]["default"] or MIN_SPEED_KPH,
        coordinate=(edge["correlated_lon"], edge["correlated_lat"]),
        distance_m=edge["distance"],
        heading_deg=round(_find_heading_deg(edge)) % 360,
        fraction=edge["percent_along"],
        way_polyline=edge["edge_info"]["shape"],
        is_forward=edge["edge"]["forward"],
    )


def _find_heading_deg(edge: JsonObject) -> float:
    """Within centimeters of a vertex, rounding errors can make Valhalla's heading null."""
    if edge["heading"] is not None:
        return float(edge["heading"])
    way_line = Line.from_polyline(edge["edge_info"]["shape"])
    bearing_deg = way_line.project((edge["correlated_lon"], edge["correlated_lat"])).bearing_deg
    return bearing_deg if edge["edge"]["forward"] else bearing_deg + 180
