"""Saved places."""

from uuid import UUID

from fastapi import APIRouter

from clearway.schemas.places import SavedPlace, SavedPlaceCreate, SavedPlaceList, SavedPlaceRename

router = APIRouter(tags=["places"])


@router.get("/places")
def list_saved_places() -> SavedPlaceList:
    raise NotImplementedError


@router.post("/places", status_code=201)
def create_saved_place(body: SavedPlaceCreate) -> SavedPlace:
    raise NotImplementedError


@router.patch("/places/{place_id}")
def rename_saved_place(place_id: UUID, body: SavedPlaceRename) -> SavedPlace:
    raise NotImplementedError


@router.delete("/places/{place_id}", status_code=204)
def delete_saved_place(place_id: UUID) -> None:
    raise NotImplementedError
