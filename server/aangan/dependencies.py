from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_client_ip_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""


ClientIpAddress = Annotated[str, Depends(get_client_ip_address)]


async def get_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]
