"""The CSRF check and the response headers of every operator page."""

import secrets
from http import HTTPStatus

from starlette.datastructures import QueryParams
from starlette.middleware.base import RequestResponseEndpoint
from starlette.requests import Request
from starlette.responses import Response

from aangan.admin.rendering import render_error_page

CSRF_TOKEN_NAME = "csrf_token"
SAFE_METHODS = ("GET", "HEAD")
STATIC_PATH_PREFIX = "/admin/statics/"
SECURITY_HEADERS = {
    # The pages need no script, so none can run.
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' data:; "
        "media-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def get_csrf_token(request: Request) -> str:
    token: str = request.session.setdefault(CSRF_TOKEN_NAME, secrets.token_urlsafe())
    return token


async def has_valid_csrf_token(request: Request) -> bool:
    # Unlike request.form(), request.body() leaves the body readable for the endpoint.
    form = QueryParams(await request.body())
    expected_token = request.session.get(CSRF_TOKEN_NAME)
    return expected_token is not None and secrets.compare_digest(
        form.get(CSRF_TOKEN_NAME, "").encode(), expected_token.encode()
    )


async def check_csrf_token(request: Request, call_next: RequestResponseEndpoint) -> Response:
    if request.method in SAFE_METHODS or await has_valid_csrf_token(request):
        return await call_next(request)
    message = "This form has expired. Go back, reload the page and try again."
    return await render_error_page(request, HTTPStatus.FORBIDDEN, message)


async def add_security_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    if not request.url.path.startswith(STATIC_PATH_PREFIX):
        response.headers["Cache-Control"] = "no-store"
    return response
