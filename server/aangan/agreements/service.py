"""Agreement state transitions. Repeating a completed transition succeeds and changes nothing."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.agreements.queries import find_sent_agreement, find_signed_agreement, lock_agreement
from aangan.agreements.schemas import AgreementCreateRequest, AgreementTerms, DeclineRequest
from aangan.applications.queries import get_visible_application, lock_application
from aangan.applications.service import check_application_active
from aangan.blocks.queries import is_pair_blocked
from aangan.clock import get_current_date_in_india, get_current_time
from aangan.database import acquire_advisory_lock
from aangan.errors import ConflictError, ErrorCode, InvalidInputError
from aangan.jobs.service import check_job_status
from aangan.models import (
    Agreement,
    AgreementStatus,
    Application,
    ApplicationStatus,
    Job,
    JobStatus,
    Notification,
    NotificationKind,
    Role,
    User,
)
from aangan.models.base import JsonObject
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


async def check_amendment_allowed(
    session: AsyncSession, agreement: Agreement, professional: User
) -> None:
    if agreement.end_date is not None:
        raise ConflictError(
            ErrorCode.AGREEMENT_ENDED, f"agreement {agreement.id} has end_date {agreement.end_date}"
        )
    if not professional.is_active:
        raise ConflictError(ErrorCode.USER_DELETED, f"user {professional.id} is not active")
    if await is_pair_blocked(session, agreement.homeowner_id, agreement.professional_id):
        raise ConflictError(
            ErrorCode.USER_BLOCKED, f"A block separates the parties of agreement {agreement.id}"
        )


async def check_offer_allowed(session: AsyncSession, application: Application) -> None:
    if signed_agreement := await find_signed_agreement(session, application.id):
        await check_amendment_allowed(session, signed_agreement, application.professional.user)
    else:
        check_job_status(application.job, JobStatus.OPEN)
        check_application_active(application)


def build_schedule(agreement: Agreement, job: Job) -> JsonObject:
    visit_days = [agreement.start_date.isoweekday()]
    return {
        "days": visit_days if agreement.is_single_visit else agreement.working_days,
        "shifts": agreement.shifts or job.schedule["shifts"],
    }


async def get_offered_application(
    session: AsyncSession, user: User, agreement: Agreement
) -> Application:
    """Return the agreement's application, provided that it can still take a new version."""
    if agreement.application_id is None:
        raise ConflictError(
            ErrorCode.APPLICATION_NOT_ACTIVE, f"agreement {agreement.id} has no application"
        )
    application = await get_visible_application(session, user, agreement.application_id)
    await check_offer_allowed(session, application)
    return application


async def notify_other_party(
    session: AsyncSession, agreement: Agreement, actor_id: UUID, kind: NotificationKind
) -> None:
    recipient = agreement.get_other_party(actor_id)
    if recipient.deleted_at is not None:
        return
    await send_notification(
        session,
        Notification(user_id=recipient.id, kind=kind, actor_id=actor_id, agreement_id=agreement.id),
    )


async def create_draft(session: AsyncSession, owner: User, request: AgreementCreateRequest) -> None:
    """Create the draft. A retry with the same id replaces its terms, unless it was sent."""
    application = await lock_application(session, owner, request.application_id, Role.HOMEOWNER)
    await acquire_advisory_lock(session, f"agreement:{request.id}")
    agreement = await session.get(Agreement, request.id)
    if agreement is None:
        await check_offer_allowed(session, application)
        session.add(
            Agreement(
                id=request.id,
                application_id=application.id,
                hire_id=application.id,
                is_amendment=application.status == ApplicationStatus.HIRED,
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
    signed_agreement = await find_signed_agreement(session, agreement.hire_id)
    if signed_agreement is None or agreement.start_date != signed_agreement.start_date:
        check_start_date(agreement)

    if previous_agreement := await find_sent_agreement(session, application.id):
        previous_agreement.status = AgreementStatus.SUPERSEDED
        # uq_agreements_sent requires this update to precede the next one.
        await session.flush()
    agreement.version = max(other.version or 0 for other in application.agreements) + 1
    agreement.status = AgreementStatus.SENT
    agreement.is_amendment = signed_agreement is not None
    agreement.job_title = application.job.title
    agreement.schedule = build_schedule(agreement, application.job)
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


async def withdraw_sent_agreement(session: AsyncSession, application_id: UUID) -> None:
    """Withdraw the application's sent version, if it has one, without a notification."""
    if agreement := await find_sent_agreement(session, application_id):
        mark_agreement_withdrawn(agreement)


async def mark_agreement_accepted(session: AsyncSession, agreement: Agreement, job: Job) -> None:
    agreement.hire_start_date = agreement.start_date
    if previous_agreement := await find_signed_agreement(session, agreement.hire_id):
        await supersede_signed_agreement(session, previous_agreement, agreement)
    agreement.status = AgreementStatus.ACCEPTED
    agreement.professional_signed_at = get_current_time()
    agreement.area_label = job.area_label
    agreement.address_line = job.address_line
    # A remaining draft predates the signed terms, so an amendment must not start from it.
    await session.execute(
        delete(Agreement).filter_by(hire_id=agreement.hire_id, status=AgreementStatus.DRAFT)
    )
    await notify_other_party(
        session, agreement, agreement.professional_id, NotificationKind.AGREEMENT_ACCEPTED
    )


async def supersede_signed_agreement(
    session: AsyncSession, agreement: Agreement, amendment: Agreement
) -> None:
    # An amendment can reschedule a visit or postpone the first day, but not restart the service.
    start_date = agreement.hire_start_date
    is_continuous = not (agreement.is_single_visit or amendment.is_single_visit)
    if is_continuous and start_date and start_date <= get_current_date_in_india():
        amendment.hire_start_date = start_date
    agreement.status = AgreementStatus.SUPERSEDED
    # uq_agreements_accepted requires this update to precede the amendment's.
    await session.flush()
