"""Sends Schemathesis's valid and invalid requests to every operation of the OpenAPI document."""

import asyncio
from random import Random

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from tests.support.chat import create_conversation, upload_media
from tests.support.factories import (
    accept_agreement,
    build_job_body,
    build_onboarding_body,
    build_profile_body,
    build_terms,
    create_application,
    create_draft,
    create_homeowner,
    create_job,
    create_professional,
    create_sent_agreement,
)
from tests.support.operations import list_operations
from tests.support.otp import PHONE_NUMBER

SEED = 1
EXAMPLES_PER_OPERATION = 12
REPLACEMENT_PROBABILITY = 0.8
# The collection that each field refers to. A path's `id` refers to the path's first segment.
COLLECTION_NAMES = {
    "applicationId": "applications",
    "jobId": "jobs",
    "mediaId": "media",
    "professionalId": "professionals",
    "targetUserId": "users",
    "userId": "users",
}


async def create_records(app, role):
    """Return a client of `role`, and the ids of the records that it can use, by collection."""
    homeowner, professional = await create_homeowner(app), await create_professional(app)
    client, other_client = (
        (homeowner, professional) if role == "homeowner" else (professional, homeowner)
    )
    jobs = [await create_job(homeowner) for _ in range(3)]
    applications = [await create_application(professional, job) for job in jobs[1:]]
    agreements = [await create_sent_agreement(homeowner, item) for item in applications]
    await accept_agreement(professional, agreements[1])
    agreements.append(await create_draft(homeowner, applications[0]))
    return client, {
        "agreements": [agreement["id"] for agreement in agreements],
        "applications": [application["id"] for application in applications],
        "conversations": [(await create_conversation(homeowner, professional))["id"]],
        "jobs": [job["id"] for job in jobs],
        "media": [(await upload_media(client))["id"]],
        "professionals": [professional.user_id],
        "users": [other_client.user_id, client.user_id],
    }


def build_valid_bodies():
    """Return bodies for the operations whose rules the OpenAPI document cannot express."""
    return {
        "POST /auth/otp/request": {"phone": PHONE_NUMBER},
        "POST /auth/otp/verify": {"phone": PHONE_NUMBER, "code": "123456"},
        "PUT /me/onboarding": build_onboarding_body(),
        "PUT /me/professional-profile": build_profile_body(),
        "POST /jobs": build_job_body(),
        "PUT /jobs/{id}": build_job_body(),
        "POST /agreements": {"terms": build_terms()},
        "PUT /agreements/{id}": {"terms": build_terms()},
        "POST /agreements/{id}/decline": {"reason": "pay_too_low"},
        "POST /reports": {"reason": "fraud"},
    }


def mix_valid_fields(generated_value, valid_value, random):
    """Replace most of the generated fields, so that the others reach the code after validation."""
    if not isinstance(valid_value, dict):
        return valid_value if random.random() < REPLACEMENT_PROBABILITY else generated_value
    if not isinstance(generated_value, dict):
        return generated_value
    return {
        name: mix_valid_fields(value, valid_value[name], random) if name in valid_value else value
        for name, value in generated_value.items()
    }


def insert_record_ids(case, record_ids, random):
    """Replace most of the generated ids, which would only ever reach a 404 response."""
    path_collection_names = COLLECTION_NAMES | {"id": case.path.split("/")[1]}
    for values, collection_names in [
        (case.path_parameters, path_collection_names),
        (case.query, COLLECTION_NAMES),
        (case.body, COLLECTION_NAMES),
    ]:
        for field_name, collection_name in collection_names.items():
            has_field = isinstance(values, dict) and field_name in values
            if has_field and random.random() < REPLACEMENT_PROBABILITY:
                values[field_name] = random.choice(record_ids[collection_name])


def send_generated_requests(operation, http_session, record_ids):
    """Return the status codes of the responses. A server error raises."""
    status_codes = []
    random = Random(SEED)
    valid_body = build_valid_bodies().get(operation.label, {})
    has_input = operation.path_parameters or operation.query or operation.body
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]

    @seed(SEED)
    @settings(
        max_examples=EXAMPLES_PER_OPERATION if has_input else 1,
        # Requests change the records, so Hypothesis could not replay one to shrink it.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in modes))
    def send_request(case):
        case.body = mix_valid_fields(case.body, valid_body, random)
        insert_record_ids(case, record_ids, random)
        response = case.call_and_validate(session=http_session, checks=[not_a_server_error])
        status_codes.append(response.status_code)

    send_request()
    return status_codes


@pytest.fixture
def http_session():
    with requests.Session() as session:
        # Ignore the environment's proxy settings.
        session.trust_env = False
        yield session


@pytest.fixture
def schema(app, server_port):
    schema = schemathesis.openapi.from_dict(app.openapi())
    schema.config.update(base_url=f"http://127.0.0.1:{server_port}")
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.mark.parametrize("role", ["homeowner", "professional"])
async def test_no_generated_request_causes_server_error(app, schema, http_session, role):
    client, record_ids = await create_records(app, role)

    for operation in list_operations(app):
        http_session.headers["Authorization"] = client.headers["Authorization"]
        status_codes = await asyncio.to_thread(
            send_generated_requests,
            schema[operation.path][operation.method],
            http_session,
            record_ids,
        )

        assert set(status_codes) - {401}, f"no request to {operation.name} was authenticated"
        if operation.method != "get" and min(status_codes) < 300:
            client, record_ids = await create_records(app, role)
