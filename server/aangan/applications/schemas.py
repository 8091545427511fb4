from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from aangan.jobs.schemas import JobSummary
from aangan.models import AgreementStatus, ApplicationStatus, RejectionReason
from aangan.professionals.schemas import ProfessionalResponse
from aangan.schemas.base import PageResponse, Schema
from aangan.schemas.text import MULTILINE


class ApplicationRequest(Schema):
    note: Annotated[str, Field(max_length=300), MULTILINE] = ""


class AgreementReference(Schema):
    id: UUID
    status: AgreementStatus


class ApplicationResponse(Schema):
    id: UUID
    job_id: UUID
    professional_id: UUID
    note: str
    status: ApplicationStatus
    status_reason: RejectionReason | None
    distance_km: float
    created_at: datetime
    job: JobSummary
    professional: ProfessionalResponse
    latest_agreement: AgreementReference | None
    """The highest version that was sent. After the hire: a sent amendment, else the signed one."""
    draft_agreement_id: UUID | None
    """Null except for the job's owner, as is `isRead`."""
    is_read: bool | None


class ApplicationPage(PageResponse[ApplicationResponse]):
    status_counts: dict[ApplicationStatus, int]
