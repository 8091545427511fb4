"""Template filters and the error pages."""

import logging
from datetime import datetime
from http import HTTPStatus
from typing import Any

from sqladmin.templating import Jinja2Templates
from starlette.requests import Request
from starlette.responses import Response

from aangan.clock import INDIA_TIME_ZONE, get_current_time
from aangan.resource_errors import convert_resource_error

# The codes that the app sends. Any other reason is the reporter's own text.
REASON_LABELS = {
    "harassment": "Abuse or harassment",
    "fraud": "Cheating or asking for money",
    "fake_profile": "Fake profile or job",
    "unsafe": "Feels unsafe",
    "underage": "Child labour",
    "other": "Something else",
}

logger = logging.getLogger(__name__)


def format_reason(reason: str) -> str:
    return REASON_LABELS.get(reason, reason)


def format_code(code: str) -> str:
    return code.replace("_", " ").capitalize()


def format_time(time: datetime) -> str:
    return f"{time.astimezone(INDIA_TIME_ZONE):%d %b %Y, %H:%M}"


def format_age(time: datetime) -> str:
    age = get_current_time() - time
    hours, minutes = divmod(age.seconds // 60, 60)
    return f"{age.days} d {hours} h" if age.days else f"{hours} h {minutes} min"


TEMPLATE_FILTERS = (format_reason, format_code, format_time, format_age)


async def render_page(
    request: Request, template_name: str, status_code: HTTPStatus, **variables: Any
) -> Response:
    templates: Jinja2Templates = request.app.state.templates
    variables["status_code"] = status_code.value
    return await templates.TemplateResponse(request, template_name, variables, status_code)


async def render_error_page(request: Request, status_code: HTTPStatus, message: str) -> Response:
    return await render_page(request, "error.html.jinja", status_code, message=message)


async def handle_not_found_error(request: Request, _: Exception) -> Response:
    return await render_error_page(request, HTTPStatus.NOT_FOUND, "That record no longer exists.")


async def handle_resource_error(request: Request, exception: Exception) -> Response:
    error = convert_resource_error(exception)
    if error is None:
        raise exception
    logger.error(error.message, exc_info=exception)
    return await render_error_page(request, error.status_code, f"{error.message}. Try again soon.")
