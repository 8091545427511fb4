"""Validators for text that users type.

Put `Field(min_length, max_length)` before the validator in `Annotated`: the lengths then count
the code points of the normalized text, as `normalizeText` does in the app.
"""

import re
import unicodedata

from pydantic import BeforeValidator
from pydantic_core import PydanticCustomError

# Control characters other than tab and line breaks, and lone surrogates.
FORBIDDEN_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff]")
# Unicode white space, the zero-width space and the byte order mark.
TRIMMED_CHARACTERS = (
    " \t\r\n\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u200b\u2028\u2029\u202f\u205f\u3000\ufeff"
)
LINE_BREAK_OR_TAB = re.compile(r"[\t\r\n\u2028\u2029]")
# The limit of Unicode's Stream-Safe Text Format (UAX #15), far above any language's needs.
MAX_CONSECUTIVE_MARKS = 30


def check_combining_marks(text: str) -> None:
    """Reject a long run of combining marks, which NFC normalization sorts in quadratic time."""
    major_categories = "".join(unicodedata.category(character)[0] for character in text)
    if "M" * (MAX_CONSECUTIVE_MARKS + 1) in major_categories:
        raise PydanticCustomError(
            "forbidden_character",
            "Text must not contain more than {max_count} consecutive combining marks",
            {"max_count": MAX_CONSECUTIVE_MARKS},
        )


def normalize_text(value: object) -> str:
    if not isinstance(value, str):
        raise PydanticCustomError("string_type", "Input should be a valid string")
    if match := FORBIDDEN_CHARACTER.search(value):
        raise PydanticCustomError(
            "forbidden_character",
            "Text must not contain {code_point}",
            {"code_point": f"U+{ord(match.group()):04X}"},
        )
    check_combining_marks(value)
    return unicodedata.normalize("NFC", value).strip(TRIMMED_CHARACTERS)


def normalize_line(value: object) -> str:
    return LINE_BREAK_OR_TAB.sub(" ", normalize_text(value))


MULTILINE = BeforeValidator(normalize_text)
SINGLE_LINE = BeforeValidator(normalize_line)
