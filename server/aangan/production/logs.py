"""Writes every log record to standard error as one line of JSON, without personal data."""

import logging
import traceback
from typing import Any

import structlog
from asgi_correlation_id import correlation_id
from celery import Task, signals
from structlog.processors import CallsiteParameter, CallsiteParameterAdder
from structlog.typing import EventDict, ExcInfo

# The keys of a logging call's `extra` that reach the output.
EXTRA_FIELD_NAMES = ("method", "route", "status", "duration_ms")
ERROR_CODE_ATTRIBUTES = ("errno", "sqlstate")

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_json_formatter())
    # Below WARNING, libraries log their inputs: httpx, for example, logs each request's URL.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("aangan").setLevel(logging.INFO)

    # The uvicorn command installs its own handlers before it imports the application.
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    uvicorn_logger.setLevel(logging.INFO)
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(exclude_socket_handshakes)

    # Celery leaves the logging configuration alone if this signal has a receiver.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    # Celery's own record of a failed task quotes the exception's message.
    logging.getLogger("celery.app.trace").disabled = True
    signals.task_failure.connect(log_task_failure)


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            CallsiteParameterAdder([CallsiteParameter.PROCESS]),
            add_request_id,
            structlog.stdlib.ExtraAdder(EXTRA_FIELD_NAMES),
            structlog.processors.ExceptionRenderer(describe_exception_chain),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def exclude_socket_handshakes(record: logging.LogRecord) -> bool:
    """Drop uvicorn's record of a handshake, which holds the client's address."""
    return '"WebSocket %s"' not in str(record.msg)


def log_task_failure(sender: "Task[..., None]", exception: BaseException, **_: Any) -> None:
    logger.error("Task %s failed", sender.name, exc_info=exception)


def add_request_id(_logger: object, _level: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    return event


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, Any]]:
    """Describe an exception and its causes, outermost first."""
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return [describe_exception(error) for error in errors]


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Omit the message: PostgreSQL, Pydantic and HTTP clients quote their input in it."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    for attribute in ERROR_CODE_ATTRIBUTES:
        if code := getattr(error, attribute, None):
            description[attribute] = code
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    return description
