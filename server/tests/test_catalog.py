import re

import pytest

from aangan.i18n import load_catalog, translate_text
from aangan.models import Language


def list_placeholders(language):
    return {key: set(re.findall("{.*?}", text)) for key, text in load_catalog(language).items()}


@pytest.mark.parametrize("language", Language)
def test_catalog_has_keys_and_placeholders_of_english(language):
    assert list_placeholders(language) == list_placeholders(Language.ENGLISH)


def test_right_to_left_text_isolates_latin_name():
    text = translate_text(Language.URDU, "notification.application", name="Ravi")

    assert text.startswith("\u200f\u2068Ravi\u2069")
