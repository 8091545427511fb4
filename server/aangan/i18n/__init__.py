"""The catalog of the text that the server shows to users, one JSON file per language."""

import json
from functools import cache
from pathlib import Path

from aangan.models import Language

LOCALE_DIRECTORY = Path(__file__).parent / "locales"
RIGHT_TO_LEFT_LANGUAGES = (Language.KASHMIRI, Language.URDU)


@cache
def load_catalog(language: Language) -> dict[str, str]:
    path = LOCALE_DIRECTORY / f"{language}.json"
    catalog: dict[str, str] = json.loads(path.read_text(encoding="utf-8"))
    return catalog


def translate_text(language: Language, key: str, **parameters: object) -> str:
    template = load_catalog(language)[key]
    if language not in RIGHT_TO_LEFT_LANGUAGES:
        return template.format(**parameters)
    # Without the marks, a sentence that starts with a Latin name is laid out left to right.
    isolated_parameters = {
        name: f"\N{FIRST STRONG ISOLATE}{value}\N{POP DIRECTIONAL ISOLATE}"
        for name, value in parameters.items()
    }
    return "\N{RIGHT-TO-LEFT MARK}" + template.format(**isolated_parameters)


def get_text_direction(language: Language) -> str:
    return "rtl" if language in RIGHT_TO_LEFT_LANGUAGES else "ltr"
