from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Message, Receive, Scope, Send

from aangan.error_handlers import build_error_response
from aangan.errors import ContentTooLargeError, ErrorCode


def is_plain_text_rejection(message: Message) -> bool:
    is_too_large = message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    return is_too_large and Headers(scope=message)["Content-Type"].startswith("text/plain")


class JsonBodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Replaces the plain-text 413 response of Starlette's body limit with the API's error body."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_rejected = False

        async def send_unless_rejected(message: Message) -> None:
            nonlocal is_rejected
            is_rejected = is_rejected or is_plain_text_rejection(message)
            if not is_rejected:
                await send(message)

        await super().__call__(scope, receive, send_unless_rejected)
        if is_rejected:
            error = ContentTooLargeError(
                ErrorCode.VALIDATION_FAILED, f"The body must not exceed {self.max_body_size} bytes"
            )
            await build_error_response(error)(scope, receive, send)
