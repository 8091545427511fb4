"""The open jobs within a professional's radius, nearest first."""

from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import Row, Uuid, any_, bindparam, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.blocks.queries import build_not_hidden_condition
from aangan.clock import get_current_time
from aangan.errors import NotAuthenticatedError
from aangan.geo.search import RingStatement, build_ring_statement, find_nearby
from aangan.jobs.clashes import build_job_fits_condition
from aangan.jobs.schemas import JobFeedQuery
from aangan.models import Application, Job, PayPeriod, ProfessionalProfile, User
from aangan.models.base import Point
from aangan.pagination import Page

SEARCH_AREA_STATEMENT = select(
    ProfessionalProfile.cell_lat, ProfessionalProfile.cell_lng, ProfessionalProfile.radius_km
).where(ProfessionalProfile.user_id == bindparam("viewer_id"))

# Plain rows load in half the time of ORM objects.
FEED_ROWS_STATEMENT = (
    select(
        Job.id,
        Job.category,
        Job.title,
        Job.skills,
        Job.budget_min,
        Job.budget_max,
        Job.pay_period,
        Job.schedule,
        Job.area_label,
        Job.lat,
        Job.lng,
        Job.effective_status,
        Job.created_at,
        Job.expires_at,
        Application.status.label("application_status"),
    )
    .outerjoin(
        Application,
        (Application.job_id == Job.id) & (Application.professional_id == bindparam("viewer_id")),
    )
    .where(Job.id == any_(bindparam("job_ids", type_=ARRAY(Uuid))))
)
FeedRow = Row[*tuple[Any, ...]]


class FeedItem(NamedTuple):
    row: FeedRow
    distance_km: float


@cache
def build_feed_statement(
    *, has_category: bool, has_pay_filter: bool, has_week_filter: bool = False
) -> RingStatement:
    conditions = [
        # A literal, because a prepared statement cannot match a parameter to a partial index.
        Job.status == literal_column("'open'"),
        Job.expires_at > bindparam("now"),
        Job.owner_id != bindparam("viewer_id"),
        build_not_hidden_condition(Job.owner_id, bindparam("viewer_id")),
    ]
    if has_category:
        conditions.append(Job.category == bindparam("category"))
    if has_pay_filter:
        conditions.append(Job.pay_period == bindparam("pay_period"))
        conditions.append(Job.budget_max >= bindparam("min_pay"))
    if has_week_filter:
        conditions.append(build_job_fits_condition(bindparam("viewer_id")))
    return build_ring_statement(Job, Job.id, lambda _: conditions)


async def find_nearby_jobs(
    session: AsyncSession, professional: User, query: JobFeedQuery
) -> Page[FeedItem]:
    connection = await session.connection()
    search_areas = await connection.execute(SEARCH_AREA_STATEMENT, {"viewer_id": professional.id})
    if (search_area := search_areas.first()) is None:
        raise NotAuthenticatedError(f"user {professional.id} was deleted")
    cell_lat, cell_lng, radius_km = search_area
    statement = build_feed_statement(
        has_category=query.category is not None,
        has_pay_filter=query.min_pay is not None or query.pay_period is not None,
        has_week_filter=query.fits_my_week,
    )
    page = await find_nearby(
        session,
        statement,
        {
            "now": get_current_time(),
            "viewer_id": professional.id,
            "category": query.category,
            "pay_period": query.pay_period or PayPeriod.MONTH,
            "min_pay": query.min_pay or 0,
        },
        origin=Point(cell_lat, cell_lng),
        max_distance_km=min(radius_km, query.max_distance_km or radius_km),
        cursor=query.cursor,
    )
    rows = await connection.execute(
        FEED_ROWS_STATEMENT,
        {"viewer_id": professional.id, "job_ids": [match.id for match in page.items]},
    )
    distances_km = {match.id: match.distance_km for match in page.items}
    items = [FeedItem(row, distances_km[row.id]) for row in rows]
    items.sort(key=lambda item: (item.distance_km, item.row.id))
    return Page(items, page.next_cursor)
