"""Enumerations that several domains share."""

from enum import StrEnum, auto


class Category(StrEnum):
    COOK = auto()
    CLEANER = auto()
    NANNY = auto()
    ELDER_CARE = auto()
    DRIVER = auto()
    PLUMBER = auto()
    ELECTRICIAN = auto()
    MAINTENANCE = auto()


class PayPeriod(StrEnum):
    MONTH = auto()
    VISIT = auto()
    HOUR = auto()


class Language(StrEnum):
    ENGLISH = "en"
    ASSAMESE = "as"
    BENGALI = "bn"
    BODO = "brx"
    DOGRI = "doi"
    GUJARATI = "gu"
    HINDI = "hi"
    KANNADA = "kn"
    KASHMIRI = "ks"
    KONKANI = "kok"
    MAITHILI = "mai"
    MALAYALAM = "ml"
    MANIPURI = "mni"
    MARATHI = "mr"
    NEPALI = "ne"
    ODIA = "or"
    PUNJABI = "pa"
    SANTALI = "sat"
    SINDHI = "sd"
    TAMIL = "ta"
    TELUGU = "te"
    URDU = "ur"
