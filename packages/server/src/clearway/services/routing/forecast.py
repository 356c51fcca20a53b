"""Travel time as a function of the departure time."""

from datetime import timedelta

from clearway.schemas.navigation.route_requests import RouteRequest
from clearway.schemas.navigation.routes import ForecastSample, RouteForecast
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.schedule import PLANNING_HORIZON
from clearway.services.routing.search.selection import filter_least_violating, find_candidates

SAMPLE_COUNT = 9
SAMPLE_INTERVAL = timedelta(minutes=30)


def forecast_route(context: RoutingContext, request: RouteRequest) -> RouteForecast:
    """Time the fastest of the caller's options at the departures nearest to the requested one."""
    options = filter_least_violating(find_candidates(context, request))
    requested = options[0].schedule
    samples = [ForecastSample(depart_at=requested.depart_at, duration_s=requested.duration_s)]
    for step_count in sorted(range(1 - SAMPLE_COUNT, SAMPLE_COUNT), key=abs)[1:]:
        depart_at = requested.depart_at + step_count * SAMPLE_INTERVAL
        if (
            len(samples) < SAMPLE_COUNT
            and timedelta() < depart_at - context.now <= PLANNING_HORIZON
        ):
            timings = [context.traffic.time_path(item.path.edges, depart_at) for item in options]
            duration_s = round(min(timing.duration_s for timing in timings))
            samples.append(ForecastSample(depart_at=depart_at, duration_s=duration_s))
    samples.sort(key=lambda sample: sample.depart_at)
    return RouteForecast(samples=samples, has_traffic_history=requested.timing.has_history)
