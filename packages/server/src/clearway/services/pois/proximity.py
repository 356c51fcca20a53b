"""The query condition for POIs near a point or a line."""

from shapely.geometry.base import BaseGeometry
from sqlalchemy import ColumnElement, func

from clearway.models.regions import PoiRow


def is_poi_near(shape: BaseGeometry, radius_m: float) -> ColumnElement[bool]:
    return func.ST_DWithin(PoiRow.position, func.ST_GeogFromText(shape.wkt), radius_m)
