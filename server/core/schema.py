"""Postprocessing hooks for the OpenAPI schema."""

from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "detail": {"type": "string"},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
    "required": ["code", "detail"],
}


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every response property as required: a response sends null, and omits nothing."""
    for name, component in result["components"].get("schemas", {}).items():
        if not name.endswith("Request") and "properties" in component:
            component["required"] = sorted(component["properties"])
    return result


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    result["components"].setdefault("schemas", {})["Error"] = ERROR_SCHEMA
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
            }
    return result
