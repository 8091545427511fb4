import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from aangan.account.page_router import router as deletion_page_router
from aangan.account.router import router as account_router
from aangan.account.sign_in_router import router as sign_in_router
from aangan.admin.site import mount_admin_site
from aangan.agreements.router import router as agreements_router
from aangan.applications.router import router as applications_router
from aangan.auth.router import router as auth_router
from aangan.body_limit import JsonBodyLimitMiddleware
from aangan.chat.dispatcher import EventDispatcher
from aangan.chat.frames import build_frame_schemas
from aangan.chat.router import router as chat_router
from aangan.chat.socket_router import router as socket_router
from aangan.context import AppContext
from aangan.database import QUERY_TIMEOUT_ARGUMENTS, create_engine, create_session_factory
from aangan.error_handlers import ErrorResponse, register_error_handlers
from aangan.health.router import router as health_router
from aangan.hiring.router import router as hiring_router
from aangan.jobs.router import router as jobs_router
from aangan.kyc.router import router as kyc_router
from aangan.media.formats import DOCUMENT_CONTENT_TYPES
from aangan.media.router import router as media_router
from aangan.moderation.router import router as moderation_router
from aangan.notifications.router import router as notifications_router
from aangan.professionals.router import router as professionals_router
from aangan.providers import Providers
from aangan.references.router import router as references_router
from aangan.settings import Settings
from aangan.timetable.router import router as timetable_router
from aangan.users.router import router as users_router

MAX_JSON_BODY_BYTES = 128 * 1024
DATABASE_POOL_SIZE = 10

ROUTERS = (
    health_router,
    auth_router,
    sign_in_router,
    users_router,
    professionals_router,
    jobs_router,
    applications_router,
    agreements_router,
    hiring_router,
    references_router,
    timetable_router,
    notifications_router,
    chat_router,
    socket_router,
    media_router,
    moderation_router,
    kyc_router,
    account_router,
    deletion_page_router,
)


class AanganApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the socket's frames to the components, so that their types are generated too."""
        document = super().openapi()
        components = document["components"]
        components["schemas"] = dict(
            sorted((build_frame_schemas() | components["schemas"]).items())
        )
        return document


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    engine = create_engine(
        settings.database_url,
        pool_size=DATABASE_POOL_SIZE,
        max_overflow=0,
        connect_args=QUERY_TIMEOUT_ARGUMENTS,
    )
    context = AppContext(settings, providers, create_session_factory(engine))
    dispatcher = EventDispatcher(context)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        # A full collection that scans the objects of every module stalls all requests for 0.1 s.
        gc.freeze()
        async with dispatcher.run_tasks():
            yield
        await engine.dispose()
        gc.unfreeze()

    app = AanganApi(
        title="Aangan API",
        lifespan=lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.state.dispatcher = dispatcher
    app.add_middleware(
        GZipMiddleware,
        compresslevel=5,
        exclude_content_types=DEFAULT_EXCLUDED_CONTENT_TYPES + DOCUMENT_CONTENT_TYPES,
    )
    app.add_middleware(JsonBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    mount_admin_site(app, engine, context)
    return app
