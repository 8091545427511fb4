from typing import Any

import uvicorn
from fastapi import FastAPI

from aangan.chat.socket_router import MAX_FRAME_BYTES


def create_server_config(app: FastAPI | str, **options: Any) -> uvicorn.Config:
    """Configure uvicorn with the socket options, which an ASGI application cannot set itself."""
    return uvicorn.Config(
        app,
        # uvicorn's access log holds client addresses, paths and query strings.
        access_log=False,
        ws="websockets-sansio",
        ws_max_size=MAX_FRAME_BYTES,
        ws_per_message_deflate=False,
        **options,
    )
