import sys
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from aangan.auth.dependencies import CurrentUser, UnlockedUser
from aangan.dependencies import Context, Session
from aangan.errors import NotFoundError
from aangan.media import queries, service
from aangan.media.formats import JPEG
from aangan.media.limits import MAX_AUDIO_SECONDS, MAX_BYTES_BY_KIND
from aangan.media.multipart import receive_upload
from aangan.media.responses import build_media_response
from aangan.media.schemas import MediaResponse
from aangan.media.storage import get_media_files
from aangan.models import MediaKind

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}, "fileName": {"type": "string"}},
}
UPLOAD_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
    },
    "x-max-bytes": MAX_BYTES_BY_KIND,
    "x-max-audio-seconds": MAX_AUDIO_SECONDS,
}
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"])


# receive_upload replaces the app's body limit with one per kind, whose error has a code.
@router.post("/media", status_code=201, max_body_size=sys.maxsize, openapi_extra=UPLOAD_OPENAPI)
async def upload_media(
    kind: MediaKind, request: Request, context: Context, user: UnlockedUser
) -> MediaResponse:
    async with context.session_factory() as session:
        await service.check_upload_limit(session, user)
    async with receive_upload(request, kind) as upload:
        media = await service.store_upload(
            context.session_factory, context.settings, user, kind, upload
        )
    return build_media_response(media)


@router.get("/media/{id}", response_class=FileResponse)
async def download_media(
    id: UUID, user: CurrentUser, context: Context, session: Session
) -> FileResponse:
    media = await queries.get_visible_media(session, user, id)
    return FileResponse(
        get_media_files(context.settings, id).content_path,
        headers=DOWNLOAD_HEADERS,
        media_type=media.content_type,
        filename=media.file_name,
    )


@router.get("/media/{id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    id: UUID, user: CurrentUser, context: Context, session: Session
) -> FileResponse:
    media = await queries.get_visible_media(session, user, id)
    if not media.has_thumbnail:
        raise NotFoundError("thumbnail of media", id)
    thumbnail_path = get_media_files(context.settings, id).thumbnail_path
    return FileResponse(thumbnail_path, headers=DOWNLOAD_HEADERS, media_type=JPEG.content_type)
