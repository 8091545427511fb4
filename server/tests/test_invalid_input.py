"""Sends invalid values to every field of every operation in the OpenAPI document."""

import json
import math
from uuid import uuid4

import pytest

from aangan.error_handlers import MAX_REPORTED_ERRORS
from tests.support.clients import parse_error
from tests.support.factories import build_profile_body
from tests.support.operations import PROFESSIONAL_OPERATIONS, list_field_paths, list_operations
from tests.support.requests import parse_invalid_fields


@pytest.fixture
def call_operation(homeowner, professional):
    async def send_request(operation, *, content=None, query=""):
        client = professional if operation.name in PROFESSIONAL_OPERATIONS else homeowner
        return await client.request(
            operation.method,
            f"{operation.build_path(uuid4())}?{query}",
            content=content,
            headers={"Content-Type": "application/json"},
        )

    return send_request


def list_json_operations(app):
    return [operation for operation in list_operations(app) if operation.body_schema]


def build_nested_body(field_path, value):
    for key in reversed(field_path):
        value = [value] if key == 0 else {key: value}
    return value


@pytest.mark.parametrize(
    "value",
    [
        pytest.param("Twenty characters and a \x00 123456", id="nul"),
        pytest.param("Twenty characters and a \ud83d 123456", id="lone_surrogate"),
        pytest.param("9" * 5000, id="long_text"),
        pytest.param(math.nan, id="nan"),
        pytest.param(math.inf, id="infinity"),
        pytest.param(10**400, id="large_integer"),
    ],
)
async def test_every_body_field_rejects_invalid_value(app, call_operation, value):
    for operation in list_json_operations(app):
        for field_path in list_field_paths(app, operation.body_schema):
            field_name = ".".join(map(str, field_path))
            content = json.dumps(build_nested_body(field_path, value))

            response = await call_operation(operation, content=content)

            assert response.status_code == 422, (operation.name, field_name)
            assert field_name in response.json()["fieldErrors"], operation.name


@pytest.mark.parametrize("encoded_value", ["a%00b", "%ED%A0%BD", "nan", "1e999"])
async def test_every_query_parameter_rejects_invalid_value(app, call_operation, encoded_value):
    for operation in list_operations(app):
        for name in operation.query_parameter_names:
            response = await call_operation(operation, query=f"{name}={encoded_value}")

            assert response.is_client_error, (operation.name, name)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b'{"note": "cut sh', id="truncated"),
        pytest.param(b'{"note": "\xff"}', id="invalid_utf8"),
        pytest.param(b'"text"', id="not_an_object"),
        pytest.param(b"[" * 50_000 + b"]" * 50_000, id="deeply_nested"),
    ],
)
async def test_every_operation_rejects_malformed_body(app, call_operation, content):
    for operation in list_json_operations(app):
        response = await call_operation(operation, content=content)

        assert response.is_client_error, operation.name
        assert response.json()["code"] == "validation_failed", operation.name


async def test_every_operation_rejects_oversized_body(app, call_operation):
    content = json.dumps({"note": "a" * 1_000_000})

    for operation in list_json_operations(app):
        response = await call_operation(operation, content=content)

        assert parse_error(response) == (413, "validation_failed"), operation.name


async def test_oversized_body_without_content_length_is_rejected(anonymous_client):
    async def generate_chunks():
        for _ in range(1000):
            yield b" " * 1000

    response = await anonymous_client.post("/auth/otp/request", content=generate_chunks())

    assert parse_error(response) == (413, "validation_failed")


async def test_validation_error_reports_limited_number_of_fields(professional):
    body = build_profile_body(skills=[""] * 60)

    response = await professional.put("/me/professional-profile", json=body)

    assert len(parse_invalid_fields(response)) == MAX_REPORTED_ERRORS


async def test_unknown_path_returns_error_body(anonymous_client):
    assert parse_error(await anonymous_client.get("/unknown")) == (404, "not_found")
