from typing import NamedTuple

import yaml
from django.conf import settings

DOCUMENT = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_bytes())


class Input(NamedTuple):
    # "path", "header", "query", "form" or "json"
    location: str
    # The keys and list indexes that lead to the value.
    keys: tuple
    schema: dict
    is_required: bool


def list_inputs(endpoint):
    method, path = endpoint.operation.split()
    operation = DOCUMENT["paths"][path][method.lower()]
    for parameter in operation.get("parameters", []):
        # A repeated query parameter is tested with one item.
        schema = parameter["schema"].get("items", parameter["schema"])
        yield Input(parameter["in"], (parameter["name"],), schema, parameter.get("required", False))
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        location = "json" if media_type == "application/json" else "form"
        yield from _list_nested_inputs(location, (), _resolve_reference(content["schema"]))


def _list_nested_inputs(location, parent_keys, parent):
    children = {0: parent["items"]} if "items" in parent else parent.get("properties", {})
    for key, child in children.items():
        keys, schema = (*parent_keys, key), _resolve_reference(child)
        yield Input(location, keys, schema, key in parent.get("required", []))
        yield from _list_nested_inputs(location, keys, schema)


def _resolve_reference(schema):
    [schema] = schema.get("allOf", [schema])
    if "$ref" not in schema:
        return schema
    return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
