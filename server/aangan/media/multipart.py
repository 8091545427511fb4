"""Reads an upload's body. An UploadFile parameter would read it before authentication."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from starlette.datastructures import UploadFile
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect, Request
from starlette.types import Message

from aangan.errors import ErrorCode, InvalidInputError
from aangan.media.limits import check_byte_count
from aangan.models import MediaKind

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class InvalidFormError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED,
            "The body must be complete multipart/form-data with one file part, named file",
            field_errors={"file": "missing"},
        )


def limit_body_size(request: Request, kind: MediaKind) -> Request:
    """Return a request that refuses a body over the limit of `kind`, declared or received."""
    content_length = int(request.headers.get("Content-Length", 0))
    check_byte_count(kind, content_length - MULTIPART_OVERHEAD_BYTES)
    received_byte_count = 0

    async def receive_message() -> Message:
        nonlocal received_byte_count
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        check_byte_count(kind, received_byte_count - MULTIPART_OVERHEAD_BYTES)
        return message

    return Request(request.scope, receive_message)


@asynccontextmanager
async def receive_upload(request: Request, kind: MediaKind) -> AsyncIterator[UploadFile]:
    """Spool the `file` part to a temporary file, named by the `fileName` field if it is set."""
    try:
        async with limit_body_size(request, kind).form(max_files=1, max_fields=4) as form:
            upload, file_name = form.get("file"), form.get("fileName")
            if not isinstance(upload, UploadFile):
                raise InvalidFormError
            check_byte_count(kind, upload.size or 0)
            if file_name and isinstance(file_name, str):
                upload.filename = file_name
            yield upload
    except (ClientDisconnect, HTTPException) as error:
        raise InvalidFormError from error
