from typing import Annotated

from pydantic import Field, StrictBool

from aangan.models import ReferenceTag
from aangan.schemas.base import Schema
from aangan.schemas.fields import DEDUPLICATED


class ReferenceContent(Schema):
    tags: Annotated[list[ReferenceTag], Field(max_length=len(ReferenceTag)), DEDUPLICATED]
    would_work_again: StrictBool


class ReferenceStatus(Schema):
    can_write: bool
    available_tags: list[ReferenceTag]
    """The tags that the caller can give the other party."""
    own: ReferenceContent | None
    received: ReferenceContent | None
    """Null until the other party's reference is visible."""
