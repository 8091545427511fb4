from functools import partial

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from aangan.context import AppContext
from aangan.models import DeviceToken, Notification, OutboxPush
from aangan.notifications.bulk import enqueue_deferred_pushes
from aangan.notifications.push import PUSH_TOPICS
from aangan.notifications.queries import IS_VISIBLE
from aangan.notifications.responses import NOTIFICATION_LOAD_OPTIONS, build_notification_response
from aangan.outbox.service import Delivery, deliver_due_records
from aangan.providers.push import PushPayload, PushSender


async def deliver_pushes(context: AppContext) -> None:
    prepare_delivery = partial(prepare_push, context.providers.push_sender)
    is_drained = await deliver_due_records(context.session_factory, OutboxPush, prepare_delivery)
    # Only a drained outbox takes another batch, so job alerts never queue up ahead of a message.
    if is_drained:
        async with context.session_factory.begin() as session:
            await enqueue_deferred_pushes(session)


async def prepare_push(
    sender: PushSender | None, session: AsyncSession, push: OutboxPush
) -> Delivery | None:
    if sender is None:
        return None
    notification = await session.scalar(
        select(Notification)
        .where(Notification.id == push.notification_id, IS_VISIBLE)
        .options(*NOTIFICATION_LOAD_OPTIONS, joinedload(Notification.user))
    )
    if (
        notification is None
        or PUSH_TOPICS[notification.kind] in notification.user.disabled_push_topics
    ):
        return None
    device_token = await session.get_one(DeviceToken, push.device_token_id)
    return partial(
        send_push, sender, device_token, notification, is_retry=push.failed_attempt_count > 0
    )


async def send_push(
    sender: PushSender, device_token: DeviceToken, notification: Notification, *, is_retry: bool
) -> None:
    if is_retry:
        # The previous attempt may have failed because the token's registration did.
        await sender.register_token(device_token.token, device_token.platform)
    response = build_notification_response(notification, notification.user.language)
    data = response.model_dump(mode="json", include={"id", "kind", "ref_id"}, exclude_none=True)
    payload = PushPayload(response.title, response.body, data)
    await sender.send_push(device_token.token, device_token.platform, payload)
