import subprocess

import pytest

from deployment_tests.support.api import SERVE_COMMAND, ApiServer
from dev.sample_media import generate_pdf
from tests.support.chat import request_upload
from tests.support.clients import parse_error
from tests.support.database_faults import fail_inserts
from tests.support.factories import build_job_body

VOLUME_BYTES = 1024 * 1024
# Runs a command with a small tmpfs at DATA_DIRECTORY, in a mount namespace of its own.
SMALL_VOLUME_PREFIX = [
    *("unshare", "--map-root-user", "--mount", "sh", "-c"),
    f'mount -t tmpfs -o size={VOLUME_BYTES} tmpfs "$DATA_DIRECTORY" && exec "$@"',
    "sh",
]


@pytest.fixture
def small_volume_environment(tmp_path_factory, environment):
    environment = environment | {"DATA_DIRECTORY": str(tmp_path_factory.mktemp("volume"))}
    result = subprocess.run(
        [*SMALL_VOLUME_PREFIX, "true"], env=environment, capture_output=True, text=True
    )
    if result.returncode:
        pytest.skip(f"This system does not permit a private tmpfs: {result.stderr}")
    return environment


async def test_full_media_volume_refuses_only_uploads_that_do_not_fit(
    tmp_path, small_volume_environment, homeowner
):
    document = generate_pdf("Reference letter")
    command = [*SMALL_VOLUME_PREFIX, *SERVE_COMMAND]
    async with ApiServer(tmp_path, small_volume_environment, command=command) as server:
        client = server.create_client(homeowner)

        response = await request_upload(client, "document", document + bytes(VOLUME_BYTES))

        assert parse_error(response) == (507, "storage_full")
        assert (await request_upload(client, "document", document)).status_code == 201


async def test_full_database_disk_refuses_write_until_space_is_free(database_url, homeowner):
    body = build_job_body()

    async with fail_inserts(database_url, "jobs", "disk_full"):
        assert parse_error(await homeowner.post("/jobs", json=body)) == (507, "storage_full")

    assert (await homeowner.post("/jobs", json=body)).status_code == 201
