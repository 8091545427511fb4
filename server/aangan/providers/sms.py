from typing import Protocol


class SmsDeliveryError(Exception):
    """The gateway did not accept the message. The text must not contain the phone number."""


class SmsSender(Protocol):
    async def send_otp(self, phone_number: str, code: str) -> None:
        """Send `code` to the E.164 `phone_number`, or raise `SmsDeliveryError`."""
