"""Nearest-first search, shared by the job feed and the professional search.

It queries rings of growing width around the origin until a page is full, so its cost depends on
the page size and not on the number of rows within the radius.
"""

from collections.abc import Callable, Iterator, Mapping
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pygeohash import BoundingBox
from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import TypeEngine

from aangan.geo.cells import apply_haversine, snap_to_cell_center
from aangan.geo.coverage import compute_bounding_box, cover_circle
from aangan.models.base import GeohashCellMixin, Point
from aangan.models.professionals import MAX_RADIUS_KM
from aangan.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor

FIRST_RING_WIDTH_KM = 0.25
RING_GROWTH_FACTOR = 3
# Keeps a row at exactly the outer radius inside the bounding box despite floating-point error.
ROUNDING_MARGIN_KM = 1e-6


class NearbyMatch(NamedTuple):
    distance_km: Annotated[float, Field(ge=0, le=MAX_RADIUS_KM)]
    id: UUID


ValueT = TypeVar("ValueT")
RingStatement = Select[float, UUID]

DISTANCE_CURSOR = TypeAdapter(NearbyMatch)
START_POSITION = NearbyMatch(0.0, UUID(int=0))


def build_opaque_parameter(name: str, sql_type: TypeEngine[ValueT]) -> ColumnElement[ValueT]:
    """Return a bind parameter in a subquery, which hides its value from the planner.

    PostgreSQL then reuses one generic plan instead of planning every ring again.
    """
    return select(bindparam(name, type_=sql_type)).scalar_subquery()


def build_ring_statement(
    model: type[GeohashCellMixin],
    id_column: InstrumentedAttribute[UUID],
    build_conditions: Callable[[ColumnElement[float]], list[ColumnElement[bool]]],
) -> RingStatement:
    """Build the query for one ring. Building is slow, so callers cache the result.

    `build_conditions` receives the distance expression. Its conditions can also use the bind
    parameter `after_distance_km`, the ring's inner radius.
    """
    distance_km: ColumnElement[float] = apply_haversine(
        func,
        bindparam("origin_lat", type_=Double),
        bindparam("origin_lng", type_=Double),
        model.cell_lat,
        model.cell_lng,
    )
    last_position = tuple_(
        bindparam("after_distance_km", type_=Double), bindparam("after_id", type_=Uuid)
    )
    ranges = (
        func.unnest(
            build_opaque_parameter("range_starts", ARRAY(Text)),
            build_opaque_parameter("range_ends", ARRAY(Text)),
        )
        .table_valued("range_start", "range_end")
        .render_derived()
    )
    box = {name: build_opaque_parameter(name, Double[float]()) for name in BoundingBox._fields}
    # OFFSET 0 stops PostgreSQL from flattening the subquery into a join, which would scan the
    # whole index instead of each range and evaluate the haversine at each use of the distance.
    candidates = (
        select(distance_km.label("distance_km"), id_column.label("id"))
        .where(
            model.geohash >= ranges.c.range_start,
            model.geohash < ranges.c.range_end,
            # The ranges extend far beyond the ring; the index drops most of the excess here.
            model.cell_lat.between(box["min_lat"], box["max_lat"]),
            model.cell_lng.between(box["min_lon"], box["max_lon"]),
            *build_conditions(distance_km),
        )
        .offset(literal_column("0"))
        .lateral()
    )
    return (
        select(candidates.c.distance_km, candidates.c.id)
        .select_from(ranges.join(candidates, true()))
        .where(
            candidates.c.distance_km <= bindparam("outer_radius_km", type_=Double),
            tuple_(candidates.c.distance_km, candidates.c.id) > last_position,
        )
        .order_by(candidates.c.distance_km, candidates.c.id)
        .limit(bindparam("row_limit", type_=Integer))
    )


def generate_outer_radii(start_km: float, max_distance_km: float) -> Iterator[float]:
    width_km = FIRST_RING_WIDTH_KM
    outer_radius_km = start_km + width_km
    while outer_radius_km < max_distance_km:
        yield outer_radius_km
        width_km *= RING_GROWTH_FACTOR
        outer_radius_km += width_km
    yield max_distance_km


def decode_position(cursor: str | None) -> NearbyMatch:
    return START_POSITION if cursor is None else decode_cursor(DISTANCE_CURSOR, cursor)


async def fetch_ring(
    connection: AsyncConnection,
    statement: RingStatement,
    parameters: Mapping[str, object],
    *,
    center: Point,
    after: NearbyMatch,
    outer_radius_km: float,
    row_limit: int,
) -> list[NearbyMatch]:
    """Return the nearest `row_limit` rows that sort after `after`, within `outer_radius_km`."""
    ranges = cover_circle(center, outer_radius_km)
    box = compute_bounding_box(center, outer_radius_km + ROUNDING_MARGIN_KM)
    rows = await connection.execute(
        statement,
        {
            **parameters,
            **box._asdict(),
            "origin_lat": center.lat,
            "origin_lng": center.lng,
            "range_starts": [start for start, _ in ranges],
            "range_ends": [end for _, end in ranges],
            "after_distance_km": after.distance_km,
            "after_id": after.id,
            "outer_radius_km": outer_radius_km,
            "row_limit": row_limit,
        },
    )
    return [NearbyMatch(*row) for row in rows]


async def find_nearby(
    session: AsyncSession,
    statement: RingStatement,
    parameters: Mapping[str, object],
    *,
    origin: Point,
    max_distance_km: float,
    cursor: str | None,
) -> Page[NearbyMatch]:
    """Return one page of the rows within `max_distance_km`, ordered by distance and id."""
    center = snap_to_cell_center(origin)
    position = decode_position(cursor)
    connection = await session.connection()
    matches: list[NearbyMatch] = []
    for outer_radius_km in generate_outer_radii(position.distance_km, max_distance_km):
        matches += await fetch_ring(
            connection,
            statement,
            parameters,
            center=center,
            after=position,
            outer_radius_km=outer_radius_km,
            row_limit=PAGE_SIZE + 1 - len(matches),
        )
        if len(matches) > PAGE_SIZE:
            items = matches[:PAGE_SIZE]
            return Page(items, encode_cursor(DISTANCE_CURSOR, items[-1]))
        # The ring is exhausted, so the next one starts after every id at its outer radius.
        position = NearbyMatch(outer_radius_km, UUID(int=2**128 - 1))
    return Page(matches, None)
