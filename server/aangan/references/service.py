"""References are blind: nobody can write one after seeing the other party's."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.agreements.queries import find_signed_agreement, lock_visible_agreement
from aangan.agreements.service import notify_other_party
from aangan.clock import get_current_date_in_india, get_current_time
from aangan.errors import ConflictError, ErrorCode, InvalidInputError
from aangan.models import (
    TAGS_BY_SUBJECT_ROLE,
    Agreement,
    AgreementStatus,
    NotificationKind,
    Reference,
    ReferenceTag,
    User,
)
from aangan.references.schemas import ReferenceContent, ReferenceStatus

MIN_SERVICE_DURATION = timedelta(days=30)
BLIND_PERIOD = timedelta(days=14)


async def find_reference(session: AsyncSession, hire_id: UUID, author: User) -> Reference | None:
    return await session.scalar(select(Reference).filter_by(hire_id=hire_id, author_id=author.id))


async def is_hire_eligible(session: AsyncSession, hire_id: UUID) -> bool:
    agreement = await find_signed_agreement(session, hire_id)
    if agreement is None or agreement.hire_start_date is None:
        return False
    return (
        agreement.effective_status == AgreementStatus.ENDED
        or get_current_date_in_india() - agreement.hire_start_date >= MIN_SERVICE_DURATION
    )


async def get_reference_status(
    session: AsyncSession, viewer: User, agreement: Agreement
) -> ReferenceStatus:
    other_party = agreement.get_other_party(viewer.id)
    own = await find_reference(session, agreement.hire_id, viewer)
    received = await find_reference(session, agreement.hire_id, other_party)
    is_received_visible = received is not None and received.visible_at <= get_current_time()
    return ReferenceStatus(
        can_write=(
            own is None
            and not is_received_visible
            and other_party.deleted_at is None
            and await is_hire_eligible(session, agreement.hire_id)
        ),
        available_tags=TAGS_BY_SUBJECT_ROLE[agreement.get_party_role(other_party.id)],
        own=ReferenceContent.model_validate(own) if own else None,
        received=ReferenceContent.model_validate(received) if is_received_visible else None,
    )


def check_reference_allowed(status: ReferenceStatus, tags: list[ReferenceTag]) -> None:
    if status.own is not None:
        raise ConflictError(
            ErrorCode.REFERENCE_ALREADY_WRITTEN, "The caller already wrote a different reference"
        )
    if not status.can_write:
        raise ConflictError(ErrorCode.REFERENCE_NOT_ALLOWED, "can_write is false for this hire")
    if invalid_tags := [tag.value for tag in tags if tag not in status.available_tags]:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED,
            f"tags {invalid_tags} are not in available_tags",
            field_errors={"tags": ErrorCode.VALIDATION_FAILED},
        )


async def create_reference(
    session: AsyncSession, author: User, agreement_id: UUID, content: ReferenceContent
) -> None:
    """Store the author's only reference for the hire. An identical retry changes nothing."""
    agreement = await lock_visible_agreement(session, author, agreement_id)
    status = await get_reference_status(session, author, agreement)
    if status.own == content:
        return
    check_reference_allowed(status, content.tags)

    subject = agreement.get_other_party(author.id)
    if other_reference := await find_reference(session, agreement.hire_id, subject):
        visible_at = other_reference.visible_at = get_current_time()
        kind = NotificationKind.AGREEMENT_REFERENCE_VISIBLE
    else:
        visible_at = get_current_time() + BLIND_PERIOD
        kind = NotificationKind.AGREEMENT_REFERENCE
    session.add(
        Reference(
            hire_id=agreement.hire_id,
            author_id=author.id,
            subject_id=subject.id,
            tags=content.tags,
            would_work_again=content.would_work_again,
            visible_at=visible_at,
        )
    )
    await notify_other_party(session, agreement, author.id, kind)
