from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload
from starlette.requests import Request

from aangan.admin.views import ReadOnlyView
from aangan.models import ModerationAction

AUDIT_LOG_STATEMENT = (
    select(ModerationAction)
    .options(joinedload(ModerationAction.operator), joinedload(ModerationAction.target_user))
    .order_by(ModerationAction.created_at.desc())
)


class AuditLogView(ReadOnlyView, model=ModerationAction):
    name_plural = "Action log"
    icon = "ti ti-history"
    list_template = "action_list.html.jinja"
    can_view_details = False

    def list_query(self, request: Request) -> Select[ModerationAction]:
        return AUDIT_LOG_STATEMENT
