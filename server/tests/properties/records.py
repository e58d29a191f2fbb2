from decimal import Decimal

BILLED_STATUSES = ["confirmed", "completed"]


def filter_records(records, **fields):
    """Return the JSON records whose fields have the given value, or one of a list of values."""
    allowed_values = {
        name: value if isinstance(value, list) else [value] for name, value in fields.items()
    }
    return [
        record
        for record in records
        if all(record[name] in values for name, values in allowed_values.items())
    ]


def sum_field(records, field_name, **fields):
    return sum(Decimal(record[field_name]) for record in filter_records(records, **fields))


def read_decimals(record, *field_names):
    return [Decimal(record[field_name]) for field_name in field_names]
