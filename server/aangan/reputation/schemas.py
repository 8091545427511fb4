from aangan.models import ReferenceTag
from aangan.schemas.base import Schema


class TagCount(Schema):
    tag: ReferenceTag
    count: int


class Reputation(Schema):
    """A user's hires and visible references in one role."""

    hire_count: int
    service_days: int
    reference_count: int
    would_work_again_count: int
    tags: list[TagCount]
    """The tags that were given at least once, most frequent first."""
