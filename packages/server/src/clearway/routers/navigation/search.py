"""Place search."""

from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from clearway.routers.dependencies import RuntimeDep
from clearway.runtime import Runtime
from clearway.schemas.common import Latitude, Longitude, TextLine
from clearway.schemas.navigation.search import SearchResult, SearchResults
from clearway.services.search.place_search import search_region
from clearway.services.search.reverse import describe_position

router = APIRouter(tags=["search"])


@router.get("/search")
def search_places(
    runtime: RuntimeDep,
    q: Annotated[TextLine, Query()],
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> SearchResults:
    region = runtime.regions.get_active()
    position = None if lat is None or lng is None else (lng, lat)
    with _open_snapshot(runtime) as session:
        return SearchResults(results=search_region(session, region, q, position))


@router.get("/search/reverse")
def find_nearest_address(runtime: RuntimeDep, lat: Latitude, lng: Longitude) -> SearchResult:
    region = runtime.regions.get_active()
    with _open_snapshot(runtime) as session:
        return describe_position(session, (lng, lat), region.country)


def _open_snapshot(runtime: Runtime) -> Session:
    """Place ids change with each import, so all statements of a search must read one region."""
    return Session(runtime.database.execution_options(isolation_level="REPEATABLE READ"))
