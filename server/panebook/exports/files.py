from dataclasses import dataclass

# Three bytes per Chinese character keep a name below the 255 bytes of a phone's file system.
MAX_NAME_PART_LENGTH = 40


@dataclass(frozen=True)
class ExportFile:
    name: str
    mime_type: str
    content: bytes


def build_file_name(*parts: object, extension: str) -> str:
    """Join parts with single spaces, shortening each to MAX_NAME_PART_LENGTH."""
    words = (word for part in parts for word in str(part)[:MAX_NAME_PART_LENGTH].split())
    return f"{' '.join(words)}.{extension}"
