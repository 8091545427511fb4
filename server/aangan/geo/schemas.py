from pydantic import Field

from aangan.models.base import Point
from aangan.schemas.base import Schema


class Location(Schema):
    lat: float
    lng: float

    def to_point(self) -> Point:
        return Point(self.lat, self.lng)


class IndianLocation(Location):
    """A location inside India's bounding box, islands included."""

    lat: float = Field(ge=6.5, le=37.5)
    lng: float = Field(ge=68.0, le=97.5)
