from collections.abc import Callable

from panebook.api.core.json import JsonObject
from panebook.api.core.records import RecordSerializer, serialize_record
from panebook.companies.selectors import RecordT
from panebook.companies.writes import WriteContext


def remove_and_serialize(
    write_context: WriteContext,
    record: RecordT,
    remove_record: Callable[[WriteContext, RecordT], bool],
    serializer_class: type[RecordSerializer],
) -> JsonObject:
    """Call remove_record. Return the archived record, or the last state of a deleted one."""
    last_state = serialize_record(serializer_class, record, write_context.member)
    is_deleted = remove_record(write_context, record)
    if is_deleted:
        return last_state
    return serialize_record(serializer_class, record, write_context.member)
