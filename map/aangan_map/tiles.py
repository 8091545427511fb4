"""Cuts features into vector tiles and writes them as a PMTiles archive."""

import gzip
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path

import mapbox_vector_tile
import mercantile
import numpy as np
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import Writer
from shapely import box, get_dimensions, get_parts, set_precision, transform
from shapely.geometry.base import BaseGeometry

from aangan_map.models import Feature

# West, south, east and north, in degrees.
Bounds = tuple[int, int, int, int]

BOUNDS: Bounds = (66, 5, 99, 38)
# A zoomed-out view extends beyond BOUNDS, where a missing tile would appear as land.
PADDED_BOUNDS: Bounds = (0, -41, 180, 67)
MAX_PADDED_DATA_ZOOM = 5
MIN_DATA_ZOOM = 2
MAX_DATA_ZOOM = 11
DATA_ZOOMS = range(MIN_DATA_ZOOM, MAX_DATA_ZOOM + 1)
TILE_EXTENT = 4096
# Both are in tile coordinate units.
TILE_BUFFER = 64
SIMPLIFICATION_TOLERANCE = 2
METADATA = {
    "name": "India",
    "attribution": "GeoNames (CC BY 4.0); Department of Posts (GODL-India); Natural Earth",
    "vector_layers": [
        {"id": "water", "fields": {}},
        {"id": "overview", "fields": {"kind": "String"}},
        {"id": "label", "fields": {"name": "String", "kind": "String", "min_zoom": "Number"}},
    ],
}


def write_archive(features: list[Feature], path: Path) -> None:
    projected = [
        replace(feature, geometry=_project_to_mercator(feature.geometry)) for feature in features
    ]
    west, south, east, north = (degrees * 10**7 for degrees in BOUNDS)
    header = {
        "tile_type": TileType.MVT,
        "tile_compression": Compression.GZIP,
        "min_lon_e7": west,
        "min_lat_e7": south,
        "max_lon_e7": east,
        "max_lat_e7": north,
        "center_zoom": MIN_DATA_ZOOM,
        "center_lon_e7": (west + east) // 2,
        "center_lat_e7": (south + north) // 2,
    }
    tiles = sorted(_generate_tiles(projected, mercantile.Tile(0, 0, 0)))
    with path.open("wb") as file:
        writer = Writer(file)
        for tile_id, data in tiles:
            writer.write_tile(tile_id, data)
        writer.finalize(header, METADATA)


def _project_to_mercator(geometry: BaseGeometry) -> BaseGeometry:
    return transform(
        geometry,
        lambda points: np.array([mercantile.xy(lng, lat) for lng, lat in points]).reshape(-1, 2),
    )


def _generate_tiles(features: list[Feature], tile: mercantile.Tile) -> Iterator[tuple[int, bytes]]:
    """Yield the ID and data of tile and its descendants, omitting empty tiles."""
    bounds = PADDED_BOUNDS if tile.z <= MAX_PADDED_DATA_ZOOM else BOUNDS
    if not features or not box(*mercantile.bounds(tile)).intersects(box(*bounds)):
        return
    clipped = _clip_features(features, tile)
    visible = [feature for feature in clipped if tile.z in feature.data_zooms]
    if visible:
        yield zxy_to_tileid(tile.z, tile.x, tile.y), _encode_tile(visible, tile)
    remaining = [feature for feature in clipped if tile.z < max(feature.data_zooms)]
    for child in mercantile.children(tile):
        yield from _generate_tiles(remaining, child)


def _get_meters_per_unit(tile: mercantile.Tile) -> float:
    bounds = mercantile.xy_bounds(tile)
    return float(bounds.right - bounds.left) / TILE_EXTENT


def _clip_features(features: list[Feature], tile: mercantile.Tile) -> list[Feature]:
    buffer_meters = TILE_BUFFER * _get_meters_per_unit(tile)
    clip_area = box(*mercantile.xy_bounds(tile)).buffer(buffer_meters, join_style="mitre")
    return [
        replace(feature, geometry=part)
        for feature in features
        if clip_area.intersects(feature.geometry)
        for part in get_parts(feature.geometry.intersection(clip_area))
        # A geometry that touches the edge of clip_area adds parts of a lower dimension.
        if get_dimensions(part) == get_dimensions(feature.geometry)
    ]


def _convert_to_tile_coordinates(geometry: BaseGeometry, tile: mercantile.Tile) -> BaseGeometry:
    bounds = mercantile.xy_bounds(tile)
    origin = (bounds.left, bounds.bottom)
    scaled = transform(geometry, lambda points: (points - origin) / _get_meters_per_unit(tile))
    # Normalized vertex order makes all open-sea tiles identical, so they are stored once.
    return set_precision(scaled.simplify(SIMPLIFICATION_TOLERANCE), grid_size=1).normalize()


def _encode_tile(features: list[Feature], tile: mercantile.Tile) -> bytes:
    layers = defaultdict(list)
    for feature in features:
        geometry = _convert_to_tile_coordinates(feature.geometry, tile)
        for part in get_parts(geometry):
            layers[feature.layer].append({"geometry": part, "properties": feature.properties})
    data = mapbox_vector_tile.encode(
        [{"name": name, "features": layer_features} for name, layer_features in layers.items()],
        default_options={"extents": TILE_EXTENT},
    )
    return gzip.compress(data, mtime=0)
