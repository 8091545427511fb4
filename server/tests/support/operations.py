"""Reads the API's operations from its OpenAPI document, so that no new route escapes a test."""

import re
from typing import NamedTuple

# Operations that only one role, or one party to a record, may call.
HOMEOWNER_OPERATIONS = {
    "create_draft",
    "create_job",
    "delete_draft",
    "invite_professional",
    "reject_application",
    "renew_job",
    "search_professionals",
    "send_agreement",
    "shortlist_application",
    "update_draft",
    "withdraw_agreement",
}
PROFESSIONAL_OPERATIONS = {
    "accept_agreement",
    "create_application",
    "decline_agreement",
    "get_job_feed",
    "get_kyc_status",
    "get_profile",
    "start_kyc_attempt",
    "update_profile",
    "update_profile_settings",
    "withdraw_application",
}


class Operation(NamedTuple):
    name: str
    method: str
    path: str
    tag: str
    query_parameter_names: list[str]
    body_schema: dict | None

    def build_path(self, record_id):
        return re.sub(r"\{\w+\}", str(record_id), self.path)


def list_operations(app):
    return [
        parse_operation(method, path, definition)
        for path, definitions in app.openapi()["paths"].items()
        for method, definition in definitions.items()
    ]


def parse_operation(method, path, definition):
    parameters = definition.get("parameters", [])
    content = definition.get("requestBody", {}).get("content", {})
    return Operation(
        name=definition["operationId"],
        method=method,
        path=path,
        tag=definition["tags"][0],
        query_parameter_names=[item["name"] for item in parameters if item["in"] == "query"],
        body_schema=content.get("application/json", {}).get("schema"),
    )


def list_field_paths(app, schema):
    """Return the path of each scalar in `schema`, such as `("schedule", "days", 0)`."""
    if "$ref" in schema:
        schema_name = schema["$ref"].rpartition("/")[2]
        return list_field_paths(app, app.openapi()["components"]["schemas"][schema_name])
    if "anyOf" in schema:
        return list_field_paths(app, schema["anyOf"][0])
    if "items" in schema:
        return [(0, *path) for path in list_field_paths(app, schema["items"])]
    if "properties" in schema:
        return [
            (name, *path)
            for name, property_schema in schema["properties"].items()
            for path in list_field_paths(app, property_schema)
        ]
    return [()]
