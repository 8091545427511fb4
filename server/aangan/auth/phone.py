import phonenumbers
from passlib.crypto.digest import compile_hmac

from aangan.errors import ErrorCode, InvalidInputError
from aangan.settings import Settings

MOBILE_NUMBER_TYPES = (
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
)


class InvalidPhoneNumberError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.PHONE_INVALID,
            "phone must be an Indian mobile number",
            field_errors={"phone": ErrorCode.PHONE_INVALID},
        )


def normalize_phone_number(text: str) -> str:
    """Return the E.164 form of an Indian mobile number typed in any format or script."""
    # phonenumbers would convert letters to keypad digits, and so yield a different number.
    if any(character.isalpha() for character in text):
        raise InvalidPhoneNumberError
    prefix = "+" if "+" in text else ""
    try:
        number = phonenumbers.parse(prefix + phonenumbers.normalize_digits_only(text), "IN")
    except phonenumbers.NumberParseException:
        raise InvalidPhoneNumberError from None
    is_mobile = phonenumbers.number_type(number) in MOBILE_NUMBER_TYPES
    if not (is_mobile and phonenumbers.is_valid_number_for_region(number, "IN")):
        raise InvalidPhoneNumberError
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Return HMAC-SHA256 of `value`. An unkeyed hash of a phone number can be enumerated."""
    compute_hmac = compile_hmac("sha256", settings.phone_hash_key.get_secret_value())
    digest: bytes = compute_hmac(value.encode())
    return digest.hex()
