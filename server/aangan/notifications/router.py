from fastapi import APIRouter, BackgroundTasks

from aangan.auth.dependencies import CurrentAuthSession, CurrentUser
from aangan.dependencies import Context, Session
from aangan.notifications import push, queries, service
from aangan.notifications.responses import build_notification_response
from aangan.notifications.schemas import DeviceTokenRequest, MarkReadRequest, NotificationPage

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    user: CurrentUser, session: Session, cursor: str | None = None
) -> NotificationPage:
    page = await queries.list_notifications(session, user, cursor)
    return NotificationPage(
        items=[build_notification_response(item, user.language) for item in page.items],
        next_cursor=page.next_cursor,
        unread_count=await queries.count_unread_notifications(session, user),
    )


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    user: CurrentUser, session: Session, body: MarkReadRequest | None = None
) -> None:
    await service.mark_notifications_read(session, user, body.ids if body else None)


@router.put("/me/device-token", status_code=204)
async def register_device_token(
    body: DeviceTokenRequest,
    auth_session: CurrentAuthSession,
    context: Context,
    session: Session,
    background_tasks: BackgroundTasks,
) -> None:
    await push.save_device_token(session, auth_session, body.token, body.platform)
    if sender := context.providers.push_sender:
        background_tasks.add_task(push.register_with_sender, sender, body.token, body.platform)
