"""The operator pages at /admin."""

from pathlib import Path

from markupsafe import Markup
from sqladmin import Admin
from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware
from starlette.middleware.sessions import SessionMiddleware
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette.routing import Mount, Route
from starlette.staticfiles import StaticFiles

from aangan.admin.authentication import OperatorAuthentication
from aangan.admin.log_view import AuditLogView
from aangan.admin.rendering import TEMPLATE_FILTERS, handle_not_found_error, handle_resource_error
from aangan.admin.report_view import ReportView
from aangan.admin.security import add_security_headers, check_csrf_token, get_csrf_token
from aangan.admin.user_views import SuspensionView, UserView
from aangan.admin.views import MAX_NOTE_LENGTH
from aangan.context import AppContext
from aangan.errors import NotFoundError
from aangan.operators.sessions import SESSION_LIFETIME
from aangan.pages import TEMPLATE_DIRECTORY
from aangan.resource_errors import RESOURCE_ERROR_TYPES
from aangan.settings import Settings

ADMIN_DIRECTORY = Path(__file__).parent
VIEWS = (ReportView, UserView, SuspensionView, AuditLogView)


def mount_admin_site(app: Starlette, engine: AsyncEngine, context: AppContext) -> None:
    site = Admin(
        app,
        engine,
        title="Aangan moderation",
        templates_dir=str(ADMIN_DIRECTORY / "templates"),
        middlewares=build_middlewares(context.settings),
        authentication_backend=OperatorAuthentication(context),
    )
    site.admin.state.context = context
    site.admin.state.templates = site.templates
    replace_routes(site)
    configure_templates(site)
    site.admin.add_exception_handler(NotFoundError, handle_not_found_error)
    for error_type in RESOURCE_ERROR_TYPES:
        site.admin.add_exception_handler(error_type, handle_resource_error)
    for view in VIEWS:
        site.add_view(view)


def build_middlewares(settings: Settings) -> list[Middleware]:
    return [
        Middleware(BaseHTTPMiddleware, dispatch=add_security_headers),
        Middleware(
            SessionMiddleware,
            secret_key=settings.jwt_secret.get_secret_value(),
            session_cookie="aangan_operator",
            max_age=int(SESSION_LIFETIME.total_seconds()),
            path="/admin",
            https_only=True,
        ),
        Middleware(BaseHTTPMiddleware, dispatch=check_csrf_token),
    ]


def replace_routes(site: Admin) -> None:
    """Omit SQLAdmin's routes that edit, export or download columns, and sign out only by POST."""
    static_files = StaticFiles(directory=ADMIN_DIRECTORY / "static", packages=["sqladmin"])
    site.admin.router.routes = [
        Mount("/statics", static_files, name="statics"),
        Route("/", redirect_to_queue, name="index"),
        Route("/login", site.login, name="login", methods=["GET", "POST"]),
        Route("/logout", site.logout, name="logout", methods=["POST"]),
        Route("/{identity}/list", site.list, name="list"),
        Route("/{identity}/details/{pk}", site.details, name="details"),
    ]


async def redirect_to_queue(request: Request) -> Response:
    return RedirectResponse(request.url_for("admin:list", identity=ReportView.identity))


def configure_templates(site: Admin) -> None:
    environment = site.templates.env
    environment.filters.update({function.__name__: function for function in TEMPLATE_FILTERS})
    environment.globals.update(
        get_csrf_token=get_csrf_token,
        logo=Markup((TEMPLATE_DIRECTORY / "logo.svg").read_text()),
        max_note_length=MAX_NOTE_LENGTH,
    )
