from tests.support.database_faults import terminate_connections


async def test_closed_idle_connection_is_replaced_without_error(database_url, homeowner):
    await terminate_connections(database_url)

    assert (await homeowner.get("/me")).status_code == 200
