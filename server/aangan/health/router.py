import asyncio
from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from aangan.dependencies import Context
from aangan.errors import ErrorCode, ServiceUnavailableError
from aangan.events.listener import EventListener
from aangan.schemas.base import Schema

READINESS_TIMEOUT_SECONDS = 3

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthResponse:
    """Report that the process is serving requests. The app uses it to test connectivity."""
    return HealthResponse(status="ok")


@router.get("/health/ready", include_in_schema=False)
async def get_readiness(request: Request, context: Context) -> HealthResponse:
    """Report whether the process can query the database and receives its events."""
    listener: EventListener = request.app.state.dispatcher.listener
    try:
        async with asyncio.timeout(READINESS_TIMEOUT_SECONDS):
            async with context.session_factory() as session:
                await session.execute(select(1))
            await listener.listening.wait()
    except TimeoutError as error:
        raise ServiceUnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE,
            f"No database connection within {READINESS_TIMEOUT_SECONDS} seconds",
        ) from error
    return HealthResponse(status="ok")
