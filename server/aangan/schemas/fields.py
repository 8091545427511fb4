"""Field types with the limits that several domains share."""

from typing import Annotated, Self, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from aangan.schemas.base import Schema
from aangan.schemas.text import SINGLE_LINE

MAX_RUPEES = 10_000_000
MAX_SHIFT_COUNT = 3

ItemT = TypeVar("ItemT")


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


def sort_weekdays(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


DEDUPLICATED = AfterValidator(remove_duplicates)

Rupees = Annotated[int, Field(ge=1, le=MAX_RUPEES, strict=True)]
IsoWeekday = Annotated[int, Field(ge=1, le=7, strict=True)]
Weekdays = Annotated[list[IsoWeekday], Field(max_length=7), AfterValidator(sort_weekdays)]
NonEmptyWeekdays = Annotated[
    list[IsoWeekday], Field(min_length=1, max_length=7), AfterValidator(sort_weekdays)
]
AreaLabel = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
AddressLine = Annotated[str, Field(max_length=200), SINGLE_LINE]
# A code that the app translates, or free text.
Skill = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
Skills = Annotated[list[Skill], Field(max_length=60), DEDUPLICATED]


class Shift(Schema):
    """An `endHour` below `startHour` is an overnight shift; 0 to 24 is live-in."""

    start_hour: float = Field(ge=0, lt=24, multiple_of=0.5)
    end_hour: float = Field(ge=0, le=24, multiple_of=0.5)

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if self.start_hour == self.end_hour:
            raise ValueError(f"end_hour ({self.end_hour}) must differ from start_hour")
        return self


class Schedule(Schema):
    days: NonEmptyWeekdays
    shifts: list[Shift] = Field(min_length=1, max_length=MAX_SHIFT_COUNT)


class PartyResponse(Schema):
    """Another user, as a job, agreement or conversation names them."""

    id: UUID
    display_name: str | None
    """Null if the account was deleted."""
    photo_url: str | None
