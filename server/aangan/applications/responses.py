from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.applications.schemas import AgreementReference, ApplicationResponse
from aangan.geo.cells import round_distance_km
from aangan.jobs.responses import build_job_summary
from aangan.models import AgreementStatus, Application, Role, User
from aangan.professionals.responses import build_professional_response
from aangan.reputation.queries import fetch_reputation, fetch_reputations
from aangan.reputation.schemas import Reputation


async def fetch_application_response(
    session: AsyncSession, application: Application, viewer: User
) -> ApplicationResponse:
    reputation = await fetch_reputation(session, application.professional_id, Role.PROFESSIONAL)
    return build_application_response(application, viewer, reputation)


async def fetch_application_responses(
    session: AsyncSession, applications: Sequence[Application], viewer: User
) -> list[ApplicationResponse]:
    professional_ids = [application.professional_id for application in applications]
    reputations = await fetch_reputations(session, professional_ids, Role.PROFESSIONAL)
    return [
        build_application_response(application, viewer, reputations[application.professional_id])
        for application in applications
    ]


def build_application_response(
    application: Application, viewer: User, reputation: Reputation
) -> ApplicationResponse:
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
        professional=build_professional_response(
            application.professional, application.distance_km, reputation
        ),
        latest_agreement=find_latest_agreement(application),
        draft_agreement_id=find_draft_id(application) if is_owner else None,
        is_read=application.is_read if is_owner else None,
    )


def find_latest_agreement(application: Application) -> AgreementReference | None:
    agreements_by_version = {
        agreement.version: agreement
        for agreement in application.agreements
        if agreement.version and not agreement.is_obsolete_amendment
    }
    if not agreements_by_version:
        return None
    agreement = agreements_by_version[max(agreements_by_version)]
    return AgreementReference(id=agreement.id, status=agreement.effective_status)


def find_draft_id(application: Application) -> UUID | None:
    drafts = [
        agreement
        for agreement in application.agreements
        if agreement.status == AgreementStatus.DRAFT
    ]
    return max(drafts, key=lambda draft: draft.created_at).id if drafts else None
