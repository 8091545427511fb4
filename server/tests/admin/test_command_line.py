import asyncio
import sys

import pytest

from aangan.operators import __main__ as command_line
from tests.support.admin import PASSWORD, USERNAME, OperatorClient
from tests.support.records import dump_database


@pytest.fixture
def run_command(app, monkeypatch, database_url):
    """A function that runs the command line and types `passwords` at its prompts."""
    monkeypatch.setenv("DATABASE_URL", database_url)

    def run_main():
        try:
            command_line.main()
        except SystemExit as error:
            return error.code

    async def run_arguments(*arguments, passwords=(PASSWORD, PASSWORD)):
        typed_passwords = iter(passwords)
        monkeypatch.setattr(sys, "argv", ["operators", *arguments])
        monkeypatch.setattr(command_line, "getpass", lambda _: next(typed_passwords))
        return await asyncio.to_thread(run_main)

    return run_arguments


async def test_created_operator_can_sign_in(app, run_command):
    await run_command("create", "Kavya")
    client = OperatorClient(app)

    await client.sign_in("kavya")

    assert await client.is_signed_in()


async def test_password_is_stored_as_a_hash(context, run_command):
    await run_command("create", USERNAME)

    dump = await dump_database(context)
    assert "$scrypt$" in dump
    assert PASSWORD not in dump


@pytest.mark.parametrize(
    ("arguments", "passwords", "expected_text"),
    [
        (("create", "kavya"), ("short", "short"), "at least 12"),
        (("create", "kavya"), (PASSWORD, "another password"), "differ"),
        (("create", "two words"), (PASSWORD, PASSWORD), "username"),
        (("create", USERNAME), (PASSWORD, PASSWORD), "exists"),
        (("disable", "kavya"), (), "not found"),
    ],
)
async def test_invalid_command_names_the_cause(
    operator, run_command, arguments, passwords, expected_text
):
    assert expected_text in await run_command(*arguments, passwords=passwords)


@pytest.mark.parametrize("command", ["set-password", "sign-out", "disable"])
async def test_command_revokes_logins(operator, run_command, command):
    await run_command(command, USERNAME)

    assert not await operator.is_signed_in()


async def test_disabled_operator_cannot_sign_in(operator, run_command):
    await run_command("disable", USERNAME)

    assert (await operator.sign_in()).status_code == 400


async def test_new_password_enables_operator(operator, run_command):
    await run_command("disable", USERNAME)

    await run_command("set-password", USERNAME, passwords=["another password"] * 2)

    assert (await operator.sign_in(password="another password")).is_success


async def test_list_prints_each_operator(operator, run_command, capsys):
    await run_command("list")

    assert capsys.readouterr().out == f"{USERNAME}\tenabled\n"
