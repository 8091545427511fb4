import re
import unicodedata

# File systems allow 255 bytes, and an Indic letter takes three.
MAX_STEM_BYTES = 240
# Control characters, surrogates, and the bidirectional controls that can disguise an extension.
INVISIBLE_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]")
PATH_SEPARATOR = re.compile(r"[/\\]")
# The lookahead keeps the end of a name such as "Salary 01.2027".
EXTENSION = re.compile(r"\.(?!\d+$)[A-Za-z0-9]{1,4}$")


def build_file_name(client_name: str, default_stem: str, extension: str) -> str:
    """Return `client_name` as one path component that ends in the content's real `extension`."""
    name = unicodedata.normalize("NFC", INVISIBLE_CHARACTER.sub("", client_name))
    base_name = PATH_SEPARATOR.split(name)[-1].strip()
    stem = EXTENSION.sub("", base_name).strip(". ")
    stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore")
    return f"{stem or default_stem}{extension}"
