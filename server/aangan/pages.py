"""Server-rendered HTML pages."""

from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


def create_template_environment(template_directory: Path) -> Environment:
    """Load the templates in `template_directory`, which can extend `layout.html.jinja`."""
    return Environment(
        loader=FileSystemLoader([template_directory, TEMPLATE_DIRECTORY]),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
