from fastapi import APIRouter, Response

from aangan.account import deletion, export, roles
from aangan.account.schemas import ExportResponse, RoleRequest, RoleSwitchStatus
from aangan.auth.dependencies import CurrentAuthSession, CurrentUser
from aangan.dependencies import Context, Session
from aangan.users.responses import build_user_response
from aangan.users.schemas import UserResponse

router = APIRouter(tags=["account"])


@router.get("/me/role")
async def get_role_switch_status(user: CurrentUser, session: Session) -> RoleSwitchStatus:
    return await roles.get_role_switch_status(session, user)


@router.put("/me/role")
async def switch_role(
    body: RoleRequest, user: CurrentUser, context: Context, session: Session
) -> UserResponse:
    await roles.switch_role(session, user, body.role)
    return build_user_response(user, context.settings)


@router.get("/me/export")
async def export_user_data(
    auth_session: CurrentAuthSession, session: Session, response: Response
) -> ExportResponse:
    response.headers["Cache-Control"] = "no-store"
    return await export.export_user_data(session, auth_session.user)


@router.delete("/me", status_code=204)
async def delete_account(
    auth_session: CurrentAuthSession, context: Context, session: Session
) -> None:
    await deletion.delete_account(context, session, auth_session.user)
