from datetime import timedelta

import pytest

from aangan.media.tasks import delete_unused_media
from aangan.moderation.tasks import delete_expired_reports
from aangan.outbox.tasks import deliver_mails
from tests.support.chat import list_stored_files, request_report, set_photo
from tests.support.clients import parse_success
from tests.support.records import dump_database
from tests.support.requests import delete_account


@pytest.mark.parametrize(("age_days", "is_retained"), [(179, True), (180, False)])
async def test_evidence_outlives_account_for_180_days(
    context, settings, clock, homeowner, professional, age_days, is_retained
):
    await set_photo(professional)
    parse_success(await request_report(homeowner, professional))
    await deliver_mails(context)
    await delete_account(professional)
    clock.shift(timedelta(days=age_days))

    await delete_expired_reports(context)
    await delete_unused_media(context)

    assert ("Lakshmi Gowda" in await dump_database(context)) == is_retained
    assert bool(list_stored_files(settings)) == is_retained
