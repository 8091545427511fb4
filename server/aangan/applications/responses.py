from uuid import UUID

from aangan.applications.schemas import AgreementReference, ApplicationResponse
from aangan.geo.cells import round_distance_km
from aangan.jobs.responses import build_job_summary
from aangan.models import AgreementStatus, Application, User
from aangan.professionals.responses import build_professional_response


def build_application_response(application: Application, viewer: User) -> ApplicationResponse:
    is_owner = viewer.id == application.job.owner_id
    return ApplicationResponse(
        id=application.id,
        job_id=application.job_id,
        professional_id=application.professional_id,
        note=application.note,
        status=application.status,
        status_reason=application.status_reason,
        distance_km=round_distance_km(application.distance_km),
        created_at=application.created_at,
        job=build_job_summary(application.job),
        professional=build_professional_response(application.professional, application.distance_km),
        latest_agreement=find_latest_agreement(application),
        draft_agreement_id=find_draft_id(application) if is_owner else None,
        is_read=application.is_read if is_owner else None,
    )


def find_latest_agreement(application: Application) -> AgreementReference | None:
    agreements_by_version = {
        agreement.version: agreement for agreement in application.agreements if agreement.version
    }
    if not agreements_by_version:
        return None
    return AgreementReference.model_validate(agreements_by_version[max(agreements_by_version)])


def find_draft_id(application: Application) -> UUID | None:
    drafts = [
        agreement
        for agreement in application.agreements
        if agreement.status == AgreementStatus.DRAFT
    ]
    return max(drafts, key=lambda draft: draft.created_at).id if drafts else None
