"""The report queue, a report's evidence, and the actions on it."""

from typing import Any

from sqladmin import expose
from sqlalchemy import Select, func, select
from starlette.requests import Request
from starlette.responses import FileResponse, Response

from aangan.admin.log_view import AUDIT_LOG_STATEMENT
from aangan.admin.views import ReadOnlyView, parse_record_id
from aangan.dependencies import get_context
from aangan.errors import NotFoundError
from aangan.media.formats import JPEG
from aangan.media.storage import MediaFiles, get_media_files
from aangan.models import (
    Job,
    Media,
    MediaKind,
    ModerationAction,
    Report,
    ReportMedia,
    Suspension,
    User,
)
from aangan.moderation import actions
from aangan.moderation.schemas import ReportEvidence


async def get_evidence_media(request: Request) -> tuple[Media, MediaFiles]:
    """Return the path's media, provided that the path's report retains it."""
    media_id = request.path_params["media_id"]
    context = await get_context(request)
    async with context.session_factory() as session:
        if await session.get(ReportMedia, (parse_record_id(request), media_id)) is None:
            raise NotFoundError("media", media_id)
        return await session.get_one(Media, media_id), get_media_files(context.settings, media_id)


class ReportView(ReadOnlyView, model=Report):
    icon = "ti ti-flag"
    list_template = "report_list.html.jinja"
    details_template = "report.html.jinja"

    def list_query(self, request: Request) -> Select[Report]:
        if request.query_params.get("status") == "closed":
            is_closed = Report.resolution.is_not(None)
            return select(Report).where(is_closed).order_by(Report.created_at.desc())
        return select(Report).where(Report.resolution.is_(None)).order_by(Report.created_at)

    async def details_context(self, request: Request) -> dict[str, Any]:
        context = await get_context(request)
        async with context.session_factory() as session:
            report = await session.get_one(Report, parse_record_id(request))
            return {
                "evidence": ReportEvidence.model_validate(report.evidence),
                "target": await session.get(User, report.target_user_id),
                "reported_job": await session.scalar(
                    select(Job).filter_by(id=report.job_id, owner_id=report.target_user_id)
                ),
                "suspension": await session.scalar(
                    select(Suspension).filter_by(phone_hash=report.target_phone_hash)
                ),
                "report_count": await session.scalar(
                    select(func.count()).where(Report.target_user_id == report.target_user_id)
                ),
                "actions": list(
                    await session.scalars(
                        AUDIT_LOG_STATEMENT.where(ModerationAction.report_id == report.id)
                    )
                ),
            }

    @expose("/{pk}/dismiss", methods=["POST"])
    async def dismiss_report(self, request: Request) -> Response:
        return await self.execute_action(request, actions.dismiss_report, "The report is closed.")

    @expose("/{pk}/remove-job", methods=["POST"])
    async def remove_job(self, request: Request) -> Response:
        return await self.execute_action(
            request, actions.remove_reported_job, "The job is removed."
        )

    @expose("/{pk}/suspend", methods=["POST"])
    async def suspend_user(self, request: Request) -> Response:
        message = "The user is suspended."
        return await self.execute_action(request, actions.suspend_reported_user, message)

    @expose("/{pk}/media/{media_id:uuid}")
    async def download_media(self, request: Request) -> Response:
        media, files = await get_evidence_media(request)
        return FileResponse(
            files.content_path,
            media_type=media.content_type,
            filename=media.file_name,
            content_disposition_type="attachment" if media.kind == MediaKind.DOCUMENT else "inline",
        )

    @expose("/{pk}/media/{media_id:uuid}/thumbnail")
    async def download_thumbnail(self, request: Request) -> Response:
        media, files = await get_evidence_media(request)
        if not media.has_thumbnail:
            raise NotFoundError("thumbnail of media", media.id)
        return FileResponse(files.thumbnail_path, media_type=JPEG.content_type)
