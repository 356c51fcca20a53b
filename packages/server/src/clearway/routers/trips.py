"""Trips and trip history."""

from uuid import UUID

from fastapi import APIRouter

from clearway.schemas.trips import Trip, TripCreate, TripList, TripUpdate

router = APIRouter(tags=["trips"])


@router.post("/trips", status_code=201)
def create_trip(body: TripCreate) -> Trip:
    raise NotImplementedError


@router.patch("/trips/{trip_id}")
def update_trip(trip_id: UUID, body: TripUpdate) -> Trip:
    raise NotImplementedError


@router.get("/trips")
def list_trips() -> TripList:
    raise NotImplementedError


@router.delete("/trips", status_code=204)
def delete_trip_history() -> None:
    raise NotImplementedError
