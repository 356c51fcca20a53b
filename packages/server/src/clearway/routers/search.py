"""Place search."""

from typing import Annotated

from fastapi import APIRouter, Query

from clearway.routers.dependencies import RuntimeDep, SessionDep
from clearway.schemas.common import Latitude, Longitude, TextLine
from clearway.schemas.search import SearchResult, SearchResults
from clearway.services.search.place_search import search_region
from clearway.services.search.reverse import describe_position

router = APIRouter(tags=["search"])


@router.get("/search")
def search_places(
    session: SessionDep,
    runtime: RuntimeDep,
    q: Annotated[TextLine, Query()],
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> SearchResults:
    position = None if lat is None or lng is None else (lng, lat)
    return SearchResults(results=search_region(session, runtime.regions.get_active(), q, position))


@router.get("/search/reverse")
def find_nearest_address(
    session: SessionDep, runtime: RuntimeDep, lat: Latitude, lng: Longitude
) -> SearchResult:
    return describe_position(session, (lng, lat), runtime.regions.get_active().country)
