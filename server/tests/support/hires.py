"""Creates, ends and reviews hires through the API."""

from datetime import timedelta

from aangan.clock import get_current_date_in_india
from tests.support.clients import parse_success
from tests.support.factories import (
    accept_agreement,
    create_application,
    create_job,
    create_sent_agreement,
)


def format_date(day_offset):
    return (get_current_date_in_india() + timedelta(days=day_offset)).isoformat()


async def create_offer(homeowner, professional, **terms):
    application = await create_application(professional, await create_job(homeowner))
    return await create_sent_agreement(homeowner, application, **terms)


async def create_hire(homeowner, professional, **terms):
    offer = await create_offer(homeowner, professional, **terms)
    return await accept_agreement(professional, offer)


async def request_ending(client, agreement, day_offset=0):
    body = {"endDate": format_date(day_offset), "reason": "moving"}
    return await client.post(f"/agreements/{agreement['id']}/end", json=body)


async def end_agreement(client, agreement, day_offset=0):
    return parse_success(await request_ending(client, agreement, day_offset))


async def request_reference(author, agreement, tags=(), *, would_work_again=True):
    body = {"tags": tags, "wouldWorkAgain": would_work_again}
    return await author.post(f"/agreements/{agreement['id']}/references", json=body)


async def write_reference(author, agreement, tags=(), **options):
    return parse_success(await request_reference(author, agreement, tags, **options))


async def get_reference_status(client, agreement):
    return await client.get_json(f"/agreements/{agreement['id']}/references")
