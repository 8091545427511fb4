from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.models.base import Record


class Operator(Record):
    """An account for the pages at /admin. The audit log refers to it, so it is never deleted."""

    __tablename__ = "operators"

    username: Mapped[str] = mapped_column(unique=True)
    # Null for a disabled operator.
    password_hash: Mapped[str | None]


class OperatorSession(Record):
    """One login of an operator. A cookie is valid only while the row that it names exists."""

    __tablename__ = "operator_sessions"

    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"), index=True)


class OperatorSignInFailure(Record):
    __tablename__ = "operator_sign_in_failures"

    username_hash: Mapped[str] = mapped_column(index=True)
    ip_address_hash: Mapped[str] = mapped_column(index=True)
