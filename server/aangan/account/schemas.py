from datetime import datetime

from aangan.models import Role
from aangan.models.base import JsonObject
from aangan.schemas.base import Schema


class RoleRequest(Schema):
    role: Role


class RoleSwitchStatus(Schema):
    """The role can be switched if both counts are 0."""

    open_job_count: int
    active_application_count: int


class ExportResponse(Schema):
    exported_at: datetime
    records: dict[str, list[JsonObject]]
    """The caller's records, by section name."""
