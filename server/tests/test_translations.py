import re

import pytest

from dev.translations import build_catalogs, encode_catalogs, list_untranslated_messages
from tests.support.api_client import ApiClient, ApiError

UPDATE_HINT = "run: manage.py update_translations --settings=dev.settings"


@pytest.fixture(scope="module")
def catalogs():
    return build_catalogs()


def find_placeholders(text_or_plural_forms):
    return set(re.findall(r"%\(\w+\)\w|\{[^{}]*\}", "".join(text_or_plural_forms)))


def test_every_source_message_is_translated(catalogs):
    assert list_untranslated_messages(catalogs) == [], UPDATE_HINT


def test_po_and_mo_files_match_the_source(catalogs):
    stale_paths = [
        path
        for path, content in encode_catalogs(catalogs).items()
        if not path.exists() or path.read_bytes() != content
    ]

    assert stale_paths == [], UPDATE_HINT


def test_translations_keep_their_placeholders(catalogs):
    mismatched_ids = [
        message.id
        for catalog in catalogs.values()
        for message in catalog
        if message.string and find_placeholders(message.id) != find_placeholders(message.string)
    ]

    assert mismatched_ids == []


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("zh", "不能停用最后一个仓库。"),
        ("zh-CN", "不能停用最后一个仓库。"),
        ("fr", "The last warehouse cannot be archived."),
    ],
)
def test_accept_language_selects_the_message(shop, language, expected_message):
    client = ApiClient(shop.owner.token, **{"Accept-Language": language})

    with pytest.raises(ApiError, match=expected_message):
        client.delete(f"/warehouses/{shop.warehouse['id']}")
