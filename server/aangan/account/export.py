"""The copy of their data that a user can download. A new table adds one entry to the sections."""

import asyncio
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.account.schemas import ExportResponse
from aangan.agreements.queries import build_visibility_condition
from aangan.clock import get_current_time
from aangan.models import (
    Agreement,
    Application,
    AuthSession,
    Base,
    Block,
    Conversation,
    ConversationMember,
    DeviceToken,
    Job,
    JobInvitation,
    KycAttempt,
    Media,
    Message,
    Notification,
    ProfessionalProfile,
    Reference,
    Report,
    User,
)

SectionStatement = Select[*tuple[Any, ...]]


def select_columns_except(model: type[Base], *excluded_names: str) -> SectionStatement:
    columns = model.__table__.columns
    return select(*(column for column in columns if column.name not in excluded_names))


def build_export_sections(user: User) -> dict[str, SectionStatement]:
    return {
        "account": select_columns_except(User, "phone_hash").where(User.id == user.id),
        "logins": select(AuthSession.created_at, DeviceToken.platform)
        .outerjoin_from(AuthSession, DeviceToken)
        .where(AuthSession.user_id == user.id),
        "professional_profile": select(ProfessionalProfile.__table__).filter_by(user_id=user.id),
        "kyc_attempts": select(
            KycAttempt.created_at,
            KycAttempt.provider_ref,
            KycAttempt.status,
            KycAttempt.fail_reason,
        ).filter_by(user_id=user.id),
        "jobs": select_columns_except(Job, "week_minutes").filter_by(owner_id=user.id),
        "job_invitations": select(JobInvitation.job_id).filter_by(professional_id=user.id),
        # Both excluded columns describe the job's owner.
        "applications": select_columns_except(Application, "distance_km", "is_read").filter_by(
            professional_id=user.id
        ),
        "agreements": select_columns_except(Agreement, "week_minutes").where(
            build_visibility_condition(user)
        ),
        "written_references": select(Reference.__table__).filter_by(author_id=user.id),
        "received_references": select(Reference.__table__).where(
            Reference.subject_id == user.id, Reference.visible_at <= get_current_time()
        ),
        "conversations": select(
            Conversation.id, Conversation.created_at, ConversationMember.other_user_id
        )
        .join_from(Conversation, ConversationMember)
        .where(ConversationMember.user_id == user.id),
        "sent_messages": select(Message.__table__).filter_by(sender_id=user.id),
        "uploads": select(Media.__table__).filter_by(owner_id=user.id),
        "notifications": select(Notification.__table__).filter_by(user_id=user.id),
        "blocks": select(Block.created_at, Block.blocked_id).filter_by(blocker_id=user.id),
        "reports": select(
            Report.created_at, Report.target_user_id, Report.reason, Report.note
        ).filter_by(reporter_id=user.id),
    }


def convert_keys_to_camel_case(value: Any) -> Any:
    if isinstance(value, dict):
        return {to_camel(key): convert_keys_to_camel_case(item) for key, item in value.items()}
    if isinstance(value, list):
        return [convert_keys_to_camel_case(item) for item in value]
    return value


async def export_user_data(session: AsyncSession, user: User) -> ExportResponse:
    records = {}
    for section_name, statement in build_export_sections(user).items():
        rows = await session.execute(
            statement.order_by(statement.selected_columns.get("created_at"))
        )
        records[section_name] = [dict(row) for row in rows.mappings()]
    return ExportResponse(
        exported_at=get_current_time(),
        # A long chat history would otherwise block the event loop.
        records=await asyncio.to_thread(convert_keys_to_camel_case, records),
    )
