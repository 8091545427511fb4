"""Creates the water and overview layers from Natural Earth 1:10m.

No layer uses or is clipped to its borders, which differ from India's official ones.
"""

from pathlib import Path

import shapefile
from shapely import MultiPoint, Point, box, get_parts, make_valid, prepare, union_all
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from aangan_map.geometry import KM_PER_DEGREE
from aangan_map.models import Feature, Place
from aangan_map.tiles import BOUNDS, DATA_ZOOMS, PADDED_BOUNDS, Bounds

PLACE_LAND_RADIUS_KM = 0.7
COAST_CLOSING_RADIUS_KM = 1.5
OVERVIEW_DATA_ZOOMS = range(4, 10)
OVERVIEW_SHAPEFILES = {
    "urban": "cultural/ne_10m_urban_areas.shp",
    "river": "physical/ne_10m_rivers_lake_centerlines.shp",
    "rail": "cultural/ne_10m_railroads.shp",
    "road": "cultural/ne_10m_roads.shp",
}


def load_land(directory: Path) -> BaseGeometry:
    return union_all(_read_geometries(directory / "physical/ne_10m_land.shp", PADDED_BOUNDS))


def load_water(directory: Path, places: list[Place]) -> list[Feature]:
    ocean = box(*PADDED_BOUNDS).difference(load_land(directory))
    lakes = _read_geometries(directory / "physical/ne_10m_lakes.shp", BOUNDS)
    water = subtract_places(union_all([ocean, *lakes]), places)
    return [Feature("water", polygon, {}, DATA_ZOOMS) for polygon in get_parts(water)]


def subtract_places(water: BaseGeometry, places: list[Place]) -> BaseGeometry:
    """Extend the land to coastal places that the generalized coastline puts in water."""
    land_radius = PLACE_LAND_RADIUS_KM / KM_PER_DEGREE
    closing_radius = COAST_CLOSING_RADIUS_KM / KM_PER_DEGREE
    prepare(water)
    locations = [place.location for place in places if water.contains(Point(place.location))]
    added_land = MultiPoint(locations).buffer(land_radius)
    nearby_water = water.intersection(added_land.buffer(6 * closing_radius)).difference(added_land)
    # Erosion followed by dilation removes the channels between added_land and the coast.
    open_water = nearby_water.buffer(-closing_radius).buffer(closing_radius)
    return water.difference(added_land.buffer(closing_radius).difference(open_water))


def load_overview(directory: Path) -> list[Feature]:
    return [
        Feature("overview", geometry, {"kind": kind}, OVERVIEW_DATA_ZOOMS)
        for kind, relative_path in OVERVIEW_SHAPEFILES.items()
        for geometry in _read_geometries(directory / relative_path, BOUNDS)
    ]


def _read_geometries(path: Path, bounds: Bounds) -> list[BaseGeometry]:
    with shapefile.Reader(path) as reader:
        return [
            make_valid(shape(dict(record.__geo_interface__))).intersection(box(*bounds))
            for record in reader.iterShapes(bbox=bounds)
            if record and record.points
        ]
