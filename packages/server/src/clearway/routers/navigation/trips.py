"""Trips and trip history."""

from uuid import UUID

from fastapi import APIRouter

from clearway.routers.authorization import OptionalUserDep, UserDep
from clearway.routers.dependencies import NowDep, SessionDep
from clearway.schemas.navigation.trips import Trip, TripCreate, TripList, TripUpdate
from clearway.services.trips import history, lifecycle

router = APIRouter(tags=["trips"])


@router.post("/trips", status_code=201)
def create_trip(body: TripCreate, session: SessionDep, now: NowDep, user: OptionalUserDep) -> Trip:
    return lifecycle.create_trip(session, now, user, body)


@router.patch("/trips/{trip_id}")
def update_trip(
    trip_id: UUID, body: TripUpdate, session: SessionDep, now: NowDep, user: OptionalUserDep
) -> Trip:
    return lifecycle.update_trip(session, now, user, trip_id, body)


@router.get("/trips")
def list_trips(session: SessionDep, user: UserDep) -> TripList:
    return TripList(trips=history.list_trips(session, user))


@router.delete("/trips", status_code=204)
def delete_trip_history(session: SessionDep, user: UserDep) -> None:
    history.delete_trip_history(session, user)
