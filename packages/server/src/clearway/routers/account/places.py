"""Saved places."""

from uuid import UUID

from fastapi import APIRouter

from clearway.routers.authorization import UserDep
from clearway.routers.dependencies import SessionDep
from clearway.schemas.account.places import (
    SavedPlace,
    SavedPlaceCreate,
    SavedPlaceList,
    SavedPlaceRename,
)
from clearway.services.places import get_place, list_places, save_place

router = APIRouter(tags=["places"])


@router.get("/places")
def list_saved_places(user: UserDep, session: SessionDep) -> SavedPlaceList:
    return SavedPlaceList(places=list_places(session, user))


@router.post("/places", status_code=201)
def create_saved_place(body: SavedPlaceCreate, user: UserDep, session: SessionDep) -> SavedPlace:
    return SavedPlace.model_validate(save_place(session, user, body))


@router.patch("/places/{place_id}")
def rename_saved_place(
    place_id: UUID, body: SavedPlaceRename, user: UserDep, session: SessionDep
) -> SavedPlace:
    place = get_place(session, user, place_id)
    place.label = body.label
    return SavedPlace.model_validate(place)


@router.delete("/places/{place_id}", status_code=204)
def delete_saved_place(place_id: UUID, user: UserDep, session: SessionDep) -> None:
    session.delete(get_place(session, user, place_id))
