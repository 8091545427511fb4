from uuid import UUID

from aangan.models import MediaKind
from aangan.schemas.base import Schema


class MediaResponse(Schema):
    """A stored file. Its URLs are relative to the API's address and need the bearer token."""

    id: UUID
    kind: MediaKind
    url: str
    thumbnail_url: str | None
    """A JPEG of at most 480 pixels a side, for an image or video."""
    bytes: int
    content_type: str
    file_name: str
    width: int | None
    height: int | None
    duration_ms: int | None
