from typing import Literal

from fastapi import APIRouter

from aangan.schemas.base import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthResponse:
    """Report that the process is serving requests. The app uses it to test connectivity."""
    return HealthResponse(status="ok")
