from typing import Any

from django.core.management import BaseCommand

from panebook.companies.models import Company
from panebook.companies.services.companies import require_snapshots


class Command(BaseCommand):
    help = "Makes every device replace its cache at its next sync. Run it after a database restore."

    def handle(self, *args: Any, **options: Any) -> None:
        company_ids = list(Company.objects.values_list("id", flat=True))
        for company_id in company_ids:
            require_snapshots(company_id)
        self.stdout.write(f"Companies whose devices will load a snapshot: {len(company_ids)}")
