from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aangan.models.base import Record


class MediaKind(StrEnum):
    IMAGE = auto()
    AUDIO = auto()
    VIDEO = auto()
    DOCUMENT = auto()


def build_media_url(media_id: UUID) -> str:
    return f"/media/{media_id}"


def build_thumbnail_url(media_id: UUID) -> str:
    return f"{build_media_url(media_id)}/thumbnail"


class Media(Record):
    """An uploaded file. To remove one, clear its references; `delete_unused_media` does the rest.

    No foreign key to this table cascades, so a file that is in use cannot be deleted.
    """

    __tablename__ = "media"
    __table_args__ = (Index(None, "owner_id", "created_at"),)

    # use_alter breaks the cycle with users.photo_id.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL", use_alter=True)
    )
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    file_name: Mapped[str]
    byte_count: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]

    @property
    def has_thumbnail(self) -> bool:
        return self.kind in (MediaKind.IMAGE, MediaKind.VIDEO)
