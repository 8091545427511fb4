"""Manages the accounts of the operator pages in the database at DATABASE_URL."""

import argparse
import asyncio
import sys
from getpass import getpass

from pydantic import ValidationError
from sqlalchemy import NullPool, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.database import DatabaseConnectionError, create_engine, create_session_factory
from aangan.errors import ApiError
from aangan.models import Operator
from aangan.operators import service
from aangan.operators.schemas import OperatorCredentials
from aangan.settings import DatabaseSettings, load_settings

ACCOUNT_COMMANDS = {
    "create": "create an operator",
    "set-password": "replace the password, enable the operator and revoke their logins",
    "sign-out": "revoke the operator's logins",
    "disable": "remove the password and revoke the operator's logins",
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m aangan.operators", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("list", help="list the operators")
    for name, description in ACCOUNT_COMMANDS.items():
        commands.add_parser(name, help=description).add_argument("username", type=str.lower)
    return parser.parse_args()


def prompt_for_credentials(username: str) -> OperatorCredentials:
    password = getpass("Password: ")
    if getpass("Repeat the password: ") != password:
        sys.exit("The passwords differ")
    try:
        return OperatorCredentials(username=username, password=password)
    except ValidationError as error:
        sys.exit("; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()))


async def print_operators(session: AsyncSession) -> None:
    for operator in await session.scalars(select(Operator).order_by(Operator.username)):
        print(operator.username, "enabled" if operator.password_hash else "disabled", sep="\t")


async def execute_command(arguments: argparse.Namespace) -> None:
    engine = create_engine(load_settings(DatabaseSettings).database_url, poolclass=NullPool)
    async with create_session_factory(engine).begin() as session:
        match arguments.command:
            case "list":
                await print_operators(session)
            case "create":
                await service.create_operator(session, prompt_for_credentials(arguments.username))
            case "set-password":
                credentials = prompt_for_credentials(arguments.username)
                await service.set_password(session, credentials.username, credentials.password)
            case "sign-out":
                operator = await service.get_operator(session, arguments.username)
                await service.revoke_operator_sessions(session, operator)
            case "disable":
                await service.set_password(session, arguments.username, None)


def main() -> None:
    try:
        asyncio.run(execute_command(parse_arguments()))
    except (ApiError, DatabaseConnectionError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
