"""Agreement state transitions. Repeating a completed transition succeeds and changes nothing."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.agreements.queries import find_sent_agreement, lock_agreement
from aangan.agreements.schemas import AgreementCreateRequest, AgreementTerms, DeclineRequest
from aangan.applications.queries import get_visible_application, lock_application
from aangan.applications.service import check_application_active
from aangan.clock import get_current_date_in_india, get_current_time
from aangan.database import acquire_advisory_lock
from aangan.errors import ConflictError, ErrorCode, InvalidInputError
from aangan.jobs.service import check_job_status
from aangan.models import (
    Agreement,
    AgreementStatus,
    Application,
    Job,
    JobStatus,
    Notification,
    NotificationKind,
    Role,
    User,
)
from aangan.notifications.service import send_notification


def check_agreement_draft(agreement: Agreement) -> None:
    if agreement.status != AgreementStatus.DRAFT:
        raise ConflictError(
            ErrorCode.AGREEMENT_NOT_DRAFT, f"agreement {agreement.id} is {agreement.status}"
        )


def check_agreement_sent(agreement: Agreement) -> None:
    if agreement.status != AgreementStatus.SENT:
        raise ConflictError(
            ErrorCode.AGREEMENT_NOT_SENT, f"agreement {agreement.id} is {agreement.status}"
        )


def check_start_date(agreement: Agreement) -> None:
    today = get_current_date_in_india()
    if agreement.start_date < today:
        raise InvalidInputError(
            ErrorCode.START_DATE_IN_PAST,
            f"start_date ({agreement.start_date}) must not precede {today} in Asia/Kolkata",
            field_errors={"terms.startDate": ErrorCode.START_DATE_IN_PAST},
        )


def check_offer_allowed(application: Application) -> None:
    check_job_status(application.job, JobStatus.OPEN)
    check_application_active(application)


async def get_offered_application(
    session: AsyncSession, user: User, agreement: Agreement
) -> Application:
    """Return the agreement's application, provided that it can still lead to a hire."""
    if agreement.application_id is None:
        raise ConflictError(
            ErrorCode.APPLICATION_NOT_ACTIVE, f"agreement {agreement.id} has no application"
        )
    application = await get_visible_application(session, user, agreement.application_id)
    check_offer_allowed(application)
    return application


async def notify_other_party(
    session: AsyncSession, agreement: Agreement, actor_id: UUID, kind: NotificationKind
) -> None:
    is_homeowner = actor_id == agreement.homeowner_id
    recipient_id = agreement.professional_id if is_homeowner else agreement.homeowner_id
    await send_notification(
        session,
        Notification(user_id=recipient_id, kind=kind, actor_id=actor_id, agreement_id=agreement.id),
    )


async def create_draft(session: AsyncSession, owner: User, request: AgreementCreateRequest) -> None:
    """Create the draft. A retry with the same id replaces its terms, unless it was sent."""
    application = await lock_application(session, owner, request.application_id, Role.HOMEOWNER)
    await acquire_advisory_lock(session, f"agreement:{request.id}")
    agreement = await session.get(Agreement, request.id)
    if agreement is None:
        check_offer_allowed(application)
        session.add(
            Agreement(
                id=request.id,
                application_id=application.id,
                job_id=application.job_id,
                homeowner_id=owner.id,
                professional_id=application.professional_id,
                job_title=application.job.title,
                job_category=application.job.category,
                **request.terms.model_dump(by_alias=False),
            )
        )
    elif agreement.application_id != application.id:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id {request.id} is already in use")
    elif agreement.status == AgreementStatus.DRAFT:
        agreement.assign_columns(request.terms.model_dump(by_alias=False))


async def update_draft(
    session: AsyncSession, owner: User, agreement_id: UUID, terms: AgreementTerms
) -> Agreement:
    agreement = await lock_agreement(session, owner, agreement_id, Role.HOMEOWNER)
    check_agreement_draft(agreement)
    agreement.assign_columns(terms.model_dump(by_alias=False))
    return agreement


async def delete_draft(session: AsyncSession, owner: User, agreement_id: UUID) -> None:
    agreement = await lock_agreement(session, owner, agreement_id, Role.HOMEOWNER)
    check_agreement_draft(agreement)
    await session.delete(agreement)


async def send_agreement(session: AsyncSession, owner: User, agreement_id: UUID) -> Agreement:
    """Sign a draft as the homeowner. It becomes the next version and supersedes a sent one."""
    agreement = await lock_agreement(session, owner, agreement_id, Role.HOMEOWNER)
    if agreement.status == AgreementStatus.SENT:
        return agreement
    check_agreement_draft(agreement)
    application = await get_offered_application(session, owner, agreement)
    check_start_date(agreement)

    if previous_agreement := await find_sent_agreement(session, application.id):
        previous_agreement.status = AgreementStatus.SUPERSEDED
        # uq_agreements_sent requires this update to precede the next one.
        await session.flush()
    agreement.version = max(other.version or 0 for other in application.agreements) + 1
    agreement.status = AgreementStatus.SENT
    agreement.job_title = application.job.title
    agreement.homeowner_signed_at = get_current_time()
    await notify_other_party(session, agreement, owner.id, NotificationKind.AGREEMENT_SENT)
    return agreement


async def withdraw_agreement(session: AsyncSession, owner: User, agreement_id: UUID) -> Agreement:
    agreement = await lock_agreement(session, owner, agreement_id, Role.HOMEOWNER)
    if agreement.status == AgreementStatus.WITHDRAWN:
        return agreement
    mark_agreement_withdrawn(agreement)
    await notify_other_party(session, agreement, owner.id, NotificationKind.AGREEMENT_WITHDRAWN)
    return agreement


async def decline_agreement(
    session: AsyncSession, professional: User, agreement_id: UUID, request: DeclineRequest
) -> Agreement:
    agreement = await lock_agreement(session, professional, agreement_id, Role.PROFESSIONAL)
    if agreement.status == AgreementStatus.DECLINED:
        return agreement
    check_agreement_sent(agreement)
    agreement.status = AgreementStatus.DECLINED
    agreement.decline_reason = request.reason
    agreement.decline_note = request.note
    await notify_other_party(
        session, agreement, professional.id, NotificationKind.AGREEMENT_DECLINED
    )
    return agreement


def mark_agreement_withdrawn(agreement: Agreement) -> None:
    check_agreement_sent(agreement)
    agreement.status = AgreementStatus.WITHDRAWN


async def mark_agreement_accepted(session: AsyncSession, agreement: Agreement, job: Job) -> None:
    agreement.status = AgreementStatus.ACCEPTED
    agreement.professional_signed_at = get_current_time()
    agreement.area_label = job.area_label
    agreement.address_line = job.address_line
    await notify_other_party(
        session, agreement, agreement.professional_id, NotificationKind.AGREEMENT_ACCEPTED
    )
