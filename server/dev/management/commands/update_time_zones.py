from typing import Any

from django.core.management import BaseCommand

from dev.time_zones import TIME_ZONES_PATH, encode_time_zones


class Command(BaseCommand):
    help = "Regenerates src/i18n/timeZones.json from the installed tzdata and Babel."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        TIME_ZONES_PATH.write_text(encode_time_zones(), encoding="utf-8")
