"""Keyset pagination. A cursor encodes the sort key and id of the last item of a page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.errors import ErrorCode, InvalidInputError
from aangan.models.base import Record

PAGE_SIZE = 20

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
RecordT = TypeVar("RecordT", bound=Record)

# The bounds exclude times whose conversion to UTC overflows.
CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]
TIME_CURSOR = TypeAdapter(tuple[CursorTime, UUID])


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def encode_cursor(adapter: TypeAdapter[KeyT], key: KeyT) -> str:
    return base64.urlsafe_b64encode(adapter.dump_json(key)).decode()


def decode_cursor(adapter: TypeAdapter[KeyT], cursor: str) -> KeyT:
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED,
            "cursor must be the nextCursor of a previous page of this list",
            field_errors={"cursor": "invalid_cursor"},
        ) from error


async def fetch_newest_page(
    session: AsyncSession, model: type[RecordT], statement: Select[RecordT], cursor: str | None
) -> Page[RecordT]:
    """Return one page of `statement`, ordered by `model.created_at` descending."""
    if cursor is not None:
        last_key = decode_cursor(TIME_CURSOR, cursor)
        statement = statement.where(tuple_(model.created_at, model.id) < last_key)
    statement = statement.order_by(model.created_at.desc(), model.id.desc()).limit(PAGE_SIZE + 1)
    records = (await session.scalars(statement)).all()
    if len(records) <= PAGE_SIZE:
        return Page(records, None)
    last_record = records[PAGE_SIZE - 1]
    next_cursor = encode_cursor(TIME_CURSOR, (last_record.created_at, last_record.id))
    return Page(records[:PAGE_SIZE], next_cursor)
