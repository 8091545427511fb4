"""Connects SQLAdmin's sign-in to the operators' accounts. The cookie names one login."""

import math
from http import HTTPStatus
from uuid import UUID

from pydantic import ValidationError
from sqladmin.authentication import AuthenticationBackend
from sqlalchemy import delete
from starlette.requests import Request
from starlette.responses import Response

from aangan.admin.rendering import render_page
from aangan.context import AppContext
from aangan.dependencies import get_client_ip_address
from aangan.errors import NotAuthenticatedError, RateLimitError
from aangan.models import OperatorSession
from aangan.operators.schemas import OperatorCredentials
from aangan.operators.sessions import find_session_operator, sign_in_operator

SESSION_ID_KEY = "operator_session_id"


async def render_sign_in_error(request: Request, status_code: HTTPStatus, error: str) -> Response:
    username = (await request.form()).get("username", "")
    return await render_page(
        request, "login.html.jinja", status_code, error=error, username=username
    )


class OperatorAuthentication(AuthenticationBackend):
    def __init__(self, context: AppContext) -> None:
        super().__init__()
        self.context = context

    async def login(self, request: Request) -> Response | bool:
        ip_address = await get_client_ip_address(request)
        try:
            credentials = OperatorCredentials.model_validate(dict(await request.form()))
            operator_session = await sign_in_operator(self.context, credentials, ip_address)
        except (ValidationError, NotAuthenticatedError):
            message = "The username or password is wrong."
            return await render_sign_in_error(request, HTTPStatus.BAD_REQUEST, message)
        except RateLimitError as error:
            minutes = math.ceil(int(error.params["retryAfterSeconds"]) / 60)
            message = f"Too many wrong attempts. Try again in {minutes} min."
            return await render_sign_in_error(request, error.status_code, message)
        # Clearing the session also replaces the CSRF token.
        request.session.clear()
        request.session[SESSION_ID_KEY] = str(operator_session.id)
        return True

    async def logout(self, request: Request) -> bool:
        if session_id := request.session.get(SESSION_ID_KEY):
            async with self.context.session_factory.begin() as session:
                await session.execute(delete(OperatorSession).filter_by(id=UUID(session_id)))
        request.session.clear()
        return True

    async def authenticate(self, request: Request) -> bool:
        session_id = request.session.get(SESSION_ID_KEY)
        if session_id is None:
            return False
        async with self.context.session_factory() as session:
            request.state.operator = await find_session_operator(session, UUID(session_id))
        return request.state.operator is not None
