from dataclasses import dataclass
from typing import Protocol

from aangan.models import DevicePlatform


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str | None
    # The notification's `id`, `kind` and `refId`, from which the app opens a screen.
    data: dict[str, str]


class PushSender(Protocol):
    async def register_token(self, token: str, platform: DevicePlatform) -> None:
        """Register a device token with the push service. Must be idempotent."""

    async def send_push(self, token: str, platform: DevicePlatform, payload: PushPayload) -> None:
        """Send `payload` to one device. The outbox retries after any exception."""
