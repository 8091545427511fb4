"""Aggregates hires and visible references. Nothing is stored, because both change with the date."""

from collections import Counter
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Row, Select, Uuid, any_, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_date_in_india, get_current_time
from aangan.models import TAGS_BY_SUBJECT_ROLE, Agreement, Reference, Role
from aangan.models.agreements import LAST_SIGNED_STATUSES
from aangan.reputation.schemas import Reputation, TagCount

EMPTY_REPUTATION = Reputation(
    hire_count=0, service_days=0, reference_count=0, would_work_again_count=0, tags=[]
)


@cache
def build_reputation_statement(role: Role) -> Select[*tuple[Any, ...]]:
    user_id = Agreement.homeowner_id if role == Role.HOMEOWNER else Agreement.professional_id
    last_date = func.least(Agreement.end_date, bindparam("today", type_=Date), type_=Date)
    day_count = func.greatest(last_date - Agreement.hire_start_date + 1, 0)
    service_days = case((Agreement.is_single_visit, func.least(day_count, 1)), else_=day_count)
    return (
        select(
            user_id.label("user_id"),
            func.count().label("hire_count"),
            func.sum(service_days).label("service_days"),
            func.count(Reference.id).label("reference_count"),
            func.count().filter(Reference.would_work_again).label("would_work_again_count"),
            *(
                func.count().filter(Reference.tags.contains([tag])).label(tag.value)
                for tag in TAGS_BY_SUBJECT_ROLE[role]
            ),
        )
        .outerjoin_from(
            Agreement,
            Reference,
            (Reference.hire_id == Agreement.hire_id)
            & (Reference.subject_id == user_id)
            & (Reference.visible_at <= bindparam("now")),
        )
        .where(
            user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))),
            Agreement.status.in_(LAST_SIGNED_STATUSES),
        )
        .group_by(user_id)
    )


def build_reputation(row: Row[*tuple[Any, ...]], role: Role) -> Reputation:
    tag_counts = Counter({tag: getattr(row, tag) for tag in TAGS_BY_SUBJECT_ROLE[role]})
    return Reputation(
        hire_count=row.hire_count,
        service_days=row.service_days,
        reference_count=row.reference_count,
        would_work_again_count=row.would_work_again_count,
        tags=[TagCount(tag=tag, count=count) for tag, count in tag_counts.most_common() if count],
    )


async def fetch_reputations(
    session: AsyncSession, user_ids: list[UUID], role: Role
) -> dict[UUID, Reputation]:
    """Return the reputation of each of `user_ids` in `role`, with one query."""
    rows = await session.execute(
        build_reputation_statement(role),
        {"user_ids": user_ids, "today": get_current_date_in_india(), "now": get_current_time()},
    )
    reputations = {row.user_id: build_reputation(row, role) for row in rows}
    return {user_id: reputations.get(user_id, EMPTY_REPUTATION) for user_id in user_ids}


async def fetch_reputation(session: AsyncSession, user_id: UUID, role: Role) -> Reputation:
    return (await fetch_reputations(session, [user_id], role))[user_id]
