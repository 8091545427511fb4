"""Renders the steps of the account deletion page."""

import math
from dataclasses import dataclass
from functools import partial
from http import HTTPStatus
from pathlib import Path

from fastapi.responses import HTMLResponse

from aangan.dependencies import Context
from aangan.errors import ApiError, RateLimitError
from aangan.i18n import get_text_direction, translate_text
from aangan.models import Language
from aangan.pages import create_template_environment

PAGE_PATH = "/account/delete"
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}

templates = create_template_environment(Path(__file__).parent / "templates")


@dataclass
class PageRenderer:
    """A route dependency, whose `language` is a query parameter."""

    context: Context
    language: Language = Language.ENGLISH

    def render_step(
        self, step_name: str, error: ApiError | None = None, **variables: str
    ) -> HTMLResponse:
        html = templates.get_template(f"{step_name}.html.jinja").render(
            language=self.language,
            direction=get_text_direction(self.language),
            language_names={
                language: translate_text(language, "language_name") for language in Language
            },
            translate_text=partial(translate_text, self.language),
            page_path=PAGE_PATH,
            grievance_email=self.context.settings.grievance_email,
            error_text=self.translate_error(error) if error else None,
            **variables,
        )
        return HTMLResponse(html, error.status_code if error else HTTPStatus.OK, PAGE_HEADERS)

    def translate_error(self, error: ApiError) -> str:
        if isinstance(error, RateLimitError):
            minutes = math.ceil(int(error.params["retryAfterSeconds"]) / 60)
            return translate_text(self.language, "error.rate_limited", minutes=minutes)
        return translate_text(self.language, f"error.{error.code}")
