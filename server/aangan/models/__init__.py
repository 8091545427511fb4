"""SQLAlchemy models. Importing this package registers every table on `Base.metadata`."""

from aangan.models.agreements import Agreement, AgreementStatus, EndReason
from aangan.models.applications import (
    ACTIVE_APPLICATION_STATUSES,
    Application,
    ApplicationStatus,
    RejectionReason,
)
from aangan.models.auth import AuthSession, OtpFailure, OtpRequest
from aangan.models.base import Base
from aangan.models.blocks import Block
from aangan.models.chat import (
    Conversation,
    ConversationMember,
    Message,
    MessageType,
    QuickReplyCode,
)
from aangan.models.enums import Category, Language, PayPeriod
from aangan.models.jobs import Job, JobInvitation, JobStatus
from aangan.models.kyc import KYC_REJECTION_REASONS, KycAttempt, KycFailReason, KycRejection
from aangan.models.media import Media, MediaKind
from aangan.models.moderation import (
    ModerationAction,
    ModerationActionKind,
    Report,
    ReportMedia,
    Suspension,
)
from aangan.models.notifications import DevicePlatform, DeviceToken, Notification, NotificationKind
from aangan.models.operators import Operator, OperatorSession, OperatorSignInFailure
from aangan.models.outbox import OutboxMail, OutboxPush, OutboxRecord
from aangan.models.professionals import KycStatus, ProfessionalProfile
from aangan.models.references import TAGS_BY_SUBJECT_ROLE, Reference, ReferenceTag
from aangan.models.users import PushTopic, Role, User

__all__ = [
    "ACTIVE_APPLICATION_STATUSES",
    "KYC_REJECTION_REASONS",
    "TAGS_BY_SUBJECT_ROLE",
    "Agreement",
    "AgreementStatus",
    "Application",
    "ApplicationStatus",
    "AuthSession",
    "Base",
    "Block",
    "Category",
    "Conversation",
    "ConversationMember",
    "DevicePlatform",
    "DeviceToken",
    "EndReason",
    "Job",
    "JobInvitation",
    "JobStatus",
    "KycAttempt",
    "KycFailReason",
    "KycRejection",
    "KycStatus",
    "Language",
    "Media",
    "MediaKind",
    "Message",
    "MessageType",
    "ModerationAction",
    "ModerationActionKind",
    "Notification",
    "NotificationKind",
    "Operator",
    "OperatorSession",
    "OperatorSignInFailure",
    "OtpFailure",
    "OtpRequest",
    "OutboxMail",
    "OutboxPush",
    "OutboxRecord",
    "PayPeriod",
    "ProfessionalProfile",
    "PushTopic",
    "QuickReplyCode",
    "Reference",
    "ReferenceTag",
    "RejectionReason",
    "Report",
    "ReportMedia",
    "Role",
    "Suspension",
    "User",
]
