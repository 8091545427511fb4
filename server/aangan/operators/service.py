"""Operator accounts, as the command line manages them."""

from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.errors import ConflictError, ErrorCode, InvalidInputError
from aangan.models import Operator, OperatorSession
from aangan.operators.schemas import OperatorCredentials

PASSWORD_CONTEXT = CryptContext(schemes=["scrypt"])


async def find_operator(session: AsyncSession, username: str) -> Operator | None:
    return await session.scalar(select(Operator).filter_by(username=username))


async def get_operator(session: AsyncSession, username: str) -> Operator:
    operator = await find_operator(session, username)
    if operator is None:
        raise InvalidInputError(ErrorCode.NOT_FOUND, f"operator {username} not found")
    return operator


async def create_operator(session: AsyncSession, credentials: OperatorCredentials) -> None:
    if await find_operator(session, credentials.username):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"operator {credentials.username} exists")
    password_hash = PASSWORD_CONTEXT.hash(credentials.password)
    session.add(Operator(username=credentials.username, password_hash=password_hash))


async def set_password(session: AsyncSession, username: str, password: str | None) -> None:
    """Replace the password and revoke every login. A `password` of None disables the operator."""
    operator = await get_operator(session, username)
    operator.password_hash = None if password is None else PASSWORD_CONTEXT.hash(password)
    await revoke_operator_sessions(session, operator)


async def revoke_operator_sessions(session: AsyncSession, operator: Operator) -> None:
    await session.execute(delete(OperatorSession).filter_by(operator_id=operator.id))
