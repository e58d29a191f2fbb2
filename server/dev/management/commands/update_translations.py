from typing import Any

from django.core.management import BaseCommand, CommandError

from dev.translations import build_catalogs, encode_catalogs, list_untranslated_messages


class Command(BaseCommand):
    help = "Updates the .po files from the source messages and compiles the .mo files."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        catalogs = build_catalogs()
        for path, content in encode_catalogs(catalogs).items():
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(content)
        if untranslated_messages := list_untranslated_messages(catalogs):
            raise CommandError(
                "\n".join(["Fill in each empty msgstr and run this again:", *untranslated_messages])
            )
