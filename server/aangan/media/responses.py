from aangan.media.schemas import MediaResponse
from aangan.models import Media
from aangan.models.media import build_media_url, build_thumbnail_url


def build_media_response(media: Media) -> MediaResponse:
    return MediaResponse(
        id=media.id,
        kind=media.kind,
        url=build_media_url(media.id),
        thumbnail_url=build_thumbnail_url(media.id) if media.has_thumbnail else None,
        bytes=media.byte_count,
        content_type=media.content_type,
        file_name=media.file_name,
        width=media.width,
        height=media.height,
        duration_ms=media.duration_ms,
    )
