from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from aangan.models.base import Record, create_enum_type
from aangan.models.users import Role


class ReferenceTag(StrEnum):
    PUNCTUAL = auto()
    SKILLED = auto()
    HONEST = auto()
    POLITE = auto()
    TIDY = auto()
    CARING = auto()

    PAYS_ON_TIME = auto()
    RESPECTFUL = auto()
    FAIR_HOURS = auto()
    GIVES_LEAVE = auto()
    SAFE_HOME = auto()
    CLEAR_INSTRUCTIONS = auto()


TAGS_BY_SUBJECT_ROLE = {
    Role.PROFESSIONAL: [
        ReferenceTag.PUNCTUAL,
        ReferenceTag.SKILLED,
        ReferenceTag.HONEST,
        ReferenceTag.POLITE,
        ReferenceTag.TIDY,
        ReferenceTag.CARING,
    ],
    Role.HOMEOWNER: [
        ReferenceTag.PAYS_ON_TIME,
        ReferenceTag.RESPECTFUL,
        ReferenceTag.FAIR_HOURS,
        ReferenceTag.GIVES_LEAVE,
        ReferenceTag.SAFE_HOME,
        ReferenceTag.CLEAR_INSTRUCTIONS,
    ],
}


class Reference(Record):
    """What one party of a hire says about the other. Only the author sees it until `visible_at`."""

    # REFERENCES is a reserved word in SQL.
    __tablename__ = "hire_references"
    __table_args__ = (
        UniqueConstraint("author_id", "hire_id"),
        Index(None, "subject_id", "hire_id"),
    )

    hire_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    tags: Mapped[list[ReferenceTag]] = mapped_column(ARRAY(create_enum_type(ReferenceTag)))
    would_work_again: Mapped[bool]
    visible_at: Mapped[datetime]
