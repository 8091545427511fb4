"""Runs the shell blocks under "Backup" and "Restore" in docs/deployment.md."""

import os
import re
import subprocess
from uuid import uuid4

import pytest

from deployment_tests.support.api import ApiServer
from deployment_tests.support.scenarios import complete_hire
from dev.database import create_database_if_absent, drop_database, replace_database_name
from dev.sample_media import generate_pdf
from dev.settings import SERVER_DIRECTORY
from tests.support.chat import create_conversation, upload_media
from tests.support.sockets import open_socket

MANUAL_PATH = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


def run_documented_commands(heading, directory, environment):
    script = re.search(rf"### {heading}\n.*?```sh\n(.*?)```", MANUAL_PATH.read_text(), re.DOTALL)[1]
    subprocess.run(["sh", "-ec", script], cwd=directory, env=os.environ | environment, check=True)


@pytest.fixture
async def empty_environment(tmp_path_factory, environment, database_url):
    """The deployment's environment, with a database without tables and an empty directory."""
    empty_url = replace_database_name(database_url, f"aangan_restored_{uuid4().hex[:12]}")
    await create_database_if_absent(empty_url)
    data_directory = tmp_path_factory.mktemp("restored")
    yield environment | {"DATABASE_URL": empty_url, "DATA_DIRECTORY": str(data_directory)}
    await drop_database(empty_url)


async def test_backup_restores_agreement_chat_and_media(
    tmp_path, api, environment, empty_environment, homeowner, professional
):
    agreement = await complete_hire(homeowner, professional)
    conversation = await create_conversation(homeowner, professional)
    document = generate_pdf("House rules")
    media = await upload_media(homeowner, "document", document)
    async with open_socket(api.port, homeowner) as socket:
        message = await socket.send_message(conversation, type="document", mediaId=media["id"])

    run_documented_commands("Backup", tmp_path, environment)
    run_documented_commands("Restore", tmp_path, empty_environment)

    async with ApiServer(tmp_path, empty_environment) as restored_api:
        client = restored_api.create_client(professional)
        assert await client.get_json(f"/agreements/{agreement['id']}") == agreement
        assert message in await client.list_items(f"/conversations/{conversation['id']}/messages")
        assert (await client.get(f"/media/{media['id']}")).content == document
