from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Computed, DateTime, Enum, MetaData, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, Range
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from aangan.clock import get_current_time

JsonObject = dict[str, Any]


class Point(NamedTuple):
    lat: float
    lng: float


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum's values as VARCHAR, so that adding a member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[int]: ARRAY(SmallInteger),
        list[str]: ARRAY(Text),
        JsonObject: JSONB(none_as_null=True),
        StrEnum: create_enum_type(StrEnum),
    }

    def assign_columns(self, values: dict[str, Any]) -> None:
        """Set each column named in `values`. An unknown name raises KeyError."""
        for column_name, value in values.items():
            setattr(self, self.__table__.columns[column_name].key, value)


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class GeohashCellMixin:
    """The geohash cell around a pin. Distances use the cell's centre, never the pin."""

    geohash: Mapped[str] = mapped_column(Text(collation="C"))
    cell_lat: Mapped[float]
    cell_lng: Mapped[float]

    @property
    def cell_center(self) -> Point:
        return Point(self.cell_lat, self.cell_lng)


class WeekMinutesMixin:
    """The minutes of the week that the `schedule` column occupies, for overlap queries.

    Migration 0004 defines the SQL function `compute_week_minutes`.
    """

    week_minutes: Mapped[list[Range[int]] | None] = mapped_column(
        INT4MULTIRANGE,
        Computed("compute_week_minutes(schedule)", persisted=True),
        deferred=True,
        deferred_raiseload=True,
    )
