from sqlalchemy import select
from websockets.asyncio.client import connect

from aangan.models import Message, MessageType
from dev.seed import seed_database
from dev.token_adapter import QueryTokenMiddleware
from tests.support.chat import upload_media
from tests.support.clients import ApiClient
from tests.support.records import execute_statement
from tests.support.sockets import SocketClient, serve_app


def add_query_token(url, client):
    return f"{url}?accessToken={client.headers['Authorization'].removeprefix('Bearer ')}"


async def test_seed_data_has_every_message_type(context):
    await seed_database(context.settings)

    result = await execute_statement(context, select(Message.type))

    assert set(result.scalars()) == set(MessageType)


async def test_query_token_downloads_only_through_adapter(app, homeowner):
    url = add_query_token((await upload_media(homeowner))["url"], homeowner)

    assert (await ApiClient(QueryTokenMiddleware(app)).get(url)).status_code == 200
    assert (await ApiClient(app).get(url)).status_code == 401


async def test_query_token_opens_socket_through_adapter(app, homeowner, conversation):
    async with (
        serve_app(QueryTokenMiddleware(app)) as port,
        connect(add_query_token(f"ws://127.0.0.1:{port}/ws", homeowner), proxy=None) as connection,
    ):
        ack = await SocketClient(connection).send_message(conversation)

    assert ack["senderId"] == homeowner.user_id
