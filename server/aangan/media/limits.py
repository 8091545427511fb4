from aangan.errors import ContentTooLargeError, ErrorCode, InvalidInputError
from aangan.models import MediaKind

MEGABYTE = 1024 * 1024
MAX_BYTES_BY_KIND = {
    MediaKind.IMAGE: 10 * MEGABYTE,
    MediaKind.AUDIO: 10 * MEGABYTE,
    MediaKind.VIDEO: 50 * MEGABYTE,
    MediaKind.DOCUMENT: 20 * MEGABYTE,
}
MAX_AUDIO_SECONDS = 300
# Admits the full resolution of a 64-megapixel phone camera.
MAX_PIXEL_COUNT = 65_000_000


class UnsupportedMediaError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.MEDIA_UNSUPPORTED, message)


class TooManyPixelsError(ContentTooLargeError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.MEDIA_TOO_MANY_PIXELS, f"width * height must not exceed {MAX_PIXEL_COUNT}"
        )


def check_byte_count(kind: MediaKind, byte_count: int) -> None:
    max_bytes = MAX_BYTES_BY_KIND[kind]
    if byte_count > max_bytes:
        raise ContentTooLargeError(
            ErrorCode.MEDIA_TOO_LARGE,
            f"A file of kind {kind} must not exceed {max_bytes} bytes",
            params={"maxMegabytes": max_bytes // MEGABYTE},
        )


def check_audio_duration(duration_ms: int) -> None:
    # Whole seconds, because a recorder that stops at the limit overshoots by a few frames.
    if duration_ms // 1000 > MAX_AUDIO_SECONDS:
        raise ContentTooLargeError(
            ErrorCode.AUDIO_TOO_LONG,
            f"The duration ({duration_ms} ms) must not exceed {MAX_AUDIO_SECONDS} s",
            params={"maxMinutes": MAX_AUDIO_SECONDS // 60},
        )


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError
