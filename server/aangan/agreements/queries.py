"""Loads agreements. Both parties can see one, except that a draft is the homeowner's alone."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, undefer

from aangan.errors import ErrorCode, ForbiddenError, NotFoundError
from aangan.models import Agreement, AgreementStatus, Job, Role, User
from aangan.models.agreements import LAST_SIGNED_STATUSES
from aangan.pagination import Page, fetch_newest_page


def build_visibility_condition(viewer: User) -> ColumnElement[bool]:
    return (Agreement.homeowner_id == viewer.id) | (
        (Agreement.professional_id == viewer.id) & (Agreement.status != AgreementStatus.DRAFT)
    )


def select_agreements(condition: ColumnElement[bool]) -> Select[Agreement]:
    return (
        select(Agreement)
        .where(condition)
        .options(
            joinedload(Agreement.homeowner, innerjoin=True),
            joinedload(Agreement.professional, innerjoin=True),
            undefer(Agreement.is_professional_verified),
        )
    )


async def get_visible_agreement(
    session: AsyncSession, viewer: User, agreement_id: UUID
) -> Agreement:
    agreement = await session.scalar(
        select_agreements(build_visibility_condition(viewer)).where(Agreement.id == agreement_id)
    )
    if agreement is None:
        raise NotFoundError("agreement", agreement_id)
    return agreement


async def lock_visible_agreement(
    session: AsyncSession, user: User, agreement_id: UUID
) -> Agreement:
    """Lock the agreement's job, unless it was deleted, then load the agreement."""
    job_statement = select(Job.id).join(Agreement).where(Agreement.id == agreement_id)
    await session.execute(job_statement.with_for_update(key_share=True, of=Job))
    return await get_visible_agreement(session, user, agreement_id)


async def lock_agreement(
    session: AsyncSession, user: User, agreement_id: UUID, required_party: Role
) -> Agreement:
    agreement = await lock_visible_agreement(session, user, agreement_id)
    if agreement.get_party_role(user.id) != required_party:
        raise ForbiddenError(
            ErrorCode.WRONG_ROLE,
            f"The caller must be the {required_party} of agreement {agreement_id}",
        )
    return agreement


async def find_sent_agreement(session: AsyncSession, application_id: UUID) -> Agreement | None:
    return await session.scalar(
        select_agreements(Agreement.application_id == application_id).where(
            Agreement.status == AgreementStatus.SENT
        )
    )


async def find_signed_agreement(session: AsyncSession, hire_id: UUID) -> Agreement | None:
    """Return the version of a hire that is in force, or was when the hire ended."""
    return await session.scalar(
        select(Agreement).where(
            Agreement.hire_id == hire_id, Agreement.status.in_(LAST_SIGNED_STATUSES)
        )
    )


async def list_agreements(
    session: AsyncSession,
    condition: ColumnElement[bool],
    statuses: list[AgreementStatus] | None,
    cursor: str | None,
) -> Page[Agreement]:
    statement = select_agreements(condition)
    if statuses:
        statement = statement.where(Agreement.effective_status.in_(statuses))
    return await fetch_newest_page(session, Agreement, statement, cursor)
