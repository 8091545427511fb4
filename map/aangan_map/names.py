"""Cleans, classifies and compares place names."""

import re
import unicodedata

# The directory appends the district after the office type: "Saket SO South Delhi".
# The lookbehind preserves "G.P.O" for MAIL_FACILITY.
OFFICE_TYPE_SUFFIX = re.compile(
    r"(?: |(?<!G)\.)(?:(?:NDT? ?|ED ?|[DT]\.?)?[SBHP]\.? ?O|H\.?P\.?O|DELY|LSG|MD[GO])\b.*",
    re.IGNORECASE,
)
DELHI_DISTRICT_SUFFIX = re.compile(r"(?: (?:Central|East|North|South|West))+ Delhi$")
PARENTHESIZED_DIRECTION = re.compile(r"\((east|west|north|south)\)", re.IGNORECASE)
PARENTHESIZED_TEXT = re.compile(r"[(\[][^)\]]*[)\]]?")
ROMAN_NUMERAL = re.compile(r"X?(?:IX|IV|V?I{0,3})", re.IGNORECASE)
MAX_ACRONYM_LENGTH = 4
ABBREVIATIONS = {
    "bk": "Block",
    "cantt": "Cantonment",
    "ext": "Extension",
    "extn": "Extension",
    "indl": "Industrial",
    "ngr": "Nagar",
    "rd": "Road",
    "sec": "Sector",
}

INSTITUTION = re.compile(
    r"\b(?:academy|airport|assembly|bank|bha[vw]an|buildings?|bus|campus|collectorate|college"
    r"|colliery|courts?|depot|factory|hospital|hotel|house|institute|jail|k[au]t?ch[ae]h?[ae]?r+[iy]"
    r"|kty|mills?|offices?|plant|polytechnic|project|r ?s|rly|sabha|school|secretariat|station"
    r"|thermal|university|vidyalaya|workshop)\b(?! (?:colony|layout|road|street)\b)",
    re.IGNORECASE,
)
MAIL_FACILITY = re.compile(
    r"\b(?:a ?p ?o|bnpl|bpc|delivery|g ?p ?o|hub|idc|ndc|nodal|parcel|post|rms|sorting)\b",
    re.IGNORECASE,
)
GENERIC_NAME = re.compile(r"Sector|Bazar|Industrial \w+|(?:College|Main|Station) Road")
# The lookahead exempts names derived from "Chamaraja", such as Chamarajanagar.
CASTE_SLUR = re.compile(
    r"\b(?:chamar(?!a[jy])|chamr(?:an|au|ot)|bhangi|chuhr|h?ari[jz]an|chandal\b|dhed\b"
    r"|dom ?(?:para|tol)|mehtar|maharwad|mangwad|para(?:ch+eri|iya[nr]))",
    re.IGNORECASE,
)
# Devanagari to Malayalam, Ol Chiki and Meetei Mayek, with the zero-width joiners.
INDIC_NAME = re.compile(r"[\u0900-\u0d7f\u1c50-\u1c7f\uabc0-\uabff\u200c\u200d ]+")
# GeoNames' alternate names have no language tags. These letters separate Urdu from Arabic.
URDU_NAME = re.compile(r"[\w ]*[ٹڈڑںھہے][\w ]*")


def clean_name(name: str) -> str:
    """Return name in ASCII, with consistent case and without qualifiers or punctuation."""
    name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    name = PARENTHESIZED_TEXT.sub(" ", PARENTHESIZED_DIRECTION.sub(r" \1 ", name))
    if name.isupper():
        name = name.lower()
    words = re.findall(r"\d+(?:st|nd|rd|th)\b|\d+|[A-Za-z]+", name.replace("'", ""))
    return " ".join(_clean_word(word) for word in words)


def _clean_word(word: str) -> str:
    if word.lower() in ABBREVIATIONS:
        return ABBREVIATIONS[word.lower()]
    is_acronym = word.isupper() and len(word) <= MAX_ACRONYM_LENGTH
    return word.upper() if is_acronym or ROMAN_NUMERAL.fullmatch(word) else word.capitalize()


def clean_office_name(office_name: str) -> str:
    name = clean_name(OFFICE_TYPE_SUFFIX.sub("", office_name.replace(")", ") ")))
    return DELHI_DISTRICT_SUFFIX.sub("", name)


def remove_region_suffix(name: str, region: str) -> str:
    """Remove a trailing region, unless one word would remain, as in "Old Faridabad"."""
    shortened_name = name.removesuffix(f" {region}")
    return shortened_name if " " in shortened_name else name


def create_search_key(name: str) -> str:
    return name.lower().replace(" ", "")


def create_phonetic_key(name: str) -> str:
    """Return a key shared by transliterations of one name, such as Velacheri and Velachery."""
    # Uppercase vowels remain, so "Block I" and "Block II" have different keys.
    consonants = re.sub(r"[aeiouyh ]", "", name)
    return re.sub(r"([a-z])\1", r"\1", consonants).lower().replace("w", "v")


def is_institution(name: str) -> bool:
    return INSTITUTION.search(name) is not None


def is_mail_facility(name: str) -> bool:
    return MAIL_FACILITY.search(name) is not None


def is_generic_name(name: str) -> bool:
    return GENERIC_NAME.fullmatch(name) is not None


def has_caste_slur(name: str) -> bool:
    return CASTE_SLUR.search(name) is not None


def is_in_indian_script(name: str) -> bool:
    return bool(INDIC_NAME.fullmatch(name) or URDU_NAME.fullmatch(name))
