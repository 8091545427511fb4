"""Access control for every operation in the OpenAPI document."""

from uuid import uuid4

import pytest

from tests.support.factories import (
    build_job_body,
    build_terms,
    create_application,
    create_homeowner,
    create_professional,
    offset_location,
    sign_in,
)
from tests.support.operations import (
    HOMEOWNER_OPERATIONS,
    PROFESSIONAL_OPERATIONS,
    list_operations,
)

PUBLIC_OPERATIONS = {"get_health", "request_otp", "verify_otp"}
PRE_ONBOARDING_OPERATIONS = {"get_user", "complete_onboarding", "register_device_token"}
HIRING_TAGS = {
    "agreements",
    "applications",
    "hiring",
    "jobs",
    "notifications",
    "professionals",
    "references",
    "timetable",
    "users",
}


def get_record_id(operation, agreement):
    record_ids = {
        "agreements": agreement["id"],
        "applications": agreement["applicationId"],
        "jobs": agreement["jobId"],
        "professionals": agreement["professional"]["id"],
    }
    return record_ids.get(operation.path.split("/")[1], uuid4())


def build_body(operation, agreement):
    """Return a valid body for each operation that validates it before checking access."""
    terms = build_terms()
    bodies = {
        "create_application": {},
        "create_draft": {
            "id": str(uuid4()),
            "applicationId": agreement["applicationId"],
            "terms": terms,
        },
        "create_reference": {"tags": [], "wouldWorkAgain": True},
        "decline_agreement": {"reason": "pay_too_low"},
        "end_agreement": {"endDate": terms["startDate"], "reason": "moving"},
        "invite_professional": {"professionalId": agreement["professional"]["id"]},
        "update_draft": {"terms": terms},
        "update_job": build_job_body(),
    }
    return bodies.get(operation.name)


async def assert_operations_refused(client, operations, agreement, expected_code):
    """Call each operation on the records of `agreement`, and compare its error code."""
    assert operations
    error_codes = {}
    for operation in operations:
        path = operation.build_path(get_record_id(operation, agreement))
        body = build_body(operation, agreement)
        response = await client.request(operation.method, path, json=body)
        error_codes[operation.name] = response.json()["code"] if response.is_error else None
    assert error_codes == dict.fromkeys(error_codes, expected_code)


def list_hiring_operations(app, excluded_names):
    return [
        operation
        for operation in list_operations(app)
        if operation.tag in HIRING_TAGS and operation.name not in excluded_names
    ]


async def test_private_operations_refuse_anonymous_caller(app, anonymous_client, sent_agreement):
    operations = [item for item in list_operations(app) if item.name not in PUBLIC_OPERATIONS]

    await assert_operations_refused(
        anonymous_client, operations, sent_agreement, "not_authenticated"
    )


async def test_operations_require_onboarding(app, sent_agreement):
    new_user = await sign_in(app)
    operations = list_hiring_operations(app, excluded_names=PRE_ONBOARDING_OPERATIONS)

    await assert_operations_refused(new_user, operations, sent_agreement, "onboarding_required")


async def test_homeowner_operations_refuse_professional(app, professional, sent_agreement):
    operations = [item for item in list_operations(app) if item.name in HOMEOWNER_OPERATIONS]

    await assert_operations_refused(professional, operations, sent_agreement, "wrong_role")


async def test_professional_operations_refuse_homeowner(app, homeowner, sent_agreement):
    operations = [item for item in list_operations(app) if item.name in PROFESSIONAL_OPERATIONS]

    await assert_operations_refused(homeowner, operations, sent_agreement, "wrong_role")


async def test_role_tables_name_existing_operations(app):
    operation_names = {operation.name for operation in list_operations(app)}

    assert operation_names >= HOMEOWNER_OPERATIONS | PROFESSIONAL_OPERATIONS


@pytest.mark.parametrize(
    ("create_caller", "other_role_operations"),
    [
        pytest.param(create_homeowner, PROFESSIONAL_OPERATIONS, id="homeowner"),
        pytest.param(create_professional, {"invite_professional", "renew_job"}, id="professional"),
    ],
)
async def test_id_operations_refuse_unrelated_user(
    app, sent_agreement, create_caller, other_role_operations
):
    caller = await create_caller(app, location=offset_location(north_km=100))
    operations = list_hiring_operations(app, excluded_names=other_role_operations)
    id_operations = [operation for operation in operations if "{" in operation.path]

    await assert_operations_refused(caller, id_operations, sent_agreement, "not_found")


async def test_application_and_agreement_operations_refuse_other_applicant(
    app, job, sent_agreement
):
    other_applicant = await create_professional(app)
    await create_application(other_applicant, job)
    path_prefixes = ("/applications", "/agreements")
    operations = [item for item in list_operations(app) if item.path.startswith(path_prefixes)]

    await assert_operations_refused(other_applicant, operations, sent_agreement, "not_found")


async def test_job_owner_operations_refuse_applicant(app, professional, sent_agreement):
    names = {"close_job", "list_job_applications", "mark_applications_read", "update_job"}
    operations = [item for item in list_operations(app) if item.name in names]

    await assert_operations_refused(professional, operations, sent_agreement, "not_found")


@pytest.mark.parametrize("create_caller", [create_homeowner, create_professional])
async def test_own_lists_omit_records_of_other_users(app, sent_agreement, create_caller):
    caller = await create_caller(app)

    for path in ["/me/jobs", "/me/applications", "/me/agreements", "/notifications"]:
        assert await caller.list_items(path) == [], path
