from dataclasses import dataclass
from typing import Literal, NamedTuple

from shapely.geometry.base import BaseGeometry

PlaceKind = Literal["city", "town", "suburb", "village", "locality", "post_office"]


class Location(NamedTuple):
    """WGS 84 degrees, in Shapely's (x, y) order."""

    lng: float
    lat: float


@dataclass(frozen=True)
class PostOffice:
    name: str
    pincode: str
    district: str
    state: str
    location: Location
    is_branch: bool
    has_delivery: bool
    is_suspect: bool
    pincode_office_count: int

    @property
    def sorting_district(self) -> str:
        return self.pincode[:3]


@dataclass(frozen=True)
class Place:
    name: str
    kind: PlaceKind
    location: Location
    district: str
    state: str
    # The population where GeoNames has one, otherwise an estimate on the same scale.
    importance: int
    aliases: tuple[str, ...] = ()
    city_name: str | None = None

    @property
    def region(self) -> str:
        return self.city_name or self.state


@dataclass(frozen=True)
class Feature:
    layer: Literal["water", "overview", "label"]
    geometry: BaseGeometry
    properties: dict[str, str | int]
    data_zooms: range
