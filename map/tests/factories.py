from dataclasses import replace

from aangan_map.geometry import KM_PER_DEGREE
from aangan_map.models import Location, Place, PostOffice


def create_location(north_km=0):
    return Location(lng=77.5941, lat=12.9721 + north_km / KM_PER_DEGREE)


def create_place(name, north_km=0, **overrides):
    place = Place(
        name=name,
        kind="town",
        location=create_location(north_km),
        district="Bengaluru Urban",
        state="Karnataka",
        importance=10_000,
    )
    return replace(place, **overrides)


def create_office(name, north_km=0, **overrides):
    office = PostOffice(
        name=name,
        pincode="560001",
        district="Bengaluru Urban",
        state="Karnataka",
        location=create_location(north_km),
        is_branch=False,
        has_delivery=True,
        is_suspect=False,
        pincode_office_count=1,
    )
    return replace(office, **overrides)
