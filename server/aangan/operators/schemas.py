from typing import Annotated

from pydantic import AfterValidator, Field

from aangan.schemas.base import Schema
from aangan.schemas.text import SINGLE_LINE


class OperatorCredentials(Schema):
    username: Annotated[
        str, Field(pattern=r"^[A-Za-z0-9._@-]{1,64}$"), SINGLE_LINE, AfterValidator(str.lower)
    ]
    password: Annotated[str, Field(min_length=12, max_length=256, repr=False), SINGLE_LINE]
