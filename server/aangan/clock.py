from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

INDIA_TIME_ZONE = ZoneInfo("Asia/Kolkata")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date_in_india() -> date:
    return datetime.now(INDIA_TIME_ZONE).date()
