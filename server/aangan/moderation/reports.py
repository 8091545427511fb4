from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.chat.queries import SequenceRange, find_conversation, list_messages
from aangan.chat.responses import build_message_response
from aangan.database import acquire_advisory_lock
from aangan.errors import ConflictError, ErrorCode, NotFoundError
from aangan.models import Job, OutboxMail, ProfessionalProfile, Report, ReportMedia, User
from aangan.moderation.mail import render_report_mail
from aangan.moderation.schemas import JobSnapshot, ReportEvidence, ReportRequest
from aangan.professionals.schemas import PublicProfile
from aangan.rate_limit import RateLimit, check_rate_limit
from aangan.schemas.fields import PartyResponse
from aangan.settings import Settings
from aangan.users.queries import get_other_user, lock_user_against_deletion

REPORT_LIMIT = RateLimit(20, timedelta(days=1), ErrorCode.RATE_LIMITED)


async def create_report(
    session: AsyncSession, settings: Settings, reporter: User, request: ReportRequest
) -> Report:
    """Store a report and enqueue its mail, unless a request with the same id already did."""
    await acquire_advisory_lock(session, f"reporter:{reporter.id}")
    if report := await session.get(Report, request.id):
        if report.reporter_id != reporter.id:
            raise ConflictError(ErrorCode.ID_CONFLICT, f"id {request.id} is already in use")
        return report
    await lock_user_against_deletion(session, request.target_user_id)
    target = await get_other_user(session, reporter, request.target_user_id)
    await check_rate_limit(session, REPORT_LIMIT, Report, Report.reporter_id == reporter.id)

    evidence = await collect_evidence(session, reporter, target, request.job_id)
    report = Report(
        **request.model_dump(by_alias=False),
        reporter_id=reporter.id,
        target_phone_hash=target.phone_hash,
        evidence=evidence.model_dump(mode="json"),
    )
    session.add(report)
    await session.flush()

    media_ids = {message.media.id for message in evidence.messages if message.media}
    if target.photo_id:
        media_ids.add(target.photo_id)
    session.add_all(ReportMedia(report_id=report.id, media_id=media_id) for media_id in media_ids)
    session.add(
        OutboxMail(
            recipient=settings.grievance_email,
            subject=f"Aangan report {report.id}",
            body=render_report_mail(report, evidence),
        )
    )
    return report


async def collect_evidence(
    session: AsyncSession, reporter: User, target: User, job_id: UUID | None
) -> ReportEvidence:
    evidence = ReportEvidence(
        reporter=PartyResponse.model_validate(reporter),
        target=PartyResponse.model_validate(target),
        job=None,
        messages=[],
    )
    if job_id is not None:
        job = await session.get(Job, job_id)
        if job is None or job.owner_id not in (reporter.id, target.id):
            raise NotFoundError("job", job_id)
        evidence.job = JobSnapshot.model_validate(job)
    if profile := await session.get(ProfessionalProfile, target.id):
        evidence.profile = PublicProfile.model_validate(profile)
    if conversation := await find_conversation(session, reporter.id, target.id):
        page = await list_messages(session, conversation.id, SequenceRange())
        # Operators see no pin, so the copy omits shared locations.
        evidence.messages = [
            build_message_response(message).model_copy(update={"location": None})
            for message in page.items
        ]
    return evidence
