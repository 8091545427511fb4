"""Sliding-window rate limits, counted from the rows that the limited action creates."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.errors import ErrorCode, RateLimitError
from aangan.models.base import Record


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    error_code: ErrorCode


async def find_retry_time(
    session: AsyncSession, limit: RateLimit, model: type[Record], condition: ColumnElement[bool]
) -> datetime | None:
    """Return the time at which `limit` stops applying, or None if it does not apply."""
    oldest_counted_time = await session.scalar(
        select(model.created_at)
        .where(condition, model.created_at > get_current_time() - limit.window)
        .order_by(model.created_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    return None if oldest_counted_time is None else oldest_counted_time + limit.window


async def check_rate_limit(
    session: AsyncSession, limit: RateLimit, model: type[Record], condition: ColumnElement[bool]
) -> None:
    """Raise `RateLimitError` if `limit.max_count` matching rows were created within the window."""
    if retry_at := await find_retry_time(session, limit, model, condition):
        raise RateLimitError(
            limit.error_code,
            f"Limit {limit.error_code} applies until {retry_at.isoformat(timespec='seconds')}",
            retry_at=retry_at,
        )
