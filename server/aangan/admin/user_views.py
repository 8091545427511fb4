"""Finding a user, and suspending or restoring them."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqladmin import Flash, expose
from sqlalchemy import Select, false, select
from sqlalchemy.orm import joinedload
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from aangan.admin.log_view import AUDIT_LOG_STATEMENT
from aangan.admin.views import ReadOnlyView, parse_record_id
from aangan.auth.phone import InvalidPhoneNumberError, compute_keyed_hash, normalize_phone_number
from aangan.context import AppContext
from aangan.dependencies import get_context
from aangan.models import ModerationAction, Report, Suspension, User
from aangan.moderation import actions
from aangan.moderation.suspensions import find_suspension
from aangan.schemas.text import normalize_line


async def find_user_id(context: AppContext, phone_number: str) -> UUID | None:
    """Return the number's account or, after its deletion, the account that was suspended."""
    phone_hash = compute_keyed_hash(context.settings, phone_number)
    async with context.session_factory() as session:
        if user_id := await session.scalar(select(User.id).filter_by(phone_hash=phone_hash)):
            return user_id
        return await session.scalar(select(Suspension.user_id).filter_by(phone_hash=phone_hash))


class UserView(ReadOnlyView, model=User):
    icon = "ti ti-users"
    list_template = "user_list.html.jinja"
    details_template = "user.html.jinja"

    def list_query(self, request: Request) -> Select[User]:
        return select(User).where(User.role.is_not(None)).order_by(User.created_at.desc())

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        try:
            name = normalize_line(term)
        except ValueError:
            # No stored name contains a forbidden character.
            return stmt.where(false())
        return stmt.where(User.display_name.icontains(name, autoescape=True))

    async def details_context(self, request: Request) -> dict[str, Any]:
        context = await get_context(request)
        async with context.session_factory() as session:
            user = await session.get_one(User, parse_record_id(request))
            reports = await session.scalars(
                select(Report).filter_by(target_user_id=user.id).order_by(Report.created_at.desc())
            )
            logged_actions = await session.scalars(
                AUDIT_LOG_STATEMENT.where(ModerationAction.target_user_id == user.id)
            )
            return {
                "suspension": await find_suspension(session, user),
                "reports": list(reports),
                "actions": list(logged_actions),
            }

    # A POST keeps the number out of the browser's history and the proxy's log.
    @expose("/find", methods=["POST"])
    async def find_user(self, request: Request) -> Response:
        form = await request.form()
        try:
            phone_number = normalize_phone_number(str(form.get("phone", "")))
        except InvalidPhoneNumberError:
            return self.redirect_to_list(request, "That is not an Indian mobile number.")
        if user_id := await find_user_id(await get_context(request), phone_number):
            return self.redirect_to_details(request, user_id)
        return self.redirect_to_list(request, "That number has no account and is not suspended.")

    def redirect_to_list(self, request: Request, warning: str) -> Response:
        Flash.warning(request, warning)
        url = request.url_for("admin:list", identity=self.identity)
        return RedirectResponse(url, HTTPStatus.SEE_OTHER)

    @expose("/{pk}/suspend", methods=["POST"])
    async def suspend_user(self, request: Request) -> Response:
        return await self.execute_action(request, actions.suspend_user, "The user is suspended.")

    @expose("/{pk}/restore", methods=["POST"])
    async def restore_user(self, request: Request) -> Response:
        return await self.execute_action(request, actions.restore_user, "The user is restored.")


class SuspensionView(ReadOnlyView, model=Suspension):
    icon = "ti ti-ban"
    list_template = "suspension_list.html.jinja"
    can_view_details = False

    def list_query(self, request: Request) -> Select[Suspension]:
        statement = select(Suspension).options(joinedload(Suspension.user))
        return statement.order_by(Suspension.created_at.desc())
