"""Place search."""

from typing import Annotated

from fastapi import APIRouter, Query

from clearway.schemas.common import (
    Latitude,
    Longitude,
    TextLine,
)
from clearway.schemas.search import SearchResult, SearchResults

router = APIRouter(tags=["search"])


@router.get("/search")
def search_places(
    q: Annotated[TextLine, Query()], lat: Latitude | None = None, lng: Longitude | None = None
) -> SearchResults:
    raise NotImplementedError


@router.get("/search/reverse")
def find_nearest_address(lat: Latitude, lng: Longitude) -> SearchResult:
    raise NotImplementedError
