from tests.support.chat import request_report
from tests.support.clients import parse_success
from tests.support.factories import (
    accept_agreement,
    create_application,
    create_job,
    create_sent_agreement,
)


async def complete_hire(homeowner, professional):
    """Return the signed agreement for a new job."""
    application = await create_application(professional, await create_job(homeowner))
    return await accept_agreement(professional, await create_sent_agreement(homeowner, application))


async def create_report(reporter, target):
    return parse_success(await request_report(reporter, target))
