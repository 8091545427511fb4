from datetime import date
from uuid import UUID

from aangan.models import Category
from aangan.schemas.base import Schema
from aangan.schemas.fields import PartyResponse, Schedule


class WeekEntry(Schema):
    agreement_id: UUID
    job_title: str
    job_category: Category
    homeowner: PartyResponse
    area_label: str | None
    """Null if the homeowner's account was deleted, as is `addressLine`."""
    address_line: str | None
    schedule: Schedule
    start_date: date
    end_date: date | None
    is_single_visit: bool
    """If true, the entry occupies only `startDate`."""


class WeekResponse(Schema):
    items: list[WeekEntry]
