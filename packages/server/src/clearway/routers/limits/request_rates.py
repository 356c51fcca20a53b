"""The request rate that each group of endpoints allows one client."""

from datetime import timedelta

from fastapi import params
from starlette.requests import HTTPConnection

from clearway.runtime import Runtime
from clearway.services.rate_limits import RateLimit, get_client_network

WINDOW = timedelta(minutes=1)

# A mobile carrier puts many phones behind one address, so each allows for hundreds of drivers.
SEARCH_LIMIT = RateLimit("searches_per_client", 1200, WINDOW)
ROUTE_LIMIT = RateLimit("routes_per_client", 600, WINDOW)
TRIP_LIMIT = RateLimit("trips_per_client", 600, WINDOW)
POI_LIMIT = RateLimit("pois_per_client", 300, WINDOW)
MAP_LIMIT = RateLimit("map_requests_per_client", 6000, WINDOW)
SOCKET_LIMIT = RateLimit("sockets_per_client", 6000, WINDOW)
DEFAULT_LIMIT = RateLimit("other_requests_per_client", 3000, WINDOW)


def limit_client_rate(limit: RateLimit) -> params.Depends:
    async def count_request(connection: HTTPConnection) -> None:
        runtime: Runtime = connection.app.state.runtime
        multiplier: float = connection.app.state.settings.rate_limit_multiplier
        network = get_client_network(connection.client.host if connection.client else "")
        runtime.rate_limiter.consume(limit.scale(multiplier), network)

    return params.Depends(count_request)
