"""Ends a signed agreement. Neither a block nor the other party's deletion prevents it."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.agreements.queries import lock_visible_agreement
from aangan.agreements.schemas import EndRequest
from aangan.agreements.service import notify_other_party, withdraw_sent_agreement
from aangan.clock import INDIA_TIME_ZONE, get_current_date_in_india
from aangan.errors import ConflictError, ErrorCode, InvalidInputError
from aangan.models import Agreement, AgreementStatus, NotificationKind, User


def check_ending_allowed(agreement: Agreement, end_date: date) -> None:
    # An earlier date replaces a scheduled one, so that a distant date cannot bind the other party.
    is_postponement = agreement.end_date is not None and end_date > agreement.end_date
    if agreement.effective_status == AgreementStatus.ENDED or is_postponement:
        raise ConflictError(
            ErrorCode.AGREEMENT_ENDED, f"agreement {agreement.id} has end_date {agreement.end_date}"
        )
    if agreement.status != AgreementStatus.ACCEPTED or agreement.professional_signed_at is None:
        raise ConflictError(
            ErrorCode.AGREEMENT_NOT_IN_FORCE, f"agreement {agreement.id} is {agreement.status}"
        )
    signing_date = agreement.professional_signed_at.astimezone(INDIA_TIME_ZONE).date()
    if end_date < signing_date:
        raise InvalidInputError(
            ErrorCode.END_DATE_BEFORE_SIGNING,
            f"end_date ({end_date}) must not precede signing_date ({signing_date})",
            field_errors={"endDate": ErrorCode.END_DATE_BEFORE_SIGNING},
        )


async def end_agreement(
    session: AsyncSession, user: User, agreement_id: UUID, request: EndRequest
) -> Agreement:
    """Set the last day of the hire. Repeating the stored date succeeds and changes nothing."""
    agreement = await lock_visible_agreement(session, user, agreement_id)
    if agreement.end_date == request.end_date:
        return agreement
    check_ending_allowed(agreement, request.end_date)
    agreement.end_date = request.end_date
    agreement.end_reason = request.reason
    agreement.ended_by_id = user.id
    if request.end_date <= get_current_date_in_india():
        agreement.status = AgreementStatus.ENDED
    await withdraw_sent_agreement(session, agreement.hire_id)
    await notify_other_party(session, agreement, user.id, NotificationKind.AGREEMENT_ENDED)
    return agreement
