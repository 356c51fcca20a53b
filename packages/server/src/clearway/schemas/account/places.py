"""Saved places."""

from typing import Literal
from uuid import UUID

from clearway.schemas.common import ApiModel, Label, Latitude, Longitude, TextLine

type PlaceKind = Literal["home", "work", "custom"]


class SavedPlaceCreate(ApiModel):
    """A second `home` or `work` replaces the first."""

    label: Label
    kind: PlaceKind
    lat: Latitude
    lng: Longitude
    address: TextLine


class SavedPlaceRename(ApiModel):
    label: Label


class SavedPlace(SavedPlaceCreate):
    id: UUID
    user_id: UUID


class SavedPlaceList(ApiModel):
    places: list[SavedPlace]
