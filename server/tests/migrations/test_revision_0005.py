from sqlalchemy import select

from aangan.auth.activity import is_account_idle
from aangan.models import Report, User
from tests.support.records import execute_statement


async def test_old_accounts_are_not_idle(context):
    async with context.session_factory() as session:
        users = await session.scalars(select(User))

        assert [is_account_idle(user) for user in users] == [False, False]


async def test_old_report_gets_phone_hash_of_its_target(context):
    result = await execute_statement(context, select(Report.target_phone_hash))

    assert result.scalar_one() == "homeowner"


async def test_old_evidence_is_shown(context, operator):
    report_id = (await execute_statement(context, select(Report.id))).scalar_one()

    assert "Pay a fee" in await operator.get_html(f"/report/details/{report_id}")
