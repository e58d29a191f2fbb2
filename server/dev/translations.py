"""Builds the Chinese catalogs with Babel, so that gettext's system tools are not required.

A message belongs to panebook/<app>/locale if that directory exists and the message occurs only in
panebook/<app> and panebook/api/<app>. Every other message belongs to the top-level locale.
"""

from collections import defaultdict
from io import BytesIO
from pathlib import Path

from babel.messages import Catalog, Message
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po, write_po
from django.conf import settings

PACKAGE_DIRECTORY = settings.BASE_DIR / "panebook"
PO_SUBPATH = "zh_Hans/LC_MESSAGES/django.po"
PROJECT_PO_PATH = settings.BASE_DIR / "locale" / PO_SUBPATH
KEYWORDS = {
    **DEFAULT_KEYWORDS,
    "gettext_lazy": None,
    "gettext_noop": None,
    "ngettext_lazy": DEFAULT_KEYWORDS["ngettext"],
    "pgettext_lazy": DEFAULT_KEYWORDS["pgettext"],
}

# (msgid or its singular and plural, msgctxt)
MessageKey = tuple[str | tuple[str, ...], str | None]


class ChineseCatalog(Catalog):
    """Has no date or tool version in its header, so equal messages give equal files."""

    mime_headers = [  # type: ignore[override]
        ("Language", "zh_Hans"),
        ("Content-Type", "text/plain; charset=utf-8"),
        ("Plural-Forms", "nplurals=1; plural=0;"),
    ]


def build_catalogs() -> dict[Path, Catalog]:
    """Return the source's messages by .po path, with the translations that any .po file holds."""
    app_po_paths = [path / PO_SUBPATH for path in sorted(PACKAGE_DIRECTORY.glob("*/locale"))]
    catalogs: dict[Path, Catalog] = {
        po_path: ChineseCatalog("zh_Hans", header_comment="", fuzzy=False)
        for po_path in [PROJECT_PO_PATH, *app_po_paths]
    }
    stored_catalogs = [read_po(BytesIO(path.read_bytes())) for path in catalogs if path.exists()]
    for (message_id, context), po_paths in _extract_messages().items():
        stored_messages = (catalog.get(message_id, context) for catalog in stored_catalogs)
        translations = (
            stored.string for stored in stored_messages if stored and _is_translated(stored)
        )
        po_path = po_paths.pop() if len(po_paths) == 1 else PROJECT_PO_PATH
        catalogs[po_path].add(message_id, next(translations, ""), context=context)
    return catalogs


def list_untranslated_messages(catalogs: dict[Path, Catalog]) -> list[str]:
    return [
        f"{po_path.relative_to(settings.BASE_DIR)}: {message.id}"
        for po_path, catalog in catalogs.items()
        for message in catalog
        if not _is_translated(message)
    ]


def encode_catalogs(catalogs: dict[Path, Catalog]) -> dict[Path, bytes]:
    """Return the content of every .po and .mo file."""
    contents = {}
    for po_path, catalog in catalogs.items():
        po_file, mo_file = BytesIO(), BytesIO()
        write_po(po_file, catalog, width=0, sort_output=True)
        write_mo(mo_file, catalog)
        contents[po_path] = po_file.getvalue().strip() + b"\n"
        contents[po_path.with_suffix(".mo")] = mo_file.getvalue()
    return contents


def _is_translated(message: Message) -> bool:
    # An untranslated plural message holds a tuple of empty strings.
    return any(message.string or "")


def _extract_messages() -> dict[MessageKey, set[Path]]:
    """Return each source message with the .po paths of the apps that use it."""
    po_paths_by_key = defaultdict(set)
    for file_name, _, message_id, _, context in extract_from_dir(
        PACKAGE_DIRECTORY, keywords=KEYWORDS
    ):
        app_name = Path(file_name.removeprefix("api/")).with_suffix("").parts[0]
        locale_directory = PACKAGE_DIRECTORY / app_name / "locale"
        po_path = locale_directory / PO_SUBPATH if locale_directory.exists() else PROJECT_PO_PATH
        po_paths_by_key[message_id, context].add(po_path)
    return po_paths_by_key
