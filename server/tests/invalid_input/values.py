"""Values by OpenAPI format or type."""

OMITTED = "<omitted>"
UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"

INVALID_VALUES = {
    "array": ["x", [None]],
    "binary": [],
    "boolean": ["x"],
    "date": ["x", "2027-02-30"],
    "date-time": ["x", "2027-02-30T00:00:00Z"],
    "decimal": ["x", "NaN", "1e999999", "1e-999999", "-1000000000000"],
    "email": ["x", "mei@example.com\r\nBcc: wei@example.com"],
    "enum": ["x"],
    "integer": ["x", 1.5, -1, 10**30],
    "object": ["x"],
    "string": ["a\x00b"],
    "uuid": ["x"],
}

# The schema allows these, although an endpoint may refuse them.
EXTREME_VALUES = {
    "array": [[]],
    "binary": ["", "\x00"],
    "boolean": [True, False],
    "date": ["0001-01-01", "2000-01-01", "2099-12-31", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00Z",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59.999999Z",
        "9999-12-31T23:59:59-23:59",
    ],
    "decimal": ["0", "-1", "999999999.99"],
    "email": ["mei@玻璃.example"],
    "enum": [],
    "integer": [1],
    "object": [{}],
    "string": [" ", "%s {0} \\ ' \" <b> ../ \r\n 玻璃 🪟"],
    "uuid": [UNKNOWN_ID],
}


def list_invalid_values(input):
    values = list(INVALID_VALUES[_get_kind(input.schema)])
    if "maxLength" in input.schema:
        values.append("x" * (input.schema["maxLength"] + 1))
    if input.is_required and input.location != "path":
        values.append(OMITTED)
    if input.location == "json":
        values.append({"x": {}} if input.schema["type"] == "array" else [{}])
        if not input.schema.get("nullable"):
            values.append(None)
    return values


def list_extreme_values(input):
    schema = input.schema
    values = [*EXTREME_VALUES[_get_kind(schema)], *schema.get("enum", [])]
    if "maximum" in schema:
        values.append(schema["maximum"])
    if schema.get("nullable"):
        values.append(None)
    return values


def _get_kind(schema):
    return "enum" if "enum" in schema else schema.get("format", schema["type"])
