"""Recognizes the failures of the database and disks after which a client can retry."""

import errno
from http import HTTPStatus

import asyncpg
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from aangan.database import DatabaseConnectionError
from aangan.errors import ApiError, ErrorCode, ServiceUnavailableError

DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT)
DISK_FULL_SQLSTATE = "53100"
# admin_shutdown and crash_shutdown can arrive before the connection closes.
SHUTDOWN_SQLSTATES = ("57P01", "57P02")
UNAVAILABILITY_ERROR_TYPES = (
    DatabaseConnectionError,
    PoolTimeoutError,
    # Raised by asyncpg's command_timeout.
    TimeoutError,
    # SQLAlchemy does not wrap these if a connection closes during its initialization.
    asyncpg.InterfaceError,
    asyncpg.PostgresConnectionError,
)
RESOURCE_ERROR_TYPES = (OSError, DBAPIError, *UNAVAILABILITY_ERROR_TYPES)


class StorageFullError(ApiError):
    status_code = HTTPStatus.INSUFFICIENT_STORAGE

    def __init__(self, volume_name: str) -> None:
        super().__init__(ErrorCode.STORAGE_FULL, f"No space is left on the {volume_name} volume")


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")


def is_disk_full_error(error: Exception) -> bool:
    return isinstance(error, OSError) and error.errno in DISK_FULL_ERRNOS


def convert_resource_error(error: Exception) -> ApiError | None:
    """Return None unless `error` means a full disk or an unavailable database."""
    if is_disk_full_error(error):
        return StorageFullError("media or temporary")
    if isinstance(error, UNAVAILABILITY_ERROR_TYPES):
        return DatabaseUnavailableError()
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None)
        if sqlstate == DISK_FULL_SQLSTATE:
            return StorageFullError("database")
        if error.connection_invalidated or sqlstate in SHUTDOWN_SQLSTATES:
            return DatabaseUnavailableError()
    return None
