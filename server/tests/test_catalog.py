import re

import pytest

from aangan.i18n import load_catalog
from aangan.models import Language


def list_placeholders(language):
    return {key: set(re.findall("{.*?}", text)) for key, text in load_catalog(language).items()}


@pytest.mark.parametrize("language", Language)
def test_catalog_has_keys_and_placeholders_of_english(language):
    assert list_placeholders(language) == list_placeholders(Language.ENGLISH)
