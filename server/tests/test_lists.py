"""Paging and query counts of the list operations."""

import base64
import json
from uuid import UUID, uuid4

import pytest

from aangan.agreements.schemas import AgreementTerms
from aangan.clock import get_current_time
from aangan.models import Agreement, Application, Notification
from aangan.pagination import PAGE_SIZE
from tests.support.factories import build_terms
from tests.support.records import (
    build_job_record,
    build_profile_record,
    capture_statements,
    insert_records,
)
from tests.support.requests import list_ids, parse_invalid_fields

CHRONOLOGICAL_LISTS = [
    "/me/jobs",
    "/me/applications",
    "/me/agreements",
    "/jobs/{id}/applications",
    "/notifications",
]
NEARBY_LISTS = ["/jobs", "/professionals"]
ALL_LISTS = CHRONOLOGICAL_LISTS + NEARBY_LISTS
RECORD_ID = str(UUID(int=1))


@pytest.fixture
def client(path_template, homeowner, professional):
    return professional if path_template in ["/jobs", "/me/applications"] else homeowner


@pytest.fixture
def path(path_template, job):
    return path_template.format(id=job["id"])


@pytest.fixture
def add_list_items(context, homeowner, professional, job):
    """Return a function that adds items to every list, all with the same `created_at`."""

    async def insert_items(item_count):
        created_at = get_current_time()
        jobs = [build_job_record(homeowner) for _ in range(item_count)]
        profiles = [build_profile_record() for _ in range(item_count)]
        applicants = [build_application(UUID(job["id"]), item.user_id) for item in profiles]
        applications = [build_application(item.id, UUID(professional.user_id)) for item in jobs]
        drafts = [build_draft(homeowner, applicant) for applicant in applicants]
        notifications = [build_notification(homeowner, applicant) for applicant in applicants]
        await insert_records(context, profiles)
        for records in [jobs, applicants, applications, drafts, notifications]:
            for record in records:
                record.created_at = created_at
            await insert_records(context, records)

    return insert_items


def build_application(job_id, professional_id):
    return Application(
        id=uuid4(), job_id=job_id, professional_id=professional_id, note="", distance_km=1
    )


def build_draft(homeowner, application):
    return Agreement(
        application_id=application.id,
        hire_id=application.id,
        job_id=application.job_id,
        homeowner_id=UUID(homeowner.user_id),
        professional_id=application.professional_id,
        job_title="Cook for a family of four",
        job_category="cook",
        **AgreementTerms.model_validate(build_terms()).model_dump(by_alias=False),
    )


def build_notification(homeowner, application):
    return Notification(
        user_id=UUID(homeowner.user_id),
        kind="application",
        actor_id=application.professional_id,
        job_id=application.job_id,
    )


def encode_key(key):
    return base64.urlsafe_b64encode(json.dumps(key).encode()).decode()


async def count_statements(client, path):
    with capture_statements() as statements:
        await client.get_json(path)
    return len(statements)


@pytest.mark.parametrize("path_template", ALL_LISTS)
async def test_pages_hold_each_tied_item_once(client, path, add_list_items):
    initial_count = len(await list_ids(client, path))
    await add_list_items(2 * PAGE_SIZE + 1)

    item_ids = await list_ids(client, path)

    assert len(item_ids) == len(set(item_ids)) == initial_count + 2 * PAGE_SIZE + 1


@pytest.mark.parametrize("path_template", ALL_LISTS)
async def test_query_count_does_not_grow_with_item_count(client, path, add_list_items):
    await add_list_items(1)
    initial_count = await count_statements(client, path)
    await add_list_items(10)

    assert await count_statements(client, path) == initial_count > 0


@pytest.mark.parametrize("path_template", ALL_LISTS)
async def test_list_rejects_invalid_cursor(client, path):
    invalid_sort_keys = [None, -1, "NaN", "2027-01-01T00:00:00", "0001-01-01T00:00:00+05:30"]
    cursors = ["", "undefined", "कर्सर", encode_key([1.5]), encode_key([1.5, "not-a-uuid"])]
    cursors += [encode_key([sort_key, RECORD_ID]) for sort_key in invalid_sort_keys]

    for cursor in cursors:
        response = await client.get(path, params={"cursor": cursor})

        assert parse_invalid_fields(response) == ["cursor"], cursor


async def test_full_last_page_has_no_cursor(context, homeowner):
    await insert_records(context, [build_job_record(homeowner) for _ in range(PAGE_SIZE)])

    page = await homeowner.get_json("/me/jobs")

    assert (len(page["items"]), page["nextCursor"]) == (PAGE_SIZE, None)


async def test_new_item_does_not_shift_next_page(context, homeowner, job):
    await insert_records(context, [build_job_record(homeowner) for _ in range(PAGE_SIZE)])
    first_page = await homeowner.get_json("/me/jobs")
    await insert_records(context, [build_job_record(homeowner)])

    second_page = await homeowner.get_json("/me/jobs", cursor=first_page["nextCursor"])

    assert [item["id"] for item in second_page["items"]] == [job["id"]]
