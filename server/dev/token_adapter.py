from starlette.datastructures import MutableHeaders, QueryParams
from starlette.types import ASGIApp, Receive, Scope, Send


class QueryTokenMiddleware:
    """Copies `?accessToken=` to the Authorization header, for the screenshot browser.

    A browser cannot set headers on a WebSocket handshake or on the request of an image.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_download = scope.get("method") == "GET" and scope["path"].startswith("/media/")
        if is_download or scope["type"] == "websocket":
            token = QueryParams(scope["query_string"]).get("accessToken")
            if token:
                MutableHeaders(scope=scope)["Authorization"] = f"Bearer {token}"
        await self.app(scope, receive, send)
