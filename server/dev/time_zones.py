"""Builds the app's time zone list from tzdata and the Unicode CLDR names that Babel includes.

Hermes has no Intl.supportedValuesOf, and Intl has no names of cities.
"""

import json
from datetime import datetime, timedelta
from importlib.resources import files
from typing import Any
from zoneinfo import ZoneInfo

import tzdata
from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location, get_timezone_name
from django.conf import settings

TIME_ZONES_PATH = settings.BASE_DIR.parent / "src/i18n/timeZones.json"
LANGUAGES = ["en", "zh"]
# China's time is known by a city that CLDR does not name.
EXTRA_KEYWORDS = {"Asia/Shanghai": ["Beijing", "北京时间"]}


def encode_time_zones() -> str:
    """Return a JSON array with one zone per line, ordered by offsetMinutes and id."""
    zones = sorted(
        (_build_zone(zone_id, country_code) for zone_id, country_code in _list_zones()),
        key=lambda zone: (zone["offsetMinutes"], zone["id"]),
    )
    lines = (json.dumps(zone, ensure_ascii=False, separators=(",", ":")) for zone in zones)
    return "[\n" + ",\n".join(lines) + "\n]\n"


def _list_zones() -> list[tuple[str, str]]:
    """Return the (zone_id, country_code) pairs of zone.tab."""
    lines = (files(tzdata) / "zoneinfo/zone.tab").read_text(encoding="utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return [(row[2], row[0]) for row in rows]


def _build_zone(zone_id: str, country_code: str) -> dict[str, Any]:
    # ZoneInfo(zone_id) would prefer the operating system's database to the locked package.
    with (files(tzdata) / "zoneinfo" / zone_id).open("rb") as zone_file:
        zone = ZoneInfo.from_file(zone_file, key=zone_id)
    country_names = [Locale(language).territories[country_code] for language in LANGUAGES]
    return {
        "id": zone_id,
        "aliases": _list_aliases(zone_id),
        "offsetMinutes": _get_standard_offset(zone) // timedelta(minutes=1),
        "city": {
            language: get_timezone_location(zone, locale=language, return_city=True)
            for language in LANGUAGES
        },
        "name": {language: get_timezone_name(zone, locale=language) for language in LANGUAGES},
        "keywords": country_names + EXTRA_KEYWORDS.get(zone_id, []),
    }


def _list_aliases(zone_id: str) -> list[str]:
    """Return the other ids that a device can report for zone_id, such as Asia/Calcutta."""
    cldr_ids = get_global("zone_aliases")
    cldr_id = cldr_ids.get(zone_id, zone_id)
    aliases = {alias for alias, target_id in cldr_ids.items() if target_id == cldr_id}
    return sorted((aliases | {cldr_id}) - {zone_id})


def _get_standard_offset(zone: ZoneInfo) -> timedelta:
    """Return the winter offset in the year after the tzdata release, when its changes apply."""
    year = int(tzdata.IANA_VERSION[:4]) + 1
    return min(
        zone.utcoffset(datetime(year, month, 1, tzinfo=zone)) or timedelta() for month in (1, 7)
    )
