"""Device tokens and the outbox records addressed to them."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.database import acquire_advisory_lock
from aangan.models import (
    AuthSession,
    DevicePlatform,
    DeviceToken,
    NotificationKind,
    OutboxPush,
    PushTopic,
)
from aangan.providers.push import PushSender

REGISTRATION_TIMEOUT_SECONDS = 15

# The toggle that controls the pushes of each kind. A kind without one is always pushed.
PUSH_TOPICS: dict[NotificationKind, PushTopic | None] = {
    NotificationKind.MESSAGE: PushTopic.MESSAGES,
    NotificationKind.APPLICATION: PushTopic.APPLICATIONS,
    NotificationKind.APPLICATION_SHORTLISTED: PushTopic.APPLICATIONS,
    NotificationKind.APPLICATION_REJECTED: PushTopic.APPLICATIONS,
    NotificationKind.AGREEMENT_SENT: PushTopic.AGREEMENTS,
    NotificationKind.AGREEMENT_ACCEPTED: PushTopic.AGREEMENTS,
    NotificationKind.AGREEMENT_DECLINED: PushTopic.AGREEMENTS,
    NotificationKind.AGREEMENT_WITHDRAWN: PushTopic.AGREEMENTS,
    NotificationKind.AGREEMENT_ENDED: PushTopic.AGREEMENTS,
    NotificationKind.AGREEMENT_REFERENCE: PushTopic.AGREEMENTS,
    NotificationKind.AGREEMENT_REFERENCE_VISIBLE: PushTopic.AGREEMENTS,
    NotificationKind.JOB_ALERT: PushTopic.JOBS,
    NotificationKind.JOB_INVITATION: PushTopic.JOBS,
    NotificationKind.JOB_EXPIRING: PushTopic.JOBS,
    NotificationKind.JOB_REMOVED: None,
    NotificationKind.KYC_RESULT: None,
}

# FOR KEY SHARE prevents a concurrent sign-out from deleting a token before its push is inserted.
DEVICE_TOKEN_IDS_STATEMENT = (
    select(DeviceToken.id)
    .join(AuthSession)
    .where(AuthSession.user_id == bindparam("user_id"))
    .with_for_update(read=True, key_share=True, of=DeviceToken)
)

logger = logging.getLogger(__name__)


async def save_device_token(
    session: AsyncSession, auth_session: AuthSession, token: str, platform: DevicePlatform
) -> None:
    """Make `token` the login's only token, and the login the token's only owner."""
    await acquire_advisory_lock(session, f"device_token:{token}")
    is_same_login = DeviceToken.auth_session_id == auth_session.id
    is_same_token = DeviceToken.token == token
    # A row that matches both is kept, because deleting it would delete its pending pushes.
    await session.execute(
        delete(DeviceToken).where(is_same_login | is_same_token, ~(is_same_login & is_same_token))
    )
    await session.execute(
        insert(DeviceToken)
        .values(auth_session_id=auth_session.id, token=token, platform=platform)
        .on_conflict_do_nothing()
    )


async def register_with_sender(sender: PushSender, token: str, platform: DevicePlatform) -> None:
    """Register `token`, and only log a failure: `send_push` registers it before each retry."""
    try:
        async with asyncio.timeout(REGISTRATION_TIMEOUT_SECONDS):
            await sender.register_token(token, platform)
    except Exception:
        logger.exception("register_token failed for platform %s", platform)


async def enqueue_pushes(session: AsyncSession, notification_id: UUID, user_id: UUID) -> None:
    device_token_ids = await session.scalars(DEVICE_TOKEN_IDS_STATEMENT, {"user_id": user_id})
    session.add_all(
        OutboxPush(notification_id=notification_id, device_token_id=device_token_id)
        for device_token_id in device_token_ids
    )
