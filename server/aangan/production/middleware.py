import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from aangan.production.metrics import REQUEST_COUNT, REQUEST_DURATION, SOCKET_HANDSHAKE_COUNT

UNMATCHED_ROUTE = "unmatched"

logger = logging.getLogger(__name__)


class RequestTelemetryMiddleware:
    """Logs and measures each HTTP request, and counts socket handshakes."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            SOCKET_HANDSHAKE_COUNT.inc()
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        # The response to an unhandled exception is sent outside this middleware.
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR.value
        start_time = time.perf_counter()

        async def send_message(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = int(message["status"])
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        finally:
            record_request(scope, status_code, time.perf_counter() - start_time)


def record_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # The route's template replaces the path, which is client input and identifies records.
    route = scope["route"].path if "route" in scope else UNMATCHED_ROUTE
    labels = {"method": scope["method"], "route": route}
    REQUEST_COUNT.labels(**labels, status=status_code).inc()
    REQUEST_DURATION.labels(**labels).observe(duration_seconds)
    duration_ms = round(duration_seconds * 1000, 1)
    logger.info("Request", extra={**labels, "status": status_code, "duration_ms": duration_ms})
