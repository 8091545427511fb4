"""Renders a notification in the reader's language, for the list and for push."""

from sqlalchemy.orm import joinedload

from aangan.i18n import translate_text
from aangan.models import Agreement, Job, KycAttempt, Language, Notification, User
from aangan.notifications.schemas import NotificationResponse

# The loader options that build_notification_response requires.
NOTIFICATION_LOAD_OPTIONS = (
    joinedload(Notification.actor).load_only(User.display_name),
    joinedload(Notification.job).load_only(Job.title),
    joinedload(Notification.agreement).load_only(Agreement.job_title),
    joinedload(Notification.kyc_attempt).load_only(KycAttempt.status),
)


def build_notification_response(
    notification: Notification, language: Language
) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        ref_id=notification.ref_id,
        title=render_title(notification, language),
        body=get_job_title(notification),
        read=notification.is_read,
        created_at=notification.created_at,
    )


def render_title(notification: Notification, language: Language) -> str:
    actor_name = notification.actor.display_name if notification.actor else None
    return translate_text(
        language,
        get_title_key(notification),
        name=actor_name or translate_text(language, "deleted_user"),
    )


def get_title_key(notification: Notification) -> str:
    if notification.kyc_attempt:
        return f"notification.kyc_{notification.kyc_attempt.status}"
    return f"notification.{notification.rejection_reason or notification.kind}"


def get_job_title(notification: Notification) -> str | None:
    if notification.agreement:
        return notification.agreement.job_title
    return notification.job.title if notification.job else None
