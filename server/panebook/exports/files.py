from dataclasses import dataclass
from typing import IO

# Three bytes per Chinese character keep a name below the 255 bytes of a phone's file system.
MAX_NAME_PART_LENGTH = 40


@dataclass(frozen=True)
class ExportFile:
    name: str
    mime_type: str
    # An open file, which complete_export closes, suits content that is too large for memory.
    content: bytes | IO[bytes]


def build_file_name(*parts: object, extension: str) -> str:
    """Join parts with single spaces, shortening each to MAX_NAME_PART_LENGTH."""
    words = (word for part in parts for word in str(part)[:MAX_NAME_PART_LENGTH].split())
    return f"{' '.join(words)}.{extension}"
