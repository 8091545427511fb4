"""The `PUSH_SENDER` of the deployment, which passes its pushes to the test through a file."""

import os

import aiofiles


class FilePushSender:
    async def register_token(self, token, platform):
        pass

    async def send_push(self, token, platform, payload):
        async with aiofiles.open(os.environ["PUSH_LOG_PATH"], "a") as log_file:
            await log_file.write(f"{token} {payload.data['id']}\n")
