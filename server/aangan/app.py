from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware

from aangan.agreements.router import router as agreements_router
from aangan.applications.router import router as applications_router
from aangan.auth.router import router as auth_router
from aangan.context import AppContext
from aangan.database import create_engine, create_session_factory
from aangan.error_handlers import ErrorResponse, register_error_handlers
from aangan.health.router import router as health_router
from aangan.hiring.router import router as hiring_router
from aangan.jobs.router import router as jobs_router
from aangan.notifications.router import router as notifications_router
from aangan.professionals.router import router as professionals_router
from aangan.providers import Providers
from aangan.settings import Settings
from aangan.users.router import router as users_router

MAX_JSON_BODY_BYTES = 128 * 1024
DATABASE_POOL_SIZE = 10

ROUTERS = (
    health_router,
    auth_router,
    users_router,
    professionals_router,
    jobs_router,
    applications_router,
    agreements_router,
    hiring_router,
    notifications_router,
)


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    engine = create_engine(settings.database_url, pool_size=DATABASE_POOL_SIZE, max_overflow=0)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = FastAPI(
        title="Aangan API",
        lifespan=lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = AppContext(settings, providers, create_session_factory(engine))
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
