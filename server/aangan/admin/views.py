"""What the views of the operator pages share."""

from collections.abc import Awaitable, Callable
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from sqladmin import Flash, ModelView
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from aangan.admin.rendering import render_error_page
from aangan.dependencies import get_context
from aangan.moderation.actions import Decision
from aangan.schemas.text import MULTILINE

MAX_NOTE_LENGTH = 500

NOTE_ADAPTER: TypeAdapter[str] = TypeAdapter(
    Annotated[str, Field(max_length=MAX_NOTE_LENGTH), MULTILINE]
)

Action = Callable[[AsyncSession, UUID, Decision], Awaitable[None]]


def parse_record_id(request: Request) -> UUID:
    try:
        return UUID(request.path_params["pk"])
    except ValueError:
        raise HTTPException(HTTPStatus.NOT_FOUND) from None


class ReadOnlyView(ModelView):
    """Records change only through the functions of `moderation.actions`."""

    can_create = False
    can_edit = False
    can_delete = False
    can_export = False
    page_size = 25

    def details_query(self, request: Request) -> Select[Any]:
        return select(self.model).filter_by(id=parse_record_id(request))

    def redirect_to_details(self, request: Request, record_id: UUID) -> Response:
        url = request.url_for("admin:details", identity=self.identity, pk=record_id)
        return RedirectResponse(url, HTTPStatus.SEE_OTHER)

    async def execute_action(self, request: Request, action: Action, message: str) -> Response:
        """Commit `action` on the path's record, and show that record with `message`."""
        record_id = parse_record_id(request)
        form = await request.form()
        try:
            # A browser counts a line break as one character, and submits it as two.
            note = NOTE_ADAPTER.validate_python(str(form.get("note", "")).replace("\r\n", "\n"))
        except ValidationError as error:
            error_text = f"Go back and correct the note. {error.errors()[0]['msg']}."
            return await render_error_page(request, HTTPStatus.UNPROCESSABLE_ENTITY, error_text)
        context = await get_context(request)
        async with context.session_factory.begin() as session:
            await action(session, record_id, Decision(request.state.operator.id, note))
        Flash.success(request, message)
        return self.redirect_to_details(request, record_id)
